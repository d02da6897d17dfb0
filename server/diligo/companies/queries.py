"""Runs driver-level SQL, which has none of SQLAlchemy's cost per statement and per list item."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar

from pydantic import AfterValidator, TypeAdapter
from sqlmodel import Session

RowT = TypeVar("RowT")
# The type of a DATETIME column in a JSON row.
UtcDatetime = Annotated[datetime, AfterValidator(lambda value: value.replace(tzinfo=UTC))]


def build_json_array(*json_values: str) -> str:
    """Return SQL for a JSON array as text, which MySQL builds twice as fast as JSON_ARRAY.

    Each of json_values is SQL for JSON text: a NOT NULL integer, a nested array or a quote_json.
    """
    return f"CONCAT('[', CONCAT_WS(',', {', '.join(json_values)}), ']')"


def quote_json(text_expression: str) -> str:
    return f"IFNULL(JSON_QUOTE({text_expression}), 'null')"


def fetch_rows(session: Session, statement: str, **parameters: Any) -> Sequence[Any]:
    return session.connection().exec_driver_sql(statement, parameters).all()


def fetch_json_rows(
    session: Session, adapter: TypeAdapter[list[RowT]], statement: str, **parameters: Any
) -> list[RowT]:
    """Run a statement whose only column is a JSON array of a row's values.

    PyMySQL decodes each column in Python, and pydantic does not. A GROUP_CONCAT of such arrays is
    faster still, for rows that need no ORDER BY or LIMIT.
    """
    texts = [text for (text,) in fetch_rows(session, statement, **parameters) if text]
    return adapter.validate_json(f"[{','.join(texts)}]")
