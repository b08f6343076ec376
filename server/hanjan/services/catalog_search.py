"""The operator's search through rows that are archived instead of deleted."""

from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import or_, select
from sqlalchemy.orm import InstrumentedAttribute

from hanjan.models.menu import MenuItem
from hanjan.models.stores import Store
from hanjan.services.queries import Page, PageRequest, fetch_page

RowT = TypeVar("RowT", Store, MenuItem)


@dataclass(frozen=True, kw_only=True)
class CatalogSearch(PageRequest):
    query: str = ""
    is_archived: bool = False


def search_catalog(
    model: type[RowT], search: CatalogSearch, *columns: InstrumentedAttribute[str]
) -> Page[RowT]:
    """Return the rows where each word of `search.query` occurs in one of `columns`, newest first."""
    query = select(model).where(
        model.archived_at.is_not(None) if search.is_archived else model.archived_at.is_(None)
    )
    for word in search.query.split():
        query = query.where(or_(*(column.icontains(word, autoescape=True) for column in columns)))
    return fetch_page(query, search)
