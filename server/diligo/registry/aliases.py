"""The headers by which a source may name each key of a dimension."""

import re
from functools import cache, lru_cache
from pathlib import Path
from typing import Any

import yaml

from diligo.companies.normalization import normalize_text
from diligo.parsing.numbers import is_unit
from diligo.parsing.text import fold_width
from diligo.registry.layouts import CURRENCY_KEY, CURRENCY_SUFFIX
from diligo.registry.options import get_imported_dimensions

ALIASES_PATH = Path(__file__).parent / "header_aliases.yaml"
DIMENSION_ALIASES_DIRECTORY = Path(__file__).parent / "dimension_aliases"

HEADER_UNIT_PATTERNS = (
    re.compile(r"(.+?)\s*[(\[/【](.+?)[)\]】]?"),
    re.compile(r"(.+?)[\s_,-]*(%|[百千万亿]*(?:美元|港元|元|人民币|元人民币)|[万亿]股?)"),
)


def split_unit(header: str) -> tuple[str, str]:
    """Return the name and the unit of a header such as 注册资本(万元)."""
    folded_header = " ".join(fold_width(header).split())
    for pattern in HEADER_UNIT_PATTERNS:
        match = pattern.fullmatch(folded_header)
        if match and is_unit(match[2]):
            return match[1], match[2]
    return header, ""


@lru_cache(maxsize=4096)
def split_header(header: str) -> tuple[str, str]:
    """Return the header's normalized name, and its unit."""
    name, unit = split_unit(header)
    return normalize_text(name), unit


@cache
def get_headers(dimension_key: str) -> list[tuple[str, str]]:
    """Return each accepted header with its key, in order of priority."""
    fields = get_imported_dimensions()[dimension_key].fields
    data = _load_alias_data()
    groups = [
        {key: [field.zh] for key, field in fields.items()},
        data["dimensions"].get(dimension_key, {}),
        data["attributes"].get(dimension_key, {}),
        data["company"],
        {key: headers for key, headers in data["fields"].items() if key in fields},
        {key: [field.en] for key, field in fields.items()},
    ]
    headers = [(header, key) for group in groups for key in group for header in (key, *group[key])]
    money_keys = {key for key, field in fields.items() if field.type == "money"}
    if money_keys:
        headers += [
            (f"{header}_{suffix}", key + CURRENCY_SUFFIX)
            for header, key in headers
            if key in money_keys
            for suffix in data["currency"]
        ]
        headers += [(header, CURRENCY_KEY) for header in data["currency"]]
    return headers


@cache
def get_aliases(dimension_key: str) -> dict[str, tuple[int, str]]:
    """Return the priority and the key of each normalized header."""
    aliases: dict[str, tuple[int, str]] = {}
    for header, key in get_headers(dimension_key):
        aliases.setdefault(split_header(header)[0], (len(aliases), key))
    return aliases


def is_known_header(header: str) -> bool:
    """Return whether the header is customary, or names a key of any dimension."""
    name = split_header(header)[0]
    return is_customary_header(header) or any(
        name in get_aliases(key) for key in get_imported_dimensions()
    )


def is_customary_header(header: str) -> bool:
    """Return whether exports usually carry this column beside the fields that are imported."""
    return split_header(header)[0] in _get_customary_headers()


@cache
def _get_customary_headers() -> frozenset[str]:
    return frozenset(split_header(header)[0] for header in _load_alias_data()["customary"])


@cache
def _load_alias_data() -> Any:
    data = yaml.load(ALIASES_PATH.read_bytes(), yaml.CSafeLoader) | {"dimensions": {}}
    for path in sorted(DIMENSION_ALIASES_DIRECTORY.glob("*.yaml")):
        data["dimensions"] |= yaml.load(path.read_bytes(), yaml.CSafeLoader)
    return data
