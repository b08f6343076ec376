from datetime import date
from itertools import count
from uuid import UUID

from sqlalchemy import func, select, union_all

from hanjan.clock import get_current_date
from hanjan.extensions import db
from hanjan.models.orders import Order
from hanjan.models.stores import Store


def allocate_pickup_number(store_id: UUID) -> tuple[date, int]:
    """Return today's date and the store's next number, skipping those of earlier days' open orders.

    The store's row stays locked until the commit, so this is the transaction's last contended lock.
    """
    db.session.execute(select(Store.id).where(Store.id == store_id).with_for_update(key_share=True))
    today = get_current_date()
    is_at_store = Order.store_id == store_id
    last_number = select(func.coalesce(func.max(Order.pickup_no), 0)).where(
        is_at_store, Order.pickup_date == today
    )
    higher_open_numbers = select(Order.pickup_no).where(
        is_at_store,
        Order.closed_at.is_(None),
        Order.pickup_no > last_number.correlate(None).scalar_subquery(),
    )
    taken_numbers = set(db.session.scalars(union_all(last_number, higher_open_numbers)))
    return today, next(number for number in count(min(taken_numbers)) if number not in taken_numbers)
