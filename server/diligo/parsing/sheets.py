"""The form in which every reader returns a table: rows of text."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import NamedTuple


class Row(NamedTuple):
    line_number: int
    cells: list[str]
    # Why the row could not be split into cells.
    error: str | None = None


@dataclass(frozen=True)
class Sheet:
    """A text file or one sheet of a workbook. Each call of read_rows starts at the first row."""

    name: str
    read_rows: Callable[[], Iterator[Row]]
    # The format omits a row's trailing blank cells, so a short row is not a truncated one.
    has_ragged_rows: bool = False
