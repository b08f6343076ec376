from datetime import timedelta

from celery import shared_task

from hanjan.extensions import db
from hanjan.services.point_of_sale.payment_codes import purge_expired_codes
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {"payment_codes.purge": timedelta(minutes=10)}


@shared_task(name="payment_codes.purge")
def purge_payment_codes() -> None:
    purge_expired_codes()
    db.session.commit()
