import re
import unicodedata
from collections.abc import Callable
from typing import Any, ClassVar

import phonenumbers
from marshmallow import ValidationError, fields, validate

from hanjan.api.common.fields import Integer, Text
from hanjan.api.common.schemas import PageQuerySchema, RequestSchema, ResponseSchema
from hanjan.api.stores.schemas import StoreSchema
from hanjan.models.stores import WEEKDAYS
from hanjan.services.catalog_search import CatalogSearch
from hanjan.services.stores.importing import ImportAction, RowErrorCode

HYPHENATED_PHONE_NUMBER = re.compile(r"0[0-9]{1,3}-[0-9]{3,4}-[0-9]{4}")
IS_CLOCK_TIME = validate.Regexp(
    r"^([01][0-9]|2[0-3]):[0-5][0-9]$", error="Must be a time from 00:00 to 23:59."
)
MIN_DELIVERY_RADIUS_M = 100
MAX_DELIVERY_RADIUS_M = 20_000


class SingleLineText(Text):
    """Required text in which any run of white space, line breaks included, is one space."""

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=max_length, required=True, **kwargs)

    def normalize(self, text: str) -> str:
        return " ".join(text.split())


class StorePhoneNumber(SingleLineText):
    """A Korean phone number in any usual spelling, loaded as 02-123-4567."""

    def normalize(self, text: str) -> str:
        normalized_text = unicodedata.normalize("NFKC", text)
        if HYPHENATED_PHONE_NUMBER.fullmatch(normalized_text):
            return normalized_text
        message = "Not a Korean phone number, such as 02-123-4567."
        try:
            number = phonenumbers.parse(normalized_text, "KR")
        except phonenumbers.NumberParseException as error:
            raise ValidationError(message) from error
        if not phonenumbers.is_valid_number_for_region(number, "KR"):
            raise ValidationError(message)
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)


def validate_delivery_radius(radius_m: int) -> None:
    """A radius of 3 was meant as kilometres."""
    if 0 < radius_m < MIN_DELIVERY_RADIUS_M:
        raise ValidationError(f"Must be 0, or at least {MIN_DELIVERY_RADIUS_M} metres.")


class DailyHoursRequestSchema(RequestSchema):
    open = Text(max_length=5, required=True, validate=IS_CLOCK_TIME)
    close = Text(max_length=5, required=True, validate=IS_CLOCK_TIME)


WeeklyHoursRequestSchema = RequestSchema.from_dict(
    {weekday: fields.Nested(DailyHoursRequestSchema, required=True, allow_none=True) for weekday in WEEKDAYS},
    name="WeeklyHoursRequestSchema",
)


class StoreRequestSchema(RequestSchema):
    """The rules of a store, for the form and the workbook. An omitted field keeps its value or default."""

    name = SingleLineText(max_length=40)
    region = SingleLineText(max_length=20)
    address = SingleLineText(max_length=200)
    phone = StorePhoneNumber(max_length=20)
    # Korea's bounds, which also catch a latitude and longitude that were swapped.
    lat = fields.Float(required=True, validate=validate.Range(33, 39))
    lng = fields.Float(required=True, validate=validate.Range(124, 132))
    hours = fields.Nested(WeeklyHoursRequestSchema, required=True)
    has_drive_thru = fields.Boolean()
    delivery_radius_m = Integer(maximum=MAX_DELIVERY_RADIUS_M, validate=validate_delivery_radius)
    card_excluded = fields.Boolean()
    open = fields.Boolean()
    preparation_seconds_per_unit = Integer(minimum=10, maximum=1_800)


class CatalogSearchQuerySchema(PageQuerySchema):
    result_type: ClassVar[Callable[..., object]] = CatalogSearch

    query = Text(max_length=100)
    is_archived = fields.Boolean()


class AdminStoreSchema(StoreSchema):
    preparation_seconds_per_unit = fields.Integer()
    archived_at = fields.DateTime(allow_none=True)


class StoreExportQuerySchema(RequestSchema):
    language = fields.String(load_default="ko", validate=validate.OneOf(["ko", "en"]))


class StoreImportChangeSchema(ResponseSchema):
    row_number = fields.Integer(attribute="row.row_number")
    name = fields.String()
    action = fields.Enum(ImportAction, by_value=True)
    changed_fields = fields.List(fields.String())


class StoreImportErrorSchema(ResponseSchema):
    row_number = fields.Integer()
    column = fields.String(allow_none=True)
    code = fields.Enum(RowErrorCode, by_value=True)
    value = fields.String()


class StoreImportReportSchema(ResponseSchema):
    create_count = fields.Integer()
    update_count = fields.Integer()
    unchanged_count = fields.Integer()
    changes = fields.List(fields.Nested(StoreImportChangeSchema))
    errors = fields.List(fields.Nested(StoreImportErrorSchema))
    ignored_columns = fields.List(fields.String())
