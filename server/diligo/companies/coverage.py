"""Which sources have checked a company, and how recently."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime, timedelta
from functools import lru_cache

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.adapters.clock import get_calendar_date
from diligo.companies.queries import UtcDatetime, fetch_json_rows
from diligo.companies.schemas import Coverage

MAX_COVERAGE_AGE = timedelta(days=30)

CoverageByDimension = dict[str, list[Coverage]]

# A gap is a company's exception to a source's complete list. It is selected as an undated check.
SELECT_GAPS = " UNION ALL ".join(
    f"SELECT c.{id_column}, g.dimension, g.source_id, NULL FROM {table} c"
    f" JOIN coverage_gaps g ON g.identifier = c.{column} WHERE c.{id_column} IN %(company_ids)s"
    for table, id_column, column in [
        ("companies", "id", "credit_code"),
        ("companies", "id", "organization_code"),
        ("companies", "id", "normalized_name"),
        ("company_aliases", "company_id", "normalized_value"),
    ]
)
# A check of a complete list has no company_id.
SELECT_CHECKS = f"""
    SELECT GROUP_CONCAT(JSON_ARRAY(as_of, name, overdue_at, company_id, dimension)) FROM (
        SELECT company_id, dimension, source_id, as_of FROM company_coverage
        WHERE company_id IN %(company_ids)s AND {{condition}}
        UNION ALL
        SELECT NULL, dimension, source_id, as_of FROM complete_coverage WHERE {{condition}}
        UNION ALL {SELECT_GAPS}
    ) AS checks JOIN sources ON sources.id = source_id
"""
CHECK_ROWS = TypeAdapter(list[tuple[date | None, str, UtcDatetime | None, int | None, str]])


def get_coverage(
    session: Session,
    company_ids: Collection[int],
    now: datetime,
    dimension_keys: Collection[str] | None = None,
) -> dict[int, CoverageByDimension]:
    """Return each company's latest check by each source, newest first, in one query."""
    if not company_ids:
        return {}
    condition = "TRUE" if dimension_keys is None else "dimension IN %(dimension_keys)s"
    rows = fetch_json_rows(
        session,
        CHECK_ROWS,
        SELECT_CHECKS.format(condition=condition),
        company_ids=list(company_ids),
        dimension_keys=list(dimension_keys or ()),
    )
    gaps = {(company_id, key, name) for as_of, name, _, company_id, key in rows if as_of is None}
    # Sorts by descending date, then by the source's name.
    rows.sort(key=lambda row: (date.max - (row[0] or date.max), row[1]))

    oldest_current_date = get_calendar_date(now) - MAX_COVERAGE_AGE
    coverage: dict[int, CoverageByDimension] = {
        company_id: defaultdict(list) for company_id in company_ids
    }
    for as_of, source_name, overdue_at, checked_id, key in rows:
        if as_of is None:
            continue
        is_overdue = overdue_at is not None and overdue_at < now
        check = _build_check(source_name, as_of, is_overdue or as_of < oldest_current_date)
        for company_id in company_ids if checked_id is None else [checked_id]:
            if checked_id is None and (company_id, key, source_name) in gaps:
                continue
            checks = coverage[company_id][key]
            if not checks or all(other.source != source_name for other in checks):
                checks.append(check)
    return coverage


@lru_cache(maxsize=1024)
def _build_check(source_name: str, as_of: date, is_stale: bool) -> Coverage:
    """A source checks many companies and dimensions on one date, so they share the instance."""
    return Coverage(source=source_name, as_of=as_of, is_stale=is_stale)
