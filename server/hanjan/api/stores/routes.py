from http import HTTPStatus
from uuid import UUID

from flask import Response

from hanjan.api.common.access import allow_anonymous
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.cached_body import (
    CachedBody,
    cache_latest_version,
    create_conditional_response,
    serialize_body,
)
from hanjan.api.stores.schemas import StoreListQuerySchema, StoreListSchema, StoreSchema, StoreStateSchema
from hanjan.models.base import JsonObject
from hanjan.services.stores.distance import calculate_distance_m
from hanjan.services.stores.queries import StoreState, get_store_state, get_stores_version, list_active_stores

blueprint = Blueprint("stores", __name__)


@blueprint.get("/stores")
@allow_anonymous
@blueprint.arguments(StoreListQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, StoreListSchema)
@blueprint.alt_response(HTTPStatus.NOT_MODIFIED, description="`If-None-Match` has the current ETag.")
def list_stores(lat: float | None = None, lng: float | None = None) -> Response:
    """List all stores: nearest first given `lat` and `lng`, otherwise by region and name."""
    version = get_stores_version()
    if lat is None or lng is None:
        return create_conditional_response(serialize_stores(version))
    stores = sorted(
        dump_stores(version), key=lambda store: calculate_distance_m(lat, lng, store["lat"], store["lng"])
    )
    return create_conditional_response(serialize_body({"items": stores}))


@blueprint.get("/stores/<uuid:store_id>")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, StoreStateSchema)
def get_store(store_id: UUID) -> StoreState:
    """Get a store with its pause and its sold-out items."""
    return get_store_state(store_id)


@cache_latest_version
def dump_stores(_version: int) -> list[JsonObject]:
    schema = StoreSchema()
    return [schema.dump(store) for store in list_active_stores()]


@cache_latest_version
def serialize_stores(version: int) -> CachedBody:
    return serialize_body({"items": dump_stores(version)})
