"""Runs a query's tiers in order until a page is full.

A company belongs to the first tier whose condition it meets. Tiers are therefore disjoint, and
(tier, rank, company_id) is a total order that a cursor can resume without repeats.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any, NamedTuple

import sqlalchemy as sa
from sqlmodel import col

from diligo.companies.models import Company
from diligo.search.query import ParsedQuery
from diligo.search.tiers import ENTRY_ID, NAME, Condition, MatchedValue, Tier, plan_tiers
from diligo.search.timeouts import StatementTimeoutError, limit_statement_time

STATEMENT_TIMEOUT_SECONDS = 2.0
# How many candidates of a scored tier are read, best static rank first.
MAX_SCORED_CANDIDATE_COUNT = 500
# Greater than any static rank, so that a score outweighs it.
SCORE_WEIGHT = 256


class Position(NamedTuple):
    tier_index: int
    rank: int
    company_id: int


class Hit(NamedTuple):
    position: Position
    matched_value: MatchedValue


@dataclass
class ScanResult:
    hits: list[Hit] = field(default_factory=list)
    has_timed_out: bool = False
    # A scored tier had more than MAX_SCORED_CANDIDATE_COUNT candidates.
    is_truncated: bool = False


def scan_tiers(
    connection: sa.Connection,
    query: ParsedQuery,
    filters: list[Condition],
    after: Position | None,
    limit: int,
) -> ScanResult:
    """Return the first limit matches that follow after, or those found before a timeout."""
    scanner = _Scanner(connection, filters, after, limit)
    try:
        with limit_statement_time(connection, STATEMENT_TIMEOUT_SECONDS):
            scanner.scan(query)
    except StatementTimeoutError:
        scanner.result.has_timed_out = True
    return scanner.result


@dataclass
class _Scanner:
    connection: sa.Connection
    filters: list[Condition]
    after: Position | None
    limit: int
    result: ScanResult = field(default_factory=ScanResult)
    # The negated conditions of the earlier tiers that may have matches.
    exclusions: list[Condition] = field(default_factory=list)

    def scan(self, query: ParsedQuery) -> None:
        hits = self.result.hits
        first_index = self.after.tier_index if self.after else 0
        for tier_index, plan in enumerate(plan_tiers(query)):
            is_resumed = self.after is not None and tier_index == first_index
            if plan.is_fallback and is_resumed:
                # No earlier tier matched, and a scored tier's condition is wider than its matches.
                self.exclusions.clear()
            elif plan.is_fallback and (hits or self.after):
                continue
            tier = plan.build()
            positions = self._find_positions(tier_index, tier) if tier_index >= first_index else []
            hits += [Hit(position, tier.matched_value) for position in positions]
            if len(hits) >= self.limit:
                del hits[self.limit :]
                return
            if positions or (self.after and tier_index <= first_index):
                self.exclusions.append(~tier.condition)

    def _find_positions(self, tier_index: int, tier: Tier) -> list[Position]:
        if not tier.scans:
            return []
        if tier.score_name:
            return self._score_candidates(tier_index, tier, tier.score_name)
        after = self.after if self.after and self.after.tier_index == tier_index else None
        rows = self._read_rows(tier, after, self.limit - len(self.result.hits))
        return [Position(tier_index, rank, company_id) for rank, company_id, _ in rows]

    def _score_candidates(
        self, tier_index: int, tier: Tier, score_name: Callable[[str], int | None]
    ) -> list[Position]:
        rows = self._read_rows(tier, None, MAX_SCORED_CANDIDATE_COUNT + 1)
        self.result.is_truncated |= len(rows) > MAX_SCORED_CANDIDATE_COUNT
        positions = sorted(
            Position(tier_index, score * SCORE_WEIGHT + rank, company_id)
            for rank, company_id, name in rows
            if (score := score_name(name)) is not None
        )
        return [position for position in positions if not self.after or position > self.after]

    def _read_rows(self, tier: Tier, after: Position | None, limit: int) -> Sequence[Any]:
        """Return the first limit rows of (static_rank, company_id, name) of all the scans."""
        rows: set[tuple[Any, ...]] = set()
        for scan in tier.scans:
            rank, company_id = scan.selected_columns
            statement = scan.add_columns(NAME).where(tier.condition, *self.exclusions)
            if self.filters:
                statement = statement.join(Company, col(Company.id) == ENTRY_ID)
                statement = statement.where(*self.filters)
            if after:
                statement = statement.where(
                    (rank > after.rank) | (rank == after.rank) & (company_id > after.company_id)
                )
            statement = statement.order_by(rank, company_id).limit(limit)
            rows.update(map(tuple, self.connection.execute(statement)))
        return sorted(rows)[:limit]
