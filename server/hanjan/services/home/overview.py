"""All that Home shows. It is the app's most frequent request, so related reads share a query."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import Card
from hanjan.models.coupons import Coupon
from hanjan.models.gifts import Gift
from hanjan.models.menu import MenuItem
from hanjan.models.notices import Notice
from hanjan.models.notifications import Notification
from hanjan.services.gifts.queries import list_waiting_gifts, match_waiting_gifts
from hanjan.services.notices.reading import list_featured_notices
from hanjan.services.orders.history import OrderSummary, list_current_orders
from hanjan.services.queries import ColumnRow, execute_core
from hanjan.services.rewards.coupons import match_active_coupons

MAX_RECOMMENDATION_COUNT = 6
ACCOUNT_QUERY = (
    select(
        User,
        Card,
        select(func.count()).where(Coupon.user_id == User.id, match_active_coupons()).scalar_subquery(),
        select(func.count())
        .where(Notification.user_id == User.id, Notification.read_at.is_(None))
        .scalar_subquery(),
        exists().where(match_waiting_gifts(User)),
    )
    .outerjoin_from(User, Card, (Card.owner_id == User.id) & Card.is_main)
    .where(User.id == bindparam("user_id"))
)
RECOMMENDATIONS_QUERY = (
    select(MenuItem.id, MenuItem.name, MenuItem.name_en, MenuItem.price, MenuItem.badge, MenuItem.tint)
    .add_columns(MenuItem.image_name)
    .where(MenuItem.badge.is_not(None), MenuItem.archived_at.is_(None))
    .order_by(MenuItem.sort_order, MenuItem.id)
    .limit(MAX_RECOMMENDATION_COUNT)
)


@dataclass(frozen=True, kw_only=True)
class HomeOverview:
    user: User
    main_card: Card | None
    coupon_count: int
    unread_notification_count: int
    open_orders: Sequence[OrderSummary]
    last_order: OrderSummary | None
    waiting_gifts: Sequence[Gift]
    featured_notices: Sequence[Notice]
    recommendations: Sequence[ColumnRow]


def get_home_overview(user_id: UUID) -> HomeOverview:
    user, main_card, coupon_count, unread_count, has_waiting_gift = db.session.execute(
        ACCOUNT_QUERY, {"user_id": user_id}
    ).one()
    orders = list_current_orders(user.id)
    return HomeOverview(
        user=user,
        main_card=main_card,
        coupon_count=coupon_count,
        unread_notification_count=unread_count,
        open_orders=[order for order in orders if order.closed_at is None],
        last_order=next((order for order in orders if order.closed_at is not None), None),
        waiting_gifts=list_waiting_gifts(user) if has_waiting_gift else [],
        featured_notices=list_featured_notices(),
        recommendations=execute_core(RECOMMENDATIONS_QUERY).all(),
    )
