"""The order state machine. Callers hold the locks of `lock_sale`."""

from datetime import timedelta

from hanjan.clock import get_current_time
from hanjan.errors.orders import InvalidOrderStatusError
from hanjan.models.notifications import NotificationKind
from hanjan.models.orders import FINISHED_STATUSES, Order, OrderMode, OrderStatus
from hanjan.services.events import Topic, publish_to_store_staff, publish_to_user
from hanjan.services.notifications.sending import notify_user
from hanjan.services.payments.cancellations import refund_payment
from hanjan.services.rewards.earning import earn_rewards
from hanjan.services.sales.refunding import refund_sale

# The first of each tuple is the usual next step.
COLLECTION_STEPS = {
    OrderStatus.PLACED: (OrderStatus.ACCEPTED,),
    OrderStatus.ACCEPTED: (OrderStatus.READY,),
    OrderStatus.READY: (OrderStatus.COMPLETED,),
}
DELIVERY_STEPS = {
    OrderStatus.PLACED: (OrderStatus.ACCEPTED,),
    OrderStatus.ACCEPTED: (OrderStatus.READY, OrderStatus.OUT_FOR_DELIVERY),
    OrderStatus.READY: (OrderStatus.OUT_FOR_DELIVERY,),
    OrderStatus.OUT_FOR_DELIVERY: (OrderStatus.DELIVERED,),
}
# How long an order can stay in each open status.
TIMEOUTS = {
    OrderStatus.PLACED: timedelta(minutes=10),
    OrderStatus.ACCEPTED: timedelta(days=1),
    OrderStatus.READY: timedelta(hours=3),
    OrderStatus.OUT_FOR_DELIVERY: timedelta(hours=3),
}


def list_next_statuses(order: Order) -> tuple[OrderStatus, ...]:
    steps = DELIVERY_STEPS if order.mode is OrderMode.DELIVERY else COLLECTION_STEPS
    return steps.get(order.status, ())


def advance_order(order: Order, status: OrderStatus) -> None:
    if status not in list_next_statuses(order):
        raise InvalidOrderStatusError(status=order.status, action=status)
    if status in FINISHED_STATUSES:
        finish_order(order)
        return
    now = get_current_time()
    match status:
        case OrderStatus.ACCEPTED:
            order.accepted_at = now
        case OrderStatus.READY:
            order.ready_at = now
            # A delivery's member has nothing to do until it leaves the store.
            if order.mode is not OrderMode.DELIVERY:
                notify_of_order(order, NotificationKind.ORDER_READY)
        case OrderStatus.OUT_FOR_DELIVERY:
            order.dispatched_at = now
            notify_of_order(order, NotificationKind.ORDER_OUT_FOR_DELIVERY)
    set_order_status(order, status)


def finish_order(order: Order) -> None:
    is_delivery = order.mode is OrderMode.DELIVERY
    set_order_status(order, OrderStatus.DELIVERED if is_delivery else OrderStatus.COMPLETED)
    earn_rewards(order)


def refund_order_shares(order: Order, *, is_member_cancellation: bool = False) -> None:
    if order.payment_id is not None:
        refund_payment(order.payment_id)
    refund_sale(order, is_member_cancellation=is_member_cancellation)


def set_order_status(order: Order, status: OrderStatus) -> None:
    now = get_current_time()
    order.status = status
    if status in TIMEOUTS:
        order.timeout_at = now + TIMEOUTS[status]
    else:
        order.timeout_at = None
        order.closed_at = now
        order.contact_phone = None
    publish_order_change(order, status)


def publish_order_change(order: Order, change: str) -> None:
    """`change` is the new status, `arrived` or `refunded`."""
    publish_to_user(order.user_id, Topic.ORDER, order.id, status=change)
    publish_to_store_staff(order.store_id, order.id, status=change)


def notify_of_order(order: Order, kind: NotificationKind) -> None:
    notify_user(order.user_id, kind, target_id=order.id, label=order.store_name)
