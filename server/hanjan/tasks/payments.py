from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab

from hanjan.extensions import db
from hanjan.services import idempotency
from hanjan.services.payments import cancellations
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {
    "payments.resolve_abandoned": timedelta(seconds=20),
    "idempotency_keys.purge": crontab(hour=4, minute=0),
}


@shared_task(name=cancellations.CANCEL_PAYMENT_TASK)
def cancel_payment(payment_id: str) -> None:
    cancellations.cancel_at_gateway(UUID(payment_id))
    db.session.commit()


@shared_task(name="payments.resolve_abandoned")
def resolve_abandoned_payments() -> None:
    idempotency.fail_abandoned_requests()
    db.session.commit()
    cancellations.cancel_unresolved_payments()


@shared_task(name="idempotency_keys.purge")
def purge_idempotency_keys() -> None:
    idempotency.purge_expired_keys()
    db.session.commit()
