from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.models.accounts import Level
from hanjan.models.coupon_events import CouponEventAudience, CouponEventStatus
from hanjan.models.coupons import CouponKind
from hanjan.services.coupon_events.issuing import CouponEventRequest

AUDIENCE_FIELD_NAMES = {CouponEventAudience.LEVEL: "level", CouponEventAudience.MEMBER: "user_id"}


class CouponEventRequestSchema(RequestSchema):
    result_type = CouponEventRequest

    template_id = fields.UUID(required=True)
    audience = fields.Enum(CouponEventAudience, by_value=True, required=True)
    level = fields.Enum(Level, by_value=True)
    user_id = fields.UUID()

    @validates_schema
    def validate_audience(self, data: dict[str, Any], **_kwargs: Any) -> None:
        for audience, field_name in AUDIENCE_FIELD_NAMES.items():
            if (field_name in data) != (data["audience"] is audience):
                raise ValidationError(f"Required exactly when audience is {audience}.", field_name)


class AudienceQuerySchema(RequestSchema):
    level = fields.Enum(Level, by_value=True)


class AudienceSizeSchema(ResponseSchema):
    recipient_count = fields.Integer()


class CouponEventSchema(ResponseSchema):
    id = fields.UUID()
    created_at = fields.AwareDateTime()
    name = fields.String()
    name_en = fields.String()
    kind = fields.Enum(CouponKind, by_value=True)
    value = fields.Integer()
    audience = fields.Enum(CouponEventAudience, by_value=True)
    level = fields.Enum(Level, by_value=True, allow_none=True)
    member_nickname = fields.String(attribute="user.nickname", allow_none=True, dump_default=None)
    recipient_count = fields.Integer()
    issued_count = fields.Integer()
    status = fields.Enum(CouponEventStatus, by_value=True)
