from datetime import timedelta

from celery import shared_task

from hanjan.services.gifts import resolution
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {"gifts.refund_expired": timedelta(minutes=1)}


@shared_task(name="gifts.refund_expired")
def refund_expired_gifts() -> None:
    resolution.refund_expired_gifts()
