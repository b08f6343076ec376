"""Access rules. Every view declares exactly one, directly under its route decorator."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any, TypeVar, cast
from uuid import UUID

import flask_jwt_extended
from marshmallow import Schema, fields
from sqlalchemy import bindparam, select

from hanjan.errors.common import ForbiddenError, InvalidInputError
from hanjan.extensions import jwt
from hanjan.models.accounts import Role, User, UserSession
from hanjan.models.stores import Store
from hanjan.services.queries import execute_core, get_row

View = Callable[..., Any]
ViewT = TypeVar("ViewT", bound=View)

ROLE_RANKS = {Role.MEMBER: 0, Role.STAFF: 1, Role.OPERATOR: 2}
SESSION_USER_QUERY = (
    select(User.id, User.role, User.store_id)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"))
)


class StaffStoreQuerySchema(Schema):
    requested_store_id = fields.UUID(
        data_key="storeId",
        metadata={"description": "Required for an operator. Staff act on their own store."},
    )


@dataclass(frozen=True)
class AccessRule:
    # None allows anonymous requests.
    minimum_role: Role | None


@dataclass(frozen=True)
class AuthenticatedUser:
    """The columns that access rules need. Few routes need the whole account."""

    id: UUID
    role: Role
    store_id: UUID | None
    session_id: UUID


@jwt.user_lookup_loader
def find_authenticated_user(_header: dict[str, Any], claims: dict[str, Any]) -> AuthenticatedUser | None:
    session_id = UUID(claims["sub"])
    row = execute_core(SESSION_USER_QUERY, {"session_id": session_id}).first()
    return AuthenticatedUser(row.id, row.role, row.store_id, session_id) if row else None


def get_current_user() -> AuthenticatedUser:
    return cast(AuthenticatedUser, flask_jwt_extended.get_current_user())


def get_current_session() -> UserSession:
    return get_row(UserSession, get_current_user().session_id)


def allow_anonymous(view: ViewT) -> ViewT:
    view.__dict__["access_rule"] = AccessRule(minimum_role=None)
    return view


def require_role(minimum_role: Role) -> Callable[[View], View]:
    """Staff are also members, and operators are also staff."""

    def decorate(view: View) -> View:
        @wraps(view)
        def check_role(*args: Any, **kwargs: Any) -> Any:
            flask_jwt_extended.verify_jwt_in_request()
            if ROLE_RANKS[get_current_user().role] < ROLE_RANKS[minimum_role]:
                raise ForbiddenError(f"This route requires the role {minimum_role}.")
            return view(*args, **kwargs)

        check_role.__dict__["access_rule"] = AccessRule(minimum_role)
        return check_role

    return decorate


def resolve_staff_store_id(user: AuthenticatedUser | User, requested_store_id: UUID | None) -> UUID:
    if user.role is Role.OPERATOR:
        if requested_store_id is None:
            raise InvalidInputError({"storeId": ["An operator must name the store."]})
        return get_row(Store, requested_store_id).id
    if (
        user.role is not Role.STAFF
        or user.store_id is None
        or requested_store_id not in (None, user.store_id)
    ):
        raise ForbiddenError("Staff act on their own store only.")
    return user.store_id
