"""SQLAlchemy models, a module per area."""
