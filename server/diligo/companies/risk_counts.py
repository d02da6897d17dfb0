"""Counts the current risk records of many companies in at most two queries."""

from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from functools import cache, lru_cache
from typing import Any

import sqlalchemy as sa
from sqlmodel import Session, col

from diligo.companies.catalogue import Tab, get_catalogue, get_score_rules
from diligo.companies.models import CompanyRole, DimensionRecord
from diligo.companies.normalization import normalize_text

RoleCounts = Counter[CompanyRole]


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
    score_rules = get_score_rules()
    statement = _build_count_statement(today)
    rows = session.connection().execute(statement, {"company_ids": list(company_ids)}).all()

    counts = {company_id: RiskCounts() for company_id in company_ids}
    for company_id, key, role, record_count, expired_count in rows:
        counts[company_id].current[key][role] = record_count
        if key in score_rules:
            counts[company_id].scored[key][role] = record_count - expired_count
    for key, rule in score_rules.items():
        if rule.merged_dimension and rule.merge_field:
            _add_merged_records(session, counts, key, rule.merged_dimension, rule.merge_field)
    return counts


def subtract_years(day: date, year_count: int) -> date:
    """Return the same day year_count years earlier; 29 February becomes 28 February."""
    is_leap_day = (day.month, day.day) == (2, 29)
    return day.replace(year=day.year - year_count, day=28 if is_leap_day else day.day)


@lru_cache(maxsize=1)
def _build_count_statement(today: date) -> sa.Select[*tuple[Any, ...]]:
    risk_keys = [key for key, dimension in get_catalogue().items() if dimension.tab == Tab.RISK]
    is_expired = sa.or_(
        sa.false(),
        *(
            (col(DimensionRecord.dimension) == key)
            & (col(DimensionRecord.event_date) < subtract_years(today, rule.window_years))
            for key, rule in get_score_rules().items()
            if rule.window_years
        ),
    )
    group = (
        col(DimensionRecord.company_id),
        col(DimensionRecord.dimension),
        col(DimensionRecord.company_role),
    )
    return (
        sa.select(*group, sa.func.count(), sa.func.count(sa.case((is_expired, 1))))
        .with_hint(DimensionRecord, "FORCE INDEX (ix_dimension_records_listing)")
        .where(_is_current_record(risk_keys))
        .group_by(*group)
    )


def _add_merged_records(
    session: Session, counts: dict[int, RiskCounts], key: str, merged_key: str, merge_field: str
) -> None:
    """Score under key each record of merged_key whose merge_field value is not yet counted."""
    company_ids = [company_id for company_id in counts if merged_key in counts[company_id].current]
    if not company_ids:
        return
    statement = _build_value_statement(key, merged_key, merge_field)
    rows = session.connection().execute(statement, {"company_ids": company_ids}).all()
    values: dict[tuple[int, str], set[str | int]] = defaultdict(set)
    for index, (company_id, dimension_key, value) in enumerate(rows):
        # A record without a value matches no other.
        values[company_id, dimension_key].add(normalize_text(value or "") or index)
    for company_id in company_ids:
        new_values = values[company_id, merged_key] - values[company_id, key]
        counts[company_id].scored[key][CompanyRole.UNKNOWN] += len(new_values)
        counts[company_id].merged[merged_key] = len(new_values)


@cache
def _build_value_statement(key: str, merged_key: str, field_key: str) -> sa.Select[int, str, Any]:
    return sa.select(
        col(DimensionRecord.company_id),
        col(DimensionRecord.dimension),
        sa.func.json_value(DimensionRecord.payload, f"$.{field_key}"),
    ).where(_is_current_record([key, merged_key]))


def _is_current_record(keys: list[str]) -> sa.ColumnElement[bool]:
    return sa.and_(
        col(DimensionRecord.company_id).in_(sa.bindparam("company_ids")),
        col(DimensionRecord.dimension).in_(keys),
        col(DimensionRecord.removed_at).is_(None),
    )
