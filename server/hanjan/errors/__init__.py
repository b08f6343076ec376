"""Refusals with a stable code and an HTTP status, a module per area."""
