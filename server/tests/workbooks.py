"""Writes XLSX and XLS workbooks for the tests of the readers."""

import zipfile

import openpyxl
import xlwt
from openpyxl.utils import range_boundaries


def write_xlsx(directory, rows, merged_ranges=(), number_formats=None):
    """A text that starts with = becomes a formula without a result, and #N/A an error cell."""
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    for cell_range in merged_ranges:
        workbook.active.merge_cells(cell_range)
    for address, number_format in (number_formats or {}).items():
        workbook.active[address].number_format = number_format
    workbook.create_sheet("blank")
    workbook.save(directory / "input.xlsx")
    return directory / "input.xlsx"


def write_xls(directory, rows, merged_ranges=()):
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Sheet")
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            if value == "#N/A":
                sheet.row(row_index).set_cell_error(column_index, "#N/A!")
            elif value is not None:
                sheet.write(row_index, column_index, value)
    for left, top, right, bottom in map(range_boundaries, merged_ranges):
        sheet.merge(top - 1, bottom - 1, left - 1, right - 1)
    workbook.save(directory / "input.xls")
    return directory / "input.xls"


def replace_markup(path, old_markup, new_markup):
    """Edit the XML of an XLSX workbook, to give it a form that openpyxl does not write."""
    with zipfile.ZipFile(path) as archive:
        parts = {name: archive.read(name).decode() for name in archive.namelist()}
    assert any(old_markup in part for part in parts.values())
    with zipfile.ZipFile(path, "w") as archive:
        for name, part in parts.items():
            archive.writestr(name, part.replace(old_markup, new_markup))
