"""Finds a sheet's header below its title rows, and the dimensions that the sheet holds."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import replace
from itertools import islice

from diligo.parsing.errors import InvalidValueError
from diligo.parsing.numbers import (
    parse_percent,
)
from diligo.parsing.sheets import Row, Sheet
from diligo.registry.errors import ImportRefusedError
from diligo.registry.headers import SheetUnits, choose_layout, is_usable, match_header
from diligo.registry.layouts import Layout
from diligo.registry.mapped_layouts import describe_mismatch, match_mapping
from diligo.registry.mappings import SourceMapping, get_builtin_mappings
from diligo.registry.options import get_imported_dimensions
from diligo.registry.sheet_units import apply_unit_row, find_sheet_units
from diligo.registry.stacked_headers import flatten_header

MAX_HEADER_ROW_COUNT = 30
SCALE_SAMPLE_ROW_COUNT = 5000


def find_layouts(
    sheet: Sheet, dimension_key: str | None, mapping: SourceMapping | None
) -> list[Layout]:
    """Return one layout, or several if a mapping says so. Without a key, the header decides."""
    rows = list(islice(sheet.read_rows(), MAX_HEADER_ROW_COUNT))
    sheet_units: SheetUnits = {}
    if not rows:
        raise ImportRefusedError(f"{sheet.name} is empty")
    headers = [flatten_header(rows[index:]) for index in range(len(rows))]
    for row, header in zip(rows, headers, strict=True):
        sheet_units = {**sheet_units, **find_sheet_units(row, is_header=True)}
        if mapping:
            layouts = match_mapping(header, mapping, sheet_units)
        else:
            layouts = _match_known_headers(sheet.name, header, dimension_key, sheet_units)
        if layouts:
            next_row = next((item for item in rows if item.line_number > header.line_number), None)
            for layout in layouts:
                _check_repeated_headers(sheet.name, layout)
            layouts = [apply_unit_row(layout, next_row) for layout in layouts]
            return [_mark_unscaled_columns(sheet, layout) for layout in layouts]
        sheet_units = {**sheet_units, **find_sheet_units(row, is_header=False)}
    if mapping:
        raise ImportRefusedError(
            f"{sheet.name} fits no table of the mapping: {describe_mismatch(headers, mapping)}"
        )
    raise ImportRefusedError(
        f"{sheet.name} has no header in its first {MAX_HEADER_ROW_COUNT} rows: expected a column "
        "for the company (credit_code or name) and the identity or title fields of "
        f"{dimension_key or 'a dimension'}; for other headers, pass --mapping"
    )


def _match_known_headers(
    sheet_name: str, row: Row, dimension_key: str | None, sheet_units: SheetUnits
) -> list[Layout]:
    dimensions = get_imported_dimensions()
    keys = [dimension_key] if dimension_key else list(dimensions)
    for mapping in get_builtin_mappings():
        tables = {key: table for key, table in mapping.items() if key in keys}
        if layouts := match_mapping(row, tables, sheet_units):
            return layouts
    layouts = list(
        filter(is_usable, (match_header(row, dimensions[key], sheet_units) for key in keys))
    )
    return [choose_layout(sheet_name, layouts)] if layouts and not dimension_key else layouts


def _check_repeated_headers(sheet_name: str, layout: Layout) -> None:
    for position in layout.columns.values():
        header = layout.header.cells[position].strip()
        if header in layout.unknown_headers:
            raise ImportRefusedError(f"{sheet_name} has two columns named {header!r}; rename one")


def _mark_unscaled_columns(sheet: Sheet, layout: Layout) -> Layout:
    """A percent column without a unit holds percentage points if a bare number exceeds 1."""
    keys = {
        key
        for key, field in layout.dimension.fields.items()
        if field.type == "percent" and key in layout.columns and not layout.units[key]
    }
    for row in islice(sheet.read_rows(), SCALE_SAMPLE_ROW_COUNT if keys else 0):
        if row.line_number > layout.header.line_number:
            keys = {key for key in keys if not _exceeds_one(row.cells, layout.columns[key])}
        if not keys:
            break
    return replace(layout, unscaled_keys=frozenset(keys))


def _exceeds_one(cells: Sequence[str], position: int) -> bool:
    with suppress(IndexError, InvalidValueError):
        return cells[position].strip()[-1].isdigit() and parse_percent(cells[position]) > 1
    return False
