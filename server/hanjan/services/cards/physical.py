"""The credentials of physical cards. The database keeps only their keyed hashes."""

import hashlib
from uuid import UUID

from hanjan.extensions import db
from hanjan.models.cards import Card, CardDesign, CardKind, CardStatus
from hanjan.services.credentials import hash_credential, is_credential_valid


def compute_pin_digest(number: str, pin: str) -> str:
    """Return what the app sends as `pinHash`."""
    return hashlib.sha256(f"{number}:{pin}".encode()).hexdigest()


def create_physical_card(
    *, number: str, pin: str, verification_value: str, design: CardDesign, batch_id: UUID | None
) -> Card:
    """Create an unsold, empty card. Its printed barcode is `number + verification_value`."""
    card = Card(
        number=number,
        kind=CardKind.PHYSICAL,
        design=design,
        status=CardStatus.UNREGISTERED,
        batch_id=batch_id,
        pin_hash=hash_credential(compute_pin_digest(number, pin)),
        verification_hash=hash_credential(number + verification_value),
    )
    db.session.add(card)
    return card


def is_verification_value_valid(card: Card, verification_value: str) -> bool:
    return is_credential_valid(card.number + verification_value, card.verification_hash)
