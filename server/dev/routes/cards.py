from http import HTTPStatus

from flask import Blueprint, Response, jsonify, make_response
from webargs.flaskparser import use_kwargs

from dev import physical_cards
from dev.seed.cards import create_store_test_card
from hanjan.api.common.fields import Integer
from hanjan.extensions import db
from hanjan.models.cards import Card
from hanjan.services.cards.limits import MAX_TOTAL_BALANCE

blueprint = Blueprint("dev_cards", __name__)


@blueprint.get("/test-cards")
def list_test_cards() -> Response:
    return jsonify(items=[describe_test_card(card) for card in physical_cards.list_test_cards()])


@blueprint.post("/test-cards")
@use_kwargs({"balance": Integer(maximum=MAX_TOTAL_BALANCE, required=True)})
def create_test_card(balance: int) -> Response:
    card = create_store_test_card(balance)
    db.session.commit()
    return make_response(describe_test_card(card), HTTPStatus.CREATED)


def describe_test_card(card: Card) -> dict[str, object]:
    return {
        "number": card.number,
        "pin": physical_cards.derive_pin(card.number),
        "barcode": card.number + physical_cards.derive_verification_value(card.number),
        "isSold": card.sold_at is not None,
        "balance": card.balance,
    }
