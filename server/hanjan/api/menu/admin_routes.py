from http import HTTPStatus
from uuid import UUID

from werkzeug.datastructures import FileStorage

from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import define_page_schema
from hanjan.api.media.uploads import PhotoUploadSchema, allow_upload
from hanjan.api.menu.admin_schemas import AdminMenuItemSchema, MenuItemRequestSchema
from hanjan.api.menu.schemas import MenuImageSchema
from hanjan.api.stores.admin_schemas import CatalogSearchQuerySchema
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.menu import MenuItem
from hanjan.services.catalog_search import CatalogSearch
from hanjan.services.images import MAX_IMAGE_BYTES
from hanjan.services.menu import editing
from hanjan.services.menu.images import store_menu_image
from hanjan.services.queries import Page, get_row

blueprint = Blueprint("admin_menu", __name__)


@blueprint.get("/admin/menu-items")
@require_role(Role.OPERATOR)
@blueprint.arguments(CatalogSearchQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(AdminMenuItemSchema))
def list_admin_menu_items(search: CatalogSearch) -> Page[MenuItem]:
    """Search the menu items, or the archived ones."""
    return editing.search_menu_items(search)


@blueprint.post("/admin/menu-items")
@require_role(Role.OPERATOR)
@blueprint.arguments(MenuItemRequestSchema)
@blueprint.response(HTTPStatus.CREATED, AdminMenuItemSchema)
def create_menu_item(values: editing.MenuItemValues) -> MenuItem:
    """Create a menu item."""
    item = editing.create_menu_item(get_current_user().id, values)
    db.session.commit()
    return item


@blueprint.get("/admin/menu-items/<uuid:menu_item_id>")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, AdminMenuItemSchema)
def get_admin_menu_item(menu_item_id: UUID) -> MenuItem:
    """Get a menu item, archived or not."""
    return get_row(MenuItem, menu_item_id)


@blueprint.put("/admin/menu-items/<uuid:menu_item_id>")
@require_role(Role.OPERATOR)
@blueprint.arguments(MenuItemRequestSchema)
@blueprint.response(HTTPStatus.OK, AdminMenuItemSchema)
def update_menu_item(values: editing.MenuItemValues, menu_item_id: UUID) -> MenuItem:
    """Edit a menu item."""
    item = editing.update_menu_item(get_current_user().id, menu_item_id, values)
    db.session.commit()
    return item


@blueprint.post("/admin/menu-items/<uuid:menu_item_id>/archive")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, AdminMenuItemSchema)
def archive_menu_item(menu_item_id: UUID) -> MenuItem:
    """Hide a menu item from members, keeping its history."""
    item = editing.set_menu_item_archived(get_current_user().id, menu_item_id, is_archived=True)
    db.session.commit()
    return item


@blueprint.post("/admin/menu-items/<uuid:menu_item_id>/restore")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, AdminMenuItemSchema)
def restore_menu_item(menu_item_id: UUID) -> MenuItem:
    """Show an archived menu item to members again."""
    item = editing.set_menu_item_archived(get_current_user().id, menu_item_id, is_archived=False)
    db.session.commit()
    return item


@blueprint.post("/admin/menu-images")
@require_role(Role.OPERATOR)
@allow_upload(MAX_IMAGE_BYTES)
@blueprint.arguments(PhotoUploadSchema, location="files", as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, MenuImageSchema)
def upload_menu_image(photo: FileStorage) -> dict[str, str]:
    """Store a photo. It shows once a menu item or an option choice is saved with its `imageName`."""
    return {"image_name": store_menu_image(photo.stream)}
