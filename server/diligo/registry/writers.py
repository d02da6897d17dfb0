"""Runs the transactions of a run's batches on several connections, beside the caller's work."""

from collections import deque
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from itertools import cycle

import sqlalchemy as sa

from diligo.registry.locks import WRITER_COUNT, hold_writer_lock
from diligo.registry.runs import Run

BatchWriter = Callable[[sa.Connection], None]


class WriterPool:
    def __init__(self, connection: sa.Connection, run: Run) -> None:
        self._connection = connection
        self._run = run
        self._executor = ThreadPoolExecutor(WRITER_COUNT)
        self._futures: deque[Future[None]] = deque()
        self._writer_indexes = cycle(range(WRITER_COUNT))

    def submit_batch(self, write_batch: BatchWriter) -> None:
        """Start a transaction that cannot deadlock with another submitted one.

        Blocks while every writer is busy. A dry run writes in its one transaction instead.
        """
        if self._run.is_dry_run:
            write_batch(self._connection)
            return
        if len(self._futures) == WRITER_COUNT:
            self._futures.popleft().result()
        writer_index = next(self._writer_indexes)
        self._futures.append(self._executor.submit(self._commit_batch, writer_index, write_batch))

    def wait_for_batches(self) -> None:
        """Return when every submitted batch is committed, or raise the first error."""
        while self._futures:
            self._futures.popleft().result()

    def close(self) -> None:
        self._executor.shutdown()

    def _commit_batch(self, writer_index: int, write_batch: BatchWriter) -> None:
        with hold_writer_lock(self._connection.engine, writer_index) as connection:
            write_batch(connection)
            connection.commit()
