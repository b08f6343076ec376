from datetime import datetime, timedelta
from functools import partial
from unittest.mock import patch

import pytest
import time_machine

from dev.fakes.payment import Behavior
from hanjan.clock import SEOUL, get_current_time
from hanjan.models.auto_topups import AutoTopupRun
from hanjan.models.cards import CardTransaction, TransactionType
from hanjan.models.notifications import Notification, NotificationKind
from tests.factories.cards import AutoTopupFactory
from tests.factories.core import CardFactory, PaymentMethodFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, list_rows, update_row
from tests.support.tasks import drop_sent_tasks, run_task

SCAN_TASK = "auto_topups.resolve_unfinished"


@pytest.fixture
def save_setting(member_client, card, payment_method):
    body = {
        "mode": "threshold",
        "threshold": 10_000,
        "amount": 30_000,
        "paymentMethodId": payment_method.id,
        "enabled": True,
    }
    return lambda **overrides: member_client.put(f"/cards/{card.id}/autotopup", body | overrides)


@pytest.fixture
def auto_topup(card, payment_method):
    return AutoTopupFactory(card=card, payment_method=payment_method)


@pytest.fixture
def failing_auto_topup(card, member):
    return AutoTopupFactory(
        card=card, payment_method=PaymentMethodFactory(user=member, behavior=Behavior.DECLINE)
    )


@pytest.fixture
def pending_run(auto_topup, pay_in_store, card):
    """A run whose task was lost. The card holds 7,000 won."""
    with drop_sent_tasks():
        pay_in_store(card, 5_000)


def list_notification_kinds():
    return [notification.kind for notification in list_rows(Notification)]


def test_payment_below_the_threshold_tops_up_and_logs_it(save_setting, pay_in_store, card):
    save_setting()

    pay_in_store(card, 5_000)

    assert card.balance == 37_000
    assert [row.amount for row in list_rows(CardTransaction, type=TransactionType.AUTO_TOPUP)] == [30_000]


def test_order_triggers_it_too(auto_topup, place_order, card):
    place_order(card, 5_000)

    assert card.balance == 37_000


def test_success_notifies_the_member(auto_topup, pay_in_store, card):
    pay_in_store(card, 5_000)

    assert list_notification_kinds() == [NotificationKind.AUTO_TOPUP_SUCCEEDED]


def test_balance_equal_to_the_threshold_does_not_trigger_it(auto_topup, pay_in_store, card):
    pay_in_store(card, 2_000)

    assert card.balance == 10_000


def test_one_payment_runs_it_once_even_if_the_balance_stays_low(app, save_setting, pay_in_store, card):
    save_setting(threshold=30_000, amount=1_000)

    pay_in_store(card, 5_000)
    run_task(app, SCAN_TASK)

    assert card.balance == 8_000


def test_enabling_below_the_threshold_does_not_charge(app, save_setting, gateways):
    save_setting(threshold=30_000)

    run_task(app, SCAN_TASK)

    assert gateways.payment.count_charges() == 0


def test_disabled_setting_does_not_run(save_setting, pay_in_store, card):
    save_setting(enabled=False)

    pay_in_store(card, 5_000)

    assert card.balance == 7_000


@pytest.mark.parametrize(
    ("field_name", "value"), [("threshold", None), ("amount", 101_000), ("amount", 1_500)]
)
def test_invalid_field_is_named(save_setting, field_name, value):
    assert list(save_setting(**{field_name: value}).json["details"]["fields"]) == [field_name]


def test_payment_method_of_another_member_is_not_found(save_setting):
    assert save_setting(paymentMethodId=PaymentMethodFactory().id).status_code == 404


@pytest.mark.parametrize(("enabled", "expected_status"), [(True, 409), (False, 200)])
def test_frozen_cards_setting_can_only_be_turned_off(
    member_client, save_setting, card, enabled, expected_status
):
    member_client.post(f"/cards/{card.id}/freeze")

    assert save_setting(enabled=enabled).status_code == expected_status


def test_scan_executes_a_run_whose_task_was_lost(app, pending_run, card):
    run_task(app, SCAN_TASK)

    assert card.balance == 37_000


def test_concurrent_deliveries_of_a_task_charge_once(app, pending_run, gateways):
    [run] = list_rows(AutoTopupRun)

    run_concurrently(*[partial(run_task, app, "auto_topups.run", str(run.id))] * 4)

    assert gateways.payment.count_charges() == 1


def test_payment_during_an_unresolved_run_records_no_second_one(pending_run, pay_in_store, card):
    pay_in_store(card, 1_000)

    assert count_rows(AutoTopupRun) == 1


def test_run_is_dropped_once_the_balance_has_recovered(app, pending_run, top_up, card):
    top_up(card, 10_000)

    run_task(app, SCAN_TASK)

    assert card.balance == 17_000


def test_run_is_dropped_on_a_card_frozen_meanwhile(app, pending_run, member_client, card, gateways):
    member_client.post(f"/cards/{card.id}/freeze")

    run_task(app, SCAN_TASK)

    assert gateways.payment.count_charges() == 0


def test_run_never_charges_a_method_that_the_owner_does_not_own(pay_in_store, card, gateways):
    AutoTopupFactory(card=card, payment_method=PaymentMethodFactory())

    pay_in_store(card, 5_000)

    assert gateways.payment.count_charges() == 0


def test_freeze_during_the_charge_cancels_it_without_a_failure(
    app, pending_run, auto_topup, member_client, card, gateways, monkeypatch
):
    charge, freeze_path = gateways.payment.charge, f"/cards/{card.id}/freeze"
    monkeypatch.setattr(
        gateways.payment, "charge", lambda *arguments: (charge(*arguments), member_client.post(freeze_path))
    )

    run_task(app, SCAN_TASK)

    assert (gateways.payment.count_charges(), gateways.payment.get_net_total()) == (1, 0)
    assert (card.balance, auto_topup.fail_count) == (7_000, 0)


def test_third_consecutive_failure_disables_it(failing_auto_topup, pay_in_store, card):
    for _ in range(4):
        pay_in_store(card, 2_500)

    assert (failing_auto_topup.enabled, failing_auto_topup.fail_count) == (False, 3)
    assert list_notification_kinds() == [
        NotificationKind.AUTO_TOPUP_FAILED,
        NotificationKind.AUTO_TOPUP_FAILED,
        NotificationKind.AUTO_TOPUP_DISABLED,
    ]


def test_timeout_is_a_failure_whose_charge_is_cancelled(member, pay_in_store, card, gateways):
    auto_topup = AutoTopupFactory(
        card=card, payment_method=PaymentMethodFactory(user=member, behavior=Behavior.TIMEOUT)
    )

    pay_in_store(card, 5_000)

    assert (auto_topup.fail_count, gateways.payment.get_net_total()) == (1, 0)


def test_success_resets_the_failure_count(auto_topup, pay_in_store, card):
    update_row(auto_topup, fail_count=2)

    pay_in_store(card, 5_000)

    assert auto_topup.fail_count == 0


def test_enabling_again_resets_the_failure_count(auto_topup, save_setting):
    update_row(auto_topup, fail_count=3, enabled=False)

    assert save_setting().json["failCount"] == 0


@pytest.mark.logs_errors
def test_failing_credit_write_cancels_its_charge_and_never_repeats_it(
    app, pending_run, auto_topup, card, gateways
):
    with patch("hanjan.services.auto_topups.runs.credit_topup", side_effect=RuntimeError):
        for minute_count in (0, 2, 4):
            with time_machine.travel(get_current_time() + timedelta(minutes=minute_count)):
                run_task(app, SCAN_TASK)

    assert (gateways.payment.count_charges(), gateways.payment.get_net_total()) == (1, 0)
    assert (card.balance, auto_topup.fail_count) == (7_000, 1)


@pytest.fixture
def card_at_daily_limit(member, payment_method, pay_in_store):
    """Topped up by 300,000 won at 23:00 on 1 March in Seoul; it holds 100,000."""
    card = CardFactory(owner=member, balance=100_000)
    AutoTopupFactory(card=card, payment_method=payment_method, amount=100_000)
    with time_machine.travel(datetime(2030, 3, 1, 23, tzinfo=SEOUL)):
        for _ in range(3):
            pay_in_store(card, 100_000)
    return card


@pytest.mark.parametrize(
    ("payment_time", "expected_balance"),
    [(datetime(2030, 3, 1, 23, 59, tzinfo=SEOUL), 0), (datetime(2030, 3, 2, 0, 1, tzinfo=SEOUL), 100_000)],
)
def test_daily_limit_holds_until_midnight_in_seoul(
    card_at_daily_limit, pay_in_store, payment_time, expected_balance
):
    with time_machine.travel(payment_time):
        pay_in_store(card_at_daily_limit, 100_000)

    assert card_at_daily_limit.balance == expected_balance
