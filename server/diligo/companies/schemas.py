"""Responses about companies and their records."""

import datetime as dt
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from diligo.companies.catalogue import FieldType, Severity, Tab
from diligo.companies.models import CompanyRole, CompanyStatus, RemovalReason
from diligo.schemas import ApiModel, LocalizedText

RiskLevel = Literal["low", "medium", "high", "incomplete"]
CoverageState = Literal["current", "stale", "unchecked"]
DisplayedRemovalReason = RemovalReason | Literal["left_top_ten"]


class FieldDescription(ApiModel):
    key: str
    type: FieldType
    label: LocalizedText


class DimensionDescription(ApiModel):
    key: str
    tab: Tab
    label: LocalizedText
    severity: Severity
    title_field: str
    date_field: str | None
    # The field to show as a tag beside a record's title.
    status_field: str | None
    # The fields to show in a record's preview.
    preview_fields: list[str]
    fields: list[FieldDescription]


class Money(ApiModel):
    amount: Decimal
    currency: str


# Most values are text, and each alternative that is tried in vain costs time.
FieldValue = Annotated[str | int | Money | LocalizedText, Field(union_mode="left_to_right")]


class Record(ApiModel):
    item_id: str
    date: dt.date | None
    title: str
    payload: dict[str, FieldValue]
    # Credit codes by party field, for parties that are companies in the registry.
    links: dict[str, str]
    company_role: CompanyRole
    source: str
    as_of: dt.date
    removed_at: dt.datetime | None
    removal_reason: DisplayedRemovalReason | None


class Coverage(ApiModel):
    """A source's check of one company in one dimension."""

    source: str
    as_of: dt.date
    # The check is over 30 days old, or its source is overdue.
    is_stale: bool


class DimensionSummary(ApiModel):
    key: str
    count: int
    # A derived list was cut at a limit, so count is a minimum.
    is_truncated: bool = False
    # The empty list means "Not determined", not that there is none.
    is_undetermined: bool = False
    # Empty when no source has checked the company in this dimension.
    coverage: list[Coverage]
    # The first three records.
    records: list[Record]


class ScoreComponent(ApiModel):
    dimension: str
    record_count: int
    weight: int
    points: int
    coverage_state: CoverageState


class LitigationRoles(ApiModel):
    """The company's side in the cases that the score counts."""

    plaintiff_count: int
    defendant_count: int
    other_count: int


class RedFlag(ApiModel):
    """A fact that raises the level whatever the score."""

    dimension: str
    level: Literal["medium", "high"]
    record_count: int
    text: LocalizedText


class RiskAssessment(ApiModel):
    score: int
    level: RiskLevel
    components: list[ScoreComponent]
    litigation_roles: LitigationRoles
    red_flags: list[RedFlag]


class CompanySummary(ApiModel):
    credit_code: str
    name: str
    status: CompanyStatus
    status_text: str | None
    # Active, but suspended, in liquidation or about to be cancelled.
    has_status_warning: bool
    # A branch's risk figures omit its head office's. Only a profile also finds a branch that
    # is known from another company's branch records alone.
    is_branch: bool
    legal_rep: str | None
    registered_capital: Decimal | None
    capital_currency: str | None
    founded_on: dt.date | None
    industry_code: str | None
    province: LocalizedText | None
    # Current records by risk dimension. The six score inputs are always present. A decision
    # counts once, so administrative and environmental penalties add up to the score's count.
    risk_counts: dict[str, int]
    risk_score: int
    risk_level: RiskLevel
    # The score inputs whose coverage is missing or stale.
    unchecked_dimensions: list[str]


class HeadOffice(ApiModel):
    name: str
    # None when the head office is not in the registry.
    credit_code: str | None
    risk_level: RiskLevel | None
