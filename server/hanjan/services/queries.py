"""Reading one row or one page of rows."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import CursorResult, Executable, Row, Select, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.base import Entity

ColumnRow = Row[*tuple[Any, ...]]
ItemT = TypeVar("ItemT")
EntityT = TypeVar("EntityT", bound=Entity)


@dataclass(frozen=True, kw_only=True)
class PageRequest:
    # The id of the previous page's last row.
    cursor: UUID | None = None
    limit: int = 20


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: UUID | None = None


def execute_core(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Run a frequent statement in the session's transaction, without the cost of the ORM.

    It returns columns and not models, and it does not see the session's unflushed changes.
    """
    return db.session.connection().execute(statement, parameters)


def get_row(model: type[EntityT], row_id: UUID) -> EntityT:
    row = db.session.get(model, row_id)
    if row is None:
        raise NotFoundError(model.__name__)
    return row


def fetch_page(
    query: Select[ItemT], page: PageRequest, sort_column: InstrumentedAttribute[Any] | None = None
) -> Page[ItemT]:
    """Return one page of `query` in descending order of `sort_column`, or newest first without one."""
    model = query.column_descriptions[0]["entity"]
    sort_key = [model.id] if sort_column is None else [sort_column, model.id]
    if page.cursor is not None:
        cursor_key = select(*sort_key).where(model.id == page.cursor).correlate(None).scalar_subquery()
        query = query.where(model.id < page.cursor if sort_column is None else tuple_(*sort_key) < cursor_key)
    query = query.order_by(*(column.desc() for column in sort_key)).limit(page.limit + 1)
    return create_page(db.session.scalars(query).all(), page)


def create_page(rows: Sequence[Any], page: PageRequest) -> Page[Any]:
    """`rows` holds more than `page.limit` rows if there is a next page."""
    items = rows[: page.limit]
    return Page(items, next_cursor=items[-1].id if len(rows) > page.limit else None)
