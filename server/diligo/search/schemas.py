"""Search responses."""

from typing import Literal

from diligo.companies.schemas import CompanySummary
from diligo.schemas import ApiModel, LocalizedText, Page

MatchKind = Literal[
    "name",
    "similar_name",
    "credit_code",
    "former_name",
    "stock_name",
    "stock_code",
    "pinyin",
    "representative",
    "officer",
    "shareholder",
]


class TextSegment(ApiModel):
    text: str
    is_match: bool


class SearchMatch(ApiModel):
    """Why a company matched. The segments spell the matched value as it is registered."""

    kind: MatchKind
    segments: list[TextSegment]


class SearchResult(CompanySummary):
    match: SearchMatch


class SearchPage(Page[SearchResult]):
    # The search reached its time or candidate limit, so more companies may match than are listed.
    is_incomplete: bool = False


class FilterOption(ApiModel):
    value: str
    label: LocalizedText


class FilterOptions(ApiModel):
    provinces: list[FilterOption]
    industries: list[FilterOption]
