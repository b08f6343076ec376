"""Stores each past day's figures once, so that a report reads raw rows for the latest days only.

Payments never write a summary, so they share no row. A report is the same whether or not this has run.
"""

from datetime import date, timedelta

from sqlalchemy import func, insert, literal, select
from sqlalchemy.exc import IntegrityError

from hanjan.clock import get_current_date, get_current_time, get_seoul_date
from hanjan.extensions import db
from hanjan.models.cards import CardTransaction
from hanjan.models.orders import Order
from hanjan.models.reports import FIGURE_NAMES, DailyStoreSummary, DailySummary
from hanjan.models.store_payments import StorePayment
from hanjan.services.reports.activity import select_activity, sum_figure_columns
from hanjan.services.reports.periods import ONE_DAY, Period

# A row dated just before midnight can commit after it, and the clocks of servers differ.
COMMIT_MARGIN = timedelta(minutes=10)


def get_first_unsummarized_day() -> date:
    if last_summarized_day := db.session.scalar(select(func.max(DailySummary.day))):
        return last_summarized_day + ONE_DAY
    first_times = db.session.execute(
        select(
            *(
                select(func.min(model.created_at)).scalar_subquery()
                for model in (Order, StorePayment, CardTransaction)
            )
        )
    ).one()
    return min(map(get_seoul_date, filter(None, first_times)), default=get_current_date())


def summarize_past_days() -> None:
    """Commit a summary for each finished day that has none, oldest first."""
    last_finished_day = get_seoul_date(get_current_time() - COMMIT_MARGIN) - ONE_DAY
    for day in Period(get_first_unsummarized_day(), last_finished_day).list_days():
        try:
            _summarize_day(day)
            db.session.commit()
        except IntegrityError:
            # A concurrent run has inserted this day, and goes on to the next ones.
            db.session.rollback()
            return


def _summarize_day(day: date) -> None:
    period = Period(day, day)
    activity = select_activity(period.start_time, period.end_time)
    chain_figures = select(literal(day), *sum_figure_columns(activity))
    store_figures = (
        select(literal(day), activity.c.store_id, *sum_figure_columns(activity))
        .where(activity.c.store_id.is_not(None))
        .group_by(activity.c.store_id)
    )
    db.session.execute(insert(DailySummary).from_select(["day", *FIGURE_NAMES], chain_figures))
    db.session.execute(
        insert(DailyStoreSummary).from_select(["day", "store_id", *FIGURE_NAMES], store_figures)
    )
