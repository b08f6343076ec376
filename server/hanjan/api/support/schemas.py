from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from hanjan.api.cards.schemas import CardSchema
from hanjan.api.common.fields import Digits, Integer, MobileNumber, Text, parse_identifier
from hanjan.api.common.schemas import PageQuerySchema, RequestSchema, ResponseSchema
from hanjan.api.me.schemas import UserSchema
from hanjan.api.orders.schemas import OrderSummarySchema
from hanjan.models.accounts import Role
from hanjan.services.cards.numbers import CARD_NUMBER_LENGTH
from hanjan.services.support.corrections import PhoneReplacement, RoleAssignment, StampAdjustment
from hanjan.services.support.lookup import MemberSearch

MAX_REASON_LENGTH = 200
MAX_STAMP_CHANGE = 24


def create_member_search(query: str = "", **page: Any) -> MemberSearch:
    try:
        identifier = parse_identifier(query)
    except ValidationError:
        identifier = None
    return MemberSearch(query=query, identifier=identifier, **page)


class MemberQuerySchema(PageQuerySchema):
    result_type = create_member_search

    query = Text(
        max_length=254, metadata={"description": "A phone number, an e-mail address or part of a nickname."}
    )


class CardQuerySchema(RequestSchema):
    number = Digits(
        min_length=CARD_NUMBER_LENGTH,
        max_length=40,
        required=True,
        metadata={"description": "The card's number or one of its barcodes."},
    )


class RoleAssignmentSchema(RequestSchema):
    result_type = RoleAssignment

    role = fields.Enum(Role, by_value=True, required=True)
    store_id = fields.UUID(allow_none=True)

    @validates_schema
    def validate_store(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if (data.get("store_id") is not None) != (data["role"] is Role.STAFF):
            raise ValidationError("Required exactly when role is staff.", "store_id")


class PhoneReplacementSchema(RequestSchema):
    result_type = PhoneReplacement

    phone = MobileNumber(required=True)
    reason = Text(min_length=1, max_length=MAX_REASON_LENGTH, required=True)


class StampAdjustmentSchema(RequestSchema):
    result_type = StampAdjustment

    stamp_change = Integer(
        minimum=-MAX_STAMP_CHANGE,
        maximum=MAX_STAMP_CHANGE,
        required=True,
        validate=validate.NoneOf([0], error="Must not be 0."),
    )
    reason = Text(min_length=1, max_length=MAX_REASON_LENGTH, required=True)


class MemberSummarySchema(ResponseSchema):
    id = fields.UUID(attribute="user.id")
    user = fields.Nested(UserSchema)
    store_name = fields.String(allow_none=True)


class SupportCardSchema(CardSchema):
    is_frozen_by_operator = fields.Boolean()
    sold_at = fields.AwareDateTime(allow_none=True)


class MemberDetailSchema(MemberSummarySchema):
    cards = fields.List(fields.Nested(SupportCardSchema))
    total_balance = fields.Integer()
    active_coupon_count = fields.Integer()


class SupportCardDetailSchema(ResponseSchema):
    id = fields.UUID(attribute="card.id")
    card = fields.Nested(SupportCardSchema)
    owner = fields.Nested(UserSchema, allow_none=True)
    batch_name = fields.String(attribute="batch.name", allow_none=True, dump_default=None)


class SupportOrderSchema(OrderSummarySchema):
    class Meta:
        exclude = ("plate", "delivery_address", "lat", "lng")


class StampCountSchema(ResponseSchema):
    id = fields.UUID()
    stamp_count = fields.Integer()
