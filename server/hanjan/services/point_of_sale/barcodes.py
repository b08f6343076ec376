"""Reading a scanned barcode: a card's number with its proof, or a coupon."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from hanjan.errors.point_of_sale import BarcodeInvalidError
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import Card, CardKind
from hanjan.models.coupons import Coupon
from hanjan.models.payment_codes import PaymentCode
from hanjan.models.stores import Store
from hanjan.services.audit_log.recording import require_other_user
from hanjan.services.cards.limits import MAX_TOTAL_BALANCE, get_remaining_allowance
from hanjan.services.cards.numbers import CARD_NUMBER_LENGTH
from hanjan.services.cards.ownership import lock_card_and_owner_by_number, require_usable_card
from hanjan.services.cards.physical import is_verification_value_valid
from hanjan.services.failed_attempts import FailureLimit, record_failure, require_below_limit
from hanjan.services.point_of_sale.payment_codes import CODE_LENGTH, find_payment_code, reserve_payment_code
from hanjan.services.queries import get_row
from hanjan.services.rewards.coupons import (
    COUPON_BARCODE_LENGTH,
    find_coupon_by_barcode,
    require_usable_coupon,
)
from hanjan.services.sales.paying import require_card_accepted

MAX_WRONG_GUESS_COUNT = 10
WRONG_GUESS_WINDOW = timedelta(minutes=10)


@dataclass(frozen=True)
class Cashier:
    """A staff member or an operator, at the store that they act on."""

    staff_id: UUID
    store: Store


@dataclass(frozen=True)
class AuthorizedCard:
    card: Card
    # None for the printed barcode of a physical card, which can be used any number of times.
    code: PaymentCode | None


@dataclass(frozen=True, kw_only=True)
class Scan:
    member: User | None
    card: Card | None = None
    is_unsold_card: bool = False
    remaining_allowance: int | None = None
    coupon: Coupon | None = None


def scan_barcode(cashier: Cashier, barcode: str) -> Scan:
    if len(barcode) == COUPON_BARCODE_LENGTH:
        coupon = get_scanned_coupon(cashier, barcode)
        return Scan(member=get_row(User, coupon.user_id), coupon=coupon)
    card = authorize_card(cashier, barcode).card
    return Scan(
        member=get_row(User, card.owner_id) if card.owner_id else None,
        card=card,
        is_unsold_card=is_card_unsold(card),
        remaining_allowance=get_card_allowance(card),
    )


def is_card_unsold(card: Card) -> bool:
    return card.kind is CardKind.PHYSICAL and card.owner_id is None and card.sold_at is None


def get_card_allowance(card: Card) -> int:
    """Return how much more the card can hold. An unregistered card has the account limit to itself."""
    if card.owner_id is None:
        return max(0, MAX_TOTAL_BALANCE - card.balance)
    return get_remaining_allowance(card.owner_id)


def get_scanned_coupon(cashier: Cashier, barcode: str) -> Coupon:
    coupon = find_coupon_by_barcode(barcode)
    if coupon is None:
        raise BarcodeInvalidError
    require_other_user(cashier.staff_id, coupon.user_id)
    require_usable_coupon(coupon)
    return coupon


def authorize_card(cashier: Cashier, barcode: str) -> AuthorizedCard:
    """Lock the barcode's card and its owner, check that the store can use it, and reserve its code."""
    require_card_accepted(cashier.store)
    card = lock_card_and_owner_by_number(barcode[:CARD_NUMBER_LENGTH])
    if card is None:
        raise BarcodeInvalidError
    code = _verify_proof(cashier, card, barcode)
    require_other_user(cashier.staff_id, card.owner_id)
    require_usable_card(card)
    if code is not None:
        reserve_payment_code(code, cashier.store.id)
    return AuthorizedCard(card, code)


def _verify_proof(cashier: Cashier, card: Card, barcode: str) -> PaymentCode | None:
    """Check the digits after the card number. The card's lock makes concurrent guesses count each other.

    The limit is per cashier, so that nobody can lock a member out by guessing at their card.
    """
    limit = FailureLimit(f"barcode:staff:{cashier.staff_id}", MAX_WRONG_GUESS_COUNT, WRONG_GUESS_WINDOW)
    require_below_limit(limit)
    proof = barcode[CARD_NUMBER_LENGTH:]
    if len(proof) == CODE_LENGTH and (code := find_payment_code(card.id, barcode)):
        return code
    if is_verification_value_valid(card, proof):
        return None
    record_failure(limit)
    db.session.commit()
    raise BarcodeInvalidError
