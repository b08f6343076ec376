"""A member's phone number and e-mail address."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from hanjan.errors.accounts import CurrentCodeRequiredError, IdentifierInUseError
from hanjan.extensions import db
from hanjan.models.accounts import User, VerificationCode
from hanjan.services.accounts.codes import check_code, consume_code
from hanjan.services.accounts.messages import is_email_address
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_active_user


@dataclass(frozen=True, kw_only=True)
class IdentifierChange:
    identifier: str
    code: str
    current_identifier: str | None = None
    current_code: str | None = None


def find_user(identifier: str) -> User | None:
    column = User.email if is_email_address(identifier) else User.phone
    return db.session.scalar(select(User).where(column == identifier))


def set_identifier(user: User, identifier: str) -> None:
    """Add or replace the member's identifier of that kind. The caller holds the member's row lock."""
    if is_email_address(identifier):
        user.email = identifier
    else:
        user.phone = identifier
    try:
        db.session.flush()
    except IntegrityError as error:
        raise IdentifierInUseError from error
    publish_to_user(user.id, Topic.USER)


def change_identifier(user_id: UUID, change: IdentifierChange) -> None:
    """Adding takes a code sent to the new identifier; replacing also takes one sent to a current one."""
    new_code = check_code(change.identifier, change.code)
    current_code = _check_current_code(change)
    user = lock_active_user(user_id)
    replaced_identifier = user.email if is_email_address(change.identifier) else user.phone
    if replaced_identifier not in (None, change.identifier):
        if current_code is None or change.current_identifier not in (user.phone, user.email):
            raise CurrentCodeRequiredError
        consume_code(current_code, field_name="currentCode")
    consume_code(new_code)
    set_identifier(user, change.identifier)


def _check_current_code(change: IdentifierChange) -> VerificationCode | None:
    if change.current_identifier is None or change.current_code is None:
        return None
    return check_code(change.current_identifier, change.current_code, field_name="currentCode")
