from http import HTTPStatus
from uuid import UUID

from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import define_page_schema
from hanjan.api.stores.admin_schemas import AdminStoreSchema, CatalogSearchQuerySchema, StoreRequestSchema
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.stores import Store
from hanjan.services.catalog_search import CatalogSearch
from hanjan.services.queries import Page, get_row
from hanjan.services.stores import editing

blueprint = Blueprint("admin_stores", __name__)


@blueprint.get("/admin/stores")
@require_role(Role.OPERATOR)
@blueprint.arguments(CatalogSearchQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(AdminStoreSchema))
def list_admin_stores(search: CatalogSearch) -> Page[Store]:
    """Search the stores, or the archived ones."""
    return editing.search_stores(search)


@blueprint.post("/admin/stores")
@require_role(Role.OPERATOR)
@blueprint.arguments(StoreRequestSchema)
@blueprint.response(HTTPStatus.CREATED, AdminStoreSchema)
def create_store(values: editing.StoreValues) -> Store:
    """Create a store."""
    store = editing.create_store(get_current_user().id, values)
    db.session.commit()
    return store


@blueprint.get("/admin/stores/<uuid:store_id>")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, AdminStoreSchema)
def get_admin_store(store_id: UUID) -> Store:
    """Get a store, archived or not."""
    return get_row(Store, store_id)


@blueprint.put("/admin/stores/<uuid:store_id>")
@require_role(Role.OPERATOR)
@blueprint.arguments(StoreRequestSchema)
@blueprint.response(HTTPStatus.OK, AdminStoreSchema)
def update_store(values: editing.StoreValues, store_id: UUID) -> Store:
    """Edit a store."""
    store = editing.update_store(get_current_user().id, store_id, values)
    db.session.commit()
    return store


@blueprint.post("/admin/stores/<uuid:store_id>/archive")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, AdminStoreSchema)
def archive_store(store_id: UUID) -> Store:
    """Hide a store from members, keeping its history."""
    store = editing.set_store_archived(get_current_user().id, store_id, is_archived=True)
    db.session.commit()
    return store


@blueprint.post("/admin/stores/<uuid:store_id>/restore")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, AdminStoreSchema)
def restore_store(store_id: UUID) -> Store:
    """Show an archived store to members again."""
    store = editing.set_store_archived(get_current_user().id, store_id, is_archived=False)
    db.session.commit()
    return store
