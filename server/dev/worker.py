"""The dev entry of the Celery worker: `celery -A dev.worker worker`."""

from dev.app import create_app

celery = create_app().extensions["celery"]
