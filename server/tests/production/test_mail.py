import email
import email.policy
import socket
import ssl
import subprocess
from contextlib import ExitStack

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask import Flask

from hanjan.environment import load_settings
from hanjan.gateways.mail import SmtpMailGateway
from hanjan.gateways.protocols import GatewayUnavailableError
from hanjan.production import init_mail

ADDRESS = "member@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return self.reply


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def create_tls_context(tmp_path, monkeypatch):
    """Return a function that creates a server context with a self-signed certificate."""

    def create_context(*, subject="IP:127.0.0.1", is_trusted=True):
        options = "-x509 -nodes -newkey rsa:2048 -keyout key.pem -out certificate.pem -subj /CN=mail"
        command = ["openssl", "req", *options.split(), "-addext", f"subjectAltName={subject}"]
        subprocess.run(command, cwd=tmp_path, check=True, capture_output=True)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
        return context

    return create_context


@pytest.fixture
def start_smtp_server(handler):
    """Return a function that starts a server and returns its port."""
    with ExitStack() as stack:

        def start_server(**options):
            with socket.create_server(("127.0.0.1", 0)) as free_socket:
                port = free_socket.getsockname()[1]
            controller = Controller(handler, hostname="127.0.0.1", port=port, ready_timeout=30, **options)
            controller.start()
            stack.callback(controller.stop)
            return port

        yield start_server


@pytest.fixture
def send_mail(environment):
    def send_to_port(port, security, *, address=ADDRESS, timeout_seconds=10, **variables):
        app = Flask(__name__)
        variables |= {"MAIL_PORT": str(port), "MAIL_SECURITY": security}
        init_mail(app, load_settings(environment | variables))
        with app.app_context():
            SmtpMailGateway(timeout_seconds).send(address, "한잔 인증번호", "인증번호는 123456입니다.")

    return send_to_port


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"hanjan", b"smtp-key"), handled=False)


def test_korean_message_arrives_intact(send_mail, start_smtp_server, handler):
    send_mail(start_smtp_server(), "none")

    [message] = handler.messages
    assert (message["To"], message["Subject"]) == (ADDRESS, "한잔 인증번호")
    assert message.get_content().strip() == "인증번호는 123456입니다."


def test_hangul_domain_is_sent_as_punycode(send_mail, start_smtp_server, handler):
    send_mail(start_smtp_server(), "none", address="member@예시.한국")

    assert [message["To"] for message in handler.messages] == ["member@xn--vv4b11d.xn--3e0b707e"]


def test_starttls_signs_in_and_sends(send_mail, start_smtp_server, create_tls_context, handler):
    port = start_smtp_server(tls_context=create_tls_context(), authenticator=check_login, auth_required=True)

    send_mail(port, "starttls", MAIL_USERNAME="hanjan", MAIL_PASSWORD="smtp-key")

    assert len(handler.messages) == 1


def test_implicit_tls_sends(send_mail, start_smtp_server, create_tls_context, handler):
    send_mail(start_smtp_server(ssl_context=create_tls_context()), "tls")

    assert len(handler.messages) == 1


# aiosmtpd logs a failed handshake as an error.
@pytest.mark.logs_errors
@pytest.mark.parametrize(("security", "server_option"), [("starttls", "tls_context"), ("tls", "ssl_context")])
@pytest.mark.parametrize("certificate", [{"is_trusted": False}, {"subject": "DNS:other.example"}])
def test_unverified_certificate_is_refused(
    send_mail, start_smtp_server, create_tls_context, security, server_option, certificate
):
    port = start_smtp_server(**{server_option: create_tls_context(**certificate)})

    with pytest.raises(GatewayUnavailableError, match="SSLCertVerificationError"):
        send_mail(port, security)


def test_server_without_starttls_gets_no_message(send_mail, start_smtp_server, handler):
    with pytest.raises(GatewayUnavailableError):
        send_mail(start_smtp_server(), "starttls")

    assert handler.messages == []


def test_wrong_password_is_reported(send_mail, start_smtp_server, create_tls_context):
    port = start_smtp_server(tls_context=create_tls_context(), authenticator=check_login, auth_required=True)

    with pytest.raises(GatewayUnavailableError, match="SMTPAuthenticationError"):
        send_mail(port, "starttls", MAIL_USERNAME="hanjan", MAIL_PASSWORD="wrong")


def test_rejected_message_is_reported(send_mail, start_smtp_server, handler):
    handler.reply = "550 Mailbox unavailable"

    with pytest.raises(GatewayUnavailableError):
        send_mail(start_smtp_server(), "none")


def test_unresponsive_server_times_out(send_mail, unresponsive_port):
    with pytest.raises(GatewayUnavailableError):
        send_mail(unresponsive_port, "none", timeout_seconds=0.1)
