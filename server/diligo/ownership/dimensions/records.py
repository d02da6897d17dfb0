"""Turns entries into records, in at most three queries for all dimensions."""

import json
from collections.abc import Collection, Mapping, Sequence
from datetime import date
from decimal import Decimal
from hashlib import blake2b
from typing import Any

from sqlmodel import Session

from diligo.companies.catalogue import Dimension, get_catalogue
from diligo.companies.models import CompanyRole
from diligo.companies.queries import fetch_rows
from diligo.companies.schemas import Money, Record
from diligo.ownership.dimensions.entries import Entry
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.nodes import Node
from diligo.ownership.parties import trim_percent

SELECT_REGISTRATIONS = """
    SELECT id, legal_rep, status_text, founded_on, registered_capital, capital_currency
    FROM companies WHERE id IN %(ids)s
"""
SELECT_SUBSCRIBED_CAPITAL = """
    SELECT id, JSON_EXTRACT(payload, '$.subscribed_capital')
    FROM dimension_records WHERE id IN %(ids)s
"""


def compute_item_id(entry: Entry) -> str:
    return blake2b("\n".join(entry.identity).encode(), digest_size=16).hexdigest()


def build_records(
    relations: Relations, entries: Mapping[str, Sequence[Entry]]
) -> dict[str, list[Record]]:
    """Return the records of entries by dimension key. None links to the company itself."""
    session, own_credit_code = relations.session, relations.company.credit_code
    catalogue = get_catalogue()
    keyed_entries = [(key, entry) for key, items in entries.items() for entry in items]
    records: dict[str, list[Record]] = {key: [] for key in entries}
    registrations = _load_registrations(session, {entry.company_id for _, entry in keyed_entries})
    holding_ids = {
        entry.holding_record_id
        for key, entry in keyed_entries
        if "subscribed_capital" in catalogue[key].fields
    }
    capital = dict(_fetch_by_ids(session, SELECT_SUBSCRIBED_CAPITAL, holding_ids))
    for key, entry in keyed_entries:
        values = {
            **registrations.get(entry.company_id, {}),
            "subscribed_capital": json.loads(capital.get(entry.holding_record_id) or "null"),
            **entry.values,
        }
        source_name = relations.source_names[entry.source_id]
        records[key].append(
            _build_record(catalogue[key], entry, values, source_name, own_credit_code)
        )
    return records


def _fetch_by_ids(session: Session, statement: str, ids: Collection[int | None]) -> Sequence[Any]:
    known_ids = [value for value in ids if value is not None]
    return fetch_rows(session, statement, ids=known_ids) if known_ids else []


def _load_registrations(
    session: Session, company_ids: Collection[int | None]
) -> dict[int | None, dict[str, object]]:
    rows = _fetch_by_ids(session, SELECT_REGISTRATIONS, company_ids)
    return {
        company_id: {
            "representative": legal_rep,
            "registration_status": status_text,
            "founded_on": founded_on,
            "registered_capital": Money(amount=amount, currency=currency)
            if amount is not None and currency
            else None,
        }
        for company_id, legal_rep, status_text, founded_on, amount, currency in rows
    }


def _build_record(
    dimension: Dimension,
    entry: Entry,
    values: Mapping[str, object],
    source_name: str,
    own_credit_code: str,
) -> Record:
    shown_values = {key: values[key] for key in dimension.fields if values.get(key) is not None}
    payload = {key: _format_value(value) for key, value in shown_values.items()}
    return Record(
        item_id=compute_item_id(entry),
        date=payload.get(dimension.date_field or ""),
        title=payload[dimension.title_field],
        payload=payload,
        links={
            key: value.credit_code
            for key, value in shown_values.items()
            if isinstance(value, Node)
            and value.credit_code
            and value.credit_code != own_credit_code
        },
        company_role=CompanyRole.UNKNOWN,
        source=source_name,
        as_of=entry.as_of,
        removed_at=None,
        removal_reason=None,
    )


def _format_value(value: object) -> Any:
    if isinstance(value, Node):
        return value.name
    if isinstance(value, Decimal):
        return str(trim_percent(value))
    return value.isoformat() if isinstance(value, date) else value
