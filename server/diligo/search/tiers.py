"""The ways in which a company can match a query, best first."""

from collections.abc import Callable, Iterator
from enum import Enum, auto
from functools import partial
from typing import NamedTuple

import sqlalchemy as sa
from sqlmodel import col

from diligo.companies.models import Company, CompanyAlias, PartyLink, Relationship
from diligo.search.approximation import (
    MIN_ABBREVIATION_LENGTH,
    get_typo_patterns,
    score_abbreviation,
)
from diligo.search.models import SearchEntry, SearchPosting
from diligo.search.pinyin import insert_region_suffixes
from diligo.search.query import ParsedQuery
from diligo.search.regions import REGION_SUFFIXES
from diligo.search.tokens import ALIAS_PREFIX, compute_signature, get_brand_token

# A query this long that a name contains is not also an abbreviation.
SPECIFIC_QUERY_LENGTH = 8

Condition = sa.ColumnElement[bool]
# Selects (static_rank, company_id) through an index, with search_entries joined.
Scan = sa.Select[int, int]

NAME = col(SearchEntry.name)
ENTRY_ID = col(SearchEntry.company_id)
ENTRY_SCAN: Scan = sa.select(col(SearchEntry.static_rank), ENTRY_ID)
POSTING_SCAN: Scan = (
    sa.select(col(SearchPosting.static_rank), col(SearchPosting.company_id))
    .prefix_with("STRAIGHT_JOIN")
    .join(SearchEntry, col(SearchPosting.company_id) == ENTRY_ID)
)


class MatchedValue(Enum):
    NAME = auto()
    ABBREVIATION = auto()
    SIMILAR_NAME = auto()
    PINYIN = auto()
    ALIAS = auto()
    LEGAL_REP = auto()
    PARTY = auto()


class Tier(NamedTuple):
    matched_value: MatchedValue
    # Tests one row of search_entries.
    condition: Condition
    # Their union is a superset of the matches. Empty if token frequencies rule out a match.
    scans: list[Scan]
    # Scores a name that meets the condition: lower is better, and None is no match.
    score_name: Callable[[str], int | None] | None = None


class TierPlan(NamedTuple):
    # Building SQL costs as much as running it, so a tier is built only when it is reached.
    build: Callable[[], Tier]
    # The tier applies only if no earlier one has a match.
    is_fallback: bool = False


def plan_tiers(query: ParsedQuery) -> Iterator[TierPlan]:
    for build_tier in (
        _build_exact_name_tier,
        _build_exact_alias_tier,
        _build_brand_tier,
        _build_legal_rep_tier,
        _build_party_tier,
        _build_substring_tier,
        _build_alias_substring_tier,
    ):
        yield TierPlan(partial(build_tier, query))
    if query.text.isascii():
        yield TierPlan(partial(_build_pinyin_tier, query, is_initials=False))
        yield TierPlan(partial(_build_pinyin_tier, query, is_initials=True))
    elif len(query.text) >= MIN_ABBREVIATION_LENGTH:
        is_specific = len(query.words) > 1 or len(query.text) >= SPECIFIC_QUERY_LENGTH
        yield TierPlan(partial(_build_abbreviation_tier, query), is_fallback=is_specific)
    yield TierPlan(partial(_build_typo_tier, query), is_fallback=True)


def _build_exact_name_tier(query: ParsedQuery) -> Tier:
    company_ids = sa.select(col(Company.id)).where(col(Company.normalized_name) == query.text)
    return Tier(MatchedValue.NAME, ENTRY_ID.in_(company_ids.correlate(None)), [ENTRY_SCAN])


def _build_exact_alias_tier(query: ParsedQuery) -> Tier:
    company_ids = sa.select(col(CompanyAlias.company_id)).where(
        col(CompanyAlias.normalized_value).in_(query.get_alias_values())
    )
    return Tier(MatchedValue.ALIAS, ENTRY_ID.in_(company_ids), [ENTRY_SCAN])


def _build_brand_tier(query: ParsedQuery) -> Tier:
    tokens = [get_brand_token(query.text), *query.get_rarest_tokens(1)]
    scans = _scan_postings(query, [min(tokens, key=query.frequencies.__getitem__)])
    return Tier(MatchedValue.NAME, col(SearchEntry.core_name).startswith(query.text), scans)


def _build_legal_rep_tier(query: ParsedQuery) -> Tier:
    return Tier(MatchedValue.LEGAL_REP, col(SearchEntry.legal_rep) == query.text, [ENTRY_SCAN])


def _build_party_tier(query: ParsedQuery) -> Tier:
    company_ids = sa.select(col(PartyLink.company_id)).where(
        col(PartyLink.normalized_party_name) == query.text,
        col(PartyLink.relationship) != Relationship.BRANCH,
    )
    return Tier(MatchedValue.PARTY, ENTRY_ID.in_(company_ids), [ENTRY_SCAN])


def _build_substring_tier(query: ParsedQuery) -> Tier:
    tokens = query.get_rarest_tokens(1)
    scans = _scan_postings(query, tokens) if tokens else [ENTRY_SCAN]
    return Tier(MatchedValue.NAME, sa.and_(*map(NAME.contains, query.words)), scans)


def _build_alias_substring_tier(query: ParsedQuery) -> Tier:
    condition = sa.and_(*map(col(SearchEntry.aliases).contains, query.words))
    scans = _scan_postings(query, query.get_rarest_tokens(1, ALIAS_PREFIX))
    return Tier(MatchedValue.ALIAS, condition, scans)


def _build_pinyin_tier(query: ParsedQuery, *, is_initials: bool) -> Tier:
    core_column = col(SearchEntry.core_initials if is_initials else SearchEntry.core_pinyin)
    column = col(SearchEntry.initials if is_initials else SearchEntry.pinyin)
    is_core_prefix = core_column.like(f"{query.text}%")
    is_prefix = sa.or_(
        column.like(f"{query.text}%"),
        *(
            column.like(f"{text}%") & sa.func.substr(NAME, index + 1, 1).in_(list(REGION_SUFFIXES))
            for text, index in sorted(insert_region_suffixes(query.text, is_initials=is_initials))
        ),
    )
    scans = [ENTRY_SCAN.where(is_core_prefix), ENTRY_SCAN.where(is_prefix)]
    return Tier(MatchedValue.PINYIN, is_core_prefix | is_prefix, scans)


def _build_abbreviation_tier(query: ParsedQuery) -> Tier:
    condition = sa.and_(*map(NAME.contains, sorted(set(query.text))))
    scans = _scan_postings(query, query.get_abbreviation_tokens())
    score_name = partial(score_abbreviation, query.text)
    return Tier(MatchedValue.ABBREVIATION, condition, scans, score_name)


def _build_typo_tier(query: ParsedQuery) -> Tier:
    patterns = get_typo_patterns(query.text)
    tokens = query.get_typo_tokens() if patterns else []
    condition = sa.or_(sa.false(), *(NAME.like(f"%{pattern}%") for pattern in patterns))
    scans = _scan_postings(query, tokens, max_missing_count=1)
    return Tier(MatchedValue.SIMILAR_NAME, condition, scans)


def _scan_postings(query: ParsedQuery, tokens: list[str], max_missing_count: int = 0) -> list[Scan]:
    """Scan each token, skipping texts that lack over max_missing_count of query's characters."""
    tokens = [token for token in tokens if query.frequencies[token]]
    if not tokens:
        return []
    signature = compute_signature(query.text)
    shared_count = sa.func.bit_count(col(SearchPosting.signature).bitwise_and(signature))
    scan = POSTING_SCAN.where(shared_count >= signature.bit_count() - max_missing_count)
    return [scan.where(col(SearchPosting.token) == token) for token in tokens]
