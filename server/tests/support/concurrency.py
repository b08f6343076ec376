from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from hanjan.extensions import db


def run_concurrently(*functions):
    """Start all `functions` at once, a thread each, and return their results in order."""
    # The threads read attributes of the test's rows, and must not load them through its session.
    for row in list(db.session):
        db.session.get(type(row), db.inspect(row).identity)
    db.session.commit()
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results


def is_any_lock_awaited():
    query = "SELECT wait_event_type FROM pg_stat_activity WHERE datname = current_database()"
    with db.engine.connect() as connection:
        return "Lock" in connection.scalars(text(query)).all()
