"""Socket.IO connections. A socket receives its member's events, and staff their store's too."""

from typing import Any
from uuid import UUID

import socketio
from flask import Flask, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room, leave_room, rooms
from jwt import PyJWTError
from marshmallow import ValidationError

from hanjan.api.common.access import StaffStoreQuerySchema, resolve_staff_store_id
from hanjan.config import Config
from hanjan.errors.base import ApplicationError
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.services.accounts.sessions import find_socket_session, register_socket, unregister_socket
from hanjan.services.events import get_store_room, get_user_room

MAX_MESSAGE_BYTES = 4096
# Short, because a request can publish to several rooms and each is tried twice.
PUBLISH_TIMEOUTS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}


def init_sockets(app: Flask, config: Config) -> None:
    channel = f"{config.redis_key_prefix}:events"
    socket_server = SocketIO(
        app,
        async_mode="gevent",
        transports=["websocket"],
        manage_session=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        cors_allowed_origins=config.socket_allowed_origins,
        message_queue=config.broker_url,
        channel=channel,
    )
    socket_server.on_event("connect", accept_socket)
    socket_server.on_event("disconnect", release_socket)
    socket_server.on_event("subscribe_store", subscribe_to_store)
    if config.broker_url is None:
        app.extensions["event_publisher"] = socket_server.server
        return
    # Publishing needs a timeout so that a hung Redis cannot block a request. The listener must not
    # have one, or it drops events while it reconnects.
    manager = socketio.RedisManager(
        config.broker_url, channel, write_only=True, redis_options=PUBLISH_TIMEOUTS
    )
    app.extensions["event_publisher"] = socketio.Server(client_manager=manager, async_mode="threading")


def accept_socket(auth: Any = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id = UUID(decode_token(str(token))["sub"])
    except (JWTExtendedException, PyJWTError):
        return False
    session = register_socket(session_id, get_socket_id())
    if session is None:
        return False
    join_room(get_user_room(session.user_id))
    if session.user.role is Role.STAFF and session.user.store_id:
        join_room(get_store_room(session.user.store_id))
    db.session.commit()
    return True


def release_socket(_reason: str) -> None:
    unregister_socket(get_socket_id())
    db.session.commit()


def subscribe_to_store(message: Any = None) -> bool:
    """Move the socket to a store's room. The acknowledgement says whether that was allowed."""
    session = find_socket_session(get_socket_id())
    if session is None:
        return False
    try:
        requested_store_id = StaffStoreQuerySchema().load(message).get("requested_store_id")
        store_id = resolve_staff_store_id(session.user, requested_store_id)
    except (ValidationError, ApplicationError):
        return False
    for room in set(rooms()) - {get_socket_id(), get_user_room(session.user_id)}:
        leave_room(room)
    join_room(get_store_room(store_id))
    return True


def get_socket_id() -> str:
    # Flask-SocketIO adds `sid` to the request object at run time.
    return str(request.sid)  # type: ignore[attr-defined]
