from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from hanjan.api.common.fields import Digits, Integer, TopupAmount
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.api.coupons.schemas import CouponSchema
from hanjan.api.sales.schemas import SaleLines, SaleSchema, define_lines_field
from hanjan.models.accounts import Level
from hanjan.models.cards import CardDesign, CardKind
from hanjan.models.sales import NoEarnReason
from hanjan.services.cards.limits import MIN_TOPUP_AMOUNT
from hanjan.services.point_of_sale.payments import MAX_SALE_AMOUNT, StorePaymentRequest
from hanjan.services.point_of_sale.receipts import ReceiptKind
from hanjan.services.point_of_sale.topups import StoreTopupRequest
from hanjan.services.sales.pricing import MAX_UNIT_COUNT


class Barcode(Digits):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=40, **kwargs)


class ScanRequestSchema(RequestSchema):
    barcode = Barcode(required=True)


class StorePaymentRequestSchema(RequestSchema):
    result_type = StorePaymentRequest

    barcode = Barcode(metadata={"description": "Optional when a coupon is redeemed alone."})
    coupon_barcode = Barcode()
    items = define_lines_field()
    amount = Integer(minimum=1, maximum=MAX_SALE_AMOUNT, metadata={"description": "Replaces `items`."})
    reward_unit_count = Integer(maximum=MAX_UNIT_COUNT, metadata={"description": "Only with `amount`."})
    external_amount = Integer(metadata={"description": "The part that the store's own till takes."})

    @validates_schema
    def validate_contents(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if ("items" in data) == ("amount" in data):
            raise ValidationError("Give exactly one of items and amount.", "items")
        if "items" in data and "reward_unit_count" in data:
            raise ValidationError("Not allowed with items.", "rewardUnitCount")


class StoreTopupRequestSchema(RequestSchema):
    result_type = StoreTopupRequest

    barcode = Barcode(required=True)
    amount = TopupAmount(minimum=MIN_TOPUP_AMOUNT, required=True)


class PaymentBarcodeSchema(ResponseSchema):
    barcode = fields.String(metadata={"description": "The 16-digit card number and a 6-digit code."})
    expires_in_seconds = fields.Integer()


class ReceiptCardSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(CardKind, by_value=True)
    design = fields.Enum(CardDesign, by_value=True)
    last4 = fields.Function(lambda card: card.number[-4:], metadata={"type": "string"})


class ScannedCardSchema(ReceiptCardSchema):
    balance = fields.Integer()


class ScannedMemberSchema(ResponseSchema):
    nickname = fields.String()
    level = fields.Enum(Level, by_value=True)


class ScanSchema(ResponseSchema):
    member = fields.Nested(ScannedMemberSchema, allow_none=True)
    card = fields.Nested(ScannedCardSchema, allow_none=True)
    is_unsold_card = fields.Boolean()
    remaining_allowance = fields.Integer(allow_none=True)
    coupon = fields.Nested(CouponSchema, allow_none=True)


class StorePaymentQuoteSchema(ResponseSchema):
    items = SaleLines(attribute="price.items")
    subtotal = fields.Integer(attribute="price.subtotal")
    discount = fields.Integer(attribute="price.discount")
    total = fields.Integer(attribute="price.total")
    reward_unit_count = fields.Integer(attribute="price.reward_unit_count")
    card_amount = fields.Integer()
    external_amount = fields.Integer()
    shortfall = fields.Integer(metadata={"description": "How much `cardAmount` exceeds the balance."})
    no_earn_reason = fields.Enum(NoEarnReason, by_value=True, allow_none=True)


class ReceiptSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(ReceiptKind, by_value=True)
    created_at = fields.DateTime()
    store_id = fields.UUID(attribute="store.id")
    store_name = fields.String(attribute="store.name")
    card = fields.Nested(ReceiptCardSchema, allow_none=True)
    amount = fields.Integer(metadata={"description": "A payment's total, or the amount of a top-up."})
    balance_after = fields.Integer(allow_none=True)
    sale = fields.Nested(SaleSchema, allow_none=True, metadata={"description": "Null for a top-up."})
    reversed_at = fields.DateTime(allow_none=True, metadata={"description": "Refunded or cancelled."})
    is_reversible = fields.Boolean()
