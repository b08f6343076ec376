from functools import cache

from sqlalchemy import or_, select

from hanjan.extensions import db
from hanjan.services.ledger_audit.invariants import INVARIANTS


def find_ledger_violations():
    """Return the offending rows of each broken invariant; empty when the ledger is sound."""
    return {invariant.description: rows for invariant in INVARIANTS if (rows := invariant.list_violations())}


@cache
def select_any_violation():
    return select(or_(*(invariant.select_violations().exists() for invariant in INVARIANTS)))


def is_ledger_sound():
    """Check all invariants in one statement, for callers that do so thousands of times."""
    return not db.session.scalar(select_any_violation())
