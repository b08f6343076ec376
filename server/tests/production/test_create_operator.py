import pytest

from hanjan.models.accounts import Role, User
from tests.support.client import run_isolated
from tests.support.database import count_rows, list_rows


@pytest.fixture
def create_operator(app):
    return lambda *arguments: run_isolated(app.test_cli_runner().invoke, args=["create-operator", *arguments])


def test_command_creates_an_operator(create_operator):
    create_operator("010-1234-5678", "--nickname", "본사")

    [user] = list_rows(User)
    assert (user.phone, user.nickname, user.role) == ("+821012345678", "본사", Role.OPERATOR)


def test_command_promotes_an_existing_account(create_operator, staff_client):
    create_operator(staff_client.user.phone)

    assert (staff_client.user.role, staff_client.user.store_id, count_rows(User)) == (Role.OPERATOR, None, 1)


def test_invalid_identifier_is_explained(create_operator):
    result = create_operator("02-123-4567")

    assert result.exit_code == 2
    assert "Not a Korean mobile number" in result.output
