"""Imports one file of a source, and records the run with its rejected rows."""

import logging
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path

from sqlalchemy.exc import DBAPIError

from diligo.adapters.clock import get_calendar_date
from diligo.database import describe_database_error
from diligo.registry.errors import ImportRefusedError
from diligo.registry.importer import import_files
from diligo.registry.options import ImportOptions
from diligo.registry.refresh.download import FeedError
from diligo.registry.refresh.models import RefreshRun, RefreshStatus, RejectedRow
from diligo.registry.refresh.state import LockedSource
from diligo.registry.summary import ImportListener, ImportSummary, Origin, Outcome

MAX_STORED_REJECTED_ROWS = 10_000

logger = logging.getLogger(__name__)


@contextmanager
def record_run(source: LockedSource, file_name: str | None = None) -> Iterator[RefreshRun]:
    """Yield a committed run. An exception in the block becomes the run's status and error.

    The caller commits the result, together with the source's state.
    """
    run = RefreshRun(
        source_id=source.row.id,
        file_name=file_name,
        status=RefreshStatus.RUNNING,
        started_at=source.clock.get_time(),
    )
    source.session.add(run)
    source.commit()
    try:
        yield run
    except ImportRefusedError as error:
        run.status, run.error = RefreshStatus.REFUSED, str(error)
    except (FeedError, OSError) as error:
        run.status, run.error = RefreshStatus.FAILED, str(error)
    except DBAPIError as error:
        # A rollback would reconnect without the source's lock. Its next holder fails the run.
        if error.connection_invalidated:
            raise
        source.session.rollback()
        run.status, run.error = RefreshStatus.FAILED, describe_database_error(error)
    except Exception as error:
        logger.exception("Refresh run %d raised an unexpected error", run.id)
        run.status, run.error = RefreshStatus.FAILED, f"unexpected {type(error).__name__}"
    run.finished_at = source.clock.get_time()
    # run.error and file_name can quote a credit code, so neither is logged.
    level = logging.WARNING if run.error else logging.INFO
    logger.log(level, "Refresh run %d of %r: %s", run.id, source.row.name, run.status)


def import_source_file(
    source: LockedSource, run: RefreshRun, path: Path, modified_at: datetime
) -> list[ImportSummary]:
    """Import path as of modified_at. Raises ImportRefusedError if every row is rejected."""
    configuration = source.configuration
    run.as_of = get_calendar_date(modified_at)
    options = ImportOptions(
        source=configuration.name,
        as_of=run.as_of,
        dimension=configuration.dimension,
        mapping_path=configuration.mapping,
        snapshot=configuration.snapshot,
        complete_list=configuration.complete_list,
        allow_removals=source.options.allow_removals,
    )
    counts: Counter[str] = Counter()
    summaries = []
    rejected_count = 0

    def store_rejected_row(origin: Origin, reason: str) -> None:
        nonlocal rejected_count
        rejected_count += 1
        if rejected_count <= MAX_STORED_REJECTED_ROWS:
            source.session.add(RejectedRow(run_id=run.id, reason=reason, **origin._asdict()))

    listener = ImportListener(on_reject=store_rejected_row)
    try:
        for summary in import_files(
            source.engine, source.clock.get_time(), options, [path], listener
        ):
            summaries.append(summary)
            counts.update(summary.get_counts())
    finally:
        run.counts = dict(counts) | {"rejected": rejected_count}
        run.summary = "\n".join(summary.format_text() for summary in summaries) or None
    if rejected_count and rejected_count >= counts["rows"] - counts[Outcome.SKIPPED]:
        raise ImportRefusedError(f"all {rejected_count} rows were rejected")
    run.status = RefreshStatus.APPLIED
    source.state.refreshed_at = source.clock.get_time()
    source.state.modified_at = max(modified_at, source.state.modified_at or modified_at)
    return summaries


def refuse_superseded_file(source: LockedSource, modified_at: datetime) -> None:
    """Refuse a file older than an applied one. As-of dates cannot order two files of one day."""
    latest_modified_at = source.state.modified_at
    if latest_modified_at is not None and modified_at < latest_modified_at:
        raise ImportRefusedError(
            f"the file was modified at {modified_at}, before the last applied file, "
            f"{latest_modified_at}"
        )
