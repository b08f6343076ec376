from collections.abc import Sequence
from typing import Any

from marshmallow import ValidationError, fields, validate

from hanjan.api.common.fields import Integer, MediaUrl, format_media_url
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.api.menu.fields import OptionSelection
from hanjan.models.base import JsonObject
from hanjan.models.menu import MenuItemKind, MenuItemTint
from hanjan.models.sales import NoEarnReason
from hanjan.services.sales.pricing import MAX_LINE_QUANTITY, MAX_UNIT_COUNT, LineRequest


class LineRequestSchema(RequestSchema):
    result_type = LineRequest

    menu_item_id = fields.UUID(required=True)
    quantity = Integer(required=True, minimum=1, maximum=MAX_LINE_QUANTITY)
    options = OptionSelection()


def validate_unit_count(lines: Sequence[LineRequest]) -> None:
    if sum(line.quantity for line in lines) > MAX_UNIT_COUNT:
        raise ValidationError(f"Must hold at most {MAX_UNIT_COUNT} units in all.")


def define_lines_field(**kwargs: Any) -> fields.List[Any]:
    return fields.List(
        fields.Nested(LineRequestSchema),
        validate=[validate.Length(min=1, max=MAX_UNIT_COUNT), validate_unit_count],
        **kwargs,
    )


class SaleLineSchema(ResponseSchema):
    menu_item_id = fields.UUID()
    name = fields.String()
    name_en = fields.String()
    kind = fields.Enum(MenuItemKind, by_value=True)
    earns_reward = fields.Boolean()
    thumbnail_url = MediaUrl(attribute="thumbnailName")
    tint = fields.Enum(MenuItemTint, by_value=True)
    options = fields.Dict(keys=fields.String(), values=fields.String())
    description = fields.String(metadata={"description": "The names of the chosen options."})
    description_en = fields.String()
    unit_price = fields.Integer()
    quantity = fields.Integer()
    amount = fields.Integer()


class SaleLines(fields.List[Any]):
    """A sale's stored lines. They already have `SaleLineSchema`'s keys, so only the URL is computed.

    Dumping them field by field would take most of the time of an order list.
    """

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(fields.Nested(SaleLineSchema), **kwargs)

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> list[JsonObject]:
        return [self.dump_line(line) for line in value]

    def dump_line(self, line: JsonObject) -> JsonObject:
        dumped_line = line.copy()
        dumped_line["thumbnailUrl"] = format_media_url(dumped_line.pop("thumbnailName"))
        return dumped_line


class SaleAmountsSchema(ResponseSchema):
    items = SaleLines()
    subtotal = fields.Integer()
    discount = fields.Integer()
    total = fields.Integer()
    card_amount = fields.Integer()
    external_amount = fields.Integer()
    reward_unit_count = fields.Integer()
    no_earn_reason = fields.Enum(NoEarnReason, by_value=True, allow_none=True)


class SaleSchema(SaleAmountsSchema):
    id = fields.UUID()
    created_at = fields.DateTime()
    store_id = fields.UUID()
    earned_count = fields.Integer(metadata={"description": "The tam, and the stamps, that the sale earned."})
    refunded_at = fields.DateTime(allow_none=True)
