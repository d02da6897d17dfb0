"""Readers of XLSX and XLS workbooks. A cell's number format decides how its value is spelled."""

import io
import re
import warnings
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from decimal import Decimal
from functools import lru_cache, partial
from typing import Any

import openpyxl
import xlrd

from diligo.parsing.errors import UnreadableFileError
from diligo.parsing.numbers import MULTIPLIER_EXPONENTS, is_money_unit
from diligo.parsing.sheets import Row, Sheet

# A spreadsheet keeps 15 significant digits.
MAX_EXACT_NUMBER = 10**15
FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|[\\_*].|\[[^\]]*\]')
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"00+")
# A comma after the digits divides the displayed number by 1,000, as in 0!.0,"万".
SCALED_FORMAT_PATTERN = re.compile(r"[0#?],+(?![0#?,])")
# Padding, colors, conditions and locales, but not the symbol of [$USD] or [$€-2].
FORMAT_DIRECTIVE_PATTERN = re.compile(r"[_*].|\[(?!\$)[^\]]*\]|\[\$|(?:-[\w-]+)?\]")
FORMAT_SYNTAX_PATTERN = re.compile(r'General|G/通用格式|[\d#?.,@!"\\\s()+-]', re.IGNORECASE)


def open_xlsx(name: str, content: bytes) -> list[Sheet]:
    with _report_errors(name), warnings.catch_warnings(action="ignore"):
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    return [
        _create_sheet(f"{name}[{worksheet.title}]", partial(_read_xlsx_cells, worksheet))
        for worksheet in workbook.worksheets
    ]


def open_xls(name: str, content: bytes) -> list[Sheet]:
    with _report_errors(name):
        book = xlrd.open_workbook(
            file_contents=content, formatting_info=True, logfile=io.StringIO()
        )
    return [
        _create_sheet(f"{name}[{worksheet.name}]", partial(_read_xls_cells, book, worksheet))
        for worksheet in book.sheets()
    ]


def _create_sheet(name: str, read_cells: partial[Iterable[list[str]]]) -> Sheet:
    def read_rows() -> Iterator[Row]:
        with _report_errors(name):
            for line_number, cells in enumerate(read_cells(), start=1):
                if any(map(str.strip, cells)):
                    yield Row(line_number, cells)

    return Sheet(name, read_rows, has_ragged_rows=True)


@contextmanager
def _report_errors(name: str) -> Iterator[None]:
    # Neither library has a base class for the errors that a damaged file causes.
    try:
        yield
    except Exception as error:
        raise UnreadableFileError(
            f"{name} is damaged or password-protected ({error}); save it again as XLSX or CSV"
        ) from error


def _read_xlsx_cells(worksheet: Any) -> Iterable[list[str]]:
    # Some exporters declare a range that is smaller than their data.
    worksheet.reset_dimensions()
    for cells in worksheet.iter_rows():
        yield [_format_xlsx_cell(cell) for cell in cells]


def _format_xlsx_cell(cell: Any) -> str:
    value = cell.value
    if type(value) in (int, float):
        return _format_number(value, cell.number_format)
    return "" if value is None else str(value).removesuffix(" 00:00:00")


def _read_xls_cells(book: xlrd.Book, worksheet: xlrd.sheet.Sheet) -> Iterable[list[str]]:
    for cells in worksheet.get_rows():
        yield [_format_xls_cell(book, cell) for cell in cells]


def _format_xls_cell(book: xlrd.Book, cell: Any) -> str:
    if cell.ctype == xlrd.XL_CELL_DATE:
        return str(xlrd.xldate_as_datetime(cell.value, book.datemode)).removesuffix(" 00:00:00")
    if cell.ctype == xlrd.XL_CELL_NUMBER:
        number_format = book.format_map[book.xf_list[cell.xf_index].format_key].format_str
        return _format_number(cell.value, number_format or "")
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return xlrd.error_text_from_code[cell.value]
    return str(cell.value)


def _format_number(value: float, number_format: str) -> str:
    if abs(value) >= MAX_EXACT_NUMBER:
        # Its last digits are lost. No parser accepts an exponent, so its row is rejected.
        return f"{value:.14e}"
    exponent, width, unit = _parse_number_format(number_format)
    return f"{Decimal(f'{value:.15g}').scaleb(exponent):f}".zfill(width) + unit


@lru_cache(maxsize=256)
def _parse_number_format(number_format: str) -> tuple[int, int, str]:
    """Return the power of ten, the zero-padded width and the unit that a format displays."""
    section = number_format.partition(";")[0]
    if "%" in FORMAT_LITERAL_PATTERN.sub("", section):
        return 2, 0, "%"
    if ZERO_PADDED_FORMAT_PATTERN.fullmatch(section):
        return 0, len(section), ""
    unit = FORMAT_SYNTAX_PATTERN.sub("", FORMAT_DIRECTIVE_PATTERN.sub("", section))
    if SCALED_FORMAT_PATTERN.search(section):
        # The multiplier describes the displayed number, and not the stored one.
        unit = "".join(character for character in unit if character not in MULTIPLIER_EXPONENTS)
    # Accounting formats show the yuan sign by default, whatever the column's unit.
    unit = unit.strip("¥￥")
    has_unit = (
        unit == "%" or is_money_unit(unit) or not MULTIPLIER_EXPONENTS.keys().isdisjoint(unit)
    )
    return 0, 0, unit if has_unit else ""
