"""Finding and reading any member or card, for an operator."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from hanjan.extensions import db
from hanjan.models.accounts import Role, User, UserStatus
from hanjan.models.card_batches import CardBatch
from hanjan.models.cards import Card, CardStatus
from hanjan.models.stores import Store
from hanjan.services.cards.numbers import CARD_NUMBER_LENGTH
from hanjan.services.queries import Page, PageRequest, fetch_page, get_row
from hanjan.services.rewards.coupons import count_active_coupons

MAX_LISTED_CARD_COUNT = 100


@dataclass(frozen=True, kw_only=True)
class MemberSearch(PageRequest):
    query: str = ""
    # `query` as it is stored, if it is a phone number or an e-mail address.
    identifier: str | None = None


@dataclass(frozen=True)
class MemberSummary:
    user: User
    store_name: str | None


@dataclass(frozen=True)
class MemberDetail(MemberSummary):
    cards: Sequence[Card]
    total_balance: int
    active_coupon_count: int


@dataclass(frozen=True)
class CardDetail:
    card: Card
    owner: User | None
    batch: CardBatch | None


def search_members(search: MemberSearch) -> Page[MemberSummary]:
    query = select(User).where(User.status != UserStatus.DELETED, _match_members(search))
    return _add_store_names(fetch_page(query, search))


def search_employees(search: MemberSearch) -> Page[MemberSummary]:
    """Search staff and operators, by their store's name too."""
    store_ids = select(Store.id).where(Store.name.icontains(search.query, autoescape=True))
    query = select(User).where(
        User.role != Role.MEMBER,
        User.status != UserStatus.DELETED,
        _match_members(search) | User.store_id.in_(store_ids),
    )
    # Sorting by id would scan all members from the newest, instead of using the employees' index.
    return _add_store_names(fetch_page(query, search, User.created_at))


def find_cards(digits: str) -> Page[CardDetail]:
    """`digits` is a card's number, or one of its barcodes, which start with the number."""
    card_ids = db.session.scalars(select(Card.id).where(Card.number == digits[:CARD_NUMBER_LENGTH])).all()
    return Page([get_card_detail(card_id) for card_id in card_ids])


def get_member_detail(user_id: UUID) -> MemberDetail:
    user = get_row(User, user_id)
    cards = (
        select(Card)
        .where(Card.owner_id == user_id)
        .order_by(Card.status == CardStatus.CLOSED, Card.is_main.desc(), Card.id.desc())
        .limit(MAX_LISTED_CARD_COUNT)
    )
    return MemberDetail(
        user=user,
        store_name=get_row(Store, user.store_id).name if user.store_id else None,
        cards=db.session.scalars(cards).all(),
        total_balance=db.session.scalar(select(func.sum(Card.balance)).where(Card.owner_id == user_id)) or 0,
        active_coupon_count=count_active_coupons(user_id),
    )


def get_card_detail(card_id: UUID) -> CardDetail:
    card = get_row(Card, card_id)
    return CardDetail(
        card=card,
        owner=get_row(User, card.owner_id) if card.owner_id else None,
        batch=get_row(CardBatch, card.batch_id) if card.batch_id else None,
    )


def _match_members(search: MemberSearch) -> ColumnElement[bool]:
    if search.identifier is not None:
        return (User.phone == search.identifier) | (User.email == search.identifier)
    return User.nickname.icontains(search.query, autoescape=True)


def _add_store_names(page: Page[User]) -> Page[MemberSummary]:
    query = select(Store.id, Store.name).where(Store.id.in_({user.store_id for user in page.items}))
    store_names: dict[UUID | None, str] = dict(db.session.execute(query).all())
    members = [MemberSummary(user, store_names.get(user.store_id)) for user in page.items]
    return Page(members, page.next_cursor)
