"""What the stand-in scanner can read in a browser, which has no camera to point at another screen."""

from collections import deque
from uuid import UUID

from flask import Blueprint, Response, jsonify, request
from sqlalchemy import select

from dev.physical_cards import derive_verification_value, list_test_cards
from dev.seed.constants import MEMBER_EMAIL
from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import Card
from hanjan.services.cards.ownership import find_main_card
from hanjan.services.point_of_sale.payment_codes import find_payment_code, issue_barcode
from hanjan.services.queries import get_row
from hanjan.services.rewards.coupons import list_active_coupons

blueprint = Blueprint("dev_barcodes", __name__)

# The database keeps only hashes. Card id and barcode, newest first.
issued_barcodes: deque[tuple[UUID, str]] = deque(maxlen=20)


@blueprint.after_app_request
def record_issued_barcode(response: Response) -> Response:
    if request.endpoint == "point_of_sale.create_payment_barcode" and response.status_code == 201:
        assert request.view_args is not None
        issued_barcodes.appendleft((request.view_args["card_id"], response.get_json()["barcode"]))
    return response


@blueprint.get("/barcodes")
def list_barcodes() -> Response:
    """List the barcodes on members' screens, the test member's coupons and the printed test cards."""
    member = db.session.scalar(select(User).where(User.email == MEMBER_EMAIL))
    if member is not None:
        ensure_live_barcode(member.id)
    items = [describe_card(card_id, barcode) for card_id, barcode in get_live_barcodes().items()]
    if member is not None:
        items += [
            {"barcode": coupon.barcode, "label": coupon.name} for coupon in list_active_coupons(member.id)
        ]
    items += [
        describe_card(card.id, card.number + derive_verification_value(card.number))
        for card in list_test_cards()
    ]
    return jsonify(items=items)


def ensure_live_barcode(user_id: UUID) -> None:
    """The counter can then be tried without the member's app open in a second tab."""
    main_card = find_main_card(user_id)
    if main_card is not None and main_card.id not in get_live_barcodes():
        issued_barcodes.appendleft((main_card.id, issue_barcode(user_id, main_card.id).barcode))
        db.session.commit()


def get_live_barcodes() -> dict[UUID, str]:
    """Return each card's newest barcode that can still pay."""
    live_barcodes: dict[UUID, str] = {}
    for card_id, barcode in list(issued_barcodes):
        code = find_payment_code(card_id, barcode)
        if code is not None and not code.is_payment_used and code.expires_at > get_current_time():
            live_barcodes.setdefault(card_id, barcode)
    return live_barcodes


def describe_card(card_id: UUID, barcode: str) -> dict[str, str]:
    card = get_row(Card, card_id)
    if card.owner_id is not None:
        label = f"{get_row(User, card.owner_id).nickname} · ₩{card.balance:,}"
        return {"barcode": barcode, "label": label}
    label = f"Physical card · ₩{card.balance:,}" if card.sold_at else "Physical card · unsold"
    return {"barcode": barcode, "label": label}
