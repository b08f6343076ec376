"""The operator's payment and SMS gateways. docs/operations.md has their contracts."""

import logging
from typing import Any
from uuid import UUID

import requests
from requests.adapters import HTTPAdapter

from hanjan.gateways.protocols import (
    CancellationRefusedError,
    ChargeDeclinedError,
    GatewayUnavailableError,
    RegisteredPaymentMethod,
)

logger = logging.getLogger(__name__)

# Together below the app's 15 seconds, so that the member gets the server's answer.
CONNECT_TIMEOUT_SECONDS = 3
READ_TIMEOUT_SECONDS = 10
MAX_IDLE_CONNECTIONS = 100


def report_failure(message: str) -> GatewayUnavailableError:
    """Log the cause, which is lost when a service turns the error into a refusal for the member."""
    logger.warning("Gateway failure: %s", message)
    return GatewayUnavailableError(message)


class GatewayClient:
    def __init__(
        self, base_url: str, api_key: str, read_timeout_seconds: float = READ_TIMEOUT_SECONDS
    ) -> None:
        self.base_url = base_url.rstrip("/")
        self.timeout = (CONNECT_TIMEOUT_SECONDS, read_timeout_seconds)
        self.session = requests.Session()
        self.session.headers["Authorization"] = f"Bearer {api_key}"
        self.session.mount(self.base_url, HTTPAdapter(pool_maxsize=MAX_IDLE_CONNECTIONS))

    def send_request(self, method: str, path: str, body: dict[str, Any] | None = None) -> object:
        """Return the JSON body. A redirect is not followed, so the body goes to `base_url` only."""
        try:
            response = self.session.request(
                method, self.base_url + path, json=body, timeout=self.timeout, allow_redirects=False
            )
            if response.status_code != requests.codes.ok:
                raise report_failure(f"{method} {path} answered {response.status_code}.")
            return response.json()
        except requests.RequestException as error:
            raise report_failure(f"{method} {path} failed: {type(error).__name__}.") from error


class HttpPaymentGateway:
    """Only an explicit `status` counts as an outcome: a proxy's own 200 must not approve a charge."""

    def __init__(self, client: GatewayClient) -> None:
        self.client = client

    def start_registration(self, registration_id: UUID, return_url: str) -> str:
        match self.client.send_request("PUT", f"/registrations/{registration_id}", {"returnUrl": return_url}):
            case {"pageUrl": str(page_url)}:
                return page_url
        raise report_failure(f"The answer for registration {registration_id} has no pageUrl.")

    def get_registration(self, registration_id: UUID) -> RegisteredPaymentMethod | None:
        match self.client.send_request("GET", f"/registrations/{registration_id}"):
            case {"status": "completed", "token": str(token), "label": str(label), "last4": str(last4)}:
                return RegisteredPaymentMethod(token, label, last4)
            case {"status": "pending"}:
                return None
        raise report_failure(f"The answer for registration {registration_id} is malformed.")

    def charge(self, payment_id: UUID, token: str, amount: int) -> None:
        body = {"token": token, "amount": amount, "currency": "KRW"}
        match self.client.send_request("PUT", f"/charges/{payment_id}", body):
            case {"status": "approved"}:
                return
            case {"status": "declined"}:
                raise ChargeDeclinedError
        raise report_failure(f"The answer for charge {payment_id} has no known status.")

    def cancel(self, payment_id: UUID) -> None:
        match self.client.send_request("PUT", f"/charges/{payment_id}/cancellation"):
            case {"status": "cancelled"}:
                return
            case {"status": "refused"}:
                raise CancellationRefusedError
        raise report_failure(f"The answer for cancellation {payment_id} has no known status.")


class HttpSmsGateway:
    def __init__(self, client: GatewayClient) -> None:
        self.client = client

    def send(self, phone: str, body: str) -> None:
        match self.client.send_request("POST", "/messages", {"to": phone, "body": body}):
            case {"status": "accepted"}:
                return
        raise report_failure("The SMS gateway did not accept the message.")
