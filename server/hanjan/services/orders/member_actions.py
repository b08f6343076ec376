"""What a member does to a placed order. Repeating an action changes nothing."""

from uuid import UUID

from hanjan.clock import get_current_time
from hanjan.errors.orders import InvalidOrderStatusError
from hanjan.models.orders import Order, OrderMode, OrderStatus
from hanjan.services.orders.history import get_owned_order
from hanjan.services.orders.statuses import publish_order_change, refund_order_shares, set_order_status
from hanjan.services.sales.refunding import lock_sale


def cancel_order(user_id: UUID, order_id: UUID) -> Order:
    order = lock_sale(Order, get_owned_order(user_id, order_id).id)
    if order.status is OrderStatus.CANCELLED:
        return order
    if order.status is not OrderStatus.PLACED:
        raise InvalidOrderStatusError(status=order.status, action="cancellation")
    refund_order_shares(order, is_member_cancellation=True)
    set_order_status(order, OrderStatus.CANCELLED)
    return order


def report_arrival(user_id: UUID, order_id: UUID) -> Order:
    order = lock_sale(Order, get_owned_order(user_id, order_id).id)
    if order.mode is not OrderMode.DRIVE or order.closed_at is not None:
        raise InvalidOrderStatusError(status=order.status, action=f"arrival in mode {order.mode}")
    if order.arrived_at is None:
        order.arrived_at = get_current_time()
        publish_order_change(order, "arrived")
    return order
