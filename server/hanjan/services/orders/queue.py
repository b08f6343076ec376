from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, select

from hanjan.extensions import db
from hanjan.models.orders import QUEUED_STATUSES, Order
from hanjan.models.stores import Store


@dataclass(frozen=True)
class QueueEstimate:
    orders_ahead_count: int
    # Includes the member's own units, so that the estimate does not jump once the order is placed.
    wait_seconds: int


def estimate_new_order(store: Store, unit_count: int) -> QueueEstimate:
    return _estimate_wait(store, unit_count)


def estimate_placed_order(store: Store, order: Order) -> QueueEstimate | None:
    """Return None once the order has left the queue."""
    if order.status not in QUEUED_STATUSES:
        return None
    return _estimate_wait(store, order.unit_count, Order.id < order.id)


def _estimate_wait(store: Store, own_unit_count: int, *conditions: ColumnElement[bool]) -> QueueEstimate:
    query = select(func.count(), func.coalesce(func.sum(Order.unit_count), 0)).where(
        Order.store_id == store.id, Order.closed_at.is_(None), Order.status.in_(QUEUED_STATUSES), *conditions
    )
    order_count, unit_count = db.session.execute(query).one()
    return QueueEstimate(order_count, (unit_count + own_unit_count) * store.preparation_seconds_per_unit)
