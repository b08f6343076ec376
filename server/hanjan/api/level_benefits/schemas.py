from marshmallow import fields

from hanjan.api.common.fields import Text
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.models.accounts import Level
from hanjan.services.notices.editing import LevelBenefitInput


class LevelBenefitSchema(ResponseSchema):
    id = fields.UUID()
    level = fields.Enum(Level, by_value=True)
    text = fields.String()
    text_en = fields.String()


class LevelBenefitInputSchema(RequestSchema):
    result_type = LevelBenefitInput

    level = fields.Enum(Level, by_value=True, required=True)
    text = Text(required=True, min_length=1, max_length=200)
    text_en = Text(required=True, min_length=1, max_length=200)
