from datetime import UTC, datetime

from marshmallow import fields, validate

from hanjan.api.common.fields import Text
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.services.notices.editing import NoticeInput
from hanjan.services.notices.reading import PINNED_NOTICE_ID

PUBLICATION_RANGE = validate.Range(datetime(2000, 1, 1, tzinfo=UTC), datetime(2100, 1, 1, tzinfo=UTC))


class NoticeSummarySchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    title_en = fields.String()
    link_url = fields.String(allow_none=True)
    published_at = fields.AwareDateTime()


class NoticeSchema(NoticeSummarySchema):
    body = fields.String()
    body_en = fields.String()
    is_featured = fields.Boolean()
    is_pinned = fields.Function(lambda notice: notice.id == PINNED_NOTICE_ID, metadata={"type": "boolean"})


class NoticeInputSchema(RequestSchema):
    result_type = NoticeInput

    title = Text(required=True, min_length=1, max_length=100)
    title_en = Text(required=True, min_length=1, max_length=100)
    body = Text(required=True, min_length=1, max_length=5_000)
    body_en = Text(required=True, min_length=1, max_length=5_000)
    link_url = Text(
        max_length=2_000,
        allow_none=True,
        validate=validate.URL(schemes={"https"}, error="Must be an address that starts with https://."),
    )
    is_featured = fields.Boolean()
    published_at = fields.AwareDateTime(
        allow_none=True,
        validate=PUBLICATION_RANGE,
        metadata={"description": "A future time schedules the notice. Omitted: now, or unchanged."},
    )


class NoticeSearchQuerySchema(RequestSchema):
    search = Text(max_length=100)
