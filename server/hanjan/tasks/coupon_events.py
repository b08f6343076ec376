from datetime import timedelta
from uuid import UUID

from celery import shared_task

from hanjan.services.coupon_events import issuing
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {"coupon_events.resume_stalled": timedelta(minutes=1)}


@shared_task(name=issuing.ISSUE_COUPONS_TASK)
def issue_event_coupons(event_id: str) -> None:
    issuing.issue_remaining_coupons(UUID(event_id))


@shared_task(name="coupon_events.resume_stalled")
def resume_stalled_events() -> None:
    issuing.resume_stalled_events()
