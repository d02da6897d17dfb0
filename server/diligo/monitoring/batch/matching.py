"""Matches pasted entries to companies. Only an exact, unique and consistent match is matched."""

import re
from collections import defaultdict
from datetime import datetime
from typing import NamedTuple

from sqlmodel import Session, col, select

from diligo.companies.models import AliasKind, Company, CompanyAlias
from diligo.companies.summaries import summarize_companies
from diligo.errors import InvalidInputError
from diligo.monitoring.batch.pasted_list import PastedEntry, parse_pasted_list
from diligo.monitoring.batch.schemas import (
    Candidate,
    EntryMatch,
    MatchBasis,
    MatchOutcome,
    MatchResult,
)
from diligo.monitoring.batch.watching import find_companies
from diligo.monitoring.watches import MAX_WATCH_COUNT, load_watched_ids

# A spreadsheet keeps 15 significant digits of a number.
ROUNDED_CODE_PATTERN = re.compile(r"\d{15}000")


class Hit(NamedTuple):
    company: Company
    basis: MatchBasis


class Resolution(NamedTuple):
    entry: PastedEntry
    outcome: MatchOutcome
    hits: list[Hit]
    is_code_rounded: bool


def match_pasted_list(session: Session, user_id: str, text: str, now: datetime) -> MatchResult:
    entries = parse_pasted_list(text)
    if not entries:
        raise InvalidInputError("no_entries", "text contains no company name or credit code")
    resolutions = _resolve_entries(session, entries)
    if len(resolutions) > MAX_WATCH_COUNT:
        raise InvalidInputError(
            "too_many_entries",
            f"text has {len(resolutions)} distinct entries; the limit is {MAX_WATCH_COUNT}",
        )
    companies = {hit.company.id: hit.company for item in resolutions for hit in item.hits}
    summaries = summarize_companies(session, list(companies.values()), now)
    summaries_by_id = dict(zip(companies, summaries, strict=True))
    watched_ids = load_watched_ids(session, user_id)
    items = [
        EntryMatch(
            name=entry.name,
            code=entry.code,
            is_code_rounded=is_code_rounded,
            outcome=outcome,
            candidates=[
                Candidate(
                    company=summaries_by_id[company.id],
                    matched_by=basis,
                    is_watched=company.id in watched_ids,
                )
                for company, basis in hits
            ],
        )
        for entry, outcome, hits, is_code_rounded in resolutions
    ]
    return MatchResult(items=items, duplicate_count=len(entries) - len(items))


def _resolve_entries(session: Session, entries: list[PastedEntry]) -> list[Resolution]:
    """Return one resolution for each matched company and each other distinct entry."""
    companies_by_code = find_companies(session, (entry.credit_code or "" for entry in entries))
    hits_by_name = _find_names(session, {entry.normalized_name for entry in entries} - {""})
    resolutions: dict[object, Resolution] = {}
    for index, entry in enumerate(entries):
        code_company = companies_by_code.get(entry.credit_code or "")
        resolution = _resolve_entry(entry, code_company, hits_by_name[entry.normalized_name])
        key: object = (entry.normalized_name, entry.code)
        if resolution.outcome == "matched":
            key = resolution.hits[0].company.id
        elif resolution.is_code_rounded and not entry.name:
            # Different codes can round to the same number.
            key = ("rounded", index)
        resolutions.setdefault(key, resolution)
    return list(resolutions.values())


def _find_names(session: Session, names: set[str]) -> defaultdict[str, list[Hit]]:
    hits: defaultdict[str, list[Hit]] = defaultdict(list)
    name_query = select(Company).where(col(Company.normalized_name).in_(names))
    for company in session.exec(name_query.order_by(col(Company.id))):
        hits[company.normalized_name].append(Hit(company, "name"))
    alias_query = (
        select(Company, CompanyAlias.normalized_value)
        .join(CompanyAlias, col(CompanyAlias.company_id) == Company.id)
        .where(CompanyAlias.kind == AliasKind.FORMER_NAME)
        .where(col(CompanyAlias.normalized_value).in_(names))
        .order_by(col(Company.id))
    )
    for company, former_name in session.exec(alias_query):
        if former_name != company.normalized_name:
            hits[former_name].append(Hit(company, "former_name"))
    return hits


def _resolve_entry(
    entry: PastedEntry, code_company: Company | None, name_hits: list[Hit]
) -> Resolution:
    if code_company:
        code_hit = Hit(code_company, "credit_code")
        if not entry.name or any(hit.company.id == code_company.id for hit in name_hits):
            return Resolution(entry, "matched", [code_hit], is_code_rounded=False)
        return Resolution(entry, "conflict", [code_hit, *name_hits], is_code_rounded=False)

    is_code_rounded = entry.code is not None and (
        entry.credit_code is None or ROUNDED_CODE_PATTERN.fullmatch(entry.credit_code) is not None
    )
    outcome: MatchOutcome
    if not name_hits:
        outcome = "not_found"
    elif entry.code and not is_code_rounded:
        outcome = "conflict"
    else:
        outcome = "matched" if len(name_hits) == 1 else "ambiguous"
    return Resolution(entry, outcome, name_hits, is_code_rounded)
