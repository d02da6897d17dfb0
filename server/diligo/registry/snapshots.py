"""A snapshot's removals: the check before anything is applied, and the removal after it."""

from collections.abc import Iterator
from typing import Any

import sqlalchemy as sa
from sqlmodel import col

from diligo.companies.models import Company, RemovalReason
from diligo.registry.errors import ImportRefusedError
from diligo.registry.models import ImportRun, PendingRows, RecordSource
from diligo.registry.records import withdraw_record
from diligo.registry.rows import IDENTITY_LENGTH
from diligo.registry.runs import Run
from diligo.registry.staging import Staging, split_batches
from diligo.registry.state import load_companies
from diligo.registry.summary import ImportSummary
from diligo.registry.writing import write_companies

MAX_REMOVED_PERCENT = 20
MIN_GUARDED_RECORD_COUNT = 20


def stage_removals(
    connection: sa.Connection, run: Run, staging: Staging, *, allow_removals: bool
) -> None:
    """Stage the source's records that the snapshot lacks, or refuse a suspect snapshot."""
    if staging.row_count == 0 and not allow_removals:
        raise ImportRefusedError(
            "the snapshot has no valid rows; pass --allow-removals if the list is really empty"
        )
    if staging.has_unidentified_rejection or run.precedes_snapshot:
        return
    record_count = removal_count = 0
    for company_id, credit_code, item_id in _stream_rows(connection, _select_records(run)):
        record_count += 1
        identity = item_id[:IDENTITY_LENGTH]
        if not (staging.is_unchanged(credit_code) or _is_listed(staging, credit_code, identity)):
            removal_count += 1
            staging.add_removal(company_id, item_id)
    for _, company_key, row_count in _stream_rows(connection, _select_pending_rows(run)):
        record_count += row_count
        removal_count += 0 if _is_listed(staging, company_key, None) else row_count
    is_excessive = removal_count * 100 > record_count * MAX_REMOVED_PERCENT
    if is_excessive and record_count >= MIN_GUARDED_RECORD_COUNT and not allow_removals:
        raise ImportRefusedError(
            f"the snapshot would remove {removal_count} of {record_count} records, over "
            f"{MAX_REMOVED_PERCENT}%; pass --allow-removals if that is right"
        )


def apply_removals(
    connection: sa.Connection, run: Run, staging: Staging, summary: ImportSummary
) -> None:
    if staging.has_unidentified_rejection:
        return
    for batch in staging.read_removal_batches():
        condition = col(Company.id).in_({company_id for company_id, _ in batch})
        companies = load_companies(connection, run.dimension, condition)
        for company_id, item_id in batch:
            record = companies[company_id].records[run.dimension.key][item_id]
            is_removed = withdraw_record(run, record, run.source_id, RemovalReason.UNPUBLISHED)
            summary.removed_count += is_removed
        write_companies(connection, run, list(companies.values()))
    superseded_digests = [
        digest
        for digest, company_key, _ in _stream_rows(connection, _select_pending_rows(run))
        if not staging.has_rejection(company_key)
    ]
    for digests in split_batches(superseded_digests):
        connection.execute(sa.delete(PendingRows).where(col(PendingRows.digest).in_(digests)))


def _is_listed(staging: Staging, company_key: str, identity: str | None) -> bool:
    return staging.has_row(company_key, identity) or staging.has_rejection(company_key, identity)


def _select_records(run: Run) -> sa.Select[int, str, str]:
    """Select the records that the source published before this run."""
    return (
        sa.select(col(RecordSource.company_id), col(Company.credit_code), col(RecordSource.item_id))
        .join(Company, col(Company.id) == RecordSource.company_id)
        .where(
            col(RecordSource.dimension) == run.dimension.key,
            col(RecordSource.source_id) == run.source_id,
            col(RecordSource.is_current),
            col(RecordSource.as_of) <= run.as_of,
            col(RecordSource.first_run_id) != run.id,
        )
    )


def _select_pending_rows(run: Run) -> sa.Select[str, str, int]:
    return (
        sa.select(col(PendingRows.digest), col(PendingRows.company_key), col(PendingRows.row_count))
        .join(ImportRun, col(ImportRun.id) == PendingRows.run_id)
        .where(
            col(ImportRun.dimension) == run.dimension.key,
            col(ImportRun.source_id) == run.source_id,
            col(ImportRun.as_of) <= run.as_of,
            col(ImportRun.id) != run.id,
        )
    )


def _stream_rows(connection: sa.Connection, query: sa.Select[Any, Any, Any]) -> Iterator[Any]:
    with connection.execute(query.execution_options(stream_results=True)) as result:
        yield from result
