"""Multi-row statements without a bound parameter per value.

The driver escapes each value in Python, which costs as much as the insert itself. These statements
send all rows as one JSON document, which the server unpacks with JSON_TABLE.
"""

import json
from collections.abc import Collection, Iterable, Sequence
from datetime import UTC, datetime
from functools import cache
from operator import itemgetter
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects import mysql
from sqlmodel import SQLModel

from diligo.database import Table

TableRow = dict[str, Any]

# Below max_allowed_packet, which is 16 MB by default on MariaDB, even in hexadecimal.
MAX_DOCUMENT_BYTES = 4_000_000


def insert_values(
    connection: sa.Connection,
    table: type[Table],
    keys: tuple[str, ...],
    rows: Sequence[Sequence[Any]],
    on_duplicate: str = "",
) -> None:
    """Insert rows of values in the order of keys. on_duplicate is SQL that assigns columns."""
    if not rows:
        return
    document = json.dumps(
        rows, ensure_ascii=False, check_circular=False, separators=(",", ":"), default=_format_value
    ).encode()
    if len(document) > MAX_DOCUMENT_BYTES and len(rows) > 1:
        for half in (rows[: len(rows) // 2], rows[len(rows) // 2 :]):
            insert_values(connection, table, keys, half, on_duplicate)
    else:
        connection.exec_driver_sql(_build_insert(table, keys, on_duplicate), (document,))


def insert_rows(
    connection: sa.Connection,
    table: type[Table],
    rows: Sequence[TableRow],
    *,
    replace: bool = False,
) -> None:
    """Insert rows that have the same keys. With replace, a row overwrites one with its key."""
    if rows:
        keys = tuple(rows[0])
        updates = ", ".join(f"`{key}` = VALUES(`{key}`)" for key in keys) if replace else ""
        insert_values(connection, table, keys, list(map(itemgetter(*keys), rows)), updates)


def delete_rows(
    connection: sa.Connection, table: type[Table], keys: Collection[tuple[object, ...]]
) -> None:
    if keys:
        primary_key = sa.tuple_(*sa.inspect(table).primary_key)
        connection.execute(sa.delete(table).where(primary_key.in_(keys)))


def match_ids(column: Any, ids: Iterable[int]) -> sa.ColumnElement[bool]:
    """Return `column IN (ids)`. ids must not be empty."""
    id_list = ",".join(f"{value:d}" for value in ids)
    condition: sa.ColumnElement[bool] = column.bool_op("IN")(sa.literal_column(f"({id_list})"))
    return condition


def _format_value(value: object) -> str:
    """Return a date, a time or a decimal number as MySQL reads it."""
    if isinstance(value, datetime):
        return str(value.astimezone(UTC).replace(tzinfo=None))
    return str(value)


@cache
def _build_insert(table: type[Table], keys: tuple[str, ...], on_duplicate: str) -> str:
    definition = SQLModel.metadata.tables[str(table.__tablename__)]
    paths = ", ".join(
        f"v{index} {_get_unpacked_type(definition.columns[key])} PATH '$[{index}]' ERROR ON ERROR"
        for index, key in enumerate(keys)
    )
    return (
        f"INSERT INTO `{definition.name}` ({', '.join(f'`{key}`' for key in keys)}) "
        f"SELECT * FROM JSON_TABLE(CONVERT(%s USING utf8mb4), '$[*]' COLUMNS ({paths})) AS batch"
        + (f" ON DUPLICATE KEY UPDATE {on_duplicate}" if on_duplicate else "")
    )


def _get_unpacked_type(column: sa.Column[Any]) -> str:
    if isinstance(column.type, sa.Text):
        return "LONGTEXT CHARACTER SET utf8mb4"
    if length := getattr(column.type, "length", None):
        # JSON_TABLE may truncate silently. One more character makes the insert refuse the value.
        return f"VARCHAR({length + 1}) CHARACTER SET utf8mb4"
    return column.type.compile(mysql.dialect())
