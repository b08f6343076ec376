"""Skips the minute that has to pass before a crashed request counts as abandoned."""

from celery import Celery
from sqlalchemy import select, tuple_, update

from dev.settings import REDIS_URL
from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.auto_topups import AutoTopupRun, RunStatus
from hanjan.models.idempotency import IdempotencyKey, RequestState
from hanjan.models.payments import Payment, PaymentStatus
from hanjan.services.idempotency import ABANDONED_REQUEST_AGE
from tests.support.waiting import wait_until

SCAN_TASKS = ("payments.resolve_abandoned", "auto_topups.resolve_unfinished")
# The column with a row's start time, and the condition that the row is unresolved.
UNRESOLVED_ROWS = (
    (IdempotencyKey.created_at, IdempotencyKey.state == RequestState.PENDING),
    (Payment.created_at, Payment.status == PaymentStatus.PENDING),
    (AutoTopupRun.started_at, AutoTopupRun.status == RunStatus.CHARGING),
)


class Recovery:
    """Backdates what was unresolved at the last fault, and has the cluster's own workers scan for it.

    A request that survived the fault can be among those rows, so the scans also race with live requests.
    """

    def __init__(self, redis_key_prefix):
        self.celery = Celery(broker=REDIS_URL, set_as_current=False)
        self.celery.conf.broker_transport_options = {"global_keyprefix": f"{redis_key_prefix}:"}
        self.last_fault_time = get_current_time()

    def record_fault(self):
        self.last_fault_time = get_current_time()

    def scan_until(self, is_done):
        def scan_and_check():
            for start_column, is_unresolved in UNRESOLVED_ROWS:
                self._backdate_rows(start_column, is_unresolved)
            for task_name in SCAN_TASKS:
                self.celery.send_task(task_name, ignore_result=True)
            return is_done()

        wait_until(scan_and_check, timeout_seconds=600, interval_seconds=0.5)

    def _backdate_rows(self, start_column, is_unresolved):
        primary_key = start_column.table.primary_key
        # Waiting for a lock here could deadlock with the server.
        unlocked_keys = (
            select(*primary_key)
            .where(is_unresolved, start_column < self.last_fault_time)
            .with_for_update(key_share=True, skip_locked=True)
        )
        db.session.execute(
            update(start_column.table)
            .where(tuple_(*primary_key).in_(unlocked_keys))
            .values({start_column.key: self.last_fault_time - ABANDONED_REQUEST_AGE})
        )
        db.session.commit()
