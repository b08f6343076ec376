from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from hanjan.extensions import db
from hanjan.models.payments import PaymentMethod
from hanjan.services.auto_topups.settings import delete_member_auto_topups, detach_payment_method
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_active_user
from hanjan.services.payment_methods.registration import delete_registration
from hanjan.services.payments.charges import get_owned_payment_method


def list_payment_methods(user_id: UUID) -> Sequence[PaymentMethod]:
    query = select(PaymentMethod).where(PaymentMethod.user_id == user_id)
    return db.session.scalars(query.order_by(PaymentMethod.created_at.desc(), PaymentMethod.id)).all()


def remove_payment_method(user_id: UUID, payment_method_id: str) -> None:
    lock_active_user(user_id)
    payment_method = get_owned_payment_method(user_id, payment_method_id)
    detach_payment_method(payment_method.id)
    db.session.delete(payment_method)
    publish_to_user(user_id, Topic.CARD)


def erase_payment_methods(user_id: UUID) -> None:
    """Erase the payment methods and auto top-ups of an account being deleted."""
    delete_member_auto_topups(user_id)
    delete_registration(user_id)
    db.session.execute(delete(PaymentMethod).where(PaymentMethod.user_id == user_id))
