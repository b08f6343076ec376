from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


class GatewayUnavailableError(Exception):
    """The gateway timed out or failed, so the outcome of the call is unknown."""


class ChargeDeclinedError(Exception):
    """The gateway refused the charge and took no money."""


class CancellationRefusedError(Exception):
    """The gateway will never return this charge, so an operator has to."""


@dataclass(frozen=True)
class RegisteredPaymentMethod:
    token: str
    label: str
    last4: str


class PaymentGateway(Protocol):
    """Every method can raise `GatewayUnavailableError`, and is idempotent by its id."""

    def start_registration(self, registration_id: UUID, return_url: str) -> str:
        """Return the URL of the gateway's page that takes a bank card and then opens `return_url`."""

    def get_registration(self, registration_id: UUID) -> RegisteredPaymentMethod | None:
        """Return the payment method, or None if the member has not completed the page."""

    def charge(self, payment_id: UUID, token: str, amount: int) -> None:
        """Raise `ChargeDeclinedError` if refused, which includes a `payment_id` already cancelled."""

    def cancel(self, payment_id: UUID) -> None:
        """Return the whole charge, or bar one that has not arrived. Can raise `CancellationRefusedError`."""


class SmsGateway(Protocol):
    def send(self, phone: str, body: str) -> None:
        """Send to an E.164 number. Can raise `GatewayUnavailableError`."""


class MailGateway(Protocol):
    def send(self, address: str, subject: str, body: str) -> None:
        """Can raise `GatewayUnavailableError`."""


class FileStorage(Protocol):
    """Every method can raise `GatewayUnavailableError`."""

    def save(self, name: str, content: bytes) -> None: ...

    def read(self, name: str) -> bytes | None:
        """Return None if no file has this name."""

    def delete(self, name: str) -> None:
        """Do nothing if no file has this name."""
