"""Live updates. A message only says what changed; the app refetches it."""

from enum import StrEnum
from functools import partial
from typing import cast
from uuid import UUID

import socketio
from flask import current_app

from hanjan.services.after_commit import call_after_commit
from hanjan.services.transaction_state import get_transaction_state

CHANGES_EVENT = "changes"


class Topic(StrEnum):
    ORDER = "order"
    CARD = "card"
    RECEIPT = "receipt"
    COUPON = "coupon"
    REWARD = "reward"
    GIFT = "gift"
    NOTIFICATION = "notification"
    USER = "user"
    BOARD = "board"
    STORE = "store"
    MENU = "menu"
    NOTICE = "notice"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_store_room(store_id: UUID) -> str:
    return f"store:{store_id}"


def publish_to_user(
    user_id: UUID, topic: Topic, target_id: UUID | None = None, status: str | None = None
) -> None:
    _publish_change(get_user_room(user_id), topic=topic, id=target_id, status=status)


def publish_to_store_staff(store_id: UUID, target_id: UUID | None = None, status: str | None = None) -> None:
    _publish_change(
        get_store_room(store_id), topic=Topic.BOARD, id=target_id, status=status, storeId=store_id
    )


def publish_to_everyone(topic: Topic, store_id: UUID | None = None) -> None:
    _publish_change(None, topic=topic, storeId=store_id)


def close_socket(socket_id: str) -> None:
    publisher = _get_publisher()
    call_after_commit(lambda: publisher.disconnect(socket_id))


def _publish_change(room: str | None, **fields: object) -> None:
    """A transaction sends each room one event, which lists its changes."""
    changes_by_room = get_transaction_state("changes_by_room")
    if room not in changes_by_room:
        changes_by_room[room] = []
        call_after_commit(partial(_get_publisher().emit, CHANGES_EVENT, changes_by_room[room], to=room))
    changes_by_room[room].append({name: str(value) for name, value in fields.items() if value is not None})


def _get_publisher() -> socketio.Server:
    return cast(socketio.Server, current_app.extensions["event_publisher"])
