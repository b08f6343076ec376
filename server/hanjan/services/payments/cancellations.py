"""Returning charges to their payment method. The gateway call is retried until it is answered."""

import logging
from uuid import UUID

from sqlalchemy import select

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.gateways import get_gateways
from hanjan.gateways.protocols import CancellationRefusedError, GatewayUnavailableError
from hanjan.models.payments import Payment, PaymentStatus
from hanjan.services.idempotency import ABANDONED_REQUEST_AGE
from hanjan.services.jobs import enqueue_task, process_each
from hanjan.services.locks import lock_row
from hanjan.services.queries import get_row

logger = logging.getLogger(__name__)

CANCEL_PAYMENT_TASK = "payments.cancel"


def abandon_payment(payment_id: UUID) -> None:
    """Cancel a charge unless it has been applied or declined."""
    _start_cancellation(payment_id, expected_status=PaymentStatus.PENDING)


def refund_payment(payment_id: UUID) -> None:
    """Return an applied payment in full. Call it before locking cards."""
    _start_cancellation(payment_id, expected_status=PaymentStatus.APPLIED)


def cancel_at_gateway(payment_id: UUID) -> None:
    if get_row(Payment, payment_id).status is not PaymentStatus.CANCELLING:
        return
    # Release the database connection for the duration of the gateway call.
    db.session.commit()
    try:
        get_gateways().payment.cancel(payment_id)
        final_status = PaymentStatus.CANCELLED
    except CancellationRefusedError:
        final_status = PaymentStatus.CANCELLATION_REFUSED
    except GatewayUnavailableError:
        logger.warning("The gateway did not cancel payment %s; the next scan retries.", payment_id)
        return
    payment = lock_row(Payment, payment_id)
    if payment.status is PaymentStatus.CANCELLING:
        payment.status = final_status


def cancel_unresolved_payments() -> None:
    """Cancel the charges of crashed requests, and retry cancellations that have not succeeded."""
    is_abandoned = Payment.created_at < get_current_time() - ABANDONED_REQUEST_AGE
    process_each(
        select(Payment.id).where(Payment.status == PaymentStatus.PENDING, is_abandoned), abandon_payment
    )
    process_each(select(Payment.id).where(Payment.status == PaymentStatus.CANCELLING), cancel_at_gateway)


def _start_cancellation(payment_id: UUID, *, expected_status: PaymentStatus) -> None:
    payment = lock_row(Payment, payment_id)
    if payment.status is expected_status:
        payment.status = PaymentStatus.CANCELLING
        enqueue_task(CANCEL_PAYMENT_TASK, payment_id)
