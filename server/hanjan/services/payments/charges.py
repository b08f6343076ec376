"""External charges. A charge is applied in the request or task that made it, or it is cancelled."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from hanjan.clock import get_current_time
from hanjan.errors.base import ApplicationError
from hanjan.errors.common import NotFoundError
from hanjan.errors.payments import PaymentDeclinedError, PaymentTimeoutError
from hanjan.extensions import db
from hanjan.gateways import get_gateways
from hanjan.gateways.protocols import ChargeDeclinedError, GatewayUnavailableError
from hanjan.models.payments import Payment, PaymentMethod, PaymentPurpose, PaymentStatus
from hanjan.services.locks import lock_active_user, lock_row
from hanjan.services.payments.cancellations import abandon_payment


def get_owned_payment_method(user_id: UUID, payment_method_id: str) -> PaymentMethod:
    payment_method = db.session.get(PaymentMethod, payment_method_id, populate_existing=True)
    if payment_method is None or payment_method.user_id != user_id:
        raise NotFoundError(PaymentMethod.__name__)
    return payment_method


@contextmanager
def charge_payment_method(
    user_id: UUID, payment_method_id: str, amount: int, purpose: PaymentPurpose
) -> Iterator[Payment]:
    """Charge `amount`, then run the block that delivers what it paid for.

    Entering commits the caller's transaction and releases its locks for the gateway call. The block
    starts with only the member locked, so it locks and checks every other row again. The caller
    commits after the block. If the block raises or that commit never happens, the charge is cancelled.
    """
    payment_method = get_owned_payment_method(user_id, payment_method_id)
    payment = Payment(
        user_id=user_id,
        purpose=purpose,
        amount=amount,
        method_label=payment_method.label,
        method_last4=payment_method.last4,
    )
    payment_id = payment.id
    db.session.add(payment)
    db.session.commit()

    try:
        get_gateways().payment.charge(payment_id, payment_method_id, amount)
    except ChargeDeclinedError as error:
        _record_decline(payment_id)
        raise PaymentDeclinedError from error
    except GatewayUnavailableError as error:
        _roll_back_and_abandon(payment_id)
        raise PaymentTimeoutError from error

    db.session.expire_all()
    try:
        lock_active_user(user_id)
        yield _mark_applied(payment_id)
        db.session.flush()
    except Exception as error:
        _roll_back_and_abandon(payment_id)
        if isinstance(error, ApplicationError):
            error.details["is_charge_being_cancelled"] = True
        raise


def _mark_applied(payment_id: UUID) -> Payment:
    payment = lock_row(Payment, payment_id)
    if payment.status is not PaymentStatus.PENDING:
        raise PaymentTimeoutError
    payment.status = PaymentStatus.APPLIED
    payment.applied_at = get_current_time()
    return payment


def _record_decline(payment_id: UUID) -> None:
    payment = lock_row(Payment, payment_id)
    if payment.status is PaymentStatus.PENDING:
        payment.status = PaymentStatus.DECLINED
    db.session.commit()


def _roll_back_and_abandon(payment_id: UUID) -> None:
    db.session.rollback()
    abandon_payment(payment_id)
    db.session.commit()
