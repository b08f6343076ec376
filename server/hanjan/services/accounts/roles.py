from uuid import UUID

from sqlalchemy import Select, select

from hanjan.errors.accounts import LastOperatorError
from hanjan.extensions import db
from hanjan.models.accounts import Role, User, UserSession, UserStatus
from hanjan.services.accounts.sessions import close_session_sockets
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_active_user, lock_users


def change_role(user_id: UUID, role: Role, store_id: UUID | None = None) -> User:
    """Set the role, and for staff the store. The member's sockets reconnect with the new rights."""
    user = lock_user_with_operators(user_id)
    if role is not Role.OPERATOR and is_last_operator(user):
        raise LastOperatorError
    user.role = role
    user.store_id = store_id if role is Role.STAFF else None
    publish_to_user(user.id, Topic.USER)
    close_session_sockets(UserSession.user_id == user.id)
    return user


def lock_user_with_operators(user_id: UUID) -> User:
    """Lock an active member and, if they are an operator, all operators, so that two cannot leave at once."""
    operator_ids = db.session.scalars(_select_operator_ids()).all()
    if user_id in operator_ids:
        lock_users(*operator_ids)
    return lock_active_user(user_id)


def is_last_operator(user: User) -> bool:
    return user.role is Role.OPERATOR and db.session.scalars(_select_operator_ids()).all() == [user.id]


def _select_operator_ids() -> Select[UUID]:
    return select(User.id).where(User.role == Role.OPERATOR, User.status == UserStatus.ACTIVE)
