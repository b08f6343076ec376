from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from hanjan.api.common.fields import Integer, Text
from hanjan.api.common.schemas import RequestSchema
from hanjan.api.menu.fields import MAX_OPTION_GROUPS, OptionId
from hanjan.api.menu.schemas import IS_ALLERGEN, IS_OPTION_CONTROL, MenuItemDetailsSchema
from hanjan.models.menu import Allergen, MenuItemBadge, MenuItemKind, MenuItemTint, OptionGroup
from hanjan.services.images import STORED_NAME_PATTERN

MAX_ITEM_PRICE = 500_000
MAX_CHOICE_PRICE = 100_000
MAX_CHOICES = 12


def define_name_field(max_length: int = 40) -> Text:
    return Text(min_length=1, max_length=max_length, required=True)


def define_image_name_field(**kwargs: Any) -> Text:
    """A name that `POST /admin/menu-images` returned."""
    is_stored_name = validate.Regexp(f"^{STORED_NAME_PATTERN.pattern}$")
    return Text(max_length=80, allow_none=True, validate=is_stored_name, **kwargs)


def require_unique_ids(entries: list[dict[str, Any]]) -> None:
    if len({entry["id"] for entry in entries}) < len(entries):
        raise ValidationError("Each id must occur once.")


def validate_conditions(groups: list[OptionGroup]) -> None:
    """Options are resolved in order, so a condition can only name a choice of an earlier group."""
    earlier_choices: set[tuple[str, str]] = set()
    for group in groups:
        condition = group["condition"]
        if condition and (condition["group_id"], condition["choice_id"]) not in earlier_choices:
            raise ValidationError(f"The condition of {group['id']!r} must name a choice of an earlier group.")
        earlier_choices.update((group["id"], choice["id"]) for choice in group["choices"])


class OptionChoiceRequestSchema(RequestSchema):
    id = OptionId(required=True)
    name = define_name_field()
    name_en = define_name_field()
    price = Integer(maximum=MAX_CHOICE_PRICE, required=True)
    image_name = define_image_name_field(load_default=None)


class OptionConditionRequestSchema(RequestSchema):
    group_id = OptionId(required=True)
    choice_id = OptionId(required=True)


class OptionGroupRequestSchema(RequestSchema):
    id = OptionId(required=True)
    name = define_name_field()
    name_en = define_name_field()
    control = fields.String(required=True, validate=IS_OPTION_CONTROL)
    default_choice_id = OptionId(required=True)
    choices = fields.List(
        fields.Nested(OptionChoiceRequestSchema),
        required=True,
        validate=[validate.Length(2, MAX_CHOICES), require_unique_ids],
    )
    condition = fields.Nested(OptionConditionRequestSchema, load_default=None)

    @validates_schema
    def require_default_among_choices(self, group: OptionGroup, **_kwargs: Any) -> None:
        if all(choice["id"] != group["default_choice_id"] for choice in group["choices"]):
            raise ValidationError("Must be the id of one of the choices.", "defaultChoiceId")


class MenuItemRequestSchema(RequestSchema):
    """An omitted field keeps its value or default."""

    name = define_name_field()
    name_en = define_name_field(60)
    description = Text(max_length=200)
    description_en = Text(max_length=300)
    category = define_name_field(20)
    category_en = define_name_field(30)
    kind = fields.Enum(MenuItemKind, by_value=True, required=True)
    price = Integer(maximum=MAX_ITEM_PRICE, required=True)
    earns_reward = fields.Boolean(required=True)
    options = fields.List(
        fields.Nested(OptionGroupRequestSchema),
        validate=[validate.Length(max=MAX_OPTION_GROUPS), require_unique_ids, validate_conditions],
    )
    badge = fields.Enum(MenuItemBadge, by_value=True, allow_none=True)
    image_name = define_image_name_field()
    tint = fields.Enum(MenuItemTint, by_value=True)
    allergens = fields.List(fields.String(validate=IS_ALLERGEN), validate=validate.Length(max=len(Allergen)))
    calories = Integer(maximum=5_000, allow_none=True)
    caffeine_mg = Integer(maximum=2_000, allow_none=True)
    sort_order = Integer(maximum=1_000_000)


class AdminMenuItemSchema(MenuItemDetailsSchema):
    sort_order = fields.Integer()
    archived_at = fields.DateTime(allow_none=True)
