"""Matching of a header to the tables of a mapping file."""

from collections.abc import Iterable
from dataclasses import replace

from diligo.companies.normalization import normalize_text
from diligo.parsing.sheets import Row
from diligo.parsing.text import fold_code
from diligo.registry.aliases import split_header
from diligo.registry.errors import ImportRefusedError
from diligo.registry.headers import SheetUnits, get_column_unit, is_usable, match_header
from diligo.registry.layouts import Layout, RowFilter
from diligo.registry.mappings import SourceMapping, TableMapping
from diligo.registry.options import get_imported_dimensions


def match_mapping(header: Row, mapping: SourceMapping, sheet_units: SheetUnits) -> list[Layout]:
    """Return a layout for each table whose source headers are all in header."""
    layouts = [
        _create_layout(header, key, table, sheet_units)
        for key, table in mapping.items()
        if not _find_missing_headers(header, table)
    ]
    layouts = list(filter(is_usable, layouts))
    for layout in layouts:
        table = mapping[layout.dimension.key]
        if absent_keys := (table.units.keys() | table.codes.keys()) - layout.columns.keys():
            raise ImportRefusedError(
                f"the mapping has units or codes for {', '.join(sorted(absent_keys))}, but no "
                f"column of the header gives that key; add it to {layout.dimension.key}.columns"
            )
    unknown_headers = [
        cell
        for cell in map(str.strip, header.cells)
        if all(cell in layout.unknown_headers for layout in layouts)
    ]
    return [replace(layout, unknown_headers=unknown_headers) for layout in layouts]


def describe_mismatch(rows: Iterable[Row], mapping: SourceMapping) -> str:
    """Return what each table lacks in the row that fits it best."""
    candidates = list(rows) or [Row(0, [])]
    descriptions = []
    for key, table in mapping.items():
        headers = min((_find_missing_headers(row, table) for row in candidates), key=len)
        missing = ", ".join(headers) or "a column for the company or for an identity field"
        descriptions.append(f"{key} lacks {missing}")
    return "; ".join(descriptions)


def _find_positions(header: Row, name: str) -> list[int]:
    """A name without a unit also finds the header that adds one."""
    normalized_name = normalize_text(name)
    return [
        position
        for position, cell in enumerate(header.cells)
        if normalized_name in (normalize_text(cell), split_header(cell)[0])
    ]


def _find_missing_headers(header: Row, table: TableMapping) -> list[str]:
    return [name for name in table.get_source_headers() if not _find_positions(header, name)]


def _create_layout(
    header: Row, dimension_key: str, table: TableMapping, sheet_units: SheetUnits
) -> Layout:
    dimension = get_imported_dimensions()[dimension_key]
    positions = {}
    for name in table.get_source_headers():
        positions[name], *other_positions = _find_positions(header, name)
        if other_positions:
            raise ImportRefusedError(f"the mapping's header {name!r} fits two columns; rename one")
    columns = {key: positions[names[0]] for key, names in table.columns.items()}
    mapped_positions = {positions[name] for names in table.columns.values() for name in names}
    # The columns that the mapping leaves out are matched through the aliases.
    other_cells = [
        "" if position in mapped_positions or table.ignore_other_columns else cell
        for position, cell in enumerate(header.cells)
    ]
    layout = match_header(header._replace(cells=other_cells), dimension, sheet_units)
    units = {
        key: get_column_unit(dimension, key, header.cells[position], sheet_units)
        for key, position in columns.items()
    }
    used_positions = {*positions.values(), *(layout.columns | columns).values()}
    return replace(
        layout,
        header=header,
        columns=layout.columns | columns,
        units=layout.units | units | table.units,
        unknown_headers=[
            cell.strip()
            for position, cell in enumerate(other_cells)
            if position not in used_positions and cell.strip()
        ],
        joined_columns={
            key: [positions[name] for name in names]
            for key, names in table.columns.items()
            if len(names) > 1
        },
        codes={
            key: {fold_code(code): text for code, text in codes.items()}
            for key, codes in table.codes.items()
        },
        constants=table.constants,
        filters=[
            RowFilter(positions[name], frozenset(map(fold_code, values)), keeps_matches)
            for keeps_matches, conditions in ((True, table.keep_rows), (False, table.skip_rows))
            for name, values in conditions.items()
        ],
    )
