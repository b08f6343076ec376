"""Charging a recorded auto top-up run."""

from uuid import UUID

from sqlalchemy import func, select

from hanjan.clock import get_current_date, get_current_time, get_start_of_day
from hanjan.errors.common import AccountInactiveError
from hanjan.errors.payments import PaymentDeclinedError, PaymentTimeoutError
from hanjan.extensions import db
from hanjan.models.accounts import User, UserStatus
from hanjan.models.auto_topups import AutoTopup, AutoTopupMode, AutoTopupRun, RunStatus
from hanjan.models.cards import Card, CardStatus, TransactionType
from hanjan.models.notifications import NotificationKind
from hanjan.models.payments import PaymentMethod, PaymentPurpose
from hanjan.services.auto_topups.scheduling import is_below_threshold
from hanjan.services.auto_topups.settings import disable_auto_topup, find_auto_topup
from hanjan.services.cards.limits import get_remaining_allowance
from hanjan.services.cards.topups import credit_topup
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.idempotency import ABANDONED_REQUEST_AGE
from hanjan.services.jobs import process_each
from hanjan.services.locks import lock_row, lock_user
from hanjan.services.notifications.sending import notify_user
from hanjan.services.payments.charges import charge_payment_method
from hanjan.services.queries import get_row

MAX_DAILY_AMOUNT = 300_000
MAX_FAIL_COUNT = 3


class RunObsoleteError(Exception):
    """The run, card or setting changed during the charge, which is then cancelled."""


def execute_run(run_id: UUID) -> None:
    run, card = _lock_run(run_id)
    if run.status is not RunStatus.PENDING:
        return
    auto_topup = _find_applicable_setting(run, card)
    if auto_topup is None or auto_topup.payment_method_id is None or not _is_still_needed(auto_topup, card):
        run.status = RunStatus.DROPPED
        return
    run.amount = auto_topup.amount
    if run.amount > min(get_remaining_allowance(run.user_id), _get_remaining_daily_amount(run.user_id)):
        run.status = RunStatus.SKIPPED
        _notify_owner(run, NotificationKind.AUTO_TOPUP_SKIPPED)
        return
    run.status = RunStatus.CHARGING
    run.started_at = get_current_time()
    try:
        _charge_and_credit(run, auto_topup.payment_method_id)
    except (PaymentDeclinedError, PaymentTimeoutError):
        fail_run(run_id)
    except (RunObsoleteError, AccountInactiveError):
        _end_charging_run(run_id, RunStatus.DROPPED)


def fail_run(run_id: UUID) -> None:
    run = _end_charging_run(run_id, RunStatus.FAILED)
    if run is None or (auto_topup := find_auto_topup(run.card_id)) is None:
        return
    auto_topup.fail_count += 1
    auto_topup.last_run_at = get_current_time()
    if auto_topup.enabled and auto_topup.fail_count >= MAX_FAIL_COUNT:
        disable_auto_topup(auto_topup)
        _notify_owner(run, NotificationKind.AUTO_TOPUP_DISABLED)
    else:
        _notify_owner(run, NotificationKind.AUTO_TOPUP_FAILED)
    publish_to_user(run.user_id, Topic.CARD, run.card_id)


def resolve_unfinished_runs() -> None:
    """Execute runs whose task was lost, and fail those that crashed; their charges are never repeated."""
    run_ids = select(AutoTopupRun.id).order_by(AutoTopupRun.id)
    is_abandoned = AutoTopupRun.started_at < get_current_time() - ABANDONED_REQUEST_AGE
    process_each(run_ids.where(AutoTopupRun.status == RunStatus.CHARGING, is_abandoned), fail_run)
    process_each(run_ids.where(AutoTopupRun.status == RunStatus.PENDING), execute_run)


def _charge_and_credit(run: AutoTopupRun, payment_method_id: str) -> None:
    run_id = run.id
    with charge_payment_method(
        run.user_id, payment_method_id, run.amount, PaymentPurpose.AUTO_TOPUP
    ) as payment:
        run, card = _lock_run(run_id)
        auto_topup = _find_applicable_setting(run, card)
        if run.status is not RunStatus.CHARGING or auto_topup is None:
            raise RunObsoleteError(f"Auto top-up run {run_id} no longer applies.")
        credit_topup(card, run.amount, TransactionType.AUTO_TOPUP, payment_id=payment.id)
        run.status = RunStatus.SUCCEEDED
        auto_topup.fail_count = 0
        auto_topup.last_run_at = get_current_time()
        _notify_owner(run, NotificationKind.AUTO_TOPUP_SUCCEEDED)


def _lock_run(run_id: UUID) -> tuple[AutoTopupRun, Card]:
    lock_user(get_row(AutoTopupRun, run_id).user_id)
    run = lock_row(AutoTopupRun, run_id)
    return run, lock_row(Card, run.card_id)


def _end_charging_run(run_id: UUID, status: RunStatus) -> AutoTopupRun | None:
    """Return None if the task or the scan has already ended the run."""
    run, _card = _lock_run(run_id)
    if run.status is not RunStatus.CHARGING:
        return None
    run.status = status
    return run


def _find_applicable_setting(run: AutoTopupRun, card: Card) -> AutoTopup | None:
    """Return the setting if it is enabled, on an active card whose owner owns the payment method."""
    if card.status is not CardStatus.ACTIVE or card.owner_id != run.user_id:
        return None
    return db.session.scalar(
        select(AutoTopup)
        .join(PaymentMethod)
        .join(User)
        .where(AutoTopup.card_id == card.id, AutoTopup.enabled, AutoTopup.mode == run.mode)
        .where(User.id == card.owner_id, User.status == UserStatus.ACTIVE)
        .execution_options(populate_existing=True)
    )


def _is_still_needed(auto_topup: AutoTopup, card: Card) -> bool:
    return auto_topup.mode is AutoTopupMode.MONTHLY or is_below_threshold(card)


def _get_remaining_daily_amount(user_id: UUID) -> int:
    charged_amount = select(func.sum(AutoTopupRun.amount)).where(
        AutoTopupRun.user_id == user_id,
        AutoTopupRun.started_at >= get_start_of_day(get_current_date()),
        AutoTopupRun.status.in_((RunStatus.CHARGING, RunStatus.SUCCEEDED)),
    )
    return MAX_DAILY_AMOUNT - (db.session.scalar(charged_amount) or 0)


def _notify_owner(run: AutoTopupRun, kind: NotificationKind) -> None:
    notify_user(run.user_id, kind, target_id=run.card_id, amount=run.amount)
