"""The operator's changes to stores."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from hanjan.clock import get_current_time
from hanjan.errors.stores import StoreNameInUseError
from hanjan.extensions import db
from hanjan.models.stores import Store
from hanjan.services.audit_log.recording import record_audit_entry, update_with_audit_entry
from hanjan.services.catalog_search import CatalogSearch, search_catalog
from hanjan.services.events import Topic, publish_to_everyone
from hanjan.services.locks import lock_row
from hanjan.services.queries import Page

# Validated values, by the name of the `Store` attribute.
StoreValues = Mapping[str, Any]


def search_stores(search: CatalogSearch) -> Page[Store]:
    return search_catalog(Store, search, Store.name, Store.region, Store.address)


def create_store(actor_id: UUID, values: StoreValues) -> Store:
    with change_stores():
        return add_store(actor_id, values)


def update_store(actor_id: UUID, store_id: UUID, values: StoreValues) -> Store:
    store = lock_row(Store, store_id)
    with change_stores():
        update_with_audit_entry(actor_id, "store.update", store, values)
    return store


def set_store_archived(actor_id: UUID, store_id: UUID, *, is_archived: bool) -> Store:
    """An archived store takes no new orders; its staff can still finish the open ones."""
    store = lock_row(Store, store_id)
    if is_archived != (store.archived_at is not None):
        with change_stores():
            store.archived_at = get_current_time() if is_archived else None
            record_audit_entry(actor_id, "store.archive" if is_archived else "store.restore", store.id)
    return store


def add_store(actor_id: UUID, values: StoreValues) -> Store:
    """Call it inside `change_stores`."""
    store = Store(**values)
    db.session.add(store)
    record_audit_entry(actor_id, "store.create", store.id, **values)
    return store


@contextmanager
def change_stores() -> Iterator[None]:
    """Write the block's changes and announce them. The unique index decides between equal names."""
    yield
    try:
        db.session.flush()
    except IntegrityError as error:
        raise StoreNameInUseError from error
    publish_to_everyone(Topic.STORE)
