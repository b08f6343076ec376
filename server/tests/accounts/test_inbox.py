from http import HTTPStatus

from hanjan.extensions import db
from hanjan.models.notifications import Notification, NotificationKind
from tests.factories.core import UserFactory


def add_notifications(user, notification_count):
    """Return the ids, oldest first."""
    notifications = [
        Notification(user_id=user.id, kind=NotificationKind.ORDER_READY) for _ in range(notification_count)
    ]
    db.session.add_all(notifications)
    db.session.commit()
    return [str(notification.id) for notification in notifications]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["unreadCount"]


def test_inbox_is_paged_newest_first(member_client, member):
    notification_ids = add_notifications(member, 3)

    first_page = member_client.get("/notifications?limit=2").json
    last_page = member_client.get(f"/notifications?limit=2&cursor={first_page['nextCursor']}").json

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == notification_ids[::-1]


def test_inbox_omits_other_members_notifications(member_client):
    add_notifications(UserFactory(), 1)

    assert member_client.get("/notifications").json["items"] == []


def test_reading_one_notification_lowers_the_unread_count(member_client, member):
    notification_ids = add_notifications(member, 2)

    member_client.post(f"/notifications/{notification_ids[0]}/read")

    assert get_unread_count(member_client) == 1


def test_another_members_notification_cannot_be_read(member_client):
    [notification_id] = add_notifications(UserFactory(), 1)

    assert member_client.post(f"/notifications/{notification_id}/read").status_code == HTTPStatus.NOT_FOUND


def test_reading_all_affects_only_the_caller(member_client, staff_client):
    add_notifications(member_client.user, 2)
    add_notifications(staff_client.user, 2)

    member_client.post("/notifications/read")

    assert (get_unread_count(member_client), get_unread_count(staff_client)) == (0, 2)


def test_reading_all_leaves_a_newer_notification_unread(member_client, member):
    notification_ids = add_notifications(member, 3)

    member_client.post("/notifications/read", {"newestId": notification_ids[1]})

    assert get_unread_count(member_client) == 1
