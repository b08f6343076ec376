from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from hanjan.api.common.fields import MobileNumber, PaymentMethodId, Text, TopupAmount
from hanjan.api.common.schemas import CamelCaseSchema, ResponseSchema
from hanjan.casing import to_camel_case
from hanjan.models.cards import CardDesign
from hanjan.models.gifts import GiftStatus
from hanjan.services.cards.limits import MIN_NEW_CARD_AMOUNT
from hanjan.services.gifts.claim_codes import get_claim_url
from hanjan.services.gifts.queries import GiftViewer
from hanjan.services.gifts.sending import MAX_MESSAGE_LENGTH, CardGiftRequest, GiftPurchaseRequest

PURCHASE_FIELD_NAMES = ("design", "amount", "payment_method_id")


class GiftRequestSchema(CamelCaseSchema):
    recipient_phone = MobileNumber(required=True)
    message = Text(max_length=MAX_MESSAGE_LENGTH)
    card_id = fields.UUID(metadata={"description": "Replaces design, amount and paymentMethodId."})
    design = fields.Enum(CardDesign, by_value=True)
    amount = TopupAmount(minimum=MIN_NEW_CARD_AMOUNT)
    payment_method_id = PaymentMethodId()

    @validates_schema
    def validate_pay_source(self, data: dict[str, Any], **_kwargs: Any) -> None:
        has_card = "card_id" in data
        message = "Not allowed with cardId." if has_card else "Required without cardId."
        errors = {
            to_camel_case(name): [message] for name in PURCHASE_FIELD_NAMES if (name in data) == has_card
        }
        if errors:
            raise ValidationError(errors)

    @post_load
    def create_request(self, data: dict[str, Any], **_kwargs: Any) -> CardGiftRequest | GiftPurchaseRequest:
        return CardGiftRequest(**data) if "card_id" in data else GiftPurchaseRequest(**data)


class GiftSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(GiftStatus, by_value=True, attribute="current_status")
    is_cancelled = fields.Boolean()
    card_id = fields.UUID()
    design = fields.Enum(CardDesign, by_value=True)
    amount = fields.Integer()
    message = fields.String()
    sender_nickname = fields.String(attribute="sender.nickname")
    recipient_phone = fields.String(allow_none=True)
    claim_code = fields.String()
    claim_url = fields.Function(lambda gift: get_claim_url(gift.claim_code), metadata={"type": "string"})
    created_at = fields.DateTime()
    expires_at = fields.DateTime()
    resolved_at = fields.DateTime(allow_none=True)


class GiftPreviewSchema(ResponseSchema):
    viewer = fields.Enum(GiftViewer, by_value=True)
    status = fields.Enum(GiftStatus, by_value=True)
    is_cancelled = fields.Boolean()
    design = fields.Enum(CardDesign, by_value=True)
    recipient_phone_last4 = fields.String(allow_none=True)
    gift = fields.Nested(GiftSchema, allow_none=True, metadata={"description": "Null for viewer `other`."})
