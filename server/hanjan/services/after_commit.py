"""Side effects that must not happen unless the transaction commits."""

import logging
from collections.abc import Callable
from contextvars import Context

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from hanjan.extensions import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"
IS_COMMITTED_KEY = "is_committed"


def call_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` after the current transaction commits, outside the app context."""
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def mark_committed(session: Session) -> None:
    session.info[IS_COMMITTED_KEY] = True


@event.listens_for(Session, "after_transaction_end")
def run_callbacks(session: Session, transaction: SessionTransaction) -> None:
    """The connection is back in the pool by now, so a slow Redis does not hold it."""
    if transaction.parent is not None:
        return
    callbacks = session.info.pop(CALLBACKS_KEY, [])
    if not session.info.pop(IS_COMMITTED_KEY, False):
        return
    for callback in callbacks:
        try:
            # In-process tasks and socket handlers must open their own app context and session.
            Context().run(callback)
        except Exception:
            # The data is committed, so the request succeeded. Scans and polling make up for the loss.
            logger.exception("A callback failed after the commit.")
