"""Readers that turn a delimited text file or a workbook into rows of text."""

import codecs
import csv
from collections import Counter
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from charset_normalizer import from_bytes
from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook

from diligo.parsing.errors import UnreadableFileError

ENCODINGS = ["utf_8", "gb18030", "utf_16"]
DELIMITERS = ",\t;|"
SAMPLE_BYTE_COUNT = 1 << 18
SAMPLE_ROW_COUNT = 50
# The first bytes of XLSX (a ZIP archive) and XLS (an OLE compound file).
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")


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
    is_spreadsheet: bool = False


def open_sheets(path: Path) -> list[Sheet]:
    """Return the file's sheets. Blank rows are skipped, and a text file is streamed."""
    try:
        sample = _read_sample(path)
        if sample.startswith(WORKBOOK_SIGNATURES):
            return _open_workbook(path)
    except (OSError, CalamineError) as error:
        raise UnreadableFileError(f"{path.name} is unreadable: {error}") from error
    decoded_sample = from_bytes(sample, cp_isolation=ENCODINGS).best()
    if decoded_sample is None:
        raise UnreadableFileError(f"{path.name} is not text in UTF-8, GB18030 or UTF-16")
    encoding = "utf_8_sig" if decoded_sample.encoding == "utf_8" else decoded_sample.encoding
    lines = str(decoded_sample).splitlines(keepends=True)
    delimiter = max(DELIMITERS, key=partial(_score_delimiter, lines))
    return [Sheet(path.name, partial(_read_text_rows, path, encoding, delimiter))]


def _read_sample(path: Path) -> bytes:
    """Return the file's first bytes, ending on a character boundary."""
    with path.open("rb") as file:
        sample = file.read(SAMPLE_BYTE_COUNT)
    is_utf_16 = sample.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    if is_utf_16 or len(sample) < SAMPLE_BYTE_COUNT:
        return sample
    return sample[: max(sample.rfind(b"\n"), sample.rfind(b"\r"))]


def _score_delimiter(lines: list[str], delimiter: str) -> int:
    """Return the number of delimiters in the largest set of rows that have the same width."""
    widths: Counter[int] = Counter()
    with suppress(csv.Error):
        for cells in islice(csv.reader(lines, delimiter=delimiter), SAMPLE_ROW_COUNT):
            widths[len(cells)] += 1
    return max(((width - 1) * row_count for width, row_count in widths.items()), default=0)


def _read_text_rows(path: Path, encoding: str, delimiter: str) -> Iterator[Row]:
    try:
        with path.open(encoding=encoding) as file:
            yield from _split_lines(iter(file), delimiter)
    except (OSError, UnicodeError) as error:
        raise UnreadableFileError(f"{path.name} is unreadable as {encoding}: {error}") from error


def _split_lines(lines: Iterator[str], delimiter: str) -> Iterator[Row]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    while True:
        line_number = reader.line_num + 1
        try:
            cells = next(reader)
        except StopIteration:
            return
        except csv.Error as error:
            yield Row(line_number, [], f"malformed quoting up to line {reader.line_num}: {error}")
        else:
            if any(map(str.strip, cells)):
                yield Row(line_number, cells)


def _open_workbook(path: Path) -> list[Sheet]:
    with path.open("rb") as file:
        workbook = CalamineWorkbook.from_filelike(file)
    sheets = [workbook.get_sheet_by_name(name) for name in workbook.sheet_names]
    return [
        Sheet(f"{path.name}[{sheet.name}]", partial(_read_sheet_rows, sheet), is_spreadsheet=True)
        for sheet in sheets
        if sheet.height
    ]


def _read_sheet_rows(sheet: CalamineSheet) -> Iterator[Row]:
    for line_number, values in enumerate(sheet.to_python(skip_empty_area=False), start=1):
        # A spreadsheet keeps 15 digits, so a longer number gets an exponent and is rejected.
        cells = [f"{value:.15g}" if isinstance(value, float) else str(value) for value in values]
        if any(map(str.strip, cells)):
            yield Row(line_number, cells)
