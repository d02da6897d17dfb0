"""Explains why each company of a result page matched."""

from sqlmodel import Session, col, select

from diligo.companies.models import AliasKind, Company, CompanyAlias, PartyLink, Relationship
from diligo.companies.normalization import normalize_text
from diligo.search.approximation import find_typo_fragments, split_abbreviation
from diligo.search.highlighting import highlight_words
from diligo.search.pinyin import find_spelled_text
from diligo.search.query import ParsedQuery
from diligo.search.schemas import MatchKind, SearchMatch
from diligo.search.tiers import MatchedValue

ALIAS_MATCH_KINDS: dict[AliasKind, MatchKind] = {
    AliasKind.FORMER_NAME: "former_name",
    AliasKind.STOCK_NAME: "stock_name",
    AliasKind.STOCK_CODE: "stock_code",
}
# A person with several roles in a company is shown in the first of these.
PARTY_MATCH_KINDS: dict[Relationship, MatchKind] = {
    Relationship.REPRESENTATIVE: "representative",
    Relationship.SHAREHOLDER: "shareholder",
    Relationship.TOP_SHAREHOLDER: "shareholder",
    Relationship.OFFICER: "officer",
}

MatchedTexts = dict[int, tuple[MatchKind, str]]


def explain_matches(
    session: Session, query: ParsedQuery, hits: list[tuple[Company, MatchedValue]]
) -> list[SearchMatch]:
    texts: MatchedTexts = {}
    # The text to highlight, by company id, where it is not the query's words.
    fragments: dict[int, list[str]] = {}
    alias_ids, party_ids = [], []
    for company, matched_value in hits:
        match matched_value:
            case MatchedValue.NAME:
                texts[company.id] = ("name", company.name)
            case MatchedValue.ABBREVIATION:
                texts[company.id] = ("name", company.name)
                fragments[company.id] = (
                    split_abbreviation(query.text, company.normalized_name) or []
                )
            case MatchedValue.SIMILAR_NAME:
                texts[company.id] = ("similar_name", company.name)
                fragments[company.id] = find_typo_fragments(query.text, company.normalized_name)
            case MatchedValue.PINYIN:
                texts[company.id] = ("pinyin", company.name)
                fragments[company.id] = [find_spelled_text(query.text, company.normalized_name)]
            case MatchedValue.LEGAL_REP:
                texts[company.id] = ("representative", company.legal_rep or "")
            case MatchedValue.ALIAS:
                alias_ids.append(company.id)
            case MatchedValue.PARTY:
                party_ids.append(company.id)
    if alias_ids:
        texts |= _find_aliases(session, query, alias_ids)
    if party_ids:
        texts |= _find_parties(session, query, party_ids)
    matches = []
    for company, _ in hits:
        kind, text = texts[company.id]
        words = [normalize_text(text)] if kind == "stock_code" else query.words
        segments = highlight_words(text, fragments.get(company.id, words))
        matches.append(SearchMatch(kind=kind, segments=segments))
    return matches


def _find_aliases(session: Session, query: ParsedQuery, company_ids: list[int]) -> MatchedTexts:
    def rank_alias(alias: CompanyAlias) -> tuple[bool, int]:
        value = alias.normalized_value
        word_count = sum(word in value for word in query.words)
        return value in query.get_alias_values(), word_count * (alias.kind != AliasKind.STOCK_CODE)

    aliases = session.exec(
        select(CompanyAlias).where(col(CompanyAlias.company_id).in_(company_ids))
    )
    # The best alias of a company comes last, and overwrites the others.
    return {
        alias.company_id: (ALIAS_MATCH_KINDS[alias.kind], alias.value)
        for alias in sorted(aliases, key=rank_alias)
    }


def _find_parties(session: Session, query: ParsedQuery, company_ids: list[int]) -> MatchedTexts:
    links = session.exec(
        select(PartyLink).where(
            col(PartyLink.company_id).in_(company_ids),
            PartyLink.normalized_party_name == query.text,
        )
    ).all()
    return {
        link.company_id: (kind, link.party_name)
        for relationship, kind in reversed(PARTY_MATCH_KINDS.items())
        for link in links
        if link.relationship == relationship
    }
