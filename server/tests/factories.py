"""Builders that insert registry rows directly, without the importer. Each one commits."""

from datetime import date
from decimal import Decimal
from itertools import count
from uuid import uuid4

from sqlmodel import select

from diligo.companies.catalogue import get_catalogue, get_score_rules
from diligo.companies.irregular_lists import refresh_irregular_lists
from diligo.companies.models import (
    AliasKind,
    Company,
    CompanyAlias,
    CompanyCoverage,
    CompleteCoverage,
    DimensionRecord,
    PartyLink,
    Relationship,
    Source,
)
from diligo.companies.normalization import normalize_text
from diligo.companies.record_rules import classify_company_role
from diligo.companies.status import classify_status
from diligo.search.index import index_companies
from tests.constants import START_TIME, TODAY

SOURCE_NAME = "Test registry"
SCORE_INPUTS = tuple(get_score_rules())
PARTY_DIMENSIONS = {
    Relationship.SHAREHOLDER: "shareholders",
    Relationship.TOP_SHAREHOLDER: "top_shareholders",
    Relationship.OFFICER: "officers",
    Relationship.REPRESENTATIVE: "legal_representative",
    Relationship.BRANCH: "branches",
}

_serial_numbers = count(1)


def get_source(session, name=SOURCE_NAME):
    """Return the source called name, inserting it if it is missing."""
    source = session.exec(select(Source).where(Source.name == name)).first()
    return source or _save(session, Source(name=name))


def insert_company(session, name="杭州澄川科技有限公司", status_text="存续", **columns):
    credit_code = columns.pop("credit_code", f"91330106MA{next(_serial_numbers):07}X")
    defaults = {
        "organization_code": credit_code[8:17],
        "normalized_name": normalize_text(name),
        "status": classify_status(status_text),
        "legal_rep": "沈知远",
        "registered_capital": Decimal(5_000_000),
        "capital_currency": "CNY",
        "founded_on": date(2015, 6, 18),
        "province": "浙江",
        "source_id": get_source(session).id,
        "as_of": TODAY,
    }
    company = Company(
        credit_code=credit_code, name=name, status_text=status_text, **defaults | columns
    )
    _save(session, company)
    _index_company(session, company)
    return company


def insert_alias(session, company, value, kind=AliasKind.FORMER_NAME):
    alias = CompanyAlias(
        company_id=company.id, kind=kind, value=value, normalized_value=normalize_text(value)
    )
    _save(session, alias)
    _index_company(session, company)


def insert_record(session, company, dimension, **payload):
    """Insert a current record. payload is in the stored form; its title field has a default."""
    return insert_records(session, company, dimension, 1, **payload)[0]


def insert_records(session, company, dimension, record_count, **payload):
    source_id = get_source(session).id
    records = [_build_record(company, dimension, source_id, payload) for _ in range(record_count)]
    session.add_all(records)
    session.commit()
    return records


def remove_record(session, record, reason, removed_at=START_TIME):
    record.removed_at = removed_at
    record.removal_reason = reason
    return _save(session, record)


def insert_party(session, company, relationship, name, party_identifier=None, **payload):
    """Insert a shareholder, officer, representative or branch record with its link."""
    dimension = get_catalogue()[PARTY_DIMENSIONS[relationship]]
    record = insert_record(
        session, company, dimension.key, **{dimension.title_field: name}, **payload
    )
    link = PartyLink(
        company_id=company.id,
        record_id=record.id,
        relationship=relationship,
        party_name=name,
        normalized_party_name=normalize_text(name),
        party_identifier=party_identifier,
        position=payload.get("position"),
        share_ratio=payload.get("share_ratio"),
        source_id=record.source_id,
        as_of=TODAY,
    )
    _save(session, link)
    refresh_irregular_lists(session.connection(), [company.id])
    session.commit()
    return record


def cover_company(session, company, dimensions=SCORE_INPUTS, as_of=TODAY, source=SOURCE_NAME):
    columns = {"company_id": company.id, "source_id": get_source(session, source).id}
    for dimension in dimensions:
        session.merge(CompanyCoverage(dimension=dimension, as_of=as_of, **columns))
    session.commit()


def cover_all_companies(session, dimensions=SCORE_INPUTS, as_of=TODAY, source=SOURCE_NAME):
    source_id = get_source(session, source).id
    for dimension in dimensions:
        session.merge(CompleteCoverage(dimension=dimension, source_id=source_id, as_of=as_of))
    session.commit()


def _build_record(company, dimension_key, source_id, payload):
    dimension = get_catalogue()[dimension_key]
    default_title = f"（2025）浙01民初{next(_serial_numbers)}号"
    if dimension.fields[dimension.title_field].type in ("text", "party"):
        payload = {dimension.title_field: default_title} | payload
    event_date = payload.get(dimension.date_field)
    return DimensionRecord(
        company_id=company.id,
        dimension=dimension_key,
        item_id=uuid4().hex,
        event_date=event_date and date.fromisoformat(event_date),
        title=str(payload.get(dimension.title_field, default_title)),
        payload=payload,
        fingerprint=uuid4().hex,
        company_role=classify_company_role(dimension, payload, [company.normalized_name]),
        source_id=source_id,
        as_of=TODAY,
    )


def _index_company(session, company):
    index_companies(session.connection(), [company.id])
    session.commit()


def _save(session, row):
    session.add(row)
    session.commit()
    return row
