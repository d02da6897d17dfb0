"""The profile and all records of one company, as the rules read them."""

from collections import defaultdict
from collections.abc import Callable, Collection, Hashable, Iterable
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any, NamedTuple

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Tab, get_catalogue
from diligo.companies.models import CompanyRole, RemovalReason
from diligo.companies.normalization import normalize_text
from diligo.companies.risk import get_coverage_state
from diligo.companies.risk_counts import subtract_years
from diligo.companies.schemas import DimensionSummary, Money
from diligo.ownership.profiles import CompanyProfile
from diligo.reports.schemas import Citation

# The dimensions outside the Risk tab whose payloads a rule reads.
PAYLOAD_DIMENSIONS = (
    *("business_registration", "annual_reports", "financial_summaries", "tax_ratings"),
    *("qualification_certificates", "administrative_licenses", "change_history", "equity_changes"),
    "social_insurance",
)
SELECT_FACTS = """
    SELECT JSON_ARRAY(
        dimension, item_id, event_date, title,
        JSON_EXTRACT(IF(dimension IN %s AND removed_at IS NULL, payload, '{}'), '$'),
        company_role, id, fingerprint, removal_reason
    )
    FROM dimension_records WHERE company_id = %s
"""


class Fact(NamedTuple):
    """A record without its source and links. The fields are in the order of SELECT_FACTS."""

    dimension: str
    item_id: str
    event_date: date | None
    title: str
    payload: dict[str, Any]
    company_role: CompanyRole
    # Zero for a fact that is taken from the profile.
    record_id: int = 0
    fingerprint: str = ""
    removal_reason: RemovalReason | None = None

    @property
    def is_adverse(self) -> bool:
        return self.company_role in (CompanyRole.RESPONDENT, CompanyRole.UNKNOWN)

    @property
    def citation(self) -> Citation:
        return Citation(dimension=self.dimension, item_id=self.item_id)

    def get_money(self, *fields: str) -> Money | None:
        """Return the first of fields that has a value."""
        return next((Money(**self.payload[key]) for key in fields if key in self.payload), None)

    def get_date(self, field: str) -> date | None:
        return date.fromisoformat(self.payload[field]) if field in self.payload else None

    def get_normalized_text(self, field: str) -> str:
        return normalize_text(self.payload.get(field, ""))


FACT_ADAPTER = TypeAdapter(Fact)


def load_facts(session: Session, company_id: int, payload_keys: Collection[str] = ()) -> list[Fact]:
    """Return all records, removed ones included. Only dimensions in payload_keys get payloads."""
    result = session.connection().exec_driver_sql(SELECT_FACTS, (("", *payload_keys), company_id))
    return list(map(FACT_ADAPTER.validate_json, result.scalars().all()))


def list_payload_dimensions() -> list[str]:
    risk_keys = [key for key, dimension in get_catalogue().items() if dimension.tab == Tab.RISK]
    return [*risk_keys, *PAYLOAD_DIMENSIONS]


def sort_newest_first(facts: Iterable[Fact]) -> list[Fact]:
    return sorted(facts, key=lambda fact: fact.event_date or date.min, reverse=True)


def remove_duplicates(facts: Iterable[Fact], get_key: Callable[[Fact], Hashable]) -> list[Fact]:
    """Keep the first fact of each key. A fact with an empty key matches no other."""
    unique_facts: dict[Hashable, Fact] = {}
    for fact in facts:
        unique_facts.setdefault(get_key(fact) or (fact.dimension, fact.item_id), fact)
    return list(unique_facts.values())


def get_case_number(fact: Fact) -> str:
    return fact.get_normalized_text("case_number")


def get_decision_number(fact: Fact) -> str:
    return fact.get_normalized_text("decision_number")


@dataclass
class Evidence:
    profile: CompanyProfile
    facts: list[Fact]

    @cached_property
    def today(self) -> date:
        return get_calendar_date(self.profile.fetched_at)

    @cached_property
    def dimensions(self) -> dict[str, DimensionSummary]:
        return {summary.key: summary for summary in self.profile.dimensions}

    @cached_property
    def current_facts(self) -> dict[str, list[Fact]]:
        facts = defaultdict(list)
        for fact in sort_newest_first(self.facts):
            if fact.removal_reason is None:
                facts[fact.dimension].append(fact)
        return facts

    @cached_property
    def own_names(self) -> set[str]:
        former_names = [fact.title for fact in self.get_facts("former_names")]
        return set(map(normalize_text, [self.profile.name, *former_names]))

    @property
    def registered_capital(self) -> Money | None:
        """None for a branch, which has no capital of its own, and for a capital of zero."""
        amount, currency = self.profile.registered_capital, self.profile.capital_currency
        if self.profile.is_branch or not amount or not currency:
            return None
        return Money(amount=amount, currency=currency)

    def get_facts(self, *keys: str) -> list[Fact]:
        """Return the current records in the order of keys, and then newest first."""
        return [fact for key in keys for fact in self.current_facts.get(key, [])]

    def get_adverse_facts(self, *keys: str) -> list[Fact]:
        return [fact for fact in self.get_facts(*keys) if fact.is_adverse]

    def get_listed_facts(self, key: str) -> list[Fact]:
        """Return the profile's records, for a dimension that is computed when it is read."""
        records = self.dimensions[key].records if key in self.dimensions else []
        return [
            Fact(key, item.item_id, item.date, item.title, dict(item.payload), item.company_role)
            for item in records
        ]

    def is_checked(self, key: str) -> bool:
        """Return whether the absence of a record in dimension key is evidence."""
        return get_coverage_state(self.dimensions[key].coverage) == "current"

    def is_recent(self, fact: Fact, year_count: int) -> bool:
        start = subtract_years(self.today, year_count)
        return fact.event_date is not None and fact.event_date >= start

    def is_own_name(self, fact: Fact, field: str) -> bool:
        return fact.get_normalized_text(field) in self.own_names
