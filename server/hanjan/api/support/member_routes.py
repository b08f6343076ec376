from http import HTTPStatus
from uuid import UUID

from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import PageQuerySchema, define_page_schema
from hanjan.api.rewards.schemas import RewardEntrySchema
from hanjan.api.support.schemas import (
    MemberDetailSchema,
    MemberQuerySchema,
    MemberSummarySchema,
    PhoneReplacementSchema,
    RoleAssignmentSchema,
    StampAdjustmentSchema,
    StampCountSchema,
    SupportOrderSchema,
)
from hanjan.extensions import db
from hanjan.models.accounts import Role, User
from hanjan.models.rewards import RewardEntry
from hanjan.services.orders.history import OrderSummary, fetch_order_page
from hanjan.services.queries import Page, PageRequest, get_row
from hanjan.services.rewards.earning import fetch_reward_page
from hanjan.services.support import corrections, lookup

blueprint = Blueprint("admin_members", __name__)


@blueprint.get("/admin/members")
@require_role(Role.OPERATOR)
@blueprint.arguments(MemberQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(MemberSummarySchema))
def search_members(search: lookup.MemberSearch) -> Page[lookup.MemberSummary]:
    """Search members."""
    return lookup.search_members(search)


@blueprint.get("/admin/employees")
@require_role(Role.OPERATOR)
@blueprint.arguments(MemberQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(MemberSummarySchema))
def search_employees(search: lookup.MemberSearch) -> Page[lookup.MemberSummary]:
    """Search staff and operators, by their store's name too."""
    return lookup.search_employees(search)


@blueprint.get("/admin/members/<uuid:user_id>")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, MemberDetailSchema)
def get_member(user_id: UUID) -> lookup.MemberDetail:
    """Get a member with their cards."""
    return lookup.get_member_detail(user_id)


@blueprint.get("/admin/members/<uuid:user_id>/orders")
@require_role(Role.OPERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(SupportOrderSchema))
def list_member_orders(page: PageRequest, user_id: UUID) -> Page[OrderSummary]:
    """List a member's orders, without plates and addresses."""
    return fetch_order_page(get_row(User, user_id).id, page)


@blueprint.get("/admin/members/<uuid:user_id>/rewards")
@require_role(Role.OPERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(RewardEntrySchema))
def list_member_rewards(page: PageRequest, user_id: UUID) -> Page[RewardEntry]:
    """List the changes of a member's tam and stamps."""
    return fetch_reward_page(get_row(User, user_id).id, page)


@blueprint.put("/admin/members/<uuid:user_id>/role")
@require_role(Role.OPERATOR)
@blueprint.arguments(RoleAssignmentSchema)
@blueprint.response(HTTPStatus.OK, MemberDetailSchema)
def assign_role(assignment: corrections.RoleAssignment, user_id: UUID) -> lookup.MemberDetail:
    """Make a member staff of a store, an operator, or a plain member again."""
    corrections.assign_role(get_current_user().id, user_id, assignment)
    db.session.commit()
    return lookup.get_member_detail(user_id)


@blueprint.put("/admin/members/<uuid:user_id>/phone")
@require_role(Role.OPERATOR)
@blueprint.arguments(PhoneReplacementSchema)
@blueprint.response(HTTPStatus.OK, MemberDetailSchema)
def replace_member_phone(replacement: corrections.PhoneReplacement, user_id: UUID) -> lookup.MemberDetail:
    """Replace a lost phone number, and sign the member out on every device."""
    corrections.replace_phone(get_current_user().id, user_id, replacement)
    db.session.commit()
    return lookup.get_member_detail(user_id)


@blueprint.post("/admin/members/<uuid:user_id>/stamp-adjustments")
@require_role(Role.OPERATOR)
@blueprint.arguments(StampAdjustmentSchema)
@blueprint.idempotent_response(HTTPStatus.OK, StampCountSchema)
def adjust_member_stamps(adjustment: corrections.StampAdjustment, user_id: UUID) -> User:
    """Add or take back stamps. Twelve make a coupon, as when they are earned."""
    corrections.adjust_member_stamps(get_current_user().id, user_id, adjustment)
    return get_row(User, user_id)
