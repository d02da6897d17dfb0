"""One short-lived process for each task whose time and memory depend on a user's data."""

import multiprocessing
import os
import resource
import signal
from collections.abc import Callable, Sequence
from multiprocessing import forkserver
from multiprocessing.connection import Connection
from pathlib import Path
from typing import Any, NamedTuple, Protocol, TypeVar

from diligo.adapters.child_processes import exit_with_parent

NICE_INCREMENT = 10
# Native code that holds the GIL blocks exit_with_parent, so a timer also ends an orphan.
ORPHAN_TIMEOUT_MARGIN_SECONDS = 5
MEMORY_STATISTICS_PATH = Path("/proc/self/statm")
DATA_PAGES_INDEX = 5

ResultT = TypeVar("ResultT")


class TaskLimits(NamedTuple):
    timeout_seconds: float
    memory_bytes: int


class ProcessExitError(Exception):
    """The process ended without a result, as after a crash in native code."""


class IsolatedRunner(Protocol):
    """Functions, arguments and results must be picklable."""

    def start(self, preloaded_modules: Sequence[str]) -> None:
        """Import preloaded_modules in the background, so that no task has to."""

    def run_task(
        self, limits: TaskLimits, function: Callable[..., ResultT], *arguments: Any
    ) -> ResultT:
        """Return function's result, or raise its exception, TimeoutError or ProcessExitError."""


class ForkServerRunner:
    """Forks each task from multiprocessing's fork server, which exits with this process."""

    def start(self, preloaded_modules: Sequence[str]) -> None:
        forkserver.set_forkserver_preload(list(preloaded_modules))
        forkserver.ensure_running()

    def run_task(
        self, limits: TaskLimits, function: Callable[..., ResultT], *arguments: Any
    ) -> ResultT:
        context = multiprocessing.get_context("forkserver")
        receiver, sender = context.Pipe(duplex=False)
        process = context.Process(target=_run_in_child, args=(sender, limits, function, arguments))
        with receiver:
            with sender:
                process.start()
            try:
                if not receiver.poll(limits.timeout_seconds):
                    raise TimeoutError(f"The task ran longer than {limits.timeout_seconds} s")
                outcome: ResultT | Exception = receiver.recv()
            except EOFError:
                process.join()
                raise ProcessExitError(f"The exit code is {process.exitcode}") from None
            finally:
                process.kill()
                process.join()
        if isinstance(outcome, Exception):
            raise outcome
        return outcome


def _run_in_child(
    sender: Connection,
    limits: TaskLimits,
    function: Callable[..., object],
    arguments: tuple[Any, ...],
) -> None:
    # Ctrl+C and a supervisor's SIGTERM reach every process; the parent waits for its tasks.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)
    exit_with_parent()
    signal.setitimer(signal.ITIMER_REAL, limits.timeout_seconds + ORPHAN_TIMEOUT_MARGIN_SECONDS)
    os.nice(NICE_INCREMENT)
    _limit_memory(limits.memory_bytes)
    # A core dump would hold the file's contents.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    try:
        outcome = function(*arguments)
    except Exception as error:
        # The traceback references the frames that hold the task's memory.
        outcome = error.with_traceback(None)
    sender.send(outcome)


def _limit_memory(additional_bytes: int) -> None:
    """On Linux, allow additional_bytes beyond the preloaded buffers, which vary by host."""
    if not MEMORY_STATISTICS_PATH.exists():
        return
    page_count = int(MEMORY_STATISTICS_PATH.read_text().split()[DATA_PAGES_INDEX])
    limit = page_count * resource.getpagesize() + additional_bytes
    # Unlike RLIMIT_AS, RLIMIT_DATA omits the address space that threads reserve and never use.
    resource.setrlimit(resource.RLIMIT_DATA, (limit, limit))
