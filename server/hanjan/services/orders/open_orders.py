from uuid import UUID

from sqlalchemy import exists, select

from hanjan.extensions import db
from hanjan.models.orders import Order


def has_open_order(user_id: UUID) -> bool:
    return db.session.scalars(
        select(exists().where(Order.user_id == user_id, Order.closed_at.is_(None)))
    ).one()
