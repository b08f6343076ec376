from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import time_machine

from hanjan.clock import get_current_time
from hanjan.models.cards import Card, CardStatus
from hanjan.models.notifications import Notification, NotificationKind
from hanjan.services.gifts import resolution
from tests.factories.cards import AutoTopupFactory
from tests.factories.core import CardFactory, PaymentMethodFactory, UserFactory
from tests.support.concurrency import is_any_lock_awaited, run_concurrently
from tests.support.database import count_rows, list_rows, update_row
from tests.support.tasks import run_task
from tests.support.waiting import wait_until

EXPIRY_TASK = "gifts.refund_expired"


def travel_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count))


def test_claim_gives_the_recipient_the_card(gift_path, recipient, recipient_client):
    response = recipient_client.post(f"{gift_path}/claim")

    [card] = list_rows(Card, owner_id=recipient.id)
    assert response.json["status"] == "claimed"
    assert (card.status, card.balance, card.is_main) == (CardStatus.ACTIVE, 30_000, True)


def test_claimed_card_shows_nothing_of_the_senders_payment(gift_path, recipient_client):
    card_id = recipient_client.post(f"{gift_path}/claim").json["cardId"]

    history = recipient_client.get(f"/cards/{card_id}/transactions").json["items"]

    assert [transaction["type"] for transaction in history] == ["gift_in"]


def test_claim_notifies_the_sender(gift_path, member, recipient_client):
    recipient_client.post(f"{gift_path}/claim")

    assert count_rows(Notification, user_id=member.id, kind=NotificationKind.GIFT_CLAIMED) == 1


def test_only_the_recipients_number_can_claim(gift_path, sign_in):
    assert sign_in(UserFactory()).post(f"{gift_path}/claim").json["code"] == "GIFT_RECIPIENT_MISMATCH"


def test_sender_cannot_claim_after_taking_the_recipients_number(buy_gift, member, member_client):
    gift = buy_gift(recipientPhone="010-7777-1234").json
    update_row(member, phone=gift["recipientPhone"])

    assert member_client.post(f"/gifts/{gift['claimCode']}/claim").json["code"] == "GIFT_RECIPIENT_MISMATCH"


def test_email_member_can_claim_after_adding_the_number(buy_gift, sign_in):
    gift = buy_gift(recipientPhone="010-7777-1234").json
    user = UserFactory(phone=None, email="new@example.com")
    path = f"/gifts/{gift['claimCode']}/claim"
    assert sign_in(user).post(path).json["code"] == "GIFT_RECIPIENT_MISMATCH"

    update_row(user, phone=gift["recipientPhone"])

    assert sign_in(user).post(path).status_code == 200


def test_concurrent_claims_succeed_once(gift_path, recipient_client):
    responses = run_concurrently(*[lambda: recipient_client.post(f"{gift_path}/claim")] * 4)

    assert sorted(response.json.get("code", "") for response in responses) == [
        "",
        *["GIFT_ALREADY_CLAIMED"] * 3,
    ]


def test_two_members_claim_each_others_gifts_without_deadlock(
    gift_path, member, member_client, recipient, recipient_client
):
    body = {"recipientPhone": member.phone, "cardId": CardFactory(owner=recipient, balance=10_000).id}
    return_code = recipient_client.post("/gifts", body).json["claimCode"]

    responses = run_concurrently(
        lambda: recipient_client.post(f"{gift_path}/claim"),
        lambda: member_client.post(f"/gifts/{return_code}/claim"),
    )

    assert [response.status_code for response in responses] == [200, 200]


def test_claim_over_the_balance_limit_leaves_the_gift_claimable(gift_path, recipient, recipient_client):
    CardFactory(owner=recipient, balance=480_000)

    error = recipient_client.post(f"{gift_path}/claim").json

    assert (error["code"], error["details"]["remainingAllowance"]) == ("BALANCE_LIMIT_EXCEEDED", 20_000)
    assert recipient_client.get(gift_path).json["status"] == "sent"


def test_auto_topup_does_not_follow_a_gifted_card(
    gift_card, member, recipient_client, staff_client, gateways
):
    card = CardFactory(owner=member, balance=20_000)
    AutoTopupFactory(card=card, payment_method=PaymentMethodFactory(user=member), threshold=10_000)
    gift = recipient_client.post(f"/gifts/{gift_card(card).json['claimCode']}/claim").json
    barcode = recipient_client.post(f"/cards/{gift['cardId']}/barcode").json["barcode"]

    response = staff_client.post("/staff/payments", {"barcode": barcode, "amount": 19_000})

    assert (response.json["balanceAfter"], gateways.payment.count_charges()) == (1_000, 0)


def test_cancellation_credits_the_main_card(gift_path, member, member_client):
    main_card = CardFactory(owner=member, balance=5_000)

    gift = member_client.post(f"{gift_path}/cancel").json

    assert (gift["status"], gift["isCancelled"], main_card.balance) == ("refunded", True, 35_000)


def test_sender_with_no_active_card_keeps_the_gift_card(gift_path, member, member_client):
    CardFactory(owner=member, status=CardStatus.FROZEN)

    member_client.post(f"{gift_path}/cancel")

    [card] = list_rows(Card, owner_id=member.id, is_main=True)
    assert card.balance == 30_000


def test_only_the_sender_can_cancel(gift_path, recipient_client):
    assert recipient_client.post(f"{gift_path}/cancel").status_code == 404


def test_claimed_gift_cannot_be_cancelled(gift_path, member_client, recipient_client):
    recipient_client.post(f"{gift_path}/claim")

    assert member_client.post(f"{gift_path}/cancel").json["code"] == "GIFT_ALREADY_CLAIMED"


def test_cancelled_gift_cannot_be_claimed(gift_path, member_client, recipient_client):
    member_client.post(f"{gift_path}/cancel")

    assert recipient_client.post(f"{gift_path}/claim").json["code"] == "GIFT_CANCELLED"


def test_gift_unclaimed_for_30_days_is_refunded_to_the_senders_card(app, gift_path, member, member_client):
    main_card = CardFactory(owner=member, balance=5_000)

    with travel_days(30):
        run_task(app, EXPIRY_TASK)

    [gift] = member_client.get("/gifts/sent").json["items"]
    assert (gift["status"], gift["isCancelled"], main_card.balance) == ("refunded", False, 35_000)


def test_gift_is_still_claimable_on_day_29(app, gift_path, recipient_client):
    with travel_days(29):
        run_task(app, EXPIRY_TASK)

        assert recipient_client.post(f"{gift_path}/claim").status_code == 200


def test_expired_gift_cannot_be_claimed_before_the_job_runs(gift_path, recipient_client):
    with travel_days(30):
        assert recipient_client.post(f"{gift_path}/claim").json["code"] == "GIFT_EXPIRED"


def test_three_expiry_runs_refund_once(app, gift_path, member):
    main_card = CardFactory(owner=member)

    with travel_days(30):
        run_concurrently(*[lambda: run_task(app, EXPIRY_TASK)] * 3)

    assert main_card.balance == 30_000
    assert count_rows(Notification, kind=NotificationKind.GIFT_REFUNDED) == 1


def test_expiry_refund_lands_above_the_balance_limit(app, gift_path, member):
    main_card = CardFactory(owner=member, balance=500_000)

    with travel_days(30):
        run_task(app, EXPIRY_TASK)

    assert main_card.balance == 530_000


def test_expiry_job_that_overlaps_a_claim_refunds_nothing(app, clock, gift_path, member, recipient_client):
    main_card = CardFactory(owner=member)

    def start_expiry_job(*_arguments):
        clock.shift(timedelta(days=30))
        executor.submit(run_task, app, EXPIRY_TASK)
        wait_until(is_any_lock_awaited)

    # The claim checks the allowance after it has found the gift unexpired, and before it writes.
    with ThreadPoolExecutor() as executor, patch.object(resolution, "require_allowance", start_expiry_job):
        response = recipient_client.post(f"{gift_path}/claim")

    assert (response.json["status"], main_card.balance) == ("claimed", 0)


def test_claim_during_cancellation_credits_one_side(gift_path, member, member_client, recipient_client):
    CardFactory(owner=member)

    responses = run_concurrently(
        lambda: recipient_client.post(f"{gift_path}/claim"), lambda: member_client.post(f"{gift_path}/cancel")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert sum(card.balance for card in list_rows(Card)) == 30_000
