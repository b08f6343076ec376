from sqlalchemy import select

from dev.seed import constants
from hanjan.extensions import db
from hanjan.models.accounts import Role, User


def seed_accounts() -> None:
    db.session.add_all(
        [
            User(nickname="라떼러버", email=constants.MEMBER_EMAIL, phone=constants.MEMBER_PHONE),
            User(
                nickname="모카홀릭", email=constants.SECOND_MEMBER_EMAIL, phone=constants.SECOND_MEMBER_PHONE
            ),
            User(
                nickname="바리스타",
                email=constants.STAFF_EMAIL,
                role=Role.STAFF,
                store_id=constants.STAFF_STORE_ID,
            ),
            User(nickname="운영자", email=constants.OPERATOR_EMAIL, role=Role.OPERATOR),
        ]
    )


def get_seeded_user(email: str) -> User:
    return db.session.scalars(select(User).where(User.email == email)).one()
