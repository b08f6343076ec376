from datetime import date
from itertools import count
from uuid import UUID

from sqlalchemy import bindparam, func, select, union_all

from hanjan.clock import get_current_date
from hanjan.extensions import db
from hanjan.models.orders import Order
from hanjan.models.stores import Store

LOCK_STORE_QUERY = select(Store.id).where(Store.id == bindparam("store_id")).with_for_update(key_share=True)
LAST_NUMBER_QUERY = select(func.coalesce(func.max(Order.pickup_no), 0)).where(
    Order.store_id == bindparam("store_id"), Order.pickup_date == bindparam("today")
)
HIGHER_OPEN_NUMBERS_QUERY = select(Order.pickup_no).where(
    Order.store_id == bindparam("store_id"),
    Order.closed_at.is_(None),
    Order.pickup_no > LAST_NUMBER_QUERY.correlate(None).scalar_subquery(),
)
TAKEN_NUMBERS_QUERY = union_all(LAST_NUMBER_QUERY, HIGHER_OPEN_NUMBERS_QUERY)


def allocate_pickup_number(store_id: UUID) -> tuple[date, int]:
    """Return today's date and the store's next number, skipping those of earlier days' open orders.

    The store's row stays locked until the commit, so this is the transaction's last contended lock.
    """
    db.session.execute(LOCK_STORE_QUERY, {"store_id": store_id})
    today = get_current_date()
    taken_numbers = set(db.session.scalars(TAKEN_NUMBERS_QUERY, {"store_id": store_id, "today": today}))
    return today, next(number for number in count(min(taken_numbers)) if number not in taken_numbers)
