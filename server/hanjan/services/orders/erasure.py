from uuid import UUID

from sqlalchemy import delete, update

from hanjan.extensions import db
from hanjan.models.orders import Order, SavedAddress, SavedPlate
from hanjan.services.rewards.coupons import revoke_active_coupons


def erase_order_data(user_id: UUID) -> None:
    """Erase the personal data of a deleted member's orders. The amounts and lines stay."""
    db.session.execute(delete(SavedPlate).where(SavedPlate.user_id == user_id))
    db.session.execute(delete(SavedAddress).where(SavedAddress.user_id == user_id))
    db.session.execute(
        update(Order)
        .where(Order.user_id == user_id)
        .values(note=None, plate=None, delivery_address=None, lat=None, lng=None, contact_phone=None)
    )
    revoke_active_coupons(user_id)
