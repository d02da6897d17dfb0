"""Reader of JSON Lines. The keys of all objects form the header, and nested keys are dotted."""

import json
from collections.abc import Callable, Iterator
from contextlib import suppress
from decimal import Decimal
from functools import partial
from typing import Any

from diligo.parsing.errors import UnreadableFileError
from diligo.parsing.sheets import Row, Sheet

MAX_KEY_COUNT = 2000
MAX_EXPONENT = 30
LIST_SEPARATOR = "、"

_decoder = json.JSONDecoder(parse_float=Decimal, parse_int=str, parse_constant=str)


def open_json_lines(name: str, read_lines: Callable[[], Iterator[str]]) -> Sheet:
    """Read the file once for its keys, since an object may omit those without a value."""
    keys: dict[str, str] = {}
    for line in read_lines():
        with suppress(ValueError):
            keys |= _parse_line(line)
        if len(keys) > MAX_KEY_COUNT:
            raise UnreadableFileError(f"{name} has more than {MAX_KEY_COUNT} distinct keys")
    if not keys:
        raise UnreadableFileError(f"{name} is not JSON Lines; write one whole object per line")
    return Sheet(name, partial(_read_rows, read_lines, list(keys)))


def _read_rows(read_lines: Callable[[], Iterator[str]], keys: list[str]) -> Iterator[Row]:
    yield Row(0, keys)
    for line_number, line in enumerate(read_lines(), start=1):
        if not line.strip():
            continue
        try:
            cells = _parse_line(line)
        except ValueError as error:
            yield Row(line_number, [line.strip()], f"the line is not a JSON object: {error}")
        else:
            yield Row(line_number, [cells.get(key, "") for key in keys])


def _parse_line(line: str) -> dict[str, str]:
    try:
        value = _decoder.decode(line.removeprefix("\ufeff"))
        if not isinstance(value, dict):
            raise ValueError("expected {...}")
        cells = dict(_flatten_object(value, ""))
    except RecursionError as error:
        raise ValueError("it is nested too deeply") from error
    if "\\u" in line:
        # An escape can spell half of a surrogate pair, which no database stores.
        "".join([*cells, *cells.values()]).encode()
    return cells


def _flatten_object(values: dict[str, Any], prefix: str) -> Iterator[tuple[str, str]]:
    for key, value in values.items():
        if not isinstance(value, dict):
            yield prefix + key, _format_value(value)
        elif value.keys() == {"amount", "currency"}:
            amount, currency = _format_value(value["amount"]), _format_value(value["currency"])
            yield prefix + key, amount and f"{amount} {currency}"
        else:
            yield from _flatten_object(value, f"{prefix}{key}.")


def _format_value(value: Any) -> str:
    if isinstance(value, str):
        return value
    if value is None:
        return ""
    if isinstance(value, Decimal):
        return f"{value:f}" if abs(value.adjusted()) <= MAX_EXPONENT else str(value)
    if isinstance(value, list):
        return LIST_SEPARATOR.join(filter(None, map(_format_value, value)))
    return json.dumps(value, ensure_ascii=False, default=str)
