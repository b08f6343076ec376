from datetime import timedelta

from celery import shared_task

from hanjan.services.rewards import coupon_expiry
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {"coupons.expire": timedelta(minutes=10), "coupons.remind": timedelta(minutes=10)}


@shared_task(name="coupons.expire")
def expire_coupons() -> None:
    coupon_expiry.expire_coupons()


@shared_task(name="coupons.remind")
def remind_of_expiring_coupons() -> None:
    coupon_expiry.remind_of_expiring_coupons()
