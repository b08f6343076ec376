from sqlalchemy import update

from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.gifts import Gift, GiftStatus


def erase_gift_data(user: User) -> None:
    """Erase the messages and phone numbers of `user`'s gifts. Call it before clearing `user.phone`.

    A gift that still waits for the number keeps it, because the number can sign up again and claim it.
    """
    is_party = (Gift.sender_id == user.id) | (Gift.recipient_id == user.id)
    if user.phone is not None:
        is_party |= (Gift.recipient_phone == user.phone) & (Gift.status == GiftStatus.REFUNDED)
    db.session.execute(update(Gift).where(is_party).values(recipient_phone=None, message=""))
