from typing import Literal

from alembic import context
from sqlalchemy import DateTime

from hanjan.extensions import db
from hanjan.models.base import JSON_TYPE


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Write plain SQLAlchemy types, so that a revision does not depend on the current models."""
    if item_type == "type" and isinstance(item, DateTime):
        return "sa.DateTime(timezone=True)"
    if item_type == "type" and isinstance(item, type(JSON_TYPE)):
        return "postgresql.JSONB()"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
