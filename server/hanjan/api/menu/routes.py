from http import HTTPStatus

from flask import Response

from hanjan.api.common.access import allow_anonymous
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.cached_body import (
    CachedBody,
    cache_latest_version,
    create_conditional_response,
    serialize_body,
)
from hanjan.api.menu.schemas import MenuItemDetailsSchema, MenuQuerySchema, MenuSchema
from hanjan.models.base import JsonObject
from hanjan.services.menu.queries import (
    MenuVersion,
    get_menu_version,
    group_sold_out_store_ids,
    list_menu_items,
)

blueprint = Blueprint("menu", __name__)


@blueprint.get("/menu")
@allow_anonymous
@blueprint.arguments(MenuQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, MenuSchema)
@blueprint.alt_response(HTTPStatus.NOT_MODIFIED, description="`If-None-Match` has the current ETag.")
def get_menu(include_sold_out: bool) -> Response:
    """List the whole menu, in display order."""
    version = get_menu_version()
    body = serialize_menu_with_sold_out(version) if include_sold_out else serialize_menu(version.items)
    return create_conditional_response(body)


@cache_latest_version
def dump_menu_items(_items_version: int) -> list[JsonObject]:
    schema = MenuItemDetailsSchema()
    return [schema.dump(item) for item in list_menu_items()]


@cache_latest_version
def serialize_menu(items_version: int) -> CachedBody:
    items = [item | {"soldOutStoreIds": ()} for item in dump_menu_items(items_version)]
    return serialize_body({"items": items})


@cache_latest_version
def serialize_menu_with_sold_out(version: MenuVersion) -> CachedBody:
    store_ids = group_sold_out_store_ids()
    items = [
        item | {"soldOutStoreIds": store_ids.get(item["id"], [])} for item in dump_menu_items(version.items)
    ]
    return serialize_body({"items": items})
