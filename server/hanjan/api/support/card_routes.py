from http import HTTPStatus
from uuid import UUID

from hanjan.api.cards.history_schemas import CardTransactionSchema
from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import PageQuerySchema, define_page_schema
from hanjan.api.support.schemas import CardQuerySchema, SupportCardDetailSchema
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.cards import Card, CardTransaction
from hanjan.services.cards.history import list_card_transactions
from hanjan.services.cards.operator_freezes import freeze_card_by_operator, unfreeze_card_by_operator
from hanjan.services.queries import Page, PageRequest, get_row
from hanjan.services.support import lookup

blueprint = Blueprint("admin_cards", __name__)


@blueprint.get("/admin/cards")
@require_role(Role.OPERATOR)
@blueprint.arguments(CardQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, define_page_schema(SupportCardDetailSchema))
def search_support_cards(number: str) -> Page[lookup.CardDetail]:
    """Find a card by its number, registered or not."""
    return lookup.find_cards(number)


@blueprint.get("/admin/cards/<uuid:card_id>")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, SupportCardDetailSchema)
def get_support_card(card_id: UUID) -> lookup.CardDetail:
    """Get any card with its owner."""
    return lookup.get_card_detail(card_id)


@blueprint.get("/admin/cards/<uuid:card_id>/transactions")
@require_role(Role.OPERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(CardTransactionSchema))
def list_support_card_transactions(page: PageRequest, card_id: UUID) -> Page[CardTransaction]:
    """List any card's transactions."""
    return list_card_transactions(get_row(Card, card_id).id, page)


@blueprint.post("/admin/cards/<uuid:card_id>/freeze")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, SupportCardDetailSchema)
def freeze_support_card(card_id: UUID) -> lookup.CardDetail:
    """Freeze a card so that only an operator can unfreeze it."""
    freeze_card_by_operator(get_current_user().id, card_id)
    db.session.commit()
    return lookup.get_card_detail(card_id)


@blueprint.post("/admin/cards/<uuid:card_id>/unfreeze")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, SupportCardDetailSchema)
def unfreeze_support_card(card_id: UUID) -> lookup.CardDetail:
    """Unfreeze a card, whoever froze it."""
    unfreeze_card_by_operator(get_current_user().id, card_id)
    db.session.commit()
    return lookup.get_card_detail(card_id)
