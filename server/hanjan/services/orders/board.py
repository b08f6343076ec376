"""A store's order board. Repeating an action changes nothing, so two staff can tap the same order."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from hanjan.clock import get_current_date, get_start_of_day
from hanjan.errors.common import NotFoundError
from hanjan.errors.orders import InvalidOrderStatusError
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.notifications import NotificationKind
from hanjan.models.orders import FINISHED_STATUSES, Order, OrderStatus
from hanjan.services.audit_log.recording import record_audit_entry, require_other_user
from hanjan.services.orders import statuses
from hanjan.services.queries import Page, PageRequest, fetch_page, get_row
from hanjan.services.sales.refunding import lock_sale, require_refundable


@dataclass(frozen=True, kw_only=True)
class StatusChange:
    status: OrderStatus
    # Required with `rejected`.
    reason: str | None = None


@dataclass(frozen=True, kw_only=True)
class BoardHistoryRequest(PageRequest):
    # 1 is today only.
    days: int = 1


def list_open_orders(store_id: UUID) -> Sequence[Order]:
    query = _select_store_orders(store_id).where(Order.closed_at.is_(None)).order_by(Order.id)
    return db.session.scalars(query).all()


def fetch_closed_order_page(store_id: UUID, request: BoardHistoryRequest) -> Page[Order]:
    start_time = get_start_of_day(get_current_date() - timedelta(days=request.days - 1))
    query = _select_store_orders(store_id).where(Order.closed_at >= start_time)
    return fetch_page(query, request, sort_column=Order.closed_at)


def change_order_status(actor_id: UUID, store_id: UUID, order_id: UUID, change: StatusChange) -> Order:
    order = _lock_store_order(actor_id, store_id, order_id)
    previous_status = order.status
    if change.status is previous_status:
        return order
    if change.status is OrderStatus.REJECTED:
        _reject_order(order, change.reason)
    else:
        statuses.advance_order(order, change.status)
    status_change = {"from": previous_status, "to": order.status}
    record_audit_entry(actor_id, "order.update_status", order.id, status=status_change)
    return order


def refund_order(actor_id: UUID, store_id: UUID, order_id: UUID) -> Order:
    order = _lock_store_order(actor_id, store_id, order_id)
    if order.status not in FINISHED_STATUSES:
        raise InvalidOrderStatusError(status=order.status, action="refund")
    if order.refunded_at is not None:
        return order
    require_refundable(order)
    statuses.refund_order_shares(order)
    statuses.notify_of_order(order, NotificationKind.ORDER_REFUNDED)
    statuses.publish_order_change(order, "refunded")
    record_audit_entry(actor_id, "order.refund", order.id, amount=order.total)
    return order


def _reject_order(order: Order, reason: str | None) -> None:
    if order.closed_at is not None:
        raise InvalidOrderStatusError(status=order.status, action="rejection")
    order.rejection_reason = reason
    statuses.refund_order_shares(order)
    statuses.set_order_status(order, OrderStatus.REJECTED)
    statuses.notify_of_order(order, NotificationKind.ORDER_REJECTED)


def _select_store_orders(store_id: UUID) -> Select[Order]:
    load_nickname = joinedload(Order.user, innerjoin=True).load_only(User.nickname)
    return select(Order).where(Order.store_id == store_id).options(load_nickname)


def _lock_store_order(actor_id: UUID, store_id: UUID, order_id: UUID) -> Order:
    order = get_row(Order, order_id)
    if order.store_id != store_id:
        raise NotFoundError(Order.__name__)
    require_other_user(actor_id, order.user_id)
    order = lock_sale(Order, order_id)
    # The response names the member. Loading it after the commit would take another transaction.
    order.user = get_row(User, order.user_id)
    return order
