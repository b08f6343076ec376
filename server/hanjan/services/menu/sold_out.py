from uuid import UUID

from sqlalchemy import update

from hanjan.extensions import db
from hanjan.models.menu import MenuItem, SoldOutItem
from hanjan.models.revisions import generate_revision
from hanjan.services.audit_log.recording import record_audit_entry
from hanjan.services.events import Topic, publish_to_everyone
from hanjan.services.locks import lock_row


def set_item_sold_out(actor_id: UUID, store_id: UUID, menu_item_id: UUID, *, is_sold_out: bool) -> None:
    lock_row(MenuItem, menu_item_id)
    sold_out_item = db.session.get(SoldOutItem, {"store_id": store_id, "menu_item_id": menu_item_id})
    if is_sold_out == (sold_out_item is not None):
        return
    if sold_out_item is None:
        db.session.add(SoldOutItem(store_id=store_id, menu_item_id=menu_item_id))
    else:
        db.session.delete(sold_out_item)
    # Keeping `revision` keeps the serialized items, in this server's cache and on every phone.
    db.session.execute(
        update(MenuItem)
        .where(MenuItem.id == menu_item_id)
        .values(sold_out_revision=generate_revision(), revision=MenuItem.revision)
    )
    record_audit_entry(
        actor_id, "menu_item.set_sold_out", menu_item_id, store_id=store_id, is_sold_out=is_sold_out
    )
    publish_to_everyone(Topic.MENU, store_id)
