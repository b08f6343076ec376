import click
from flask.cli import with_appcontext
from marshmallow import ValidationError

from hanjan.api.common.fields import Identifier, Text
from hanjan.api.me.schemas import Nickname
from hanjan.errors.base import ApplicationError
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.services.accounts.identifiers import find_user
from hanjan.services.accounts.roles import change_role
from hanjan.services.accounts.sign_in import create_user
from hanjan.services.audit_log.recording import record_audit_entry


@click.command("create-operator")
@click.argument("identifier")
@click.option("--nickname", default="운영자", show_default=True, help="Used if the account is new.")
@with_appcontext
def create_operator(identifier: str, nickname: str) -> None:
    """Make the account with this phone number or e-mail address an operator, creating it if needed."""
    identifier = parse_argument(Identifier(), identifier, "IDENTIFIER")
    nickname = parse_argument(Nickname(), nickname, "--nickname")
    try:
        user = find_user(identifier) or create_user(identifier, nickname)
        change_role(user.id, Role.OPERATOR)
    except ApplicationError as error:
        raise click.ClickException(str(error)) from error
    # A command has no signed-in actor, so the entry names the new operator.
    record_audit_entry(user.id, "user.create_operator", user.id)
    db.session.commit()
    click.echo(f"{identifier} is an operator. Sign in to the app with a code sent to it.")


def parse_argument(field: Text, value: str, argument_name: str) -> str:
    try:
        return field.deserialize(value)
    except ValidationError as error:
        raise click.BadParameter(" ".join(map(str, error.messages)), param_hint=argument_name) from error
