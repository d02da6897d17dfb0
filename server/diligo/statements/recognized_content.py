"""Stores a recognition's result as a statement's period, unit and line items."""

import re
from dataclasses import asdict
from datetime import date
from decimal import Decimal

from sqlmodel import Session

from diligo.statements.models import MAX_TEXT_LENGTH, LineItem, RecognizedLineItem, Statement
from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.statements.recognition.results import Recognition, RecognizedItem
from diligo.statements.schemas import MAX_AMOUNT, PERIOD_PATTERN, round_amount

PERIOD_SUFFIXES = {3: "Q1", 6: "H1", 9: "Q3", 12: "FY"}


def store_recognition(session: Session, statement: Statement, result: Recognition) -> None:
    statement.period = format_period(result.period_end, _get_period_months(result))
    statement.unit = result.unit_multiplier
    statement.is_unit_assumed = result.is_unit_assumed
    statement.currency = result.currency
    statement.excluded_files = [asdict(file) for file in result.excluded_files]
    for position, item in enumerate(result.line_items):
        row = _build_recognized_row(statement.id, item)
        session.add_all([row, LineItem(**row.model_dump(), position=position)])


def format_period(period_end: date | None, period_months: int | None) -> str | None:
    """Return None unless the flows run from January to period_end, so that the user sets it."""
    if period_end is None or period_months != period_end.month:
        return None
    suffix = PERIOD_SUFFIXES.get(period_end.month, f"M{period_end.month:02}")
    period = f"{period_end.year}{suffix}"
    return period if re.match(PERIOD_PATTERN, period) else None


def _get_period_months(result: Recognition) -> int | None:
    """A balance sheet alone has no flows, so its date decides the period."""
    has_flows = any(ACCOUNTS[item.code].kind == "flow" for item in result.line_items)
    return result.period_months if has_flows or not result.period_end else result.period_end.month


def _build_recognized_row(statement_id: str, item: RecognizedItem) -> RecognizedLineItem:
    row = RecognizedLineItem(
        statement_id=statement_id,
        code=item.code,
        label=ACCOUNTS[item.code].label["zh"],
        value=_to_storable_amount(item.value),
        prior_value=_to_storable_amount(item.prior_value),
        confidence=item.confidence,
        source_text=item.source_text[:MAX_TEXT_LENGTH],
        reasons=list(item.reasons),
    )
    if any(abs(amount) >= MAX_AMOUNT for amount in (item.value, item.prior_value) if amount):
        row.confidence = 0
        row.reasons = list(dict.fromkeys([*item.reasons, "unreadable_amount"]))
    return row


def _to_storable_amount(amount: Decimal | None) -> Decimal | None:
    return None if amount is None or abs(amount) >= MAX_AMOUNT else round_amount(amount)
