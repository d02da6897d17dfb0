"""Report requests, responses and the snapshot that every format of a report shows."""

import datetime as dt
from enum import StrEnum
from typing import Literal

from pydantic import EmailStr, Field

from diligo.companies.catalogue import Tab
from diligo.companies.schemas import (
    CompanySummary,
    Coverage,
    CoverageState,
    DimensionDescription,
    HeadOffice,
    Record,
    RiskAssessment,
    RiskLevel,
)
from diligo.schemas import ApiModel, Language, LocalizedText


class ReportKind(StrEnum):
    FULL = "full"


class ReportState(StrEnum):
    QUEUED = "queued"
    GENERATING = "generating"
    READY = "ready"
    EMAILED = "emailed"
    FAILED = "failed"


class MailState(StrEnum):
    """The state of the latest e-mail. PENDING lasts from the request until the send ends."""

    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class ReportCompany(CompanySummary):
    source: str
    as_of: dt.date
    head_office: HeadOffice | None


class ReportDimension(DimensionDescription):
    # The number of all records; records may hold fewer.
    total_count: int
    # Empty when no source has checked the company in this dimension.
    coverage: list[Coverage]
    coverage_state: CoverageState
    records: list[Record]


class ReportSection(ApiModel):
    group: Tab
    total_count: int
    dimensions: list[ReportDimension]


class ReportSource(ApiModel):
    name: str
    # The oldest and the newest date of the source's data in this report.
    earliest_as_of: dt.date
    latest_as_of: dt.date
    dimension_count: int


class CoverageGap(ApiModel):
    """A dimension that no source has checked, or that has no recent check."""

    key: str
    group: Tab
    label: LocalizedText
    state: Literal["unchecked", "stale"]
    is_score_input: bool


class ReportSnapshot(ApiModel):
    generated_at: dt.datetime
    company: ReportCompany
    summary: LocalizedText
    risk: RiskAssessment
    # The labels of the dimensions in risk.components, which sections may omit.
    component_labels: dict[str, LocalizedText]
    sections: list[ReportSection]
    sources: list[ReportSource]
    coverage_gaps: list[CoverageGap]


class ReportRequest(ApiModel):
    company_code: str = Field(max_length=50)
    # Defaults to the account's report e-mail address.
    email_to: EmailStr | None = None
    groups: list[Tab] = Field(default_factory=lambda: list(Tab), min_length=1, max_length=len(Tab))
    # Defaults to the account's language.
    language: Language | None = None


class ResendRequest(ApiModel):
    # Replaces the report's address.
    email_to: EmailStr | None = None


class ReportSummary(ApiModel):
    id: str
    kind: ReportKind
    company_code: str
    company_name: str
    groups: list[Tab]
    language: Language
    state: ReportState
    mail_state: MailState
    email_to: str
    risk_score: int | None
    risk_level: RiskLevel | None
    # A path on the API, which requires the bearer token.
    file_url: str | None
    file_name: str
    # The technical cause of the failed state.
    error: str | None
    retries_left: int
    created_at: dt.datetime
    # The time of the request or of the latest retry.
    queued_at: dt.datetime
    ready_at: dt.datetime | None


class ReportDetail(ReportSummary):
    # None until the report is ready.
    snapshot: ReportSnapshot | None


class ReportQuota(ApiModel):
    limit: int
    used: int
    remaining: int
    resets_at: dt.datetime
