"""The rules by which a row changes a record, and by which a record is removed."""

from datetime import date
from typing import Any

from diligo.companies.catalogue import Dimension
from diligo.companies.models import MAX_TITLE_LENGTH, RemovalReason
from diligo.companies.record_rules import classify_company_role, is_resolved
from diligo.registry.fingerprints import (
    Payload,
    compute_fingerprint,
    find_conflicts,
    merge_payloads,
)
from diligo.registry.rows import ParsedRow
from diligo.registry.runs import Run
from diligo.registry.state import CompanyState, RecordState
from diligo.registry.summary import Outcome


def add_record(
    run: Run, dimension: Dimension, company: CompanyState, row: ParsedRow
) -> RecordState:
    records = company.records[dimension.key]
    sequence_number = 0
    while (item_id := f"{row.identity}{sequence_number:04x}") in records:
        sequence_number += 1
    record = records[item_id] = RecordState(
        {
            "company_id": company.row["id"],
            "dimension": dimension.key,
            "item_id": item_id,
            "removed_at": None,
            "removal_reason": None,
        }
    )
    _set_payload(dimension, company, record, row.payload, row.fingerprint)
    record.row.update(source_id=run.source_id, as_of=run.as_of)
    _confirm_source(run, record, row)
    _update_resolution(run, dimension, record)
    return record


def update_record(
    run: Run, dimension: Dimension, company: CompanyState, record: RecordState, row: ParsedRow
) -> Outcome:
    is_newer = run.as_of >= record.latest_as_of
    previous_row = dict(record.row)
    stored_payload = record.row["payload"]
    if row.fingerprint != record.row["fingerprint"]:
        payload = merge_payloads(stored_payload, row.payload, is_newer=is_newer)
        # Older data may fill a blank, unless that would resolve a record that was current later.
        if payload != stored_payload and (
            is_newer
            or is_resolved(dimension, payload, run.today)
            == is_resolved(dimension, stored_payload, run.today)
        ):
            _set_payload(dimension, company, record, payload, compute_fingerprint(payload))
    _confirm_source(run, record, row)
    if is_newer:
        _update_resolution(run, dimension, record)
    if record.row == previous_row:
        is_outdated = not is_newer and find_conflicts(stored_payload, row.payload)
        return Outcome.OUTDATED if is_outdated else Outcome.UNCHANGED
    if is_newer:
        record.row.update(source_id=run.source_id, as_of=run.as_of)
    return Outcome.CHANGED


def withdraw_record(run: Run, record: RecordState, source_id: int, reason: RemovalReason) -> bool:
    """End one source's statement. Return True if that removes the record."""
    source = record.sources.get(source_id)
    if source is None or not source["is_current"] or source["as_of"] > run.as_of:
        return False
    record.sources[source_id] = source | {"is_current": False, "as_of": run.as_of}
    if record.row["removed_at"]:
        return False
    current_sources = [source for source in record.sources.values() if source["is_current"]]
    if not current_sources:
        record.row.update(
            removed_at=run.now, removal_reason=reason, source_id=run.source_id, as_of=run.as_of
        )
        return True
    if record.row["source_id"] == source_id:
        newest_source = max(current_sources, key=lambda source: source["as_of"])
        record.row.update(source_id=newest_source["source_id"], as_of=newest_source["as_of"])
    return False


def _confirm_source(run: Run, record: RecordState, row: ParsedRow) -> None:
    source = record.sources.get(run.source_id) or {
        "dimension": record.row["dimension"],
        "company_id": record.row["company_id"],
        "item_id": record.row["item_id"],
        "source_id": run.source_id,
        "as_of": run.as_of,
        "first_run_id": run.id,
        "party_identifier": None,
    }
    if source["as_of"] <= run.as_of:
        record.is_stated = True
        record.sources[run.source_id] = source | {
            "is_current": True,
            "as_of": run.as_of,
            "party_identifier": row.attributes.get("party_identifier", source["party_identifier"]),
        }


def _update_resolution(run: Run, dimension: Dimension, record: RecordState) -> None:
    """Remove a published record that is resolved, and restore one that is not."""
    if is_resolved(dimension, record.row["payload"], run.today):
        removed_at = record.row["removed_at"] or run.now
        record.row.update(removed_at=removed_at, removal_reason=RemovalReason.RESOLVED)
    else:
        record.row.update(removed_at=None, removal_reason=None)


def _set_payload(
    dimension: Dimension,
    company: CompanyState,
    record: RecordState,
    payload: Payload,
    fingerprint: str,
) -> None:
    event_date = payload.get(dimension.date_field or "")
    names = {company.row["normalized_name"], *company.former_names}
    record.row.update(
        payload=payload,
        fingerprint=fingerprint,
        title=_format_title(payload.get(dimension.title_field, dimension.label.zh)),
        event_date=date.fromisoformat(event_date) if event_date else None,
        company_role=classify_company_role(dimension, payload, names),
    )


def _format_title(value: Any) -> str:
    if isinstance(value, dict):
        return f"{value['currency']} {value['amount']}"
    return str(value)[:MAX_TITLE_LENGTH]
