"""Readers of XLSX and XLS workbooks."""

import io
import warnings
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial
from typing import Any

import xlrd
from openpyxl.reader.excel import ExcelReader

from diligo.parsing.errors import UnreadableFileError
from diligo.parsing.merged_cells import create_rows
from diligo.parsing.number_formats import format_number
from diligo.parsing.sheets import CellRange, Row, Sheet
from diligo.parsing.text import UNCALCULATED_FORMULA
from diligo.parsing.xlsx_markup import SheetMarkup, is_calculated_on_load, read_sheet_markup


def open_xlsx(name: str, content: bytes) -> list[Sheet]:
    sheets = []
    with _report_errors(name), warnings.catch_warnings(action="ignore"):
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True)
        reader.read()
        archive, parser = reader.archive, reader.parser
        is_zero_placeholder = is_calculated_on_load(archive.read(parser.workbook_part_name))
        part_names = {sheet.name: link.target for sheet, link in parser.find_sheets()}
        for worksheet in reader.wb.worksheets:
            with archive.open(part_names[worksheet.title]) as sheet_xml:
                markup = read_sheet_markup(sheet_xml, is_zero_placeholder=is_zero_placeholder)
            read_cells = partial(_read_xlsx_cells, worksheet, markup)
            sheet_name = f"{name}[{worksheet.title}]"
            sheets.append(_create_sheet(sheet_name, read_cells, markup.merged_ranges))
    return sheets


def open_xls(name: str, content: bytes) -> list[Sheet]:
    with _report_errors(name):
        book = xlrd.open_workbook(
            file_contents=content, formatting_info=True, logfile=io.StringIO()
        )
    return [
        _create_sheet(
            f"{name}[{worksheet.name}]",
            partial(_read_xls_cells, book, worksheet),
            [
                CellRange(range(top + 1, bottom + 1), range(left, right))
                for top, bottom, left, right in worksheet.merged_cells
            ],
        )
        for worksheet in book.sheets()
    ]


def _create_sheet(
    name: str, read_cells: Callable[[], Iterator[list[str]]], merged_ranges: list[CellRange]
) -> Sheet:
    def read_rows() -> Iterator[Row]:
        with _report_errors(name):
            yield from create_rows(read_cells(), merged_ranges)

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


def _read_xlsx_cells(worksheet: Any, markup: SheetMarkup) -> Iterator[list[str]]:
    # Some exporters declare a range that is smaller than their data.
    worksheet.reset_dimensions()
    for line_number, cells in enumerate(worksheet.iter_rows(), start=1):
        texts = [_format_xlsx_cell(cell) for cell in cells]
        for position in markup.uncalculated_positions.get(line_number, ()):
            texts[position] = UNCALCULATED_FORMULA
        yield texts


def _format_xlsx_cell(cell: Any) -> str:
    value = cell.value
    if type(value) in (int, float):
        return format_number(value, cell.number_format)
    return "" if value is None else str(value).removesuffix(" 00:00:00")


def _read_xls_cells(book: xlrd.Book, worksheet: xlrd.sheet.Sheet) -> Iterator[list[str]]:
    for cells in worksheet.get_rows():
        yield [_format_xls_cell(book, cell) for cell in cells]


def _format_xls_cell(book: xlrd.Book, cell: Any) -> str:
    if cell.ctype == xlrd.XL_CELL_DATE:
        return str(xlrd.xldate_as_datetime(cell.value, book.datemode)).removesuffix(" 00:00:00")
    if cell.ctype == xlrd.XL_CELL_NUMBER:
        number_format = book.format_map[book.xf_list[cell.xf_index].format_key].format_str
        return format_number(cell.value, number_format or "")
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return xlrd.error_text_from_code[cell.value]
    return str(cell.value)
