"""Schemathesis sends valid and invalid requests for every operation of `openapi.json`."""

import os
import re
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.client import run_isolated

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "4"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
# A deleted account refuses most requests, so its deletion comes last.
LAST_OPERATION = "DELETE /me"

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
operations = sorted(
    (result.ok() for result in schema.get_all_operations()),
    key=lambda operation: operation.label == LAST_OPERATION,
)


def fuzz_operation(app, operation, sign_in_user, path_values):
    @seed(int(os.environ.get("FUZZ_SEED", "1")))
    @settings(max_examples=EXAMPLE_COUNT, deadline=None, database=None, suppress_health_check=HealthCheck)
    @given(
        case=strategies.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode),
        has_unknown_ids=strategies.booleans(),
    )
    def check_case(case, has_unknown_ids):
        if not has_unknown_ids:
            case.path_parameters = {name: path_values[name] for name in case.path_parameters}
            if operation.path.startswith("/staff"):
                case.query = {**(case.query or {}), "storeId": path_values["store_id"]}
        headers = {"Authorization": f"Bearer {sign_in_user().create_token()}"}
        case.validate_response(run_isolated(case.call, app=app, headers=headers), checks=CHECKS)

    check_case()


@pytest.mark.parametrize(
    ("client_name", "path_pattern"),
    [("member_client", "/(?!staff/|admin/)"), ("staff_client", "/staff/"), ("operator_client", "/admin/")],
    ids=["member", "staff", "operator"],
)
def test_responses_follow_the_openapi_file(request, app, sign_in, path_values, client_name, path_pattern):
    """Each role calls its own routes. test_route_access.py shows that a lower role gets 403 from them."""
    user = request.getfixturevalue(client_name).user
    for operation in operations:
        if re.match(path_pattern, operation.path):
            fuzz_operation(app, operation, lambda: sign_in(user), path_values)
