from http import HTTPStatus
from uuid import UUID

from flask import Response

from hanjan.api.card_batches.schemas import CardBatchRequestSchema, CardBatchSchema
from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.downloads import document_workbook_response, send_workbook
from hanjan.api.common.schemas import PageQuerySchema, define_page_schema
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.card_batches import CardBatch
from hanjan.services.card_batches import printing
from hanjan.services.queries import Page, PageRequest

blueprint = Blueprint("admin_card_batches", __name__)


@blueprint.get("/admin/card-batches")
@require_role(Role.OPERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(CardBatchSchema))
def list_card_batches(page: PageRequest) -> Page[CardBatch]:
    """List the print runs of physical cards."""
    return printing.fetch_card_batch_page(page)


@blueprint.post("/admin/card-batches")
@require_role(Role.OPERATOR)
@blueprint.arguments(CardBatchRequestSchema)
@blueprint.idempotent_response(HTTPStatus.CREATED, CardBatchSchema)
def create_card_batch(request: printing.CardBatchRequest) -> CardBatch:
    """Issue a batch of unsold, empty physical cards."""
    return printing.create_card_batch(get_current_user().id, request)


@blueprint.get("/admin/card-batches/<uuid:batch_id>/workbook")
@require_role(Role.OPERATOR)
@document_workbook_response(blueprint)
def export_card_batch(batch_id: UUID) -> Response:
    """Download the numbers, PINs and barcodes for the printer. Each download enters the audit log."""
    actor_id = get_current_user().id
    # This GET locks and writes, so it replaces the request's autocommit session with an ordinary one.
    db.session.remove()
    content = printing.export_card_batch(actor_id, batch_id)
    db.session.commit()
    return send_workbook(content, f"cards-{batch_id}.xlsx")


@blueprint.post("/admin/card-batches/<uuid:batch_id>/confirm")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, CardBatchSchema)
def confirm_card_batch(batch_id: UUID) -> CardBatch:
    """Confirm receipt of the printed cards, which ends the export for good."""
    batch = printing.confirm_card_batch(get_current_user().id, batch_id)
    db.session.commit()
    return batch
