from datetime import timedelta
from http import HTTPStatus

from hanjan.extensions import db
from hanjan.models.accounts import SessionSocket, UserSession
from hanjan.models.notifications import Notification
from tests.factories.core import UserFactory
from tests.support.codes import RESEND_INTERVAL
from tests.support.database import count_rows, list_rows
from tests.support.tasks import run_task


def create_bearer_headers(response):
    return {"Authorization": f"Bearer {response.json['accessToken']}"}


def test_token_expires_after_30_days(sign_in_by_code, anonymous_client, member, clock):
    headers = create_bearer_headers(sign_in_by_code(member.phone))
    clock.shift(timedelta(days=30, seconds=1))

    assert anonymous_client.get("/me", headers=headers).json["code"] == "UNAUTHENTICATED"


def test_refresh_renews_the_session_for_30_days(app, sign_in_by_code, anonymous_client, member, clock):
    headers = create_bearer_headers(sign_in_by_code(member.phone))
    clock.shift(timedelta(days=29))
    headers = create_bearer_headers(anonymous_client.post("/auth/refresh", headers=headers))
    clock.shift(timedelta(days=29))

    run_task(app, "accounts.purge_sessions")

    assert anonymous_client.get("/me", headers=headers).status_code == HTTPStatus.OK


def test_sign_out_ends_only_that_session(member_client, sign_in, member):
    other_client = sign_in(member)

    member_client.post("/auth/sign-out")

    assert member_client.get("/me").status_code == HTTPStatus.UNAUTHORIZED
    assert other_client.get("/me").status_code == HTTPStatus.OK


def test_sign_out_closes_the_socket(member_client):
    socket = member_client.connect_socket()

    member_client.post("/auth/sign-out")

    assert not socket.is_connected()


def test_list_has_the_members_sessions_and_marks_the_current_one(member_client, sign_in, member):
    other_client = sign_in(member)
    sign_in(UserFactory())

    items = member_client.get("/me/sessions").json["items"]

    assert {item["id"]: item["isCurrent"] for item in items} == {
        str(member_client.session_id): True,
        str(other_client.session_id): False,
    }


def test_revocation_signs_the_other_device_out(member_client, sign_in, member):
    other_client = sign_in(member)
    socket = other_client.connect_socket()

    member_client.delete(f"/me/sessions/{other_client.session_id}")

    assert other_client.get("/me").status_code == HTTPStatus.UNAUTHORIZED
    assert not socket.is_connected()


def test_another_members_session_cannot_be_revoked(member_client, staff_client):
    assert member_client.delete(f"/me/sessions/{staff_client.session_id}").status_code == HTTPStatus.NOT_FOUND


def test_revoked_device_counts_as_new_again(member_client, sign_in_by_code, member, clock):
    sign_in_by_code(member.phone, deviceId="stolen")
    member_client.delete(f"/me/sessions/{list_rows(UserSession, device_id='stolen')[0].id}")
    clock.shift(RESEND_INTERVAL)

    sign_in_by_code(member.phone, deviceId="stolen")

    assert count_rows(Notification) == 2


def test_purge_deletes_sessions_unused_for_30_days(app, sign_in, member, clock):
    sign_in(member)
    clock.shift(timedelta(days=31))
    recent_client = sign_in(member)

    run_task(app, "accounts.purge_sessions")

    assert [session.id for session in list_rows(UserSession)] == [recent_client.session_id]


def test_purge_deletes_the_socket_row_of_a_crashed_process(app, member_client, clock):
    db.session.add(SessionSocket(id="orphan", session_id=member_client.session_id))
    db.session.commit()
    clock.shift(timedelta(days=2))

    run_task(app, "accounts.purge_sessions")

    assert count_rows(SessionSocket) == 0


def test_purge_closes_an_old_socket_that_it_could_no_longer_revoke(app, member_client, clock):
    old_socket = member_client.connect_socket()
    clock.shift(timedelta(days=2))
    new_socket = member_client.connect_socket()

    run_task(app, "accounts.purge_sessions")

    assert (old_socket.is_connected(), new_socket.is_connected()) == (False, True)
