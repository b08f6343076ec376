"""The scans that remind members of expiring coupons and mark expired ones.

An event coupon expires for every member at once, so both commit in batches.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.coupons import Coupon, CouponStatus
from hanjan.models.notifications import NotificationKind
from hanjan.services.notifications.sending import notify_user
from hanjan.services.rewards.coupons import match_active_coupons

REMINDER_LEAD_TIME = timedelta(days=3)
BATCH_SIZE = 500


def expire_coupons() -> None:
    """Publish no change, since an overdue coupon already reads as expired."""
    is_overdue = (Coupon.status == CouponStatus.ACTIVE) & (Coupon.expires_at <= get_current_time())
    while _update_batch(is_overdue, status=CouponStatus.EXPIRED):
        db.session.commit()


def remind_of_expiring_coupons() -> None:
    now = get_current_time()
    is_expiring = match_active_coupons() & (Coupon.expires_at <= now + REMINDER_LEAD_TIME)
    while owner_ids := _update_batch(is_expiring & Coupon.reminded_at.is_(None), reminded_at=now):
        for coupon_id, owner_id in owner_ids.items():
            notify_user(owner_id, NotificationKind.COUPON_EXPIRING, target_id=coupon_id)
        db.session.commit()


def _update_batch(condition: ColumnElement[bool], **values: object) -> dict[UUID, UUID]:
    """Return the owner's id by the id of each updated coupon. `values` must falsify `condition`.

    Skipping locked rows lets a scan do without the members' locks.
    """
    batch_ids = select(Coupon.id).where(condition).limit(BATCH_SIZE)
    locked_ids = batch_ids.with_for_update(key_share=True, skip_locked=True).scalar_subquery()
    statement = update(Coupon).where(Coupon.id.in_(locked_ids)).values(values)
    return dict(db.session.execute(statement.returning(Coupon.id, Coupon.user_id)).all())
