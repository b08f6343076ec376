from http import HTTPStatus
from uuid import UUID

from hanjan.api.common.access import get_current_user
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import PageQuerySchema, define_page_schema
from hanjan.api.point_of_sale import schemas
from hanjan.extensions import db
from hanjan.models.stores import Store
from hanjan.services.point_of_sale import barcodes, payments, topups
from hanjan.services.point_of_sale.receipts import Receipt, fetch_store_receipts
from hanjan.services.queries import Page, PageRequest, get_row

blueprint = Blueprint("staff_point_of_sale", __name__)


def get_cashier(store_id: UUID) -> barcodes.Cashier:
    return barcodes.Cashier(get_current_user().id, get_row(Store, store_id))


@blueprint.post("/staff/scans")
@blueprint.require_store_staff
@blueprint.arguments(schemas.ScanRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ScanSchema)
def scan_barcode(barcode: str, store_id: UUID) -> barcodes.Scan:
    """Identify a card or a coupon. A one-time code is reserved for the store for 3 minutes."""
    scan = barcodes.scan_barcode(get_cashier(store_id), barcode)
    db.session.commit()
    return scan


@blueprint.post("/staff/payments/quote")
@blueprint.require_store_staff
@blueprint.arguments(schemas.StorePaymentRequestSchema)
@blueprint.response(HTTPStatus.OK, schemas.StorePaymentQuoteSchema)
def quote_store_payment(request: payments.StorePaymentRequest, store_id: UUID) -> payments.StorePaymentQuote:
    """Price a sale at the counter. A one-time code is reserved as by a scan."""
    quote = payments.quote_store_payment(get_cashier(store_id), request)
    db.session.commit()
    return quote


@blueprint.post("/staff/payments")
@blueprint.require_store_staff
@blueprint.arguments(schemas.StorePaymentRequestSchema)
@blueprint.idempotent_response(HTTPStatus.CREATED, schemas.ReceiptSchema)
def take_store_payment(request: payments.StorePaymentRequest, store_id: UUID) -> Receipt:
    """Take a payment from a card, redeem a coupon, or both."""
    return payments.take_store_payment(get_cashier(store_id), request)


@blueprint.post("/staff/payments/<uuid:payment_id>/refund")
@blueprint.require_store_staff
@blueprint.response(HTTPStatus.OK, schemas.ReceiptSchema)
def refund_store_payment(payment_id: UUID, store_id: UUID) -> Receipt:
    """Refund one of the store's payments of the last 7 days."""
    receipt = payments.refund_store_payment(get_cashier(store_id), payment_id)
    db.session.commit()
    return receipt


@blueprint.post("/staff/topups")
@blueprint.require_store_staff
@blueprint.arguments(schemas.StoreTopupRequestSchema)
@blueprint.idempotent_response(HTTPStatus.CREATED, schemas.ReceiptSchema)
def take_store_topup(request: topups.StoreTopupRequest, store_id: UUID) -> Receipt:
    """Top up a card with money taken at the till. The first top-up of a physical card sells it."""
    return topups.take_store_topup(get_cashier(store_id), request)


@blueprint.post("/staff/topups/<uuid:topup_id>/cancel")
@blueprint.require_store_staff
@blueprint.response(HTTPStatus.OK, schemas.ReceiptSchema)
def cancel_store_topup(topup_id: UUID, store_id: UUID) -> Receipt:
    """Cancel one of the store's top-ups of today, if nothing has left the card since."""
    receipt = topups.cancel_store_topup(get_cashier(store_id), topup_id)
    db.session.commit()
    return receipt


@blueprint.get("/staff/receipts")
@blueprint.require_store_staff
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(schemas.ReceiptSchema))
def list_store_receipts(page: PageRequest, store_id: UUID) -> Page[Receipt]:
    """List the store's payments and top-ups."""
    return fetch_store_receipts(store_id, page)
