from contextlib import contextmanager

from sqlalchemy import event, func, select, text

from dev.databases import connect_to_server, get_database_name
from dev.seed.migration_rows import add_migration_rows
from hanjan.extensions import db

APPEND_ONLY_TABLES = ("card_transactions", "reward_entries", "audit_entries")


@contextmanager
def allow_ledger_changes():
    """Disable the append-only triggers for the statements in the block, then commit."""
    set_triggers = ";".join(f"ALTER TABLE {name} {{0}} TRIGGER append_only" for name in APPEND_ONLY_TABLES)
    db.session.execute(text(set_triggers.format("DISABLE")))
    yield
    db.session.flush()
    db.session.execute(text(f"SET CONSTRAINTS ALL IMMEDIATE; {set_triggers.format('ENABLE')}"))
    db.session.commit()


def skip_commit_flushes(database_url):
    """Commits then do not wait for the disk, which only a crash of PostgreSQL itself would reveal."""
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {get_database_name(database_url)} SET synchronous_commit = off")


def reset_database():
    with allow_ledger_changes():
        db.session.execute(text(";".join(f"DELETE FROM {name}" for name in db.metadata.tables)))
    add_migration_rows()


def list_rows(model, **column_values):
    """Return the matching rows, oldest first."""
    query = select(model).filter_by(**column_values).order_by(*model.__table__.primary_key)
    return db.session.scalars(query).all()


def count_rows(model, **column_values):
    return db.session.scalar(select(func.count()).select_from(model).filter_by(**column_values))


def update_row(row, **column_values):
    for name, value in column_values.items():
        setattr(row, name, value)
    db.session.commit()


def count_queries(run_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        run_request()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
