"""Runs SELECT statements that are assembled as text, with bound values and a timeout."""

from typing import Any

import sqlalchemy as sa

MYSQL_TIMEOUT_ERROR = 3024
MARIADB_TIMEOUT_ERROR = 1969


class StatementTimeoutError(Exception):
    """The server stopped a statement. The transaction remains usable."""


class StatementRunner:
    def __init__(self, connection: sa.Connection, timeout_seconds: float) -> None:
        self._connection = connection
        self._values: dict[str, object] = {}
        if getattr(connection.dialect, "is_mariadb", False):
            self._prefix = f"SET STATEMENT max_statement_time = {timeout_seconds} FOR SELECT"
        else:
            self._prefix = f"SELECT /*+ MAX_EXECUTION_TIME({round(timeout_seconds * 1000)}) */"

    def bind_value(self, value: object) -> str:
        """Return value's placeholder. A list becomes the right side of IN."""
        name = f"value_{len(self._values)}"
        self._values[name] = value
        return f"%({name})s"

    def select_rows(self, selection: str) -> list[tuple[Any, ...]]:
        """Run the statement whose text after the keyword SELECT is selection."""
        # The driver escapes every value that it is given, whether the statement uses it or not.
        values = {name: value for name, value in self._values.items() if f"({name})" in selection}
        try:
            rows = self._connection.exec_driver_sql(f"{self._prefix} {selection}", values)
        except sa.exc.OperationalError as error:
            if error.orig and error.orig.args[0] in (MYSQL_TIMEOUT_ERROR, MARIADB_TIMEOUT_ERROR):
                raise StatementTimeoutError("A statement exceeded timeout_seconds") from error
            raise
        return list(map(tuple, rows))
