"""Comparison and hashing of payloads, over normalized values only."""

import hashlib
import re
from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from diligo.companies.normalization import normalize_text

Payload = dict[str, Any]

# Punctuation that changes a value: a decimal point, and the sign of a rating such as AA-.
SIGNIFICANT_MARK_PATTERN = re.compile(r"(?<=\d)[.．](?=\d)|(?<=[A-Da-d])[-+－＋]$")


def compute_hash(*parts: object) -> str:
    """Return 32 hexadecimal digits."""
    return hashlib.blake2b("\x1f".join(map(str, parts)).encode(), digest_size=16).hexdigest()


def compute_fingerprint(payload: Mapping[str, Any]) -> str:
    return compute_hash(*(f"{key}={normalize_value(payload[key])}" for key in sorted(payload)))


def normalize_value(value: Any) -> str:
    if isinstance(value, str):
        return _normalize_string(value)
    if isinstance(value, dict):
        return f"{value['amount']} {value['currency']}"
    return str(value)


def find_conflicts(first: Mapping[str, Any], second: Mapping[str, Any]) -> list[str]:
    """Return the keys that have a value in both payloads, and not the same one."""
    return [
        key
        for key, value in first.items()
        if key in second
        and value != second[key]
        and normalize_value(value) != normalize_value(second[key])
    ]


def merge_payloads(stored: Payload, incoming: Payload, *, is_newer: bool) -> Payload:
    """Fill the stored payload's blanks. Only a newer payload replaces a value."""
    replaced_keys = find_conflicts(stored, incoming) if is_newer else []
    return incoming | stored | {key: incoming[key] for key in replaced_keys}


@lru_cache(maxsize=4096)
def _normalize_string(text: str) -> str:
    return normalize_text(SIGNIFICANT_MARK_PATTERN.sub(_spell_mark, text))


def _spell_mark(match: re.Match[str]) -> str:
    return {"+": "plus", "＋": "plus", "-": "minus", "－": "minus"}.get(match[0], "point")
