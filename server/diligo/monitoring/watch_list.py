"""A user's watched companies, with their risk and unread alerts."""

from datetime import datetime

from sqlmodel import Session, col, select

from diligo.companies.models import Company
from diligo.companies.schemas import CoverageState, RiskAssessment
from diligo.companies.summaries import assess_companies
from diligo.monitoring.feed import summarize_unread_alerts
from diligo.monitoring.models import Watch
from diligo.monitoring.schemas import WatchList, WatchPublic
from diligo.monitoring.watches import MAX_WATCH_COUNT
from diligo.registry.models import ImportRun, RunStatus


def get_watch_list(session: Session, user_id: str, now: datetime) -> WatchList:
    last_run_query = (
        select(ImportRun.started_at)
        .where(ImportRun.status == RunStatus.APPLIED)
        .order_by(col(ImportRun.id).desc())
    )
    return WatchList(
        items=describe_watches(session, user_id, now),
        limit=MAX_WATCH_COUNT,
        registry_updated_at=session.exec(last_run_query.limit(1)).first(),
    )


def describe_watches(
    session: Session, user_id: str, now: datetime, company_id: int | None = None
) -> list[WatchPublic]:
    """Return the user's watches, newest first, or only that of company_id."""
    query = (
        select(Company, Watch.created_at)
        .join(Watch, col(Watch.company_id) == Company.id)
        .where(Watch.user_id == user_id)
        .order_by(col(Watch.created_at).desc(), col(Company.id))
    )
    if company_id is not None:
        query = query.where(Watch.company_id == company_id)
    rows = session.exec(query).all()
    if not rows:
        return []
    assessments = assess_companies(session, [company for company, _ in rows], now)
    unread_alerts = summarize_unread_alerts(session, user_id, [company.id for company, _ in rows])
    watches = []
    for (company, created_at), (summary, risk) in zip(rows, assessments, strict=True):
        unread_count, latest_alert = unread_alerts.get(company.credit_code, (0, None))
        watches.append(
            WatchPublic(
                company_code=company.credit_code,
                company=summary,
                created_at=created_at,
                stale_dimensions=_get_dimensions_in_state(risk, "stale"),
                missing_dimensions=_get_dimensions_in_state(risk, "unchecked"),
                unread=unread_count,
                latest_unread_alert=latest_alert,
            )
        )
    return watches


def _get_dimensions_in_state(risk: RiskAssessment, state: CoverageState) -> list[str]:
    return [item.dimension for item in risk.components if item.coverage_state == state]
