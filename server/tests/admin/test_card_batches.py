import re
from unittest.mock import patch

import pytest
from sqlalchemy import select

from hanjan.extensions import db
from hanjan.models.audit_log import AuditEntry
from hanjan.models.card_batches import CardBatch
from hanjan.models.cards import Card, CardStatus
from hanjan.services.card_batches import printing
from hanjan.services.cards.physical import compute_pin_digest
from tests.factories.core import CardFactory
from tests.support.database import count_rows, list_rows
from tests.support.workbooks import read_sheet

BARCODE_HEADER = "바코드 (Code 128)"


def create_batch(client, card_count=3, key=None):
    body = {"name": "봄 시즌", "design": "moon-jar", "cardCount": card_count}
    return client.post("/admin/card-batches", body, key=key)


def export_batch(client, batch_id):
    return client.get(f"/admin/card-batches/{batch_id}/workbook")


def confirm_batch(client, batch_id):
    return client.post(f"/admin/card-batches/{batch_id}/confirm")


@pytest.fixture
def batch_id(operator_client):
    return create_batch(operator_client).json["id"]


def test_batch_creates_empty_unsold_cards(batch_id):
    cards = list_rows(Card)

    assert [(card.status, card.balance, card.sold_at) for card in cards] == [
        (CardStatus.UNREGISTERED, 0, None)
    ] * 3


def test_repeated_request_creates_one_batch(operator_client):
    for _ in range(2):
        create_batch(operator_client, key="double-tap")

    assert count_rows(Card) == 3


@pytest.mark.parametrize("card_count", [0, printing.MAX_CARD_COUNT + 1, 1.5])
def test_unsupported_card_count_is_refused(operator_client, card_count):
    assert create_batch(operator_client, card_count).status_code == 422


def test_number_of_an_existing_card_is_not_issued_again(operator_client):
    numbers = [CardFactory().number, "8800000000000000"]

    with patch.object(printing, "generate_card_number", side_effect=numbers):
        create_batch(operator_client, card_count=1)

    assert [card.number for card in list_rows(Card)] == numbers


def test_export_loses_no_digit_or_leading_zero(operator_client):
    batch_id = create_batch(operator_client, card_count=300).json["id"]

    rows = read_sheet(export_batch(operator_client, batch_id), "카드")

    assert any(row["PIN"].startswith("0") for row in rows)
    for row in rows:
        assert re.fullmatch(r"(\d{16}) \d{8} \1\d{8}", " ".join(list(row.values())[:3]))


def test_barcode_does_not_contain_the_pin(operator_client, batch_id):
    rows = read_sheet(export_batch(operator_client, batch_id), "카드")

    assert not any(row[BARCODE_HEADER].endswith(row["PIN"]) for row in rows)


def test_repeated_export_has_the_same_pins(operator_client, batch_id):
    first_rows, second_rows = (read_sheet(export_batch(operator_client, batch_id), "카드") for _ in range(2))

    assert first_rows == second_rows


def test_printed_card_is_sold_and_registered_after_confirmation(
    operator_client, staff_client, member_client, batch_id
):
    row = read_sheet(export_batch(operator_client, batch_id), "카드")[0]
    confirm_batch(operator_client, batch_id)

    staff_client.post("/staff/topups", {"barcode": row[BARCODE_HEADER], "amount": 30_000})
    pin_digest = compute_pin_digest(row["카드 번호"], row["PIN"])
    response = member_client.post("/cards/register", {"number": row["카드 번호"], "pinHash": pin_digest})

    assert (response.json["status"], response.json["balance"]) == ("active", 30_000)


def test_confirmation_erases_the_secret_and_ends_the_export(operator_client, batch_id):
    export_batch(operator_client, batch_id)

    confirm_batch(operator_client, batch_id)

    assert list_rows(CardBatch)[0].secret is None
    assert export_batch(operator_client, batch_id).json["code"] == "CARD_BATCH_CONFIRMED"


def test_batch_that_was_never_exported_cannot_be_confirmed(operator_client, batch_id):
    assert confirm_batch(operator_client, batch_id).json["code"] == "CARD_BATCH_NOT_EXPORTED"


def test_each_export_enters_the_audit_log(operator_client, batch_id):
    export_batch(operator_client, batch_id)
    export_batch(operator_client, batch_id)

    assert count_rows(AuditEntry, action="card_batch.export") == 2


def test_export_holds_the_lock_that_a_confirmation_waits_for(operator_client, batch_id):
    unlocked_ids = []

    def record_unlocked_ids(_sheet):
        with db.engine.connect() as connection:
            unlocked_ids.extend(connection.scalars(select(CardBatch.id).with_for_update(skip_locked=True)))
        return b""

    with patch.object(printing, "write_workbook", record_unlocked_ids):
        response = export_batch(operator_client, batch_id)

    assert (response.status_code, unlocked_ids) == (200, [])


def test_export_is_not_cached(operator_client, batch_id):
    assert export_batch(operator_client, batch_id).cache_control.no_store
