"""The staging tables of one run, in a temporary SQLite file that vanishes with the process."""

import pickle
import sqlite3
from collections.abc import Iterable, Iterator
from itertools import groupby, islice
from operator import itemgetter
from typing import NamedTuple, TypeVar

from diligo.registry.references import CompanyReference
from diligo.registry.rows import ParsedRow

BATCH_SIZE = 1000
ItemT = TypeVar("ItemT")

SCHEMA = """
PRAGMA journal_mode = OFF;
CREATE TABLE rows (company_key TEXT, identity TEXT, content BLOB);
CREATE INDEX rows_by_company ON rows (company_key, identity);
CREATE TABLE rejections (company_key TEXT, identity TEXT, PRIMARY KEY (company_key, identity));
CREATE TABLE removals (company_id INTEGER, item_id TEXT, PRIMARY KEY (company_id, item_id));
CREATE TABLE coverage (company_id INTEGER, dimension TEXT, PRIMARY KEY (company_id, dimension));
"""
# The identity of a rejected row that could be any record of its company.
ANY_IDENTITY = ""


class CompanyRows(NamedTuple):
    """All of a run's rows about one company. company_key is its credit code, if that is known."""

    company_key: str
    reference: CompanyReference
    rows: list[ParsedRow]


class Staging:
    def __init__(self) -> None:
        self._database = sqlite3.connect("")
        self._database.executescript(SCHEMA)
        self.row_count = 0
        self.has_rejections = False
        # A rejected row could be any record, so the run must remove none.
        self.has_unidentified_rejection = False

    def close(self) -> None:
        self._database.close()

    def add_row(self, company_key: str, reference: CompanyReference, row: ParsedRow) -> None:
        values = (company_key, row.identity, pickle.dumps((reference, row)))
        self._database.execute("INSERT INTO rows VALUES (?, ?, ?)", values)
        self.row_count += 1

    def add_rejection(self, company_keys: Iterable[str], identity: str | None) -> None:
        """Note which records a rejected row may stand for. No company_keys means any company."""
        values = [(company_key, identity or ANY_IDENTITY) for company_key in company_keys]
        self._database.executemany("INSERT OR IGNORE INTO rejections VALUES (?, ?)", values)
        self.has_rejections = True
        self.has_unidentified_rejection |= identity is None or not values

    def has_row(self, company_key: str, identity: str | None = None) -> bool:
        return self._contains("rows", company_key, identity)

    def has_rejection(self, company_key: str, identity: str | None = None) -> bool:
        return self.has_rejections and self._contains("rejections", company_key, identity)

    def read_company_batches(self) -> Iterator[list[CompanyRows]]:
        """Yield about BATCH_SIZE rows at a time, never splitting a company."""
        query = "SELECT company_key, content FROM rows ORDER BY company_key, identity, rowid"
        batch: list[CompanyRows] = []
        row_count = 0
        for company_key, group in groupby(self._database.execute(query), itemgetter(0)):
            entries = [pickle.loads(content) for _, content in group]
            batch.append(CompanyRows(company_key, entries[0][0], [row for _, row in entries]))
            row_count += len(entries)
            if row_count >= BATCH_SIZE:
                yield batch
                batch, row_count = [], 0
        if batch:
            yield batch

    def add_removal(self, company_id: int, item_id: str) -> None:
        self._database.execute(
            "INSERT OR IGNORE INTO removals VALUES (?, ?)", (company_id, item_id)
        )

    def read_removal_batches(self) -> Iterator[list[tuple[int, str]]]:
        return split_batches(self._database.execute("SELECT * FROM removals ORDER BY 1, 2"))

    def add_coverage(self, company_id: int, dimension: str) -> None:
        self._database.execute(
            "INSERT OR IGNORE INTO coverage VALUES (?, ?)", (company_id, dimension)
        )

    def read_coverage_batches(self) -> Iterator[list[tuple[int, str]]]:
        return split_batches(self._database.execute("SELECT * FROM coverage ORDER BY 1, 2"))

    def _contains(self, table: str, company_key: str, identity: str | None) -> bool:
        query = f"SELECT 1 FROM {table} WHERE company_key = ?1 AND (?2 IS NULL OR identity = ?2)"
        return self._database.execute(query, (company_key, identity)).fetchone() is not None


def split_batches(items: Iterable[ItemT]) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch
