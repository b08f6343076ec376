from marshmallow import fields, validate

from hanjan.api.auto_topups.schemas import AutoTopupSchema
from hanjan.api.common.fields import Digits, PaymentMethodId, Text, TopupAmount
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.errors import cards as errors
from hanjan.errors.base import ApplicationError
from hanjan.models.cards import CardDesign, CardKind, CardStatus
from hanjan.models.cash_outs import CashOutStatus
from hanjan.services.cards.cash_outs import BankAccount
from hanjan.services.cards.limits import MIN_NEW_CARD_AMOUNT, MIN_TOPUP_AMOUNT
from hanjan.services.cards.topups import CardPurchaseRequest, TopupRequest

MAX_NICKNAME_LENGTH = 20


def define_refusal_field(*error_classes: type[ApplicationError]) -> fields.String:
    """The code of the error that an action would get now, or null if the action is available."""
    codes = [error_class.code for error_class in error_classes]
    return fields.String(allow_none=True, validate=validate.OneOf(codes))


class CardSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.String()
    kind = fields.Enum(CardKind, by_value=True)
    design = fields.Enum(CardDesign, by_value=True)
    status = fields.Enum(CardStatus, by_value=True)
    nickname = fields.String(allow_none=True)
    is_main = fields.Boolean()
    balance = fields.Integer()


class CardSummarySchema(CardSchema):
    is_giftable = fields.Boolean()
    auto_topup = fields.Nested(AutoTopupSchema, allow_none=True)


class CardListSchema(ResponseSchema):
    items = fields.List(fields.Nested(CardSummarySchema))
    next_cursor = fields.UUID(allow_none=True)
    remaining_allowance = fields.Integer()


class CardRefusalsSchema(ResponseSchema):
    topup = define_refusal_field(errors.CardClosedError, errors.CardFrozenError)
    set_main = define_refusal_field(errors.CardClosedError, errors.CardFrozenError)
    gift = define_refusal_field(
        errors.CardClosedError,
        errors.CardFrozenError,
        errors.CardNotGiftableError,
        errors.CardBalanceNotGiftableError,
    )
    unfreeze = define_refusal_field(errors.CardClosedError, errors.CardFrozenByOperatorError)
    transfer = define_refusal_field(
        errors.CardClosedError,
        errors.CardFrozenByOperatorError,
        errors.CardNotFrozenError,
        errors.CardEmptyError,
    )
    cash_out = define_refusal_field(
        errors.CardClosedError,
        errors.CardEmptyError,
        errors.CashOutNotEligibleError,
        errors.CardHasOpenOrderError,
    )
    delete = define_refusal_field(
        errors.CardClosedError, errors.CardHasBalanceError, errors.CardHasOpenOrderError
    )


class CashOutProgressSchema(ResponseSchema):
    base_balance = fields.Integer()
    max_balance = fields.Integer()
    remaining_spend = fields.Integer()


class CardDetailSchema(CardSummarySchema):
    refusals = fields.Nested(CardRefusalsSchema)
    cash_out_progress = fields.Nested(CashOutProgressSchema)
    pending_cash_out_amount = fields.Integer()


class CardDesignSchema(ResponseSchema):
    id = fields.Enum(CardDesign, by_value=True)


class TopupRequestSchema(RequestSchema):
    result_type = TopupRequest

    amount = TopupAmount(minimum=MIN_TOPUP_AMOUNT, required=True)
    payment_method_id = PaymentMethodId(required=True)


class CardPurchaseRequestSchema(RequestSchema):
    result_type = CardPurchaseRequest

    design = fields.Enum(CardDesign, by_value=True, required=True)
    amount = TopupAmount(minimum=MIN_NEW_CARD_AMOUNT, required=True)
    payment_method_id = PaymentMethodId(required=True)


class CardRegistrationRequestSchema(RequestSchema):
    number = Digits(min_length=16, max_length=16, required=True)
    pin_hash = fields.String(
        required=True,
        validate=validate.Regexp("^[0-9a-f]{64}$"),
        metadata={"description": 'Lowercase hex SHA-256 of "<16 digits>:<8 digits>".'},
    )
    nickname = Text(max_length=MAX_NICKNAME_LENGTH, allow_none=True)


class CardRenameRequestSchema(RequestSchema):
    nickname = Text(max_length=MAX_NICKNAME_LENGTH, allow_none=True, required=True)


class BalanceTransferRequestSchema(RequestSchema):
    target_card_id = fields.UUID(
        allow_none=True, metadata={"description": "Omitted or null moves the balance to a new mobile card."}
    )


class BankAccountSchema(RequestSchema):
    result_type = BankAccount

    bank_name = Text(min_length=1, max_length=40, required=True)
    account_number = Digits(min_length=8, max_length=20, required=True)
    account_holder = Text(min_length=1, max_length=40, required=True)


class CashOutRequestSchema(RequestSchema):
    bank_account = fields.Nested(BankAccountSchema, required=True)


class CashOutSchema(ResponseSchema):
    id = fields.UUID()
    created_at = fields.AwareDateTime()
    amount = fields.Integer()
    status = fields.Enum(CashOutStatus, by_value=True)
    rejection_reason = fields.String(allow_none=True)
