"""Which sources have checked a company, and how recently."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta

import sqlalchemy as sa
from sqlmodel import Session, col

from diligo.adapters.clock import get_calendar_date
from diligo.companies.models import CompanyCoverage, CompleteCoverage, Source
from diligo.companies.schemas import Coverage

MAX_COVERAGE_AGE = timedelta(days=30)

CoverageByDimension = dict[str, list[Coverage]]


def get_coverage(
    session: Session, company_ids: Collection[int], dimension_keys: Collection[str], now: datetime
) -> dict[int, CoverageByDimension]:
    """Return each company's latest check by each source, newest first, in one query."""
    checks = sa.union_all(
        sa.select(
            col(CompanyCoverage.company_id),
            col(CompanyCoverage.dimension),
            col(CompanyCoverage.source_id),
            col(CompanyCoverage.as_of),
        ).where(
            col(CompanyCoverage.company_id).in_(company_ids),
            col(CompanyCoverage.dimension).in_(dimension_keys),
        ),
        sa.select(
            sa.null(),
            col(CompleteCoverage.dimension),
            col(CompleteCoverage.source_id),
            col(CompleteCoverage.as_of),
        ).where(col(CompleteCoverage.dimension).in_(dimension_keys)),
    ).subquery()
    rows = session.connection().execute(
        sa.select(checks, col(Source.name), col(Source.overdue_at))
        .join(Source, col(Source.id) == checks.c.source_id)
        .order_by(checks.c.as_of.desc(), col(Source.name))
    )

    oldest_current_date = get_calendar_date(now) - MAX_COVERAGE_AGE
    coverage: dict[int, CoverageByDimension] = {
        company_id: defaultdict(list) for company_id in company_ids
    }
    for row in rows:
        is_overdue = row.overdue_at is not None and row.overdue_at < now
        is_stale = is_overdue or row.as_of < oldest_current_date
        check = Coverage(source=row.name, as_of=row.as_of, is_stale=is_stale)
        for company_id in company_ids if row.company_id is None else [row.company_id]:
            dimension_checks = coverage[company_id][row.dimension]
            if all(other.source != check.source for other in dimension_checks):
                dimension_checks.append(check)
    return coverage
