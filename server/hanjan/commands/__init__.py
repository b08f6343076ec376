"""`flask` commands. Each module defines one, as `command`."""

from flask import Flask

from hanjan.discovery import import_submodules


def init_commands(app: Flask) -> None:
    for module in import_submodules(__name__):
        app.cli.add_command(module.command)
