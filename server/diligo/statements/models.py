"""Financial statements, their line items and each user's daily uploads."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any

import sqlalchemy as sa
from sqlmodel import Field

from diligo.companies.models import MAX_NAME_LENGTH
from diligo.database import Table, create_ascii_type, create_enum_type
from diligo.notifications.models import EventTopic
from diligo.statements.recognition.results import CONFIDENCE_THRESHOLD, ConfirmationReason
from diligo.statements.schemas import DEFAULT_CURRENCY, FailureCode, StatementSource, StatementState
from diligo.user_jobs import UserJob

MAX_TEXT_LENGTH = 500
FILE_KEY_PREFIX = "statements"

AMOUNT_TYPE: Any = sa.Numeric(20, 2)


def build_file_keys(statement_id: str, file_count: int) -> list[str]:
    return [f"{FILE_KEY_PREFIX}/{statement_id}-{index}" for index in range(file_count)]


class Statement(UserJob, table=True):
    __tablename__ = "statements"
    __table_args__ = (sa.UniqueConstraint("user_id", "idempotency_key"),)
    event_topic = EventTopic.STATEMENTS

    company_code: str = Field(sa_type=create_ascii_type(18))
    company_name: str = Field(max_length=MAX_NAME_LENGTH)
    period: str | None = Field(default=None, sa_type=create_ascii_type(16))
    source: StatementSource = Field(sa_type=create_enum_type(StatementSource))
    state: StatementState = Field(sa_type=create_enum_type(StatementState))
    unit: int = Field(default=1, sa_type=sa.BigInteger)
    is_unit_assumed: bool = False
    currency: str = Field(default=DEFAULT_CURRENCY, sa_type=create_ascii_type(3))
    file_names: list[str] = Field(default_factory=list, sa_type=sa.JSON)
    excluded_files: list[dict[str, Any]] = Field(default_factory=list, sa_type=sa.JSON)
    error_code: FailureCode | None = Field(default=None, sa_type=create_ascii_type(32))
    error_detail: str | None = Field(default=None, max_length=MAX_TEXT_LENGTH)
    created_at: datetime
    updated_at: datetime

    @property
    def file_keys(self) -> list[str]:
        return build_file_keys(self.id, len(self.file_names))


class LineItemFields(Table):
    """Amounts are in whole currency units."""

    statement_id: str = Field(
        sa_type=create_ascii_type(32),
        primary_key=True,
        foreign_key="statements.id",
        ondelete="CASCADE",
    )
    code: str = Field(sa_type=create_ascii_type(64), primary_key=True)
    label: str = Field(max_length=MAX_TEXT_LENGTH)
    value: Decimal | None = Field(sa_type=AMOUNT_TYPE)
    prior_value: Decimal | None = Field(default=None, sa_type=AMOUNT_TYPE)
    confidence: float = Field(default=1.0, sa_type=sa.Double)
    source_text: str | None = Field(default=None, max_length=MAX_TEXT_LENGTH)
    reasons: list[ConfirmationReason] = Field(default_factory=list, sa_type=sa.JSON)


class RecognizedLineItem(LineItemFields, table=True):
    """An item as recognition read it. No request changes it."""

    __tablename__ = "recognized_line_items"


class LineItem(LineItemFields, table=True):
    """An item as the user last saved it."""

    __tablename__ = "line_items"

    position: int = 0
    edited: bool = False
    confirmed: bool = False

    @property
    def needs_confirmation(self) -> bool:
        return self.confidence < CONFIDENCE_THRESHOLD and not self.confirmed


class UploadUsage(Table, table=True):
    """Counted apart from statements, so that deleting a statement refunds nothing."""

    __tablename__ = "statement_upload_usage"

    user_id: str = Field(
        sa_type=create_ascii_type(32), primary_key=True, foreign_key="users.id", ondelete="CASCADE"
    )
    day: date = Field(primary_key=True)
    upload_count: int = 0
