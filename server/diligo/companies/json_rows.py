"""Fetches many rows as JSON: PyMySQL decodes each column in Python, and pydantic does not."""

from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlmodel import Session

RowT = TypeVar("RowT")


def fetch_json_rows(
    session: Session, adapter: TypeAdapter[list[RowT]], statement: str, **parameters: Any
) -> list[RowT]:
    """Run driver-level SQL whose only column is a JSON_ARRAY of a row's values.

    A GROUP_CONCAT of such arrays is faster still, for rows that need no ORDER BY or LIMIT.
    """
    texts = session.connection().exec_driver_sql(statement, parameters).scalars().all()
    return adapter.validate_json(f"[{','.join(filter(None, texts))}]")
