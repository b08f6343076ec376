from uuid import UUID

from hanjan.extensions import db
from hanjan.models.notifications import Notification, NotificationKind
from hanjan.services.events import Topic, publish_to_user


def notify_user(
    user_id: UUID,
    kind: NotificationKind,
    *,
    target_id: UUID | None = None,
    amount: int | None = None,
    label: str | None = None,
) -> None:
    """Add a notification to the member's inbox. `NotificationKind` lists the fields of each kind."""
    notification = Notification(user_id=user_id, kind=kind, target_id=target_id, amount=amount, label=label)
    db.session.add(notification)
    publish_to_user(user_id, Topic.NOTIFICATION, notification.id, status=kind)
