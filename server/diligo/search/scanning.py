"""Runs a query's tiers in order until a page is full.

A company belongs to the first tier whose condition it meets. Tiers are therefore disjoint, and
(tier, rank, company_id) is a total order that a cursor can resume without repeats.
"""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any, NamedTuple

import sqlalchemy as sa

from diligo.search.filters import SearchFilters, build_filter_conditions
from diligo.search.query import ParsedQuery
from diligo.search.statements import StatementRunner, StatementTimeoutError
from diligo.search.tiers import MatchedValue, Tier, TierBuilder

STATEMENT_TIMEOUT_SECONDS = 2.0
# How many candidates of a scored tier are read, best static rank first.
MAX_SCORED_CANDIDATE_COUNT = 500
# Greater than any static rank, so that a score outweighs it.
SCORE_WEIGHT = 256
ORDER_COLUMNS = ("static_rank", "company_id")
COMPANY_JOIN = "STRAIGHT_JOIN companies AS company ON company.id = entry.company_id"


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
    filters: SearchFilters,
    after: Position | None,
    limit: int,
) -> ScanResult:
    """Return the first limit matches that follow after, or those found before a timeout."""
    runner = StatementRunner(connection, STATEMENT_TIMEOUT_SECONDS)
    conditions = build_filter_conditions(filters, runner)
    scanner = _Scanner(runner, conditions, after, limit)
    try:
        scanner.scan(TierBuilder(query, runner).build_tiers())
    except StatementTimeoutError:
        scanner.result.has_timed_out = True
    return scanner.result


@dataclass
class _Scanner:
    runner: StatementRunner
    filter_conditions: list[str]
    after: Position | None
    limit: int
    result: ScanResult = field(default_factory=ScanResult)
    # The negated conditions of the earlier tiers that may have matches.
    exclusions: list[str] = field(default_factory=list)

    def scan(self, tiers: list[Tier]) -> None:
        hits = self.result.hits
        first_index = self.after.tier_index if self.after else 0
        for tier_index, tier in enumerate(tiers):
            is_resumed = self.after is not None and tier_index == first_index
            if tier.is_fallback and is_resumed:
                # No earlier tier matched, and a scored tier's condition is wider than its matches.
                self.exclusions.clear()
            elif tier.is_fallback and (hits or self.after):
                continue
            positions = self._find_positions(tier_index, tier) if tier_index >= first_index else []
            hits += [Hit(position, tier.matched_value) for position in positions]
            if len(hits) >= self.limit:
                del hits[self.limit :]
                return
            if positions or (tier.scans and self.after and tier_index <= first_index):
                self.exclusions.append(f"NOT ({tier.condition})")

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

    def _read_rows(self, tier: Tier, after: Position | None, limit: int) -> list[tuple[Any, ...]]:
        """Return the first limit rows of (static_rank, company_id, name) of all the scans."""
        rows: set[tuple[Any, ...]] = set()
        for scan in tier.scans:
            rank, company_id = (f"{scan.ordered_table}.{key}" for key in ORDER_COLUMNS)
            conditions = [scan.condition, tier.condition, *self.exclusions, *self.filter_conditions]
            if after:
                conditions.append(
                    f"{rank} > {after.rank:d}"
                    f" OR {rank} = {after.rank:d} AND {company_id} > {after.company_id:d}"
                )
            statement = (
                f"{'DISTINCT' if scan.has_duplicates else ''}"
                f" {rank}, {company_id}, entry.name FROM {scan.tables}"
                f" {COMPANY_JOIN if self.filter_conditions else ''}"
                f" WHERE ({') AND ('.join(conditions)}) ORDER BY {rank}, {company_id} LIMIT {limit}"
            )
            rows.update(self.runner.select_rows(statement))
        return sorted(rows)[:limit]
