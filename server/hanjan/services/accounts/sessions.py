"""Server-side sessions and their access tokens."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, delete, select, update

from hanjan.clock import get_current_time
from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.accounts import KnownDevice, SessionSocket, UserSession
from hanjan.services.events import close_socket

SESSION_LIFETIME = timedelta(days=30)
MAX_SOCKET_AGE = timedelta(days=1)


def create_session(
    user_id: UUID, device_id: str | None = None, device_name: str | None = None
) -> UserSession:
    session = UserSession(user_id=user_id, device_id=device_id, device_name=device_name)
    db.session.add(session)
    return session


def issue_access_token(session: UserSession) -> str:
    return str(create_access_token(identity=str(session.id), expires_delta=SESSION_LIFETIME))


def renew_session(session_id: UUID) -> None:
    db.session.execute(
        update(UserSession).where(UserSession.id == session_id).values(last_used_at=get_current_time())
    )


def list_sessions(user_id: UUID) -> Sequence[UserSession]:
    query = select(UserSession).where(UserSession.user_id == user_id, ~_is_expired())
    return db.session.scalars(query.order_by(UserSession.last_used_at.desc())).all()


def revoke_device_session(user_id: UUID, session_id: UUID) -> None:
    """Sign one device out and forget it, so that its next sign-in notifies the member."""
    session = db.session.get(UserSession, session_id)
    if session is None or session.user_id != user_id:
        raise NotFoundError(UserSession.__name__)
    db.session.execute(delete(KnownDevice).filter_by(user_id=user_id, device_id=session.device_id))
    revoke_sessions(UserSession.id == session_id)


def revoke_user_sessions(user_id: UUID) -> None:
    """Sign out and forget all of a member's devices."""
    db.session.execute(delete(KnownDevice).filter_by(user_id=user_id))
    revoke_sessions(UserSession.user_id == user_id)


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


def purge_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(_is_expired()))


def purge_stale_sockets() -> None:
    """A crashed process leaves its rows behind. A socket that is still open is closed and reconnects."""
    is_stale = SessionSocket.created_at < get_current_time() - MAX_SOCKET_AGE
    for socket_id in db.session.scalars(delete(SessionSocket).where(is_stale).returning(SessionSocket.id)):
        close_socket(socket_id)


def _is_expired() -> ColumnElement[bool]:
    return UserSession.last_used_at < get_current_time() - SESSION_LIFETIME
