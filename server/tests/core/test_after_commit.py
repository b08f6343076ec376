import pytest

from hanjan.extensions import db
from hanjan.services.after_commit import call_after_commit


def test_callback_waits_for_the_commit():
    calls = []
    call_after_commit(lambda: calls.append("callback"))

    calls.append("before commit")
    db.session.commit()

    assert calls == ["before commit", "callback"]


def test_callback_of_a_rolled_back_transaction_never_runs():
    calls = []
    call_after_commit(lambda: calls.append("callback"))

    db.session.rollback()
    db.session.commit()

    assert calls == []


@pytest.mark.logs_errors
def test_failing_callback_does_not_stop_the_next_one():
    calls = []
    call_after_commit(lambda: 1 / 0)
    call_after_commit(lambda: calls.append("callback"))

    db.session.commit()

    assert calls == ["callback"]
