"""Money that waits for an operator to send it to a member: cash-outs and refused refunds."""

from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import select

from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.models.payments import Payment, PaymentStatus
from hanjan.services.account_deletion.deletion import resolve_pending_deletion
from hanjan.services.cards import cash_outs
from hanjan.services.queries import Page, PageRequest, fetch_page

RowT = TypeVar("RowT", CashOut, Payment)


@dataclass(frozen=True, kw_only=True)
class CashOutSearch(PageRequest):
    status: CashOutStatus = CashOutStatus.PENDING


@dataclass(frozen=True)
class Payout(Generic[RowT]):
    row: RowT
    member: User


def fetch_cash_out_page(search: CashOutSearch) -> Page[Payout[CashOut]]:
    return _add_members(fetch_page(select(CashOut).where(CashOut.status == search.status), search))


def fetch_refused_refund_page(page: PageRequest) -> Page[Payout[Payment]]:
    query = select(Payment).where(Payment.status == PaymentStatus.CANCELLATION_REFUSED)
    return _add_members(fetch_page(query, page))


def pay_cash_out(operator_id: UUID, cash_out_id: UUID) -> CashOut:
    """Also completes the deletion of an account that waited for it."""
    cash_out = cash_outs.mark_cash_out_paid(operator_id, cash_out_id)
    resolve_pending_deletion(cash_out)
    return cash_out


def reject_cash_out(operator_id: UUID, cash_out_id: UUID, reason: str) -> CashOut:
    """Also restores an account whose deletion waited for it."""
    cash_out = cash_outs.reject_cash_out(operator_id, cash_out_id, reason)
    resolve_pending_deletion(cash_out)
    return cash_out


def _add_members(page: Page[RowT]) -> Page[Payout[RowT]]:
    members = db.session.scalars(select(User).where(User.id.in_({row.user_id for row in page.items})))
    members_by_id = {member.id: member for member in members}
    return Page([Payout(row, members_by_id[row.user_id]) for row in page.items], page.next_cursor)
