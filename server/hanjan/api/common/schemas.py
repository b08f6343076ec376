"""Base schemas. One schema both validates or dumps a body and describes it in the OpenAPI file."""

from collections.abc import Callable
from functools import cache
from typing import Any, ClassVar

from marshmallow import Schema, fields, post_load, validate
from sqlalchemy import Row

from hanjan.casing import to_camel_case
from hanjan.services.queries import PageRequest

MAX_PAGE_SIZE = 100
# orjson writes these fields' values as marshmallow would.
PLAIN_FIELDS = {fields.String, fields.Integer, fields.Float, fields.UUID, fields.DateTime, fields.Enum}


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)


class RequestSchema(CamelCaseSchema):
    """Loads into `result_type`, usually the dataclass that the service takes."""

    result_type: ClassVar[Callable[..., object]] = dict

    @post_load
    def create_result(self, data: dict[str, Any], **_kwargs: Any) -> object:
        return type(self).result_type(**data)


class ResponseSchema(CamelCaseSchema):
    """Every field is present in the response; one that can be null has `allow_none=True`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Pass a database row's plain columns to orjson as they are, without a call per field."""
        if not isinstance(obj, Row):
            return super().dump(obj, many=many)
        return {
            field.data_key: getattr(obj, name) if type(field) in PLAIN_FIELDS else field.serialize(name, obj)
            for name, field in self.dump_fields.items()
        }

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """Read a plain attribute directly. marshmallow's general lookup takes several times as long."""
        if "." in attr or isinstance(obj, dict):
            return super().get_attribute(obj, attr, default)
        return getattr(obj, attr, default)


class PageQuerySchema(RequestSchema):
    result_type: ClassVar[Callable[..., object]] = PageRequest

    cursor = fields.UUID()
    limit = fields.Integer(validate=validate.Range(1, MAX_PAGE_SIZE))


@cache
def define_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the schema of a `Page` of `item_schema`: `CardSchema` gives `CardPageSchema`."""
    return ResponseSchema.from_dict(
        {"items": fields.List(fields.Nested(item_schema)), "next_cursor": fields.UUID(allow_none=True)},
        name=f"{item_schema.__name__.removesuffix('Schema')}PageSchema",
    )
