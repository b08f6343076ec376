from http import HTTPStatus
from uuid import UUID

from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import PageQuerySchema, define_page_schema
from hanjan.api.notices.schemas import NoticeInputSchema, NoticeSchema, NoticeSearchQuerySchema
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.notices import Notice
from hanjan.services.notices import editing
from hanjan.services.queries import Page, PageRequest, get_row

blueprint = Blueprint("admin_notices", __name__)


@blueprint.get("/admin/notices")
@require_role(Role.OPERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.arguments(NoticeSearchQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, define_page_schema(NoticeSchema))
def list_admin_notices(page: PageRequest, search: str = "") -> Page[Notice]:
    """List notices whose title contains `search`, scheduled ones too."""
    return editing.search_notices(search, page)


@blueprint.post("/admin/notices")
@require_role(Role.OPERATOR)
@blueprint.arguments(NoticeInputSchema)
@blueprint.response(HTTPStatus.CREATED, NoticeSchema)
def create_notice(notice_input: editing.NoticeInput) -> Notice:
    """Publish or schedule a notice."""
    notice = editing.create_notice(get_current_user().id, notice_input)
    db.session.commit()
    return notice


@blueprint.get("/admin/notices/<uuid:notice_id>")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.OK, NoticeSchema)
def get_admin_notice(notice_id: UUID) -> Notice:
    """Get a notice, published or scheduled."""
    return get_row(Notice, notice_id)


@blueprint.put("/admin/notices/<uuid:notice_id>")
@require_role(Role.OPERATOR)
@blueprint.arguments(NoticeInputSchema)
@blueprint.response(HTTPStatus.OK, NoticeSchema)
def update_notice(notice_input: editing.NoticeInput, notice_id: UUID) -> Notice:
    """Replace a notice."""
    notice = editing.update_notice(get_current_user().id, notice_id, notice_input)
    db.session.commit()
    return notice


@blueprint.delete("/admin/notices/<uuid:notice_id>")
@require_role(Role.OPERATOR)
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_notice(notice_id: UUID) -> None:
    """Delete a notice."""
    editing.delete_notice(get_current_user().id, notice_id)
    db.session.commit()
