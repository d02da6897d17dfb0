"""Merged cells. A workbook stores the text of a merged range in its top left cell only."""

from collections import defaultdict
from collections.abc import Iterable, Iterator

from diligo.parsing.sheets import CellRange, Row


def create_rows(lines: Iterable[list[str]], merged_ranges: Iterable[CellRange]) -> Iterator[Row]:
    """Yield the lines that have text, each with the merged ranges that intersect it."""
    ranges_by_first_line = defaultdict(list)
    for cell_range in merged_ranges:
        ranges_by_first_line[cell_range.line_numbers.start].append(cell_range)
    merged_cells: list[tuple[CellRange, str]] = []
    for line_number, cells in enumerate(lines, start=1):
        merged_cells = [item for item in merged_cells if line_number in item[0].line_numbers]
        for cell_range in ranges_by_first_line.get(line_number, ()):
            position = cell_range.positions.start
            merged_cells.append((cell_range, cells[position] if position < len(cells) else ""))
        if any(map(str.strip, cells)):
            yield Row(line_number, cells, merged_cells=merged_cells)


def fill_merged_cells(row: Row) -> Row:
    """Return the row with the text of each merged range in the range's first column."""
    if not row.merged_cells:
        return row
    cells = list(row.cells)
    for cell_range, text in row.merged_cells:
        position = cell_range.positions.start
        cells += [""] * (position + 1 - len(cells))
        cells[position] = text
    return row._replace(cells=cells)


def get_vertical_ranges(row: Row) -> dict[int, CellRange]:
    """Return the row's merged ranges that span several rows, by their first position."""
    return {
        cell_range.positions.start: cell_range
        for cell_range, _ in row.merged_cells
        if len(cell_range.line_numbers) > 1
    }


def get_displayed_text(row: Row, position: int) -> str:
    """Return the text of the merged range that covers position, or else that of the cell."""
    for cell_range, text in row.merged_cells:
        if position in cell_range.positions:
            return text
    return row.cells[position] if position < len(row.cells) else ""
