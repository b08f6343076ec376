from hanjan.services.ledger_audit.invariants import INVARIANTS


def find_ledger_violations():
    """Return the offending rows of each broken invariant; empty when the ledger is sound."""
    return {invariant.description: rows for invariant in INVARIANTS if (rows := invariant.list_violations())}
