"""A registry source in memory, loaded from the fictional companies in data/<dimension>.csv."""

import csv
from datetime import date
from pathlib import Path

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import get_catalogue
from diligo.context import Context
from diligo.registry.importer import import_rows
from diligo.registry.options import REGISTRATION_DIMENSION, ImportOptions

DATA_DIRECTORY = Path(__file__).parent / "data"
# Rows that the source listed on UNPUBLISHED_AS_OF and has dropped since, which fills History.
UNPUBLISHED_DIRECTORY = DATA_DIRECTORY / "unpublished"
UNPUBLISHED_AS_OF = date(2024, 6, 30)
SOURCE_NAME = "示例数据 (fictional)"
# Only this company's registration is known, so its profile shows "Not checked".
UNCHECKED_CREDIT_CODE = "91120116MAP00R8FXT"

Row = dict[str, str]


class InMemoryRegistrySource:
    def __init__(self) -> None:
        paths = {key: DATA_DIRECTORY / f"{key}.csv" for key in get_catalogue()}
        self._rows = {key: read_rows(path) for key, path in paths.items() if path.exists()}
        self._imported_on: dict[str, date] = {}

    def get_rows(self, credit_code: str, dimension: str) -> list[Row]:
        return [row for row in self._rows[dimension] if row["credit_code"] == credit_code]

    def set_rows(self, credit_code: str, dimension: str, rows: list[Row]) -> None:
        """Replace one company's rows in one dimension. The next refresh imports them."""
        other_rows = [row for row in self._rows[dimension] if row["credit_code"] != credit_code]
        self._rows[dimension] = other_rows + [{**row, "credit_code": credit_code} for row in rows]
        self._imported_on.pop(dimension, None)

    def refresh(self, context: Context) -> None:
        """Import each dimension that has changed or has not been imported today."""
        now = context.adapters.clock.get_time()
        today = get_calendar_date(now)
        for dimension, rows in self._rows.items():
            if self._imported_on.get(dimension) == today:
                continue
            path = UNPUBLISHED_DIRECTORY / f"{dimension}.csv"
            if path.exists():
                options = ImportOptions(
                    source=SOURCE_NAME, as_of=UNPUBLISHED_AS_OF, dimension=dimension
                )
                import_rows(context.engine, now, options, read_rows(path))
            summary = import_rows(context.engine, now, self._create_options(dimension, today), rows)
            if summary.rejected_count:
                raise ValueError(f"Rows of {dimension} were rejected: {summary.rejects_sample}")
            self._imported_on[dimension] = today

    def _create_options(self, dimension: str, as_of: date) -> ImportOptions:
        if dimension == REGISTRATION_DIMENSION:
            return ImportOptions(source=SOURCE_NAME, as_of=as_of, dimension=dimension)
        credit_codes = [row["credit_code"] for row in self._rows[REGISTRATION_DIMENSION]]
        return ImportOptions(
            source=SOURCE_NAME,
            as_of=as_of,
            dimension=dimension,
            snapshot=True,
            allow_removals=True,
            covered_companies=[code for code in credit_codes if code != UNCHECKED_CREDIT_CODE],
        )


def read_rows(path: Path) -> list[Row]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
