from enum import StrEnum
from pathlib import Path
from urllib.parse import urlencode
from uuid import UUID, uuid4

from flask import request

from dev.fakes.state_file import StateFile
from hanjan.gateways.protocols import (
    CancellationRefusedError,
    ChargeDeclinedError,
    GatewayUnavailableError,
    RegisteredPaymentMethod,
)
from hanjan.services.credentials import generate_digits


class Behavior(StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"
    # Takes the money, then does not answer.
    TIMEOUT = "timeout"
    # Approves the charge and refuses to cancel it.
    REFUSE_CANCEL = "refuse_cancel"


LABELS = {
    Behavior.APPROVE: "테스트 신용카드",
    Behavior.DECLINE: "거절되는 카드",
    Behavior.TIMEOUT: "응답 없는 카드",
    Behavior.REFUSE_CANCEL: "환불이 안 되는 카드",
}


def create_fake_payment_method(behavior: Behavior) -> RegisteredPaymentMethod:
    """The token starts with the behavior, so that the gateway needs no record of it."""
    return RegisteredPaymentMethod(f"{behavior}.{uuid4().hex}", LABELS[behavior], generate_digits(4))


class FakePaymentGateway:
    def __init__(self, path: Path) -> None:
        self.state = StateFile(path)
        self.state.execute(
            "CREATE TABLE IF NOT EXISTS charges (id PRIMARY KEY, behavior, amount, is_cancelled)"
        )
        self.state.execute("CREATE TABLE IF NOT EXISTS registrations (id PRIMARY KEY, token, label, last4)")

    def start_registration(self, registration_id: UUID, return_url: str) -> str:
        return f"{request.host_url}dev/gateway/{registration_id}?{urlencode({'returnUrl': return_url})}"

    def complete_registration(self, registration_id: UUID, behavior: Behavior) -> None:
        method = create_fake_payment_method(behavior)
        self.state.execute(
            "INSERT OR IGNORE INTO registrations VALUES (?, ?, ?, ?)",
            *(str(registration_id), method.token, method.label, method.last4),
        )

    def get_registration(self, registration_id: UUID) -> RegisteredPaymentMethod | None:
        rows = self.state.execute(
            "SELECT token, label, last4 FROM registrations WHERE id = ?", str(registration_id)
        )
        return RegisteredPaymentMethod(*rows[0]) if rows else None

    def charge(self, payment_id: UUID, token: str, amount: int) -> None:
        behavior = Behavior(token.partition(".")[0])
        if behavior is Behavior.DECLINE:
            raise ChargeDeclinedError
        [(is_cancelled,)] = self.state.execute(
            "INSERT INTO charges VALUES (?, ?, ?, FALSE)"
            " ON CONFLICT DO UPDATE SET id = id RETURNING is_cancelled",
            *(str(payment_id), behavior.value, amount),
        )
        if is_cancelled:
            raise ChargeDeclinedError
        if behavior is Behavior.TIMEOUT:
            raise GatewayUnavailableError

    def cancel(self, payment_id: UUID) -> None:
        [(is_cancelled,)] = self.state.execute(
            "INSERT INTO charges VALUES (?, '', 0, TRUE)"
            " ON CONFLICT DO UPDATE SET is_cancelled = behavior != ? RETURNING is_cancelled",
            *(str(payment_id), Behavior.REFUSE_CANCEL.value),
        )
        if not is_cancelled:
            raise CancellationRefusedError

    def get_net_charges(self) -> dict[UUID, int]:
        """Return the amount of each charge that was taken and not cancelled."""
        rows = self.state.execute("SELECT id, amount FROM charges WHERE NOT is_cancelled")
        return {UUID(payment_id): amount for payment_id, amount in rows}

    def get_net_total(self) -> int:
        return sum(self.get_net_charges().values())

    def count_charges(self) -> int:
        """Count the charges that took money, cancelled ones too."""
        return len(self.state.execute("SELECT id FROM charges WHERE amount > 0"))
