"""The ways in which a company can match a query, best first.

The SQL is text, because building a dozen SQLAlchemy statements takes longer than running them.
Every value from the request goes through StatementRunner.
"""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from enum import Enum, auto
from functools import partial
from typing import NamedTuple

from diligo.companies.models import Relationship
from diligo.search.approximation import (
    MIN_ABBREVIATION_LENGTH,
    get_typo_patterns,
    score_abbreviation,
)
from diligo.search.pinyin import insert_region_suffixes, replace_other_readings
from diligo.search.query import ParsedQuery
from diligo.search.regions import REGION_SUFFIXES
from diligo.search.statements import StatementRunner
from diligo.search.tokens import ALIAS_PREFIX, compute_signature, get_brand_token

# A query this long that a name contains is not also an abbreviation.
SPECIFIC_QUERY_LENGTH = 8
POSTING_TABLES = (
    "search_postings AS posting"
    " STRAIGHT_JOIN search_entries AS entry ON entry.company_id = posting.company_id"
)


class MatchedValue(Enum):
    NAME = auto()
    ABBREVIATION = auto()
    SIMILAR_NAME = auto()
    PINYIN = auto()
    ALIAS = auto()
    LEGAL_REP = auto()
    PARTY = auto()


class Scan(NamedTuple):
    """Reaches rows of search_entries, as `entry`, through an index."""

    condition: str = "TRUE"
    tables: str = "search_entries AS entry"
    # The table whose index has static_rank and company_id in order.
    ordered_table: str = "entry"
    # A company can be reached more than once.
    has_duplicates: bool = False


class Tier(NamedTuple):
    matched_value: MatchedValue
    # Tests one `entry`.
    condition: str
    # Their union is a superset of the matches. Empty if the index rules out a match.
    scans: list[Scan]
    # Scores a name that meets the condition: lower is better, and None is no match.
    score_name: Callable[[str], int | None] | None = None
    # The tier applies only if no earlier one has a match.
    is_fallback: bool = False


@dataclass(frozen=True)
class TierBuilder:
    query: ParsedQuery
    runner: StatementRunner

    def build_tiers(self) -> list[Tier]:
        name_tier, alias_tier, legal_rep_tier, party_tier = self._build_lookup_tiers()
        tiers = [
            name_tier,
            alias_tier,
            self._build_brand_tier(),
            legal_rep_tier,
            party_tier,
            self._build_substring_tier(),
            Tier(
                MatchedValue.ALIAS,
                self._match_all("aliases", self.query.words),
                self._scan_postings(self.query.get_rarest_tokens(1, ALIAS_PREFIX)),
            ),
        ]
        if self.query.is_list_of_common_words():
            # Common words are neither abbreviated nor mistyped.
            return tiers
        if self.query.text.isascii():
            tiers += [self._build_pinyin_tier("pinyin"), self._build_pinyin_tier("initials")]
        elif len(self.query.text) >= MIN_ABBREVIATION_LENGTH:
            tiers.append(self._build_abbreviation_tier())
        return [*tiers, self._build_typo_tier()]

    def _build_lookup_tiers(self) -> list[Tier]:
        """Match whole values. Most queries match none, so one statement probes all four."""
        text = self.runner.bind_value(self.query.text)
        alias_values = self.runner.bind_value(self.query.get_alias_values())
        selections = {
            MatchedValue.NAME: f"id FROM companies WHERE normalized_name = {text}",
            MatchedValue.ALIAS: (
                f"company_id FROM company_aliases WHERE normalized_value IN {alias_values}"
            ),
            MatchedValue.LEGAL_REP: f"company_id FROM search_entries WHERE legal_rep = {text}",
            MatchedValue.PARTY: (
                f"company_id FROM party_links WHERE normalized_party_name = {text}"
                f" AND relationship != '{Relationship.BRANCH}'"
            ),
        }
        [probe_results] = self.runner.select_rows(
            ", ".join(f"EXISTS (SELECT {selection})" for selection in selections.values())
        )
        conditions = {
            matched_value: f"entry.company_id IN (SELECT {selection})"
            for matched_value, selection in selections.items()
        }
        # Unlike the subquery, this reads an index that is already in rank order.
        conditions[MatchedValue.LEGAL_REP] = f"entry.legal_rep = {text}"
        return [
            Tier(matched_value, condition, [Scan()] if exists else [])
            for (matched_value, condition), exists in zip(
                conditions.items(), probe_results, strict=True
            )
        ]

    def _build_brand_tier(self) -> Tier:
        tokens = [get_brand_token(self.query.text), *self.query.get_rarest_tokens(1)]
        scans = self._scan_postings([min(tokens, key=self.query.frequencies.__getitem__)])
        return Tier(MatchedValue.NAME, self._match("core_name", f"{self.query.text}%"), scans)

    def _build_substring_tier(self) -> Tier:
        tokens = self.query.get_rarest_tokens(1)
        scans = self._scan_postings(tokens) if tokens else [Scan()]
        return Tier(MatchedValue.NAME, self._match_all("name", self.query.words), scans)

    def _build_pinyin_tier(self, column: str) -> Tier:
        text, suffixes = self.query.text, self.runner.bind_value(list(REGION_SUFFIXES))
        is_initials = column == "initials"
        core_conditions = self._match_readings(f"core_{column}", is_initials=is_initials)
        conditions = self._match_readings(column, is_initials=is_initials) + [
            self._match(column, f"{variant}%")
            + f" AND SUBSTR(entry.name, {suffix_index + 1}, 1) IN {suffixes}"
            for variant, suffix_index in sorted(
                insert_region_suffixes(text, is_initials=is_initials)
            )
        ]
        scans = [Scan(" OR ".join(core_conditions)), Scan(" OR ".join(conditions))]
        return Tier(MatchedValue.PINYIN, " OR ".join(core_conditions + conditions), scans)

    def _match_readings(self, column: str, *, is_initials: bool) -> list[str]:
        text = self.query.text
        return [self._match(column, f"{text}%")] + [
            f"{self._match(column, f'{variant}%')} AND {self._match('name', f'%{character}%')}"
            for variant, character in replace_other_readings(text, is_initials=is_initials)
        ]

    def _build_abbreviation_tier(self) -> Tier:
        text = self.query.text
        return Tier(
            MatchedValue.ABBREVIATION,
            self._match_all("name", sorted(set(text))),
            self._scan_postings(self.query.get_abbreviation_tokens()),
            score_name=partial(score_abbreviation, text),
            is_fallback=len(self.query.words) > 1 or len(text) >= SPECIFIC_QUERY_LENGTH,
        )

    def _build_typo_tier(self) -> Tier:
        patterns = get_typo_patterns(self.query.text)
        tokens = self.query.get_typo_tokens() if patterns else {}
        condition = " OR ".join(self._match("name", f"%{pattern}%") for pattern in patterns)
        scans = [
            scan
            for token, typo_indexes in tokens.items()
            for scan in self._scan_postings([token], typo_indexes)
        ]
        return Tier(MatchedValue.SIMILAR_NAME, condition, scans, is_fallback=True)

    def _match(self, column: str, pattern: str) -> str:
        return f"entry.{column} LIKE {self.runner.bind_value(pattern)}"

    def _match_all(self, column: str, words: list[str]) -> str:
        return " AND ".join(self._match(column, f"%{word}%") for word in words)

    def _scan_postings(self, tokens: list[str], typo_indexes: Collection[int] = ()) -> list[Scan]:
        """Skip the texts that lack a character of the query, except one at typo_indexes."""
        text = self.query.text
        required_text = "".join(
            character for index, character in enumerate(text) if index not in typo_indexes
        )
        condition = f"{compute_signature(required_text)} & ~posting.signature = 0"
        if typo_indexes:
            condition += f" AND BIT_COUNT({compute_signature(text)} & ~posting.signature) <= 1"
        return [
            self._scan_token(token, condition) for token in tokens if self.query.frequencies[token]
        ]

    def _scan_token(self, token: str, signature_condition: str) -> Scan:
        """A token of one character stands for all the bigrams that start with it."""
        is_prefix = len(token) == 1
        operator, value = ("LIKE", f"{token}%") if is_prefix else ("=", token)
        condition = f"posting.token {operator} {self.runner.bind_value(value)}"
        return Scan(f"{condition} AND {signature_condition}", POSTING_TABLES, "posting", is_prefix)
