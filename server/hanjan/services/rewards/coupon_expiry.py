"""The scans that remind members of expiring coupons and mark expired ones."""

from collections.abc import Iterator
from datetime import timedelta

from sqlalchemy import ColumnElement, select

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.coupons import Coupon, CouponStatus
from hanjan.models.notifications import NotificationKind
from hanjan.services.notifications.sending import notify_user
from hanjan.services.rewards.coupons import match_active_coupons, set_coupon_status

REMINDER_LEAD_TIME = timedelta(days=3)
BATCH_SIZE = 500


def expire_coupons() -> None:
    is_overdue = (Coupon.status == CouponStatus.ACTIVE) & (Coupon.expires_at <= get_current_time())
    for coupon in _lock_in_batches(is_overdue):
        set_coupon_status(coupon, CouponStatus.EXPIRED)


def remind_of_expiring_coupons() -> None:
    now = get_current_time()
    is_expiring = match_active_coupons() & (Coupon.expires_at <= now + REMINDER_LEAD_TIME)
    for coupon in _lock_in_batches(is_expiring & Coupon.reminded_at.is_(None)):
        coupon.reminded_at = now
        notify_user(coupon.user_id, NotificationKind.COUPON_EXPIRING, target_id=coupon.id)


def _lock_in_batches(condition: ColumnElement[bool]) -> Iterator[Coupon]:
    """Yield each matching coupon, committing per batch. The caller must make it stop matching.

    An event coupon expires for every member at once, so the rows are not read in one go. Skipping
    locked rows lets the scan do without the members' locks.
    """
    query = select(Coupon).where(condition).limit(BATCH_SIZE)
    while coupons := db.session.scalars(query.with_for_update(key_share=True, skip_locked=True)).all():
        yield from coupons
        db.session.commit()
