from dataclasses import dataclass

from marshmallow import ValidationError, fields, validate, validates_schema

from hanjan.api.common.fields import Integer, Text
from hanjan.api.common.schemas import PageQuerySchema, RequestSchema, ResponseSchema
from hanjan.models.accounts import Level
from hanjan.models.coupons import CouponKind, CouponSource, CouponStatus
from hanjan.services.queries import PageRequest
from hanjan.services.rewards.coupon_templates import TemplateSearch, TemplateTerms
from hanjan.services.rewards.coupons import CouponTab

MAX_NAME_LENGTH = 40
MAX_VALUE = 100_000
MAX_VALID_DAY_COUNT = 365


@dataclass(frozen=True, kw_only=True)
class CouponPageRequest(PageRequest):
    tab: CouponTab = CouponTab.ALL


class CouponQuerySchema(PageQuerySchema):
    result_type = CouponPageRequest

    tab = fields.Enum(
        CouponTab, by_value=True, metadata={"description": "`past` is used, expired or revoked."}
    )


class CouponTermsSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    name_en = fields.String()
    kind = fields.Enum(CouponKind, by_value=True)
    value = fields.Integer(
        metadata={"description": "The discount, or a free drink's cap, where 0 is no cap."}
    )


class CouponSchema(CouponTermsSchema):
    template_id = fields.UUID()
    source = fields.Enum(CouponSource, by_value=True)
    status = fields.Enum(CouponStatus, by_value=True, attribute="current_status")
    barcode = fields.String()
    created_at = fields.DateTime()
    expires_at = fields.DateTime()
    used_at = fields.DateTime(allow_none=True)


class CouponTemplateSchema(CouponTermsSchema):
    valid_day_count = fields.Integer()
    level = fields.Enum(Level, by_value=True, allow_none=True)
    is_stamp_template = fields.Boolean()
    archived_at = fields.DateTime(allow_none=True)


class CouponTemplateQuerySchema(PageQuerySchema):
    result_type = TemplateSearch

    query = Text(max_length=MAX_NAME_LENGTH)
    is_archived = fields.Boolean()


class CouponTemplateRequestSchema(RequestSchema):
    result_type = TemplateTerms

    name = Text(required=True, min_length=1, max_length=MAX_NAME_LENGTH)
    name_en = Text(required=True, min_length=1, max_length=MAX_NAME_LENGTH)
    kind = fields.Enum(CouponKind, by_value=True, required=True)
    value = Integer(required=True, maximum=MAX_VALUE)
    valid_day_count = Integer(required=True, minimum=1, maximum=MAX_VALID_DAY_COUNT)
    level = fields.Enum(
        Level,
        by_value=True,
        allow_none=True,
        validate=validate.NoneOf([Level.BASIC], error="Must be GOLD or VIP."),
    )

    @validates_schema
    def validate_value(self, data: dict[str, object], **_kwargs: object) -> None:
        if data["kind"] is CouponKind.AMOUNT_OFF and data["value"] == 0:
            raise ValidationError("Must be at least 1 for amount_off.", "value")
