"""Search responses."""

from typing import Literal

from diligo.companies.schemas import CompanySummary
from diligo.schemas import ApiModel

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
