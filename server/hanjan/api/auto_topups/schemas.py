from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from hanjan.api.common.fields import PaymentMethodId, TopupAmount
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.models.auto_topups import AutoTopupMode
from hanjan.services.auto_topups.settings import AutoTopupRequest
from hanjan.services.cards.limits import MAX_TOPUP_AMOUNT, MIN_TOPUP_AMOUNT


class AutoTopupSchema(ResponseSchema):
    id = fields.UUID()
    card_id = fields.UUID()
    mode = fields.Enum(AutoTopupMode, by_value=True)
    threshold = fields.Integer(allow_none=True)
    amount = fields.Integer()
    day_of_month = fields.Integer(allow_none=True)
    next_run_date = fields.Date(allow_none=True)
    payment_method_id = fields.String(allow_none=True)
    enabled = fields.Boolean()
    last_run_at = fields.AwareDateTime(allow_none=True)
    fail_count = fields.Integer()


class AutoTopupRequestSchema(RequestSchema):
    result_type = AutoTopupRequest

    mode = fields.Enum(AutoTopupMode, by_value=True, required=True)
    threshold = TopupAmount(minimum=MIN_TOPUP_AMOUNT, maximum=MAX_TOPUP_AMOUNT, allow_none=True)
    amount = TopupAmount(minimum=MIN_TOPUP_AMOUNT, maximum=MAX_TOPUP_AMOUNT, required=True)
    payment_method_id = PaymentMethodId(required=True)
    enabled = fields.Boolean(required=True)

    @validates_schema
    def validate_threshold(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if data["mode"] is AutoTopupMode.THRESHOLD and data.get("threshold") is None:
            raise ValidationError("Required in threshold mode.", "threshold")
