"""Row locks. Take them in this order, and check a row only after locking it:

1. the member (two members in id order);
2. the order, store payment, gift, cash-out or payment;
3. cards, in id order;
4. the store's pickup number.
"""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, event, select
from sqlalchemy.orm import Session, SessionTransaction

from hanjan.errors.common import AccountInactiveError, NotFoundError
from hanjan.extensions import db
from hanjan.models.accounts import User, UserStatus
from hanjan.models.base import Entity

EntityT = TypeVar("EntityT", bound=Entity)


LOCKED_ROWS_KEY = "locked_rows"


def lock_row(model: type[EntityT], row_id: UUID) -> EntityT:
    """Lock a row `FOR NO KEY UPDATE` and reload it, since the session may hold an older copy.

    A row that this transaction has already locked cannot have changed, and takes no second query.
    """
    locked_rows: dict[tuple[type[EntityT], UUID], EntityT] = db.session.info.setdefault(LOCKED_ROWS_KEY, {})
    if (model, row_id) not in locked_rows:
        row: EntityT | None = db.session.scalar(_select_for_update(model), {"row_id": row_id})
        if row is None:
            raise NotFoundError(model.__name__)
        locked_rows[model, row_id] = row
    return locked_rows[model, row_id]


def lock_user(user_id: UUID) -> User:
    return lock_row(User, user_id)


def lock_active_user(user_id: UUID) -> User:
    """Lock a member for an operation that must not overlap with the deletion of the account."""
    user = lock_user(user_id)
    if user.status is not UserStatus.ACTIVE:
        raise AccountInactiveError
    return user


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    return {user_id: lock_user(user_id) for user_id in sorted(set(user_ids))}


@cache
def _select_for_update(model: type[Entity]) -> Select[Any]:
    return (
        select(model)
        .where(model.id == bindparam("row_id"))
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )


@event.listens_for(Session, "after_transaction_end")
def _clear_locked_rows(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(LOCKED_ROWS_KEY, None)
