"""Adding a payment method through the gateway's own page, so that no bank card number reaches us."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from hanjan.clock import get_current_time
from hanjan.errors.common import NotFoundError
from hanjan.errors.payment_methods import PaymentMethodRegistrationIncompleteError
from hanjan.extensions import db
from hanjan.gateways import get_gateways
from hanjan.gateways.protocols import RegisteredPaymentMethod
from hanjan.models.payments import PaymentMethod, PaymentMethodRegistration
from hanjan.services.locks import lock_active_user
from hanjan.services.payments.charges import get_owned_payment_method
from hanjan.services.queries import get_row

# Fixed, so that no request can make the gateway redirect elsewhere.
RETURN_URL = "hanjan://payment-method-registered"
REGISTRATION_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True, kw_only=True)
class RegistrationPage:
    id: UUID
    url: str
    return_url: str = RETURN_URL


def start_registration(user_id: UUID) -> RegistrationPage:
    """Replace the member's previous registration, and commit to release the lock for the gateway call."""
    lock_active_user(user_id)
    delete_registration(user_id)
    registration = PaymentMethodRegistration(user_id=user_id)
    db.session.add(registration)
    db.session.commit()
    url = get_gateways().payment.start_registration(registration.id, RETURN_URL)
    return RegistrationPage(id=registration.id, url=url)


def complete_registration(user_id: UUID, registration_id: UUID) -> PaymentMethod:
    """Save the payment method that the gateway holds for the registration. A repeat returns the same one."""
    registration = get_row(PaymentMethodRegistration, registration_id)
    is_expired = get_current_time() > registration.created_at + REGISTRATION_LIFETIME
    if registration.user_id != user_id or is_expired:
        raise NotFoundError(PaymentMethodRegistration.__name__)
    # Release the database connection for the duration of the gateway call.
    db.session.commit()
    method = get_gateways().payment.get_registration(registration_id)
    if method is None:
        raise PaymentMethodRegistrationIncompleteError
    lock_active_user(user_id)
    if db.session.get(PaymentMethod, method.token) is None:
        save_payment_method(user_id, method)
    return get_owned_payment_method(user_id, method.token)


def save_payment_method(user_id: UUID, method: RegisteredPaymentMethod) -> PaymentMethod:
    payment_method = PaymentMethod(id=method.token, user_id=user_id, label=method.label, last4=method.last4)
    db.session.add(payment_method)
    return payment_method


def delete_registration(user_id: UUID) -> None:
    db.session.execute(delete(PaymentMethodRegistration).where(PaymentMethodRegistration.user_id == user_id))
