"""Print runs of physical cards.

No PIN is stored. PINs and verification values derive from the batch's secret and the server's
credential key, so the export can be repeated until the secret is erased, and never afterwards.
"""

import secrets
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select

from hanjan.clock import get_current_time
from hanjan.errors.admin import CardBatchConfirmedError, CardBatchNotExportedError
from hanjan.extensions import db
from hanjan.models.card_batches import CardBatch
from hanjan.models.cards import Card, CardDesign
from hanjan.services.audit_log.recording import record_audit_entry
from hanjan.services.cards.numbers import generate_card_number
from hanjan.services.cards.physical import create_physical_card
from hanjan.services.credentials import hash_credential
from hanjan.services.locks import lock_row
from hanjan.services.queries import Page, PageRequest, fetch_page
from hanjan.services.workbooks import Sheet, SheetColumn, write_workbook

MAX_CARD_COUNT = 5_000
CREDENTIAL_LENGTH = 8
EXPORT_COLUMNS = (
    SheetColumn("카드 번호", width=22),
    SheetColumn("PIN", width=12),
    SheetColumn("바코드 (Code 128)", width=30),
    SheetColumn("디자인"),
)


@dataclass(frozen=True, kw_only=True)
class CardBatchRequest:
    name: str
    design: CardDesign
    card_count: int


def create_card_batch(actor_id: UUID, request: CardBatchRequest) -> CardBatch:
    secret = secrets.token_hex(32)
    batch = CardBatch(**asdict(request), secret=secret)
    db.session.add(batch)
    for number in _generate_unused_numbers(request.card_count):
        pin, verification_value = _derive_credentials(secret, number)
        create_physical_card(
            number=number,
            pin=pin,
            verification_value=verification_value,
            design=batch.design,
            batch_id=batch.id,
        )
    record_audit_entry(
        actor_id, "card_batch.create", batch.id, design=batch.design, card_count=batch.card_count
    )
    return batch


def fetch_card_batch_page(page: PageRequest) -> Page[CardBatch]:
    return fetch_page(select(CardBatch), page)


def export_card_batch(actor_id: UUID, batch_id: UUID) -> bytes:
    batch = lock_row(CardBatch, batch_id)
    if batch.secret is None:
        raise CardBatchConfirmedError
    rows = []
    for number in db.session.scalars(select(Card.number).where(Card.batch_id == batch.id).order_by(Card.id)):
        pin, verification_value = _derive_credentials(batch.secret, number)
        rows.append([number, pin, number + verification_value, batch.design.value])
    batch.exported_at = get_current_time()
    record_audit_entry(actor_id, "card_batch.export", batch.id)
    return write_workbook(Sheet("카드", EXPORT_COLUMNS, rows))


def confirm_card_batch(actor_id: UUID, batch_id: UUID) -> CardBatch:
    batch = lock_row(CardBatch, batch_id)
    if batch.exported_at is None:
        raise CardBatchNotExportedError
    if batch.confirmed_at is None:
        batch.secret = None
        batch.confirmed_at = get_current_time()
        record_audit_entry(actor_id, "card_batch.confirm", batch.id)
    return batch


def _generate_unused_numbers(count: int) -> set[str]:
    """Thousands of random numbers against millions of cards collide often enough to check."""
    numbers: set[str] = set()
    while len(numbers) < count:
        candidates = {generate_card_number() for _ in range(count - len(numbers))}
        used_numbers = db.session.scalars(select(Card.number).where(Card.number.in_(candidates)))
        numbers |= candidates.difference(used_numbers)
    return numbers


def _derive_credentials(secret: str, number: str) -> tuple[str, str]:
    """Return the card's PIN and its verification value."""
    return _derive_digits(f"{secret}:pin:{number}"), _derive_digits(f"{secret}:verification:{number}")


def _derive_digits(message: str) -> str:
    value = int(hash_credential(message), 16) % 10**CREDENTIAL_LENGTH
    return str(value).zfill(CREDENTIAL_LENGTH)
