"""Rules about lawsuits. Only a case in which the company is the defendant is exposure."""

import re
from collections import Counter

from diligo.companies.models import CompanyRole
from diligo.reports.analysis.amounts import sum_amounts
from diligo.reports.analysis.evidence import Evidence, Fact, get_case_number, remove_duplicates
from diligo.reports.analysis.observations import Observations, cite_facts
from diligo.reports.analysis.phrases import EMPTY_TEXT, compose_text, load_templates
from diligo.schemas import LocalizedText

WINDOW_YEARS = 3
MIN_FREQUENT_CASE_COUNT = 5
MIN_RISING_CASE_COUNT = 3
MATERIAL_CLAIM_PERCENTAGE = 10
LENDING_CAUSE_PATTERN = re.compile("借款|借贷|票据|融资租赁|保理|保证合同|追偿权|债券")
SUMMONS_PATTERN = re.compile("起诉|应诉|开庭|传票")


def find_cases_as_defendant(evidence: Evidence) -> Observations:
    cases = _select_cases(evidence, CompanyRole.RESPONDENT)
    total = sum_amounts(cases, "amount")
    capital = evidence.registered_capital
    is_material = len(cases) >= MIN_FREQUENT_CASE_COUNT or total.reaches_percentage(
        capital, MATERIAL_CLAIM_PERCENTAGE
    )
    yield from cite_facts(
        "defendant_cases",
        "medium" if is_material else "low",
        cases,
        total=total.describe_sums(capital),
        cause=_describe_main_cause(cases),
    )


def find_lending_disputes(evidence: Evidence) -> Observations:
    cases = [
        fact
        for fact in _select_cases(evidence, CompanyRole.RESPONDENT)
        + _select_open_cases(evidence, CompanyRole.RESPONDENT)
        if LENDING_CAUSE_PATTERN.search(fact.payload.get("cause", ""))
    ]
    yield from cite_facts(
        "lending_disputes", "medium", cases, total=sum_amounts(cases, "amount").describe_sums()
    )


def find_litigation_trend(evidence: Evidence) -> Observations:
    cases = _select_cases(evidence, CompanyRole.RESPONDENT)
    recent_cases = [fact for fact in cases if evidence.is_recent(fact, 1)]
    prior_count = sum(evidence.is_recent(fact, 2) for fact in cases) - len(recent_cases)
    if len(recent_cases) >= max(MIN_RISING_CASE_COUNT, 2 * prior_count):
        yield from cite_facts("rising_litigation", "medium", recent_cases, prior_count=prior_count)


def find_pending_cases(evidence: Evidence) -> Observations:
    cases = _select_open_cases(evidence, CompanyRole.RESPONDENT)
    key = "pending_cases" if evidence.is_checked("litigation") else "new_cases"
    yield from cite_facts(key, "medium" if len(cases) >= MIN_RISING_CASE_COUNT else "low", cases)


def find_cases_of_unknown_role(evidence: Evidence) -> Observations:
    cases = _select_cases(evidence, CompanyRole.UNKNOWN)
    cases += _select_open_cases(evidence, CompanyRole.UNKNOWN)
    is_frequent = len(cases) >= MIN_FREQUENT_CASE_COUNT
    yield from cite_facts("unknown_role_cases", "medium" if is_frequent else "low", cases)


def find_cases_as_plaintiff(evidence: Evidence) -> Observations:
    cases = _select_cases(evidence, CompanyRole.CLAIMANT)
    yield from cite_facts(
        "plaintiff_cases",
        "low",
        cases,
        total=sum_amounts(cases, "amount").describe_sums(),
        cause=_describe_main_cause(cases),
    )


def _select_cases(evidence: Evidence, role: CompanyRole) -> list[Fact]:
    """Return the cases that the score counts: recent and undated ones."""
    return [
        fact
        for fact in evidence.get_facts("litigation")
        if fact.company_role == role
        and (fact.event_date is None or evidence.is_recent(fact, WINDOW_YEARS))
    ]


def _select_open_cases(evidence: Evidence, role: CompanyRole) -> list[Fact]:
    """Return the cases of the last 12 months that have no judgment."""
    judged_numbers = set(map(get_case_number, evidence.get_facts("litigation")))
    facts = evidence.get_facts("case_filings", "court_hearings") + [
        fact
        for fact in evidence.get_facts("court_notices")
        if SUMMONS_PATTERN.search(fact.get_normalized_text("notice_type"))
    ]
    closed_numbers = {get_case_number(fact) for fact in facts if _is_closed(fact)}
    excluded_numbers = judged_numbers | closed_numbers
    if role == CompanyRole.UNKNOWN:
        # Another record of the same case may state the role.
        excluded_numbers |= {get_case_number(fact) for fact in facts if fact.company_role != role}
    excluded_numbers.discard("")
    open_facts = [
        fact
        for fact in facts
        if fact.company_role == role
        and not _is_closed(fact)
        and evidence.is_recent(fact, 1)
        and get_case_number(fact) not in excluded_numbers
    ]
    return remove_duplicates(open_facts, get_case_number)


def _is_closed(fact: Fact) -> bool:
    return fact.get_normalized_text("status") in ("结案", "已结案")


def _describe_main_cause(cases: list[Fact]) -> LocalizedText:
    causes = Counter(fact.payload["cause"] for fact in cases if "cause" in fact.payload)
    if not causes:
        return EMPTY_TEXT
    [(cause, count)] = causes.most_common(1)
    label = load_templates().get(f"cause.{cause}", cause)
    if count == len(cases):
        return compose_text("main_cause.only", cause=label)
    return compose_text("main_cause.some", cause=label, count=count) if count > 1 else EMPTY_TEXT
