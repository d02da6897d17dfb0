"""The registry's published tables. The registry package writes them; other features read them."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects import mysql
from sqlmodel import Field

from diligo.database import Table, create_ascii_type, create_enum_type

MAX_NAME_LENGTH = 200
MAX_TITLE_LENGTH = 300


class CompanyStatus(StrEnum):
    ACTIVE = "active"
    REVOKED = "revoked"
    CANCELLED = "cancelled"
    MOVED = "moved"
    UNKNOWN = "unknown"


class AliasKind(StrEnum):
    FORMER_NAME = "former_name"
    STOCK_NAME = "stock_name"
    STOCK_CODE = "stock_code"


class CompanyRole(StrEnum):
    """The company's side in a case. UNKNOWN counts against the company, like RESPONDENT."""

    CLAIMANT = "claimant"
    RESPONDENT = "respondent"
    THIRD_PARTY = "third_party"
    UNKNOWN = "unknown"


class RemovalReason(StrEnum):
    RESOLVED = "resolved"
    UNPUBLISHED = "unpublished"
    REPLACED = "replaced"


class Relationship(StrEnum):
    SHAREHOLDER = "shareholder"
    TOP_SHAREHOLDER = "top_shareholder"
    OFFICER = "officer"
    REPRESENTATIVE = "representative"
    BRANCH = "branch"


HOLDINGS = (Relationship.SHAREHOLDER, Relationship.TOP_SHAREHOLDER)
ROLES = (Relationship.OFFICER, Relationship.REPRESENTATIVE)


class Source(Table, table=True):
    __tablename__ = "sources"

    id: int = Field(default=None, primary_key=True)
    name: str = Field(max_length=100, unique=True)
    # The time after which a scheduled source without a successful run is stale.
    overdue_at: datetime | None = None


class Company(Table, table=True):
    __tablename__ = "companies"

    id: int = Field(default=None, primary_key=True)
    credit_code: str = Field(sa_type=create_ascii_type(18), unique=True)
    organization_code: str = Field(sa_type=create_ascii_type(9), index=True)
    name: str = Field(max_length=MAX_NAME_LENGTH)
    normalized_name: str = Field(max_length=MAX_NAME_LENGTH, index=True)
    status: CompanyStatus = Field(sa_type=create_enum_type(CompanyStatus))
    status_text: str | None = Field(default=None, max_length=100)
    company_type: str | None = Field(default=None, max_length=100)
    legal_rep: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    registered_capital: Decimal | None = Field(default=None, max_digits=24, decimal_places=2)
    capital_currency: str | None = Field(default=None, sa_type=create_ascii_type(3))
    founded_on: date | None = None
    # GB/T 4754: the section letter, then as many digits as the source gives, such as K70.
    industry_code: str | None = Field(default=None, sa_type=create_ascii_type(5))
    # The short Chinese name, such as 浙江.
    province: str | None = Field(default=None, max_length=10)
    source_id: int
    as_of: date


class CompanyAlias(Table, table=True):
    __tablename__ = "company_aliases"

    company_id: int = Field(primary_key=True)
    kind: AliasKind = Field(sa_type=create_enum_type(AliasKind), primary_key=True)
    normalized_value: str = Field(max_length=MAX_NAME_LENGTH, primary_key=True, index=True)
    value: str = Field(max_length=MAX_NAME_LENGTH)


class DimensionRecord(Table, table=True):
    """One fact about a company, stored once however many sources report it.

    payload is keyed by the catalogue's fields and omits unknown values. Text, party and date
    (ISO 8601) values are strings, an integer is a number, a percentage is a decimal string and
    money is {"amount": decimal string, "currency": ISO 4217 code}.
    """

    __tablename__ = "dimension_records"
    __table_args__ = (
        sa.UniqueConstraint("company_id", "dimension", "item_id"),
        sa.Index(
            "ix_dimension_records_listing",
            *("company_id", "dimension", "removed_at", "event_date", "id", "company_role"),
        ),
    )

    id: int = Field(default=None, primary_key=True, sa_type=sa.BigInteger)
    company_id: int
    dimension: str = Field(sa_type=create_ascii_type(48))
    # A hash of the normalized identity fields.
    item_id: str = Field(sa_type=create_ascii_type(32))
    event_date: date | None = None
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    payload: dict[str, Any] = Field(sa_type=sa.JSON)
    # A hash of the normalized payload.
    fingerprint: str = Field(sa_type=create_ascii_type(32))
    company_role: CompanyRole = Field(sa_type=create_enum_type(CompanyRole))
    source_id: int
    as_of: date
    removed_at: datetime | None = None
    removal_reason: RemovalReason | None = Field(
        default=None, sa_type=create_enum_type(RemovalReason)
    )


class StoredOverview(Table, table=True):
    """The overviews.Overview of a company with many records, as JSON."""

    __tablename__ = "stored_overviews"

    company_id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    # Computed by overviews.compute_format_hash. A row with another value is ignored.
    format_hash: str = Field(sa_type=create_ascii_type(32))
    has_links: bool
    content: bytes = Field(sa_type=mysql.MEDIUMBLOB)


class PartyLink(Table, table=True):
    """The party of a current shareholder, officer, representative or branch record.

    A party is resolved to a company when it is read, so the order of imports does not matter.
    """

    __tablename__ = "party_links"

    company_id: int = Field(primary_key=True)
    record_id: int = Field(primary_key=True, sa_type=sa.BigInteger)
    relationship: Relationship = Field(sa_type=create_enum_type(Relationship))
    party_name: str = Field(max_length=MAX_NAME_LENGTH)
    normalized_party_name: str = Field(max_length=MAX_NAME_LENGTH, index=True)
    # The party's credit code, or a hash of the source's person identifier.
    party_identifier: str | None = Field(default=None, sa_type=create_ascii_type(32), index=True)
    # The source's wording, such as 自然人股东.
    party_type: str | None = Field(default=None, max_length=100)
    position: str | None = Field(default=None, max_length=100)
    share_ratio: Decimal | None = Field(default=None, max_digits=11, decimal_places=8)
    source_id: int
    as_of: date


class IrregularHolderList(Table, table=True):
    """A company whose holdings come from several lists, or total over 100%."""

    __tablename__ = "irregular_holder_lists"

    company_id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})


class RecordKey(Table, table=True):
    """Finds the records of other companies that state the same contact or former shareholder."""

    __tablename__ = "record_keys"

    company_id: int = Field(primary_key=True)
    record_id: int = Field(primary_key=True, sa_type=sa.BigInteger)
    # Computed by companies.match_keys.
    match_key: int = Field(sa_type=sa.BigInteger, index=True)


class CompanyCoverage(Table, table=True):
    """A source has checked one company in one dimension."""

    __tablename__ = "company_coverage"

    company_id: int = Field(primary_key=True)
    dimension: str = Field(sa_type=create_ascii_type(48), primary_key=True)
    source_id: int = Field(primary_key=True)
    as_of: date


class CompleteCoverage(Table, table=True):
    """A source lists every company that has a record in one dimension."""

    __tablename__ = "complete_coverage"

    dimension: str = Field(sa_type=create_ascii_type(48), primary_key=True)
    source_id: int = Field(primary_key=True)
    as_of: date


class CoverageGap(Table, table=True):
    """An exception to CompleteCoverage: the source's row about this company was not applied."""

    __tablename__ = "coverage_gaps"

    # A credit, organization or stock code, or a normalized name. The company may not exist yet.
    identifier: str = Field(max_length=MAX_NAME_LENGTH, primary_key=True)
    dimension: str = Field(sa_type=create_ascii_type(48), primary_key=True)
    source_id: int = Field(primary_key=True)
