"""Reading gifts, as their sender, their recipient or any member who opens the link."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select

from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.base import CURRENT_TIME
from hanjan.models.cards import CardDesign
from hanjan.models.gifts import Gift, GiftStatus
from hanjan.services.gifts.claim_codes import require_claim_code_format
from hanjan.services.queries import Page, PageRequest, fetch_page

MAX_WAITING_GIFT_COUNT = 10


class GiftViewer(StrEnum):
    SENDER = "sender"
    RECIPIENT = "recipient"
    OTHER = "other"


@dataclass(frozen=True, kw_only=True)
class GiftPreview:
    viewer: GiftViewer
    status: GiftStatus
    is_cancelled: bool
    design: CardDesign
    recipient_phone_last4: str | None
    # None for any other member, since a link can be forwarded.
    gift: Gift | None


def get_gift_by_code(claim_code: str) -> Gift:
    require_claim_code_format(claim_code)
    gift = db.session.scalar(select(Gift).where(Gift.claim_code == claim_code))
    if gift is None:
        raise NotFoundError(Gift.__name__)
    return gift


def get_gift_viewer(gift: Gift, user: User) -> GiftViewer:
    if user.id == gift.sender_id:
        return GiftViewer.SENDER
    # A claimed gift stays with the account that claimed it, whoever holds the number later.
    if gift.recipient_id is not None:
        is_recipient = user.id == gift.recipient_id
    else:
        is_recipient = user.phone is not None and user.phone == gift.recipient_phone
    return GiftViewer.RECIPIENT if is_recipient else GiftViewer.OTHER


def get_gift_preview(user: User, claim_code: str) -> GiftPreview:
    gift = get_gift_by_code(claim_code)
    viewer = get_gift_viewer(gift, user)
    is_waiting = gift.current_status is GiftStatus.SENT
    return GiftPreview(
        viewer=viewer,
        status=gift.current_status,
        is_cancelled=gift.is_cancelled,
        design=gift.design,
        recipient_phone_last4=gift.recipient_phone[-4:] if is_waiting and gift.recipient_phone else None,
        gift=None if viewer is GiftViewer.OTHER else gift,
    )


def fetch_sent_gifts(user_id: UUID, page: PageRequest) -> Page[Gift]:
    return fetch_page(select(Gift).where(Gift.sender_id == user_id), page)


def match_waiting_gifts(user: User | type[User]) -> ColumnElement[bool]:
    """`user` is a member, or the model for a correlated subquery. One with no phone matches nothing."""
    return and_(
        Gift.recipient_phone.is_not(None),
        Gift.recipient_phone == user.phone,
        Gift.sender_id != user.id,
        Gift.status == GiftStatus.SENT,
        Gift.expires_at > CURRENT_TIME,
    )


def fetch_received_gifts(user: User, page: PageRequest) -> Page[Gift]:
    query = select(Gift).where((Gift.recipient_id == user.id) | match_waiting_gifts(user))
    return fetch_page(query, page)


def list_waiting_gifts(user: User) -> Sequence[Gift]:
    """Return the newest gifts that `user` can claim."""
    query = select(Gift).where(match_waiting_gifts(user)).order_by(Gift.id.desc())
    return db.session.scalars(query.limit(MAX_WAITING_GIFT_COUNT)).all()


def has_unclaimed_sent_gifts(user_id: UUID) -> bool:
    is_unclaimed = exists().where(Gift.sender_id == user_id, Gift.status == GiftStatus.SENT)
    return bool(db.session.scalar(select(is_unclaimed)))
