import re
from pathlib import Path

import pytest

from hanjan.environment import ConfigurationError, EnvironmentSchema, load_settings
from hanjan.production import create_config, create_gateways

OPERATIONS_PAGE = Path(__file__).parents[3] / "docs" / "operations.md"
REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "REDIS_URL",
    "JWT_SECRET_KEY",
    "CREDENTIAL_KEY",
    "PUBLIC_URL",
    "PAYMENT_GATEWAY_URL",
    "PAYMENT_GATEWAY_KEY",
    "SMS_GATEWAY_URL",
    "SMS_GATEWAY_KEY",
    "MAIL_SERVER",
    "MAIL_SENDER",
    "MEDIA_DIRECTORY",
]


def get_error_message(environment):
    with pytest.raises(ConfigurationError) as error:
        load_settings(environment)
    return str(error.value)


def list_reported_variables(environment):
    return re.findall(r"^(\w+):", get_error_message(environment), re.MULTILINE)


def test_all_missing_variables_are_reported_at_once():
    assert list_reported_variables({}) == REQUIRED_VARIABLES


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_blank_variable_counts_as_missing(environment, name):
    assert list_reported_variables(environment | {name: " "}) == [name]


@pytest.mark.parametrize("name", ["JWT_SECRET_KEY", "CREDENTIAL_KEY"])
@pytest.mark.parametrize("secret", ["9f8c2b7a61d04e35", "ab" * 32, "development-only-jwt-secret-key-0000"])
def test_weak_secret_is_named_but_not_repeated(environment, name, secret):
    message = get_error_message(environment | {name: secret})

    assert message.startswith(f"{name}: Too weak")
    assert secret not in message


def test_two_secrets_must_differ(environment):
    environment["CREDENTIAL_KEY"] = environment["JWT_SECRET_KEY"]

    assert list_reported_variables(environment) == ["CREDENTIAL_KEY"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite://"),
        ("REDIS_URL", "memory://"),
        ("REDIS_URL", "rediss://cache.example:6379/0"),
        ("PUBLIC_URL", "hanjan.example"),
        ("PAYMENT_GATEWAY_URL", "http://pay.example"),
        ("SMS_GATEWAY_KEY", "two words"),
        ("TRUSTED_PROXY_COUNT", "yes"),
        ("CASH_OUT_PERCENT", "140"),
        ("IOS_APP_ID", "kr.hanjan.app"),
        ("ANDROID_CERTIFICATE_FINGERPRINT", "AB:CD"),
    ],
)
def test_invalid_value_names_its_variable(environment, name, value):
    assert list_reported_variables(environment | {name: value}) == [name]


def test_remote_mail_server_requires_tls(environment):
    assert list_reported_variables(environment | {"MAIL_SERVER": "smtp.example"}) == ["MAIL_SECURITY"]


def test_mail_username_requires_a_password(environment):
    assert list_reported_variables(environment | {"MAIL_USERNAME": "hanjan"}) == ["MAIL_PASSWORD"]


def test_disk_and_bucket_exclude_each_other(environment):
    assert list_reported_variables(environment | {"S3_BUCKET": "media"}) == ["MEDIA_DIRECTORY"]


def test_unusable_media_directory_is_named(environment, tmp_path):
    (tmp_path / "media").write_text("A file, not a directory.")

    with pytest.raises(ConfigurationError, match="MEDIA_DIRECTORY"):
        create_gateways(load_settings(environment))


def test_variables_reach_the_config(environment):
    environment |= {"DAILY_SMS_BUDGET": "25", "PUBLIC_URL": "https://hanjan.example/"}

    config = create_config(load_settings(environment))

    assert (config.daily_sms_budget, config.public_url) == (25, "https://hanjan.example")


def test_every_variable_is_documented():
    page = OPERATIONS_PAGE.read_text()

    assert [name for name in EnvironmentSchema().fields if f"`{name.upper()}`" not in page] == []
