"""A statement's background step: recognize its files and store the line items."""

from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import Session

from diligo.adapters.isolated_runner import TaskLimits
from diligo.context import Context
from diligo.jobs import claim_job, log_job_error
from diligo.statements.models import MAX_TEXT_LENGTH, Statement
from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.recognizer import recognize_files
from diligo.statements.recognized_content import store_recognition
from diligo.statements.schemas import FailureCode, StatementState
from diligo.user_jobs import ExhaustedLeasesError, attempt_job, finish_job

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


def recognize_next_statement(context: Context, *conditions: ColumnElement[bool]) -> bool:
    """Recognize one claimable statement that meets conditions. Return False if there is none."""
    with context.open_session() as session:
        statement = claim_job(session, context, Statement, LEASE_DURATION, *conditions)
        if statement is None:
            return False
        statement.state = StatementState.RECOGNISING
        session.commit()
    attempt_job(context, statement, statement.created_at, _recognize_statement, _record_failure)
    return True


def _recognize_statement(context: Context, claimed_statement: Statement) -> None:
    adapters = context.adapters
    paths = [adapters.storage.get_path(key) for key in claimed_statement.file_keys]
    try:
        result = adapters.isolated_runner.run_task(RECOGNITION_LIMITS, recognize_files, paths)
    finally:
        # A reader reports a file that it cannot open as damaged. StorageError replaces that result.
        for key in claimed_statement.file_keys:
            adapters.storage.check_file(key)

    def store_result(session: Session, statement: Statement) -> None:
        store_recognition(session, statement, result)
        statement.state = StatementState.REVIEW
        statement.updated_at = adapters.clock.get_time()

    finish_job(context, claimed_statement, store_result)


def _record_failure(context: Context, claimed_statement: Statement, error: Exception) -> None:
    code, detail = _describe_error(error)

    def store_failure(_session: Session, statement: Statement) -> None:
        statement.state = StatementState.FAILED
        statement.error_code = code
        statement.error_detail = detail[:MAX_TEXT_LENGTH]
        statement.updated_at = context.adapters.clock.get_time()

    if finish_job(context, claimed_statement, store_failure) and code == "recognition_failed":
        log_job_error(claimed_statement, error)


def _describe_error(error: Exception) -> tuple[FailureCode, str]:
    if isinstance(error, RecognitionError):
        return error.code, error.detail
    if isinstance(error, TimeoutError):
        seconds = RECOGNITION_LIMITS.timeout_seconds
        return "recognition_timeout", f"Recognition exceeded the limit of {seconds} s"
    if isinstance(error, MemoryError):
        megabytes = RECOGNITION_LIMITS.memory_bytes // 1024**2
        return "recognition_out_of_memory", f"Recognition exceeded the limit of {megabytes} MB"
    if isinstance(error, ExhaustedLeasesError):
        return "recognition_failed", str(error)
    return "recognition_failed", f"Recognition raised {type(error).__name__}"
