"""Finds companies by credit code, name, alias or person."""

from datetime import datetime
from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlmodel import Session, col, select

from diligo.companies.cursors import decode_cursor, encode_cursor
from diligo.companies.models import Company
from diligo.companies.normalization import normalize_text
from diligo.companies.service import find_company
from diligo.companies.summaries import summarize_companies
from diligo.errors import UnavailableError
from diligo.search.filters import SearchFilters
from diligo.search.matches import explain_matches
from diligo.search.query import ParsedQuery, parse_query
from diligo.search.scanning import Hit, Position, scan_tiers
from diligo.search.schemas import SearchMatch, SearchPage, SearchResult, TextSegment

PAGE_SIZE = 20

CursorNumber = Annotated[int, Field(ge=0, lt=2**31)]
CURSOR: TypeAdapter[tuple[int, int, int]] = TypeAdapter(
    tuple[CursorNumber, CursorNumber, CursorNumber]
)


def search_companies(
    session: Session, text: str, filters: SearchFilters, cursor: str | None, now: datetime
) -> SearchPage:
    """A credit code names one company, so it ignores filters."""
    after = None if cursor is None else Position(*decode_cursor(CURSOR, cursor))
    if company := find_company(session, normalize_text(text)):
        segment = TextSegment(text=company.credit_code, is_match=True)
        match = SearchMatch(kind="credit_code", segments=[segment])
        return SearchPage(items=_build_results(session, [company], [match], now))

    query = parse_query(session, text)
    if query is None:
        return SearchPage(items=[])
    result = scan_tiers(session.connection(), query, filters, after, PAGE_SIZE + 1)
    if result.has_timed_out and not result.hits:
        raise UnavailableError("search_timeout", "The search timed out before it found a match")
    hits = result.hits[:PAGE_SIZE]
    items = _describe_hits(session, query, hits, now) if hits else []
    if len(result.hits) > PAGE_SIZE:
        return SearchPage(items=items, next_cursor=encode_cursor(CURSOR, hits[-1].position))
    return SearchPage(items=items, is_incomplete=result.has_timed_out or result.is_truncated)


def _describe_hits(
    session: Session, query: ParsedQuery, hits: list[Hit], now: datetime
) -> list[SearchResult]:
    company_ids = [hit.position.company_id for hit in hits]
    rows = session.exec(select(Company).where(col(Company.id).in_(company_ids)))
    companies = sorted(rows, key=lambda company: company_ids.index(company.id))
    matched_values = [hit.matched_value for hit in hits]
    matches = explain_matches(session, query, list(zip(companies, matched_values, strict=True)))
    return _build_results(session, companies, matches, now)


def _build_results(
    session: Session, companies: list[Company], matches: list[SearchMatch], now: datetime
) -> list[SearchResult]:
    summaries = summarize_companies(session, companies, now)
    return [
        SearchResult(**dict(summary), match=match)
        for summary, match in zip(summaries, matches, strict=True)
    ]
