"""Which sources have checked a company, and how recently."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from functools import cache
from typing import Any

import sqlalchemy as sa
from sqlmodel import Session, col

from diligo.adapters.clock import get_calendar_date
from diligo.companies.models import (
    Company,
    CompanyAlias,
    CompanyCoverage,
    CompleteCoverage,
    CoverageGap,
    Source,
)
from diligo.companies.schemas import Coverage

MAX_COVERAGE_AGE = timedelta(days=30)

CoverageByDimension = dict[str, list[Coverage]]


def get_coverage(
    session: Session,
    company_ids: Collection[int],
    now: datetime,
    dimension_keys: Collection[str] | None = None,
) -> dict[int, CoverageByDimension]:
    """Return each company's latest check by each source, newest first, in one query."""
    statement = _build_statement(filters_dimensions=dimension_keys is not None)
    parameters = {"company_ids": list(company_ids), "dimension_keys": list(dimension_keys or ())}
    rows = session.connection().execute(statement, parameters).all()

    oldest_current_date = get_calendar_date(now) - MAX_COVERAGE_AGE
    coverage: dict[int, CoverageByDimension] = {
        company_id: defaultdict(list) for company_id in company_ids
    }
    gaps = {(row.company_id, row.dimension, row.name) for row in rows if row.as_of is None}
    for checked_id, dimension_key, as_of, source_name, overdue_at in rows:
        if as_of is None:
            continue
        is_overdue = overdue_at is not None and overdue_at < now
        is_stale = is_overdue or as_of < oldest_current_date
        check = Coverage(source=source_name, as_of=as_of, is_stale=is_stale)
        for company_id in company_ids if checked_id is None else [checked_id]:
            if checked_id is None and (company_id, dimension_key, source_name) in gaps:
                continue
            dimension_checks = coverage[company_id][dimension_key]
            if all(other.source != check.source for other in dimension_checks):
                dimension_checks.append(check)
    return coverage


@cache
def _build_statement(*, filters_dimensions: bool) -> sa.Select[*tuple[Any, ...]]:
    company_checks = sa.select(
        col(CompanyCoverage.company_id),
        col(CompanyCoverage.dimension),
        col(CompanyCoverage.source_id),
        col(CompanyCoverage.as_of),
    ).where(col(CompanyCoverage.company_id).in_(sa.bindparam("company_ids")))
    complete_checks = sa.select(
        sa.null(),
        col(CompleteCoverage.dimension),
        col(CompleteCoverage.source_id),
        col(CompleteCoverage.as_of),
    )
    if filters_dimensions:
        keys: sa.BindParameter[Any] = sa.bindparam("dimension_keys")
        company_checks = company_checks.where(col(CompanyCoverage.dimension).in_(keys))
        complete_checks = complete_checks.where(col(CompleteCoverage.dimension).in_(keys))
    checks = sa.union_all(company_checks, complete_checks, *_select_gaps()).subquery()
    return (
        sa.select(checks.c.company_id, checks.c.dimension, checks.c.as_of)
        .add_columns(col(Source.name), col(Source.overdue_at))
        .join(Source, col(Source.id) == checks.c.source_id)
        .order_by(checks.c.as_of.desc(), col(Source.name))
    )


def _select_gaps() -> list[sa.Select[*tuple[Any, ...]]]:
    """Select the companies' exceptions to complete lists, as checks without a date."""
    identifier_columns = [
        (col(Company.id), col(Company.credit_code)),
        (col(Company.id), col(Company.organization_code)),
        (col(Company.id), col(Company.normalized_name)),
        (col(CompanyAlias.company_id), col(CompanyAlias.normalized_value)),
    ]
    return [
        sa.select(company_id, col(CoverageGap.dimension), col(CoverageGap.source_id), sa.null())
        .where(company_id.in_(sa.bindparam("company_ids")))
        .where(identifier == CoverageGap.identifier)
        for company_id, identifier in identifier_columns
    ]
