import unicodedata
from datetime import timedelta
from functools import partial
from http import HTTPStatus

import pytest

from hanjan.models.accounts import User, UserSession
from hanjan.models.failed_attempts import FailedAttempt
from hanjan.models.notifications import Notification, NotificationKind
from tests.support.codes import RESEND_INTERVAL, create_wrong_code
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, list_rows
from tests.support.tasks import run_task

NEW_PHONE = "+821012345678"
SIGN_UP_FIELDS = {"nickname": "라떼러버", "hasAcceptedTerms": True}


@pytest.fixture
def fail_ten_times(member, request_code, verify_code, clock):
    for _ in range(2):
        wrong_code = create_wrong_code(request_code(member.phone))
        for _ in range(5):
            verify_code(member.phone, wrong_code)
        clock.shift(RESEND_INTERVAL)


def test_access_token_authenticates_the_member(sign_in_by_code, anonymous_client, member):
    token = sign_in_by_code(member.phone).json["accessToken"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["id"] == str(member.id)


@pytest.mark.parametrize(("identifier", "field_name"), [(NEW_PHONE, "phone"), ("new@example.com", "email")])
def test_sign_up_creates_a_basic_member(sign_in_by_code, identifier, field_name):
    user = sign_in_by_code(identifier, **SIGN_UP_FIELDS).json["user"]

    assert (user[field_name], user["role"], user["level"]) == (identifier, "member", "BASIC")


def test_sign_up_records_the_consent(sign_in_by_code):
    sign_in_by_code(NEW_PHONE, **SIGN_UP_FIELDS)

    assert list_rows(User)[0].terms_accepted_at is not None


@pytest.mark.parametrize(
    "fields",
    [{}, {"nickname": "라떼"}, {"hasAcceptedTerms": True}, SIGN_UP_FIELDS | {"hasAcceptedTerms": False}],
)
def test_sign_up_requires_nickname_and_consent(sign_in_by_code, fields):
    assert sign_in_by_code(NEW_PHONE, **fields).json["code"] == "NICKNAME_REQUIRED"
    assert count_rows(User) == 0


def test_code_stays_valid_after_nickname_required(request_code, verify_code):
    code = request_code(NEW_PHONE)
    verify_code(NEW_PHONE, code)

    assert verify_code(NEW_PHONE, code, **SIGN_UP_FIELDS).status_code == HTTPStatus.OK


def test_nickname_length_counts_composed_code_points(sign_in_by_code):
    nickname = "한" * 19 + "🙂"

    response = sign_in_by_code(
        NEW_PHONE, nickname=unicodedata.normalize("NFD", nickname), hasAcceptedTerms=True
    )

    assert response.json["user"]["nickname"] == nickname


def test_wrong_code_gets_the_same_answer_with_or_without_an_account(request_code, verify_code, member):
    member_response = verify_code(member.phone, create_wrong_code(request_code(member.phone)))
    newcomer_response = verify_code(NEW_PHONE, create_wrong_code(request_code(NEW_PHONE)))

    assert member_response.status_code == HTTPStatus.UNAUTHORIZED
    assert member_response.json == newcomer_response.json


def test_pasted_code_can_contain_a_space(request_code, verify_code, member):
    code = request_code(member.phone)

    assert verify_code(member.phone, f"{code[:3]} {code[3:]}").status_code == HTTPStatus.OK


def test_code_is_bound_to_its_identifier(request_code, verify_code, member):
    assert verify_code(member.phone, request_code(NEW_PHONE)).json["code"] == "INVALID_CODE"


def test_code_works_once_under_concurrent_use(request_code, verify_code, member):
    verify = partial(verify_code, member.phone, request_code(member.phone))

    responses = run_concurrently(*[verify] * 5)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("age_seconds", "status"), [(299, HTTPStatus.OK), (300, HTTPStatus.UNAUTHORIZED)])
def test_code_lasts_five_minutes(request_code, verify_code, member, clock, age_seconds, status):
    code = request_code(member.phone)
    clock.shift(age_seconds)

    assert verify_code(member.phone, code).status_code == status


def test_newer_code_voids_the_earlier_one(request_code, verify_code, member, clock):
    earlier_code = request_code(member.phone)
    clock.shift(RESEND_INTERVAL)
    request_code(member.phone)

    assert verify_code(member.phone, earlier_code).json["code"] == "INVALID_CODE"


@pytest.mark.parametrize(("attempt_count", "status"), [(4, HTTPStatus.OK), (5, HTTPStatus.UNAUTHORIZED)])
def test_fifth_wrong_attempt_voids_the_code(request_code, verify_code, member, attempt_count, status):
    code = request_code(member.phone)
    for _ in range(attempt_count):
        verify_code(member.phone, create_wrong_code(code))

    assert verify_code(member.phone, code).status_code == status


@pytest.mark.usefixtures("fail_ten_times")
def test_resend_does_not_reset_the_failure_count(sign_in_by_code, member):
    assert sign_in_by_code(member.phone).status_code == HTTPStatus.TOO_MANY_REQUESTS


@pytest.mark.usefixtures("fail_ten_times")
def test_failures_expire_after_an_hour(sign_in_by_code, member, clock):
    clock.shift(timedelta(hours=1))

    assert sign_in_by_code(member.phone).status_code == HTTPStatus.OK


@pytest.mark.usefixtures("fail_ten_times")
def test_purge_deletes_expired_failures(app, clock):
    clock.shift(timedelta(hours=1))

    run_task(app, "accounts.purge_codes")

    assert count_rows(FailedAttempt) == 0


def test_concurrent_guesses_cannot_exceed_the_failure_limit(request_code, verify_code, member):
    guess = partial(verify_code, member.phone, create_wrong_code(request_code(member.phone)))

    responses = run_concurrently(*[guess] * 16)

    assert [response.status_code for response in responses].count(HTTPStatus.UNAUTHORIZED) <= 10


def test_success_is_not_counted_as_a_failure(sign_in_by_code, member):
    sign_in_by_code(member.phone)

    assert count_rows(FailedAttempt) == 0


def test_sign_in_on_a_new_device_notifies_the_member(sign_in_by_code, member):
    sign_in_by_code(member.phone, deviceId="tablet", deviceName="Galaxy Tab")

    [notification] = list_rows(Notification, user_id=member.id)
    assert (notification.kind, notification.label) == (NotificationKind.NEW_DEVICE_SIGN_IN, "Galaxy Tab")


def test_return_to_the_sign_up_device_notifies_nobody(sign_in_by_code, anonymous_client, clock):
    token = sign_in_by_code(NEW_PHONE, deviceId="phone", **SIGN_UP_FIELDS).json["accessToken"]
    anonymous_client.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})
    clock.shift(RESEND_INTERVAL)

    sign_in_by_code(NEW_PHONE, deviceId="phone")

    assert (count_rows(UserSession), count_rows(Notification)) == (1, 0)


def test_sign_in_replaces_the_session_of_the_same_device(sign_in_by_code, member, clock):
    sign_in_by_code(member.phone, deviceId="phone")
    clock.shift(RESEND_INTERVAL)

    sign_in_by_code(member.phone, deviceId="phone")

    assert count_rows(UserSession) == 1
