from typing import Any

from marshmallow import fields

from hanjan.api.common.access import get_current_user
from hanjan.api.common.fields import Digits, Identifier, MediaUrl, Text
from hanjan.api.common.schemas import RequestSchema, ResponseSchema
from hanjan.models.accounts import Level, Role, UserSession, UserStatus
from hanjan.services.accounts.codes import CODE_LENGTH
from hanjan.services.accounts.identifiers import IdentifierChange
from hanjan.services.accounts.profiles import ProfileUpdate


class Nickname(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=20, **kwargs)

    def normalize(self, text: str) -> str:
        return " ".join(text.split())


class VerificationDigits(Digits):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=CODE_LENGTH, max_length=CODE_LENGTH, **kwargs)


class UserSchema(ResponseSchema):
    id = fields.UUID()
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    nickname = fields.String()
    photo_url = MediaUrl(attribute="photo_name")
    status = fields.Enum(UserStatus, by_value=True)
    role = fields.Enum(Role, by_value=True)
    store_id = fields.UUID(allow_none=True)
    level = fields.Enum(Level, by_value=True)
    tam_total = fields.Integer()
    stamp_count = fields.Integer()
    topup_total = fields.Integer()
    created_at = fields.AwareDateTime()


class CurrentUserSchema(UserSchema):
    """Dumps a `UserSession` as its user, with the settings of that device."""

    notifications_enabled = fields.Boolean()
    biometric_lock = fields.Boolean()

    def get_attribute(self, obj: UserSession, attr: str, default: Any) -> Any:
        return obj.biometric_lock if attr == "biometric_lock" else getattr(obj.user, attr)


class ProfileUpdateSchema(RequestSchema):
    result_type = ProfileUpdate

    nickname = Nickname()
    notifications_enabled = fields.Boolean()
    biometric_lock = fields.Boolean(metadata={"description": "Applies to the calling device only."})


class IdentifierChangeSchema(RequestSchema):
    result_type = IdentifierChange

    identifier = Identifier(required=True)
    code = VerificationDigits(required=True)
    current_identifier = Identifier()
    current_code = VerificationDigits()


class ProfilePhotoSchema(ResponseSchema):
    photo_url = MediaUrl(attribute="photo_name")


class DeviceSessionSchema(ResponseSchema):
    id = fields.UUID()
    device_name = fields.String(allow_none=True)
    created_at = fields.AwareDateTime()
    last_used_at = fields.AwareDateTime()
    is_current = fields.Function(
        lambda session: session.id == get_current_user().session_id, metadata={"type": "boolean"}
    )
