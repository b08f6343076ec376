from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from hanjan.api.common.fields import Integer, MobileNumber, PaymentMethodId, Text
from hanjan.api.common.schemas import PageQuerySchema, RequestSchema
from hanjan.api.orders.fields import Plate
from hanjan.api.sales.schemas import define_lines_field
from hanjan.models.orders import OrderMode, OrderStatus
from hanjan.models.sales import REFUND_PERIOD
from hanjan.services.orders.board import BoardHistoryRequest, StatusChange
from hanjan.services.orders.checkout import OrderRequest

MAX_NOTE_LENGTH = 100
MAX_ADDRESS_LENGTH = 200
MAX_REASON_LENGTH = 100
LATITUDE_RANGE = validate.Range(-90, 90)
LONGITUDE_RANGE = validate.Range(-180, 180)
REQUIRED_FIELDS_BY_MODE = {
    OrderMode.PICKUP: (),
    OrderMode.DRIVE: ("plate",),
    OrderMode.DELIVERY: ("delivery_address", "lat", "lng"),
}


class OrderQuoteRequestSchema(RequestSchema):
    result_type = OrderRequest

    store_id = fields.UUID(required=True)
    mode = fields.Enum(OrderMode, by_value=True, required=True)
    items = define_lines_field(required=True)
    card_id = fields.UUID(allow_none=True)
    payment_method_id = PaymentMethodId(allow_none=True)
    card_amount = Integer(
        allow_none=True, metadata={"description": "The card's share of a split. Default: all that it holds."}
    )
    coupon_id = fields.UUID(allow_none=True)
    note = Text(max_length=MAX_NOTE_LENGTH, allow_none=True)
    plate = Plate(allow_none=True)
    delivery_address = Text(min_length=1, max_length=MAX_ADDRESS_LENGTH, allow_none=True)
    lat = fields.Float(validate=LATITUDE_RANGE, allow_none=True)
    lng = fields.Float(validate=LONGITUDE_RANGE, allow_none=True)
    contact_phone = MobileNumber(allow_none=True)

    @validates_schema
    def validate_split(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if data.get("card_amount") and not data.get("card_id"):
            raise ValidationError("Requires cardId.", "card_amount")


class OrderRequestSchema(OrderQuoteRequestSchema):
    expected_total = Integer(required=True)

    @validates_schema
    def validate_pay_source(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if not (data.get("card_id") or data.get("payment_method_id")):
            raise ValidationError("Requires cardId, paymentMethodId or both.", "card_id")

    @validates_schema
    def validate_mode_details(self, data: dict[str, Any], **_kwargs: Any) -> None:
        for field_name in REQUIRED_FIELDS_BY_MODE[data["mode"]]:
            if data.get(field_name) is None:
                raise ValidationError(f"Required for mode {data['mode']}.", field_name)


class SavedPlateRequestSchema(RequestSchema):
    plate = Plate(required=True)


class SavedAddressRequestSchema(RequestSchema):
    address = Text(required=True, min_length=1, max_length=MAX_ADDRESS_LENGTH)
    lat = fields.Float(required=True, validate=LATITUDE_RANGE)
    lng = fields.Float(required=True, validate=LONGITUDE_RANGE)


class OrderStatusRequestSchema(RequestSchema):
    result_type = StatusChange

    status = fields.Enum(OrderStatus, by_value=True, required=True)
    reason = Text(max_length=MAX_REASON_LENGTH, allow_none=True)

    @validates_schema
    def validate_reason(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if data["status"] is OrderStatus.REJECTED and not data.get("reason"):
            raise ValidationError("Required for status rejected.", "reason")


class BoardHistoryQuerySchema(PageQuerySchema):
    result_type = BoardHistoryRequest

    days = fields.Integer(
        validate=validate.Range(1, REFUND_PERIOD.days + 1),
        metadata={"description": "The number of calendar days, today included. Default: 1."},
    )
