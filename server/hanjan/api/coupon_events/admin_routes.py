from http import HTTPStatus
from uuid import UUID

from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import PageQuerySchema, define_page_schema
from hanjan.api.coupon_events.schemas import (
    AudienceQuerySchema,
    AudienceSizeSchema,
    CouponEventRequestSchema,
    CouponEventSchema,
)
from hanjan.extensions import db
from hanjan.models.accounts import Level, Role
from hanjan.models.coupon_events import CouponEvent
from hanjan.services.coupon_events import issuing
from hanjan.services.queries import Page, PageRequest

blueprint = Blueprint("admin_coupon_events", __name__)


@blueprint.get("/admin/coupon-events")
@require_role(Role.OPERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(CouponEventSchema))
def list_coupon_events(page: PageRequest) -> Page[CouponEvent]:
    """List coupon events with their progress."""
    return issuing.fetch_coupon_event_page(page)


@blueprint.get("/admin/coupon-events/audience")
@require_role(Role.OPERATOR)
@blueprint.arguments(AudienceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AudienceSizeSchema)
def count_coupon_event_audience(level: Level | None = None) -> dict[str, int]:
    """Count the members that an event for `level`, or for all, would reach."""
    return {"recipient_count": issuing.count_recipients(level)}


@blueprint.post("/admin/coupon-events")
@require_role(Role.OPERATOR)
@blueprint.arguments(CouponEventRequestSchema)
@blueprint.idempotent_response(HTTPStatus.CREATED, CouponEventSchema)
def start_coupon_event(request: issuing.CouponEventRequest) -> CouponEvent:
    """Start issuing a coupon to one member, a level or all members."""
    return issuing.start_coupon_event(get_current_user().id, request)


@blueprint.post("/admin/coupon-events/<uuid:event_id>/stop")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, CouponEventSchema)
def stop_coupon_event(event_id: UUID) -> CouponEvent:
    """Stop a running event. The coupons issued so far stay valid."""
    event = issuing.stop_coupon_event(get_current_user().id, event_id)
    db.session.commit()
    return event
