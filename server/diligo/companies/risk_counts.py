"""Counts the current risk records of many companies in at most two queries."""

from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from functools import lru_cache

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.companies.catalogue import Tab, get_catalogue, get_score_rules
from diligo.companies.json_rows import fetch_json_rows
from diligo.companies.models import CompanyRole
from diligo.companies.normalization import normalize_texts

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
class RiskCounts:
    """One company's record counts, by dimension and then by the company's role."""

    current: dict[str, RoleCounts] = field(default_factory=lambda: defaultdict(Counter))
    # The records that the score counts: within the time window, merged dimensions included.
    scored: dict[str, RoleCounts] = field(default_factory=lambda: defaultdict(Counter))
    # For each merged dimension, the number of records that it adds to its score input.
    merged: dict[str, int] = field(default_factory=dict)


def count_risk_records(
    session: Session, company_ids: Collection[int], today: date
) -> dict[int, RiskCounts]:
    if not company_ids:
        return {}
    score_rules = get_score_rules()
    statement = _build_count_statement(today, is_single_company=len(company_ids) == 1)
    rows = fetch_json_rows(session, COUNT_ROWS, statement, company_ids=list(company_ids))

    counts = {company_id: RiskCounts() for company_id in company_ids}
    for company_id, key, is_expired, record_count, role_counts in rows:
        roles: RoleCounts = Counter(dict(zip(KNOWN_ROLES, role_counts, strict=True)))
        roles[CompanyRole.UNKNOWN] = record_count - sum(role_counts)
        # Unary plus drops the roles without a record.
        roles = +roles
        if is_expired:
            counts[company_id].scored[key].subtract(roles)
            continue
        counts[company_id].current[key] = roles
        if key in score_rules:
            counts[company_id].scored[key].update(roles)
    for key, rule in score_rules.items():
        if rule.merged_dimension and rule.merge_field:
            _add_merged_records(session, counts, key, rule.merged_dimension, rule.merge_field)
    return counts


def subtract_years(day: date, year_count: int) -> date:
    """Return the same day year_count years earlier; 29 February becomes 28 February."""
    is_leap_day = (day.month, day.day) == (2, 29)
    return day.replace(year=day.year - year_count, day=28 if is_leap_day else day.day)


@lru_cache(maxsize=2)
def _build_count_statement(today: date, *, is_single_company: bool) -> str:
    """Count the current records, then those that have left a score's time window."""
    risk_keys = [key for key, dimension in get_catalogue().items() if dimension.tab == Tab.RISK]
    column = "dimension" if is_single_company else FILTERED_DIMENSION
    is_risk = f"{column} IN ({', '.join(map(repr, risk_keys))})"
    selects = [COUNT_RECORDS.format(is_expired=False, condition=is_risk)]
    for key, rule in get_score_rules().items():
        if rule.window_years:
            start_date = subtract_years(today, rule.window_years)
            condition = f"dimension = '{key}' AND event_date < '{start_date}'"
            selects.append(COUNT_RECORDS.format(is_expired=True, condition=condition))
    return " UNION ALL ".join(selects)


def _add_merged_records(
    session: Session, counts: dict[int, RiskCounts], key: str, merged_key: str, merge_field: str
) -> None:
    """Score under key each record of merged_key whose merge_field value is not yet counted."""
    company_ids = [company_id for company_id in counts if merged_key in counts[company_id].current]
    if not company_ids:
        return
    rows = fetch_json_rows(
        session,
        VALUE_ROWS,
        SELECT_VALUES,
        company_ids=company_ids,
        keys=[key, merged_key],
        path=f"$.{merge_field}",
    )
    values: dict[tuple[int, str], set[str | int]] = defaultdict(set)
    normalized_values = normalize_texts([value or "" for _, _, value in rows])
    for index, (company_id, dimension_key, _) in enumerate(rows):
        # A record without a value matches no other.
        values[company_id, dimension_key].add(normalized_values[index] or index)
    for company_id in company_ids:
        new_values = values[company_id, merged_key] - values[company_id, key]
        counts[company_id].scored[key][CompanyRole.UNKNOWN] += len(new_values)
        counts[company_id].merged[merged_key] = len(new_values)
