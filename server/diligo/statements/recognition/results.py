"""What recognition returns."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal

from diligo.statements.recognition.errors import RefusalCode

# A line item with a lower confidence needs the user's confirmation.
CONFIDENCE_THRESHOLD = 0.8

ConfirmationReason = Literal[
    "assumed_unit",
    "ambiguous_column",
    "fallback_label",
    "inexact_label",
    "unreadable_amount",
    "subtotal_mismatch",
    "unconfirmed_ocr",
    "conflicting_values",
    "parent_company",
    "forecast",
]
ExclusionCode = RefusalCode | Literal["different_period", "different_currency"]


@dataclass(frozen=True)
class RecognizedItem:
    code: str
    # Whole currency units. None if the cell is blank or unreadable; at least one cell has text.
    value: Decimal | None
    prior_value: Decimal | None
    confidence: float
    # The label and the amounts as they were read.
    source_text: str
    # Empty exactly if confidence is at least CONFIDENCE_THRESHOLD.
    reasons: tuple[ConfirmationReason, ...]


@dataclass(frozen=True)
class ExcludedFile:
    """A file that contributed no line item, or only some of its line items."""

    # The file's index in the request.
    index: int
    code: ExclusionCode


@dataclass(frozen=True)
class Recognition:
    line_items: list[RecognizedItem]
    # The printed unit, such as 10000 for 万元. The values already include it.
    unit_multiplier: int
    is_unit_assumed: bool
    # ISO 4217.
    currency: str
    # None if the files print no date.
    period_end: date | None
    # The months that the flows cover. None if the files do not say.
    period_months: int | None
    excluded_files: list[ExcludedFile]
