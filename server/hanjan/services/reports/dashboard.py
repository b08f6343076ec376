from dataclasses import dataclass, replace
from datetime import date

from sqlalchemy import ColumnElement, func, select

from hanjan.clock import get_current_time, get_start_of_day
from hanjan.extensions import db
from hanjan.models.accounts import Role, User, UserStatus
from hanjan.models.base import Entity
from hanjan.models.card_batches import CardBatch
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.models.coupons import CouponTemplate
from hanjan.models.menu import MenuItem
from hanjan.models.notices import LevelBenefit, Notice
from hanjan.models.payments import Payment, PaymentStatus
from hanjan.models.reports import Figures
from hanjan.models.stores import Store
from hanjan.services.reports.figures import (
    compute_figures,
    get_daily_figures,
    get_outstanding_balance,
    sum_figures,
)
from hanjan.services.reports.periods import ONE_DAY, Period, get_recent_period

MIN_CHART_DAY_COUNT = 7

COUNTED_ROWS: dict[str, tuple[type[Entity], *tuple[ColumnElement[bool], ...]]] = {
    "store_count": (Store, Store.archived_at.is_(None)),
    "menu_item_count": (MenuItem, MenuItem.archived_at.is_(None)),
    "coupon_template_count": (CouponTemplate, CouponTemplate.archived_at.is_(None)),
    "notice_count": (Notice,),
    "level_benefit_count": (LevelBenefit,),
    "employee_count": (User, User.role != Role.MEMBER, User.status != UserStatus.DELETED),
    "unconfirmed_batch_count": (CardBatch, CardBatch.confirmed_at.is_(None)),
    "pending_cash_out_count": (CashOut, CashOut.status == CashOutStatus.PENDING),
    "refused_refund_count": (Payment, Payment.status == PaymentStatus.CANCELLATION_REFUSED),
}


@dataclass(frozen=True)
class DayFigures:
    day: date
    figures: Figures


@dataclass(frozen=True, kw_only=True)
class Dashboard:
    totals: Figures
    previous_sales_amount: int
    days: list[DayFigures]
    outstanding_balance: int
    counts: dict[str, int]


def get_dashboard(day_count: int) -> Dashboard:
    """Report the last `day_count` days, today included."""
    period = get_recent_period(day_count)
    figures_by_day = get_daily_figures(get_recent_period(max(2 * day_count, MIN_CHART_DAY_COUNT)))
    days = [DayFigures(day, figures) for day, figures in figures_by_day.items()]
    return Dashboard(
        totals=sum_figures(figures_by_day[day] for day in period.list_days()),
        previous_sales_amount=_get_previous_figures(period, figures_by_day).sales_amount,
        days=days[-max(day_count, MIN_CHART_DAY_COUNT) :],
        outstanding_balance=get_outstanding_balance(),
        counts=_count_rows(),
    )


def _get_previous_figures(period: Period, figures_by_day: dict[date, Figures]) -> Figures:
    """The period before ends at the same time of day as now, since today is not over."""
    duration = period.end_time - period.start_time
    previous_period = Period(period.start_date - duration, period.end_date - duration)
    whole_days = replace(previous_period, end_date=previous_period.end_date - ONE_DAY).list_days()
    partial_day = compute_figures(get_start_of_day(previous_period.end_date), get_current_time() - duration)
    return sum_figures([partial_day, *(figures_by_day[day] for day in whole_days)])


def _count_rows() -> dict[str, int]:
    counts = (
        select(func.count()).select_from(model).where(*conditions).scalar_subquery().label(name)
        for name, (model, *conditions) in COUNTED_ROWS.items()
    )
    return dict(db.session.execute(select(*counts)).mappings().one())
