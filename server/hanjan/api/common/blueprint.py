from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any
from uuid import UUID

import flask_smorest
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from hanjan.api.common.access import (
    AccessRule,
    StaffStoreQuerySchema,
    View,
    get_current_user,
    require_role,
    resolve_staff_store_id,
)
from hanjan.api.common.idempotency import KeyHeaderSchema, run_idempotently
from hanjan.casing import to_camel_case
from hanjan.errors.common import BadRequestError
from hanjan.models.accounts import Role


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            raise BadRequestError("The JSON body is nested too deeply or has too long a number.") from error


class Blueprint(flask_smorest.Blueprint):
    """Refuses a view with no access rule, and names each OpenAPI operation after its view."""

    ARGUMENTS_PARSER = RequestParser()

    def add_url_rule(self, rule: str, endpoint: str | None, view_func: View, **options: Any) -> None:
        access_rule = getattr(view_func, "access_rule", None)
        if not isinstance(access_rule, AccessRule):
            raise TypeError(f"View {view_func.__name__} declares no access rule.")
        document_view = self.doc(
            operationId=to_camel_case(view_func.__name__),
            security=[] if access_rule.minimum_role is None else [{"bearerAuth": []}],
        )
        super().add_url_rule(rule, endpoint, document_view(view_func), **options)

    def arguments(self, schema_class: type[Schema], **options: Any) -> Callable[[View], View]:
        """Instantiate the schema once. webargs would do so for each request."""
        decorate: Callable[[View], View] = super().arguments(schema_class(), **options)
        return decorate

    def require_store_staff(self, view: View) -> View:
        """The access rule of `/staff` routes. Passes the store that the caller acts on as `store_id`."""

        @wraps(view)
        def pass_store_id(*args: Any, requested_store_id: UUID | None = None, **kwargs: Any) -> Any:
            store_id = resolve_staff_store_id(get_current_user(), requested_store_id)
            return view(*args, store_id=store_id, **kwargs)

        parse_store_id = self.arguments(StaffStoreQuerySchema, location="query", as_kwargs=True)
        return require_role(Role.STAFF)(parse_store_id(pass_store_id))

    def idempotent_response(self, status: HTTPStatus, schema_class: type[Schema]) -> Callable[[View], View]:
        """Like `response`, for a money route: requires an `Idempotency-Key`, and commits for the view."""
        schema = schema_class()

        def decorate(view: View) -> View:
            @wraps(view)
            def run_view(*args: Any, idempotency_key: str, **kwargs: Any) -> Any:
                return run_idempotently(
                    idempotency_key,
                    to_camel_case(view.__name__),
                    status,
                    lambda: schema.dump(view(*args, **kwargs)),
                )

            parse_key = self.arguments(KeyHeaderSchema, location="headers", as_kwargs=True)
            documented_view: View = parse_key(self.response(status, schema)(run_view))
            return documented_view

        return decorate
