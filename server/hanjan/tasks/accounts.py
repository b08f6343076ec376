from datetime import timedelta
from uuid import UUID

from celery import shared_task

from hanjan.extensions import db
from hanjan.gateways.protocols import GatewayUnavailableError
from hanjan.services.account_deletion import deletion
from hanjan.services.accounts import codes, sessions
from hanjan.services.failed_attempts import purge_expired_attempts
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {
    "accounts.purge_codes": timedelta(minutes=10),
    "accounts.purge_sessions": timedelta(hours=1),
}


@shared_task(name="accounts.purge_codes")
def purge_codes() -> None:
    codes.purge_expired_codes()
    purge_expired_attempts()
    db.session.commit()


@shared_task(name="accounts.purge_sessions")
def purge_sessions() -> None:
    sessions.purge_expired_sessions()
    sessions.purge_stale_sockets()
    db.session.commit()


@shared_task(
    name=deletion.SEND_RESTORATION_MESSAGE_TASK,
    autoretry_for=(GatewayUnavailableError,),
    retry_backoff=10,
    max_retries=5,
)
def send_restoration_message(user_id: str) -> None:
    deletion.send_restoration_message(UUID(user_id))
