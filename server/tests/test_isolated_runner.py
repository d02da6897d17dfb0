import multiprocessing
import os
import signal
import subprocess
import sys
import time

import pytest

from diligo.adapters.isolated_runner import ForkServerRunner, ProcessExitError, TaskLimits

LIMITS = TaskLimits(timeout_seconds=60, memory_bytes=1024**3)
PARENT_PROGRAM = """
import os
from diligo.adapters.isolated_runner import ForkServerRunner, TaskLimits
task = f"import os, signal, time; os.kill({os.getpid()}, signal.SIGKILL); time.sleep(600)"
ForkServerRunner().run_task(TaskLimits(600, 1024**3), exec, task)
"""


@pytest.fixture
def runner():
    return ForkServerRunner()


def test_each_task_runs_in_a_new_process(runner):
    assert len({os.getpid(), *(runner.run_task(LIMITS, os.getpid) for _ in range(2))}) == 3


def test_task_runs_at_low_priority(runner):
    assert runner.run_task(LIMITS, os.nice, 0) > os.nice(0)


def test_task_exception_is_raised_in_the_caller(runner):
    with pytest.raises(ValueError, match="invalid literal"):
        runner.run_task(LIMITS, int, "text")


def test_process_is_killed_at_its_timeout(runner):
    children = set(multiprocessing.active_children())

    with pytest.raises(TimeoutError):
        runner.run_task(LIMITS._replace(timeout_seconds=0.2), time.sleep, 600)

    assert set(multiprocessing.active_children()) <= children


@pytest.mark.skipif(sys.platform != "linux", reason="The memory limit applies only on Linux")
def test_allocation_above_the_limit_fails(runner):
    with pytest.raises(MemoryError):
        runner.run_task(LIMITS, bytearray, 2 * LIMITS.memory_bytes)


def test_task_outlasts_a_supervisors_sigterm(runner):
    assert runner.run_task(LIMITS, signal.raise_signal, signal.SIGTERM) is None


def test_task_exits_with_a_killed_parent():
    # The children inherit stdout, so run() returns only when all of them have exited.
    result = subprocess.run(
        [sys.executable, "-c", PARENT_PROGRAM], capture_output=True, timeout=120
    )

    assert result.returncode == -signal.SIGKILL


def test_exit_without_a_result_is_reported(runner):
    with pytest.raises(ProcessExitError, match="3"):
        runner.run_task(LIMITS, os._exit, 3)
