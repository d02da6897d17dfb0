"""Matching of a sheet's header to a dimension and its fields."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache
from itertools import islice
from pathlib import Path
from typing import Any, NamedTuple

import yaml

from diligo.companies.catalogue import Dimension
from diligo.companies.normalization import normalize_text
from diligo.parsing.numbers import is_unit
from diligo.parsing.tables import Row, Sheet
from diligo.parsing.text import fold_width
from diligo.registry.errors import ImportRefusedError
from diligo.registry.options import REGISTRATION_DIMENSION, get_imported_dimensions

ALIASES_PATH = Path(__file__).parent / "header_aliases.yaml"
MAX_HEADER_ROW_COUNT = 30
COMPANY_KEYS = frozenset({"credit_code", "organization_code", "stock_code", "name"})

HEADER_UNIT_PATTERN = re.compile(r"(.+?)\s*[(\[/](.+?)[)\]]?")
# A title row such as 单位：万元 gives the unit of every amount below it.
SHEET_UNIT_PATTERN = re.compile(r"单位\s*:\s*([^\s,;)]+)")


class Column(NamedTuple):
    position: int
    unit: str


@dataclass(frozen=True)
class Layout:
    """The meaning of a sheet's columns."""

    dimension: Dimension
    header: Row
    columns: dict[str, Column]
    unknown_headers: list[str]
    is_spreadsheet: bool = False

    @property
    def field_count(self) -> int:
        return len(self.columns.keys() - COMPANY_KEYS)


def find_layout(sheet: Sheet, dimension_key: str | None) -> Layout:
    """Find the header below any title rows. dimension_key None lets the header decide."""
    dimensions = get_imported_dimensions()
    candidates = [dimensions[dimension_key]] if dimension_key else list(dimensions.values())
    sheet_unit = ""
    for row in islice(sheet.read_rows(), MAX_HEADER_ROW_COUNT):
        layouts = [match_header(row, dimension, sheet_unit) for dimension in candidates]
        layouts = [layout for layout in layouts if _is_usable(layout)]
        if layouts:
            layout = layouts[0] if dimension_key else _choose_layout(sheet.name, layouts)
            _check_repeated_headers(sheet.name, layout)
            return replace(layout, is_spreadsheet=sheet.is_spreadsheet)
        match = SHEET_UNIT_PATTERN.search(fold_width(" ".join(row.cells)))
        if match and is_unit(match[1]):
            sheet_unit = match[1]
    raise ImportRefusedError(
        f"{sheet.name} has no header in its first {MAX_HEADER_ROW_COUNT} rows: expected a column "
        "for the company (credit_code or name) and the identity or title fields of "
        f"{dimension_key or 'a dimension'}"
    )


def match_header(header: Row, dimension: Dimension, sheet_unit: str = "") -> Layout:
    aliases = _get_aliases(dimension.key)
    matches = []
    for position, (name, unit) in enumerate(map(_split_header, header.cells)):
        if name in aliases:
            priority, key = aliases[name]
            is_money = key in dimension.fields and dimension.fields[key].type == "money"
            matches.append((priority, key, Column(position, unit or sheet_unit * is_money)))
    columns: dict[str, Column] = {}
    for _, key, column in sorted(matches):
        columns.setdefault(key, column)
    positions = {column.position for column in columns.values()}
    unknown_headers = [
        cell.strip()
        for position, cell in enumerate(header.cells)
        if position not in positions and cell.strip()
    ]
    return Layout(dimension, header, columns, unknown_headers)


def _is_usable(layout: Layout) -> bool:
    keys = layout.columns.keys()
    dimension = layout.dimension
    if dimension.key == REGISTRATION_DIMENSION:
        return len(keys) > 1 and bool(keys & COMPANY_KEYS)
    record_keys = {dimension.title_field, *dimension.identity_fields}
    return len(keys) > 1 and bool(keys & COMPANY_KEYS) and bool(keys & record_keys)


def _choose_layout(sheet_name: str, layouts: Sequence[Layout]) -> Layout:
    """Return the one layout that explains the header best, and never guess between two."""
    max_field_count = max(layout.field_count for layout in layouts)
    best_layouts = [layout for layout in layouts if layout.field_count == max_field_count]
    if len(best_layouts) > 1:
        best_layouts = [
            layout
            for layout in best_layouts
            if layout.columns.keys() >= layout.dimension.fields.keys()
        ] or best_layouts
    layout = best_layouts[0]
    is_registration = layout.dimension.key == REGISTRATION_DIMENSION
    # Lists of cases often carry the representative and the province too.
    if is_registration and any("case_number" in other.columns for other in layouts):
        best_layouts = list(layouts)
    known_count = layout.field_count if is_registration else len(layout.columns)
    if len(best_layouts) > 1 or known_count < len(layout.unknown_headers):
        keys = ", ".join(candidate.dimension.key for candidate in best_layouts)
        raise ImportRefusedError(
            f"the header of {sheet_name} does not determine its dimension (closest: {keys}); "
            "pass --dimension"
        )
    return layout


def _check_repeated_headers(sheet_name: str, layout: Layout) -> None:
    for column in layout.columns.values():
        header = layout.header.cells[column.position].strip()
        if header in layout.unknown_headers:
            raise ImportRefusedError(f"{sheet_name} has two columns named {header!r}; rename one")


@cache
def _split_header(header: str) -> tuple[str, str]:
    """Return the normalized name and the unit of a header such as 注册资本(万元)."""
    match = HEADER_UNIT_PATTERN.fullmatch(fold_width(header))
    if match and is_unit(match[2]):
        return normalize_text(match[1]), match[2]
    return normalize_text(header), ""


@cache
def _get_aliases(dimension_key: str) -> dict[str, tuple[int, str]]:
    """Return the priority and the key of each normalized header. An earlier group wins."""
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
    aliases: dict[str, tuple[int, str]] = {}
    for group in groups:
        for key, headers in group.items():
            for header in (key, *headers):
                aliases.setdefault(_split_header(header)[0], (len(aliases), key))
    return aliases


@cache
def _load_alias_data() -> Any:
    return yaml.safe_load(ALIASES_PATH.read_bytes())
