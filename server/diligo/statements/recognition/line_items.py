"""The line items of one printed statement, with their confidence."""

import re
from collections.abc import Iterator
from decimal import Decimal

from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.statements.recognition.labels import LabelMatch, normalize_label
from diligo.statements.recognition.printed_statements import (
    CURRENT,
    PRIOR,
    PrintedStatement,
    StatementRow,
)
from diligo.statements.recognition.results import (
    CONFIDENCE_THRESHOLD,
    ConfirmationReason,
    RecognizedItem,
)
from diligo.statements.recognition.subtotals import SubtotalResults, check_subtotals

CONFIRMED_CONFIDENCE = 0.99
UNCONFIRMED_CONFIDENCE = 0.9
# Each is below CONFIDENCE_THRESHOLD, and several multiply.
REASON_FACTORS: dict[ConfirmationReason, float] = {
    "unreadable_amount": 0.1,
    "subtotal_mismatch": 0.4,
    "conflicting_values": 0.4,
    "forecast": 0.4,
    "ambiguous_column": 0.6,
    "assumed_unit": 0.7,
    "parent_company": 0.7,
    "fallback_label": 0.7,
    "inexact_label": 0.7,
    "unconfirmed_ocr": 0.75,
}
LOSS_LABEL_PATTERN = re.compile("亏损|loss|deficit")
CENT = Decimal("0.01")


def create_line_items(
    statement: PrintedStatement,
    default_multiplier: int,
    shared_reasons: set[ConfirmationReason],
) -> Iterator[RecognizedItem]:
    """default_multiplier applies to rows without a unit, and shared_reasons to every item."""
    checks = check_subtotals(statement)
    cost_row = statement.find_row("cost_of_sales")
    has_negative_costs = cost_row is not None and _is_negative(cost_row)
    for code, account in ACCOUNTS.items():
        candidates = statement.find_rows(code) if account.statement == statement.kind else []
        if not candidates:
            continue
        match, row = candidates[0]
        # English statements print interest among other income, whatever the sign of their costs.
        is_reversed = has_negative_costs or (row.label.isascii() and _is_negative(row))
        sign = -1 if account.is_cost and is_reversed else 1
        value, prior_value = (
            None if amount is None else (amount * sign).quantize(CENT) + 0
            for amount in (row.get_value(column, default_multiplier) for column in (CURRENT, PRIOR))
        )
        is_negative_cost = account.is_cost and min(value or 0, prior_value or 0) < 0
        if is_negative_cost and match.reason == "fallback_label":
            # Net finance income says nothing about the interest paid.
            continue
        reasons = shared_reasons | set(_list_reasons(candidates, statement, checks))
        if is_negative_cost:
            reasons.add("conflicting_values")
        yield RecognizedItem(
            code=code,
            value=value,
            prior_value=prior_value,
            confidence=_compute_confidence(row, reasons, (row, CURRENT) in checks.confirmed),
            source_text="  ".join(
                [row.label, *(item.text.strip() for item in row.amounts if item)]
            ),
            reasons=sort_reasons(reasons),
        )


def sort_reasons(reasons: set[ConfirmationReason]) -> tuple[ConfirmationReason, ...]:
    """Return the most severe reason first."""
    return tuple(reason for reason in REASON_FACTORS if reason in reasons)


def _is_negative(row: StatementRow) -> bool:
    return (row.get_value(CURRENT) or row.get_value(PRIOR) or 0) < 0


def _list_reasons(
    candidates: list[tuple[LabelMatch, StatementRow]],
    statement: PrintedStatement,
    checks: SubtotalResults,
) -> Iterator[ConfirmationReason]:
    match, row = candidates[0]
    yield from row.reasons
    if match.reason:
        yield match.reason
    if not row.multiplier and not all(amount.multiplier for amount in row.amounts if amount):
        yield "assumed_unit"
    if row in checks.contradicted:
        yield "subtotal_mismatch"
    # A loss may be printed without its sign.
    if LOSS_LABEL_PATTERN.search(normalize_label(row.label)) and not _is_negative(row):
        yield "fallback_label"
    if any(
        other_match.rank == match.rank and other.get_value(column) != row.get_value(column)
        for other_match, other in candidates[1:]
        for column in (CURRENT, PRIOR)
    ):
        yield "conflicting_values"
    # A blank cell needs confirming too, since OCR may have missed its amount.
    columns = [
        column
        for column in (CURRENT, PRIOR)
        if any(item.amounts[column] for item in statement.rows)
    ]
    if row.ocr_confidence is not None and any(
        (row, column) not in checks.confirmed for column in columns
    ):
        yield "unconfirmed_ocr"


def _compute_confidence(
    row: StatementRow, reasons: set[ConfirmationReason], is_confirmed: bool
) -> float:
    confidence = CONFIRMED_CONFIDENCE if is_confirmed else UNCONFIRMED_CONFIDENCE
    confidence *= 1 if row.ocr_confidence is None else row.ocr_confidence
    for reason in reasons:
        confidence *= REASON_FACTORS[reason]
    return round(confidence if reasons else max(confidence, CONFIDENCE_THRESHOLD), 2)
