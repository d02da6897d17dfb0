"""The state of each configured source, and the history of its refreshes."""

from datetime import date, datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.dialects import mysql
from sqlmodel import Field

from diligo.database import Table, create_ascii_type, create_enum_type

MAX_FILE_NAME_LENGTH = 255


class RefreshStatus(StrEnum):
    RUNNING = "running"
    APPLIED = "applied"
    # The file had already been applied.
    UNCHANGED = "unchanged"
    REFUSED = "refused"
    FAILED = "failed"


class SourceState(Table, table=True):
    """Written only by the holder of the source's lock."""

    __tablename__ = "source_states"

    source_id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    # A feed's next request. For a directory, the next time that a listing error is recorded.
    due_at: datetime
    # The last successful run, or else the time when the source was first configured.
    refreshed_at: datetime
    failure_count: int = 0
    # The modification time of the newest applied file.
    modified_at: datetime | None = None

    # A feed's last applied download.
    configuration_digest: str | None = Field(default=None, sa_type=create_ascii_type(32))
    content_digest: str | None = Field(default=None, sa_type=create_ascii_type(64))
    conditional_headers: dict[str, str] = Field(default_factory=dict, sa_type=sa.JSON)
    # The dimensions whose coverage an unchanged download confirms.
    confirmable_dimensions: list[str] = Field(default_factory=list, sa_type=sa.JSON)
    confirmed_on: date | None = None


class SourceFile(Table, table=True):
    """One version of a file in a source's directory."""

    __tablename__ = "source_files"

    source_id: int = Field(primary_key=True)
    # A hash of the file's name, size and modification time.
    signature: str = Field(sa_type=create_ascii_type(32), primary_key=True)
    # A hash of the content and modification time, which a rename preserves.
    version_digest: str | None = Field(default=None, sa_type=create_ascii_type(32), index=True)
    status: RefreshStatus = Field(sa_type=create_enum_type(RefreshStatus))
    attempt_count: int = 0
    # Set unless the file was applied or refused.
    retry_at: datetime | None = None


class RefreshRun(Table, table=True):
    """One request of a feed, or one file of a directory."""

    __tablename__ = "refresh_runs"

    id: int = Field(default=None, primary_key=True)
    source_id: int = Field(index=True)
    file_name: str | None = Field(default=None, max_length=MAX_FILE_NAME_LENGTH)
    status: RefreshStatus = Field(sa_type=create_enum_type(RefreshStatus), index=True)
    started_at: datetime = Field(index=True)
    finished_at: datetime | None = None
    as_of: date | None = None
    # The sums of ImportSummary.get_counts over the file's dimensions.
    counts: dict[str, int] = Field(default_factory=dict, sa_type=sa.JSON)
    # The text that `diligo registry import` prints, warnings included.
    summary: str | None = Field(default=None, sa_type=mysql.MEDIUMTEXT)
    error: str | None = Field(default=None, sa_type=mysql.MEDIUMTEXT)


class RejectedRow(Table, table=True):
    __tablename__ = "rejected_rows"

    id: int = Field(default=None, primary_key=True, sa_type=sa.BigInteger)
    run_id: int = Field(foreign_key="refresh_runs.id", ondelete="CASCADE", index=True)
    sheet_name: str = Field(sa_type=sa.Text)
    line_number: int
    reason: str = Field(sa_type=mysql.MEDIUMTEXT)
    cells: list[str] = Field(sa_type=sa.JSON)
