"""Watches, the changes that they caught, and each watcher's alerts."""

from datetime import datetime, timedelta
from typing import Any

import sqlalchemy as sa
from sqlmodel import Field

from diligo.companies.catalogue import Severity
from diligo.companies.models import MAX_NAME_LENGTH
from diligo.database import Table, create_ascii_type

ALERT_RETENTION = timedelta(days=180)


class Watch(Table, table=True):
    __tablename__ = "watches"

    user_id: str = Field(
        sa_type=create_ascii_type(32), foreign_key="users.id", ondelete="CASCADE", primary_key=True
    )
    company_id: int = Field(primary_key=True, index=True)
    created_at: datetime
    # The company's newest logged change when the watch started. Only later ones raise alerts.
    last_change_id: int = Field(sa_type=sa.BigInteger)
    # The actual controller at the watch's start or its last alert. None when not determined.
    controller_key: str | None = Field(default=None, sa_type=create_ascii_type(32))
    controller_name: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    is_controller_suspected: bool = False
    is_controller_incomplete: bool = False


class AlertEvent(Table, table=True):
    """One change of a watched company, worded once for all of its watchers."""

    __tablename__ = "alert_events"

    id: int = Field(default=None, primary_key=True, sa_type=sa.BigInteger)
    # None for a change of actual controller, which is not in the change log.
    change_id: int | None = Field(default=None, sa_type=sa.BigInteger, unique=True)
    # The earlier change that reported the same fact, or 0. Its recipients get no second alert.
    first_report_id: int = Field(default=0, sa_type=sa.BigInteger)
    run_id: int
    company_id: int
    dimension: str = Field(sa_type=create_ascii_type(48))
    severity: Severity = Field(sa_type=create_ascii_type(8))
    # A schemas.AlertContent.
    content: dict[str, Any] = Field(sa_type=sa.JSON)
    created_at: datetime = Field(index=True)
    is_push_pending: bool = Field(default=True, index=True)


class Alert(Table, table=True):
    """One user's copy of an event. It repeats the columns by which the feed is filtered."""

    __tablename__ = "alerts"
    __table_args__ = (
        sa.UniqueConstraint("event_id", "user_id"),
        sa.Index("ix_alerts_feed", "user_id", "id", "company_id", "dimension", "severity"),
        sa.Index("ix_alerts_unread", "user_id", "is_read", "company_id"),
    )

    id: int = Field(default=None, primary_key=True, sa_type=sa.BigInteger)
    user_id: str = Field(sa_type=create_ascii_type(32), foreign_key="users.id", ondelete="CASCADE")
    event_id: int = Field(sa_type=sa.BigInteger, foreign_key="alert_events.id", ondelete="CASCADE")
    company_id: int
    dimension: str = Field(sa_type=create_ascii_type(48))
    severity: Severity = Field(sa_type=create_ascii_type(8))
    is_read: bool = False


class ControllerCheck(Table, table=True):
    """A company whose holders changed, so that controllers at or below it must be recomputed."""

    __tablename__ = "controller_checks"

    id: int = Field(default=None, primary_key=True, sa_type=sa.BigInteger)
    company_id: int
    run_id: int


class MutedDimension(Table, table=True):
    """The user gets no push for this dimension's alerts."""

    __tablename__ = "muted_dimensions"

    user_id: str = Field(
        sa_type=create_ascii_type(32), foreign_key="users.id", ondelete="CASCADE", primary_key=True
    )
    dimension: str = Field(sa_type=create_ascii_type(48), primary_key=True)
