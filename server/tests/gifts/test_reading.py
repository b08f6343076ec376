from datetime import timedelta

import pytest
import time_machine

from hanjan.clock import get_current_time
from hanjan.models.gifts import Gift
from tests.factories.core import UserFactory
from tests.support.database import list_rows, update_row


def test_recipient_sees_the_sender_amount_and_message(gift_path, member, recipient_client):
    gift = recipient_client.get(gift_path).json["gift"]

    assert (gift["senderNickname"], gift["amount"], gift["message"]) == (
        member.nickname,
        30_000,
        "생일 축하해!",
    )


def test_other_member_sees_only_the_last_digits_of_the_number(gift_path, recipient, sign_in):
    preview = sign_in(UserFactory()).get(gift_path).json

    assert (preview["viewer"], preview["gift"]) == ("other", None)
    assert preview["recipientPhoneLast4"] == recipient.phone[-4:]


def test_sender_is_recognized_in_the_preview(gift_path, member_client):
    assert member_client.get(gift_path).json["viewer"] == "sender"


def test_next_holder_of_the_number_cannot_read_a_claimed_gift(
    gift_path, recipient, recipient_client, sign_in
):
    recipient_client.post(f"{gift_path}/claim")
    previous_phone = recipient.phone
    update_row(recipient, phone="+821077771234")

    assert sign_in(UserFactory(phone=previous_phone)).get(gift_path).json["gift"] is None


def test_overdue_gift_shows_as_expired(gift_path, recipient_client):
    with time_machine.travel(get_current_time() + timedelta(days=30)):
        assert recipient_client.get(gift_path).json["status"] == "expired"


@pytest.mark.parametrize("claim_code", ["A" * 21, "short", "%00" * 21])
def test_unknown_code_is_not_found(member_client, claim_code):
    assert member_client.get(f"/gifts/{claim_code}").status_code == 404


def test_received_list_has_waiting_and_claimed_gifts(buy_gift, member_client, recipient_client):
    claimed_code, cancelled_code, waiting_code = (buy_gift().json["claimCode"] for _ in range(3))
    recipient_client.post(f"/gifts/{claimed_code}/claim")
    member_client.post(f"/gifts/{cancelled_code}/cancel")

    gifts = recipient_client.get("/gifts/received").json["items"]

    assert [gift["claimCode"] for gift in gifts] == [waiting_code, claimed_code]


def test_member_with_no_phone_receives_no_erased_gifts(gift_path, sign_in):
    update_row(list_rows(Gift)[0], recipient_phone=None)

    assert (
        sign_in(UserFactory(phone=None, email="new@example.com")).get("/gifts/received").json["items"] == []
    )


def test_sent_list_is_paged(buy_gift, member_client):
    oldest_id, *_ = (buy_gift().json["id"] for _ in range(3))
    cursor = member_client.get("/gifts/sent?limit=2").json["nextCursor"]

    gifts = member_client.get(f"/gifts/sent?limit=2&cursor={cursor}").json["items"]

    assert [gift["id"] for gift in gifts] == [oldest_id]
