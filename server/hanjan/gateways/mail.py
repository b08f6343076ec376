"""Mail over SMTP, through Flask-Mail."""

import smtplib
import ssl
from dataclasses import dataclass
from enum import StrEnum

from flask import current_app
from flask_mail import Connection, Message

from hanjan.gateways.protocols import GatewayUnavailableError


class MailSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def __init__(self, timeout_seconds: float) -> None:
        super().__init__(current_app.extensions["mail"])
        self.timeout_seconds = timeout_seconds

    def configure_host(self) -> smtplib.SMTP:
        address = (self.mail.server, self.mail.port)
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=self.timeout_seconds, context=context)
            if self.mail.use_ssl
            else smtplib.SMTP(*address, timeout=self.timeout_seconds)
        )
        if self.mail.use_tls:
            host.starttls(context=context)
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


@dataclass(frozen=True)
class SmtpMailGateway:
    """Sends with the settings of the app's Flask-Mail extension."""

    timeout_seconds: float = 10

    def send(self, address: str, subject: str, body: str) -> None:
        try:
            with VerifiedConnection(self.timeout_seconds) as connection:
                connection.send(Message(subject, recipients=[address], body=body, charset="utf-8"))
        # smtplib's and ssl's exceptions are all subclasses of it.
        except OSError as error:
            raise GatewayUnavailableError(f"The SMTP server failed: {type(error).__name__}.") from error
