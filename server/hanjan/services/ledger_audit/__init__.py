"""The ledger's invariants. Each is one query for the rows that break it, so it sees one snapshot."""
