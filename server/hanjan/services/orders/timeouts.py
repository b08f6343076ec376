"""No order stays open: one that was never made is cancelled, one that was made is finished."""

from uuid import UUID

from sqlalchemy import select

from hanjan.clock import get_current_time
from hanjan.models.notifications import NotificationKind
from hanjan.models.orders import QUEUED_STATUSES, Order, OrderStatus
from hanjan.services.jobs import process_each
from hanjan.services.orders import statuses
from hanjan.services.sales.refunding import lock_sale


def close_timed_out_orders() -> None:
    process_each(select(Order.id).where(Order.timeout_at <= get_current_time()), close_timed_out_order)


def close_timed_out_order(order_id: UUID) -> None:
    order = lock_sale(Order, order_id)
    if order.timeout_at is None or order.timeout_at > get_current_time():
        return
    order.is_timed_out = True
    if order.status in QUEUED_STATUSES:
        statuses.refund_order_shares(order)
        statuses.set_order_status(order, OrderStatus.CANCELLED)
        statuses.notify_of_order(order, NotificationKind.ORDER_TIMED_OUT)
    else:
        statuses.finish_order(order)
