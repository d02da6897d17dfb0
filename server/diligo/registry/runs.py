"""The record of each run."""

from dataclasses import dataclass
from datetime import date, datetime

import sqlalchemy as sa
from sqlmodel import col

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Dimension, get_catalogue
from diligo.companies.models import Company, Source
from diligo.registry.models import ImportRun, RunStatus
from diligo.registry.options import REGISTRATION_DIMENSION
from diligo.registry.summary import ImportSummary


@dataclass(frozen=True)
class Run:
    id: int
    source_id: int
    dimension: Dimension
    as_of: date
    now: datetime
    last_company_id: int
    is_snapshot: bool
    # The source has a newer snapshot, so a record that it lacks is no longer published.
    precedes_snapshot: bool
    is_continued: bool
    is_dry_run: bool

    @property
    def today(self) -> date:
        return get_calendar_date(self.now)

    def commit(self, connection: sa.Connection) -> None:
        """Commit, except in a dry run, whose one transaction is rolled back at its end."""
        if not self.is_dry_run:
            connection.commit()


def start_run(
    connection: sa.Connection,
    summary: ImportSummary,
    now: datetime,
    *,
    is_snapshot: bool,
    is_dry_run: bool,
) -> Run:
    """Start a run. A repeat of an interrupted run continues it, under the same id."""
    connection.execute(
        sa.update(ImportRun)
        .where(col(ImportRun.status) == RunStatus.RUNNING)
        .values(status=RunStatus.FAILED, error="the process was interrupted")
    )
    source_id = _ensure_source(connection, summary.source)
    key = {"source_id": source_id, "dimension": summary.dimension, "as_of": summary.as_of}
    previous_run = connection.execute(
        sa.select(ImportRun).filter_by(**key).order_by(col(ImportRun.id).desc()).limit(1)
    ).first()
    values = {"status": RunStatus.RUNNING, "is_snapshot": is_snapshot, "error": None, "counts": {}}
    last_company_id = connection.scalar(sa.select(sa.func.max(Company.id))) or 0
    if previous_run and previous_run.status == RunStatus.FAILED:
        run_id = previous_run.id
        # The companies that another run has created since are not this run's first loads.
        if not _has_later_company_run(connection, run_id):
            last_company_id = previous_run.last_company_id
        statement = sa.update(ImportRun).filter_by(id=run_id)
        connection.execute(statement.values(**values, last_company_id=last_company_id))
    else:
        run_id = connection.execute(
            sa.insert(ImportRun).values(
                **key, **values, last_company_id=last_company_id, started_at=now
            )
        ).lastrowid
    return Run(
        id=run_id,
        source_id=source_id,
        dimension=get_catalogue()[summary.dimension],
        as_of=summary.as_of,
        now=now,
        last_company_id=last_company_id,
        is_snapshot=is_snapshot,
        precedes_snapshot=has_newer_snapshot(
            connection, source_id, summary.dimension, summary.as_of
        ),
        is_continued=bool(previous_run and previous_run.id == run_id),
        is_dry_run=is_dry_run,
    )


def finish_run(
    connection: sa.Connection,
    run: Run,
    summary: ImportSummary,
    status: RunStatus,
    error: str | None = None,
) -> None:
    values: dict[str, object] = {"status": status, "counts": summary.get_counts(), "error": error}
    values |= {"input_digest": summary.input_digest, "summary": summary.format_text()}
    if run.is_continued:
        # The counts omit what the run changed before its interruption.
        values["counts"] = summary.get_counts() | {"continued": 1}
    connection.execute(sa.update(ImportRun).filter_by(id=run.id).values(values))
    run.commit(connection)


def has_newer_snapshot(
    connection: sa.Connection, source_id: int, dimension_key: str, as_of: date
) -> bool:
    query = (
        sa.select(col(ImportRun.id))
        .filter_by(source_id=source_id, dimension=dimension_key)
        .filter_by(is_snapshot=True, status=RunStatus.APPLIED)
        .where(col(ImportRun.as_of) > as_of)
    )
    return connection.scalar(query.limit(1)) is not None


def _has_later_company_run(connection: sa.Connection, run_id: int) -> bool:
    query = sa.select(col(ImportRun.id)).filter_by(dimension=REGISTRATION_DIMENSION)
    return connection.scalar(query.where(col(ImportRun.id) > run_id).limit(1)) is not None


def _ensure_source(connection: sa.Connection, name: str) -> int:
    source_id = connection.scalar(sa.select(col(Source.id)).filter_by(name=name))
    return source_id or connection.execute(sa.insert(Source).values(name=name)).lastrowid
