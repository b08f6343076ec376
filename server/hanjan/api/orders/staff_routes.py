from http import HTTPStatus
from uuid import UUID

from hanjan.api.common.access import get_current_user
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import define_page_schema
from hanjan.api.orders.request_schemas import BoardHistoryQuerySchema, OrderStatusRequestSchema
from hanjan.api.orders.schemas import BoardOrderSchema
from hanjan.extensions import db
from hanjan.models.orders import Order
from hanjan.services.orders import board
from hanjan.services.orders.board import BoardHistoryRequest, StatusChange
from hanjan.services.queries import Page

blueprint = Blueprint("staff_orders", __name__)


@blueprint.get("/staff/orders")
@blueprint.require_store_staff
@blueprint.response(HTTPStatus.OK, define_page_schema(BoardOrderSchema))
def list_board_orders(store_id: UUID) -> Page[Order]:
    """List all of the store's open orders, oldest first."""
    return Page(board.list_open_orders(store_id))


@blueprint.get("/staff/orders/history")
@blueprint.require_store_staff
@blueprint.arguments(BoardHistoryQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(BoardOrderSchema))
def list_board_history(request: BoardHistoryRequest, store_id: UUID) -> Page[Order]:
    """List the store's closed orders, the last one closed first."""
    return board.fetch_closed_order_page(store_id, request)


@blueprint.post("/staff/orders/<uuid:order_id>/status")
@blueprint.require_store_staff
@blueprint.arguments(OrderStatusRequestSchema)
@blueprint.response(HTTPStatus.OK, BoardOrderSchema)
def change_order_status(change: StatusChange, store_id: UUID, order_id: UUID) -> Order:
    """Move an order to its next status, or reject it. Sending its current status changes nothing."""
    order = board.change_order_status(get_current_user().id, store_id, order_id, change)
    db.session.commit()
    return order


@blueprint.post("/staff/orders/<uuid:order_id>/refund")
@blueprint.require_store_staff
@blueprint.response(HTTPStatus.OK, BoardOrderSchema)
def refund_order(store_id: UUID, order_id: UUID) -> Order:
    """Refund a finished order within 7 days, and take back its rewards. Repeating it changes nothing."""
    order = board.refund_order(get_current_user().id, store_id, order_id)
    db.session.commit()
    return order
