from sqlalchemy.orm import Mapped

from hanjan.models.base import Entity


class DiscardedImage(Entity, kw_only=True):
    """A stored image that nothing refers to any more. The row stays until the file is deleted."""

    __tablename__ = "discarded_images"

    name: Mapped[str]
