"""Which companies a run has checked. A company with a rejected row does not count as checked."""

from collections.abc import Iterator, Sequence
from itertools import chain
from operator import attrgetter

import sqlalchemy as sa
from sqlmodel import col

from diligo.bulk import insert_rows, insert_values, match_ids
from diligo.companies.models import Company, CompanyCoverage, CompleteCoverage, CoverageGap
from diligo.companies.normalization import normalize_credit_code
from diligo.registry.errors import ImportRefusedError
from diligo.registry.matching import build_reference, get_identifiers
from diligo.registry.models import ImportRun, PendingRows
from diligo.registry.options import ImportOptions
from diligo.registry.references import CompanyReference
from diligo.registry.runs import Run
from diligo.registry.staging import BATCH_SIZE, Staging, split_batches
from diligo.registry.state import get_edited_dimensions
from diligo.registry.summary import ImportSummary


def stage_covered_companies(
    connection: sa.Connection,
    run: Run,
    covered_companies: Sequence[str],
    staging: Staging,
    summary: ImportSummary,
) -> None:
    if covered_companies and staging.has_unattributed_rejection:
        summary.add_warning("--covered-companies was ignored: a rejected row names no company")
        return
    for batch in split_batches(covered_companies):
        credit_codes = set(map(_parse_covered_code, batch))
        query = sa.select(col(Company.credit_code), col(Company.id))
        rows = connection.execute(query.where(col(Company.credit_code).in_(credit_codes)))
        company_ids = {row.credit_code: row.id for row in rows}
        for credit_code in sorted(credit_codes):
            if credit_code not in company_ids:
                summary.add_warning("a covered company is not in the registry", credit_code)
            elif not staging.has_rejection(credit_code):
                staging.add_coverage(run.dimension.key, [company_ids[credit_code]])


def write_company_coverage(connection: sa.Connection, run: Run, staging: Staging) -> None:
    for key in get_edited_dimensions(run.dimension):
        for company_ids in staging.read_coverage_batches(key):
            _advance_company_coverage(connection, run, key, company_ids)


def _advance_company_coverage(
    connection: sa.Connection, run: Run, dimension_key: str, company_ids: Sequence[int]
) -> None:
    as_of = sa.func.greatest(CompanyCoverage.as_of, run.as_of)
    # An update is several times faster than an insert that finds a duplicate.
    result = connection.execute(
        sa.update(CompanyCoverage)
        .filter_by(dimension=dimension_key, source_id=run.source_id)
        .where(match_ids(CompanyCoverage.company_id, company_ids))
        .values(as_of=as_of)
    )
    if result.rowcount < len(company_ids):
        keys = ("company_id", "dimension", "source_id", "as_of")
        values = (dimension_key, run.source_id, run.as_of.isoformat())
        rows = [(company_id, *values) for company_id in company_ids]
        insert_values(connection, CompanyCoverage, keys, rows, "source_id = VALUES(source_id)")


def write_source_coverage(
    connection: sa.Connection,
    run: Run,
    options: ImportOptions,
    staging: Staging,
    summary: ImportSummary,
) -> None:
    """Record the coverage of companies that the run's rows do not name."""
    if staging.has_unattributed_rejection:
        if options.complete_list:
            summary.add_warning("--complete-list was ignored: a rejected row names no company")
        return
    if options.complete_list:
        if summary.file_names and not options.allow_removals:
            _refuse_empty_first_list(connection, run, staging)
        _write_complete_coverage(connection, run, staging)
    if run.is_snapshot:
        _advance_snapshot_coverage(connection, run, staging)


def _refuse_empty_first_list(connection: sa.Connection, run: Run, staging: Staging) -> None:
    """A failed export would mark every company as clean. A later file may just have no news."""
    query = sa.select(CompleteCoverage).filter_by(
        dimension=run.dimension.key, source_id=run.source_id
    )
    if staging.row_count == 0 and connection.execute(query).first() is None:
        raise ImportRefusedError(
            "the source's first complete list has no valid rows; pass --allow-removals if the "
            "list is really empty"
        )


def _write_complete_coverage(connection: sa.Connection, run: Run, staging: Staging) -> None:
    """Cover every company, except those of the source's rejected and pending rows."""
    key = {"dimension": run.dimension.key, "source_id": run.source_id}
    stored_as_of = connection.scalar(sa.select(col(CompleteCoverage.as_of)).filter_by(**key))
    if stored_as_of and stored_as_of > run.as_of:
        return
    insert_rows(connection, CompleteCoverage, [key | {"as_of": run.as_of}], replace=True)
    connection.execute(sa.delete(CoverageGap).filter_by(**key))
    identifiers = chain(
        staging.read_rejected_identifiers(), _read_pending_identifiers(connection, run)
    )
    for batch in split_batches(identifiers):
        gaps = [key | {"identifier": identifier} for identifier in batch]
        insert_rows(connection, CoverageGap, gaps, replace=True)


def _read_pending_identifiers(connection: sa.Connection, run: Run) -> Iterator[str]:
    query = (
        sa.select(col(PendingRows.digest), *attrgetter(*CompanyReference._fields)(PendingRows))
        .join(ImportRun, col(ImportRun.id) == PendingRows.run_id)
        .where(
            col(ImportRun.source_id) == run.source_id, col(ImportRun.dimension) == run.dimension.key
        )
        .order_by(col(PendingRows.digest))
        .limit(BATCH_SIZE)
    )
    last_digest = ""
    while rows := connection.execute(query.where(col(PendingRows.digest) > last_digest)).all():
        last_digest = rows[-1].digest
        for row in rows:
            yield from get_identifiers(build_reference(row))


def _advance_snapshot_coverage(connection: sa.Connection, run: Run, staging: Staging) -> None:
    """A snapshot also checks the companies that the source named earlier."""
    rejected_ids: list[int] = []
    for batch in split_batches(staging.read_rejected_identifiers()):
        query = sa.select(col(Company.id)).where(
            col(Company.credit_code).in_(list(filter(str.isascii, batch)))
        )
        rejected_ids += connection.scalars(query)
    connection.execute(
        sa.update(CompanyCoverage)
        .filter_by(source_id=run.source_id, dimension=run.dimension.key)
        .where(col(CompanyCoverage.as_of) < run.as_of)
        .where(col(CompanyCoverage.company_id).not_in(rejected_ids))
        .values(as_of=run.as_of)
    )


def _parse_covered_code(text: str) -> str:
    credit_code = normalize_credit_code(text)
    if credit_code is None:
        raise ImportRefusedError(f"--covered-companies: {text!r} is not a credit code")
    return credit_code
