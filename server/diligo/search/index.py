"""Keeps the search index in step with companies and their aliases.

Call these functions in the transaction that writes the companies or their aliases.
"""

import math
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Mapping
from decimal import Decimal
from typing import Any, NamedTuple

import sqlalchemy as sa
from sqlmodel import col

from diligo.bulk import insert_values
from diligo.companies.models import (
    MAX_NAME_LENGTH,
    AliasKind,
    Company,
    CompanyAlias,
    CompanyStatus,
)
from diligo.companies.normalization import normalize_text
from diligo.search.models import MAX_PINYIN_LENGTH, SearchEntry, SearchPosting, SearchTokenFrequency
from diligo.search.pinyin import get_initials, get_syllables
from diligo.search.regions import get_core_name
from diligo.search.tokens import ALIAS_PREFIX, compute_signature, get_bigrams, get_brand_token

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
    pinyin: str
    core_pinyin: str
    initials: str
    core_initials: str


# token, static_rank, company_id and signature.
Posting = tuple[str, int, int, int]

POSTING_KEYS = ("token", "static_rank", "company_id", "signature")
FREQUENCY_KEYS = ("token", "company_count")
ADD_FREQUENCY = "company_count = company_count + VALUES(company_count)"


def index_new_companies(connection: sa.Connection, companies: Iterable[Mapping[str, Any]]) -> None:
    """Index rows of the companies table that have no entry and no alias, without reading."""
    entries = [_build_entry(company, []) for company in companies]
    _insert_entries(connection, entries)
    _write_postings(connection, [], _build_postings(entries))


def index_companies(connection: sa.Connection, company_ids: Collection[int]) -> int:
    """Update the index for one batch of companies, and return how many entries differed."""
    stored_rows = connection.execute(
        sa.select(SearchEntry).where(col(SearchEntry.company_id).in_(company_ids))
    )
    stored_entries = {Entry(**row) for row in stored_rows.mappings()}
    current_entries = _read_current_entries(connection, company_ids)
    old_entries = stored_entries - current_entries
    new_entries = current_entries - stored_entries

    if old_entries:
        old_ids = [entry.company_id for entry in old_entries]
        connection.execute(sa.delete(SearchEntry).where(col(SearchEntry.company_id).in_(old_ids)))
    _insert_entries(connection, new_entries)

    old_postings = set(_build_postings(old_entries))
    new_postings = set(_build_postings(new_entries))
    _write_postings(connection, old_postings - new_postings, new_postings - old_postings)
    return len(new_entries)


def compute_static_rank(status: CompanyStatus, capital: Decimal | None) -> int:
    """Rank active companies first, then by capital on a logarithmic scale."""
    capital_rank = int(math.log10(max(capital or 1, 1)) * CAPITAL_RANKS_PER_DECADE)
    status_rank = STATUS_RANKS.get(status, INACTIVE_STATUS_RANK)
    return (status_rank + 1) * CAPITAL_RANK_COUNT - min(capital_rank, CAPITAL_RANK_COUNT - 1)


def _read_current_entries(connection: sa.Connection, company_ids: Collection[int]) -> set[Entry]:
    aliases = defaultdict(list)
    for alias in connection.execute(
        sa.select(CompanyAlias).where(
            col(CompanyAlias.company_id).in_(company_ids),
            col(CompanyAlias.kind) != AliasKind.STOCK_CODE,
        )
    ):
        aliases[alias.company_id].append(alias.normalized_value)
    companies = connection.execute(sa.select(Company).where(col(Company.id).in_(company_ids)))
    return {_build_entry(dict(company), aliases[company["id"]]) for company in companies.mappings()}


def _build_entry(company: Mapping[str, Any], aliases: list[str]) -> Entry:
    name = company["normalized_name"]
    core_name = get_core_name(name)
    region_length = len(name) - len(core_name)
    syllables = get_syllables(name)
    initials = get_initials(syllables)
    return Entry(
        company_id=company["id"],
        static_rank=compute_static_rank(company["status"], company["registered_capital"]),
        name=name,
        core_name=core_name,
        legal_rep=normalize_text(company["legal_rep"] or "")[:MAX_NAME_LENGTH],
        aliases=" ".join(sorted(aliases)),
        pinyin="".join(syllables)[:MAX_PINYIN_LENGTH],
        core_pinyin="".join(syllables[region_length:])[:MAX_PINYIN_LENGTH],
        initials="".join(initials)[:MAX_PINYIN_LENGTH],
        core_initials="".join(initials[region_length:])[:MAX_PINYIN_LENGTH],
    )


def _build_postings(entries: Iterable[Entry]) -> list[Posting]:
    postings: list[Posting] = []
    for entry in entries:
        company_id, rank = entry.company_id, entry.static_rank
        signature = compute_signature(entry.name)
        postings.append((get_brand_token(entry.core_name), rank, company_id, signature))
        postings += [(token, rank, company_id, signature) for token in get_bigrams([entry.name])]
        if entry.aliases:
            signature = compute_signature(entry.aliases)
            tokens = get_bigrams(entry.aliases.split(), ALIAS_PREFIX)
            postings += [(token, rank, company_id, signature) for token in tokens]
    return postings


def _insert_entries(connection: sa.Connection, entries: Collection[Entry]) -> None:
    insert_values(connection, SearchEntry, Entry._fields, sorted(entries))


def _write_postings(
    connection: sa.Connection,
    removed_postings: Collection[Posting],
    added_postings: Collection[Posting],
) -> None:
    if removed_postings:
        key = sa.tuple_(*sa.inspect(SearchPosting).primary_key)
        removed_keys = sorted(posting[:3] for posting in removed_postings)
        connection.execute(sa.delete(SearchPosting).where(key.in_(removed_keys)))
    insert_values(connection, SearchPosting, POSTING_KEYS, sorted(added_postings))

    count_changes = Counter([posting[0] for posting in added_postings])
    count_changes.subtract(posting[0] for posting in removed_postings)
    if changes := sorted(item for item in count_changes.items() if item[1]):
        insert_values(connection, SearchTokenFrequency, FREQUENCY_KEYS, changes, ADD_FREQUENCY)
