"""The workbook that accounting settles with each store."""

from collections.abc import Callable, Mapping
from datetime import date
from operator import attrgetter
from uuid import UUID

from sqlalchemy import case, func, select

from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import CardTransaction, TransactionType
from hanjan.models.reports import Figures
from hanjan.models.stores import Store
from hanjan.services.queries import get_row
from hanjan.services.reports.activity import sum_column
from hanjan.services.reports.figures import get_daily_figures, get_figures_by_store, sum_figures
from hanjan.services.reports.periods import Period
from hanjan.services.workbooks import CellValue, Sheet, SheetColumn, write_workbook

TOTAL_LABEL = "합계"
STORE_COLUMN = SheetColumn("매장", width=28)
FIGURE_COLUMNS: dict[SheetColumn, Callable[[Figures], int]] = {
    SheetColumn("앱 주문 건수"): attrgetter("order_count"),
    SheetColumn("매장 결제 건수"): attrgetter("store_payment_count"),
    SheetColumn("순매출"): attrgetter("sales_amount"),
    SheetColumn("한잔 카드 결제"): attrgetter("card_amount"),
    SheetColumn("앱 결제 수단"): attrgetter("payment_method_amount"),
    SheetColumn("매장 직접 수납"): attrgetter("till_amount"),
    SheetColumn("쿠폰 사용 건수"): attrgetter("coupon_count"),
    SheetColumn("쿠폰 할인"): attrgetter("discount_amount"),
    SheetColumn("취소·환불 건수"): attrgetter("refund_count"),
    SheetColumn("취소·환불 금액"): attrgetter("refund_amount"),
    SheetColumn("매장 충전 건수"): attrgetter("topup_count"),
    SheetColumn("매장 충전 금액"): attrgetter("topup_amount"),
}
STAFF_TOPUP_COLUMNS = (
    STORE_COLUMN,
    SheetColumn("직원", width=22),
    SheetColumn("직원 ID", width=38),
    SheetColumn("충전 건수"),
    SheetColumn("충전 금액"),
    SheetColumn("취소 건수"),
    SheetColumn("취소 금액"),
    SheetColumn("순충전 금액"),
)


def write_settlement_workbook(period: Period, store_id: UUID | None) -> bytes:
    """Write a row per day for the store `store_id`, or a row per store without it."""
    staff_sheet = _create_staff_topup_sheet(period, store_id)
    if store_id is None:
        return write_workbook(_create_store_sheet(period), staff_sheet)
    store = get_row(Store, store_id)
    return write_workbook(_create_daily_sheet(store, get_daily_figures(period, store_id)), staff_sheet)


def _create_store_sheet(period: Period) -> Sheet:
    figures_by_store = get_figures_by_store(period)
    stores = db.session.scalars(select(Store).order_by(Store.region, Store.name, Store.id))
    rows = [
        _create_row(store.name, store.region, figures_by_store.get(store.id, Figures()))
        for store in stores
        if store.archived_at is None or store.id in figures_by_store
    ]
    rows.append(_create_row(TOTAL_LABEL, None, sum_figures(figures_by_store.values())))
    return Sheet("매장별 정산", [STORE_COLUMN, SheetColumn("지역"), *FIGURE_COLUMNS], rows)


def _create_daily_sheet(store: Store, figures_by_day: Mapping[date, Figures]) -> Sheet:
    rows = [_create_row(store.name, day, figures) for day, figures in figures_by_day.items()]
    rows.append(_create_row(TOTAL_LABEL, None, sum_figures(figures_by_day.values())))
    return Sheet("일별 정산", [STORE_COLUMN, SheetColumn("날짜"), *FIGURE_COLUMNS], rows)


def _create_row(label: str, detail: CellValue, figures: Figures) -> list[CellValue]:
    return [label, detail, *(get_figure(figures) for get_figure in FIGURE_COLUMNS.values())]


def _create_staff_topup_sheet(period: Period, store_id: UUID | None) -> Sheet:
    amount = CardTransaction.amount
    query = (
        select(
            Store.name,
            User.nickname,
            User.id,
            func.count(case((amount > 0, 1))),
            sum_column(case((amount > 0, amount))),
            func.count(case((amount < 0, 1))),
            sum_column(case((amount < 0, -amount))),
            sum_column(amount),
        )
        .select_from(CardTransaction)
        .join(Store, Store.id == CardTransaction.store_id)
        .join(User, User.id == CardTransaction.staff_id)
        .where(
            CardTransaction.type.in_((TransactionType.TOPUP, TransactionType.TOPUP_CANCEL)),
            CardTransaction.created_at >= period.start_time,
            CardTransaction.created_at < period.end_time,
        )
        .group_by(Store.id, User.id)
        .order_by(Store.name, Store.id, User.nickname, User.id)
    )
    if store_id is not None:
        query = query.where(CardTransaction.store_id == store_id)
    rows: list[list[CellValue]] = [
        [store_name, nickname, str(staff_id), *totals]
        for store_name, nickname, staff_id, *totals in db.session.execute(query)
    ]
    return Sheet("직원별 충전", STAFF_TOPUP_COLUMNS, rows)
