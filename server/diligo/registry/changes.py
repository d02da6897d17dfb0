"""The change log's rows, derived from the difference between stored and edited states."""

from collections.abc import Iterator

from diligo.bulk import TableRow
from diligo.companies.models import CompanyStatus
from diligo.companies.status import classify_status, has_status_warning
from diligo.registry.fingerprints import Payload, find_conflicts
from diligo.registry.models import ChangeKind
from diligo.registry.options import REGISTRATION_DIMENSION
from diligo.registry.registrations import get_attributes
from diligo.registry.runs import Run
from diligo.registry.state import CompanyState, RecordState

Difference = tuple[ChangeKind, Payload, Payload]
UNLOGGED_KEYS = ("province", "industry_code")


def build_changes(run: Run, company: CompanyState) -> Iterator[TableRow]:
    """Yield one change per record of the run's dimension. A company's first load has none."""
    if company.stored_row is None or company.row["id"] > run.last_company_id:
        return
    for record in company.records[run.dimension.key].values():
        difference = _compare_record(run, record)
        is_registration = run.dimension.key == REGISTRATION_DIMENSION
        if is_registration and not record.row["removed_at"]:
            difference = _compare_registration(company.stored_row, company.row, record)
        if difference:
            kind, values_before, values_after = difference
            copied_keys = ("company_id", "dimension", "item_id", "removal_reason", "title")
            yield {key: record.row[key] for key in copied_keys} | {
                "run_id": run.id,
                "kind": kind,
                "event_date": record.row["event_date"],
                "values_before": values_before,
                "values_after": values_after,
                "source_id": run.source_id,
                "as_of": run.as_of,
                "created_at": run.now,
            }


def _compare_record(run: Run, record: RecordState) -> Difference | None:
    after = record.row["payload"]
    is_current = record.row["removed_at"] is None
    if record.stored_row is None or record.stored_row["removed_at"]:
        return (ChangeKind.ADDED, {}, after) if is_current else None
    before = record.stored_row["payload"]
    if not is_current:
        return ChangeKind.REMOVED, before, after
    # Older data only fills blanks, which is no news.
    if before == after or run.as_of < record.latest_as_of:
        return None
    return _select_values(before, after, [key for key in after if after[key] != before.get(key)])


def _compare_registration(
    stored_company: TableRow, company: TableRow, record: RecordState
) -> Difference | None:
    """Report replaced values. A first value is no change, unless it is an adverse status."""
    stored_payload = record.stored_row["payload"] if record.stored_row else {}
    if company == stored_company and record.row["payload"] == stored_payload:
        return None
    before = stored_payload | get_attributes(stored_company)
    after = record.row["payload"] | get_attributes(company)
    keys = [key for key in find_conflicts(before, after) if key not in UNLOGGED_KEYS]
    is_first_status = "registration_status" in after.keys() - before.keys()
    if is_first_status and is_adverse_status(after["registration_status"]):
        keys.append("registration_status")
    return _select_values(before, after, keys)


def _select_values(before: Payload, after: Payload, keys: list[str]) -> Difference | None:
    if not keys:
        return None
    values_before = {key: before[key] for key in keys if key in before}
    return ChangeKind.CHANGED, values_before, {key: after[key] for key in keys}


def is_adverse_status(wording: str) -> bool:
    return classify_status(wording) != CompanyStatus.ACTIVE or has_status_warning(wording)
