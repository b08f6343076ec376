from datetime import timedelta
from uuid import UUID

from celery import shared_task

from hanjan.extensions import db
from hanjan.services.auto_topups import runs, scheduling
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {
    "auto_topups.resolve_unfinished": timedelta(seconds=30),
    "auto_topups.record_monthly": timedelta(minutes=10),
}


@shared_task(name=scheduling.RUN_AUTO_TOPUP_TASK)
def run_auto_topup(run_id: str) -> None:
    runs.execute_run(UUID(run_id))
    db.session.commit()


@shared_task(name="auto_topups.resolve_unfinished")
def resolve_unfinished_auto_topups() -> None:
    runs.resolve_unfinished_runs()


@shared_task(name="auto_topups.record_monthly")
def record_monthly_auto_topups() -> None:
    scheduling.record_due_monthly_runs()
