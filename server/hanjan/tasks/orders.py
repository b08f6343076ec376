from datetime import timedelta

from celery import shared_task

from hanjan.services.orders import timeouts
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {"orders.close_timed_out": timedelta(seconds=30)}


@shared_task(name="orders.close_timed_out")
def close_timed_out_orders() -> None:
    timeouts.close_timed_out_orders()
