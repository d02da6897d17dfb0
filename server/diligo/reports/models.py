"""Reports, their snapshots and each user's daily usage."""

from datetime import date, datetime

import sqlalchemy as sa
from sqlalchemy.dialects import mysql
from sqlmodel import Field

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Tab
from diligo.companies.models import MAX_NAME_LENGTH
from diligo.companies.schemas import RiskLevel
from diligo.database import Table, create_ascii_type, create_enum_type
from diligo.notifications.models import EventTopic
from diligo.reports.schemas import MailState, ReportKind, ReportState
from diligo.schemas import Language
from diligo.user_jobs import UserJob

MAX_RETRY_COUNT = 3


class Report(UserJob, table=True):
    __tablename__ = "reports"
    __table_args__ = (sa.UniqueConstraint("user_id", "idempotency_key"),)
    event_topic = EventTopic.REPORTS

    kind: ReportKind = Field(sa_type=create_enum_type(ReportKind))
    company_code: str = Field(sa_type=create_ascii_type(18))
    company_name: str = Field(max_length=MAX_NAME_LENGTH)
    period: str | None = Field(default=None, sa_type=create_ascii_type(16))
    groups: list[Tab] = Field(sa_type=sa.JSON)
    language: Language = Field(sa_type=create_ascii_type(2))
    state: ReportState = Field(sa_type=create_enum_type(ReportState))
    mail_state: MailState = Field(sa_type=create_enum_type(MailState))
    email_to: str = Field(max_length=254)
    risk_score: int | None = None
    risk_level: RiskLevel | None = Field(default=None, sa_type=create_ascii_type(16))
    file_key: str | None = Field(default=None, sa_type=create_ascii_type(100), index=True)
    error: str | None = Field(default=None, max_length=255)
    retry_count: int = 0
    created_at: datetime
    queued_at: datetime
    ready_at: datetime | None = None

    @property
    def retries_left(self) -> int:
        return MAX_RETRY_COUNT - self.retry_count

    @property
    def file_url(self) -> str | None:
        return f"/reports/{self.id}/file" if self.file_key else None

    @property
    def file_name(self) -> str:
        """An ASCII name, which every mail client and file system preserves."""
        subject = f"{self.company_code}-{self.period}" if self.period else self.company_code
        return f"Diligo-{subject}-{get_calendar_date(self.created_at):%Y%m%d}.pdf"


class StoredSnapshot(Table, table=True):
    """The snapshot of a report's kind as JSON, apart so that lists and polls do not load it."""

    __tablename__ = "report_snapshots"

    report_id: str = Field(
        sa_type=create_ascii_type(32),
        primary_key=True,
        foreign_key="reports.id",
        ondelete="CASCADE",
    )
    content: str = Field(sa_type=mysql.LONGTEXT)


class StoredBaseline(Table, table=True):
    """A ready report's Baseline as JSON, which the user's next report is compared with."""

    __tablename__ = "report_baselines"

    # Ascends in the order in which reports became ready.
    id: int = Field(default=None, primary_key=True, sa_type=sa.BigInteger)
    report_id: str = Field(
        sa_type=create_ascii_type(32), unique=True, foreign_key="reports.id", ondelete="CASCADE"
    )
    content: str = Field(sa_type=mysql.LONGTEXT)


class ReportUsage(Table, table=True):
    """Counted apart from reports, so that deleting a report refunds nothing."""

    __tablename__ = "report_usage"

    user_id: str = Field(
        sa_type=create_ascii_type(32), primary_key=True, foreign_key="users.id", ondelete="CASCADE"
    )
    day: date = Field(primary_key=True)
    report_count: int = 0
    mail_count: int = 0
