import sqlite3
from contextlib import closing
from pathlib import Path
from typing import Any


class StateFile:
    """A SQLite file in which each statement is atomic across processes."""

    def __init__(self, path: Path) -> None:
        self.path = path

    def execute(self, statement: str, *parameters: object) -> list[Any]:
        with closing(sqlite3.connect(self.path, timeout=30, isolation_level=None)) as connection:
            connection.execute("PRAGMA synchronous = OFF")
            return connection.execute(statement, parameters).fetchall()
