from uuid import uuid4

from flask import Blueprint, Response, jsonify
from webargs.flaskparser import use_kwargs

from hanjan.api.auth.routes import Authentication
from hanjan.api.auth.schemas import AuthenticationSchema
from hanjan.api.common.fields import Identifier
from hanjan.api.common.schemas import RequestSchema
from hanjan.api.me.schemas import Nickname
from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.services.accounts.identifiers import find_user
from hanjan.services.accounts.sessions import create_session
from hanjan.services.accounts.sign_in import create_user

blueprint = Blueprint("dev_sessions", __name__)


class TestLoginSchema(RequestSchema):
    identifier = Identifier()
    nickname = Nickname()


@blueprint.post("/sessions")
@use_kwargs(TestLoginSchema)
def create_test_session(identifier: str | None = None, nickname: str | None = None) -> Response:
    """Sign in with no code. With `nickname`, an unknown or omitted `identifier` becomes a new member."""
    identifier = identifier or f"{uuid4().hex}@example.com"
    user = find_user(identifier)
    if user is None:
        if nickname is None:
            raise NotFoundError(User.__name__)
        user = create_user(identifier, nickname)
    session = create_session(user.id, device_name="Test login")
    db.session.commit()
    return jsonify(AuthenticationSchema().dump(Authentication(session)))
