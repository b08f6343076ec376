"""Reading a member's own orders."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, exists, select, union_all

from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.cards import Card
from hanjan.models.coupons import Coupon
from hanjan.models.orders import FINISHED_STATUSES, Order
from hanjan.models.payments import Payment
from hanjan.models.stores import Store
from hanjan.services.orders.queue import QueueEstimate, estimate_placed_order
from hanjan.services.queries import ColumnRow, Page, PageRequest, create_page, execute_core, get_row

# Lists read less than half of an order's columns, as plain rows, which load faster than models.
OrderSummary = ColumnRow
SUMMARY_QUERY = select(
    *(Order.id, Order.created_at, Order.closed_at, Order.refunded_at, Order.status, Order.pickup_no),
    *(Order.store_id, Order.store_name, Order.items, (Order.subtotal - Order.discount).label("total")),
    *(Order.mode, Order.plate, Order.delivery_address, Order.lat, Order.lng),
).order_by(Order.id.desc())
FIRST_PAGE_QUERY = SUMMARY_QUERY.where(Order.user_id == bindparam("user_id")).limit(bindparam("row_count"))
NEXT_PAGE_QUERY = FIRST_PAGE_QUERY.where(Order.id < bindparam("cursor"))


@dataclass(frozen=True)
class OrderDetail:
    """Reads as the order itself, with the rows that its receipt names."""

    order: Order
    store: Store
    card: Card | None
    payment: Payment | None
    coupon: Coupon | None
    queue: QueueEstimate | None

    def __getattr__(self, name: str) -> object:
        return getattr(self.order, name)


def get_owned_order(user_id: UUID, order_id: UUID) -> Order:
    order = get_row(Order, order_id)
    if order.user_id != user_id:
        raise NotFoundError(Order.__name__)
    return order


def get_order_detail(order: Order) -> OrderDetail:
    store = get_row(Store, order.store_id)
    return OrderDetail(
        order=order,
        store=store,
        card=get_row(Card, order.card_id) if order.card_id else None,
        payment=get_row(Payment, order.payment_id) if order.payment_id else None,
        coupon=get_row(Coupon, order.coupon_id) if order.coupon_id else None,
        queue=estimate_placed_order(store, order),
    )


def fetch_order_page(user_id: UUID, page: PageRequest) -> Page[OrderSummary]:
    query = FIRST_PAGE_QUERY if page.cursor is None else NEXT_PAGE_QUERY
    rows = execute_core(query, {"user_id": user_id, "cursor": page.cursor, "row_count": page.limit + 1})
    return create_page(rows.all(), page)


def list_current_orders(user_id: UUID) -> Sequence[OrderSummary]:
    """Return the member's open orders and latest finished one, newest first, in one query."""
    return execute_core(_select_current_orders(), {"user_id": user_id}).all()


def has_ordered_from_store(user_id: UUID, store_id: UUID) -> bool:
    """A cancelled order does not count: it may have gone to the wrong store."""
    is_match = (Order.user_id == user_id) & (Order.store_id == store_id) & Order.refunded_at.is_(None)
    return db.session.scalars(select(exists().where(is_match))).one()


@cache
def _select_current_orders() -> Executable:
    order_ids = select(Order.id).where(Order.user_id == bindparam("user_id")).correlate(None)
    last_finished_id = order_ids.where(Order.status.in_(FINISHED_STATUSES)).order_by(Order.id.desc()).limit(1)
    current_ids = union_all(
        order_ids.where(Order.closed_at.is_(None)), select(last_finished_id.scalar_subquery())
    )
    return SUMMARY_QUERY.where(Order.id.in_(current_ids))
