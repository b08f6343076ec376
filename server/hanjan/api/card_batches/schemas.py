from marshmallow import fields

from hanjan.api.common.fields import Integer, Text
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.models.cards import CardDesign
from hanjan.services.card_batches.printing import MAX_CARD_COUNT, CardBatchRequest


class CardBatchRequestSchema(RequestSchema):
    result_type = CardBatchRequest

    name = Text(min_length=1, max_length=40, required=True)
    design = fields.Enum(CardDesign, by_value=True, required=True)
    card_count = Integer(minimum=1, maximum=MAX_CARD_COUNT, required=True)


class CardBatchSchema(ResponseSchema):
    id = fields.UUID()
    created_at = fields.AwareDateTime()
    name = fields.String()
    design = fields.Enum(CardDesign, by_value=True)
    card_count = fields.Integer()
    exported_at = fields.AwareDateTime(allow_none=True)
    confirmed_at = fields.AwareDateTime(allow_none=True)
