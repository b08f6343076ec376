"""Recording that an auto top-up is due. `runs.py` makes the charge."""

from uuid import UUID

from sqlalchemy import exists, select

from hanjan.clock import get_current_date, get_seoul_date
from hanjan.extensions import db
from hanjan.models.auto_topups import AutoTopup, AutoTopupRun, RunStatus
from hanjan.models.cards import Card, CardStatus
from hanjan.services.auto_topups.settings import disable_auto_topup, find_auto_topup, get_next_run_date
from hanjan.services.cards.ownership import lock_card_and_owner
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.jobs import enqueue_task, process_each

RUN_AUTO_TOPUP_TASK = "auto_topups.run"


def record_threshold_run(card: Card) -> None:
    """Call it in the transaction of a payment, after the debit, with the card's lock held."""
    if card.owner_id is None or not is_below_threshold(card) or _has_unresolved_run(card):
        return
    if auto_topup := find_auto_topup(card.id):
        _record_run(auto_topup, card.owner_id)


def is_below_threshold(card: Card) -> bool:
    return card.auto_topup_threshold is not None and card.balance < card.auto_topup_threshold


def record_due_monthly_runs() -> None:
    process_each(
        select(AutoTopup.card_id).where(AutoTopup.next_run_date <= get_current_date()), record_monthly_run
    )


def record_monthly_run(card_id: UUID) -> None:
    """Record the due date's one attempt and move the date on, in one transaction."""
    card = lock_card_and_owner(card_id)
    auto_topup = find_auto_topup(card.id)
    today = get_current_date()
    if not (card.owner_id and auto_topup and auto_topup.day_of_month and auto_topup.next_run_date):
        return
    if auto_topup.next_run_date > today or _has_unresolved_run(card):
        return
    if card.status is CardStatus.CLOSED:
        disable_auto_topup(auto_topup)
        return
    # Unfreezing never charges at once, even if no scan saw the due date while the card was frozen.
    was_active_when_due = get_seoul_date(card.activated_at or card.created_at) < auto_topup.next_run_date
    if card.status is CardStatus.ACTIVE and was_active_when_due:
        _record_run(auto_topup, card.owner_id)
    auto_topup.next_run_date = get_next_run_date(auto_topup.day_of_month, after=today)
    publish_to_user(card.owner_id, Topic.CARD, card.id)


def _has_unresolved_run(card: Card) -> bool:
    is_unresolved = AutoTopupRun.status.in_((RunStatus.PENDING, RunStatus.CHARGING))
    return bool(db.session.scalar(select(exists().where(AutoTopupRun.card_id == card.id, is_unresolved))))


def _record_run(auto_topup: AutoTopup, user_id: UUID) -> None:
    run = AutoTopupRun(
        user_id=user_id, card_id=auto_topup.card_id, mode=auto_topup.mode, amount=auto_topup.amount
    )
    db.session.add(run)
    enqueue_task(RUN_AUTO_TOPUP_TASK, run.id)
