"""Decides which imports have ended. Imports that follow one another directly are one batch."""

from datetime import datetime, timedelta

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.monitoring.models import ControllerCheck
from diligo.registry.locks import is_import_running
from diligo.registry.models import ImportRun, RegistryChange, RunStatus
from diligo.registry.refresh.models import RefreshRun, RefreshStatus

# A finished run that started this long ago no longer waits for the imports after it.
MAX_BATCH_DURATION = timedelta(minutes=5)


def find_last_finished_run_id(session: Session, now: datetime) -> int:
    """Return the id up to which runs have ended and have all their changes processed, or 0."""
    oldest_open_time = now - MAX_BATCH_DURATION
    # Read before the lock, so that a run that starts in between is left out.
    run_id = session.scalar(sa.select(sa.func.max(ImportRun.id))) or 0
    if is_import_running(session) or _is_importing_file(session, oldest_open_time):
        is_open = (col(ImportRun.status) == RunStatus.RUNNING) | (
            col(ImportRun.started_at) > oldest_open_time
        )
        first_open_id = session.scalar(sa.select(sa.func.min(ImportRun.id)).where(is_open))
        run_id = min(run_id, first_open_id - 1) if first_open_id else run_id
    unprocessed_run_id = session.exec(
        select(RegistryChange.run_id)
        .where(col(RegistryChange.processed_at).is_(None))
        .order_by(col(RegistryChange.id))
        .limit(1)
    ).first()
    return 0 if unprocessed_run_id and unprocessed_run_id <= run_id else run_id


def has_controller_checks(session: Session, last_run_id: int) -> bool:
    query = select(ControllerCheck.id).where(ControllerCheck.run_id <= last_run_id)
    return session.exec(query.limit(1)).first() is not None


def _is_importing_file(session: Session, oldest_open_time: datetime) -> bool:
    """A source directory releases the import lock between its files."""
    query = select(RefreshRun.id).where(
        RefreshRun.status == RefreshStatus.RUNNING,
        col(RefreshRun.file_name).is_not(None),
        RefreshRun.started_at > oldest_open_time,
    )
    return session.exec(query.limit(1)).first() is not None
