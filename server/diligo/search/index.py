"""Keeps the search index in step with companies and their aliases."""

import math
from collections import Counter, defaultdict
from collections.abc import Collection
from decimal import Decimal
from typing import NamedTuple

import sqlalchemy as sa
from sqlalchemy.dialects.mysql import insert
from sqlmodel import col

from diligo.companies.models import (
    MAX_NAME_LENGTH,
    AliasKind,
    Company,
    CompanyAlias,
    CompanyStatus,
)
from diligo.companies.normalization import normalize_text
from diligo.search.models import SearchEntry, SearchPosting, SearchTokenFrequency
from diligo.search.tokens import ALIAS_PREFIX, get_bigrams, get_brand_token, get_core_name

CAPITAL_RANK_COUNT = 64
CAPITAL_RANKS_PER_DECADE = 4
STATUS_RANKS = {CompanyStatus.ACTIVE: 0, CompanyStatus.UNKNOWN: 1}
INACTIVE_STATUS_RANK = 2


class Entry(NamedTuple):
    """A SearchEntry row as a hashable value."""

    company_id: int
    static_rank: int
    name: str
    core_name: str
    legal_rep: str
    aliases: str


class Posting(NamedTuple):
    token: str
    static_rank: int
    company_id: int


def index_companies(connection: sa.Connection, company_ids: Collection[int]) -> None:
    """Update the index for one batch of companies, writing only what differs.

    Call it in the transaction that changes the companies or their aliases.
    """
    stored_rows = connection.execute(
        sa.select(SearchEntry).where(col(SearchEntry.company_id).in_(company_ids))
    )
    stored_entries = {Entry(**row) for row in stored_rows.mappings()}
    current_entries = _build_entries(connection, company_ids)
    old_entries = stored_entries - current_entries
    new_entries = current_entries - stored_entries

    if old_entries:
        old_ids = [entry.company_id for entry in old_entries]
        connection.execute(sa.delete(SearchEntry).where(col(SearchEntry.company_id).in_(old_ids)))
    if new_entries:
        connection.execute(insert(SearchEntry), [entry._asdict() for entry in sorted(new_entries)])

    old_postings = _build_postings(old_entries)
    new_postings = _build_postings(new_entries)
    _write_postings(connection, old_postings - new_postings, new_postings - old_postings)


def compute_static_rank(status: CompanyStatus, capital: Decimal | None) -> int:
    """Rank active companies first, then by capital on a logarithmic scale."""
    capital_rank = int(math.log10(max(capital or 1, 1)) * CAPITAL_RANKS_PER_DECADE)
    status_rank = STATUS_RANKS.get(status, INACTIVE_STATUS_RANK)
    return (status_rank + 1) * CAPITAL_RANK_COUNT - min(capital_rank, CAPITAL_RANK_COUNT - 1)


def _build_entries(connection: sa.Connection, company_ids: Collection[int]) -> set[Entry]:
    aliases = defaultdict(list)
    for alias in connection.execute(
        sa.select(CompanyAlias).where(
            col(CompanyAlias.company_id).in_(company_ids),
            col(CompanyAlias.kind) != AliasKind.STOCK_CODE,
        )
    ):
        aliases[alias.company_id].append(alias.normalized_value)
    return {
        Entry(
            company_id=company.id,
            static_rank=compute_static_rank(company.status, company.registered_capital),
            name=company.normalized_name,
            core_name=get_core_name(company.normalized_name),
            legal_rep=normalize_text(company.legal_rep or "")[:MAX_NAME_LENGTH],
            aliases=" ".join(sorted(aliases[company.id])),
        )
        for company in connection.execute(
            sa.select(Company).where(col(Company.id).in_(company_ids))
        )
    }


def _build_postings(entries: set[Entry]) -> set[Posting]:
    return {
        Posting(token, entry.static_rank, entry.company_id)
        for entry in entries
        for token in (
            get_brand_token(entry.core_name),
            *get_bigrams([entry.name]),
            *get_bigrams(entry.aliases.split(), ALIAS_PREFIX),
        )
    }


def _write_postings(
    connection: sa.Connection, removed_postings: set[Posting], added_postings: set[Posting]
) -> None:
    if removed_postings:
        key = sa.tuple_(*sa.inspect(SearchPosting).primary_key)
        connection.execute(sa.delete(SearchPosting).where(key.in_(sorted(removed_postings))))
    if added_postings:
        rows = [posting._asdict() for posting in sorted(added_postings)]
        connection.execute(insert(SearchPosting), rows)

    count_changes = Counter(posting.token for posting in added_postings)
    count_changes.subtract(posting.token for posting in removed_postings)
    changes = [
        {"token": token, "company_count": change}
        for token, change in sorted(count_changes.items())
        if change
    ]
    if changes:
        statement = insert(SearchTokenFrequency)
        company_count = col(SearchTokenFrequency.company_count) + statement.inserted.company_count
        connection.execute(statement.on_duplicate_key_update(company_count=company_count), changes)
