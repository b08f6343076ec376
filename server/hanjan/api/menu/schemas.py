from marshmallow import fields, validate

from hanjan.api.common.fields import MediaUrl
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.api.menu.fields import ThumbnailUrl
from hanjan.models.base import list_enum_values
from hanjan.models.menu import Allergen, MenuItemBadge, MenuItemKind, MenuItemTint, OptionControl

# JSON columns hold these enums as plain strings.
IS_ALLERGEN = validate.OneOf(list_enum_values(Allergen))
IS_OPTION_CONTROL = validate.OneOf(list_enum_values(OptionControl))


class MenuImageSchema(ResponseSchema):
    image_name = fields.String(allow_none=True)
    image_url = MediaUrl(attribute="image_name", dump_only=True)
    thumbnail_url = ThumbnailUrl(attribute="image_name", dump_only=True)


class OptionChoiceSchema(MenuImageSchema):
    id = fields.String()
    name = fields.String()
    name_en = fields.String()
    price = fields.Integer()


class OptionConditionSchema(ResponseSchema):
    group_id = fields.String()
    choice_id = fields.String()


class OptionGroupSchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    name_en = fields.String()
    control = fields.String(validate=IS_OPTION_CONTROL)
    default_choice_id = fields.String()
    choices = fields.List(fields.Nested(OptionChoiceSchema))
    condition = fields.Nested(OptionConditionSchema, allow_none=True)


class MenuItemSummarySchema(MenuImageSchema):
    """What a card or a row of a list shows."""

    id = fields.UUID()
    name = fields.String()
    name_en = fields.String()
    price = fields.Integer()
    badge = fields.Enum(MenuItemBadge, by_value=True, allow_none=True)
    tint = fields.Enum(MenuItemTint, by_value=True)


class MenuItemDetailsSchema(MenuItemSummarySchema):
    description = fields.String()
    description_en = fields.String()
    category = fields.String()
    category_en = fields.String()
    kind = fields.Enum(MenuItemKind, by_value=True)
    earns_reward = fields.Boolean()
    options = fields.List(fields.Nested(OptionGroupSchema))
    allergens = fields.List(fields.String(validate=IS_ALLERGEN))
    calories = fields.Integer(allow_none=True)
    caffeine_mg = fields.Integer(allow_none=True)


class MenuItemSchema(MenuItemDetailsSchema):
    sold_out_store_ids = fields.List(fields.UUID())


class MenuSchema(ResponseSchema):
    items = fields.List(fields.Nested(MenuItemSchema))


class MenuQuerySchema(RequestSchema):
    include_sold_out = fields.Boolean(
        load_default=True,
        metadata={
            "description": "False leaves `soldOutStoreIds` empty, so that the ETag outlasts sold-out "
            "changes. `GET /stores/{store_id}` has the sold-out items of one store."
        },
    )


class SoldOutRequestSchema(RequestSchema):
    is_sold_out = fields.Boolean(required=True)
