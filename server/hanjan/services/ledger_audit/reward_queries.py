from uuid import UUID

from sqlalchemy import Select, case, func, select, union_all

from hanjan.models.accounts import User
from hanjan.models.coupons import Coupon, CouponStatus
from hanjan.models.orders import Order
from hanjan.models.rewards import RewardEntry
from hanjan.models.store_payments import StorePayment


def select_users_with_wrong_rewards() -> Select[UUID]:
    return (
        select(User.id)
        .outerjoin(RewardEntry, RewardEntry.user_id == User.id)
        .group_by(User.id)
        .having(
            (User.tam_total != func.coalesce(func.sum(RewardEntry.tam_change), 0))
            | (User.stamp_count != func.coalesce(func.sum(RewardEntry.stamp_change), 0))
            | ~User.stamp_count.between(0, 11)
        )
    )


def select_coupons_with_wrong_redemptions() -> Select[UUID]:
    redemptions = union_all(
        select(Order.coupon_id).where(Order.refunded_at.is_(None)),
        select(StorePayment.coupon_id).where(StorePayment.refunded_at.is_(None)),
    ).subquery()
    return (
        select(Coupon.id)
        .outerjoin(redemptions, redemptions.c.coupon_id == Coupon.id)
        .group_by(Coupon.id)
        .having(func.count(redemptions.c.coupon_id) != case((Coupon.status == CouponStatus.USED, 1), else_=0))
    )
