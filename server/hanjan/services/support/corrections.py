"""An operator's changes to a member's account."""

from dataclasses import dataclass
from uuid import UUID

from hanjan.errors.common import InvalidInputError
from hanjan.models.accounts import Role
from hanjan.models.stores import Store
from hanjan.services.accounts.identifiers import set_identifier
from hanjan.services.accounts.roles import change_role, lock_user_with_operators
from hanjan.services.accounts.sessions import revoke_user_sessions
from hanjan.services.audit_log.recording import compare_values, record_audit_entry, require_other_user
from hanjan.services.locks import lock_active_user
from hanjan.services.queries import get_row
from hanjan.services.rewards.earning import adjust_stamps


@dataclass(frozen=True, kw_only=True)
class RoleAssignment:
    role: Role
    store_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class PhoneReplacement:
    phone: str
    reason: str


@dataclass(frozen=True, kw_only=True)
class StampAdjustment:
    stamp_change: int
    reason: str


def assign_role(operator_id: UUID, user_id: UUID, assignment: RoleAssignment) -> None:
    if assignment.store_id and get_row(Store, assignment.store_id).archived_at:
        raise InvalidInputError({"storeId": ["The store is archived."]})
    user = lock_user_with_operators(user_id)
    if changes := compare_values(user, vars(assignment)):
        change_role(user_id, assignment.role, assignment.store_id)
        record_audit_entry(operator_id, "user.assign_role", user_id, **changes)


def replace_phone(operator_id: UUID, user_id: UUID, replacement: PhoneReplacement) -> None:
    """Also ends all of the member's sessions, since one of them may be on the lost phone."""
    require_other_user(operator_id, user_id)
    set_identifier(lock_active_user(user_id), replacement.phone)
    revoke_user_sessions(user_id)
    record_audit_entry(operator_id, "user.replace_phone", user_id, reason=replacement.reason)


def adjust_member_stamps(operator_id: UUID, user_id: UUID, adjustment: StampAdjustment) -> None:
    require_other_user(operator_id, user_id)
    adjust_stamps(lock_active_user(user_id), adjustment.stamp_change)
    record_audit_entry(operator_id, "user.adjust_stamps", user_id, **vars(adjustment))
