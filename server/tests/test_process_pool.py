import multiprocessing
import os
import signal
import subprocess
import sys
import time
from concurrent.futures.process import BrokenProcessPool

import pytest

from diligo.adapters.process_pool import SpawnedProcessPool

PARENT_PROGRAM = """
import os, signal
from diligo.adapters.process_pool import SpawnedProcessPool
pool = SpawnedProcessPool()
print(pool.run_task(os.getpid), flush=True)
os.kill(os.getpid(), signal.SIGKILL)
"""


@pytest.fixture
def pool():
    pool = SpawnedProcessPool(timeout_seconds=0.5)
    yield pool
    pool.stop()


def test_a_task_raises_its_exception_in_the_caller(pool):
    with pytest.raises(ValueError, match="invalid literal"):
        pool.run_task(int, "x")


def test_the_pool_replaces_a_killed_process(pool):
    process_id = pool.run_task(os.getpid)

    os.kill(process_id, signal.SIGKILL)

    assert pool.run_task(os.getpid) not in (process_id, os.getpid())


def test_a_task_is_killed_at_its_timeout(pool):
    with pytest.raises(BrokenProcessPool):
        pool.run_task(time.sleep, 600)

    assert pool.run_task(abs, -1) == 1


def test_stop_ends_the_processes(pool):
    process_id = pool.run_task(os.getpid)

    pool.stop()

    assert process_id not in [child.pid for child in multiprocessing.active_children()]


def test_the_processes_exit_with_a_killed_parent():
    # The children inherit stdout, so run() returns only when all of them have exited.
    result = subprocess.run(
        [sys.executable, "-c", PARENT_PROGRAM], capture_output=True, timeout=120
    )

    assert result.returncode == -signal.SIGKILL
    assert int(result.stdout) > 0
