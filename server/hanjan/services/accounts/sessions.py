"""Server-side sessions and their access tokens."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, delete, select

from hanjan.extensions import db
from hanjan.models.accounts import SessionSocket, UserSession
from hanjan.services.events import close_socket

SESSION_LIFETIME = timedelta(days=30)


def create_session(
    user_id: UUID, device_id: str | None = None, device_name: str | None = None
) -> UserSession:
    session = UserSession(user_id=user_id, device_id=device_id, device_name=device_name)
    db.session.add(session)
    return session


def issue_access_token(session: UserSession) -> str:
    return str(create_access_token(identity=str(session.id), expires_delta=SESSION_LIFETIME))


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, and close their sockets."""
    close_session_sockets(condition)
    db.session.execute(delete(UserSession).where(condition))


def close_session_sockets(condition: ColumnElement[bool]) -> None:
    """Close the sockets of the sessions that match `condition`, so that they are authorized anew.

    The lock makes a concurrent `register_socket` either finish first or see this transaction's changes.
    """
    session_ids = db.session.scalars(select(UserSession.id).where(condition).with_for_update()).all()
    for socket_id in db.session.scalars(
        select(SessionSocket.id).where(SessionSocket.session_id.in_(session_ids))
    ):
        close_socket(socket_id)


def register_socket(session_id: UUID, socket_id: str) -> UserSession | None:
    """Record an open socket and return its session, or None if the session is revoked."""
    is_this_session = UserSession.id == session_id
    if not db.session.scalar(select(UserSession.id).where(is_this_session).with_for_update(read=True)):
        return None
    db.session.add(SessionSocket(id=socket_id, session_id=session_id))
    return db.session.get_one(UserSession, session_id)


def find_socket_session(socket_id: str) -> UserSession | None:
    return db.session.scalar(select(UserSession).join(SessionSocket).where(SessionSocket.id == socket_id))


def unregister_socket(socket_id: str) -> None:
    db.session.execute(delete(SessionSocket).where(SessionSocket.id == socket_id))
