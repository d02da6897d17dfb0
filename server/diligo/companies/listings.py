"""Which stored records a dimension lists, and in which order.

The SQL is text because a profile joins listings in one UNION, which SQLAlchemy's expression
language is slow to compile. Only catalogue keys are interpolated.
"""

from collections import Counter
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Annotated, Any, NamedTuple

import sqlalchemy as sa
from pydantic import Field, TypeAdapter
from sqlmodel import Session

from diligo.companies.catalogue import Dimension, get_catalogue, get_history_origins
from diligo.companies.cursors import decode_cursor, encode_cursor
from diligo.companies.models import RemovalReason

RecordId = Annotated[int, Field(ge=0, lt=2**63)]
Stake = Annotated[Decimal, Field(max_digits=20, decimal_places=8)]
DATE_CURSOR: TypeAdapter[tuple[Any, int]] = TypeAdapter(tuple[date | None, RecordId])
STAKE_CURSOR: TypeAdapter[tuple[Any, int]] = TypeAdapter(tuple[Stake | None, RecordId])

# Asia/Shanghai has no daylight saving time, and named zones need tables that servers often lack.
REMOVAL_DAY = "DATE(removed_at + INTERVAL 8 HOUR)"

# A removed shareholder whose exit is also an imported record. An exit more than a year before the
# shareholder was last listed ended an earlier holding, so both records are shown.
HAS_IMPORTED_EXIT = (
    "dimension_records.dimension = 'shareholders' AND dimension_records.removed_at IS NOT NULL"
    " AND EXISTS (SELECT 1 FROM dimension_records AS exits"
    " WHERE exits.company_id = dimension_records.company_id"
    " AND exits.dimension = 'former_shareholders' AND exits.removed_at IS NULL"
    " AND exits.title = dimension_records.title AND (exits.event_date IS NULL"
    " OR exits.event_date >= dimension_records.as_of - INTERVAL 1 YEAR))"
)

# One index scan instead of a subquery per dimension.
DIMENSION_TOTALS = sa.text(
    "SELECT dimension, COUNT(*), COUNT(removed_at),"
    " SUBSTRING_INDEX(GROUP_CONCAT(IF(removed_at IS NULL, id, NULL)"
    " ORDER BY event_date DESC, id DESC), ',', :limit)"
    " FROM dimension_records FORCE INDEX (ix_dimension_records_listing)"
    " WHERE company_id = :company_id GROUP BY dimension"
)
IMPORTED_EXIT_COUNT = sa.text(
    f"SELECT COUNT(*) FROM dimension_records WHERE company_id = :company_id AND {HAS_IMPORTED_EXIT}"
)


class Listing(NamedTuple):
    """SQL fragments over dimension_records. The order is descending, with NULL last."""

    condition: str
    sort_value: str


def summarize_listings(
    session: Session, company_id: int, limit: int
) -> tuple[Counter[str], dict[str, list[int]]]:
    """Return each listing's length and its first limit record ids, by dimension key."""
    parameters = {"company_id": company_id, "limit": limit}
    rows = session.connection().execute(DIMENSION_TOTALS, parameters).all()
    counts: Counter[str] = Counter()
    record_ids = {}
    for key, record_count, removed_count, newest_ids in rows:
        counts[key] += record_count - removed_count
        if history_key := get_catalogue()[key].history_dimension:
            counts[history_key] += removed_count
        if newest_ids and _get_listing(key).sort_value == "event_date":
            record_ids[key] = list(map(int, newest_ids.split(",")))
    if counts["former_shareholders"]:
        counts["former_shareholders"] -= session.scalar(IMPORTED_EXIT_COUNT, parameters)
    other_keys = [key for key, count in counts.items() if count and key not in record_ids]
    return counts, record_ids | _select_first_ids(session, company_id, other_keys, limit)


def _select_first_ids(
    session: Session, company_id: int, keys: Iterable[str], limit: int
) -> dict[str, list[int]]:
    """Return the first record ids of each listing in keys, in one query."""
    record_ids: dict[str, list[int]] = {key: [] for key in keys}
    if not record_ids:
        return {}
    statement = " UNION ALL ".join(f"({_build_select(key)})" for key in record_ids)
    rows = session.connection().execute(
        sa.text(
            f"{statement} ORDER BY sort_date DESC, sort_stake DESC, id DESC",
        ),
        {"company_id": company_id, "limit": limit},
    )
    for row in rows:
        record_ids[row.listing].append(row.id)
    return record_ids


def select_page_ids(
    session: Session, company_id: int, dimension: Dimension, cursor: str | None, page_size: int
) -> tuple[list[int], str | None]:
    """Return the record ids after cursor, and the next page's cursor."""
    adapter = STAKE_CURSOR if dimension.sort_field else DATE_CURSOR
    parameters: dict[str, Any] = {"company_id": company_id, "limit": page_size + 1}
    condition = "TRUE"
    if cursor is not None:
        parameters["value"], parameters["id"] = decode_cursor(adapter, cursor)
        value = _get_listing(dimension.key).sort_value
        condition = (
            f"{value} IS NULL AND id < :id"
            if parameters["value"] is None
            else f"{value} < :value OR {value} = :value AND id < :id OR {value} IS NULL"
        )
    statement = sa.text(_build_select(dimension.key, condition))
    rows = session.connection().execute(statement, parameters).all()
    next_cursor = None
    if len(rows) > page_size:
        last_row = rows[page_size - 1]
        last_value = last_row.sort_stake if dimension.sort_field else last_row.sort_date
        next_cursor = encode_cursor(adapter, (last_value, last_row.id))
    return [row.id for row in rows[:page_size]], next_cursor


def _build_select(key: str, condition: str = "TRUE") -> str:
    listing = _get_listing(key)
    sort_columns = (
        f"NULL AS sort_date, {listing.sort_value} AS sort_stake"
        if get_catalogue()[key].sort_field
        else f"{listing.sort_value} AS sort_date, NULL AS sort_stake"
    )
    return (
        f"SELECT '{key}' AS listing, id, {sort_columns}"
        " FROM dimension_records FORCE INDEX (ix_dimension_records_listing)"
        f" WHERE company_id = :company_id AND ({listing.condition}) AND ({condition})"
        f" ORDER BY {listing.sort_value} DESC, id DESC LIMIT :limit"
    )


@cache
def _get_listing(key: str) -> Listing:
    condition = f"dimension = '{key}' AND removed_at IS NULL"
    if origins := get_history_origins(key):
        origin_keys = ", ".join(f"'{origin.key}'" for origin in origins)
        condition += f" OR dimension IN ({origin_keys}) AND removed_at IS NOT NULL"
        if key == "former_shareholders":
            condition += f" AND NOT ({HAS_IMPORTED_EXIT})"
        value = _build_history_date(origins)
    elif sort_field := get_catalogue()[key].sort_field:
        value = f"CAST(JSON_VALUE(payload, '$.{sort_field}') AS DECIMAL(20, 8))"
    else:
        value = "event_date"
    return Listing(condition, value)


def _build_history_date(origins: list[Dimension]) -> str:
    """Return the SQL form of records.get_removal_date; a current record keeps its own date."""
    source_dates = "".join(
        f" WHEN dimension = '{origin.key}' AND removal_reason = '{RemovalReason.RESOLVED}'"
        f" THEN COALESCE(CAST(JSON_VALUE(payload, '$.{origin.resolution.date_field}') AS DATE),"
        f" {REMOVAL_DAY})"
        for origin in origins
        if origin.resolution and origin.resolution.date_field
    )
    return f"CASE WHEN removed_at IS NULL THEN event_date{source_dates} ELSE {REMOVAL_DAY} END"
