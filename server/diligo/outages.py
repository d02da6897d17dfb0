"""Failures of the database or the storage directory, after which the same work can succeed."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

from pymysql.constants.CR import CR_CONN_HOST_ERROR
from sqlalchemy import exc
from sqlmodel import Session
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

from diligo.adapters.storage import StorageError
from diligo.context import Context
from diligo.database import describe_database_error

# exc.TimeoutError is raised when the connection pool stays exhausted.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
OUTAGE_ERRORS = (*DATABASE_OUTAGE_ERRORS, StorageError)
RECONNECT_INTERVAL_SECONDS = 1
RECONNECT_TIMEOUT_SECONDS = 120

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


def describe_outage(error: Exception) -> str:
    """Return a description of one of OUTAGE_ERRORS that holds no user's data."""
    if isinstance(error, exc.DBAPIError):
        return describe_database_error(error)
    if isinstance(error, exc.TimeoutError):
        return "The pool has no free database connection"
    return str(error)


@contextmanager
def log_task_errors(context: Context, task_name: str) -> Iterator[None]:
    """Log and suppress a background task's error. An outage takes one line, without a stack."""
    try:
        with _record_connection_failure(context):
            yield
    except OUTAGE_ERRORS as error:
        logger.error("Task %s failed: %s", task_name, describe_outage(error))
    except Exception:
        logger.exception("Task %s failed", task_name)


@retry(
    retry=retry_if_exception_type(DATABASE_OUTAGE_ERRORS),
    wait=wait_fixed(RECONNECT_INTERVAL_SECONDS),
    stop=stop_after_delay(RECONNECT_TIMEOUT_SECONDS),
    reraise=True,
)
def commit_with_reconnect(context: Context, write_rows: Callable[[Session], ResultT]) -> ResultT:
    """Call write_rows and commit. During a database outage, repeat both in a new session.

    write_rows must be idempotent, because a commit can succeed and its reply be lost.
    """
    with _record_connection_failure(context), context.open_session() as session:
        result = write_rows(session)
        session.commit()
    return result


@contextmanager
def _record_connection_failure(context: Context) -> Iterator[None]:
    try:
        yield
    except exc.OperationalError as error:
        if error.orig is not None and error.orig.args[:1] == (CR_CONN_HOST_ERROR,):
            context.database_status.unreachable_at = context.adapters.clock.get_time()
        raise
