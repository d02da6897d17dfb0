"""The staging tables of one run, in a temporary SQLite file that vanishes with the process."""

import marshal
import sqlite3
from collections.abc import Iterable, Iterator
from itertools import groupby, islice
from operator import itemgetter
from typing import Any, NamedTuple, TypeVar

from diligo.registry.input_rows import InputRow
from diligo.registry.layouts import Layout
from diligo.registry.references import CompanyReference
from diligo.registry.rows import ParsedRow
from diligo.registry.summary import Origin

BATCH_SIZE = 2000
ItemT = TypeVar("ItemT")

SCHEMA = """
PRAGMA journal_mode = OFF;
PRAGMA cache_size = -65536;
CREATE TABLE spooled_rows (company_key TEXT, digest TEXT, content BLOB);
CREATE TABLE unchanged (company_id INTEGER PRIMARY KEY, company_key TEXT UNIQUE, row_count INTEGER);
CREATE TABLE rows (company_key TEXT, identity TEXT, digest TEXT, content BLOB);
CREATE TABLE rejections (company_key TEXT, identity TEXT, PRIMARY KEY (company_key, identity));
CREATE TABLE rejected_identifiers (identifier TEXT PRIMARY KEY);
CREATE TABLE removals (company_id INTEGER, item_id TEXT, PRIMARY KEY (company_id, item_id));
CREATE TABLE coverage (dimension TEXT, company_id INTEGER, PRIMARY KEY (dimension, company_id))
    WITHOUT ROWID;
"""
# The identity of a rejected row that could be any record of its company.
ANY_IDENTITY = ""


class MatchedRow(NamedTuple):
    """An unparsed row. company_key is its company's credit code, or else a hash of reference."""

    company_key: str
    digest: str
    reference: CompanyReference
    credit_codes: set[str]
    row: InputRow


class CompanyRows(NamedTuple):
    """All of a run's rows about one company. company_key is its credit code, if that is known."""

    company_key: str
    reference: CompanyReference
    rows: list[ParsedRow]
    # Empty for pending rows, whose text is not kept.
    digests: list[str]


class Staging:
    """Rows are stored as plain tuples, which marshal reads several times faster than pickle."""

    def __init__(self) -> None:
        self._database = sqlite3.connect("")
        self._database.executescript(SCHEMA)
        self._layouts: dict[int, Layout] = {}
        self._is_indexed = False
        self.row_count = 0
        self.has_rejections = False
        # A rejected row could be any record, so the run must remove none.
        self.has_unidentified_rejection = False
        # A rejected row could be about any company, so none counts as checked without a row.
        self.has_unattributed_rejection = False

    def close(self) -> None:
        self._database.close()

    def spool_rows(self, rows: Iterable[MatchedRow]) -> None:
        for batch in split_batches(rows):
            values = []
            for company_key, digest, reference, credit_codes, row in batch:
                self._layouts[id(row.layout)] = row.layout
                content: Any = (tuple(reference), credit_codes, tuple(row.origin), row.cells)
                values.append((company_key, digest, marshal.dumps((id(row.layout), *content))))
            self._database.executemany("INSERT INTO spooled_rows VALUES (?, ?, ?)", values)

    def read_spooled_digests(self) -> Iterator[dict[str, list[str]]]:
        """Yield batches of the spooled rows' digests by company_key."""
        query = "SELECT company_key, group_concat(digest) FROM spooled_rows GROUP BY company_key"
        for batch in split_batches(self._database.execute(query)):
            yield {company_key: digests.split(",") for company_key, digests in batch}

    def read_spooled_rows(self) -> Iterator[MatchedRow]:
        """Yield the spooled rows, except those of unchanged companies."""
        query = (
            "SELECT * FROM spooled_rows WHERE company_key NOT IN "
            "(SELECT company_key FROM unchanged) ORDER BY rowid"
        )
        for company_key, digest, content in self._database.execute(query):
            layout_id, reference, credit_codes, origin, cells = marshal.loads(content)
            row = InputRow(Origin(*origin), self._layouts[layout_id], cells)
            yield MatchedRow(company_key, digest, CompanyReference(*reference), credit_codes, row)

    def add_unchanged_companies(self, companies: Iterable[tuple[int, str, int]]) -> None:
        """Each company is its id, its credit code and its number of rows."""
        values = list(companies)
        self._database.executemany("INSERT INTO unchanged VALUES (?, ?, ?)", values)
        self.row_count += sum(row_count for _, _, row_count in values)

    def read_unchanged_batches(self) -> Iterator[list[tuple[int, str, int]]]:
        return split_batches(self._database.execute("SELECT * FROM unchanged ORDER BY company_id"))

    def is_unchanged(self, company_key: str) -> bool:
        query = "SELECT 1 FROM unchanged WHERE company_key = ?"
        return self._database.execute(query, (company_key,)).fetchone() is not None

    def add_row(
        self,
        company_key: str,
        reference: CompanyReference,
        row: ParsedRow,
        digest: str | None = None,
    ) -> None:
        content = marshal.dumps((tuple(reference), *row[:-1], tuple(row.origin)))
        values = (company_key, row.identity, digest, content)
        self._database.execute("INSERT INTO rows VALUES (?, ?, ?, ?)", values)
        self.row_count += 1

    def add_rejection(self, company_keys: Iterable[str], identity: str | None) -> None:
        """Note which records a rejected row may stand for. No company_keys means any company."""
        values = [(company_key, identity or ANY_IDENTITY) for company_key in company_keys]
        self._database.executemany("INSERT OR IGNORE INTO rejections VALUES (?, ?)", values)
        self.has_rejections = True
        self.has_unidentified_rejection |= identity is None or not values
        self.has_unattributed_rejection |= not values

    def add_rejected_identifiers(self, identifiers: Iterable[str]) -> None:
        values = [(identifier,) for identifier in identifiers]
        self._database.executemany("INSERT OR IGNORE INTO rejected_identifiers VALUES (?)", values)

    def read_rejected_identifiers(self) -> Iterator[str]:
        return map(itemgetter(0), self._database.execute("SELECT * FROM rejected_identifiers"))

    def has_row(self, company_key: str, identity: str | None = None) -> bool:
        self._index_rows()
        return self._contains("rows", company_key, identity)

    def has_rejection(self, company_key: str, identity: str | None = None) -> bool:
        return self.has_rejections and self._contains("rejections", company_key, identity)

    def read_company_batches(self) -> Iterator[list[CompanyRows]]:
        """Yield about BATCH_SIZE rows at a time, never splitting a company."""
        self._index_rows()
        query = (
            "SELECT company_key, digest, content FROM rows ORDER BY company_key, identity, rowid"
        )
        batch: list[CompanyRows] = []
        row_count = 0
        for company_key, group in groupby(self._database.execute(query), itemgetter(0)):
            batch.append(_load_company_rows(company_key, group))
            row_count += len(batch[-1].rows)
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

    def add_coverage(self, dimension: str, company_ids: Iterable[int]) -> None:
        values = [(dimension, company_id) for company_id in company_ids]
        self._database.executemany("INSERT OR IGNORE INTO coverage VALUES (?, ?)", values)

    def read_coverage_batches(self, dimension: str) -> Iterator[list[int]]:
        query = "SELECT company_id FROM coverage WHERE dimension = ? ORDER BY 1"
        return split_batches(map(itemgetter(0), self._database.execute(query, (dimension,))))

    def _index_rows(self) -> None:
        """Index the rows at their first read, which is faster than at each insert."""
        if not self._is_indexed:
            self._database.execute("CREATE INDEX rows_by_company ON rows (company_key, identity)")
            self._is_indexed = True

    def _contains(self, table: str, company_key: str, identity: str | None) -> bool:
        query = f"SELECT 1 FROM {table} WHERE company_key = ?"
        if identity is None:
            return self._database.execute(query, (company_key,)).fetchone() is not None
        cursor = self._database.execute(f"{query} AND identity = ?", (company_key, identity))
        return cursor.fetchone() is not None


def split_batches(items: Iterable[ItemT]) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch


def _load_company_rows(company_key: str, entries: Iterable[Any]) -> CompanyRows:
    rows, digests = [], []
    for _, digest, content in entries:
        reference, identity, fingerprint, payload, attributes, origin = marshal.loads(content)
        rows.append(ParsedRow(identity, fingerprint, payload, attributes, Origin(*origin)))
        if digest:
            digests.append(digest)
    return CompanyRows(company_key, CompanyReference(*reference), rows, digests)
