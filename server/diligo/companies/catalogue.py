"""The dimension catalogue, loaded from catalogue_data/<tab>.yaml."""

from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Literal

import yaml
from pydantic import BaseModel, ConfigDict

from diligo.schemas import LocalizedText

CATALOGUE_DIRECTORY = Path(__file__).parent / "catalogue_data"

# A label is Diligo's own wording, so its value is a LocalizedText.
FieldType = Literal["text", "label", "party", "date", "integer", "money", "percent"]
Severity = Literal["info", "low", "medium", "high"]
RedFlagLevel = Literal["medium", "high"]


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


class Declaration(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class ResolutionRule(Declaration):
    """What ends a record: a date that has come, or a whole wording of the status field."""

    date_field: str | None = None
    wordings: list[str] = []
    # The date ends the record's publication, and says nothing about the matter itself.
    ends_publication_only: bool = False


class RoleRule(Declaration):
    """Where the company's side in a case is stated: in a wording, or by its name in a field."""

    wording_field: str | None = None
    respondent_field: str | None = None
    claimant_field: str | None = None
    third_party_field: str | None = None


class ScoreRule(Declaration):
    weight: int
    # The position in the score's breakdown.
    order: int
    # Only records of this many last years count, and undated ones.
    window_years: int | None = None
    # Records of merged_dimension count too, once per value of merge_field.
    merged_dimension: str | None = None
    merge_field: str | None = None


class Dimension(Declaration):
    key: str
    tab: Tab
    label: LocalizedText
    severity: Severity
    origin: Literal["imported", "derived"]
    identity_fields: list[str]
    title_field: str
    date_field: str | None = None
    status_field: str | None = None
    preview_fields: list[str] = []
    # A percentage by which records are listed, largest first, instead of by date.
    sort_field: str | None = None
    resolution: ResolutionRule | None = None
    role: RoleRule | None = None
    score: ScoreRule | None = None
    # The minimum risk level of a company that is the debtor or respondent in a current record.
    red_flag_level: RedFlagLevel | None = None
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


@cache
def get_history_origins(history_key: str) -> list[Dimension]:
    """Return the dimensions whose removed records the dimension history_key shows."""
    return [item for item in get_catalogue().values() if item.history_dimension == history_key]


@cache
def get_stored_dimensions() -> dict[str, Dimension]:
    """Return the dimensions that list stored records, current or removed, by key."""
    return {
        key: dimension
        for key, dimension in get_catalogue().items()
        if dimension.origin == "imported" or get_history_origins(key)
    }


@cache
def get_risk_keys() -> list[str]:
    return [key for key, dimension in get_catalogue().items() if dimension.tab == Tab.RISK]


@cache
def get_score_rules() -> dict[str, ScoreRule]:
    """Return the score's inputs by dimension key, in the order of the breakdown."""
    rules = {key: item.score for key, item in get_catalogue().items() if item.score}
    return dict(sorted(rules.items(), key=lambda item: item[1].order))
