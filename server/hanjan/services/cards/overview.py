"""What the card list and card detail show."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import select

from hanjan.extensions import db
from hanjan.models.auto_topups import AutoTopup
from hanjan.models.cards import Card, CardStatus
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.services.cards import checks
from hanjan.services.cards.cash_outs import (
    CashOutProgress,
    get_cash_out_progress,
    require_cash_out_eligibility,
)
from hanjan.services.cards.limits import get_remaining_allowance
from hanjan.services.cards.ownership import get_owned_card, require_usable_card
from hanjan.services.queries import Page, PageRequest, fetch_page


@dataclass(frozen=True, kw_only=True)
class CardSummary:
    card: Card
    auto_topup: AutoTopup | None

    def __getattr__(self, name: str) -> object:
        """The API shows a summary as its card with more fields."""
        return getattr(self.card, name)

    @property
    def is_giftable(self) -> bool:
        return checks.find_refusal_code(checks.require_giftable_card, self.card) is None


@dataclass(frozen=True, kw_only=True)
class CardDetail(CardSummary):
    # The error code that each action would get now, or None if it is available.
    refusals: dict[str, str | None]
    cash_out_progress: CashOutProgress
    pending_cash_out_amount: int


@dataclass(frozen=True, kw_only=True)
class CardList:
    items: list[CardSummary]
    remaining_allowance: int
    next_cursor: None = None


def list_open_cards(user_id: UUID) -> CardList:
    """The main card comes first, then the newest."""
    rows = db.session.execute(
        select(Card, AutoTopup)
        .outerjoin(AutoTopup)
        .where(Card.owner_id == user_id, Card.status != CardStatus.CLOSED)
        .order_by(Card.is_main.desc(), Card.id.desc())
    )
    return CardList(
        items=[CardSummary(card=card, auto_topup=auto_topup) for card, auto_topup in rows],
        remaining_allowance=get_remaining_allowance(user_id),
    )


def list_closed_cards(user_id: UUID, page: PageRequest) -> Page[Card]:
    return fetch_page(select(Card).where(Card.owner_id == user_id, Card.status == CardStatus.CLOSED), page)


def get_card_detail(user_id: UUID, card_id: UUID) -> CardDetail:
    card = get_owned_card(user_id, card_id)
    progress = get_cash_out_progress(card)
    action_checks: dict[str, Callable[[Card], None]] = {
        "topup": require_usable_card,
        "set_main": require_usable_card,
        "gift": checks.require_giftable_card,
        "unfreeze": checks.require_unfreezable_card,
        "transfer": checks.require_transferable_card,
        "cash_out": partial(require_cash_out_eligibility, progress=progress),
        "delete": checks.require_closable_card,
    }
    pending_amounts = select(CashOut.amount).filter_by(
        user_id=user_id, card_id=card.id, status=CashOutStatus.PENDING
    )
    return CardDetail(
        card=card,
        auto_topup=db.session.scalar(select(AutoTopup).where(AutoTopup.card_id == card.id)),
        refusals={action: checks.find_refusal_code(check, card) for action, check in action_checks.items()},
        cash_out_progress=progress,
        pending_cash_out_amount=sum(db.session.scalars(pending_amounts)),
    )
