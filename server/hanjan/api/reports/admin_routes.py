from datetime import date
from http import HTTPStatus
from uuid import UUID

from flask import Response

from hanjan.api.common.access import require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.downloads import document_workbook_response, send_workbook
from hanjan.api.common.schemas import define_page_schema
from hanjan.api.reports.schemas import (
    DashboardSchema,
    RecentDaysQuerySchema,
    SettlementQuerySchema,
    StoreSalesSchema,
)
from hanjan.models.accounts import Role
from hanjan.services.queries import Page
from hanjan.services.reports import dashboard, figures
from hanjan.services.reports.periods import Period, get_recent_period
from hanjan.services.reports.settlement import write_settlement_workbook

blueprint = Blueprint("admin_reports", __name__)


@blueprint.get("/admin/dashboard")
@require_role(Role.OPERATOR)
@blueprint.arguments(RecentDaysQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, DashboardSchema)
def get_dashboard(day_count: int = 1) -> dashboard.Dashboard:
    """Get the chain's sales, top-ups, coupon use and outstanding balance."""
    return dashboard.get_dashboard(day_count)


@blueprint.get("/admin/reports/top-stores")
@require_role(Role.OPERATOR)
@blueprint.arguments(RecentDaysQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, define_page_schema(StoreSalesSchema))
def list_top_stores(day_count: int = 1) -> Page[figures.StoreSales]:
    """List the ten stores with the highest sales."""
    return Page(figures.list_top_stores(get_recent_period(day_count)))


@blueprint.get("/admin/reports/settlement")
@require_role(Role.OPERATOR)
@blueprint.arguments(SettlementQuerySchema, location="query", as_kwargs=True)
@document_workbook_response(blueprint)
def export_settlement(start_date: date, end_date: date, store_id: UUID | None = None) -> Response:
    """Download the settlement of a period, with the store top-ups of each staff member."""
    content = write_settlement_workbook(Period(start_date, end_date), store_id)
    return send_workbook(content, f"settlement-{start_date}-{end_date}.xlsx")
