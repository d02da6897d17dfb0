"""Runs the rules, and words their observations as findings and questions."""

from collections.abc import Callable
from typing import get_args

from diligo.companies.catalogue import get_catalogue
from diligo.reports.analysis.evidence import Evidence
from diligo.reports.analysis.observations import Observation, Observations
from diligo.reports.analysis.rules import (
    changes,
    debts,
    encumbrances,
    finances,
    litigation,
    related_parties,
    standing,
)
from diligo.reports.schemas import Finding, FindingSeverity, Question

MAX_CITATION_COUNT = 5
MAX_QUESTION_COUNT = 10
SEVERITY_ORDER = get_args(FindingSeverity)

# Findings of one severity keep this order.
RULES: list[Callable[[Evidence], Observations]] = [
    standing.find_registration_status,
    related_parties.find_head_office_risk,
    debts.find_listings,
    debts.find_enforcement_total,
    standing.find_coverage_gaps,
    encumbrances.find_equity_freezes,
    related_parties.find_related_party_risks,
    finances.find_high_leverage,
    finances.find_net_loss,
    debts.find_tax_arrears,
    debts.find_insurance_arrears,
    litigation.find_lending_disputes,
    litigation.find_cases_as_defendant,
    litigation.find_litigation_trend,
    litigation.find_pending_cases,
    encumbrances.find_guarantees,
    changes.find_capital_reduction,
    changes.find_control_change,
    changes.find_representative_change,
    encumbrances.find_equity_pledges,
    encumbrances.find_stock_pledges,
    encumbrances.find_mortgages,
    debts.find_penalties,
    standing.find_clean_record,
    standing.find_paid_in_capital,
    debts.find_tax_rating,
    standing.find_missing_annual_reports,
    standing.find_expiring_qualifications,
    changes.find_address_change,
    standing.find_short_history,
    related_parties.find_untraced_control,
    litigation.find_cases_of_unknown_role,
    litigation.find_cases_as_plaintiff,
]


def apply_rules(evidence: Evidence) -> list[Observation]:
    """Return the most severe first. Favorable facts are omitted when the level is high."""
    observations = [
        observation
        for rule in RULES
        for observation in rule(evidence)
        if observation.severity != "favorable" or evidence.profile.risk_level != "high"
    ]
    return sorted(observations, key=lambda item: SEVERITY_ORDER.index(item.severity))


def build_finding(observation: Observation) -> Finding:
    dimension = get_catalogue()[observation.dimension]
    return Finding(
        key=observation.key,
        severity=observation.severity,
        title=observation.title,
        text=observation.text,
        dimension=dimension.key,
        dimension_label=dimension.label,
        group=dimension.tab,
        record_count=len(observation.facts),
        citations=[fact.citation for fact in observation.facts[:MAX_CITATION_COUNT]],
    )


def list_questions(observations: list[Observation]) -> list[Question]:
    questions = [
        Question(finding_key=item.key, text=text)
        for item in observations
        if (text := item.question)
    ]
    return questions[:MAX_QUESTION_COUNT]
