from flask import Blueprint, Response, jsonify
from webargs.flaskparser import use_kwargs

from dev.fakes import get_fake_gateways
from hanjan.api.common.fields import Identifier

blueprint = Blueprint("dev_messages", __name__)


@blueprint.get("/messages")
@use_kwargs({"recipient": Identifier()}, location="query")
def list_messages(recipient: str | None = None) -> Response:
    return jsonify(items=get_fake_gateways().outbox.list_messages(recipient))
