"""Celery tasks, a module per area. A module's `SCHEDULE` maps its periodic tasks to their intervals."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from hanjan.clock import SEOUL
from hanjan.config import REDIS_TIMEOUTS, Config
from hanjan.discovery import import_submodules

Schedule = dict[str, timedelta | crontab]


def init_celery(app: Flask, config: Config) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=config.broker_url,
        broker_transport_options={
            **REDIS_TIMEOUTS,
            "max_retries": 0,
            "global_keyprefix": f"{config.redis_key_prefix}:",
        },
        broker_connection_max_retries=None,
        task_always_eager=config.broker_url is None,
        task_publish_retry=False,
        task_ignore_result=True,
        timezone=SEOUL.key,
        worker_hijack_root_logger=False,
        beat_schedule={
            task_name: {"task": task_name, "schedule": interval}
            for module in import_submodules(__name__)
            for task_name, interval in getattr(module, "SCHEDULE", {}).items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
