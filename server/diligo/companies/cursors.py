"""Opaque keyset cursors."""

import base64
from typing import Any, TypeVar

from pydantic import TypeAdapter

from diligo.errors import InvalidInputError

PositionT = TypeVar("PositionT", bound=tuple[Any, ...])


def encode_cursor(adapter: TypeAdapter[PositionT], position: PositionT) -> str:
    return base64.urlsafe_b64encode(adapter.dump_json(position)).decode()


def decode_cursor(adapter: TypeAdapter[PositionT], cursor: str) -> PositionT:
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor), strict=True)
    except ValueError as error:
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor value of this list"
        ) from error
