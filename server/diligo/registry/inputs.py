"""The rows of an import, from files or from memory."""

from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import UTC, date, datetime
from pathlib import Path

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Dimension
from diligo.companies.normalization import normalize_credit_code
from diligo.parsing.errors import UnreadableFileError
from diligo.parsing.merged_cells import fill_merged_cells
from diligo.parsing.sheets import Row, Sheet
from diligo.parsing.tables import open_file
from diligo.parsing.text import clean_cell
from diligo.registry.detection import find_layouts
from diligo.registry.errors import ImportRefusedError
from diligo.registry.headers import match_header
from diligo.registry.input_rows import InputRow, create_input_row, is_filtered
from diligo.registry.layouts import Layout
from diligo.registry.mappings import SourceMapping, load_mapping
from diligo.registry.options import ImportOptions
from diligo.registry.sheet_units import check_unit_note

MAX_NOTE_CELL_COUNT = 2


@dataclass(frozen=True)
class InputTable:
    """A sheet whose header was recognized, read as one dimension."""

    path: Path
    sheet: Sheet
    layout: Layout
    modified_on: date

    def read_rows(self, on_skip: Callable[[], None] = lambda: None) -> Iterator[InputRow]:
        """Yield the rows below the header. on_skip is called for each that a filter leaves out."""
        header, filters = self.layout.header, self.layout.filters
        header_texts = set(filter(None, map(clean_cell, header.cells)))
        try:
            for row in self.sheet.read_rows():
                if row.line_number <= header.line_number:
                    continue
                if self.sheet.has_ragged_rows:
                    row = fill_merged_cells(row)
                    row.cells.extend([""] * (len(header.cells) - len(row.cells)))
                # Joined files repeat their header.
                if row.cells == header.cells:
                    continue
                if _is_header(row, header_texts):
                    self._check_repeated_header(row)
                    continue
                if len(row.cells) - row.cells.count("") <= MAX_NOTE_CELL_COUNT:
                    check_unit_note(self.sheet.name, self.layout, row)
                if filters and is_filtered(self.layout, row):
                    on_skip()
                else:
                    yield create_input_row(self.sheet.name, self.layout, row)
        except UnreadableFileError as error:
            raise ImportRefusedError(str(error)) from error

    def _check_repeated_header(self, row: Row) -> None:
        """The rows below another header could have other columns or units."""
        if list(map(clean_cell, row.cells)) != list(map(clean_cell, self.layout.header.cells)):
            raise ImportRefusedError(
                f"{self.sheet.name}:{row.line_number} is a second header that differs from the "
                "first; save each table as its own file or sheet"
            )


def open_tables(path: Path, options: ImportOptions) -> tuple[list[InputTable], list[str]]:
    """Return the file's tables, and why each of its other sheets is not one."""
    mapping = _select_mapping(options)
    tables = []
    try:
        sheets, skipped_names = open_file(path)
        sheet_errors = [f"{name} is not in a table format" for name in skipped_names]
        modified_on = get_calendar_date(datetime.fromtimestamp(path.stat().st_mtime, UTC))
        for sheet in sheets:
            try:
                layouts = find_layouts(sheet, options.dimension, mapping)
                tables += [InputTable(path, sheet, layout, modified_on) for layout in layouts]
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
        yield create_input_row("rows", layouts[keys], row)


def read_credit_codes(path: Path) -> list[str]:
    """Return one credit code per row. Only a sheet's first row, its header, may lack one."""
    credit_codes = []
    try:
        for sheet in open_file(path).sheets:
            for index, row in enumerate(map(fill_merged_cells, sheet.read_rows())):
                if credit_code := next(filter(None, map(normalize_credit_code, row.cells)), None):
                    credit_codes.append(credit_code)
                elif index > 0:
                    raise ImportRefusedError(f"{sheet.name}:{row.line_number} has no credit code")
    except UnreadableFileError as error:
        raise ImportRefusedError(str(error)) from error
    if not credit_codes:
        raise ImportRefusedError(f"{path.name} has no credit codes")
    return credit_codes


def _select_mapping(options: ImportOptions) -> SourceMapping | None:
    """Return the mapping's tables, or only that of options.dimension."""
    if options.mapping_path is None:
        return None
    mapping = load_mapping(options.mapping_path)
    if options.dimension is None:
        return mapping
    if options.dimension not in mapping:
        raise ImportRefusedError(
            f"mapping {options.mapping_path.name} has no table for --dimension {options.dimension}"
        )
    return {options.dimension: mapping[options.dimension]}


def _is_header(row: Row, header_texts: set[str]) -> bool:
    """One cell is not enough, since a value can equal its header, as with 被执行人."""
    if header_texts.isdisjoint(row.cells):
        return False
    return len(header_texts.intersection(map(clean_cell, row.cells))) > 1
