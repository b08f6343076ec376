"""`flask` commands."""

from flask import Flask

from hanjan.commands.audit_ledger import audit_ledger
from hanjan.commands.create_operator import create_operator


def init_commands(app: Flask) -> None:
    app.cli.add_command(audit_ledger)
    app.cli.add_command(create_operator)
