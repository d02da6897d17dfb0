"""The importer's own tables: runs, provenance, waiting records and the change log."""

from datetime import date, datetime
from enum import StrEnum
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects import mysql
from sqlmodel import Field

from diligo.companies.models import MAX_NAME_LENGTH, MAX_TITLE_LENGTH, RemovalReason
from diligo.database import Table, create_ascii_type, create_enum_type


class RunStatus(StrEnum):
    # Also the status of a killed run, until the next import starts.
    RUNNING = "running"
    APPLIED = "applied"
    REFUSED = "refused"
    FAILED = "failed"


class ChangeKind(StrEnum):
    ADDED = "added"
    CHANGED = "changed"
    REMOVED = "removed"


class ImportRun(Table, table=True):
    __tablename__ = "import_runs"
    __table_args__ = (sa.Index(None, "source_id", "dimension", "as_of"),)

    id: int = Field(default=None, primary_key=True)
    source_id: int
    dimension: str = Field(sa_type=create_ascii_type(48))
    as_of: date
    is_snapshot: bool
    # A hash of the run's files and options.
    input_digest: str | None = Field(default=None, sa_type=create_ascii_type(32))
    status: RunStatus = Field(sa_type=create_enum_type(RunStatus), index=True)
    # Companies with a greater id were created by this run, which logs no changes for them.
    last_company_id: int
    started_at: datetime
    counts: dict[str, int] = Field(sa_type=sa.JSON)
    # The text that `diligo registry import` prints, with warnings and the first rejected rows.
    summary: str | None = Field(default=None, sa_type=mysql.MEDIUMTEXT)
    error: str | None = Field(default=None, sa_type=sa.Text)


class RecordSource(Table, table=True):
    """A source's latest statement about a record. A record is published while one is current."""

    __tablename__ = "record_sources"

    dimension: str = Field(sa_type=create_ascii_type(48), primary_key=True)
    company_id: int = Field(primary_key=True)
    item_id: str = Field(sa_type=create_ascii_type(32), primary_key=True)
    source_id: int = Field(primary_key=True)
    is_current: bool
    as_of: date
    first_run_id: int
    party_identifier: str | None = Field(default=None, sa_type=create_ascii_type(32))


class RowDigest(Table, table=True):
    """A hash of the rows that are the only source of a company's records in one dimension."""

    __tablename__ = "row_digests"

    dimension: str = Field(sa_type=create_ascii_type(48), primary_key=True)
    company_id: int = Field(primary_key=True)
    digest: str = Field(sa_type=create_ascii_type(32))


class PendingRows(Table, table=True):
    """One run's rows about a company that is not in the registry yet."""

    __tablename__ = "pending_rows"

    # A hash of the source, the dimension, the company reference and the rows.
    digest: str = Field(sa_type=create_ascii_type(32), primary_key=True)
    # The newest run that delivered these rows, and its date.
    run_id: int = Field(index=True)
    as_of: date
    company_key: str = Field(sa_type=create_ascii_type(32))
    credit_code: str | None = Field(default=None, sa_type=create_ascii_type(18))
    organization_code: str | None = Field(default=None, sa_type=create_ascii_type(9))
    masked_code: str | None = Field(default=None, sa_type=create_ascii_type(37))
    stock_code: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    normalized_name: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    row_count: int
    rows: list[Any] = Field(sa_type=sa.JSON)


class RegistryChange(Table, table=True):
    """A change to a record, written in the transaction that makes it.

    values_before and values_after are payloads. A change holds the differing fields only, and a
    change of business_registration may also hold the company's name, legal_rep and founded_on.
    """

    __tablename__ = "registry_changes"

    id: int = Field(default=None, primary_key=True, sa_type=sa.BigInteger)
    run_id: int
    company_id: int = Field(index=True)
    dimension: str = Field(sa_type=create_ascii_type(48))
    item_id: str = Field(sa_type=create_ascii_type(32))
    kind: ChangeKind = Field(sa_type=create_enum_type(ChangeKind))
    removal_reason: RemovalReason | None = Field(
        default=None, sa_type=create_enum_type(RemovalReason)
    )
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    event_date: date | None = None
    values_before: dict[str, Any] = Field(sa_type=sa.JSON)
    values_after: dict[str, Any] = Field(sa_type=sa.JSON)
    source_id: int
    as_of: date
    created_at: datetime
    # Set by the consumer of the log.
    processed_at: datetime | None = Field(default=None, index=True)
