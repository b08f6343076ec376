from marshmallow import fields

from hanjan.api.common.fields import MobileNumber, PaymentMethodId, Text, TopupAmount
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.casing import to_camel_case
from hanjan.models.cards import CardDesign
from hanjan.models.gifts import GiftStatus
from hanjan.services.cards.limits import MIN_NEW_CARD_AMOUNT
from hanjan.services.gifts.claim_codes import get_claim_url
from hanjan.services.gifts.queries import GiftViewer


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
