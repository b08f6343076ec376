"""The production settings, read from environment variables. A field's variable is its name in upper case."""

import re
from collections.abc import Mapping
from typing import Any
from urllib.parse import urlsplit

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate, validates_schema

from hanjan.gateways.mail import MailSecurity

Settings = dict[str, Any]

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")
MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTERS = 10
PLACEHOLDER = re.compile("secret|password|change.?me|example|development", re.IGNORECASE)
PAIRED_SETTINGS = (("mail_username", "mail_password"), ("s3_access_key_id", "s3_secret_access_key"))


class ConfigurationError(Exception):
    """Has a line per wrong variable. It never repeats a value, which may be a secret."""


def validate_secret(secret: str) -> None:
    is_short = len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_DISTINCT_CHARACTERS
    if is_short or PLACEHOLDER.search(secret):
        raise ValidationError(
            f"Too weak: use {MIN_SECRET_LENGTH} or more random characters, as from `openssl rand -hex 32`."
        )


def validate_https_url(url: str) -> None:
    validate.URL(schemes={"http", "https"}, require_tld=False)(url)
    if urlsplit(url).scheme != "https" and urlsplit(url).hostname not in LOOPBACK_HOSTS:
        raise ValidationError("Must start with https://, unless its host is the loopback address.")


def require_pattern(pattern: str, description: str) -> validate.Regexp:
    return validate.Regexp(pattern, error=f"Must be {description}.")


API_KEY_FORMAT = require_pattern(r"[!-~]+\Z", "ASCII with no spaces")
# Without that parameter, Celery accepts any certificate.
REDIS_URL_FORMAT = require_pattern(
    "redis://|rediss://.*[?&]ssl_cert_reqs=required",
    "a redis:// URL, or a rediss:// URL with ?ssl_cert_reqs=required",
)


class EnvironmentSchema(Schema):
    """A field with no default here takes that of `Config`, or is absent."""

    class Meta:
        unknown = EXCLUDE

    database_url = fields.String(
        required=True, validate=require_pattern(r"postgresql(\+psycopg)?://", "a postgresql:// URL")
    )
    database_pool_size = fields.Integer(validate=validate.Range(min=1))
    redis_url = fields.String(required=True, validate=REDIS_URL_FORMAT)
    redis_key_prefix = fields.String()
    jwt_secret_key = fields.String(required=True, validate=validate_secret)
    credential_key = fields.String(required=True, validate=validate_secret)
    public_url = fields.String(
        required=True, validate=validate_https_url, post_load=lambda url: url.rstrip("/")
    )
    trusted_proxy_count = fields.Integer(load_default=0, validate=validate.Range(min=0))
    log_level = fields.String(
        load_default="INFO", pre_load=str.upper, validate=validate.OneOf(["INFO", "WARNING", "ERROR"])
    )
    daily_sms_budget = fields.Integer(validate=validate.Range(min=1))
    cash_out_percent = fields.Integer(validate=validate.Range(0, 100))
    small_cash_out_percent = fields.Integer(validate=validate.Range(0, 100))
    ios_app_id = fields.String(validate=require_pattern(r"[A-Z0-9]{10}\.[\w.-]+\Z", "<team id>.<bundle id>"))
    android_certificate_fingerprint = fields.String(
        pre_load=str.upper,
        validate=require_pattern(r"([0-9A-F]{2}:){31}[0-9A-F]{2}\Z", "32 hex bytes separated by colons"),
    )

    payment_gateway_url = fields.String(required=True, validate=validate_https_url)
    payment_gateway_key = fields.String(required=True, validate=API_KEY_FORMAT)
    sms_gateway_url = fields.String(required=True, validate=validate_https_url)
    sms_gateway_key = fields.String(required=True, validate=API_KEY_FORMAT)

    mail_server = fields.String(required=True)
    mail_port = fields.Integer(load_default=587, validate=validate.Range(1, 65_535))
    mail_security = fields.Enum(MailSecurity, by_value=True, load_default=MailSecurity.STARTTLS)
    mail_sender = fields.Email(required=True)
    mail_username = fields.String()
    mail_password = fields.String()

    media_directory = fields.String()
    s3_bucket = fields.String()
    s3_region = fields.String(load_default="ap-northeast-2")
    s3_endpoint_url = fields.String(validate=validate_https_url)
    s3_access_key_id = fields.String()
    s3_secret_access_key = fields.String()

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_name.upper()
        field_obj.error_messages["required"] = "Not set."

    @validates_schema(skip_on_field_errors=False)
    def validate_file_storage(self, settings: Settings, **_kwargs: Any) -> None:
        if ("media_directory" in settings) == ("s3_bucket" in settings):
            raise ValidationError("Set either this or S3_BUCKET, and not both.", "media_directory")

    @validates_schema
    def validate_distinct_secrets(self, settings: Settings, **_kwargs: Any) -> None:
        if settings["credential_key"] == settings["jwt_secret_key"]:
            raise ValidationError("Must differ from JWT_SECRET_KEY.", "credential_key")

    @validates_schema
    def validate_mail_security(self, settings: Settings, **_kwargs: Any) -> None:
        if settings["mail_security"] is MailSecurity.NONE and settings["mail_server"] not in LOOPBACK_HOSTS:
            raise ValidationError("Can be none only if MAIL_SERVER is the loopback address.", "mail_security")

    @validates_schema
    def validate_pairs(self, settings: Settings, **_kwargs: Any) -> None:
        for first_name, second_name in PAIRED_SETTINGS:
            if (first_name in settings) != (second_name in settings):
                raise ValidationError(f"Set both this and {first_name.upper()}, or neither.", second_name)


def load_settings(environment: Mapping[str, str]) -> Settings:
    """An empty variable counts as not set."""
    variables = {name: value.strip() for name, value in environment.items() if value.strip()}
    try:
        settings: Settings = EnvironmentSchema().load(variables)
    except ValidationError as error:
        lines = [f"{name}: {' '.join(messages)}" for name, messages in error.messages_dict.items()]
        raise ConfigurationError("\n".join(lines)) from None
    return settings
