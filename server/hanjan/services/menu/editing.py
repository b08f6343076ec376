"""The operator's changes to the menu. Replaced images stay stored, since past sales show them."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.menu import SORT_ORDER_STEP, MenuItem
from hanjan.services.audit_log.recording import record_audit_entry, update_with_audit_entry
from hanjan.services.catalog_search import CatalogSearch, search_catalog
from hanjan.services.events import Topic, publish_to_everyone
from hanjan.services.locks import lock_row
from hanjan.services.queries import Page

# Validated values, by the name of the `MenuItem` attribute.
MenuItemValues = Mapping[str, Any]


def search_menu_items(search: CatalogSearch) -> Page[MenuItem]:
    return search_catalog(
        MenuItem, search, MenuItem.name, MenuItem.name_en, MenuItem.category, MenuItem.category_en
    )


def create_menu_item(actor_id: UUID, values: MenuItemValues) -> MenuItem:
    """Without a `sort_order`, the item goes last."""
    item = MenuItem(**values)
    if "sort_order" not in values:
        item.sort_order = (db.session.scalar(select(func.max(MenuItem.sort_order))) or 0) + SORT_ORDER_STEP
    db.session.add(item)
    record_audit_entry(actor_id, "menu_item.create", item.id, **values)
    publish_to_everyone(Topic.MENU)
    return item


def update_menu_item(actor_id: UUID, menu_item_id: UUID, values: MenuItemValues) -> MenuItem:
    item = lock_row(MenuItem, menu_item_id)
    update_with_audit_entry(actor_id, "menu_item.update", item, values)
    publish_to_everyone(Topic.MENU)
    return item


def set_menu_item_archived(actor_id: UUID, menu_item_id: UUID, *, is_archived: bool) -> MenuItem:
    item = lock_row(MenuItem, menu_item_id)
    if is_archived != (item.archived_at is not None):
        item.archived_at = get_current_time() if is_archived else None
        record_audit_entry(actor_id, "menu_item.archive" if is_archived else "menu_item.restore", item.id)
        publish_to_everyone(Topic.MENU)
    return item
