"""Staff accounts, their sessions and sign-in attempts, and the log of their changes."""

from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlmodel import Field

from diligo.database import Table, create_ascii_type, create_enum_type

MAX_USERNAME_LENGTH = 50


class StaffAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    EXPORT = "export"


class StaffAccount(Table, table=True):
    __tablename__ = "staff_accounts"

    id: int = Field(default=None, primary_key=True)
    username: str = Field(max_length=MAX_USERNAME_LENGTH, unique=True)
    password_hash: str = Field(sa_type=create_ascii_type(255))
    is_enabled: bool = True


class StaffSession(Table, table=True):
    """The row that a session cookie names. Deleting it revokes the cookie."""

    __tablename__ = "staff_sessions"

    token_hash: str = Field(sa_type=create_ascii_type(64), primary_key=True)
    account_id: int = Field(foreign_key="staff_accounts.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class StaffSignInCounter(Table, table=True):
    """The unsuccessful attempts of a username, a client address, or the pair."""

    __tablename__ = "staff_sign_in_counters"

    subject_hash: str = Field(sa_type=create_ascii_type(64), primary_key=True)
    attempt_count: int
    expires_at: datetime


class StaffChange(Table, table=True):
    """Outlives account deletions, so it holds no user's id and no free text."""

    __tablename__ = "staff_changes"

    id: int = Field(default=None, primary_key=True)
    created_at: datetime
    # None for `diligo staff`.
    username: str | None = Field(default=None, max_length=MAX_USERNAME_LENGTH)
    action: StaffAction = Field(sa_type=create_enum_type(StaffAction))
    table_name: str = Field(max_length=64)
    row_id: str | None = Field(default=None, max_length=MAX_USERNAME_LENGTH)
    # The changed columns. A column of ConsoleView.logged_columns has [old value, new value].
    changes: dict[str, list[str | None] | None] = Field(default_factory=dict, sa_type=sa.JSON)
