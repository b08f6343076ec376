from marshmallow import fields, validate

from hanjan.api.common.schemas import PageQuerySchema, ResponseSchema
from hanjan.api.reports.schemas import CalendarDate
from hanjan.services.audit_log.actions import AUDIT_ACTIONS, AUDIT_RESOURCES
from hanjan.services.audit_log.reading import AuditSearch


class AuditQuerySchema(PageQuerySchema):
    result_type = AuditSearch

    actor_id = fields.UUID()
    target_id = fields.UUID()
    resource = fields.String(validate=validate.OneOf(AUDIT_RESOURCES))
    start_date = CalendarDate()
    end_date = CalendarDate()


class AuditTargetSchema(ResponseSchema):
    name = fields.String()
    name_en = fields.String()


class AuditChangeSchema(ResponseSchema):
    """The values of `storeId` and `userId` are the store's name and the member's nickname."""

    name = fields.String()
    value = fields.Raw(allow_none=True)
    is_update = fields.Boolean()
    old_value = fields.Raw(allow_none=True)


class AuditEntrySchema(ResponseSchema):
    id = fields.UUID(attribute="entry.id")
    created_at = fields.AwareDateTime(attribute="entry.created_at")
    action = fields.String(attribute="entry.action", validate=validate.OneOf(AUDIT_ACTIONS))
    actor_id = fields.UUID(attribute="entry.actor_id")
    actor_nickname = fields.String()
    target_id = fields.UUID(attribute="entry.target_id", allow_none=True)
    target = fields.Nested(AuditTargetSchema, allow_none=True)
    changes = fields.List(fields.Nested(AuditChangeSchema))
