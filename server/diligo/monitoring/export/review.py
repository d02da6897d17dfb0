"""Loads the facts of a post-loan review: each watched company's risk and its recent alerts."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlmodel import Session, col, select

from diligo.adapters.clock import get_calendar_date, get_day_start
from diligo.companies.coverage import CoverageByDimension, get_coverage
from diligo.companies.models import Company
from diligo.companies.schemas import RiskAssessment, RiskLevel
from diligo.companies.summaries import assess_companies
from diligo.monitoring.feed import load_alerts
from diligo.monitoring.models import ALERT_RETENTION, Alert, AlertEvent, Watch
from diligo.monitoring.schemas import AlertPublic

# A longer period would omit the changes whose alerts have expired.
MAX_PERIOD_DAYS = ALERT_RETENTION.days
LEVEL_ORDER: list[RiskLevel] = ["high", "medium", "incomplete", "low"]


@dataclass(frozen=True)
class ReviewedCompany:
    company: Company
    risk: RiskAssessment
    coverage: CoverageByDimension
    watched_at: datetime
    alerts: list[AlertPublic]


@dataclass(frozen=True)
class Review:
    first_day: date
    created_at: datetime
    # Highest risk first.
    companies: list[ReviewedCompany]


def load_review(session: Session, user_id: str, day_count: int, now: datetime) -> Review:
    """The period is the last day_count calendar days, today included."""
    first_day = get_calendar_date(now) - timedelta(days=day_count - 1)
    rows = session.exec(
        select(Company, Watch.created_at)
        .join(Watch, col(Watch.company_id) == Company.id)
        .where(Watch.user_id == user_id)
        .order_by(col(Company.credit_code))
    ).all()
    company_ids = [company.id for company, _ in rows]
    alert_ids = session.exec(
        select(Alert.id)
        .join(AlertEvent, col(AlertEvent.id) == Alert.event_id)
        .where(Alert.user_id == user_id, col(Alert.company_id).in_(company_ids))
        .where(AlertEvent.created_at >= get_day_start(first_day))
    ).all()
    alerts = defaultdict(list)
    for alert in load_alerts(session, alert_ids):
        alerts[alert.company_code].append(alert)
    coverage = get_coverage(session, company_ids, now) if rows else {}
    assessments = assess_companies(session, [company for company, _ in rows], now, coverage)
    companies = [
        ReviewedCompany(
            company, risk, coverage[company.id], watched_at, alerts[company.credit_code]
        )
        for (company, watched_at), (_, risk) in zip(rows, assessments, strict=True)
    ]
    companies.sort(key=lambda item: (LEVEL_ORDER.index(item.risk.level), -item.risk.score))
    return Review(first_day, now, companies)
