from http import HTTPStatus

import pytest

from tests.factories.core import UserFactory
from tests.support.codes import create_wrong_code
from tests.support.database import update_row

NEW_PHONE = "+821012345678"
EMAIL = "member@example.com"


@pytest.fixture
def change_identifier(member_client, request_code):
    def post_change(identifier, **fields):
        body = {"identifier": identifier, "code": request_code(identifier), **fields}
        return member_client.post("/me/identifiers", body)

    return post_change


def test_nickname_is_saved_on_one_line(member_client):
    member_client.patch("/me", {"nickname": " 라떼\n러버 "})

    assert member_client.get("/me").json["nickname"] == "라떼 러버"


@pytest.mark.parametrize("nickname", ["", "   ", "한" * 21, "a\x00b", None])
def test_invalid_nickname_is_refused(member_client, nickname):
    assert member_client.patch("/me", {"nickname": nickname}).json["details"]["fields"].keys() == {"nickname"}


def test_member_cannot_set_their_own_role(member_client):
    assert member_client.patch("/me", {"role": "operator"}).status_code == HTTPStatus.UNPROCESSABLE_ENTITY


def test_biometric_lock_applies_to_one_device(member_client, sign_in, member):
    member_client.patch("/me", {"biometricLock": True})

    assert member_client.get("/me").json["biometricLock"] is True
    assert sign_in(member).get("/me").json["biometricLock"] is False


def test_notification_setting_applies_to_the_account(member_client, sign_in, member):
    member_client.patch("/me", {"notificationsEnabled": False})

    assert sign_in(member).get("/me").json["notificationsEnabled"] is False


def test_adding_an_identifier_takes_one_code(change_identifier, member):
    user = change_identifier(EMAIL).json

    assert (user["phone"], user["email"]) == (member.phone, EMAIL)


def test_adding_an_identifier_refuses_a_wrong_code(member_client, request_code):
    body = {"identifier": EMAIL, "code": create_wrong_code(request_code(EMAIL))}

    assert member_client.post("/me/identifiers", body).json["code"] == "INVALID_CODE"


def test_code_that_added_an_identifier_cannot_sign_in(member_client, request_code, verify_code):
    code = request_code(EMAIL)
    member_client.post("/me/identifiers", {"identifier": EMAIL, "code": code})

    assert verify_code(EMAIL, code).json["code"] == "INVALID_CODE"


def test_identifier_of_another_account_never_moves(change_identifier, member):
    owner = UserFactory(email=EMAIL)

    assert change_identifier(EMAIL).json["code"] == "IDENTIFIER_IN_USE"
    assert (owner.email, member.email) == (EMAIL, None)


def test_replacing_requires_a_second_code(change_identifier):
    assert change_identifier(NEW_PHONE).json["code"] == "CURRENT_CODE_REQUIRED"


@pytest.mark.parametrize("attribute", ["phone", "email"])
def test_replacing_accepts_a_code_of_either_current_identifier(
    change_identifier, request_code, member, attribute
):
    update_row(member, email=EMAIL)
    identifier = getattr(member, attribute)

    response = change_identifier(
        NEW_PHONE, currentIdentifier=identifier, currentCode=request_code(identifier)
    )

    assert response.json["phone"] == NEW_PHONE


def test_replacing_refuses_a_code_of_an_identifier_outside_the_account(change_identifier, request_code):
    response = change_identifier(NEW_PHONE, currentIdentifier=EMAIL, currentCode=request_code(EMAIL))

    assert response.json["code"] == "CURRENT_CODE_REQUIRED"


def test_wrong_current_code_is_named(change_identifier, request_code, member):
    wrong_code = create_wrong_code(request_code(member.phone))

    response = change_identifier(NEW_PHONE, currentIdentifier=member.phone, currentCode=wrong_code)

    assert response.json["details"] == {"field": "currentCode"}
