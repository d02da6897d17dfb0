"""Reader of text whose cells are separated by commas, tabs, semicolons or bars."""

import csv
from collections import Counter
from collections.abc import Callable, Iterator
from contextlib import suppress
from functools import partial
from itertools import islice

from diligo.parsing.sheets import Row, Sheet

DELIMITERS = ",\t;|"
FULL_WIDTH_COMMA = "，"
SAMPLE_ROW_COUNT = 50


def open_delimited_text(name: str, read_lines: Callable[[], Iterator[str]], sample: str) -> Sheet:
    lines = sample.splitlines(keepends=True)
    delimiter = max(_list_delimiters(lines), key=partial(_score_delimiter, lines))
    return Sheet(name, partial(_read_rows, read_lines, delimiter))


def _list_delimiters(lines: list[str]) -> str:
    """A full-width comma is punctuation within a cell if any line has only other delimiters."""
    has_other_delimiter = any(
        FULL_WIDTH_COMMA not in line and not set(DELIMITERS).isdisjoint(line)
        for line in lines[:SAMPLE_ROW_COUNT]
    )
    return DELIMITERS if has_other_delimiter else DELIMITERS + FULL_WIDTH_COMMA


def _score_delimiter(lines: list[str], delimiter: str) -> int:
    """Return the number of delimiters in the largest set of rows that have the same width."""
    widths: Counter[int] = Counter()
    with suppress(csv.Error):
        for cells in islice(csv.reader(lines, delimiter=delimiter), SAMPLE_ROW_COUNT):
            widths[len(cells)] += 1
    return max(((width - 1) * row_count for width, row_count in widths.items()), default=0)


def _read_rows(read_lines: Callable[[], Iterator[str]], delimiter: str) -> Iterator[Row]:
    reader = csv.reader(read_lines(), delimiter=delimiter, skipinitialspace=True, strict=True)
    while True:
        line_number = reader.line_num + 1
        try:
            cells = next(reader)
        except StopIteration:
            return
        except csv.Error as error:
            yield Row(line_number, [], f"malformed quoting up to line {reader.line_num}: {error}")
        else:
            if reader.line_num > line_number and _has_merged_rows(cells, delimiter):
                yield Row(
                    line_number, [], f"a stray quote joins the rows up to line {reader.line_num}"
                )
            elif any(map(str.strip, cells)):
                yield Row(line_number, cells)


def _has_merged_rows(cells: list[str], delimiter: str) -> bool:
    """Return whether each line of a multi-line row has as many cells as the whole row."""
    lines = delimiter.join(cells).split("\n")
    return len(cells) > 1 and all(line.count(delimiter) == len(cells) - 1 for line in lines)
