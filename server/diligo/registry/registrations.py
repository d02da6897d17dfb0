"""A registration row: the company's own columns, its record and its representative."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal

from diligo.bulk import TableRow
from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import MAX_NAME_LENGTH, RemovalReason
from diligo.companies.normalization import normalize_text
from diligo.companies.provinces import parse_credit_code_province
from diligo.companies.status import classify_status
from diligo.registry.fingerprints import Payload, find_conflicts, merge_payloads, normalize_value
from diligo.registry.options import REGISTRATION_DIMENSION, REPRESENTATIVE_DIMENSION
from diligo.registry.records import add_record, update_record, withdraw_record
from diligo.registry.references import get_organization_code
from diligo.registry.rows import ParsedRow, create_row
from diligo.registry.runs import Run
from diligo.registry.state import CompanyState, RecordState
from diligo.registry.summary import Outcome

ATTRIBUTE_KEYS = ("name", "legal_rep", "founded_on", "industry_code", "province")
MAX_WORDING_LENGTH = 100


def create_company(run: Run, company_id: int, row: ParsedRow) -> CompanyState:
    credit_code = row.payload["credit_code"]
    company = CompanyState(
        {
            "id": company_id,
            "credit_code": credit_code,
            "organization_code": get_organization_code(credit_code),
            "source_id": run.source_id,
            "as_of": run.as_of,
        }
    )
    attributes = {"province": parse_credit_code_province(credit_code)} | row.attributes
    _set_columns(company, attributes, row.payload)
    add_record(run, run.dimension, company, row)
    _update_representative(run, company, row, previous_name=None)
    return company


def update_company(run: Run, company: CompanyState, row: ParsedRow) -> Outcome:
    record = next(iter(company.records[REGISTRATION_DIMENSION].values()), None)
    is_newer = run.as_of >= max(company.row["as_of"], record.latest_as_of if record else date.min)
    if record:
        outcome = update_record(run, run.dimension, company, record, row)
    else:
        record, outcome = add_record(run, run.dimension, company, row), Outcome.CHANGED
    stored_attributes = get_attributes(company.row)
    attributes = merge_payloads(stored_attributes, row.attributes, is_newer=is_newer)
    if _has_newer_representative(run, company):
        attributes["legal_rep"] = stored_attributes["legal_rep"]
    if outcome == Outcome.CHANGED or attributes != stored_attributes:
        _set_columns(company, attributes, record.row["payload"])
        outcome = Outcome.CHANGED
    elif find_conflicts(attributes, row.attributes):
        outcome = Outcome.OUTDATED
    if is_newer and (run.as_of > company.row["as_of"] or outcome == Outcome.CHANGED):
        company.row.update(source_id=run.source_id, as_of=run.as_of)
    _update_representative(run, company, row, stored_attributes.get("legal_rep"))
    return outcome


def get_attributes(company_row: TableRow) -> Payload:
    """Return the columns that are not in the registration record, as payload values."""
    return {key: str(company_row[key]) for key in ATTRIBUTE_KEYS if company_row[key] is not None}


def adopt_representative(run: Run, company: CompanyState, records: Collection[RecordState]) -> None:
    """Make the company's legal_rep one of the records of a representative list.

    A list that is older than the company's legal_rep and does not name it is history.
    """
    names = [record.row["payload"].get("representative") for record in records]
    names = [name[:MAX_NAME_LENGTH] for name in names if name]
    previous_name = company.row["legal_rep"]
    if not names or normalize_value(previous_name or "") in map(normalize_value, names):
        return
    if _has_newer_representative(run, company):
        _replace_representatives(run, records)
    else:
        company.row["legal_rep"] = min(names)
        _replace_representatives(run, _find_representatives(company, previous_name))


def _set_columns(company: CompanyState, attributes: Payload, payload: Payload) -> None:
    capital = payload.get("registered_capital")
    status_text = payload.get("registration_status")
    founded_on = attributes.get("founded_on")
    company.row.update(
        {key: attributes.get(key) for key in ATTRIBUTE_KEYS},
        normalized_name=normalize_text(attributes["name"]),
        founded_on=date.fromisoformat(founded_on) if founded_on else None,
        status=classify_status(status_text),
        status_text=(status_text or "")[:MAX_WORDING_LENGTH] or None,
        company_type=payload.get("company_type", "")[:MAX_WORDING_LENGTH] or None,
        registered_capital=round(Decimal(capital["amount"]), 2) if capital else None,
        capital_currency=capital["currency"] if capital else None,
    )


def _update_representative(
    run: Run, company: CompanyState, row: ParsedRow, previous_name: str | None
) -> None:
    name = row.attributes.get("legal_rep")
    if name is None or normalize_value(name) != normalize_value(company.row["legal_rep"]):
        return
    dimension = get_catalogue()[REPRESENTATIVE_DIMENSION]
    representative_row = create_row(dimension, {"representative": name}, {}, row.origin)
    if records := _find_representatives(company, name):
        update_record(run, dimension, company, records[0], representative_row)
    else:
        add_record(run, dimension, company, representative_row)
    if previous_name and normalize_value(previous_name) != normalize_value(name):
        _replace_representatives(run, _find_representatives(company, previous_name))


def _has_newer_representative(run: Run, company: CompanyState) -> bool:
    records = _find_representatives(company, company.row["legal_rep"])
    return any(record.latest_as_of > run.as_of for record in records)


def _find_representatives(company: CompanyState, name: str | None) -> list[RecordState]:
    return [
        record
        for record in company.records[REPRESENTATIVE_DIMENSION].values()
        if name and normalize_value(record.row["title"]) == normalize_value(name)
    ]


def _replace_representatives(run: Run, records: Collection[RecordState]) -> None:
    """A company has one legal_rep, so a successor replaces it whichever source named it."""
    for record in records:
        for source_id in list(record.sources):
            withdraw_record(run, record, source_id, RemovalReason.REPLACED)
