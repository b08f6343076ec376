"""What a member edits on My page."""

from dataclasses import dataclass
from typing import IO
from uuid import UUID

from hanjan.models.accounts import User, UserSession
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.images import discard_image, store_image
from hanjan.services.locks import lock_active_user

PHOTO_SIDE_PIXELS = 720


@dataclass(frozen=True, kw_only=True)
class ProfileUpdate:
    """None leaves a value as it is."""

    nickname: str | None = None
    notifications_enabled: bool | None = None
    biometric_lock: bool | None = None


def update_profile(session: UserSession, update: ProfileUpdate) -> None:
    user = lock_active_user(session.user_id)
    if update.nickname is not None:
        user.nickname = update.nickname
    if update.notifications_enabled is not None:
        user.notifications_enabled = update.notifications_enabled
    if update.biometric_lock is not None:
        session.biometric_lock = update.biometric_lock
    publish_to_user(user.id, Topic.USER)


def replace_photo(user_id: UUID, upload: IO[bytes] | None) -> User:
    """None removes the photo. The new file is stored first, so a failure keeps the old one."""
    photo_name = None if upload is None else store_image(upload, max_side_pixels=PHOTO_SIDE_PIXELS)
    user = lock_active_user(user_id)
    discard_image(user.photo_name)
    user.photo_name = photo_name
    publish_to_user(user.id, Topic.USER)
    return user
