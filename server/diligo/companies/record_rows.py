"""Fetches stored records by id."""

from collections.abc import Collection
from datetime import date
from typing import Any, NamedTuple

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.companies.models import CompanyRole, RemovalReason
from diligo.companies.queries import UtcDatetime, fetch_json_rows


class RecordRow(NamedTuple):
    """The fields are in the order of SELECT_RECORDS."""

    id: int
    dimension: str
    item_id: str
    event_date: date | None
    title: str
    payload: dict[str, Any]
    company_role: CompanyRole
    as_of: date
    removed_at: UtcDatetime | None
    removal_reason: RemovalReason | None
    source_name: str
    company_id: int
    party_name: str | None
    party_identifier: str | None


RECORD_ROWS = TypeAdapter(list[RecordRow])
SELECT_RECORDS = """
    SELECT GROUP_CONCAT(JSON_ARRAY(
        records.id, dimension, item_id, event_date, title, payload, company_role, records.as_of,
        removed_at, removal_reason, sources.name, records.company_id, party_name, party_identifier
    ))
    FROM dimension_records AS records
    STRAIGHT_JOIN sources ON sources.id = records.source_id
    LEFT JOIN party_links ON party_links.company_id = records.company_id AND record_id = records.id
    WHERE records.id IN %(ids)s
"""


def fetch_record_rows(session: Session, record_ids: Collection[int]) -> dict[int, RecordRow]:
    if not record_ids:
        return {}
    rows = fetch_json_rows(session, RECORD_ROWS, SELECT_RECORDS, ids=list(record_ids))
    return {row.id: row for row in rows}
