"""Report requests, responses and the snapshot that every format of a report shows."""

import datetime as dt
from enum import StrEnum
from typing import Any, Literal, Self

from pydantic import EmailStr, Field, model_validator

from diligo.companies.catalogue import Tab
from diligo.companies.schemas import (
    CompanySummary,
    Coverage,
    CoverageState,
    DimensionDescription,
    HeadOffice,
    Money,
    Record,
    RiskAssessment,
    RiskLevel,
)
from diligo.ownership.schemas import Ownership
from diligo.schemas import ApiModel, Language, LocalizedText
from diligo.statements.analysis.schemas import Analysis


class ReportKind(StrEnum):
    FULL = "full"
    FINANCIAL = "financial"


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

    @model_validator(mode="before")
    @classmethod
    def add_missing_is_branch(cls, data: Any) -> Any:
        """A snapshot is never rewritten, and an older one has head_office but no is_branch."""
        if isinstance(data, dict) and "head_office" in data:
            return {"is_branch": data["head_office"] is not None} | data
        return data


class ReportDimension(DimensionDescription):
    # The number of all records; records may hold fewer.
    total_count: int
    # A derived list was cut at a limit, so total_count is a minimum.
    is_truncated: bool = False
    is_undetermined: bool = False
    # Empty when no source has checked the company in this dimension.
    coverage: list[Coverage]
    coverage_state: CoverageState
    records: list[Record]

    @property
    def is_partial(self) -> bool:
        """Whether the search was cut, or found records without being complete."""
        return self.is_truncated or (self.coverage_state == "unchecked" and self.total_count > 0)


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


class Citation(ApiModel):
    """A record that supports a finding or an event. The snapshot's cited_records holds it."""

    dimension: str
    item_id: str


FindingSeverity = Literal["high", "medium", "low", "favorable"]


class Finding(ApiModel):
    # Unique in a report.
    key: str
    severity: FindingSeverity
    title: LocalizedText
    text: LocalizedText
    # The dimension that the finding is mainly about, and its group, which sections may omit.
    dimension: str
    dimension_label: LocalizedText
    group: Tab
    # The number of supporting records; citations may hold fewer. Both are empty when the
    # finding rests on the absence of records.
    record_count: int
    citations: list[Citation]


class Question(ApiModel):
    finding_key: str
    text: LocalizedText


class TimelineEvent(ApiModel):
    date: dt.date
    severity: Literal["high", "medium", "low"]
    label: LocalizedText
    # The record's case number or title, as published.
    title: str
    amount: Money | None
    citation: Citation


class TimelineYear(ApiModel):
    year: int
    high_count: int
    medium_count: int
    low_count: int


class Timeline(ApiModel):
    """Current risk records, without the cases that the company brought."""

    # Consecutive years up to the report's year, oldest first. Empty without dated records.
    years: list[TimelineYear]
    # The most severe and recent events, newest first.
    events: list[TimelineEvent]
    total_count: int
    # Records that years omits: those before its first year, and those without a past date.
    earlier_count: int
    undated_count: int


class DimensionChange(ApiModel):
    key: str
    label: LocalizedText
    group: Tab
    added_count: int
    changed_count: int
    removed_count: int
    # The counts in words, with the reason for removals, such as "2 added, 1 no longer published".
    text: LocalizedText
    # Some of the added and changed records.
    citations: list[Citation]


class FactChange(ApiModel):
    label: LocalizedText
    before: LocalizedText
    after: LocalizedText


class ReportComparison(ApiModel):
    """The changes since the user's previous report on the company."""

    previous_report_id: str
    previous_generated_at: dt.datetime
    previous_score: int
    previous_level: RiskLevel
    # The score and the level before and after, and the totals.
    summary: LocalizedText
    facts: list[FactChange]
    dimensions: list[DimensionChange]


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
    # Most severe first, favorable last. They use every group, whichever the report includes.
    findings: list[Finding]
    questions: list[Question]
    timeline: Timeline | None = None
    # None in the user's first report on the company.
    comparison: ReportComparison | None = None
    ownership: Ownership | None = None
    # Every cited record, by dimension, whether or not sections lists it.
    cited_records: list[ReportDimension]

    @property
    def known_score(self) -> int | None:
        """None when no score input has a check or a record."""
        is_known = any(
            component.coverage_state != "unchecked" or component.record_count
            for component in self.risk.components
        )
        return self.risk.score if is_known else None


class FinancialSnapshot(ApiModel):
    """Taken when the report is requested, so later edits of the statement do not reach it."""

    generated_at: dt.datetime
    summary: LocalizedText
    analysis: Analysis


class ReportRequest(ApiModel):
    company_code: str = Field(max_length=50)
    kind: ReportKind = ReportKind.FULL
    # The analysed statement of a financial report, which ignores groups.
    statement_id: str | None = Field(default=None, max_length=50)
    # Defaults to the account's report e-mail address.
    email_to: EmailStr | None = None
    groups: list[Tab] = Field(default_factory=lambda: list(Tab), min_length=1, max_length=len(Tab))
    # Defaults to the account's language.
    language: Language | None = None

    @model_validator(mode="after")
    def check_statement_id(self) -> Self:
        if (self.kind == ReportKind.FINANCIAL) != (self.statement_id is not None):
            raise ValueError("statementId is required for kind financial, and only for it")
        return self


class ResendRequest(ApiModel):
    # Replaces the report's address.
    email_to: EmailStr | None = None


class ReportSummary(ApiModel):
    id: str
    kind: ReportKind
    company_code: str
    company_name: str
    # The statement's period in a financial report, which has no groups, score or level.
    period: str | None = None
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
    # The one that matches kind is set once the report is ready.
    snapshot: ReportSnapshot | None
    financial_snapshot: FinancialSnapshot | None = None


class ReportQuota(ApiModel):
    limit: int
    used: int
    remaining: int
    resets_at: dt.datetime
