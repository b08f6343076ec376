"""Compares the rows of a workbook with the stored stores, and applies all of them or none."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from hanjan.casing import to_camel_case
from hanjan.errors.stores import StoreImportInvalidError
from hanjan.extensions import db
from hanjan.models.stores import Store
from hanjan.services.audit_log.recording import update_with_audit_entry
from hanjan.services.stores.editing import StoreValues, add_store, change_stores


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"


class RowErrorCode(StrEnum):
    REQUIRED = "REQUIRED"
    INVALID_TEXT = "INVALID_TEXT"
    INVALID_PHONE = "INVALID_PHONE"
    INVALID_NUMBER = "INVALID_NUMBER"
    INVALID_TIME = "INVALID_TIME"
    INVALID_YES_NO = "INVALID_YES_NO"
    OUT_OF_RANGE = "OUT_OF_RANGE"
    UNKNOWN_ID = "UNKNOWN_ID"
    DUPLICATE_ROW = "DUPLICATE_ROW"
    NAME_IN_USE = "NAME_IN_USE"
    STORE_ARCHIVED = "STORE_ARCHIVED"


@dataclass(frozen=True)
class RowError:
    row_number: int
    # The header as the workbook spells it; None for an error of the whole row.
    column: str | None
    code: RowErrorCode
    value: str


@dataclass(frozen=True)
class StoreRow:
    row_number: int
    store_id: UUID | None
    values: StoreValues


@dataclass(frozen=True)
class StoreSheet:
    rows: Sequence[StoreRow]
    errors: Sequence[RowError]
    ignored_columns: Sequence[str]


@dataclass(frozen=True)
class StoreChange:
    row: StoreRow
    # None for a new store.
    store: Store | None
    changed_fields: Sequence[str] = ()

    @property
    def action(self) -> ImportAction:
        return ImportAction.UPDATE if self.store else ImportAction.CREATE

    @property
    def name(self) -> str:
        return str(self.row.values["name"])


@dataclass(kw_only=True)
class ImportPlan:
    errors: list[RowError]
    ignored_columns: Sequence[str]
    changes: list[StoreChange] = field(default_factory=list)
    unchanged_count: int = 0

    @property
    def create_count(self) -> int:
        return sum(change.action is ImportAction.CREATE for change in self.changes)

    @property
    def update_count(self) -> int:
        return len(self.changes) - self.create_count

    def add_row(self, row: StoreRow, store: Store | None) -> None:
        if store is None:
            self.changes.append(StoreChange(row, None))
        elif changed_names := [name for name, value in row.values.items() if getattr(store, name) != value]:
            self.changes.append(StoreChange(row, store, [to_camel_case(name) for name in changed_names]))
        else:
            self.unchanged_count += 1


class StoreMatcher:
    """Matches a row to a store by id, or by name when it has no id, and no store to two rows."""

    def __init__(self, stores: Sequence[Store]) -> None:
        self.stores_by_id = {store.id: store for store in stores}
        self.stores_by_name = {get_name_key(store.name): store for store in stores}
        self.matched_keys: set[str | UUID] = set()

    def match_row(self, row: StoreRow) -> Store | RowErrorCode | None:
        name_key = get_name_key(row.values["name"])
        named_store = self.stores_by_name.get(name_key)
        store = self.stores_by_id.get(row.store_id) if row.store_id else named_store
        if row.store_id and store is None:
            return RowErrorCode.UNKNOWN_ID
        keys: set[str | UUID] = {name_key, store.id} if store else {name_key}
        if keys & self.matched_keys:
            return RowErrorCode.DUPLICATE_ROW
        self.matched_keys |= keys
        if named_store not in (None, store):
            return RowErrorCode.NAME_IN_USE
        return RowErrorCode.STORE_ARCHIVED if store and store.archived_at else store


def get_name_key(name: str) -> str:
    """People write "성수 DT점" and "성수dt점" for the same store."""
    return "".join(name.split()).casefold()


def plan_store_import(sheet: StoreSheet) -> ImportPlan:
    matcher = StoreMatcher(db.session.scalars(select(Store)).all())
    plan = ImportPlan(errors=list(sheet.errors), ignored_columns=sheet.ignored_columns)
    for row in sheet.rows:
        match = matcher.match_row(row)
        if isinstance(match, RowErrorCode):
            plan.errors.append(RowError(row.row_number, None, match, row.values["name"]))
        else:
            plan.add_row(row, match)
    plan.errors.sort(key=lambda error: error.row_number)
    return plan


def import_stores(actor_id: UUID, sheet: StoreSheet) -> ImportPlan:
    """Stores that the sheet does not list stay as they are."""
    plan = plan_store_import(sheet)
    if plan.errors:
        raise StoreImportInvalidError(len(plan.errors))
    with change_stores():
        for change in plan.changes:
            if change.store is None:
                add_store(actor_id, change.row.values)
            else:
                update_with_audit_entry(actor_id, "store.update", change.store, change.row.values)
    return plan
