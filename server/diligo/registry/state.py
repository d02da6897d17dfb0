"""A batch of companies and their records, loaded so that a run can edit them in memory.

Each state keeps the row as it is stored beside the edited row. The difference is what is written.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date
from typing import Any

import sqlalchemy as sa
from sqlmodel import col

from diligo.bulk import TableRow, match_ids
from diligo.companies.catalogue import Dimension
from diligo.companies.models import AliasKind, Company, CompanyAlias, DimensionRecord
from diligo.registry.models import RecordSource
from diligo.registry.options import REGISTRATION_DIMENSION, REPRESENTATIVE_DIMENSION


@dataclass(slots=True)
class RecordState:
    row: TableRow
    stored_row: TableRow | None = None
    # RecordSource rows by source_id. An edit replaces a row and never mutates it.
    sources: dict[int, TableRow] = field(default_factory=dict)
    stored_sources: dict[int, TableRow] = field(default_factory=dict)
    # A row of the current run states the record.
    is_stated: bool = False

    @property
    def latest_as_of(self) -> date:
        """The date of the newest statement about the record, even one that changed nothing."""
        return max((source["as_of"] for source in self.sources.values()), default=date.min)


@dataclass(slots=True)
class CompanyState:
    row: TableRow
    stored_row: TableRow | None = None
    former_names: set[str] = field(default_factory=set)
    # By dimension, then by item_id.
    records: dict[str, dict[str, RecordState]] = field(default_factory=lambda: defaultdict(dict))
    # The RowDigest to store, if any.
    digest: str | None = None

    @property
    def is_changed(self) -> bool:
        """True if the company's row differs from the stored one in more than its provenance."""
        provenance = {key: self.row[key] for key in ("source_id", "as_of")}
        return self.row != (self.stored_row or {}) | provenance

    def iterate_records(self) -> Iterator[RecordState]:
        for records in self.records.values():
            yield from records.values()


def get_edited_dimensions(dimension: Dimension) -> list[str]:
    """Return the keys of the dimensions that a run of dimension edits, its own first."""
    if dimension.key == REGISTRATION_DIMENSION:
        return [dimension.key, REPRESENTATIVE_DIMENSION]
    return [dimension.key]


def load_companies(
    connection: sa.Connection, dimension: Dimension, condition: sa.ColumnElement[bool]
) -> dict[int, CompanyState]:
    """Return the companies that meet condition by id, with the records that a run can change."""
    companies = {
        row["id"]: CompanyState(dict(row), row)
        for row in _fetch_rows(connection, sa.select(Company).where(condition))
    }
    if not companies:
        return companies
    dimension_keys = get_edited_dimensions(dimension)

    def select_rows(table: type[DimensionRecord | RecordSource]) -> sa.Select[Any]:
        return sa.select(table).where(
            match_ids(table.company_id, companies), col(table.dimension).in_(dimension_keys)
        )

    for row in _fetch_rows(connection, select_rows(DimensionRecord)):
        records = companies[row["company_id"]].records[row["dimension"]]
        records[row["item_id"]] = RecordState(dict(row), row)
    for row in _fetch_rows(connection, select_rows(RecordSource)):
        record = companies[row["company_id"]].records[row["dimension"]][row["item_id"]]
        record.sources[row["source_id"]] = record.stored_sources[row["source_id"]] = row
    if dimension.role:
        for company_id, names in load_former_names(connection, companies).items():
            companies[company_id].former_names = names
    return companies


def load_former_names(connection: sa.Connection, company_ids: Iterable[int]) -> dict[int, set[str]]:
    """Return the normalized former names by company id, with an empty set as the default."""
    names = defaultdict(set)
    query = sa.select(CompanyAlias).filter_by(kind=AliasKind.FORMER_NAME)
    for alias in connection.execute(query.where(match_ids(CompanyAlias.company_id, company_ids))):
        names[alias.company_id].add(alias.normalized_value)
    return names


def _fetch_rows(connection: sa.Connection, query: sa.Select[Any]) -> list[TableRow]:
    result = connection.execute(query)
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]
