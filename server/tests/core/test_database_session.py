from sqlalchemy import func, select

from dev.databases import connect_to_server
from hanjan.extensions import db


def test_closing_a_session_whose_connection_was_lost_frees_its_pool_slot(config):
    backend_pid = db.session.scalar(select(func.pg_backend_pid()))
    checked_out_count = db.engine.pool.checkedout()
    with connect_to_server(config.database_url) as connection:
        connection.execute("SELECT pg_terminate_backend(%s, 5000)", [backend_pid])

    db.session.remove()

    assert db.engine.pool.checkedout() == checked_out_count - 1
