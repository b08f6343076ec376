import subprocess
from dataclasses import replace

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import IntegrityError

from dev.app import create_app
from dev.databases import use_temporary_database
from dev.seed import seed_database
from hanjan.extensions import db
from tests.support.audit import find_ledger_violations
from tests.support.database import APPEND_ONLY_TABLES


def read_all_rows():
    return {
        table.name: db.session.execute(select(table).order_by(*table.primary_key)).all()
        for table in db.metadata.sorted_tables
    }


@pytest.fixture
def restored_app(config, tmp_path):
    """An app on a copy of the seeded database, made as docs/operations.md describes."""
    seed_database()
    dump_path = tmp_path / "hanjan.dump"
    subprocess.run(["pg_dump", "--format=custom", f"--file={dump_path}", config.database_url], check=True)
    with use_temporary_database(config.database_url, "restore") as database_url:
        subprocess.run(["pg_restore", "--no-owner", f"--dbname={database_url}", dump_path], check=True)
        yield create_app(replace(config, database_url=database_url), tmp_path)


def test_restored_database_has_every_row_and_a_clean_audit(restored_app):
    original_rows = read_all_rows()

    with restored_app.app_context():
        assert read_all_rows() == original_rows
        assert find_ledger_violations() == {}


@pytest.mark.parametrize("table_name", APPEND_ONLY_TABLES)
@pytest.mark.parametrize(
    "statement", ["UPDATE {} SET created_at = now()", "DELETE FROM {}", "TRUNCATE {} CASCADE"]
)
def test_database_refuses_to_change_ledger_rows(table_name, statement):
    with pytest.raises(IntegrityError, match="append-only"):
        db.session.execute(text(statement.format(table_name)))
