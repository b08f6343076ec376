from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from hanjan.api.common.schemas import RequestSchema, ResponseSchema

MAX_DAY_COUNT = 93


class CalendarDate(fields.Date):
    """An Asia/Seoul date, in a range where arithmetic on it cannot overflow."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(date(2000, 1, 1), date(2999, 12, 31)), **kwargs)


class RecentDaysQuerySchema(RequestSchema):
    day_count = fields.Integer(
        validate=validate.Range(1, MAX_DAY_COUNT),
        metadata={"description": "The period's length in Asia/Seoul days, today included. Default: 1."},
    )


class SettlementQuerySchema(RequestSchema):
    start_date = CalendarDate(required=True)
    end_date = CalendarDate(required=True)
    store_id = fields.UUID(metadata={"description": "With it, a row per day; without it, a row per store."})

    @validates_schema
    def validate_period(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if not 0 <= (data["end_date"] - data["start_date"]).days < MAX_DAY_COUNT:
            raise ValidationError(f"The period must span 1 to {MAX_DAY_COUNT} days.", "end_date")


class FiguresSchema(ResponseSchema):
    """A refund or cancellation is subtracted on the day that it happens, so a figure can be negative."""

    sales_amount = fields.Integer()
    sale_count = fields.Integer()
    order_count = fields.Integer()
    store_payment_count = fields.Integer()
    card_amount = fields.Integer()
    payment_method_amount = fields.Integer()
    till_amount = fields.Integer()
    coupon_count = fields.Integer()
    discount_amount = fields.Integer()
    refund_count = fields.Integer()
    refund_amount = fields.Integer()
    topup_count = fields.Integer()
    topup_amount = fields.Integer()


class DayFiguresSchema(ResponseSchema):
    day = fields.Date()
    sales_amount = fields.Integer(attribute="figures.sales_amount")
    topup_amount = fields.Integer(attribute="figures.topup_amount")
    coupon_count = fields.Integer(attribute="figures.coupon_count")


class AdminCountsSchema(ResponseSchema):
    store_count = fields.Integer()
    menu_item_count = fields.Integer()
    coupon_template_count = fields.Integer()
    notice_count = fields.Integer()
    level_benefit_count = fields.Integer()
    employee_count = fields.Integer()
    unconfirmed_batch_count = fields.Integer()
    pending_cash_out_count = fields.Integer()
    refused_refund_count = fields.Integer()


class DashboardSchema(ResponseSchema):
    totals = fields.Nested(FiguresSchema)
    previous_sales_amount = fields.Integer(
        metadata={"description": "The sales of the period before, up to the same time of day."}
    )
    days = fields.List(fields.Nested(DayFiguresSchema), metadata={"description": "At least 7, oldest first."})
    outstanding_balance = fields.Integer(metadata={"description": "The sum of all cards' balances."})
    counts = fields.Nested(AdminCountsSchema)


class StoreSalesSchema(ResponseSchema):
    id = fields.UUID(attribute="store_id")
    name = fields.String()
    sales_amount = fields.Integer()
    sale_count = fields.Integer()
