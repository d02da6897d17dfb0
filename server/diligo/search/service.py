"""Finds companies by credit code, name, alias or person."""

from datetime import datetime
from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlmodel import Session, col, select

from diligo.companies.cursors import decode_cursor, encode_cursor
from diligo.companies.models import Company
from diligo.companies.service import find_company
from diligo.companies.summaries import summarize_companies
from diligo.schemas import Page
from diligo.search.matches import explain_matches
from diligo.search.query import parse_query
from diligo.search.schemas import SearchMatch, SearchResult, TextSegment
from diligo.search.tiers import Position, build_tiers, scan_tiers

PAGE_SIZE = 20

CursorNumber = Annotated[int, Field(ge=0, lt=2**31)]
CURSOR: TypeAdapter[tuple[int, int, int]] = TypeAdapter(
    tuple[CursorNumber, CursorNumber, CursorNumber]
)


def search_companies(
    session: Session, text: str, cursor: str | None, now: datetime
) -> Page[SearchResult]:
    after = None if cursor is None else Position(*decode_cursor(CURSOR, cursor))
    if company := find_company(session, "".join(text.split())):
        segment = TextSegment(text=company.credit_code, is_match=True)
        match = SearchMatch(kind="credit_code", segments=[segment])
        return Page(items=_build_results(session, [company], [match], now))

    query = parse_query(session, text)
    if query is None:
        return Page(items=[])
    tiers = build_tiers(query)
    positions = list(scan_tiers(session, tiers, after, PAGE_SIZE + 1))
    if not positions:
        return Page(items=[])
    has_next_page = len(positions) > PAGE_SIZE
    positions = positions[:PAGE_SIZE]

    company_ids = [position.company_id for position in positions]
    companies = session.exec(select(Company).where(col(Company.id).in_(company_ids)))
    companies_by_id = {company.id: company for company in companies}
    hits = [
        (companies_by_id[position.company_id], tiers[position.tier_index].matched_value)
        for position in positions
    ]
    matches = explain_matches(session, query, hits)
    return Page(
        items=_build_results(session, [company for company, _ in hits], matches, now),
        next_cursor=encode_cursor(CURSOR, positions[-1]) if has_next_page else None,
    )


def _build_results(
    session: Session, companies: list[Company], matches: list[SearchMatch], now: datetime
) -> list[SearchResult]:
    summaries = summarize_companies(session, companies, now)
    return [
        SearchResult(**dict(summary), match=match)
        for summary, match in zip(summaries, matches, strict=True)
    ]
