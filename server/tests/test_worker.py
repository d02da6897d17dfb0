from datetime import timedelta
from threading import Event

import pytest
from sqlalchemy.exc import OperationalError

from diligo.worker import run_scheduler

TIMEOUT_SECONDS = 30


def test_job_runs_at_start(context):
    has_run = Event()

    with run_scheduler(context, [(lambda _context: has_run.set(), timedelta(days=1))]):
        assert has_run.wait(TIMEOUT_SECONDS)


@pytest.mark.parametrize("error", [OperationalError("", None, Exception(2003)), KeyError()])
def test_job_runs_again_after_a_failure(context, error):
    errors = [error]
    has_recovered = Event()

    def fail_once(_context):
        if errors:
            raise errors.pop()
        has_recovered.set()

    with run_scheduler(context, [(fail_once, timedelta(milliseconds=20))]):
        assert has_recovered.wait(TIMEOUT_SECONDS)
