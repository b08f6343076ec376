from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from hanjan.clock import get_current_time
from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.notifications import Notification
from hanjan.services.queries import Page, PageRequest, fetch_page


def list_notifications(user_id: UUID, page: PageRequest) -> Page[Notification]:
    return fetch_page(select(Notification).where(Notification.user_id == user_id), page)


def count_unread_notifications(user_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(_is_unread(user_id))).one()


def mark_notification_read(user_id: UUID, notification_id: UUID) -> None:
    notification = db.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError(Notification.__name__)
    notification.read_at = notification.read_at or get_current_time()


def mark_notifications_read(user_id: UUID, newest_id: UUID | None) -> None:
    """Mark all notifications up to `newest_id`, so that one the member has not seen yet stays unread."""
    statement = update(Notification).where(_is_unread(user_id)).values(read_at=get_current_time())
    db.session.execute(statement if newest_id is None else statement.where(Notification.id <= newest_id))


def delete_notifications(user_id: UUID) -> None:
    db.session.execute(delete(Notification).where(Notification.user_id == user_id))


def _is_unread(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & Notification.read_at.is_(None)
