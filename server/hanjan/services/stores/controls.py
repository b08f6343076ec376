"""What staff switch on and off for their own store."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.stores import Store
from hanjan.services.audit_log.recording import record_audit_entry, update_with_audit_entry
from hanjan.services.events import Topic, publish_to_everyone
from hanjan.services.locks import lock_row


def set_card_excluded(actor_id: UUID, store_id: UUID, *, card_excluded: bool) -> None:
    store = lock_row(Store, store_id)
    update_with_audit_entry(actor_id, "store.update", store, {"card_excluded": card_excluded})
    publish_to_everyone(Topic.STORE)


def pause_store(actor_id: UUID, store_id: UUID, minutes: int) -> None:
    paused_until = get_current_time() + timedelta(minutes=minutes)
    _set_pause_end(store_id, paused_until)
    record_audit_entry(actor_id, "store.pause", store_id, paused_until=paused_until)


def resume_store(actor_id: UUID, store_id: UUID) -> None:
    _set_pause_end(store_id, None)
    record_audit_entry(actor_id, "store.resume", store_id)


def _set_pause_end(store_id: UUID, paused_until: datetime | None) -> None:
    # The store list does not show pauses, so its cached body stays valid: keep the revision.
    db.session.execute(
        update(Store).where(Store.id == store_id).values(paused_until=paused_until, revision=Store.revision)
    )
    publish_to_everyone(Topic.STORE, store_id)
