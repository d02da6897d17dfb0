"""The entry points of an import. A run covers one source, one dimension and one as-of date."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import closing
from datetime import datetime
from itertools import chain
from pathlib import Path

import sqlalchemy as sa

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Tab, get_catalogue
from diligo.registry.applying import BatchApplier
from diligo.registry.coverage import (
    stage_covered_companies,
    write_company_coverage,
    write_source_coverage,
)
from diligo.registry.digests import confirm_unchanged_companies
from diligo.registry.errors import ImportRefusedError
from diligo.registry.input_rows import InputRow
from diligo.registry.inputs import InputTable, convert_mappings, open_tables
from diligo.registry.locks import hold_import_lock
from diligo.registry.models import RunStatus
from diligo.registry.options import REGISTRATION_DIMENSION, ImportOptions
from diligo.registry.pending import attach_pending_rows
from diligo.registry.projections import ALIAS_FIELDS
from diligo.registry.repeats import compute_input_digest, count_repeated_rows
from diligo.registry.runs import Run, finish_run, start_run
from diligo.registry.snapshots import apply_removals, stage_removals
from diligo.registry.staging import Staging
from diligo.registry.summary import ImportListener, ImportSummary, Outcome
from diligo.registry.validation import stage_rows


def import_rows(
    engine: sa.Engine, now: datetime, options: ImportOptions, rows: Iterable[Mapping[str, str]]
) -> ImportSummary:
    """Import rows of options.dimension. Their keys are headers, and their values are cell text."""
    today = get_calendar_date(now)
    options.validate(today)
    if options.dimension is None:
        raise ValueError("import_rows requires options.dimension")
    summary = ImportSummary(options.dimension, options.source.strip(), options.as_of or today)
    input_rows = convert_mappings(get_catalogue()[options.dimension], rows)
    with hold_import_lock(engine) as connection:
        _execute_run(connection, now, options, input_rows, summary)
    return summary


def import_files(
    engine: sa.Engine,
    now: datetime,
    options: ImportOptions,
    paths: Sequence[Path],
    listener: ImportListener | None = None,
) -> Iterator[ImportSummary]:
    """Check every header, then yield each run's summary as it ends. Companies are loaded first."""
    today = get_calendar_date(now)
    options.validate(today)
    tables, sheet_errors = _open_runs(paths, options)
    with hold_import_lock(engine) as connection:
        for run_tables in tables:
            summary = ImportSummary(
                dimension=run_tables[0].layout.dimension.key,
                source=options.source.strip(),
                as_of=options.as_of or min(today, *(table.modified_on for table in run_tables)),
                listener=listener or ImportListener(),
            )
            headers = chain.from_iterable(table.layout.unknown_headers for table in run_tables)
            summary.unknown_headers = list(dict.fromkeys(headers))
            summary.file_names = [table.sheet.name for table in run_tables]
            if options.as_of is None and run_tables[0].layout.dimension.tab == Tab.RISK:
                summary.add_warning(
                    "without --as-of, the file's modification date is shown as the check date"
                )
            # A covered company may have arrived since an identical run.
            if not options.covered_companies:
                run_paths = [table.path for table in run_tables]
                summary.input_digest = compute_input_digest(run_paths, options)
            while sheet_errors:
                summary.add_warning(f"a sheet was skipped: {sheet_errors.pop()}")
            rows = chain.from_iterable(table.read_rows(summary.skip_row) for table in run_tables)
            _execute_run(connection, now, options, rows, summary)
            yield summary


def _open_runs(
    paths: Sequence[Path], options: ImportOptions
) -> tuple[list[list[InputTable]], list[str]]:
    """Return each run's tables. Files that state a whole are one run per dimension."""
    states_whole = options.snapshot or options.states_coverage
    runs = defaultdict(list)
    sheet_errors = []
    for path in paths:
        tables, errors = open_tables(path, options)
        sheet_errors += errors
        for table in tables:
            runs[table.layout.dimension.key, None if states_whole else path].append(table)
    if sheet_errors and states_whole:
        raise ImportRefusedError("; ".join(sheet_errors))
    return sorted(runs.values(), key=_get_run_order), sheet_errors


def _get_run_order(tables: Sequence[InputTable]) -> tuple[bool, bool, int]:
    """Companies come first, then the stock codes and former names by which rows find them."""
    key = tables[0].layout.dimension.key
    return key != REGISTRATION_DIMENSION, key not in ALIAS_FIELDS, tables[0].modified_on.toordinal()


def _execute_run(
    connection: sa.Connection,
    now: datetime,
    options: ImportOptions,
    rows: Iterable[InputRow],
    summary: ImportSummary,
) -> None:
    run = start_run(
        connection, summary, now, is_snapshot=options.snapshot, is_dry_run=options.dry_run
    )
    run.commit(connection)
    try:
        if row_count := count_repeated_rows(connection, run, summary):
            summary.row_count = summary.outcomes[Outcome.UNCHANGED] = row_count
        else:
            with closing(Staging()) as staging:
                stage_rows(connection, run, rows, staging, summary)
                _apply_run(connection, run, options, staging, summary)
    except Exception as error:
        # A rollback would reconnect without the import lock. The next import marks the run failed.
        if connection.invalidated:
            raise
        connection.rollback()
        status = RunStatus.REFUSED if isinstance(error, ImportRefusedError) else RunStatus.FAILED
        finish_run(connection, run, summary, status, str(error))
        raise
    finish_run(connection, run, summary, RunStatus.APPLIED)


def _apply_run(
    connection: sa.Connection,
    run: Run,
    options: ImportOptions,
    staging: Staging,
    summary: ImportSummary,
) -> None:
    """Removals and coverage stay uncommitted, so that they commit with the run's status."""
    stage_covered_companies(connection, run, options.covered_companies, staging, summary)
    if run.is_snapshot:
        stage_removals(connection, run, staging, allow_removals=options.allow_removals)
    if staging.has_unidentified_rejection and (run.is_snapshot or run.dimension.is_whole_list):
        summary.add_warning("nothing was removed or replaced: a rejected row is unidentified")
    confirm_unchanged_companies(connection, run, staging, summary)
    BatchApplier(connection, run, staging, summary).apply_rows()
    attach_pending_rows(connection, run, summary)
    if run.is_snapshot:
        apply_removals(connection, run, staging, summary)
    write_company_coverage(connection, run, staging)
    write_source_coverage(connection, run, options, staging, summary)
