from contextvars import Context
from functools import partialmethod
from uuid import uuid4

from flask import has_app_context
from flask_jwt_extended import create_access_token

from hanjan.extensions import db
from hanjan.services.accounts.sessions import SESSION_LIFETIME, create_session


def run_isolated(function, *arguments, **keywords):
    """Run `function` outside the test's app context, then let the test's rows reload from the database."""
    result = Context().run(function, *arguments, **keywords)
    if has_app_context():
        db.session.rollback()
        db.session.expire_all()
    return result


class ApiClient:
    """Calls the API as `user`. `body` is sent as JSON and may hold ids and enums."""

    def __init__(self, app, user=None):
        self.app = app
        self.user = user
        self.session_id = None
        if user is not None:
            self.session_id = create_session(user.id).id
            db.session.commit()

    def create_token(self):
        """A token per request stays valid when a test moves the clock."""
        with self.app.app_context():
            return create_access_token(str(self.session_id), expires_delta=SESSION_LIFETIME)

    def send_request(self, method, path, body=None, *, key=None, headers=None, **options):
        """Send a new Idempotency-Key unless `key` is given."""
        all_headers = {"Idempotency-Key": key or uuid4().hex}
        if self.session_id:
            all_headers["Authorization"] = f"Bearer {self.create_token()}"
        if body is not None:
            options["json"] = body
        client = self.app.test_client()
        return run_isolated(
            client.open, path, method=method, headers=all_headers | (headers or {}), **options
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def connect_socket(self):
        socket_server = self.app.extensions["socketio"]
        auth = {"token": self.create_token()} if self.session_id else None
        return run_isolated(socket_server.test_client, self.app, auth=auth)


def list_changes(socket):
    """Return the change messages that `socket` has received since the last call."""
    return [change for packet in socket.get_received() for change in packet["args"][0]]
