"""Builds the app from environment variables, with the real gateways."""

import gc
import logging.config
import os
import sys
from dataclasses import fields
from pathlib import Path

from flask import Flask
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from hanjan.app import create_app
from hanjan.config import Config
from hanjan.environment import ConfigurationError, Settings, load_settings
from hanjan.gateways import Gateways
from hanjan.gateways.files import DiskFileStorage
from hanjan.gateways.mail import MailSecurity, SmtpMailGateway
from hanjan.gateways.over_http import GatewayClient, HttpPaymentGateway, HttpSmsGateway
from hanjan.gateways.protocols import FileStorage
from hanjan.gateways.s3 import S3FileStorage
from hanjan.json_logging import build_logging_config
from hanjan.request_log import init_request_log

# gunicorn stops when a worker exits with this status, and restarts the worker after any other.
BOOT_ERROR_STATUS = 3


def create_production_app() -> Flask:
    try:
        settings = load_settings(os.environ)
        gateways = create_gateways(settings)
    except ConfigurationError as error:
        print(f"Hanjan cannot start. Correct these environment variables:\n{error}", file=sys.stderr)
        sys.exit(BOOT_ERROR_STATUS)
    logging.config.dictConfig(build_logging_config(settings["log_level"]))
    logging.captureWarnings(True)
    app = create_app(create_config(settings), gateways)
    init_mail(app, settings)
    init_request_log(app)
    proxy_count = settings["trusted_proxy_count"]
    # Flask documents this assignment as the way to add middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    # A full collection would otherwise stall a worker to visit all the modules, models and schemas.
    gc.freeze()
    return app


def create_config(settings: Settings) -> Config:
    values = {field.name: settings[field.name] for field in fields(Config) if field.name in settings}
    return Config(broker_url=settings["redis_url"], rate_limit_storage_url=settings["redis_url"], **values)


def create_gateways(settings: Settings) -> Gateways:
    payment_client = GatewayClient(settings["payment_gateway_url"], settings["payment_gateway_key"])
    sms_client = GatewayClient(settings["sms_gateway_url"], settings["sms_gateway_key"])
    return Gateways(
        payment=HttpPaymentGateway(payment_client),
        sms=HttpSmsGateway(sms_client),
        mail=SmtpMailGateway(),
        files=create_file_storage(settings),
    )


def create_file_storage(settings: Settings) -> FileStorage:
    if "s3_bucket" in settings:
        return S3FileStorage(
            bucket=settings["s3_bucket"],
            region=settings["s3_region"],
            endpoint_url=settings.get("s3_endpoint_url"),
            access_key_id=settings.get("s3_access_key_id"),
            secret_access_key=settings.get("s3_secret_access_key"),
        )
    try:
        return DiskFileStorage(Path(settings["media_directory"]))
    except OSError as error:
        raise ConfigurationError(f"MEDIA_DIRECTORY: Cannot be created: {error.strerror}.") from error


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings["mail_server"],
        MAIL_PORT=settings["mail_port"],
        MAIL_USE_TLS=settings["mail_security"] is MailSecurity.STARTTLS,
        MAIL_USE_SSL=settings["mail_security"] is MailSecurity.TLS,
        MAIL_USERNAME=settings.get("mail_username"),
        MAIL_PASSWORD=settings.get("mail_password"),
        MAIL_DEFAULT_SENDER=("Hanjan", settings["mail_sender"]),
    )
    Mail(app)
