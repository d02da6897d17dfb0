"""Reads a company and summarizes its stored dimensions."""

from functools import cache

import sqlalchemy as sa
from sqlmodel import Session, select

from diligo.companies.catalogue import (
    Dimension,
    get_catalogue,
    get_history_origins,
    get_stored_dimensions,
)
from diligo.companies.coverage import CoverageByDimension
from diligo.companies.models import Company
from diligo.companies.normalization import normalize_credit_code
from diligo.companies.overviews import Overview
from diligo.companies.record_links import link_records
from diligo.companies.schemas import (
    Coverage,
    DimensionDescription,
    DimensionSummary,
    FieldDescription,
)
from diligo.errors import NotFoundError
from diligo.schemas import LocalizedText

SELECT_COMPANY = select(Company).where(Company.credit_code == sa.bindparam("credit_code"))


def begin_snapshot(session: Session) -> None:
    """Commit, then begin a transaction whose reads all see the same state of the registry."""
    session.flush()
    connection = session.connection()
    # session.commit() would return the connection to the pool, which resets it and pings it.
    connection.exec_driver_sql("COMMIT")
    # Applies to the next transaction only, which saves the round trips of a session-wide change.
    connection.exec_driver_sql("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")


def find_company(session: Session, text: str) -> Company | None:
    """Return the company whose credit code is text, in any case or width."""
    credit_code = normalize_credit_code(text)
    if credit_code is None:
        return None
    return session.exec(SELECT_COMPANY, params={"credit_code": credit_code}).first()


def get_company(session: Session, credit_code: str) -> Company:
    company = find_company(session, credit_code)
    if company is None:
        raise NotFoundError("company_not_found", "No company has this credit code")
    return company


def get_dimension(key: str) -> Dimension:
    dimension = get_stored_dimensions().get(key)
    if dimension is None:
        raise NotFoundError("dimension_not_found", "dimension is not a key of GET /dimensions")
    return dimension


@cache
def describe_catalogue() -> list[DimensionDescription]:
    return list(map(describe_dimension, get_catalogue().values()))


def describe_dimension(dimension: Dimension) -> DimensionDescription:
    fields = [
        FieldDescription(key=key, type=field.type, label=LocalizedText(en=field.en, zh=field.zh))
        for key, field in dimension.fields.items()
    ]
    return DimensionDescription.model_validate(dict(dimension) | {"fields": fields})


def summarize_stored_dimensions(
    session: Session, overview: Overview, coverage: CoverageByDimension
) -> list[DimensionSummary]:
    records = link_records(session, overview.previews)
    return [
        DimensionSummary(
            key=key,
            count=overview.record_counts.get(key, 0),
            coverage=_get_dimension_coverage(dimension, coverage),
            records=records.get(key, []),
        )
        for key, dimension in get_stored_dimensions().items()
    ]


def _get_dimension_coverage(dimension: Dimension, coverage: CoverageByDimension) -> list[Coverage]:
    """A derived dimension is covered by the sources of the dimensions that it is derived from."""
    if dimension.origin == "imported":
        return coverage[dimension.key]
    return [check for item in get_history_origins(dimension.key) for check in coverage[item.key]]
