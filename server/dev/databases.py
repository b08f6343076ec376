"""Creating and dropping the PostgreSQL databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url


@contextmanager
def use_temporary_database(database_url: str, purpose: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `database_url`."""
    temporary_url = replace_database_name(database_url, f"hanjan_{purpose}_{uuid4().hex[:8]}")
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        drop_database(temporary_url)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(drivername="postgresql", database=name).render_as_string(False)


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL names no database.")
    return name


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=3
    )
