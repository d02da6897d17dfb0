"""Counts companies' current risk records by dimension and by the company's role."""

from collections import Counter, defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import date
from functools import cache, lru_cache

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.companies.catalogue import get_risk_keys, get_score_rules
from diligo.companies.models import CompanyRole
from diligo.companies.normalization import normalize_texts
from diligo.companies.queries import fetch_json_rows

RoleCounts = Counter[CompanyRole]

# Makes a condition on dimension a filter instead of index ranges. Most companies have few records,
# so scanning their index entries costs less than one seek for each company and dimension.
FILTERED_DIMENSION = "CONCAT(dimension)"
# Grouping by company_role, which is not next in the index, would need a temporary table.
KNOWN_ROLES = [role for role in CompanyRole if role != CompanyRole.UNKNOWN]
ROLE_SUMS = ", ".join(f"SUM(company_role = '{role}')" for role in KNOWN_ROLES)
COUNT_RECORDS = f"""
    SELECT JSON_ARRAY(company_id, dimension, {{is_expired}}, COUNT(*), JSON_ARRAY({ROLE_SUMS}))
    FROM dimension_records FORCE INDEX (ix_dimension_records_listing)
    WHERE company_id IN %(company_ids)s AND removed_at IS NULL AND {{condition}}
    GROUP BY company_id, dimension
"""
COUNT_ROWS = TypeAdapter(list[tuple[int, str, bool, int, list[int]]])
SELECT_VALUES = """
    SELECT GROUP_CONCAT(JSON_ARRAY(company_id, dimension, JSON_VALUE(payload, %(path)s)))
    FROM dimension_records
    WHERE company_id IN %(company_ids)s AND dimension IN %(keys)s AND removed_at IS NULL
"""
VALUE_ROWS = TypeAdapter(list[tuple[int, str, str | None]])


@dataclass
class RiskTotals:
    """The counts that do not depend on the date, by dimension key."""

    current: dict[str, RoleCounts] = field(default_factory=dict)
    # For each merged dimension, the number of records that it adds to its score input.
    merged: dict[str, int] = field(default_factory=dict)


@dataclass
class RiskCounts(RiskTotals):
    # The current records that have left their score input's time window.
    expired: dict[str, RoleCounts] = field(default_factory=dict)

    def count_scored_records(self, key: str, role: CompanyRole | None = None) -> int:
        """Return how many records the score input key counts, in role or in all roles."""
        current, expired = self.current.get(key), self.expired.get(key)
        record_count = _count_role(current, role) - _count_role(expired, role)
        merged_key = get_score_rules()[key].merged_dimension
        if merged_key and role in (None, CompanyRole.UNKNOWN):
            record_count += self.merged.get(merged_key, 0)
        return record_count


def count_risk_records(
    session: Session, company_ids: Collection[int], today: date
) -> dict[int, RiskCounts]:
    """Return the counts by company id, in at most two queries. company_ids must not be empty."""
    counts = {company_id: RiskCounts() for company_id in company_ids}
    current_select = _build_current_select(is_single_company=len(counts) == 1)
    _add_role_counts(session, counts, [current_select, *_build_expired_selects(today).values()])
    _add_merged_counts(session, counts)
    return counts


def count_risk_totals(session: Session, company_id: int) -> RiskTotals:
    counts = RiskCounts()
    _add_role_counts(session, {company_id: counts}, [_build_current_select(is_single_company=True)])
    _add_merged_counts(session, {company_id: counts})
    return RiskTotals(counts.current, counts.merged)


def apply_time_windows(
    session: Session, company_id: int, totals: RiskTotals, today: date
) -> RiskCounts:
    counts = RiskCounts(totals.current, totals.merged)
    selects = [sql for key, sql in _build_expired_selects(today).items() if key in totals.current]
    if selects:
        _add_role_counts(session, {company_id: counts}, selects)
    return counts


def subtract_years(day: date, year_count: int) -> date:
    """Return the same day year_count years earlier; 29 February becomes 28 February."""
    is_leap_day = (day.month, day.day) == (2, 29)
    return day.replace(year=day.year - year_count, day=28 if is_leap_day else day.day)


def _count_role(roles: RoleCounts | None, role: CompanyRole | None) -> int:
    if roles is None:
        return 0
    return roles[role] if role else roles.total()


@cache
def _build_current_select(*, is_single_company: bool) -> str:
    column = "dimension" if is_single_company else FILTERED_DIMENSION
    condition = f"{column} IN ({', '.join(map(repr, get_risk_keys()))})"
    return COUNT_RECORDS.format(is_expired=False, condition=condition)


@lru_cache(maxsize=1)
def _build_expired_selects(today: date) -> dict[str, str]:
    """Return one SELECT for each score input that has a time window, by dimension key."""
    selects = {}
    for key, rule in get_score_rules().items():
        if rule.window_years:
            start_date = subtract_years(today, rule.window_years)
            condition = f"dimension = '{key}' AND event_date < '{start_date}'"
            selects[key] = COUNT_RECORDS.format(is_expired=True, condition=condition)
    return selects


def _add_role_counts(
    session: Session, counts: Mapping[int, RiskCounts], selects: list[str]
) -> None:
    statement = " UNION ALL ".join(selects)
    rows = fetch_json_rows(session, COUNT_ROWS, statement, company_ids=list(counts))
    for company_id, key, is_expired, record_count, role_counts in rows:
        roles: RoleCounts = Counter(dict(zip(KNOWN_ROLES, role_counts, strict=True)))
        roles[CompanyRole.UNKNOWN] = record_count - sum(role_counts)
        company_counts = counts[company_id]
        (company_counts.expired if is_expired else company_counts.current)[key] = roles


def _add_merged_counts(session: Session, counts: Mapping[int, RiskCounts]) -> None:
    """Count each record of a merged dimension whose merge_field value its score input lacks."""
    for key, rule in get_score_rules().items():
        merged_key = rule.merged_dimension
        company_ids = [id_ for id_, item in counts.items() if merged_key in item.current]
        if merged_key and company_ids:
            values = _load_merge_values(session, company_ids, [key, merged_key], rule.merge_field)
            for company_id in company_ids:
                new_values = values[company_id, merged_key] - values[company_id, key]
                counts[company_id].merged[merged_key] = len(new_values)


def _load_merge_values(
    session: Session, company_ids: list[int], keys: list[str], merge_field: str | None
) -> dict[tuple[int, str], set[str | int]]:
    """Return the normalized values of merge_field, by company id and dimension key."""
    rows = fetch_json_rows(
        session,
        VALUE_ROWS,
        SELECT_VALUES,
        company_ids=company_ids,
        keys=keys,
        path=f"$.{merge_field}",
    )
    values: dict[tuple[int, str], set[str | int]] = defaultdict(set)
    normalized_values = normalize_texts([value or "" for _, _, value in rows])
    for index, (company_id, key, _) in enumerate(rows):
        # A record without a value matches no other.
        values[company_id, key].add(normalized_values[index] or index)
    return values
