"""A source's lock and its stored state."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.adapters.clock import Clock
from diligo.companies.models import Source
from diligo.registry.fingerprints import compute_hash
from diligo.registry.refresh.configuration import SourceConfiguration
from diligo.registry.refresh.models import RefreshRun, RefreshStatus, SourceState

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=6)


@dataclass(frozen=True, kw_only=True)
class RefreshOptions:
    # Request a feed, and retry a failed file, before its due time.
    ignore_due_time: bool = False
    retry_refused: bool = False
    allow_removals: bool = False


@dataclass(frozen=True)
class LockedSource:
    """A source that no other thread or process is refreshing."""

    engine: sa.Engine
    session: Session
    clock: Clock
    configuration: SourceConfiguration
    options: RefreshOptions
    row: Source
    state: SourceState

    def commit(self) -> None:
        self.row.overdue_at = self.state.refreshed_at + self.configuration.overdue_after
        self.session.commit()


@contextmanager
def lock_source(
    engine: sa.Engine, clock: Clock, configuration: SourceConfiguration, options: RefreshOptions
) -> Iterator[LockedSource | None]:
    """Yield None if the source is being refreshed. MySQL releases a killed holder's lock."""
    lock_name = f"diligo_refresh_{compute_hash(engine.url.database, configuration.name)}"
    with engine.connect() as connection:
        if connection.scalar(sa.select(sa.func.get_lock(lock_name, 0))) != 1:
            yield None
            return
        try:
            connection.commit()
            # The session writes through the lock's connection, so it cannot outlive the lock.
            with Session(connection, expire_on_commit=False) as session:
                row, state = _load_state(session, configuration.name, clock.get_time())
                _fail_interrupted_runs(session, row.id)
                source = LockedSource(engine, session, clock, configuration, options, row, state)
                source.commit()
                yield source
        finally:
            connection.rollback()
            connection.execute(sa.select(sa.func.release_lock(lock_name)))


def compute_retry_delay(attempt_count: int) -> timedelta:
    """Return a delay that doubles with each failed attempt, up to MAX_RETRY_DELAY."""
    return min(FIRST_RETRY_DELAY * (1 << min(attempt_count - 1, 10)), MAX_RETRY_DELAY)


def _load_state(session: Session, name: str, now: datetime) -> tuple[Source, SourceState]:
    row = session.exec(select(Source).where(Source.name == name)).first() or Source(name=name)
    session.add(row)
    session.flush()
    state = session.get(SourceState, row.id)
    if state is None:
        state = SourceState(source_id=row.id, due_at=now, refreshed_at=now)
        session.add(state)
    return row, state


def _fail_interrupted_runs(session: Session, source_id: int) -> None:
    session.exec(
        sa.update(RefreshRun)
        .where(col(RefreshRun.source_id) == source_id)
        .where(col(RefreshRun.status) == RefreshStatus.RUNNING)
        .values(status=RefreshStatus.FAILED, error="the process was interrupted")
    )
