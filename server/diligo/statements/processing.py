"""A statement's background step: recognize its files and store the line items."""

import re
from collections.abc import Callable
from dataclasses import asdict
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement
from sqlmodel import Session

from diligo.adapters.isolated_runner import TaskLimits
from diligo.context import Context
from diligo.jobs import MAX_EXPIRED_LEASE_COUNT, claim_job, log_job_error
from diligo.notifications.events import lock_announced_job, publish_event
from diligo.notifications.models import EventTopic
from diligo.statements.models import MAX_TEXT_LENGTH, LineItem, RecognizedLineItem, Statement
from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.recognizer import recognize_files
from diligo.statements.recognition.results import Recognition, RecognizedItem
from diligo.statements.schemas import (
    MAX_AMOUNT,
    PERIOD_PATTERN,
    FailureCode,
    StatementState,
    round_amount,
)

RECOGNITION_LIMITS = TaskLimits(timeout_seconds=60, memory_bytes=2 * 1024**3)
LEASE_DURATION = timedelta(seconds=RECOGNITION_LIMITS.timeout_seconds + 30)
# Each child imports the main script again, which is free once diligo.cli is loaded.
PRELOADED_MODULES = (
    "diligo.cli",
    "diligo.statements.recognition.recognizer",
    "diligo.statements.recognition.spreadsheet_reader",
    "diligo.statements.recognition.pdf_reader",
    "diligo.statements.recognition.image_reader",
    "diligo.statements.recognition.ocr.page",
)

PERIOD_SUFFIXES = {3: "Q1", 6: "H1", 9: "Q3", 12: "FY"}


def recognize_next_statement(context: Context, *conditions: ColumnElement[bool]) -> bool:
    """Recognize one claimable statement that meets conditions. Return False if there is none."""
    with context.open_session() as session:
        now = context.adapters.clock.get_time()
        statement = claim_job(session, Statement, now, LEASE_DURATION, *conditions)
        if statement is None:
            return False
        statement.state = StatementState.RECOGNISING
        session.commit()

    if statement.has_exhausted_leases:
        detail = f"The lease expired {MAX_EXPIRED_LEASE_COUNT} times"
        _record_failure(context, statement, "recognition_failed", detail)
        return True
    try:
        paths = [context.adapters.storage.get_path(key) for key in statement.file_keys]
        result = context.adapters.isolated_runner.run_task(
            RECOGNITION_LIMITS, recognize_files, paths
        )
        _finish_job(context, statement, lambda session, row: _store_result(session, row, result))
    except Exception as error:
        code, detail = _describe_error(error)
        if _record_failure(context, statement, code, detail) and code == "recognition_failed":
            log_job_error(statement, error)
    return True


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


def _describe_error(error: Exception) -> tuple[FailureCode, str]:
    if isinstance(error, RecognitionError):
        return error.code, error.detail
    if isinstance(error, TimeoutError):
        seconds = RECOGNITION_LIMITS.timeout_seconds
        return "recognition_timeout", f"Recognition exceeded the limit of {seconds} s"
    if isinstance(error, MemoryError):
        megabytes = RECOGNITION_LIMITS.memory_bytes // 1024**2
        return "recognition_out_of_memory", f"Recognition exceeded the limit of {megabytes} MB"
    return "recognition_failed", f"Recognition raised {type(error).__name__}"


def _store_result(session: Session, statement: Statement, result: Recognition) -> None:
    statement.state = StatementState.REVIEW
    statement.period = format_period(result.period_end, _get_period_months(result))
    statement.unit = result.unit_multiplier
    statement.is_unit_assumed = result.is_unit_assumed
    statement.currency = result.currency
    statement.excluded_files = [asdict(file) for file in result.excluded_files]
    for position, item in enumerate(result.line_items):
        row = _build_recognized_row(statement.id, item)
        session.add_all([row, LineItem(**row.model_dump(), position=position)])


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


def _record_failure(
    context: Context, claimed_statement: Statement, code: FailureCode, detail: str
) -> bool:
    def store_failure(_session: Session, statement: Statement) -> None:
        statement.state = StatementState.FAILED
        statement.error_code = code
        statement.error_detail = detail[:MAX_TEXT_LENGTH]

    return _finish_job(context, claimed_statement, store_failure)


def _finish_job(
    context: Context, claimed_statement: Statement, store: Callable[[Session, Statement], None]
) -> bool:
    """Return False if the statement was deleted or claimed by another process."""
    with context.open_session() as session:
        statement = lock_announced_job(session, claimed_statement, claimed_statement.user_id)
        if statement is None:
            return False
        store(session, statement)
        statement.updated_at = context.adapters.clock.get_time()
        statement.finish_work()
        publish_event(session, EventTopic.STATEMENTS, [statement.user_id])
        session.commit()
    return True
