from contextlib import contextmanager
from unittest.mock import patch

from celery import Task

from tests.support.client import run_isolated


def run_task(app, task_name, *arguments):
    return run_isolated(app.extensions["celery"].tasks[task_name], *arguments)


@contextmanager
def drop_sent_tasks():
    """Lose every task sent in the block, as a failing Redis would, and leave the work to the scans."""
    with patch.object(Task, "delay"):
        yield
