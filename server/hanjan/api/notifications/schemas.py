from marshmallow import fields

from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.models.notifications import NotificationKind


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(NotificationKind, by_value=True)
    target_id = fields.UUID(allow_none=True)
    amount = fields.Integer(allow_none=True)
    label = fields.String(allow_none=True)
    read_at = fields.AwareDateTime(allow_none=True)
    created_at = fields.AwareDateTime()


class UnreadCountSchema(ResponseSchema):
    unread_count = fields.Integer()


class MarkReadRequestSchema(RequestSchema):
    newest_id = fields.UUID(metadata={"description": "Notifications newer than this one stay unread."})
