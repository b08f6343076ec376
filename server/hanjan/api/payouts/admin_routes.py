from http import HTTPStatus
from uuid import UUID

from hanjan.api.cards.schemas import CashOutSchema
from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import PageQuerySchema, define_page_schema
from hanjan.api.payouts.schemas import (
    CashOutQuerySchema,
    CashOutRejectionSchema,
    QueuedCashOutSchema,
    RefusedRefundSchema,
)
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.cash_outs import CashOut
from hanjan.models.payments import Payment
from hanjan.services.payments import refused_refunds
from hanjan.services.payouts import queues
from hanjan.services.queries import Page, PageRequest

blueprint = Blueprint("admin_payouts", __name__)


@blueprint.get("/admin/cash-outs")
@require_role(Role.OPERATOR)
@blueprint.arguments(CashOutQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(QueuedCashOutSchema))
def list_queued_cash_outs(search: queues.CashOutSearch) -> Page[queues.Payout[CashOut]]:
    """List cash-out requests. Only pending ones still have their bank account."""
    return queues.fetch_cash_out_page(search)


@blueprint.post("/admin/cash-outs/<uuid:cash_out_id>/pay")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, CashOutSchema)
def pay_cash_out(cash_out_id: UUID) -> CashOut:
    """Record that the bank transfer was made. This completes a pending account deletion."""
    cash_out = queues.pay_cash_out(get_current_user().id, cash_out_id)
    db.session.commit()
    return cash_out


@blueprint.post("/admin/cash-outs/<uuid:cash_out_id>/reject")
@require_role(Role.OPERATOR)
@blueprint.arguments(CashOutRejectionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, CashOutSchema)
def reject_cash_out(cash_out_id: UUID, reason: str) -> CashOut:
    """Credit the cards again. This undoes a pending account deletion."""
    cash_out = queues.reject_cash_out(get_current_user().id, cash_out_id, reason)
    db.session.commit()
    return cash_out


@blueprint.get("/admin/refused-refunds")
@require_role(Role.OPERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(RefusedRefundSchema))
def list_refused_refunds(page: PageRequest) -> Page[queues.Payout[Payment]]:
    """List the charges that the payment gateway refused to cancel."""
    return queues.fetch_refused_refund_page(page)


@blueprint.post("/admin/refused-refunds/<uuid:payment_id>/retry")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.NO_CONTENT)
def retry_refused_refund(payment_id: UUID) -> None:
    """Ask the gateway again. The payment returns to the list if it refuses again."""
    refused_refunds.retry_refund(get_current_user().id, payment_id)
    db.session.commit()


@blueprint.post("/admin/refused-refunds/<uuid:payment_id>/repay")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.NO_CONTENT)
def repay_refused_refund(payment_id: UUID) -> None:
    """Record that the member was repaid outside the gateway."""
    refused_refunds.mark_refund_repaid(get_current_user().id, payment_id)
    db.session.commit()
