"""Rules about frozen and pledged equity, mortgages and guarantees."""

from decimal import Decimal

from diligo.companies.models import CompanyRole
from diligo.reports.analysis.amounts import sum_amounts
from diligo.reports.analysis.evidence import Evidence, Fact, remove_duplicates
from diligo.reports.analysis.observations import Observations, cite_facts

MATERIAL_PERCENTAGE = 30


def find_equity_freezes(evidence: Evidence) -> Observations:
    facts = evidence.get_facts("equity_freezes")
    for key, role, capital in [
        ("frozen_holdings", CompanyRole.RESPONDENT, None),
        ("frozen_equity", CompanyRole.THIRD_PARTY, evidence.registered_capital),
        ("unattributed_freezes", CompanyRole.UNKNOWN, None),
    ]:
        freezes = [fact for fact in facts if fact.company_role == role]
        # Courts freeze the same stake in turn, so each stake counts once, at its largest amount.
        stakes = remove_duplicates(sorted(freezes, key=_get_amount, reverse=True), _get_stake)
        total = sum_amounts(stakes, "amount")
        is_high = total.reaches_percentage(capital, MATERIAL_PERCENTAGE)
        yield from cite_facts(
            key, "high" if is_high else "medium", freezes, total=total.describe_sums(capital)
        )


def find_equity_pledges(evidence: Evidence) -> Observations:
    own_equity, holdings = [], []
    for fact in evidence.get_facts("equity_pledges"):
        if evidence.is_own_name(fact, "target_company"):
            own_equity.append(fact)
        elif evidence.is_own_name(fact, "pledgor"):
            holdings.append(fact)
        elif "target_company" not in fact.payload and not evidence.is_own_name(fact, "pledgee"):
            own_equity.append(fact)
    yield from _compare_with_capital(evidence, "pledged_equity", own_equity)
    yield from cite_facts(
        "pledged_holdings", "low", holdings, total=sum_amounts(holdings, "amount").describe_sums()
    )


def find_stock_pledges(evidence: Evidence) -> Observations:
    pledges = [
        fact
        for fact in evidence.get_facts("stock_pledges")
        if not evidence.is_own_name(fact, "pledgee")
    ]
    yield from cite_facts(
        "stock_pledges", "low", pledges, total=sum_amounts(pledges, "market_value").describe_sums()
    )


def find_mortgages(evidence: Evidence) -> Observations:
    """One debt may be secured on both chattels and land, so the two are not added."""
    for key in ("chattel_mortgages", "land_mortgages"):
        facts = [
            fact for fact in evidence.get_facts(key) if not evidence.is_own_name(fact, "mortgagee")
        ]
        yield from _compare_with_capital(evidence, key, facts)


def find_guarantees(evidence: Evidence) -> Observations:
    guarantees = [
        fact
        for fact in evidence.get_facts("external_guarantees")
        if not evidence.is_own_name(fact, "guaranteed_party")
    ]
    guarantees.sort(key=_get_amount, reverse=True)
    if guarantees:
        yield from _compare_with_capital(
            evidence, "guarantees", guarantees, party=guarantees[0].title
        )


def _compare_with_capital(
    evidence: Evidence, key: str, facts: list[Fact], **values: object
) -> Observations:
    """The severity is low only when the whole total is known to be small."""
    total = sum_amounts(facts, "amount")
    percentage = total.get_percentage(evidence.registered_capital)
    is_small = (
        not total.missing_count and percentage is not None and percentage < MATERIAL_PERCENTAGE
    )
    yield from cite_facts(
        key,
        "low" if is_small else "medium",
        facts,
        total=total.describe_sums(evidence.registered_capital),
        **values,
    )


def _get_amount(fact: Fact) -> Decimal:
    money = fact.get_money("amount")
    return money.amount if money else Decimal(0)


def _get_stake(fact: Fact) -> tuple[str, str] | None:
    holder = fact.get_normalized_text("holder")
    return (holder, fact.get_normalized_text("target_company")) if holder else None
