"""Attaches pending rows to the companies that have arrived since."""

from collections.abc import Sequence
from contextlib import closing
from dataclasses import replace
from itertools import groupby
from operator import attrgetter
from typing import Any

import sqlalchemy as sa
from sqlmodel import col

from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import Company, CompanyAlias
from diligo.registry.applying import BatchApplier
from diligo.registry.coverage import write_company_coverage
from diligo.registry.matching import build_reference, match_companies
from diligo.registry.models import ImportRun, PendingRows
from diligo.registry.options import REGISTRATION_DIMENSION
from diligo.registry.projections import ALIAS_FIELDS
from diligo.registry.rows import create_row
from diligo.registry.runs import Run, has_newer_snapshot
from diligo.registry.staging import Staging, split_batches
from diligo.registry.summary import ImportSummary, Origin

PENDING_ORIGIN = Origin("pending_rows", 0, [])


def attach_pending_rows(connection: sa.Connection, run: Run, summary: ImportSummary) -> None:
    """Replay the rows in the order of their as-of dates, as if their company had existed."""
    dimension_keys = {run.dimension.key}
    # Attached former names and stock codes can identify further rows.
    while dimension_keys & {REGISTRATION_DIMENSION, *ALIAS_FIELDS}:
        dimension_keys = set()
        candidates = connection.execute(_select_candidates()).all()
        for run_id, entries in groupby(candidates, attrgetter("run_id")):
            replayed_run = _build_replayed_run(connection, run, run_id)
            digests = [entry.digest for entry in entries]
            if row_count := _replay_entries(connection, replayed_run, digests):
                summary.attached_count += row_count
                dimension_keys.add(replayed_run.dimension.key)


def _select_candidates() -> sa.Select[int, str]:
    """Select the entries that share an identifier with a company."""
    column_pairs = [
        (Company.credit_code, PendingRows.credit_code),
        (Company.organization_code, PendingRows.organization_code),
        (Company.normalized_name, PendingRows.normalized_name),
        (CompanyAlias.normalized_value, PendingRows.normalized_name),
        (CompanyAlias.normalized_value, PendingRows.stock_code),
    ]
    return (
        sa.select(col(PendingRows.run_id), col(PendingRows.digest))
        .where(sa.or_(*(sa.exists().where(col(left) == right) for left, right in column_pairs)))
        .order_by(col(PendingRows.as_of), col(PendingRows.run_id))
    )


def _build_replayed_run(connection: sa.Connection, run: Run, run_id: int) -> Run:
    """Return the current run, with the source, dimension and date of the run run_id."""
    original = connection.execute(sa.select(ImportRun).filter_by(id=run_id)).one()
    return replace(
        run,
        source_id=original.source_id,
        dimension=get_catalogue()[original.dimension],
        as_of=original.as_of,
        is_snapshot=False,
        precedes_snapshot=has_newer_snapshot(
            connection, original.source_id, original.dimension, original.as_of
        ),
    )


def _replay_entries(connection: sa.Connection, run: Run, digests: Sequence[str]) -> int:
    """Return the number of rows that were attached. An ambiguous entry stays pending."""
    with closing(Staging()) as staging:
        attached_digests = []
        for batch in split_batches(digests):
            query = sa.select(PendingRows).where(col(PendingRows.digest).in_(batch))
            attached_digests += _stage_entries(
                connection, run, connection.execute(query).all(), staging
            )
        summary = ImportSummary(run.dimension.key, PENDING_ORIGIN.sheet_name, run.as_of)
        BatchApplier(connection, run, staging, summary).apply_rows()
        write_company_coverage(connection, run, staging)
        for batch in split_batches(attached_digests):
            connection.execute(sa.delete(PendingRows).where(col(PendingRows.digest).in_(batch)))
        run.commit(connection)
        return staging.row_count


def _stage_entries(
    connection: sa.Connection, run: Run, entries: Sequence[Any], staging: Staging
) -> list[str]:
    references = list(map(build_reference, entries))
    matches = match_companies(connection, references)
    staged_digests = []
    for entry, reference in zip(entries, references, strict=True):
        if len(matches[reference]) == 1:
            (credit_code,) = matches[reference]
            for payload, attributes in entry.rows:
                row = create_row(run.dimension, payload, attributes, PENDING_ORIGIN)
                staging.add_row(credit_code, reference, row)
            staged_digests.append(entry.digest)
    return staged_digests
