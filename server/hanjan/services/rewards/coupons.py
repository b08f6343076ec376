"""Issuing, redeeming and reading coupons."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from hanjan.clock import get_current_time
from hanjan.errors.common import NotFoundError
from hanjan.errors.coupons import CouponUnavailableError
from hanjan.extensions import db
from hanjan.models.base import CURRENT_TIME
from hanjan.models.coupons import Coupon, CouponSource, CouponStatus, CouponTemplate
from hanjan.models.notifications import NotificationKind
from hanjan.services.credentials import generate_digits
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_row
from hanjan.services.notifications.sending import notify_user
from hanjan.services.queries import Page, PageRequest, fetch_page, get_row

COUPON_BARCODE_PREFIX = "99"
COUPON_BARCODE_LENGTH = 20
MIN_RESTORED_VALIDITY = timedelta(hours=24)


class CouponTab(StrEnum):
    ALL = "all"
    ACTIVE = "active"
    PAST = "past"


def issue_coupon(template: CouponTemplate, user_id: UUID, source: CouponSource) -> Coupon:
    coupon = Coupon(
        user_id=user_id,
        template_id=template.id,
        name=template.name,
        name_en=template.name_en,
        kind=template.kind,
        value=template.value,
        source=source,
        barcode=COUPON_BARCODE_PREFIX + generate_digits(COUPON_BARCODE_LENGTH - len(COUPON_BARCODE_PREFIX)),
        expires_at=get_current_time() + timedelta(days=template.valid_day_count),
    )
    db.session.add(coupon)
    notify_user(user_id, NotificationKind.COUPON_ISSUED, target_id=coupon.id)
    publish_to_user(user_id, Topic.COUPON, coupon.id, status=coupon.status)
    return coupon


def issue_coupons(template: CouponTemplate, user_ids: Iterable[UUID], source: CouponSource) -> None:
    """Run no query per member; the flush inserts the rows in batches."""
    for user_id in user_ids:
        issue_coupon(template, user_id, source)


def require_usable_coupon(coupon: Coupon) -> None:
    if coupon.current_status is not CouponStatus.ACTIVE:
        raise CouponUnavailableError(coupon.current_status)


def redeem_coupon(coupon_id: UUID) -> None:
    coupon = lock_row(Coupon, coupon_id)
    require_usable_coupon(coupon)
    coupon.used_at = get_current_time()
    set_coupon_status(coupon, CouponStatus.USED)


def restore_coupon(coupon_id: UUID, *, should_extend: bool) -> None:
    """Make a redeemed coupon active again, for at least `MIN_RESTORED_VALIDITY` if `should_extend`."""
    coupon = lock_row(Coupon, coupon_id)
    coupon.used_at = None
    if should_extend:
        coupon.expires_at = max(coupon.expires_at, get_current_time() + MIN_RESTORED_VALIDITY)
    set_coupon_status(coupon, CouponStatus.ACTIVE)


def revoke_active_coupons(user_id: UUID) -> None:
    for coupon in list_active_coupons(user_id):
        set_coupon_status(coupon, CouponStatus.REVOKED)


def set_coupon_status(coupon: Coupon, status: CouponStatus) -> None:
    coupon.status = status
    publish_to_user(coupon.user_id, Topic.COUPON, coupon.id, status=status)


def match_active_coupons() -> ColumnElement[bool]:
    return (Coupon.status == CouponStatus.ACTIVE) & (Coupon.expires_at > CURRENT_TIME)


def count_active_coupons(user_id: UUID) -> int:
    query = select(func.count()).where(Coupon.user_id == user_id, match_active_coupons())
    return db.session.scalars(query).one()


def list_active_coupons(user_id: UUID) -> Sequence[Coupon]:
    """Return the member's usable coupons, the first to expire first."""
    query = select(Coupon).where(Coupon.user_id == user_id, match_active_coupons())
    return db.session.scalars(query.order_by(Coupon.expires_at, Coupon.id)).all()


def fetch_coupon_page(user_id: UUID, tab: CouponTab, page: PageRequest) -> Page[Coupon]:
    query = select(Coupon).where(Coupon.user_id == user_id)
    if tab is not CouponTab.ALL:
        query = query.where(match_active_coupons() if tab is CouponTab.ACTIVE else ~match_active_coupons())
    return fetch_page(query, page)


def get_owned_coupon(user_id: UUID, coupon_id: UUID) -> Coupon:
    coupon = get_row(Coupon, coupon_id)
    if coupon.user_id != user_id:
        raise NotFoundError(Coupon.__name__)
    return coupon


def find_coupon_by_barcode(barcode: str) -> Coupon | None:
    return db.session.scalar(select(Coupon).where(Coupon.barcode == barcode))
