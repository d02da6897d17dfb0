"""A server-side statement timeout, on MySQL and MariaDB."""

from collections.abc import Iterator
from contextlib import contextmanager

import sqlalchemy as sa

MYSQL_TIMEOUT_ERROR = 3024
MARIADB_TIMEOUT_ERROR = 1969


class StatementTimeoutError(Exception):
    """The server stopped a statement. The transaction remains usable."""


@contextmanager
def limit_statement_time(connection: sa.Connection, timeout_seconds: float) -> Iterator[None]:
    """Raise StatementTimeoutError if a SELECT in the block runs for over timeout_seconds."""
    if getattr(connection.dialect, "is_mariadb", False):
        variable, value = "max_statement_time", timeout_seconds
    else:
        variable, value = "max_execution_time", round(timeout_seconds * 1000)
    connection.exec_driver_sql(f"SET SESSION {variable} = {value}")
    try:
        yield
    except sa.exc.OperationalError as error:
        if error.orig and error.orig.args[0] in (MYSQL_TIMEOUT_ERROR, MARIADB_TIMEOUT_ERROR):
            raise StatementTimeoutError(f"A statement exceeded {timeout_seconds} s") from error
        raise
    finally:
        if not connection.invalidated:
            connection.exec_driver_sql(f"SET SESSION {variable} = DEFAULT")
