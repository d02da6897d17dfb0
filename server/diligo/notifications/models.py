"""Push tokens, the push outbox and the counters that WebSockets watch."""

from enum import StrEnum

import sqlalchemy as sa
from sqlmodel import Field

from diligo.adapters.push import PushProvider
from diligo.database import Table, create_ascii_type, create_enum_type
from diligo.jobs import LeasedJob

MAX_TOKEN_LENGTH = 512


class EventTopic(StrEnum):
    """The kinds of data that an open app refetches when their counter changes."""

    ALERTS = "alerts"
    REFERRALS = "referrals"
    REPORTS = "reports"
    STATEMENTS = "statements"


class EventCounter(Table, table=True):
    __tablename__ = "event_counters"

    user_id: str = Field(
        sa_type=create_ascii_type(32), foreign_key="users.id", ondelete="CASCADE", primary_key=True
    )
    topic: EventTopic = Field(sa_type=create_enum_type(EventTopic), primary_key=True)
    event_count: int


class PushToken(Table, table=True):
    """A device's token. It is deleted with the access token that registered it."""

    __tablename__ = "push_tokens"

    access_token_id: str = Field(
        sa_type=create_ascii_type(32),
        foreign_key="access_tokens.id",
        ondelete="CASCADE",
        primary_key=True,
    )
    token: str = Field(sa_type=create_ascii_type(MAX_TOKEN_LENGTH), unique=True)
    provider: PushProvider = Field(sa_type=create_enum_type(PushProvider))


class PendingPush(LeasedJob, table=True):
    """A message in the outbox. The row is deleted when it is delivered or abandoned."""

    __tablename__ = "pending_pushes"

    user_id: str = Field(
        sa_type=create_ascii_type(32), foreign_key="users.id", ondelete="CASCADE", index=True
    )
    text: str = Field(sa_type=sa.Text)
    data_json: str = Field(sa_type=sa.Text)
    failure_count: int = 0
    # The space-separated ids of the devices that an earlier attempt has settled.
    settled_device_ids: str = Field(default="", sa_type=sa.Text)
