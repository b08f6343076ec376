from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from hanjan.api.common.fields import Integer
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.models.stores import WEEKDAYS

MAX_PAUSE_MINUTES = 240


class DailyHoursSchema(ResponseSchema):
    open = fields.String()
    close = fields.String(metadata={"description": "At or before `open`, it falls on the next day."})


WeeklyHoursSchema = ResponseSchema.from_dict(
    {weekday: fields.Nested(DailyHoursSchema, allow_none=True) for weekday in WEEKDAYS},
    name="WeeklyHoursSchema",
)


class StoreSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    region = fields.String()
    address = fields.String()
    phone = fields.String()
    lat = fields.Float()
    lng = fields.Float()
    hours = fields.Nested(WeeklyHoursSchema)
    has_drive_thru = fields.Boolean()
    delivery_radius_m = fields.Integer()
    card_excluded = fields.Boolean()
    open = fields.Boolean()


class StoreListSchema(ResponseSchema):
    items = fields.List(fields.Nested(StoreSchema))


class StoreStateSchema(ResponseSchema):
    """A store with what changes through the day, which the cached store list leaves out."""

    store = fields.Nested(StoreSchema)
    is_taking_orders = fields.Boolean()
    paused_until = fields.DateTime(allow_none=True)
    sold_out_item_ids = fields.List(fields.UUID())


class StoreListQuerySchema(RequestSchema):
    lat = fields.Float(validate=validate.Range(-90, 90))
    lng = fields.Float(validate=validate.Range(-180, 180))

    @validates_schema
    def require_both_coordinates(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if len(data) == 1:
            raise ValidationError("Send both lat and lng, or neither.", "lng" if "lat" in data else "lat")


class CardAcceptanceRequestSchema(RequestSchema):
    card_excluded = fields.Boolean(required=True)


class PauseRequestSchema(RequestSchema):
    minutes = Integer(minimum=1, maximum=MAX_PAUSE_MINUTES, required=True)
