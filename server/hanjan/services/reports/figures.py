"""Reads figures from the summaries for the days that have one, and from the raw rows for the others."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Subquery, case, select, union_all

from hanjan.clock import get_start_of_day
from hanjan.extensions import db
from hanjan.models.cards import CardTransaction
from hanjan.models.reports import FIGURE_NAMES, DailyStoreSummary, DailySummary, Figures
from hanjan.models.stores import Store
from hanjan.services.reports.activity import select_activity, sum_column, sum_figure_columns
from hanjan.services.reports.periods import ONE_DAY, Period
from hanjan.services.reports.summaries import get_first_unsummarized_day

TOP_STORE_COUNT = 10


@dataclass(frozen=True)
class StoreSales:
    store_id: UUID
    name: str
    sales_amount: int
    sale_count: int


def sum_figures(all_figures: Iterable[Figures]) -> Figures:
    rows = [[getattr(figures, name) for name in FIGURE_NAMES] for figures in all_figures]
    return Figures(*map(sum, zip(*rows, strict=True)))


def get_daily_figures(period: Period, store_id: UUID | None = None) -> dict[date, Figures]:
    """Return every day of `period` in order, for one store or, without `store_id`, the chain."""
    summarized_period, live_period = _split_period(period)
    summaries = (
        select(DailySummary.day, DailySummary.figures)
        if store_id is None
        else select(DailyStoreSummary.day, DailyStoreSummary.figures).filter_by(store_id=store_id)
    )
    day_column = summaries.selected_columns.day
    summaries = summaries.where(day_column.between(summarized_period.start_date, summarized_period.end_date))
    return (
        dict.fromkeys(period.list_days(), Figures())
        | dict(db.session.execute(summaries).all())
        | _compute_daily_figures(live_period, store_id)
    )


def compute_figures(start_time: datetime, end_time: datetime) -> Figures:
    activity = select_activity(start_time, end_time)
    return Figures(*db.session.execute(select(*sum_figure_columns(activity))).one())


def get_figures_by_store(period: Period) -> dict[UUID, Figures]:
    rows = _select_store_rows(period)
    query = select(rows.c.store_id, *sum_figure_columns(rows)).group_by(rows.c.store_id)
    return {store_id: Figures(*values) for store_id, *values in db.session.execute(query)}


def list_top_stores(period: Period) -> list[StoreSales]:
    rows = _select_store_rows(period)
    sales_amount = sum_column(rows.c.card_amount + rows.c.payment_method_amount + rows.c.till_amount)
    sale_count = sum_column(rows.c.order_count + rows.c.store_payment_count)
    sales = (
        select(rows.c.store_id, sales_amount.label("amount"), sale_count.label("sale_count"))
        .group_by(rows.c.store_id)
        .subquery()
    )
    query = (
        select(Store.id, Store.name, sales.c.amount, sales.c.sale_count)
        .join(sales, sales.c.store_id == Store.id)
        .where(sales.c.amount > 0)
        .order_by(sales.c.amount.desc(), Store.id)
        .limit(TOP_STORE_COUNT)
    )
    return [StoreSales(*row) for row in db.session.execute(query)]


def get_outstanding_balance() -> int:
    """Return the sum of all cards' balances, which is the sum of the ledger, without reading every card."""
    first_live_day = get_first_unsummarized_day()
    summarized_change = select(sum_column(DailySummary.__table__.c.balance_change)).where(
        DailySummary.day < first_live_day
    )
    live_change = select(sum_column(CardTransaction.amount)).where(
        CardTransaction.created_at >= get_start_of_day(first_live_day)
    )
    return sum(db.session.scalars(union_all(summarized_change, live_change)))


def _split_period(period: Period) -> tuple[Period, Period]:
    """Return the part of `period` that has summaries and the part that has none. Either can be empty."""
    first_live_day = get_first_unsummarized_day()
    return (
        Period(period.start_date, min(period.end_date, first_live_day - ONE_DAY)),
        Period(max(period.start_date, first_live_day), period.end_date),
    )


def _compute_daily_figures(period: Period, store_id: UUID | None) -> dict[date, Figures]:
    days = period.list_days()
    if not days:
        return {}
    activity = select_activity(period.start_time, period.end_time)
    # Comparing with each midnight needs no time zone function, which differs between dialects.
    day_index = case(
        *((activity.c.occurred_at < get_start_of_day(day + ONE_DAY), index) for index, day in enumerate(days))
    )
    rows = select(day_index.label("day_index"), activity).subquery()
    query = select(rows.c.day_index, *sum_figure_columns(rows)).group_by(rows.c.day_index)
    if store_id is not None:
        query = query.where(rows.c.store_id == store_id)
    return {days[index]: Figures(*values) for index, *values in db.session.execute(query)}


def _select_store_rows(period: Period) -> Subquery:
    summarized_period, live_period = _split_period(period)
    summaries = DailyStoreSummary.__table__
    activity = select_activity(live_period.start_time, live_period.end_time)
    column_names = ("store_id", *FIGURE_NAMES)
    return union_all(
        select(*(summaries.c[name] for name in column_names)).where(
            summaries.c.day.between(summarized_period.start_date, summarized_period.end_date)
        ),
        select(*(activity.c[name] for name in column_names)).where(activity.c.store_id.is_not(None)),
    ).subquery()
