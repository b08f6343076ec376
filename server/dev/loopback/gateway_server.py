"""A payment and SMS gateway that follows the HTTP contracts of docs/operations.md."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from pathlib import Path
from threading import Thread
from uuid import UUID

from flask import Flask, Response, abort, request
from werkzeug.serving import make_server

from dev.fakes import create_fake_gateways
from dev.fakes.payment import Behavior
from hanjan.gateways.protocols import CancellationRefusedError, ChargeDeclinedError, GatewayUnavailableError

API_KEY = "loopback-gateway-key"


class GatewayServer:
    """`payment` holds the charges and `outbox` the messages. Its attributes can change while it runs."""

    def __init__(self, state_directory: Path) -> None:
        fakes = create_fake_gateways(state_directory)
        self.payment = fakes.payment
        self.outbox = fakes.outbox
        # The time between a request's effect and its answer.
        self.delay_seconds = 0.0
        # If set, every request gets this answer and has no effect.
        self.forced_response: tuple[str, int] | None = None
        self.http_server = make_server("127.0.0.1", 0, self._create_app(), threaded=True)
        self.url = f"http://127.0.0.1:{self.http_server.port}"

    def _create_app(self) -> Flask:
        app = Flask(__name__)
        app.before_request(self._check_request)
        app.after_request(self._delay_response)
        app.put("/registrations/<uuid:registration_id>")(self._start_registration)
        app.get("/registrations/<uuid:registration_id>")(self._get_registration)
        app.put("/charges/<uuid:payment_id>")(self._create_charge)
        app.put("/charges/<uuid:payment_id>/cancellation")(self._cancel_charge)
        app.post("/messages")(self._send_message)
        return app

    def complete_registration(self, registration_id: str, behavior: Behavior = Behavior.APPROVE) -> None:
        """Act as a member who fills in the gateway's page."""
        self.payment.complete_registration(UUID(registration_id), behavior)

    def _check_request(self) -> tuple[str, int] | None:
        if request.headers.get("Authorization") != f"Bearer {API_KEY}":
            abort(HTTPStatus.UNAUTHORIZED)
        return self.forced_response

    def _delay_response(self, response: Response) -> Response:
        time.sleep(self.delay_seconds)
        return response

    def _start_registration(self, registration_id: UUID) -> dict[str, str]:
        return {"pageUrl": self.payment.start_registration(registration_id, request.get_json()["returnUrl"])}

    def _get_registration(self, registration_id: UUID) -> dict[str, str]:
        method = self.payment.get_registration(registration_id)
        return {"status": "completed", **vars(method)} if method else {"status": "pending"}

    def _create_charge(self, payment_id: UUID) -> dict[str, str]:
        body = request.get_json()
        try:
            self.payment.charge(payment_id, body["token"], body["amount"])
        except ChargeDeclinedError:
            return {"status": "declined"}
        except GatewayUnavailableError:
            abort(HTTPStatus.GATEWAY_TIMEOUT)
        return {"status": "approved"}

    def _cancel_charge(self, payment_id: UUID) -> dict[str, str]:
        try:
            self.payment.cancel(payment_id)
        except CancellationRefusedError:
            return {"status": "refused"}
        return {"status": "cancelled"}

    def _send_message(self) -> dict[str, str]:
        body = request.get_json()
        self.outbox.add_message(body["to"], body["body"])
        return {"status": "accepted"}


@contextmanager
def run_gateway_server(state_directory: Path) -> Iterator[GatewayServer]:
    """Serve on a free port, in a thread of this process."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    gateway = GatewayServer(state_directory)
    Thread(target=gateway.http_server.serve_forever, kwargs={"poll_interval": 0.05}, daemon=True).start()
    try:
        yield gateway
    finally:
        gateway.http_server.shutdown()
