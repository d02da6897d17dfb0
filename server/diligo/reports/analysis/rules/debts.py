"""Rules about unpaid debts, official listings, penalties and tax."""

from diligo.companies.catalogue import get_catalogue
from diligo.reports.analysis.amounts import sum_amounts
from diligo.reports.analysis.evidence import (
    Evidence,
    get_case_number,
    get_decision_number,
    remove_duplicates,
    sort_newest_first,
)
from diligo.reports.analysis.observations import Observation, Observations, cite_facts
from diligo.reports.analysis.phrases import EMPTY_TEXT, compose_text

# In order of precedence: a terminated enforcement states what is still unpaid.
ENFORCEMENT_DIMENSIONS = ("terminated_enforcements", "enforcements", "dishonest_debtors")
ENFORCEMENT_FIELDS = ("unpaid_amount", "amount")
HIGH_ENFORCEMENT_PERCENTAGE = 10
# Each red-flag dimension without a rule of its own, with the fields that hold its amount.
LISTING_AMOUNT_FIELDS = {
    "bankruptcy_cases": (),
    "liquidations": (),
    "dishonest_debtors": ("amount",),
    "debt_defaults": ("overdue_principal",),
    "terminated_enforcements": ("unpaid_amount",),
    "consumption_restrictions": (),
    "serious_violations": (),
    "cancellation_filings": (),
    "simplified_cancellations": (),
    "abnormal_operations": (),
    "judicial_auctions": (),
    "exit_restrictions": (),
    "tax_violations": (),
    "abnormal_taxpayers": (),
    "disciplinary_listings": (),
}


def find_enforcement_total(evidence: Evidence) -> Observations:
    facts = sorted(
        evidence.get_facts(*ENFORCEMENT_DIMENSIONS),
        key=lambda fact: not any(field in fact.payload for field in ENFORCEMENT_FIELDS),
    )
    cases = remove_duplicates(facts, get_case_number)
    dimensions = {fact.dimension for fact in facts}
    if not cases:
        return
    total = sum_amounts(cases, *ENFORCEMENT_FIELDS)
    capital = evidence.registered_capital
    is_high = dimensions != {"enforcements"} or total.reaches_percentage(
        capital, HIGH_ENFORCEMENT_PERCENTAGE
    )
    yield Observation(
        "enforcement_total",
        "high" if is_high else "medium",
        "enforcements" if "enforcements" in dimensions else cases[0].dimension,
        cases,
        {"total": total.describe_sums(capital)},
    )


def find_listings(evidence: Evidence) -> Observations:
    for key, fields in LISTING_AMOUNT_FIELDS.items():
        if facts := evidence.get_adverse_facts(key):
            severity = get_catalogue()[key].red_flag_level or "medium"
            total = sum_amounts(facts, *fields).describe_sums()
            yield from cite_facts(key, severity, facts, total=total, title=facts[0].title)


def find_tax_arrears(evidence: Evidence) -> Observations:
    """Each notice restates the balance, so only the latest of an authority and tax counts."""
    notices = remove_duplicates(
        evidence.get_facts("tax_arrears"),
        lambda fact: (fact.get_normalized_text("authority"), fact.get_normalized_text("tax_type")),
    )
    unpaid_notices = [
        fact
        for fact in notices
        if (balance := fact.get_money("arrears_balance")) is None or balance.amount > 0
    ]
    total = sum_amounts(unpaid_notices, "arrears_balance")
    yield from cite_facts("tax_arrears", "medium", unpaid_notices, total=total.describe_sums())


def find_insurance_arrears(evidence: Evidence) -> Observations:
    """Arrears are cumulative, so only the latest year that publishes an amount counts."""
    facts = [
        fact for fact in evidence.get_facts("social_insurance") if "arrears_amount" in fact.payload
    ]
    year = max((fact.payload.get("report_year", 0) for fact in facts), default=0)
    unpaid_facts = [
        fact
        for fact in facts
        if fact.payload.get("report_year") == year
        and (arrears := fact.get_money("arrears_amount"))
        and arrears.amount > 0
    ]
    total = sum_amounts(unpaid_facts, "arrears_amount").describe_sums()
    yield from cite_facts("insurance_arrears", "medium", unpaid_facts, total=total, year=str(year))


def find_tax_rating(evidence: Evidence) -> Observations:
    ratings = [fact for fact in evidence.get_facts("tax_ratings") if "rating" in fact.payload]
    if not ratings:
        return
    latest = max(ratings, key=lambda fact: fact.payload.get("rating_year", 0))
    year = latest.payload.get("rating_year", 0)
    grade = latest.get_normalized_text("rating").removesuffix("级").upper()
    # The rating of a year is published in the April after it.
    is_current = evidence.is_checked("tax_ratings") and year >= evidence.today.year - 2
    if grade in ("C", "D"):
        yield from cite_facts(
            "poor_tax_rating",
            "medium" if grade == "D" else "low",
            [latest],
            grade=grade,
            year=str(year),
        )
    elif grade == "A" and is_current and not evidence.get_facts("tax_arrears"):
        yield from cite_facts("top_tax_rating", "favorable", [latest], year=str(year))


def find_penalties(evidence: Evidence) -> Observations:
    facts = evidence.get_facts("administrative_penalties", "environmental_penalties")
    facts.sort(key=lambda fact: "amount" not in fact.payload)
    penalties = sort_newest_first(remove_duplicates(facts, get_decision_number))
    is_repeated = sum(evidence.is_recent(fact, 1) for fact in penalties) > 1
    total = sum_amounts(penalties, "amount")
    # A penalty without an amount may be a warning or an order, and not a fine.
    fines = compose_text("penalties.fines", count=len(penalties), total=total.describe_sums())
    yield from cite_facts(
        "penalties",
        "medium" if is_repeated else "low",
        penalties,
        fines=fines if total.sums else EMPTY_TEXT,
    )
