"""The one-time codes in the app's barcode."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from hanjan.clock import get_current_time
from hanjan.errors.point_of_sale import BarcodeExpiredError, BarcodeReservedError, BarcodeUsedError
from hanjan.extensions import db
from hanjan.models.payment_codes import PaymentCode
from hanjan.services.cards.ownership import get_owned_card, require_usable_card
from hanjan.services.credentials import generate_digits, hash_credential

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(seconds=60)
RESERVATION_LIFETIME = timedelta(minutes=3)
# Until it is purged, an old code is reported as expired and does not count as a wrong guess.
EXPIRED_CODE_RETENTION = timedelta(hours=1)
CODE_QUERY = (
    select(PaymentCode)
    .where(PaymentCode.card_id == bindparam("card_id"), PaymentCode.barcode_hash == bindparam("barcode_hash"))
    .order_by(PaymentCode.id.desc())
    .limit(1)
)


@dataclass(frozen=True)
class PaymentBarcode:
    barcode: str
    expires_in_seconds: int


def issue_barcode(user_id: UUID, card_id: UUID) -> PaymentBarcode:
    """Earlier codes stay valid, so that the app's renewal cannot void one that staff are handling."""
    card = get_owned_card(user_id, card_id)
    require_usable_card(card)
    barcode = card.number + generate_digits(CODE_LENGTH)
    expires_at = get_current_time() + CODE_LIFETIME
    db.session.add(PaymentCode(card_id=card.id, barcode_hash=hash_credential(barcode), expires_at=expires_at))
    return PaymentBarcode(barcode, int(CODE_LIFETIME.total_seconds()))


def find_payment_code(card_id: UUID, barcode: str) -> PaymentCode | None:
    return db.session.scalar(CODE_QUERY, {"card_id": card_id, "barcode_hash": hash_credential(barcode)})


def reserve_payment_code(code: PaymentCode, store_id: UUID) -> None:
    """Check that `store_id` can use the code. Only the first scan starts the reservation."""
    current_time = get_current_time()
    if code.is_payment_used:
        raise BarcodeUsedError
    if code.expires_at <= current_time:
        raise BarcodeExpiredError
    if code.reserved_store_id is None:
        code.reserved_store_id = store_id
        code.expires_at = current_time + RESERVATION_LIFETIME
    elif code.reserved_store_id != store_id:
        raise BarcodeReservedError


def purge_expired_codes() -> None:
    is_stale = PaymentCode.expires_at < get_current_time() - EXPIRED_CODE_RETENTION
    db.session.execute(delete(PaymentCode).where(is_stale))
