from datetime import date

from marshmallow import fields, validate

from hanjan.api.cards.schemas import CashOutSchema, define_refusal_field
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.errors import cards as errors
from hanjan.models.cards import TransactionType
from hanjan.models.payments import PaymentStatus


class CardTransactionSchema(ResponseSchema):
    id = fields.UUID()
    card_id = fields.UUID()
    created_at = fields.AwareDateTime()
    type = fields.Enum(TransactionType, by_value=True)
    amount = fields.Integer(metadata={"description": "Positive for a credit, negative for a debit."})
    balance_after = fields.Integer()
    store_id = fields.UUID(allow_none=True)
    store_name = fields.String(attribute="store.name", dump_default=None, allow_none=True)
    order_id = fields.UUID(allow_none=True)
    store_payment_id = fields.UUID(allow_none=True)
    cash_out_id = fields.UUID(allow_none=True)


class TransactionPeriodQuerySchema(RequestSchema):
    since = fields.Date(
        validate=validate.Range(min=date(2000, 1, 1)),
        metadata={"description": "The first Asia/Seoul date to include."},
    )


class ReceiptPaymentSchema(ResponseSchema):
    method_label = fields.String()
    method_last4 = fields.String()
    status = fields.Enum(PaymentStatus, by_value=True)


class TransactionReceiptSchema(ResponseSchema):
    transaction = fields.Nested(CardTransactionSchema)
    payment = fields.Nested(ReceiptPaymentSchema, allow_none=True)
    cash_out = fields.Nested(CashOutSchema, allow_none=True)
    is_cancellable = fields.Boolean()
    cancellation_refusal = define_refusal_field(
        errors.TopupAlreadyCancelledError,
        errors.TopupAlreadyUsedError,
        errors.TopupCancellationExpiredError,
        errors.TopupNotCancellableError,
    )
