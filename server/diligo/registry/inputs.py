"""The rows of an import, from files or from memory."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from pathlib import Path

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Dimension
from diligo.companies.normalization import normalize_credit_code
from diligo.parsing.errors import UnreadableFileError
from diligo.parsing.tables import Row, Sheet, open_sheets
from diligo.parsing.text import clean_cell
from diligo.registry.errors import ImportRefusedError
from diligo.registry.headers import Layout, find_layout, match_header
from diligo.registry.rows import InputRow
from diligo.registry.summary import Origin


@dataclass(frozen=True)
class InputTable:
    """A sheet whose header was recognized."""

    path: Path
    sheet: Sheet
    layout: Layout
    modified_on: date

    def read_rows(self) -> Iterator[InputRow]:
        header = self.layout.header
        try:
            for row in self.sheet.read_rows():
                # Joined files repeat their header.
                if row.line_number > header.line_number and row.cells != header.cells:
                    yield _create_input_row(self.sheet.name, self.layout, row)
        except UnreadableFileError as error:
            raise ImportRefusedError(str(error)) from error


def open_tables(path: Path, dimension_key: str | None) -> tuple[list[InputTable], list[str]]:
    """Return the file's tables, and why each of its other sheets is not one."""
    tables, sheet_errors = [], []
    try:
        sheets = open_sheets(path)
        modified_on = get_calendar_date(datetime.fromtimestamp(path.stat().st_mtime, UTC))
        for sheet in sheets:
            try:
                layout = find_layout(sheet, dimension_key)
                tables.append(InputTable(path, sheet, layout, modified_on))
            except ImportRefusedError as error:
                sheet_errors.append(str(error))
    except UnreadableFileError as error:
        raise ImportRefusedError(str(error)) from error
    if not tables:
        raise ImportRefusedError("; ".join(sheet_errors) or f"{path.name} is empty")
    return tables, sheet_errors


def convert_mappings(dimension: Dimension, rows: Iterable[Mapping[str, str]]) -> Iterator[InputRow]:
    layouts: dict[tuple[str, ...], Layout] = {}
    for line_number, mapping in enumerate(rows, start=1):
        keys = tuple(mapping)
        if keys not in layouts:
            layouts[keys] = match_header(Row(0, list(keys)), dimension)
        row = Row(line_number, list(mapping.values()))
        if unknown_keys := layouts[keys].unknown_headers:
            row = row._replace(error=f"{dimension.key} has no field {', '.join(unknown_keys)}")
        yield _create_input_row("rows", layouts[keys], row)


def read_credit_codes(path: Path) -> list[str]:
    """Return one credit code per row. Only a sheet's first row, its header, may lack one."""
    credit_codes = []
    try:
        for sheet in open_sheets(path):
            for index, row in enumerate(sheet.read_rows()):
                if credit_code := next(filter(None, map(normalize_credit_code, row.cells)), None):
                    credit_codes.append(credit_code)
                elif index > 0:
                    raise ImportRefusedError(f"{sheet.name}:{row.line_number} has no credit code")
    except UnreadableFileError as error:
        raise ImportRefusedError(str(error)) from error
    if not credit_codes:
        raise ImportRefusedError(f"{path.name} has no credit codes")
    return credit_codes


def _create_input_row(sheet_name: str, layout: Layout, row: Row) -> InputRow:
    origin = Origin(sheet_name, row.line_number, row.cells)
    if error := row.error or _check_width(row.cells, layout.header.cells):
        return InputRow(origin, layout, {}, error)
    cells = {
        key: text
        for key, column in layout.columns.items()
        if (text := clean_cell(row.cells[column.position]))
    }
    return InputRow(origin, layout, cells)


def _check_width(cells: Sequence[str], header: Sequence[str]) -> str | None:
    """Return an error unless the row and the header differ by blank cells only."""
    if len(cells) == len(header):
        return None
    surplus = cells[len(header) :] or header[len(cells) :]
    if any(map(str.strip, surplus)):
        return f"the row has {len(cells)} columns and the header has {len(header)}"
    return None
