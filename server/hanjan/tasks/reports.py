from celery import shared_task
from celery.schedules import crontab

from hanjan.services.reports import summaries
from hanjan.tasks import Schedule

# Hourly, so that a missed run is made up the same morning.
SCHEDULE: Schedule = {"reports.summarize_past_days": crontab(minute=15)}


@shared_task(name="reports.summarize_past_days")
def summarize_past_days() -> None:
    summaries.summarize_past_days()
