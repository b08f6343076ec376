from datetime import timedelta

import pytest
import time_machine

from hanjan.clock import get_current_time
from hanjan.models.coupons import Coupon, CouponStatus
from hanjan.models.notifications import Notification, NotificationKind
from hanjan.services.rewards import coupon_expiry
from tests.factories.coupons import CouponFactory
from tests.support.database import count_rows
from tests.support.tasks import run_task


@pytest.mark.parametrize(
    ("tab", "expected_statuses"), [("active", ["active"]), ("past", ["expired", "revoked"])]
)
def test_tab_lists_its_coupons(member, member_client, tab, expected_statuses):
    CouponFactory(user=member)
    CouponFactory(user=member, status=CouponStatus.REVOKED)
    CouponFactory(user=member, expires_at=get_current_time())
    CouponFactory()

    coupons = member_client.get(f"/coupons?tab={tab}").json["items"]

    assert [coupon["status"] for coupon in coupons] == expected_statuses


def test_other_members_coupon_is_not_found(member_client):
    assert member_client.get(f"/coupons/{CouponFactory().id}").status_code == 404


def test_expiry_job_marks_every_overdue_coupon_in_batches(app, member, monkeypatch):
    monkeypatch.setattr(coupon_expiry, "BATCH_SIZE", 2)
    CouponFactory.create_batch(5, user=member, expires_at=get_current_time())
    CouponFactory(user=member)

    run_task(app, "coupons.expire")

    assert count_rows(Coupon, status=CouponStatus.EXPIRED) == 5


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(26, 0), (27, 1), (30, 0)])
def test_member_is_reminded_once_three_days_before_expiry(app, elapsed_days, expected_count):
    CouponFactory()

    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        run_task(app, "coupons.remind")
        run_task(app, "coupons.remind")

    assert count_rows(Notification, kind=NotificationKind.COUPON_EXPIRING) == expected_count
