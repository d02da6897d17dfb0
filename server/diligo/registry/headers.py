"""Matching of a header to a dimension and its fields, through the aliases."""

from collections.abc import Mapping, Sequence
from types import MappingProxyType

from diligo.companies.catalogue import Dimension
from diligo.parsing.sheets import Row
from diligo.registry.aliases import get_aliases, is_customary_header, split_header
from diligo.registry.errors import ImportRefusedError
from diligo.registry.layouts import COMPANY_KEYS, Layout
from diligo.registry.options import REGISTRATION_DIMENSION, REPRESENTATIVE_DIMENSION

# The units that a title row states, under the keys money and shares.
SheetUnits = Mapping[str, str]
NO_SHEET_UNITS: SheetUnits = MappingProxyType({})


def match_header(
    header: Row, dimension: Dimension, sheet_units: SheetUnits = NO_SHEET_UNITS
) -> Layout:
    aliases = get_aliases(dimension.key)
    matches = [
        (*aliases[name], position)
        for position, (name, _) in enumerate(map(split_header, header.cells))
        if name in aliases
    ]
    columns: dict[str, int] = {}
    for _, key, position in sorted(matches):
        columns.setdefault(key, position)
    units = {
        key: get_column_unit(dimension, key, header.cells[position], sheet_units)
        for key, position in columns.items()
    }
    unknown_headers = [
        cell.strip()
        for position, cell in enumerate(header.cells)
        if position not in columns.values() and cell.strip()
    ]
    return Layout(dimension, header, columns, units, unknown_headers)


def get_column_unit(
    dimension: Dimension, key: str, header_cell: str, sheet_units: SheetUnits
) -> str:
    field = dimension.fields.get(key)
    is_share_count = field is not None and field.type == "integer" and "share_count" in key
    kind = "shares" if is_share_count else field.type if field else ""
    return split_header(header_cell)[1] or sheet_units.get(kind, "")


def is_usable(layout: Layout) -> bool:
    keys = layout.columns.keys() | layout.constants.keys()
    dimension = layout.dimension
    if dimension.key == REGISTRATION_DIMENSION:
        return len(keys) > 1 and bool(keys & COMPANY_KEYS)
    record_keys = {dimension.title_field, *dimension.identity_fields}
    return len(keys) > 1 and bool(keys & COMPANY_KEYS) and bool(keys & record_keys)


def choose_layout(sheet_name: str, layouts: Sequence[Layout]) -> Layout:
    """Return the one layout that explains the header best, and never guess between two."""
    # A company row sets the representative too.
    if any(layout.dimension.key == REGISTRATION_DIMENSION for layout in layouts):
        layouts = [
            layout
            for layout in layouts
            if layout.dimension.key != REPRESENTATIVE_DIMENSION or layout.field_count > 1
        ]
    max_field_count = max(layout.field_count for layout in layouts)
    best_layouts = [layout for layout in layouts if layout.field_count == max_field_count]
    if len(best_layouts) > 1:
        best_layouts = [
            layout
            for layout in best_layouts
            if layout.columns.keys() >= layout.dimension.fields.keys()
        ] or best_layouts
    layout = best_layouts[0]
    is_registration = layout.dimension.key == REGISTRATION_DIMENSION
    # Lists of cases often carry the representative and the province too.
    if is_registration and any("case_number" in other.columns for other in layouts):
        best_layouts = list(layouts)
    known_count = layout.field_count if is_registration else len(layout.columns)
    unknown_count = sum(not is_customary_header(header) for header in layout.unknown_headers)
    if len(best_layouts) > 1 or known_count < unknown_count:
        keys = ", ".join(candidate.dimension.key for candidate in best_layouts)
        raise ImportRefusedError(
            f"the header of {sheet_name} does not determine its dimension (closest: {keys}); "
            "pass --dimension"
        )
    return layout
