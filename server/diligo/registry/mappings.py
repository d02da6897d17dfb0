"""Mapping files, which describe a source's own headers, codes and units."""

from collections.abc import Iterable
from difflib import get_close_matches
from functools import cache
from pathlib import Path
from typing import Annotated, Any

import yaml
from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, TypeAdapter, ValidationError

from diligo.companies.catalogue import Dimension
from diligo.parsing.dates import DATE_ORDERS
from diligo.parsing.numbers import PERCENT_UNITS, is_count_unit, is_money_unit
from diligo.registry.aliases import get_headers
from diligo.registry.errors import ImportRefusedError
from diligo.registry.options import get_imported_dimensions

BUILTIN_MAPPINGS_DIRECTORY = Path(__file__).parent / "builtin_mappings"

TextList = Annotated[
    list[str],
    BeforeValidator(lambda value: [value] if isinstance(value, str) else value),
    Field(min_length=1),
]


class TableMapping(BaseModel):
    """How a source's sheet gives the rows of one dimension."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    # By key: the source's header, or several whose cells are joined.
    columns: dict[str, TextList] = {}
    units: dict[str, str] = {}
    codes: dict[str, dict[str, str]] = {}
    constants: dict[str, str] = {}
    # By source header: the values of the rows to keep, and of the rows to skip.
    keep_rows: dict[str, TextList] = {}
    skip_rows: dict[str, TextList] = {}
    ignore_other_columns: bool = False

    def get_source_headers(self) -> list[str]:
        headers = [header for headers in self.columns.values() for header in headers]
        return list(dict.fromkeys([*headers, *self.keep_rows, *self.skip_rows]))


# Tables by dimension key.
SourceMapping = dict[str, TableMapping]


class MappingLoader(yaml.BaseLoader):
    """Keeps every scalar as text, so that 01 and NO stay codes, and refuses a repeated key."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> Any:
        keys = [key_node.value for key_node, _ in node.value]
        for index, key in enumerate(keys):
            if key in keys[:index]:
                line_number = node.value[index][0].start_mark.line + 1
                raise yaml.YAMLError(f"line {line_number} repeats the key {key}")
        return super().construct_mapping(node, deep)


def load_mapping(path: Path) -> SourceMapping:
    try:
        content = yaml.load(path.read_text("utf-8-sig"), MappingLoader)
        if not content or not isinstance(content, dict):
            raise ValueError("expected a dimension's key with its columns below it")
        mapping = TypeAdapter(SourceMapping).validate_python(content)
        _check_names("dimension", mapping, get_imported_dimensions())
        for key, table in mapping.items():
            if len(mapping) > 1 and not table.columns:
                raise ValueError(f"{key}.columns is required to tell several tables apart")
            _check_table(get_imported_dimensions()[key], table)
    except ValidationError as error:
        details = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        raise ImportRefusedError(f"mapping {path.name}: {'; '.join(details)}") from error
    except (OSError, ValueError, yaml.YAMLError) as error:
        raise ImportRefusedError(f"mapping {path.name}: {error}") from error
    return mapping


@cache
def get_builtin_mappings() -> list[SourceMapping]:
    """Return the mappings that apply to any sheet that has their columns."""
    return [load_mapping(path) for path in sorted(BUILTIN_MAPPINGS_DIRECTORY.glob("*.yaml"))]


def _check_table(dimension: Dimension, table: TableMapping) -> None:
    keys = {key for _, key in get_headers(dimension.key)}
    for section in ("columns", "units", "codes", "constants"):
        _check_names(f"key of {dimension.key}.{section}", getattr(table, section), keys)
    for key, unit in table.units.items():
        if not _is_valid_unit(dimension, key, unit):
            raise ValueError(
                f"{dimension.key}.units.{key}: {unit!r} is not a unit of this field; an amount "
                "takes one such as 万元, a count 万股, a percentage % or fraction, "
                "a date DMY or MDY"
            )


def _is_valid_unit(dimension: Dimension, key: str, unit: str) -> bool:
    field_type = dimension.fields[key].type if key in dimension.fields else None
    if field_type == "date" or key == "founded_on":
        return unit in DATE_ORDERS
    return (
        (field_type == "money" and is_money_unit(unit))
        or (field_type == "integer" and is_count_unit(unit))
        or (field_type == "percent" and unit in PERCENT_UNITS)
    )


def _check_names(description: str, names: Iterable[str], known_names: Iterable[str]) -> None:
    choices = sorted(known_names)
    for name in names:
        if name not in choices:
            suggestions = get_close_matches(name, choices, cutoff=0.3)
            hint = f" (closest: {', '.join(suggestions)})" if suggestions else ""
            raise ValueError(f"{name!r} is not a {description}{hint}")
