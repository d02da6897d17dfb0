"""Units that a sheet states outside its header: in a title, a row of units or a note."""

import re
from dataclasses import replace

from diligo.parsing.numbers import DIGIT_PATTERN, is_count_unit, is_money_unit, is_unit
from diligo.parsing.sheets import Row
from diligo.parsing.text import fold_width
from diligo.registry.aliases import is_known_header, split_header
from diligo.registry.errors import ImportRefusedError
from diligo.registry.headers import SheetUnits, get_column_unit
from diligo.registry.layouts import COMPANY_KEYS, Layout

# A title row such as 单位：万元 gives the unit of every amount below it, and 万股 that of shares.
SHEET_UNIT_PATTERN = re.compile(
    r"单位\s*[:为是\s]\s*((?:(?!单位)[^。)])+)|\(([^():]*[元股][^():]*)\)"
)
# An unknown currency still counts as the unit, so that its amounts are rejected, not read as yuan.
CURRENCY_LIKE_PATTERN = re.compile(r"[百千万亿].*[元币镑盾铢]|.*(卢布|卢比|比索|克朗|法郎|林吉特)")
# An English scale is not understood either, as in Unit: RMB 10,000.
ENGLISH_UNIT_PATTERN = re.compile(
    r"\bunits?\s*:\s*(.*(?:rmb|cny|usd|hkd|000|thousand|illion).*)", re.I
)
MULTIPLIED_UNIT_PATTERN = re.compile(r"(?:人民币)?[百千万亿]+(?:[美港欧日]?元|股)(?:人民币)?")
UNIT_LIST_SEPARATOR_PATTERN = re.compile(r"[\s,;、/(]+")


def find_sheet_units(row: Row, *, is_header: bool) -> SheetUnits:
    """In a header, only a cell of its own states the sheet's units."""
    cells = list(map(fold_width, row.cells))
    units: dict[str, str] = {}
    if is_header:
        matches = list(filter(None, map(SHEET_UNIT_PATTERN.fullmatch, cells)))
    else:
        matches = list(SHEET_UNIT_PATTERN.finditer(" ".join(cells)))
        if english_match := ENGLISH_UNIT_PATTERN.search(" ".join(cells)):
            units["money"] = english_match[1].strip(" )")
    texts = [match[1] or match[2] for match in matches]
    for text in [*texts, *filter(MULTIPLIED_UNIT_PATTERN.fullmatch, cells)]:
        for unit in filter(None, UNIT_LIST_SEPARATOR_PATTERN.split(text)):
            if is_money_unit(unit) or CURRENCY_LIKE_PATTERN.fullmatch(unit):
                units.setdefault("money", unit)
            elif unit.endswith("股") and is_count_unit(unit):
                units.setdefault("shares", unit)
    return units


def apply_unit_row(layout: Layout, row: Row | None) -> Layout:
    """Take a row of units or of translated headers as part of the header, if it has a unit."""
    if row is None:
        return layout
    cells = dict(enumerate(map(fold_width, row.cells)))
    values = {key: cells.get(position, "") for key, position in layout.columns.items()}
    row_units = {key: unit for key, text in values.items() if (unit := _find_cell_unit(text))}
    has_company = any(values.get(key) and not is_known_header(values[key]) for key in COMPANY_KEYS)
    if not row_units or has_company or DIGIT_PATTERN.search("".join(row.cells)):
        return layout
    # A header's own unit wins over the row's, which wins over the title's.
    row_units = {
        key: unit
        for key, unit in row_units.items()
        if not split_header(layout.header.cells[layout.columns[key]])[1]
    }
    return replace(
        layout,
        header=layout.header._replace(line_number=row.line_number),
        units=layout.units | row_units,
    )


def check_unit_note(sheet_name: str, layout: Layout, row: Row) -> None:
    """Refuse a note below the header that gives a column another unit. Its scope is unknown."""
    if not any("单位" in cell for cell in row.cells):
        return
    note_units = find_sheet_units(row, is_header=False)
    for key, position in layout.columns.items():
        unit = get_column_unit(layout.dimension, key, layout.header.cells[position], note_units)
        if unit and _remove_default_unit(unit) != _remove_default_unit(layout.units[key]):
            raise ImportRefusedError(
                f"{sheet_name}:{row.line_number} states the unit {unit} below the header; move "
                "it into the header or a title above it"
            )


def _find_cell_unit(text: str) -> str:
    return text.strip("()[]") if is_unit(text.strip("()[]")) else split_header(text)[1]


def _remove_default_unit(unit: str) -> str:
    return unit.replace("人民币", "").rstrip("元股")
