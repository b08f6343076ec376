from marshmallow import fields

from hanjan.api.common.fields import Identifier, Text
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.api.me.schemas import CurrentUserSchema, Nickname, VerificationDigits
from hanjan.services.accounts.codes import Language
from hanjan.services.accounts.sign_in import SignInRequest


class CodeRequestSchema(RequestSchema):
    identifier = Identifier(required=True)
    language = fields.Enum(Language, by_value=True, metadata={"description": "Korean if omitted."})


class SentCodeSchema(ResponseSchema):
    retry_after_seconds = fields.Integer()
    expires_in_seconds = fields.Integer()


class SignInRequestSchema(RequestSchema):
    result_type = SignInRequest

    identifier = Identifier(required=True)
    code = VerificationDigits(required=True)
    nickname = Nickname()
    has_accepted_terms = fields.Boolean(
        metadata={"description": "Consent to the terms, the privacy notice and being 14 or older."}
    )
    device_id = Text(min_length=1, max_length=200, allow_none=True)
    device_name = Text(max_length=200, allow_none=True)


class AuthenticationSchema(ResponseSchema):
    access_token = fields.String()
    user = fields.Nested(CurrentUserSchema, attribute="session")
