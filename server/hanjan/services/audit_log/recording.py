"""The record of staff and operator writes. It is permanent, so it must hold no personal data."""

from collections.abc import Mapping
from uuid import UUID

from hanjan.casing import to_camel_case
from hanjan.errors.common import SelfServiceError
from hanjan.extensions import db
from hanjan.models.audit_log import AuditEntry
from hanjan.models.base import Entity


def record_audit_entry(actor_id: UUID, action: str, target_id: UUID | None, **changes: object) -> None:
    """`action` is `<resource>.<verb>`. `changes` may hold ids, times, enums and dataclasses."""
    camel_case_changes = {to_camel_case(name): value for name, value in changes.items()}
    db.session.add(
        AuditEntry(actor_id=actor_id, action=action, target_id=target_id, changes=camel_case_changes)
    )


def update_with_audit_entry(actor_id: UUID, action: str, row: Entity, values: Mapping[str, object]) -> None:
    """Set `values` on `row`, and record the old and new value of each attribute that changes."""
    changes = {
        name: {"from": getattr(row, name), "to": value}
        for name, value in values.items()
        if getattr(row, name) != value
    }
    for name in changes:
        setattr(row, name, values[name])
    if changes:
        record_audit_entry(actor_id, action, row.id, **changes)


def require_other_user(actor_id: UUID, affected_user_id: UUID | None) -> None:
    if actor_id == affected_user_id:
        raise SelfServiceError
