"""The audit log with ids replaced by current names. An entry stores no name, so deletion erases them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, cast, func, select, union_all

from hanjan.clock import get_start_of_day
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.audit_log import AuditEntry
from hanjan.models.card_batches import CardBatch
from hanjan.models.cards import Card, CardTransaction
from hanjan.models.cash_outs import CashOut
from hanjan.models.coupon_events import CouponEvent
from hanjan.models.coupons import CouponTemplate
from hanjan.models.menu import MenuItem
from hanjan.models.notices import LevelBenefit, Notice
from hanjan.models.orders import Order
from hanjan.models.payments import Payment
from hanjan.models.store_payments import StorePayment
from hanjan.models.stores import Store
from hanjan.services.queries import Page, PageRequest, fetch_page

# The changes whose values are ids of named rows.
REFERENCE_NAMES = ("storeId", "userId")


def _select_name(row_id: Any, name: Any, name_en: Any = None) -> Select[UUID, str, str]:
    return select(row_id, name, name if name_en is None else name_en)


NAME_QUERIES = (
    _select_name(User.id, User.nickname),
    _select_name(Store.id, Store.name),
    _select_name(MenuItem.id, MenuItem.name, MenuItem.name_en),
    _select_name(CouponTemplate.id, CouponTemplate.name, CouponTemplate.name_en),
    _select_name(CouponEvent.id, CouponEvent.name, CouponEvent.name_en),
    _select_name(Notice.id, Notice.title, Notice.title_en),
    _select_name(LevelBenefit.id, LevelBenefit.text, LevelBenefit.text_en),
    _select_name(CardBatch.id, CardBatch.name),
    _select_name(Card.id, "•••• " + func.substr(Card.number, 13, type_=Text)),
    _select_name(Order.id, Order.store_name + " #" + cast(Order.pickup_no, Text)),
    _select_name(StorePayment.id, Store.name).join_from(StorePayment, Store),
    _select_name(CardTransaction.id, Store.name).join_from(CardTransaction, Store),
    _select_name(CashOut.id, User.nickname).join_from(CashOut, User),
    _select_name(Payment.id, User.nickname).join_from(Payment, User),
)


@dataclass(frozen=True, kw_only=True)
class AuditSearch(PageRequest):
    actor_id: UUID | None = None
    target_id: UUID | None = None
    resource: str | None = None
    start_date: date | None = None
    end_date: date | None = None


@dataclass(frozen=True)
class RowName:
    name: str
    name_en: str


@dataclass(frozen=True)
class AuditChange:
    name: str
    value: object
    # False when the action set `value` with nothing before it.
    is_update: bool = False
    old_value: object = None


@dataclass(frozen=True)
class NamedAuditEntry:
    entry: AuditEntry
    actor_nickname: str
    # None if the target has been deleted.
    target: RowName | None
    changes: Sequence[AuditChange]


def search_audit_log(search: AuditSearch) -> Page[NamedAuditEntry]:
    page = fetch_page(_select_entries(search), search, AuditEntry.created_at)
    names = _load_names({row_id for entry in page.items for row_id in _list_row_ids(entry)})
    entries = [
        NamedAuditEntry(
            entry=entry,
            actor_nickname=names[str(entry.actor_id)].name,
            target=names.get(str(entry.target_id)),
            changes=[_name_references(change, names) for change in _parse_changes(entry)],
        )
        for entry in page.items
    ]
    return Page(entries, page.next_cursor)


def _select_entries(search: AuditSearch) -> Select[AuditEntry]:
    filters = {"actor_id": search.actor_id, "target_id": search.target_id, "resource": search.resource}
    query = select(AuditEntry).filter_by(**{name: value for name, value in filters.items() if value})
    if search.start_date is not None:
        query = query.where(AuditEntry.created_at >= get_start_of_day(search.start_date))
    if search.end_date is not None:
        query = query.where(AuditEntry.created_at < get_start_of_day(search.end_date + timedelta(days=1)))
    return query


def _parse_changes(entry: AuditEntry) -> list[AuditChange]:
    return [
        AuditChange(name, value["to"], is_update=True, old_value=value["from"])
        if isinstance(value, dict) and value.keys() == {"from", "to"}
        else AuditChange(name, value)
        for name, value in entry.changes.items()
    ]


def _list_row_ids(entry: AuditEntry) -> list[UUID]:
    references = (change for change in _parse_changes(entry) if change.name in REFERENCE_NAMES)
    referenced_ids = (value for change in references for value in (change.value, change.old_value))
    return [UUID(str(row_id)) for row_id in (entry.actor_id, entry.target_id, *referenced_ids) if row_id]


def _load_names(row_ids: Collection[UUID]) -> dict[str, RowName]:
    """Ids are unique across tables, so one query asks every table for all of them."""
    query = union_all(*(query.where(query.selected_columns[0].in_(row_ids)) for query in NAME_QUERIES))
    return {str(row_id): RowName(name, name_en) for row_id, name, name_en in db.session.execute(query)}


def _name_references(change: AuditChange, names: dict[str, RowName]) -> AuditChange:
    if change.name not in REFERENCE_NAMES:
        return change
    value, old_value = (row_id and names[str(row_id)].name for row_id in (change.value, change.old_value))
    return AuditChange(change.name, value, change.is_update, old_value)
