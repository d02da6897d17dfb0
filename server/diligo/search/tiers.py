"""The ways in which a company can match a query, best first.

A company belongs to the first tier whose condition it meets. Tiers are therefore disjoint, and
(tier, static_rank, company_id) is a total order that a cursor can resume without repeats.
"""

from collections.abc import Iterator
from enum import Enum, auto
from typing import NamedTuple

import sqlalchemy as sa
from sqlmodel import Session, col

from diligo.companies.models import Company, CompanyAlias, PartyLink, Relationship
from diligo.search.models import SearchEntry, SearchPosting
from diligo.search.query import ParsedQuery
from diligo.search.tokens import ALIAS_PREFIX, get_brand_token

Condition = sa.ColumnElement[bool]


class MatchedValue(Enum):
    NAME = auto()
    ALIAS = auto()
    LEGAL_REP = auto()
    PARTY = auto()


class Tier(NamedTuple):
    matched_value: MatchedValue
    # Tests one row of search_entries.
    condition: Condition
    # Selects (static_rank, company_id) of a superset of the matches, through an index, with
    # search_entries joined. None when the token frequencies prove that nothing matches.
    candidates: sa.Select[int, int] | None


class Position(NamedTuple):
    tier_index: int
    static_rank: int
    company_id: int


def build_tiers(query: ParsedQuery) -> list[Tier]:
    name, aliases = col(SearchEntry.name), col(SearchEntry.aliases)
    is_legal_rep = col(SearchEntry.legal_rep) == query.text
    is_party = (col(PartyLink.normalized_party_name) == query.text) & (
        col(PartyLink.relationship) != Relationship.BRANCH
    )
    name_token, alias_token = query.get_rarest_token(), query.get_rarest_token(ALIAS_PREFIX)
    return [
        Tier(
            MatchedValue.NAME,
            name == query.text,
            _select_entries().where(
                col(SearchEntry.company_id).in_(
                    sa.select(col(Company.id)).where(col(Company.normalized_name) == query.text)
                )
            ),
        ),
        _build_lookup_tier(
            MatchedValue.ALIAS,
            sa.select(col(CompanyAlias.company_id)).where(
                col(CompanyAlias.normalized_value) == query.text
            ),
        ),
        Tier(
            MatchedValue.NAME,
            col(SearchEntry.core_name).startswith(query.text),
            _select_postings(query, get_brand_token(query.text)),
        ),
        Tier(MatchedValue.LEGAL_REP, is_legal_rep, _select_entries()),
        _build_lookup_tier(
            MatchedValue.PARTY, sa.select(col(PartyLink.company_id)).where(is_party)
        ),
        Tier(
            MatchedValue.NAME,
            sa.and_(*(name.contains(word) for word in query.words)),
            _select_postings(query, name_token) if name_token else _select_entries(),
        ),
        Tier(
            MatchedValue.ALIAS,
            sa.and_(*(aliases.contains(word) for word in query.words)),
            _select_postings(query, alias_token) if alias_token else None,
        ),
    ]


def scan_tiers(
    session: Session, tiers: list[Tier], after: Position | None, limit: int
) -> Iterator[Position]:
    """Yield the first limit matches that follow the position after."""
    for tier_index, tier in enumerate(tiers):
        if tier.candidates is None or (after and tier_index < after.tier_index):
            continue
        rank, company_id = tier.candidates.selected_columns
        statement = tier.candidates.where(
            tier.condition, *(~earlier.condition for earlier in tiers[:tier_index])
        )
        if after and tier_index == after.tier_index:
            statement = statement.where(
                (rank > after.static_rank)
                | (rank == after.static_rank) & (company_id > after.company_id)
            )
        for row in session.connection().execute(statement.order_by(rank, company_id).limit(limit)):
            limit -= 1
            yield Position(tier_index, *row)
        if limit == 0:
            return


def _build_lookup_tier(matched_value: MatchedValue, company_ids: sa.Select[int]) -> Tier:
    condition = col(SearchEntry.company_id).in_(company_ids)
    return Tier(matched_value, condition, _select_entries())


def _select_entries() -> sa.Select[int, int]:
    return sa.select(col(SearchEntry.static_rank), col(SearchEntry.company_id))


def _select_postings(query: ParsedQuery, token: str) -> sa.Select[int, int] | None:
    if not query.frequencies.get(token):
        return None
    return (
        sa.select(col(SearchPosting.static_rank), col(SearchPosting.company_id))
        .prefix_with("STRAIGHT_JOIN")
        .join(SearchEntry, col(SearchEntry.company_id) == SearchPosting.company_id)
        .where(col(SearchPosting.token) == token)
    )
