"""Reads a company's records as a dimension shows them."""

from collections.abc import Mapping
from datetime import date, datetime
from typing import Any

import sqlalchemy as sa
from sqlmodel import Session, col

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Dimension, get_catalogue, get_history_origins
from diligo.companies.listings import select_page_ids
from diligo.companies.models import DimensionRecord, RemovalReason
from diligo.companies.normalization import normalize_texts
from diligo.companies.record_links import Mention, UnlinkedRecords, link_records
from diligo.companies.record_rows import RecordRow, fetch_record_rows
from diligo.companies.record_rules import get_resolution_date
from diligo.companies.schemas import DisplayedRemovalReason, Record
from diligo.errors import NotFoundError
from diligo.schemas import Page

PAGE_SIZE = 20


def list_records(
    session: Session,
    company_id: int,
    dimension: Dimension,
    cursor: str | None = None,
    page_size: int = PAGE_SIZE,
) -> Page[Record]:
    record_ids, next_cursor = select_page_ids(session, company_id, dimension, cursor, page_size)
    records = load_records(session, {dimension.key: record_ids})
    return Page(items=records[dimension.key], next_cursor=next_cursor)


def get_record(session: Session, company_id: int, dimension: Dimension, item_id: str) -> Record:
    """Return a record, also one removed from dimension since the caller listed it."""
    origin_keys = [origin.key for origin in get_history_origins(dimension.key)]
    is_own_record = col(DimensionRecord.dimension) == dimension.key
    record_id = session.scalar(
        sa.select(col(DimensionRecord.id))
        .where(
            col(DimensionRecord.company_id) == company_id,
            col(DimensionRecord.item_id) == item_id,
            is_own_record
            | col(DimensionRecord.dimension).in_(origin_keys)
            & col(DimensionRecord.removed_at).is_not(None),
        )
        .order_by(is_own_record.desc())
    )
    if record_id is None:
        raise NotFoundError("record_not_found", f"itemId names no record of {dimension.key}")
    return load_records(session, {dimension.key: [record_id]})[dimension.key][0]


def load_records(session: Session, record_ids: Mapping[str, list[int]]) -> dict[str, list[Record]]:
    """Return the records of record_ids, by dimension key and in order, in two queries."""
    return link_records(session, load_unlinked_records(session, record_ids))


def load_unlinked_records(session: Session, record_ids: Mapping[str, list[int]]) -> UnlinkedRecords:
    rows_by_id = fetch_record_rows(session, [id_ for ids in record_ids.values() for id_ in ids])
    rows = {key: [rows_by_id[id_] for id_ in ids] for key, ids in record_ids.items()}
    records = {key: [_build_record(get_catalogue()[key], row) for row in rows[key]] for key in rows}
    return UnlinkedRecords(records=records, mentions=_list_mentions(rows))


def get_removal_date(
    dimension: Dimension, payload: Mapping[str, Any], removed_at: datetime, reason: RemovalReason
) -> date:
    """Return the source's removal date, otherwise the day on which the removal was seen."""
    resolution_date = get_resolution_date(dimension, payload)
    if reason == RemovalReason.RESOLVED and resolution_date:
        return resolution_date
    return get_calendar_date(removed_at)


def _list_mentions(rows: Mapping[str, list[RecordRow]]) -> list[Mention]:
    catalogue = get_catalogue()
    parties = [
        (key, index, field_key, row)
        for key in rows
        for index, row in enumerate(rows[key])
        for field_key, field in catalogue[row.dimension].fields.items()
        if field.type == "party" and field_key in row.payload and field_key in catalogue[key].fields
    ]
    names = normalize_texts([row.payload[field_key] for _, _, field_key, row in parties])
    mentions = []
    for (key, index, field_key, row), name in zip(parties, names, strict=True):
        identifier = row.party_identifier if row.payload[field_key] == row.party_name else None
        mentions.append(Mention(key, index, field_key, name, identifier, row.company_id))
    return mentions


def _build_record(dimension: Dimension, row: RecordRow) -> Record:
    """Return row as dimension shows it, which is the row's own dimension or its history."""
    origin = get_catalogue()[row.dimension]
    payload, event_date, reason = row.payload, row.event_date, row.removal_reason
    if origin.key != dimension.key and row.removed_at and reason:
        event_date = get_removal_date(origin, payload, row.removed_at, reason)
        if dimension.origin == "derived" and dimension.date_field:
            payload = payload | {dimension.date_field: event_date.isoformat()}
    return Record(
        item_id=row.item_id,
        date=event_date,
        title=row.title,
        payload={key: payload[key] for key in dimension.fields if key in payload},
        links={},
        company_role=row.company_role,
        source=row.source_name,
        as_of=row.as_of,
        removed_at=row.removed_at,
        removal_reason=get_displayed_reason(origin, reason),
    )


def get_displayed_reason(
    origin: Dimension, reason: RemovalReason | None
) -> DisplayedRemovalReason | None:
    if reason == RemovalReason.REPLACED and origin.key == "top_shareholders":
        return "left_top_ten"
    is_publication_ended = origin.resolution and origin.resolution.ends_publication_only
    if reason == RemovalReason.RESOLVED and is_publication_ended:
        return RemovalReason.UNPUBLISHED
    return reason
