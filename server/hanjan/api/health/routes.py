from http import HTTPStatus

from marshmallow import fields
from sqlalchemy import select

from hanjan.api.common.access import allow_anonymous
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.schemas import ResponseSchema
from hanjan.errors.common import ServiceUnavailableError
from hanjan.extensions import db, limiter
from hanjan.models.accounts import User

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, HealthSchema)
def check_health() -> dict[str, str]:
    """Answer 200 when the database answers. Payments and orders need nothing else."""
    db.session.execute(select(1))
    return {"status": "ok"}


@blueprint.get("/ready")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, HealthSchema)
def check_readiness() -> dict[str, str]:
    """Answer 200 when the database has its tables and Redis answers."""
    if not db.inspect(db.session.connection()).has_table(User.__tablename__):
        raise ServiceUnavailableError("The database is not migrated.", dependency="database")
    if not limiter.storage.check():
        raise ServiceUnavailableError("Redis does not answer.", dependency="redis")
    return {"status": "ok"}
