"""The requests and responses of the statement routes."""

from collections import Counter
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, field_validator

from diligo.schemas import ApiModel, LocalizedText
from diligo.statements.recognition.accounts import StatementKind
from diligo.statements.recognition.errors import RefusalCode
from diligo.statements.recognition.results import ConfirmationReason, ExclusionCode

MAX_AMOUNT = Decimal(10) ** 17
MAX_LINE_ITEM_COUNT = 500
DEFAULT_CURRENCY = "CNY"
# From the year's start to the end of the year, a half, a quarter or a month.
PERIOD_PATTERN = r"^(19|20)[0-9]{2}(FY|H1|Q[1-3]|M(0[1-9]|1[0-2]))$"


def round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal("0.01"), ROUND_HALF_UP)


Amount = Annotated[Decimal, Field(gt=-MAX_AMOUNT, lt=MAX_AMOUNT), AfterValidator(round_amount)]
Period = Annotated[str, Field(pattern=PERIOD_PATTERN)]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
# The multiplier with which the statement was printed. Amounts never depend on it.
Unit = Annotated[int, Field(ge=1, le=10**12)]
FailureCode = Literal[
    RefusalCode, "recognition_timeout", "recognition_out_of_memory", "recognition_failed"
]


class StatementSource(StrEnum):
    UPLOAD = "upload"
    MANUAL = "manual"


class StatementState(StrEnum):
    UPLOADED = "uploaded"
    RECOGNISING = "recognising"
    REVIEW = "review"
    ANALYSED = "analysed"
    FAILED = "failed"


class AccountSummary(ApiModel):
    code: str
    statement: StatementKind
    label: LocalizedText
    kind: Literal["balance", "flow"]


class LineItemRequest(ApiModel):
    """Amounts are in whole currency units, whatever the statement's unit."""

    code: str = Field(max_length=64)
    value: Amount | None
    prior_value: Amount | None = None
    confirmed: bool = False


class StatementContent(ApiModel):
    period: Period | None = None
    unit: Unit = 1
    currency: Currency = DEFAULT_CURRENCY
    line_items: list[LineItemRequest] = Field(default_factory=list, max_length=MAX_LINE_ITEM_COUNT)

    @field_validator("line_items")
    @classmethod
    def reject_repeated_codes(cls, items: list[LineItemRequest]) -> list[LineItemRequest]:
        for code, count in Counter(item.code for item in items).items():
            if count > 1:
                raise ValueError(f"The code {code!r} occurs {count} times")
        return items


class StatementRequest(StatementContent):
    company_code: str = Field(max_length=50)


class StatementUpdate(StatementContent):
    """Replaces all four fields, so none has a default that would erase data."""

    period: Period | None
    unit: Unit
    currency: Currency
    line_items: list[LineItemRequest] = Field(max_length=MAX_LINE_ITEM_COUNT)


class LineItemDetail(ApiModel):
    code: str
    label: str
    value: Decimal | None
    prior_value: Decimal | None
    confidence: float
    source_text: str | None
    reasons: list[ConfirmationReason]
    edited: bool
    confirmed: bool
    needs_confirmation: bool


class ExcludedFileDetail(ApiModel):
    # An index into fileNames.
    index: int
    code: ExclusionCode


class StatementSummary(ApiModel):
    id: str
    company_code: str
    company_name: str
    period: str | None
    source: StatementSource
    state: StatementState
    unit: int
    currency: str
    # Whether the files print no unit. False once the user has changed the unit.
    is_unit_assumed: bool
    file_names: list[str]
    excluded_files: list[ExcludedFileDetail]
    error_code: FailureCode | None
    error_detail: str | None
    created_at: datetime
    updated_at: datetime


class StatementDetail(StatementSummary):
    line_items: list[LineItemDetail]
