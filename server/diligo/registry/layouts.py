"""What the columns of a sheet mean, once its header is matched."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import cached_property
from typing import NamedTuple

from diligo.companies.catalogue import Dimension
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.sheets import Row, format_address
from diligo.parsing.text import NON_VALUES, clean_cell, describe_non_value, fold_code

COMPANY_KEYS = frozenset({"credit_code", "organization_code", "stock_code", "name"})
# A currency column is that of every amount, or of the field whose key precedes the suffix.
CURRENCY_KEY = "currency"
CURRENCY_SUFFIX = "_currency"
# The entry of a code table for the codes that it does not list.
DEFAULT_CODE = "*"


class RowFilter(NamedTuple):
    position: int
    folded_values: frozenset[str]
    keeps_matches: bool

    def keeps_row(self, cells: Sequence[str]) -> bool:
        return (fold_code(cells[self.position]) in self.folded_values) == self.keeps_matches


@dataclass(frozen=True)
class Layout:
    dimension: Dimension
    header: Row
    # The position of each key's column.
    columns: dict[str, int]
    units: dict[str, str]
    unknown_headers: list[str]
    # Percent columns that could hold fractions as well as percentage points.
    unscaled_keys: frozenset[str] = frozenset()
    # The remaining attributes come from a mapping file.
    joined_columns: Mapping[str, Sequence[int]] = field(default_factory=dict)
    codes: Mapping[str, Mapping[str, str]] = field(default_factory=dict)
    constants: Mapping[str, str] = field(default_factory=dict)
    filters: Sequence[RowFilter] = ()

    @property
    def field_count(self) -> int:
        keys = self.columns.keys() - COMPANY_KEYS
        return sum(not key.endswith(CURRENCY_KEY) for key in keys)

    @cached_property
    def keys_by_position(self) -> dict[int, str]:
        """The key of each column that is read, in the sheet's order."""
        pairs = [(position, key) for key, position in self.columns.items()]
        for key, positions in self.joined_columns.items():
            pairs += [(position, key) for position in positions]
        return dict(sorted(pairs))

    def read_values(self, row: Row) -> dict[str, str]:
        """Return a row's known values by key."""
        cells = row.cells
        values = {
            key: text
            for key, position in self.columns.items()
            if (text := clean_cell(cells[position]))
        }
        # Joined and filtered cells are not among the values.
        if self.joined_columns or self.filters or not NON_VALUES.isdisjoint(values.values()):
            self._check_cells(row)
        for key, positions in self.joined_columns.items():
            if text := _join_cells([cells[position] for position in positions]):
                values[key] = text
        for key in self.codes:
            if key in values and (text := self._translate_code(key, values.pop(key))):
                values[key] = text
        return {**self.constants, **values} if self.constants else values

    def _check_cells(self, row: Row) -> None:
        filter_names = {item.position: self.header.cells[item.position] for item in self.filters}
        for position, name in (filter_names | self.keys_by_position).items():
            if (text := clean_cell(row.cells[position])) and text in NON_VALUES:
                address = format_address(row.line_number, position)
                raise InvalidValueError(f"{name}: {describe_non_value(text, address)}")

    def _translate_code(self, key: str, code: str) -> str:
        code_table = self.codes[key]
        text = code_table.get(fold_code(code), code_table.get(DEFAULT_CODE))
        if text is None:
            raise InvalidValueError(f"{key}: the code {code!r} is not in the mapping's code table")
        return text


def _join_cells(cells: Sequence[str]) -> str:
    """Join the known cells, without one that another repeats, such as an address's city."""
    parts = dict.fromkeys(filter(None, map(clean_cell, cells)))
    return " ".join(part for part in parts if sum(part in other for other in parts) == 1)
