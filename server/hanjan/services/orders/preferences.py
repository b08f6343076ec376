"""The plates, addresses and stores that a member has ordered with, kept for reuse."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from hanjan.clock import get_current_time
from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.orders import Order, SavedAddress, SavedPlate
from hanjan.services.locks import lock_active_user, lock_user

MAX_SAVED_COUNT = 10
RECENT_STORE_COUNT = 5
RECENT_ORDER_COUNT = 50

SavedT = TypeVar("SavedT", SavedPlate, SavedAddress)


@dataclass(frozen=True)
class OrderPreferences:
    plates: Sequence[SavedPlate]
    addresses: Sequence[SavedAddress]
    recent_store_ids: Sequence[UUID]


def get_order_preferences(user_id: UUID) -> OrderPreferences:
    store_ids = db.session.scalars(
        select(Order.store_id)
        .where(Order.user_id == user_id)
        .order_by(Order.id.desc())
        .limit(RECENT_ORDER_COUNT)
    )
    return OrderPreferences(
        plates=_list_saved_rows(SavedPlate, user_id),
        addresses=_list_saved_rows(SavedAddress, user_id),
        recent_store_ids=list(dict.fromkeys(store_ids))[:RECENT_STORE_COUNT],
    )


def save_plate(user_id: UUID, plate: str) -> SavedPlate:
    lock_active_user(user_id)
    saved_plates = _list_saved_rows(SavedPlate, user_id)
    if saved_plate := next((row for row in saved_plates if row.plate == plate), None):
        saved_plate.last_used_at = get_current_time()
        return saved_plate
    return _add_saved_row(
        SavedPlate(user_id=user_id, plate=plate, last_used_at=get_current_time()), saved_plates
    )


def save_address(user_id: UUID, address: str, lat: float, lng: float) -> SavedAddress:
    lock_active_user(user_id)
    saved_addresses = _list_saved_rows(SavedAddress, user_id)
    if saved_address := next((row for row in saved_addresses if row.address == address), None):
        saved_address.lat, saved_address.lng, saved_address.last_used_at = lat, lng, get_current_time()
        return saved_address
    new_address = SavedAddress(
        user_id=user_id, address=address, lat=lat, lng=lng, last_used_at=get_current_time()
    )
    return _add_saved_row(new_address, saved_addresses)


def delete_saved_row(model: type[SavedT], user_id: UUID, row_id: UUID) -> None:
    lock_user(user_id)
    row = db.session.get(model, row_id)
    if row is None or row.user_id != user_id:
        raise NotFoundError(model.__name__)
    db.session.delete(row)


def _list_saved_rows(model: type[SavedT], user_id: UUID) -> Sequence[SavedT]:
    query = select(model).where(model.user_id == user_id).order_by(model.last_used_at.desc(), model.id.desc())
    return db.session.scalars(query).all()


def _add_saved_row(new_row: SavedT, existing_rows: Sequence[SavedT]) -> SavedT:
    """Add `new_row`, and evict the least recently used rows beyond `MAX_SAVED_COUNT`."""
    for row in existing_rows[MAX_SAVED_COUNT - 1 :]:
        db.session.delete(row)
    db.session.add(new_row)
    return new_row
