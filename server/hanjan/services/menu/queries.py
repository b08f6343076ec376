from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from hanjan.errors.common import NotFoundError
from hanjan.errors.menu import ItemSoldOutError
from hanjan.extensions import db
from hanjan.models.menu import MenuItem, SoldOutItem
from hanjan.services.queries import execute_core

VERSION_QUERY = select(func.sum(MenuItem.revision), func.sum(MenuItem.sold_out_revision))
ITEMS_AT_STORE_QUERY = (
    select(
        MenuItem,
        exists().where(
            SoldOutItem.store_id == bindparam("store_id"), SoldOutItem.menu_item_id == MenuItem.id
        ),
    )
    .where(MenuItem.id.in_(bindparam("item_ids")))
    # A sale does not change the menu, and its own writes are cheaper in one flush.
    .execution_options(autoflush=False)
)


class MenuVersion(NamedTuple):
    items: int
    sold_out: int


def get_menu_version() -> MenuVersion:
    items, sold_out = execute_core(VERSION_QUERY).one()
    return MenuVersion(items or 0, sold_out or 0)


def list_menu_items() -> Sequence[MenuItem]:
    query = select(MenuItem).where(MenuItem.archived_at.is_(None)).order_by(MenuItem.sort_order, MenuItem.id)
    return db.session.scalars(query).all()


def load_available_items(store_id: UUID, menu_item_ids: Collection[UUID]) -> dict[UUID, MenuItem]:
    """Return the items by id, or refuse if any of them is archived or sold out at the store."""
    rows = db.session.execute(
        ITEMS_AT_STORE_QUERY, {"store_id": store_id, "item_ids": list(menu_item_ids)}
    ).all()
    if len(rows) < len(set(menu_item_ids)):
        raise NotFoundError(MenuItem.__name__)
    if unavailable_ids := [item.id for item, sold_out in rows if sold_out or item.archived_at]:
        raise ItemSoldOutError(unavailable_ids)
    return {item.id: item for item, _ in rows}


def list_sold_out_item_ids(store_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(select(SoldOutItem.menu_item_id).where(SoldOutItem.store_id == store_id)).all()


def group_sold_out_store_ids() -> dict[str, list[UUID]]:
    """Return the stores where each item is sold out, by the item's id as a string."""
    store_ids = defaultdict(list)
    query = select(SoldOutItem.menu_item_id, SoldOutItem.store_id).order_by(SoldOutItem.store_id)
    for menu_item_id, store_id in db.session.execute(query):
        store_ids[str(menu_item_id)].append(store_id)
    return store_ids
