from marshmallow import fields

from hanjan.api.cards.schemas import CashOutSchema
from hanjan.api.common.fields import Text
from hanjan.api.common.schemas import PageQuerySchema, RequestSchema, ResponseSchema
from hanjan.api.me.schemas import UserSchema
from hanjan.api.support.schemas import MAX_REASON_LENGTH
from hanjan.models.cash_outs import CashOutStatus
from hanjan.models.payments import PaymentPurpose
from hanjan.services.payouts.queues import CashOutSearch


class CashOutQuerySchema(PageQuerySchema):
    result_type = CashOutSearch

    status = fields.Enum(CashOutStatus, by_value=True, metadata={"description": "Default: pending."})


class CashOutRejectionSchema(RequestSchema):
    reason = Text(min_length=1, max_length=MAX_REASON_LENGTH, required=True)


class CashOutTransferSchema(CashOutSchema):
    card_id = fields.UUID(allow_none=True, metadata={"description": "Null for the deletion of an account."})
    bank_name = fields.String(allow_none=True)
    account_number = fields.String(allow_none=True)
    account_holder = fields.String(allow_none=True)
    resolved_at = fields.AwareDateTime(allow_none=True)


class RefusedPaymentSchema(ResponseSchema):
    created_at = fields.AwareDateTime()
    purpose = fields.Enum(PaymentPurpose, by_value=True)
    amount = fields.Integer()
    method_label = fields.String()
    method_last4 = fields.String()


class PayoutSchema(ResponseSchema):
    id = fields.UUID(attribute="row.id")
    member = fields.Nested(UserSchema)


class QueuedCashOutSchema(PayoutSchema):
    cash_out = fields.Nested(CashOutTransferSchema, attribute="row")


class RefusedRefundSchema(PayoutSchema):
    payment = fields.Nested(RefusedPaymentSchema, attribute="row")
