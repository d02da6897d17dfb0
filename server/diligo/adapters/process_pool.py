"""Child processes for CPU-bound work, which would otherwise hold the server's GIL."""

import faulthandler
import gc
import multiprocessing
import os
import signal
import threading
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from typing import Any, Protocol, TypeVar

from diligo.adapters.child_processes import exit_with_parent

PROCESS_COUNT = 2
TASK_TIMEOUT_SECONDS = 25

ResultT = TypeVar("ResultT")


class ProcessPool(Protocol):
    """Functions, arguments and results must be picklable."""

    def start(self, warm_up: Callable[[], object]) -> None:
        """Start the processes without waiting for them. Each calls warm_up first."""

    def run_task(self, function: Callable[..., ResultT], *arguments: Any) -> ResultT:
        """Return function's result or raise its exception. Starts the processes if necessary."""

    def stop(self) -> None: ...


class SpawnedProcessPool:
    def __init__(self, timeout_seconds: float = TASK_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds
        self._lock = threading.Lock()
        self._executor: ProcessPoolExecutor | None = None
        self._warm_up: Callable[[], object] | None = None

    def start(self, warm_up: Callable[[], object]) -> None:
        self._warm_up = warm_up
        self._get_executor()

    def run_task(self, function: Callable[..., ResultT], *arguments: Any) -> ResultT:
        """A dead process fails all tasks of its pool, so the task gets one more attempt."""
        try:
            return self._attempt_task(function, arguments)
        except BrokenProcessPool:
            return self._attempt_task(function, arguments)

    def stop(self) -> None:
        with self._lock:
            executor, self._executor = self._executor, None
        if executor is not None:
            executor.shutdown(cancel_futures=True)

    def _attempt_task(
        self, function: Callable[..., ResultT], arguments: tuple[Any, ...]
    ) -> ResultT:
        executor = self._get_executor()
        try:
            future = executor.submit(_call_with_timeout, self._timeout_seconds, function, arguments)
            return future.result()
        except BrokenProcessPool:
            with self._lock:
                if self._executor is executor:
                    self._executor = None
            raise

    def _get_executor(self) -> ProcessPoolExecutor:
        with self._lock:
            if self._executor is None:
                self._executor = ProcessPoolExecutor(
                    PROCESS_COUNT,
                    multiprocessing.get_context("spawn"),
                    initializer=_initialize_process,
                    initargs=(self._warm_up,),
                )
                # The executor spawns one process for each task that finds none idle.
                for _ in range(PROCESS_COUNT):
                    self._executor.submit(os.getpid)
            return self._executor


def _initialize_process(warm_up: Callable[[], object] | None) -> None:
    # Ctrl+C reaches the whole process group; the parent stops the pool after its jobs finish.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    exit_with_parent()
    if warm_up is not None:
        warm_up()
    # A full collection would otherwise traverse the font tables in the middle of a task.
    gc.freeze()


def _call_with_timeout(
    timeout_seconds: float, function: Callable[..., ResultT], arguments: tuple[Any, ...]
) -> ResultT:
    faulthandler.dump_traceback_later(timeout_seconds, exit=True)
    try:
        return function(*arguments)
    finally:
        faulthandler.cancel_dump_traceback_later()
