"""Row locks. Take them in this order, and check a row only after locking it:

1. the member (two members in id order);
2. the order, store payment, gift, cash-out or payment;
3. cards, in id order;
4. the store's pickup number.
"""

from collections.abc import Mapping
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import undefer

from hanjan.errors.common import AccountInactiveError, NotFoundError
from hanjan.extensions import db
from hanjan.models.accounts import User, UserStatus
from hanjan.models.base import Entity
from hanjan.services.transaction_state import get_transaction_state

EntityT = TypeVar("EntityT", bound=Entity)

LOCKED_ROWS_KEY = "locked_rows"


def lock_row(model: type[EntityT], row_id: UUID) -> EntityT:
    """Lock a row `FOR NO KEY UPDATE` and reload it, since the session may hold an older copy.

    A row that this transaction has already locked cannot have changed, and takes no second query.
    """
    locked_row: EntityT | None = get_transaction_state(LOCKED_ROWS_KEY).get((model, row_id))
    row = locked_row or lock_matching_row(_select_by_id_for_update(model), {"row_id": row_id})
    if row is None:
        raise NotFoundError(model.__name__)
    return row


def select_for_update(model: type[EntityT]) -> Select[EntityT]:
    """Start a query for `lock_matching_row`."""
    return (
        select(model)
        .with_for_update(key_share=True, of=model)
        .options(undefer("*"))
        .execution_options(populate_existing=True)
    )


def lock_matching_row(query: Select[EntityT], parameters: Mapping[str, object]) -> EntityT | None:
    row = db.session.scalar(query, parameters)
    if row is not None:
        get_transaction_state(LOCKED_ROWS_KEY)[type(row), row.id] = row
    return row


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
def _select_by_id_for_update(model: type[Entity]) -> Select[Any]:
    return select_for_update(model).where(model.id == bindparam("row_id"))
