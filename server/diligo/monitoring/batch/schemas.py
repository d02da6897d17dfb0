"""Requests and responses for watching many companies at once."""

from typing import Literal

from pydantic import Field

from diligo.companies.schemas import CompanySummary
from diligo.monitoring.watches import MAX_WATCH_COUNT
from diligo.schemas import ApiModel

MAX_PASTED_LENGTH = 50_000

MatchBasis = Literal["credit_code", "name", "former_name"]
# conflict: the entry's name and credit code do not identify the same company.
MatchOutcome = Literal["matched", "ambiguous", "conflict", "not_found"]


class MatchRequest(ApiModel):
    text: str = Field(max_length=MAX_PASTED_LENGTH)


class Candidate(ApiModel):
    company: CompanySummary
    matched_by: MatchBasis
    is_watched: bool


class EntryMatch(ApiModel):
    name: str | None
    code: str | None
    # A spreadsheet rounded code as a number, so it was not used.
    is_code_rounded: bool
    outcome: MatchOutcome
    # Exactly one when outcome is matched, and none when it is not_found.
    candidates: list[Candidate]


class MatchResult(ApiModel):
    items: list[EntryMatch]
    # The entries left out because they repeat an earlier one or its company.
    duplicate_count: int


class BatchWatchRequest(ApiModel):
    company_codes: list[str] = Field(min_length=1, max_length=2 * MAX_WATCH_COUNT)


class BatchWatchResult(ApiModel):
    """Credit codes, in the request's order."""

    added: list[str]
    already_watched: list[str]
    over_limit: list[str]
