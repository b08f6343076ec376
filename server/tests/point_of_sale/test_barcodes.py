from datetime import timedelta

import pytest
import time_machine

from hanjan.clock import get_current_time
from hanjan.models.cards import CardStatus
from hanjan.models.payment_codes import PaymentCode
from tests.factories.core import CardFactory
from tests.support.database import count_rows, update_row
from tests.support.tasks import run_task


def travel_seconds(seconds):
    return time_machine.travel(get_current_time() + timedelta(seconds=seconds), tick=False)


def change_last_digit(barcode):
    return barcode[:-1] + str((int(barcode[-1]) + 1) % 10)


def test_barcode_is_the_card_number_and_a_60_second_code(member_client, card):
    body = member_client.post(f"/cards/{card.id}/barcode").json

    assert (body["barcode"][:16], len(body["barcode"]), body["expiresInSeconds"]) == (card.number, 22, 60)


def test_card_of_another_member_gets_no_barcode(member_client):
    assert member_client.post(f"/cards/{CardFactory().id}/barcode").status_code == 404


def test_frozen_card_gets_no_barcode(member_client, member):
    card = CardFactory(owner=member, status=CardStatus.FROZEN)

    assert member_client.post(f"/cards/{card.id}/barcode").json["code"] == "CARD_FROZEN"


def test_scan_shows_the_member_and_the_balance(scan_barcode, barcode, member):
    body = scan_barcode(barcode).json

    assert body["member"] == {"nickname": member.nickname, "level": "BASIC"}
    assert (body["card"]["balance"], body["remainingAllowance"]) == (10_000, 490_000)


def test_scan_accepts_a_typed_barcode_with_separators(scan_barcode, barcode):
    assert scan_barcode(f" {barcode[:8]}-{barcode[8:16]} {barcode[16:]}").status_code == 200


def test_scan_of_a_coupon_shows_the_coupon(scan_barcode, drink_coupon):
    body = scan_barcode(drink_coupon.barcode).json

    assert (body["coupon"]["id"], body["card"]) == (str(drink_coupon.id), None)


@pytest.mark.parametrize("unknown_barcode", ["1", "9" * 20, "8" * 22])
def test_unknown_barcode_is_refused(scan_barcode, unknown_barcode):
    assert scan_barcode(unknown_barcode).json["code"] == "BARCODE_INVALID"


def test_card_number_alone_never_pays(take_payment, card):
    assert take_payment(barcode=card.number, amount=1_000).json["code"] == "BARCODE_INVALID"


def test_code_of_another_card_does_not_pay(take_payment, barcode):
    other_card = CardFactory(balance=10_000)

    assert (
        take_payment(barcode=other_card.number + barcode[16:], amount=1_000).json["code"] == "BARCODE_INVALID"
    )


def test_code_pays_once(take_payment, barcode, card):
    take_payment(barcode=barcode, amount=1_000)

    assert take_payment(barcode=barcode, amount=1_000).json["code"] == "BARCODE_ALREADY_USED"
    assert card.balance == 9_000


def test_code_expires_after_60_seconds(take_payment, barcode):
    with travel_seconds(60):
        assert take_payment(barcode=barcode, amount=1_000).json["code"] == "BARCODE_EXPIRED"


def test_reservation_outlasts_the_code_and_the_apps_renewal(
    scan_barcode, take_payment, barcode, request_barcode
):
    scan_barcode(barcode)

    with travel_seconds(179):
        request_barcode()

        assert take_payment(barcode=barcode, amount=1_000).status_code == 201


def test_second_scan_does_not_extend_the_reservation(scan_barcode, take_payment, barcode):
    scan_barcode(barcode)
    with travel_seconds(179):
        scan_barcode(barcode)

    with travel_seconds(180):
        assert take_payment(barcode=barcode, amount=1_000).json["code"] == "BARCODE_EXPIRED"


def test_reserved_code_is_refused_in_another_store(scan_barcode, barcode, other_staff_client):
    scan_barcode(barcode)

    response = other_staff_client.post("/staff/payments", {"barcode": barcode, "amount": 1_000})

    assert response.json["code"] == "BARCODE_RESERVED"


def test_refused_payment_does_not_spend_the_code(take_payment, barcode):
    take_payment(barcode=barcode, amount=20_000)

    assert take_payment(barcode=barcode, amount=10_000).status_code == 201


def test_code_allows_one_topup_before_the_payment(take_topup, take_payment, barcode):
    take_topup(barcode, 10_000)

    assert take_payment(barcode=barcode, amount=15_000).json["balanceAfter"] == 5_000


def test_code_allows_no_second_topup(take_topup, barcode):
    take_topup(barcode, 10_000)

    assert take_topup(barcode, 10_000).json["code"] == "BARCODE_ALREADY_USED"


def test_code_allows_no_topup_after_the_payment(take_topup, take_payment, barcode):
    take_payment(barcode=barcode, amount=1_000)

    assert take_topup(barcode, 10_000).json["code"] == "BARCODE_ALREADY_USED"


def test_freezing_stops_a_reserved_code(scan_barcode, take_payment, barcode, member_client, card):
    scan_barcode(barcode)
    member_client.post(f"/cards/{card.id}/freeze")

    assert take_payment(barcode=barcode, amount=1_000).json["code"] == "CARD_FROZEN"


def test_printed_barcode_pays_repeatedly(take_payment, create_printed_card):
    card, printed_barcode = create_printed_card(10_000)

    take_payment(barcode=printed_barcode, amount=3_000)
    take_payment(barcode=printed_barcode, amount=3_000)

    assert card.balance == 4_000


def test_wrong_verification_value_does_not_pay(take_payment, create_printed_card):
    _, printed_barcode = create_printed_card(10_000)

    assert (
        take_payment(barcode=change_last_digit(printed_barcode), amount=3_000).json["code"]
        == "BARCODE_INVALID"
    )


@pytest.fixture
def guess_ten_times(take_payment, barcode):
    for _ in range(10):
        take_payment(barcode=change_last_digit(barcode), amount=1_000)


@pytest.mark.usefixtures("guess_ten_times")
def test_ten_wrong_guesses_block_the_right_code(scan_barcode, barcode):
    assert scan_barcode(barcode).status_code == 429


@pytest.mark.usefixtures("guess_ten_times")
def test_wrong_guesses_do_not_block_the_card_elsewhere(barcode, other_staff_client):
    assert other_staff_client.post("/staff/scans", {"barcode": barcode}).status_code == 200


@pytest.mark.usefixtures("guess_ten_times")
def test_guess_limit_ends_after_ten_minutes(scan_barcode, request_barcode):
    with travel_seconds(600):
        assert scan_barcode(request_barcode()).status_code == 200


def test_excluded_store_refuses_a_card(scan_barcode, barcode, store):
    update_row(store, card_excluded=True)

    assert scan_barcode(barcode).json["code"] == "STORE_CARD_EXCLUDED"


def test_staff_cannot_scan_their_own_card(scan_barcode, staff_client):
    own_card = CardFactory(owner=staff_client.user)
    own_barcode = staff_client.post(f"/cards/{own_card.id}/barcode").json["barcode"]

    assert scan_barcode(own_barcode).json["code"] == "SELF_SERVICE_FORBIDDEN"


def test_member_cannot_scan(member_client, barcode):
    assert member_client.post("/staff/scans", {"barcode": barcode}).status_code == 403


def test_purge_removes_only_old_codes(app, request_barcode):
    request_barcode()

    with travel_seconds(2 * 3600):
        request_barcode()
        run_task(app, "payment_codes.purge")

    assert count_rows(PaymentCode) == 1
