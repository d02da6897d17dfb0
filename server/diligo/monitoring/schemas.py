"""Requests and responses about watches, alerts and notification settings."""

from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from diligo.companies.catalogue import Severity, Tab, get_catalogue
from diligo.companies.schemas import CompanySummary, DisplayedRemovalReason
from diligo.registry.models import ChangeKind
from diligo.schemas import ApiModel, LocalizedText


def validate_dimension_key(key: str) -> str:
    if key not in get_catalogue():
        raise ValueError("dimension is not a key of GET /dimensions")
    return key


DimensionKey = Annotated[str, AfterValidator(validate_dimension_key)]
AlertId = Annotated[int, Field(ge=1, lt=2**63)]


class ValueChange(ApiModel):
    """One field's values, ready to display. before is None for a field that was blank."""

    label: LocalizedText
    before: LocalizedText | None
    after: LocalizedText


class AlertTarget(ApiModel):
    """Where the profile shows the record: History for a removed one, if its kind is kept there."""

    tab: Tab
    dimension: str
    item_id: str | None


class AlertContent(ApiModel):
    dimension: str
    dimension_label: LocalizedText
    severity: Severity
    change_type: ChangeKind
    removal_reason: DisplayedRemovalReason | None = None
    summary: LocalizedText
    # The title of the record that has changes. None for the company's own fields.
    subject: str | None = None
    # The event's own date. None when the source states none.
    event_date: date | None = None
    # A newly collected historical record: event_date is over 180 days before occurred_at.
    is_historical: bool = False
    changes: list[ValueChange] = Field(default=[])
    target: AlertTarget
    # The time at which the change reached the registry.
    occurred_at: datetime


class AlertPublic(AlertContent):
    id: int
    company_code: str
    company_name: str
    read: bool


class AlertFilter(ApiModel):
    dimensions: list[DimensionKey] = Field(default=[])
    severities: list[Severity] = Field(default=[])
    company_code: str | None = None
    unread: bool = False


class AlertQuery(AlertFilter):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,18}$")
    limit: int = Field(default=30, ge=1, le=100)


class MarkAllReadRequest(AlertFilter):
    # The newest alert that the user saw. Later ones stay unread.
    newest_alert_id: AlertId


class UnreadCount(ApiModel):
    unread: int


class WatchRequest(ApiModel):
    company_code: str


class WatchPublic(ApiModel):
    company_code: str
    company: CompanySummary
    created_at: datetime
    # The score inputs whose check is out of date, and those that no source has checked.
    stale_dimensions: list[str]
    missing_dimensions: list[str]
    unread: int
    latest_unread_alert: AlertPublic | None


class WatchList(ApiModel):
    items: list[WatchPublic]
    limit: int
    # The start of the newest applied import of any source. None before the first.
    registry_updated_at: datetime | None


class NotificationSettings(ApiModel):
    """Whether each dimension's alerts are pushed. In a request, omitted ones keep their values."""

    notify_prefs: dict[DimensionKey, bool]
