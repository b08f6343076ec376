from http import HTTPStatus
from uuid import UUID

from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import define_page_schema
from hanjan.api.coupons.schemas import (
    CouponTemplateQuerySchema,
    CouponTemplateRequestSchema,
    CouponTemplateSchema,
)
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.coupons import CouponTemplate
from hanjan.services.queries import Page, get_row
from hanjan.services.rewards import coupon_templates
from hanjan.services.rewards.coupon_templates import TemplateSearch, TemplateTerms

blueprint = Blueprint("admin_coupon_templates", __name__)


@blueprint.get("/admin/coupon-templates")
@require_role(Role.OPERATOR)
@blueprint.arguments(CouponTemplateQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(CouponTemplateSchema))
def list_coupon_templates(search: TemplateSearch) -> Page[CouponTemplate]:
    """Search the coupon templates by name."""
    return coupon_templates.fetch_template_page(search)


@blueprint.post("/admin/coupon-templates")
@require_role(Role.OPERATOR)
@blueprint.arguments(CouponTemplateRequestSchema)
@blueprint.response(HTTPStatus.CREATED, CouponTemplateSchema)
def create_coupon_template(terms: TemplateTerms) -> CouponTemplate:
    """Create a coupon template."""
    template = coupon_templates.create_template(get_current_user().id, terms)
    db.session.commit()
    return template


@blueprint.get("/admin/coupon-templates/<uuid:template_id>")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, CouponTemplateSchema)
def get_coupon_template(template_id: UUID) -> CouponTemplate:
    """Get a coupon template."""
    return get_row(CouponTemplate, template_id)


@blueprint.put("/admin/coupon-templates/<uuid:template_id>")
@require_role(Role.OPERATOR)
@blueprint.arguments(CouponTemplateRequestSchema)
@blueprint.response(HTTPStatus.OK, CouponTemplateSchema)
def update_coupon_template(terms: TemplateTerms, template_id: UUID) -> CouponTemplate:
    """Replace a template's terms. Issued coupons keep theirs."""
    template = coupon_templates.update_template(get_current_user().id, template_id, terms)
    db.session.commit()
    return template


@blueprint.delete("/admin/coupon-templates/<uuid:template_id>")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.NO_CONTENT)
def archive_coupon_template(template_id: UUID) -> None:
    """Archive a template, so that no more coupons are issued from it."""
    coupon_templates.archive_template(get_current_user().id, template_id)
    db.session.commit()


@blueprint.post("/admin/coupon-templates/<uuid:template_id>/restore")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, CouponTemplateSchema)
def restore_coupon_template(template_id: UUID) -> CouponTemplate:
    """Restore an archived template."""
    template = coupon_templates.restore_template(get_current_user().id, template_id)
    db.session.commit()
    return template
