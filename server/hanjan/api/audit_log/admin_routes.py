from http import HTTPStatus

from hanjan.api.audit_log.schemas import AuditEntrySchema, AuditQuerySchema
from hanjan.api.common.access import require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import define_page_schema
from hanjan.models.accounts import Role
from hanjan.services.audit_log import reading
from hanjan.services.queries import Page

blueprint = Blueprint("admin_audit_log", __name__)


@blueprint.get("/admin/audit-log")
@require_role(Role.OPERATOR)
@blueprint.arguments(AuditQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, define_page_schema(AuditEntrySchema))
def search_audit_log(search: reading.AuditSearch) -> Page[reading.NamedAuditEntry]:
    """List the writes of staff and operators."""
    return reading.search_audit_log(search)
