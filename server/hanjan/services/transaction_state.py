"""Values that last until the current transaction commits or rolls back."""

from typing import Any

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from hanjan.extensions import db

STATE_KEY = "transaction_state"


def get_transaction_state(name: str) -> dict[Any, Any]:
    """Return the dictionary called `name`, which is empty at the start of each transaction."""
    state: dict[str, dict[Any, Any]] = db.session.info.setdefault(STATE_KEY, {})
    return state.setdefault(name, {})


@event.listens_for(Session, "after_transaction_end")
def _clear_state(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(STATE_KEY, None)
