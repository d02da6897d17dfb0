"""One message instead of a traceback, for the failures that an operator can correct."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from typer.core import TyperGroup


class CommandError(Exception):
    """A failure whose text tells the operator what to change."""


class ErrorReportingGroup(TyperGroup):
    def invoke(self, ctx: Any) -> Any:
        with exit_on_operator_error():
            return super().invoke(ctx)


@contextmanager
def exit_on_operator_error() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        if message := describe_operator_error(error):
            sys.exit(message)
        raise


def describe_operator_error(error: Exception) -> str | None:
    """Return the message for error, or None if error is not the operator's to correct."""
    # Imported here so that `diligo --help` loads neither.
    from pydantic import ValidationError
    from pymysql.constants.ER import NO_SUCH_TABLE
    from sqlalchemy.exc import DBAPIError, OperationalError

    if isinstance(error, CommandError):
        return str(error)
    if isinstance(error, ValidationError) and error.title.endswith("Settings"):
        lines = ["These environment variables are missing or invalid:"]
        for item in error.errors():
            problem = "not set" if item["type"] == "missing" else item["msg"]
            lines.append(
                f"  {str(item['loc'][0]).upper()}: {problem.removeprefix('Value error, ')}"
            )
        return "\n".join(lines)
    if isinstance(error, OperationalError):
        return f"The database at DATABASE_URL is not usable: {error.orig}"
    if isinstance(error, DBAPIError) and error.orig and error.orig.args[:1] == (NO_SUCH_TABLE,):
        return "The database at DATABASE_URL is not migrated. Run `diligo migrate`."
    return None
