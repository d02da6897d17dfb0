"""Writes tables as an XLSX file in which every string is a text cell."""

import re
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell
from openpyxl.styles import DEFAULT_FONT, Alignment, Font, NamedStyle, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from diligo.adapters.clock import CALENDAR_TIME_ZONE

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
INVALID_XML_PATTERN = re.compile("[\x00-\x08\x0b-\x1f\ud800-\udfff\ufffe\uffff]")
HEADER_FONT = Font(bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="0B1B32")
ALIGNMENT = Alignment(horizontal="left", vertical="top", wrap_text=True)
# Assigning a named style is several times faster than assigning ALIGNMENT, which is hashed.
CELL_STYLE_NAME = "Cell"


@dataclass(frozen=True)
class FilledText:
    text: str
    # RRGGBB.
    fill_color: str


CellValue = str | int | date | FilledText | None


@dataclass(frozen=True)
class Sheet:
    title: str
    # The title of each column, and its width in characters.
    columns: list[tuple[str, int]]
    rows: list[list[CellValue]]


def write_workbook(sheets: list[Sheet]) -> bytes:
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    workbook.add_named_style(NamedStyle(CELL_STYLE_NAME, font=DEFAULT_FONT, alignment=ALIGNMENT))
    for sheet in sheets:
        _write_sheet(workbook.create_sheet(sheet.title), sheet)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _write_sheet(worksheet: Worksheet, sheet: Sheet) -> None:
    for column_number, (_, width) in enumerate(sheet.columns, start=1):
        worksheet.column_dimensions[get_column_letter(column_number)].width = width
    header = [_create_cell(worksheet, title) for title, _ in sheet.columns]
    for cell in header:
        cell.font, cell.fill = HEADER_FONT, HEADER_FILL
    worksheet.append(header)
    for row in sheet.rows:
        worksheet.append([_create_cell(worksheet, value) for value in row])
    worksheet.freeze_panes = "B2"
    worksheet.auto_filter.ref = worksheet.dimensions
    worksheet.print_title_rows = "1:1"
    worksheet.page_setup.orientation = "landscape"
    worksheet.page_setup.fitToPage = True
    worksheet.page_setup.fitToHeight = 0


def _create_cell(worksheet: Worksheet, value: CellValue) -> Cell:
    cell = Cell(worksheet, row=1, column=1)
    cell.style = CELL_STYLE_NAME
    if isinstance(value, FilledText):
        cell.fill = PatternFill("solid", fgColor=value.fill_color)
        value = value.text
    if isinstance(value, str):
        cell.value = INVALID_XML_PATTERN.sub(" ", value)
        # openpyxl infers a formula from a leading "=" and an error from text such as "#N/A".
        cell.data_type = "s"
        cell.number_format = "@"
    elif isinstance(value, datetime):
        cell.value = value.astimezone(CALENDAR_TIME_ZONE).replace(tzinfo=None)
        cell.number_format = "yyyy-mm-dd hh:mm"
    else:
        cell.value = value
    return cell
