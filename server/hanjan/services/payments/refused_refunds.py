"""Charges that the gateway refuses to cancel. An operator repays the member another way, or retries."""

from uuid import UUID

from hanjan.errors.admin import RefundAlreadyResolvedError
from hanjan.models.payments import Payment, PaymentStatus
from hanjan.services.audit_log.recording import record_audit_entry, require_other_user
from hanjan.services.jobs import enqueue_task
from hanjan.services.locks import lock_row
from hanjan.services.payments.cancellations import CANCEL_PAYMENT_TASK


def mark_refund_repaid(operator_id: UUID, payment_id: UUID) -> None:
    payment = _lock_refused_payment(operator_id, payment_id)
    payment.status = PaymentStatus.REPAID_MANUALLY
    record_audit_entry(operator_id, "payment.repay", payment.id, amount=payment.amount)


def retry_refund(operator_id: UUID, payment_id: UUID) -> None:
    payment = _lock_refused_payment(operator_id, payment_id)
    payment.status = PaymentStatus.CANCELLING
    record_audit_entry(operator_id, "payment.retry_refund", payment.id, amount=payment.amount)
    enqueue_task(CANCEL_PAYMENT_TASK, payment.id)


def _lock_refused_payment(operator_id: UUID, payment_id: UUID) -> Payment:
    payment = lock_row(Payment, payment_id)
    require_other_user(operator_id, payment.user_id)
    if payment.status is not PaymentStatus.CANCELLATION_REFUSED:
        raise RefundAlreadyResolvedError(payment.status)
    return payment
