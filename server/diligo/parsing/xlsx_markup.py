"""What openpyxl's streaming mode does not report: merged ranges, and formulas without a result."""

from collections import defaultdict
from collections.abc import Iterator
from typing import IO, NamedTuple
from xml.etree.ElementTree import Element, fromstring, iterparse

from openpyxl.utils import coordinate_to_tuple
from openpyxl.worksheet.cell_range import CellRange as WorksheetRange
from openpyxl.xml.constants import SHEET_MAIN_NS

from diligo.parsing.sheets import CellRange

ROW_TAG, FORMULA_TAG, VALUE_TAG, MERGE_TAG, CALCULATION_TAG = (
    f"{{{SHEET_MAIN_NS}}}{name}" for name in ("row", "f", "v", "mergeCell", "calcPr")
)


class SheetMarkup(NamedTuple):
    merged_ranges: list[CellRange]
    # By line number: the positions of the formulas without a saved result.
    uncalculated_positions: dict[int, list[int]]


def is_calculated_on_load(workbook_xml: bytes) -> bool:
    """Libraries that cannot calculate set this flag, and some save 0 as every result."""
    element = fromstring(workbook_xml).find(CALCULATION_TAG)
    return element is not None and element.get("fullCalcOnLoad") in ("1", "true")


def read_sheet_markup(sheet_xml: IO[bytes], *, is_zero_placeholder: bool) -> SheetMarkup:
    markup = SheetMarkup([], defaultdict(list))
    line_number = 0
    for _, element in iterparse(sheet_xml):
        if element.tag == ROW_TAG:
            line_number = int(float(element.get("r", line_number + 1)))
            for position, cell in _find_formula_cells(element):
                if not _has_result(cell, is_zero_placeholder=is_zero_placeholder):
                    markup.uncalculated_positions[line_number].append(position)
            element.clear()
        elif element.tag == MERGE_TAG:
            bounds = WorksheetRange(element.attrib["ref"])
            line_numbers = range(bounds.min_row, bounds.max_row + 1)
            positions = range(bounds.min_col - 1, bounds.max_col)
            markup.merged_ranges.append(CellRange(line_numbers, positions))
    return markup


def _find_formula_cells(row: Element) -> Iterator[tuple[int, Element]]:
    """A cell without an address follows the previous one."""
    if next(row.iter(FORMULA_TAG), None) is None:
        return
    column_number = 0
    for cell in row:
        address = cell.get("r")
        column_number = coordinate_to_tuple(address)[1] if address else column_number + 1
        if cell.find(FORMULA_TAG) is not None:
            yield column_number - 1, cell


def _has_result(cell: Element, *, is_zero_placeholder: bool) -> bool:
    result = cell.findtext(VALUE_TAG)
    if result is None:
        return cell.get("t") == "inlineStr"
    if result == "":
        return cell.get("t") == "str"
    return not (is_zero_placeholder and result == "0")
