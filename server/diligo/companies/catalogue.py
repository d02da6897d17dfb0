"""The dimension catalogue, loaded from catalogue_data/<tab>.yaml."""

from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Literal

import yaml
from pydantic import BaseModel, ConfigDict

from diligo.schemas import LocalizedText

CATALOGUE_DIRECTORY = Path(__file__).parent / "catalogue_data"

FieldType = Literal["text", "party", "date", "integer", "money", "percent"]
Severity = Literal["info", "low", "medium", "high"]


class Tab(StrEnum):
    BASIC = "basic"
    RISK = "risk"
    OWNERSHIP = "ownership"
    OPERATIONS = "operations"
    INTELLECTUAL_PROPERTY = "intellectual_property"
    HISTORY = "history"


class DimensionField(LocalizedText):
    """A field's type and its label in each language."""

    type: FieldType


class Dimension(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    key: str
    tab: Tab
    label: LocalizedText
    severity: Severity
    origin: Literal["imported", "derived"]
    identity_fields: list[str]
    title_field: str
    date_field: str | None = None
    # A source's rows for a company state the whole list, and replace its previous list.
    is_whole_list: bool = False
    # The dimension that shows this dimension's removed records.
    history_dimension: str | None = None
    fields: dict[str, DimensionField]


@cache
def get_catalogue() -> dict[str, Dimension]:
    """Return all dimensions by key, in display order."""
    catalogue = {}
    for tab in Tab:
        content = (CATALOGUE_DIRECTORY / f"{tab}.yaml").read_bytes()
        for key, entry in yaml.load(content, yaml.CSafeLoader).items():
            catalogue[key] = Dimension(key=key, tab=tab, **entry)
    return catalogue
