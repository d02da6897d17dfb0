"""Companies with their risk, for lists of any length in at most three queries."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlmodel import Session

from diligo.adapters.clock import get_calendar_date
from diligo.companies.branches import is_registered_as_branch
from diligo.companies.catalogue import get_score_rules
from diligo.companies.coverage import CoverageByDimension, get_coverage
from diligo.companies.models import Company
from diligo.companies.provinces import get_province_label
from diligo.companies.risk import assess_risk
from diligo.companies.risk_counts import RiskCounts, count_risk_records
from diligo.companies.schemas import CompanySummary, RiskAssessment
from diligo.companies.status import has_status_warning


class AssessedCompany(NamedTuple):
    summary: CompanySummary
    risk: RiskAssessment


def summarize_companies(
    session: Session, companies: Sequence[Company], now: datetime
) -> list[CompanySummary]:
    return [assessed.summary for assessed in assess_companies(session, companies, now)]


def assess_companies(
    session: Session,
    companies: Sequence[Company],
    now: datetime,
    coverage: dict[int, CoverageByDimension] | None = None,
) -> list[AssessedCompany]:
    """Return one result for each of companies, in order. coverage is read unless it is given."""
    if not companies:
        return []
    company_ids = [company.id for company in companies]
    counts = count_risk_records(session, company_ids, get_calendar_date(now))
    coverage = coverage or get_coverage(session, company_ids, now, get_score_rules())
    return [assess_company(item, counts[item.id], coverage[item.id]) for item in companies]


def assess_company(
    company: Company, counts: RiskCounts, coverage: CoverageByDimension
) -> AssessedCompany:
    risk = assess_risk(company, counts, coverage)
    return AssessedCompany(_build_summary(company, counts, risk), risk)


def _build_summary(company: Company, counts: RiskCounts, risk: RiskAssessment) -> CompanySummary:
    return CompanySummary(
        credit_code=company.credit_code,
        name=company.name,
        status=company.status,
        status_text=company.status_text,
        has_status_warning=has_status_warning(company.status_text),
        is_branch=is_registered_as_branch(company),
        legal_rep=company.legal_rep,
        registered_capital=company.registered_capital,
        capital_currency=company.capital_currency,
        founded_on=company.founded_on,
        industry_code=company.industry_code,
        province=get_province_label(company.province),
        risk_counts=dict.fromkeys(get_score_rules(), 0)
        | {key: roles.total() for key, roles in counts.current.items()}
        | counts.merged,
        risk_score=risk.score,
        risk_level=risk.level,
        unchecked_dimensions=[
            component.dimension
            for component in risk.components
            if component.coverage_state != "current"
        ],
    )
