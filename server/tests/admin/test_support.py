import unicodedata

import pytest

from hanjan.models.accounts import UserStatus
from hanjan.models.audit_log import AuditEntry
from hanjan.models.cards import CardKind, CardStatus
from hanjan.models.coupons import Coupon
from tests.factories.admin import ReportedOrderFactory
from tests.factories.core import CardFactory, UserFactory
from tests.support.database import count_rows, list_rows, update_row


def search_member_ids(client, query):
    return [item["id"] for item in client.get("/admin/members", query_string={"query": query}).json["items"]]


def replace_phone(client, user, phone="010-9876-5432"):
    return client.put(f"/admin/members/{user.id}/phone", {"phone": phone, "reason": "본인 확인 완료"})


def adjust_stamps(client, user, stamp_change, reason="적립 누락", key=None):
    body = {"stampChange": stamp_change, "reason": reason}
    return client.post(f"/admin/members/{user.id}/stamp-adjustments", body, key=key)


@pytest.mark.parametrize(
    "query",
    [
        "010-1234-5678",
        " 010 1234 5678 ",
        "+82 10 1234 5678",
        "０１０１２３４５６７８",
        "Latte@Example.com",
        "라떼",
        unicodedata.normalize("NFD", "라떼러버"),
    ],
)
def test_member_is_found_by_what_people_type(operator_client, query):
    member = UserFactory(nickname="라떼러버", phone="+821012345678", email="latte@example.com")

    assert search_member_ids(operator_client, query) == [str(member.id)]


@pytest.mark.parametrize("query", ["%", "_"])
def test_like_wildcard_is_searched_as_text(operator_client, member, query):
    assert search_member_ids(operator_client, query) == []


def test_deleted_member_is_not_found(operator_client):
    UserFactory(nickname="탈퇴", status=UserStatus.DELETED)

    assert search_member_ids(operator_client, "탈퇴") == []


@pytest.mark.parametrize("number", ["8812-3456-7890-1234", "8812 3456 7890 1234", "8812345678901234000111"])
def test_card_is_found_by_its_number_or_barcode(operator_client, member, number):
    CardFactory(owner=member, number="8812345678901234")

    [item] = operator_client.get("/admin/cards", query_string={"number": number}).json["items"]

    assert item["owner"]["nickname"] == member.nickname


def test_unregistered_card_is_found_without_an_owner(operator_client):
    card = CardFactory(owner=None, kind=CardKind.PHYSICAL, status=CardStatus.UNREGISTERED)

    assert operator_client.get(f"/admin/cards?number={card.number}").json["items"][0]["owner"] is None


def test_member_detail_lists_cards_and_their_total(operator_client, member):
    CardFactory(owner=member, balance=10_000)
    CardFactory(owner=member, balance=20_000)

    detail = operator_client.get(f"/admin/members/{member.id}").json

    assert [card["balance"] for card in detail["cards"]] == [10_000, 20_000]
    assert detail["totalBalance"] == 30_000


def test_operator_reads_any_cards_transactions(operator_client):
    card = CardFactory(balance=10_000)

    [transaction] = operator_client.get(f"/admin/cards/{card.id}/transactions").json["items"]

    assert transaction["amount"] == 10_000


def test_order_history_leaves_out_the_plate(operator_client, member):
    ReportedOrderFactory(user_id=member.id, plate="152가3018")

    [order] = operator_client.get(f"/admin/members/{member.id}/orders").json["items"]

    assert "plate" not in order


def test_owner_cannot_lift_an_operators_freeze(operator_client, member_client, member):
    card = CardFactory(owner=member)
    operator_client.post(f"/admin/cards/{card.id}/freeze")

    response = member_client.post(f"/cards/{card.id}/unfreeze")

    assert (response.status_code, card.status) == (409, CardStatus.FROZEN)


def test_operator_lifts_a_freeze(operator_client):
    card = CardFactory()
    operator_client.post(f"/admin/cards/{card.id}/freeze")

    response = operator_client.post(f"/admin/cards/{card.id}/unfreeze")

    assert (response.json["card"]["status"], response.json["card"]["isFrozenByOperator"]) == ("active", False)


def test_replaced_phone_is_stored_as_e164(operator_client, member):
    assert replace_phone(operator_client, member).json["user"]["phone"] == "+821098765432"


def test_replacing_the_phone_signs_the_member_out(operator_client, member_client, member):
    replace_phone(operator_client, member)

    assert member_client.get("/me").status_code == 401


def test_phone_of_another_account_never_moves(operator_client, member):
    assert replace_phone(operator_client, member, UserFactory().phone).json["code"] == "IDENTIFIER_IN_USE"


def test_audit_log_holds_no_phone_number(operator_client, member):
    replace_phone(operator_client, member)

    assert [entry.changes for entry in list_rows(AuditEntry)] == [{"reason": "본인 확인 완료"}]


def test_adjustment_to_twelve_stamps_issues_a_coupon(operator_client, member):
    update_row(member, stamp_count=10)

    response = adjust_stamps(operator_client, member, 3)

    assert (response.json["stampCount"], count_rows(Coupon)) == (1, 1)


def test_adjustment_shows_in_the_reward_history(operator_client, member):
    adjust_stamps(operator_client, member, 2)

    [entry] = operator_client.get(f"/admin/members/{member.id}/rewards").json["items"]

    assert (entry["type"], entry["stampChange"], entry["tamChange"]) == ("adjustment", 2, 0)


def test_repeated_adjustment_request_applies_once(operator_client, member):
    for _ in range(2):
        adjust_stamps(operator_client, member, 2, key="double-tap")

    assert member.stamp_count == 2


@pytest.mark.parametrize(
    ("stamp_change", "reason", "field_name"),
    [
        (0, "사유", "stampChange"),
        (-1, "사유", "stampChange"),
        (25, "사유", "stampChange"),
        (1, " ", "reason"),
    ],
)
def test_invalid_adjustment_names_its_field(operator_client, member, stamp_change, reason, field_name):
    response = adjust_stamps(operator_client, member, stamp_change, reason)

    assert list(response.json["details"]["fields"]) == [field_name]


@pytest.mark.parametrize("correct_account", [replace_phone, lambda *pair: adjust_stamps(*pair, 1)])
def test_operator_cannot_correct_their_own_account(operator_client, correct_account):
    assert correct_account(operator_client, operator_client.user).json["code"] == "SELF_SERVICE_FORBIDDEN"
