from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from hanjan.extensions import db
from hanjan.models.stores import Store
from hanjan.services.menu.queries import list_sold_out_item_ids
from hanjan.services.queries import execute_core, get_row
from hanjan.services.stores.hours import get_pause_end, is_store_taking_orders

VERSION_QUERY = select(func.sum(Store.revision))


@dataclass(frozen=True, kw_only=True)
class StoreState:
    store: Store
    is_taking_orders: bool
    paused_until: datetime | None
    sold_out_item_ids: Sequence[UUID]


def get_stores_version() -> int:
    return execute_core(VERSION_QUERY).scalar() or 0


def list_active_stores() -> Sequence[Store]:
    query = select(Store).where(Store.archived_at.is_(None)).order_by(Store.region, Store.name)
    return db.session.scalars(query).all()


def get_store_state(store_id: UUID) -> StoreState:
    store = get_row(Store, store_id)
    return StoreState(
        store=store,
        is_taking_orders=is_store_taking_orders(store),
        paused_until=get_pause_end(store),
        sold_out_item_ids=list_sold_out_item_ids(store_id),
    )
