"""The production entry of Celery: `celery --app hanjan.worker worker`, and `beat` for the schedule."""

from celery import signals

from hanjan.json_logging import current_request_id
from hanjan.production import create_production_app

celery = create_production_app().extensions["celery"]


@signals.setup_logging.connect
def keep_json_logging(**_kwargs: object) -> None:
    """Celery leaves logging as it is when this signal has a receiver."""


@signals.task_prerun.connect
def set_request_id(task_id: str, **_kwargs: object) -> None:
    current_request_id.set(task_id)
