"""Users and their credentials."""

from datetime import date, datetime
from uuid import uuid4

from sqlmodel import Field

from diligo.database import Table, create_ascii_type
from diligo.schemas import Language


class User(Table, table=True):
    __tablename__ = "users"

    id: str = Field(
        default_factory=lambda: uuid4().hex, sa_type=create_ascii_type(32), primary_key=True
    )
    email: str | None = Field(default=None, max_length=254, unique=True)
    phone: str | None = Field(default=None, max_length=16, unique=True)
    display_name: str | None = Field(default=None, max_length=50)
    report_email: str | None = Field(default=None, max_length=254)
    language: Language = Field(sa_type=create_ascii_type(2))
    created_at: datetime


class AccessToken(Table, table=True):
    """The row that a bearer token names. Deleting it revokes the token."""

    __tablename__ = "access_tokens"

    id: str = Field(
        default_factory=lambda: uuid4().hex, sa_type=create_ascii_type(32), primary_key=True
    )
    user_id: str = Field(
        sa_type=create_ascii_type(32), foreign_key="users.id", ondelete="CASCADE", index=True
    )
    expires_at: datetime = Field(index=True)


class SignInChallenge(Table, table=True):
    """The current code and the failure history of one e-mail address or phone number."""

    __tablename__ = "sign_in_challenges"

    identifier_hash: str = Field(sa_type=create_ascii_type(64), primary_key=True)
    requested_at: datetime = Field(index=True)
    resend_at: datetime
    code_hash: str | None = Field(default=None, sa_type=create_ascii_type(64))
    code_expires_at: datetime | None = Field(default=None, index=True)
    # Wrong guesses at the current code.
    attempt_count: int = 0
    # Wrong guesses since the last sign-in, across codes.
    failure_count: int = 0
    locked_until: datetime | None = None


class CodeUsage(Table, table=True):
    """The codes requested on one calendar day for an identifier, or by a client address."""

    __tablename__ = "code_usage"

    day: date = Field(primary_key=True)
    subject_hash: str = Field(sa_type=create_ascii_type(64), primary_key=True)
    code_count: int
