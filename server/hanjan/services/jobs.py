"""Deferred work. The work itself is always a row; a task only makes it happen sooner than the scan."""

import logging
from collections.abc import Callable
from uuid import UUID

from flask import current_app
from sqlalchemy import Select

from hanjan.extensions import db
from hanjan.services.after_commit import call_after_commit

logger = logging.getLogger(__name__)


def enqueue_task(task_name: str, row_id: UUID) -> None:
    """Send the Celery task `task_name` with `str(row_id)` after the transaction commits."""
    task = current_app.extensions["celery"].tasks[task_name]
    call_after_commit(lambda: task.delay(str(row_id)))


def process_each(id_query: Select[UUID], process_row: Callable[[UUID], object]) -> None:
    """Run `process_row` in a transaction per id, oldest first. A failing row does not block the others."""
    for row_id in sorted(db.session.scalars(id_query)):
        try:
            process_row(row_id)
            db.session.commit()
        except Exception:
            logger.exception("%s failed for row %s.", process_row.__name__, row_id)
        finally:
            db.session.close()
