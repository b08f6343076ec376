from datetime import timedelta
from uuid import UUID

from celery import shared_task

from hanjan.extensions import db
from hanjan.services import images
from hanjan.tasks import Schedule

SCHEDULE: Schedule = {"images.delete_discarded": timedelta(minutes=10)}


@shared_task(name=images.DELETE_IMAGE_TASK)
def delete_image(discarded_image_id: str) -> None:
    images.delete_discarded_image(UUID(discarded_image_id))
    db.session.commit()


@shared_task(name="images.delete_discarded")
def delete_discarded_images() -> None:
    images.delete_discarded_images()
