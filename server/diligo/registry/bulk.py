"""Multi-row statements that bypass SQLAlchemy's per-value processing, which doubles their cost."""

import json
from collections.abc import Collection, Iterable, Sequence
from functools import cache
from operator import itemgetter
from typing import Any

import sqlalchemy as sa
from sqlmodel import SQLModel

from diligo.database import Table

TableRow = dict[str, Any]

_json_encoder = json.JSONEncoder(ensure_ascii=False, separators=(",", ":"), check_circular=False)


def upsert_rows(connection: sa.Connection, table: type[Table], rows: Sequence[TableRow]) -> None:
    """Insert rows, or replace those with the same key. All rows have the same columns."""
    if not rows:
        return
    keys = tuple(rows[0])
    definition = SQLModel.metadata.tables[str(table.__tablename__)]
    columns: list[Iterable[Any]] = [map(itemgetter(key), rows) for key in keys]
    for index, key in enumerate(keys):
        column_type = definition.columns[key].type
        if isinstance(column_type, sa.JSON):
            columns[index] = map(_json_encoder.encode, columns[index])
        elif isinstance(column_type, sa.Date):
            columns[index] = map(_format_date, columns[index])
        elif convert := column_type.bind_processor(connection.dialect):
            columns[index] = map(convert, columns[index])
    connection.exec_driver_sql(_build_upsert(definition, keys), list(zip(*columns, strict=True)))


def delete_rows(
    connection: sa.Connection, table: type[Table], keys: Collection[tuple[object, ...]]
) -> None:
    if keys:
        primary_key = sa.tuple_(*sa.inspect(table).primary_key)
        connection.execute(sa.delete(table).where(primary_key.in_(keys)))


def match_ids(column: Any, ids: Iterable[int]) -> sa.ColumnElement[bool]:
    """Return `column IN (ids)` without a bound parameter per id. ids must not be empty."""
    id_list = ",".join(f"{value:d}" for value in ids)
    condition: sa.ColumnElement[bool] = column.bool_op("IN")(sa.literal_column(f"({id_list})"))
    return condition


def _format_date(value: Any) -> str | None:
    return value.isoformat() if value else None


@cache
def _build_upsert(table: sa.Table, keys: tuple[str, ...]) -> str:
    columns = ", ".join(f"`{key}`" for key in keys)
    placeholders = ",".join(["%s"] * len(keys))
    updates = ", ".join(f"`{key}` = VALUES(`{key}`)" for key in keys)
    return (
        f"INSERT INTO `{table.name}` ({columns}) VALUES ({placeholders}) "
        f"ON DUPLICATE KEY UPDATE {updates}"
    )
