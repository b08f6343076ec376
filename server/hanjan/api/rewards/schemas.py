from marshmallow import fields

from hanjan.api.common.schemas import ResponseSchema
from hanjan.models.rewards import RewardEntryType


class RewardEntrySchema(ResponseSchema):
    id = fields.UUID()
    created_at = fields.DateTime()
    type = fields.Enum(RewardEntryType, by_value=True)
    tam_change = fields.Integer()
    stamp_change = fields.Integer()
    order_id = fields.UUID(allow_none=True)
    store_payment_id = fields.UUID(allow_none=True)
    coupon_id = fields.UUID(allow_none=True)
