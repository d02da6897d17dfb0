"""Flattens a header of several rows, in which merged cells group the columns below them."""

from collections.abc import Sequence
from functools import reduce

from diligo.parsing.merged_cells import get_displayed_text
from diligo.parsing.numbers import is_unit
from diligo.parsing.sheets import Row
from diligo.parsing.text import fold_width
from diligo.registry.aliases import is_known_header, split_unit

MAX_HEADER_HEIGHT = 3
# Below a group such as 注册资本, this names the group's own value.
AMOUNT_HEADER = "金额"


def flatten_header(rows: Sequence[Row]) -> Row:
    """Return the header that starts at rows[0] as one row, with its last line's number."""
    first_line = rows[0].line_number
    last_line = max(
        (
            cell_range.line_numbers[-1]
            for cell_range, _ in rows[0].merged_cells
            if cell_range.line_numbers.start == first_line
            and len(cell_range.line_numbers) <= MAX_HEADER_HEIGHT
        ),
        default=first_line,
    )
    header_rows = [row for row in rows if row.line_number <= last_line]
    if len(header_rows) == 1:
        return rows[0]
    width = max(len(row.cells) for row in header_rows)
    return Row(last_line, [_flatten_column(header_rows, position) for position in range(width)])


def _flatten_column(rows: Sequence[Row], position: int) -> str:
    # A column that lies wholly within another column's merged cells has no header of its own.
    if not any(position < len(row.cells) and row.cells[position].strip() for row in rows):
        return ""
    texts = dict.fromkeys(get_displayed_text(row, position).strip() for row in rows)
    return reduce(_join_headers, filter(None, texts))


def _join_headers(group: str, header: str) -> str:
    """The lower header's own unit wins over that of its group."""
    group_name, group_unit = split_unit(group)
    if is_unit(bare_unit := fold_width(header).strip("()[]")):
        return group if group_unit else f"{group}({bare_unit})"
    name, unit = split_unit(header)
    unit = unit or group_unit
    candidates = (group_name + name, group_name + name.removeprefix(AMOUNT_HEADER))
    name = next(filter(is_known_header, candidates), name)
    return f"{name}({unit})" if unit else name
