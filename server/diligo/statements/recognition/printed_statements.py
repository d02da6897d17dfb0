"""One statement as it is printed: labelled rows with a current and a prior amount."""

from dataclasses import dataclass, field
from decimal import Decimal

from diligo.statements.recognition.accounts import ALL_ACCOUNTS, StatementKind
from diligo.statements.recognition.cells import PrintedAmount
from diligo.statements.recognition.labels import LabelMatch
from diligo.statements.recognition.periods import Period
from diligo.statements.recognition.results import ConfirmationReason
from diligo.statements.recognition.titles import Scope

CURRENT, PRIOR = 0, 1


@dataclass(frozen=True, eq=False)
class StatementRow:
    label: str
    matches: tuple[LabelMatch, ...]
    # Indexed by CURRENT and PRIOR; None for a blank cell.
    amounts: tuple[PrintedAmount | None, PrintedAmount | None]
    # None if the file states no unit for the row.
    multiplier: int | None
    # None unless OCR read the row.
    ocr_confidence: float | None
    reasons: tuple[ConfirmationReason, ...]

    def get_value(self, column: int, default_multiplier: int = 1) -> Decimal | None:
        amount = self.amounts[column]
        if amount is None or amount.number is None:
            return None
        return amount.number * (amount.multiplier or self.multiplier or default_multiplier)


@dataclass
class PrintedStatement:
    kind: StatementKind
    scope: Scope
    has_title: bool
    period: Period
    currency: str | None
    last_page_number: int
    rows: list[StatementRow] = field(default_factory=list)
    # Its title, heading or sheet name calls it a budget or a forecast.
    is_forecast: bool = False

    def list_codes(self) -> set[str]:
        """Return the accounts that have an amount."""
        return {
            match.code
            for row in self.rows
            for match in row.matches
            if any(row.amounts) and ALL_ACCOUNTS[match.code].statement == self.kind
        }

    def find_rows(self, code: str) -> list[tuple[LabelMatch, StatementRow]]:
        """Return the rows with an amount for code, the best label first."""
        rows = [
            (match, row)
            for row in self.rows
            for match in row.matches
            if match.code == code and any(row.amounts)
        ]
        return sorted(rows, key=lambda pair: pair[0].rank)

    def find_row(self, code: str) -> StatementRow | None:
        return next((row for _, row in self.find_rows(code)), None)
