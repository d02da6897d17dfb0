"""Writes batches of new companies on several connections, while the caller builds the next batch.

Such batches only insert, and share no rows but the search index's token frequencies, which each
transaction updates last and in key order. They therefore cannot deadlock.
"""

from collections import deque
from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from itertools import cycle

import sqlalchemy as sa

from diligo.registry.locks import WRITER_COUNT, hold_writer_lock
from diligo.registry.runs import Run
from diligo.registry.state import CompanyState
from diligo.registry.writing import write_companies


class WriterPool:
    def __init__(self, engine: sa.Engine, run: Run) -> None:
        self._engine = engine
        self._run = run
        self._executor = ThreadPoolExecutor(WRITER_COUNT)
        self._futures: deque[Future[None]] = deque()
        self._writer_indexes = cycle(range(WRITER_COUNT))

    def submit_batch(self, companies: Sequence[CompanyState]) -> None:
        """Start a transaction that inserts companies. Blocks while every writer is busy."""
        if len(self._futures) == WRITER_COUNT:
            self._futures.popleft().result()
        writer_index = next(self._writer_indexes)
        self._futures.append(self._executor.submit(self._write_batch, writer_index, companies))

    def wait_for_batches(self) -> None:
        """Return when every submitted batch is committed, or raise the first error."""
        while self._futures:
            self._futures.popleft().result()

    def close(self) -> None:
        self._executor.shutdown()

    def _write_batch(self, writer_index: int, companies: Sequence[CompanyState]) -> None:
        with hold_writer_lock(self._engine, writer_index) as connection:
            write_companies(connection, self._run, companies)
            connection.commit()
