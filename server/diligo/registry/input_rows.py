"""A sheet's row as text by key, or the reason why its cells cannot be read."""

from collections.abc import Sequence
from typing import NamedTuple

from diligo.companies.catalogue import Dimension
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.merged_cells import get_vertical_ranges
from diligo.parsing.sheets import Row
from diligo.parsing.text import NON_VALUES, clean_cell
from diligo.registry.layouts import COMPANY_KEYS, Layout
from diligo.registry.summary import Origin


class InputRow(NamedTuple):
    origin: Origin
    layout: Layout
    # Known values by column key. With an error, only those that may identify the record.
    cells: dict[str, str]
    # Why the row is rejected before its values are parsed.
    error: str | None = None
    # The cells may be in the wrong columns, so the row could also be another company's.
    is_misaligned: bool = False


def is_filtered(layout: Layout, row: Row) -> bool:
    """A malformed row is rejected instead, since its cells may be in the wrong columns."""
    if row.error or _check_width(row.cells, layout.header.cells):
        return False
    return any(
        clean_cell(row.cells[row_filter.position]) not in NON_VALUES
        and not row_filter.keeps_row(row.cells)
        for row_filter in layout.filters
    )


def create_input_row(sheet_name: str, layout: Layout, row: Row) -> InputRow:
    origin = Origin(sheet_name, row.line_number, row.cells)
    if error := row.error or _check_width(row.cells, layout.header.cells):
        cells = _read_identifiers(layout, row.cells)
        company_cells = {key: cells[key] for key in COMPANY_KEYS & cells.keys()}
        return InputRow(origin, layout, company_cells, error, is_misaligned=True)
    try:
        if row.merged_cells:
            _check_merged_quantities(layout, row)
        return InputRow(origin, layout, layout.read_values(row))
    except InvalidValueError as value_error:
        return InputRow(origin, layout, _read_identifiers(layout, row.cells), str(value_error))


def _check_width(cells: Sequence[str], header: Sequence[str]) -> str | None:
    """Return an error unless the row and the header differ by blank cells only."""
    if len(cells) == len(header):
        return None
    surplus = cells[len(header) :] or header[len(cells) :]
    if any(map(str.strip, surplus)):
        return f"the row has {len(cells)} columns and the header has {len(header)}"
    return None


def _check_merged_quantities(layout: Layout, row: Row) -> None:
    """A quantity may span several rows only if every other column does: they are one record."""
    ranges = get_vertical_ranges(row)
    for position, key in layout.keys_by_position.items():
        if position not in ranges or not _is_quantity(layout.dimension, key):
            continue
        first_line, last_line = (ranges[position].line_numbers[index] for index in (0, -1))
        is_one_record = all(
            other in ranges
            and first_line in ranges[other].line_numbers
            and last_line in ranges[other].line_numbers
            for other in layout.keys_by_position
        )
        if not is_one_record and clean_cell(row.cells[position]):
            raise InvalidValueError(
                f"{key}: cells {ranges[position]} are merged, so their value may be a total or "
                "that of each row; give each row its own value"
            )


def _is_quantity(dimension: Dimension, key: str) -> bool:
    """An integer that is not a count, such as a year, is the same for each row."""
    field_type = dimension.fields[key].type if key in dimension.fields else None
    return field_type in ("money", "percent") or (field_type == "integer" and "count" in key)


def _read_identifiers(layout: Layout, cells: Sequence[str]) -> dict[str, str]:
    """Return the company's and the record's identifiers that need no join or code table."""
    keys = COMPANY_KEYS.union(layout.dimension.identity_fields)
    keys -= layout.codes.keys() | layout.joined_columns.keys()
    return {
        key: text
        for key, position in layout.columns.items()
        if key in keys
        and position < len(cells)
        and (text := clean_cell(cells[position]))
        and text not in NON_VALUES
    }
