"""The risk records against a company, by year."""

from collections import Counter
from collections.abc import Mapping
from typing import Literal

from diligo.companies.catalogue import Tab, get_catalogue
from diligo.reports.analysis.evidence import (
    Evidence,
    Fact,
    get_decision_number,
    remove_duplicates,
    sort_newest_first,
)
from diligo.reports.analysis.observations import Observation
from diligo.reports.schemas import Timeline, TimelineEvent, TimelineYear

YEAR_COUNT = 6
MAX_EVENT_COUNT = 12
MAX_EVENTS_PER_DIMENSION = 3
SEVERITY_ORDER = ("high", "medium", "low")
AMOUNT_FIELDS = ("unpaid_amount", "amount", "arrears_balance", "overdue_principal")
# The company is the creditor in a record that names it in one of these fields.
CREDITOR_FIELDS = ("pledgee", "mortgagee", "guaranteed_party")

Severity = Literal["high", "medium", "low"]
# By dimension key and item id.
Severities = Mapping[tuple[str, str], Severity]


def build_timeline(evidence: Evidence, observations: list[Observation]) -> Timeline:
    """observations are ordered most severe first."""
    facts = _select_facts(evidence)
    severities: Severities = {
        (fact.dimension, fact.item_id): observation.severity
        for observation in reversed(observations)
        if observation.severity != "favorable"
        for fact in observation.facts
    }
    dated_facts = [fact for fact in facts if fact.event_date and fact.event_date <= evidence.today]
    counts = Counter(
        (fact.event_date.year, _get_severity(fact, severities))
        for fact in dated_facts
        if fact.event_date
    )
    first_year = evidence.today.year - YEAR_COUNT + 1
    return Timeline(
        years=[
            TimelineYear(
                year=year,
                high_count=counts[year, "high"],
                medium_count=counts[year, "medium"],
                low_count=counts[year, "low"],
            )
            for year in range(first_year, evidence.today.year + 1)
            if dated_facts
        ],
        events=_list_events(dated_facts, severities),
        total_count=len(facts),
        earlier_count=sum(count for (year, _), count in counts.items() if year < first_year),
        undated_count=len(facts) - len(dated_facts),
    )


def _select_facts(evidence: Evidence) -> list[Fact]:
    keys = [key for key, dimension in get_catalogue().items() if dimension.tab == Tab.RISK]
    facts = [
        fact
        for fact in evidence.get_facts(*keys)
        if (fact.is_adverse or fact.dimension == "equity_freezes")
        and not any(
            evidence.is_own_name(fact, key) for key in CREDITOR_FIELDS if key in fact.payload
        )
    ]
    return sort_newest_first(remove_duplicates(facts, get_decision_number))


def _list_events(facts: list[Fact], severities: Severities) -> list[TimelineEvent]:
    counts: Counter[str] = Counter()
    candidates = []
    for fact in facts:
        counts[fact.dimension] += 1
        if counts[fact.dimension] <= MAX_EVENTS_PER_DIMENSION:
            candidates.append(
                (
                    counts[fact.dimension],
                    SEVERITY_ORDER.index(_get_severity(fact, severities)),
                    fact,
                )
            )
    # Within a severity, each dimension gets one event before any gets a second.
    candidates.sort(key=lambda candidate: (candidate[1], candidate[0]))
    return [
        TimelineEvent(
            date=fact.event_date,
            severity=_get_severity(fact, severities),
            label=get_catalogue()[fact.dimension].label,
            title=fact.title,
            amount=fact.get_money(*AMOUNT_FIELDS),
            citation=fact.citation,
        )
        for fact in sort_newest_first(fact for _, _, fact in candidates[:MAX_EVENT_COUNT])
        if fact.event_date
    ]


def _get_severity(fact: Fact, severities: Severities) -> Severity:
    """Return the severity of the most severe finding about fact, else its red-flag level."""
    default = get_catalogue()[fact.dimension].red_flag_level or "low"
    return severities.get((fact.dimension, fact.item_id), default)
