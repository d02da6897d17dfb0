"""Logging to stderr, without users' data."""

import logging
import traceback
from types import TracebackType

from sqlalchemy.exc import DBAPIError

from diligo.database import describe_database_error

ExceptionInfo = tuple[type[BaseException], BaseException, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Prints an exception's stack and type. Its message can quote a query or an address."""

    def formatException(self, ei: ExceptionInfo | tuple[None, None, None]) -> str:  # noqa: N802
        chain: list[BaseException] = []
        error = ei[1]
        while error is not None and error not in chain:
            chain.append(error)
            error = error.__cause__ or error.__context__
        return "\nCaused by:\n".join(map(_format_error, chain))


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s: %(message)s"))
    # At INFO, uvicorn logs WebSocket paths and httpx logs URLs.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("diligo").setLevel(logging.INFO)
    # APScheduler warns whenever a job outlasts its interval.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # starlette-admin's warnings and errors quote form input and URLs.
    logging.getLogger("starlette_admin").setLevel(logging.CRITICAL)


def _format_error(error: BaseException) -> str:
    summary = type(error).__qualname__
    if isinstance(error, DBAPIError):
        summary += f": {describe_database_error(error)}"
    elif isinstance(error, OSError) and error.strerror:
        summary += f": {error.strerror}"
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"Traceback (most recent call last):\n{stack}{summary}"
