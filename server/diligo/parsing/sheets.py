"""The form in which every reader returns a table: rows of text."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from openpyxl.utils import get_column_letter


class CellRange(NamedTuple):
    line_numbers: range
    # Indexes into Row.cells.
    positions: range

    def __str__(self) -> str:
        first, last = (format_address(self.line_numbers[i], self.positions[i]) for i in (0, -1))
        return f"{first}:{last}"


class Row(NamedTuple):
    line_number: int
    cells: list[str]
    # Why the row could not be split into cells.
    error: str | None = None
    # The merged ranges that intersect the row, each with the text of its top left cell.
    merged_cells: Sequence[tuple[CellRange, str]] = ()


@dataclass(frozen=True)
class Sheet:
    """A text file or one sheet of a workbook. Each call of read_rows starts at the first row."""

    name: str
    read_rows: Callable[[], Iterator[Row]]
    # The format omits a row's trailing blank cells, so a short row is not a truncated one.
    has_ragged_rows: bool = False


def format_address(line_number: int, position: int) -> str:
    """Return a cell's address as a spreadsheet shows it, such as C5."""
    return f"{get_column_letter(position + 1)}{line_number}"
