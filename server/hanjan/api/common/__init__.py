"""What every resource shares: access rules, base schemas, fields, errors and idempotency."""
