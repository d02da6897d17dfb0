"""A user's watch list."""

from collections.abc import Sequence
from datetime import datetime

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.auth.users import lock_user
from diligo.bulk import insert_rows, match_ids
from diligo.companies.models import Company
from diligo.companies.schemas import CoverageState, RiskAssessment
from diligo.companies.summaries import assess_companies
from diligo.errors import ConflictError
from diligo.monitoring.controllers import load_controllers
from diligo.monitoring.feed import summarize_unread_alerts
from diligo.monitoring.models import Watch
from diligo.monitoring.schemas import WatchList, WatchPublic
from diligo.registry.models import ImportRun, RegistryChange, RunStatus

MAX_WATCH_COUNT = 100


def watch_companies(
    session: Session, user_id: str, companies: Sequence[Company], now: datetime
) -> list[Company]:
    """Watch all of companies or raise ConflictError, and return the ones not watched before.

    The caller commits, which releases the lock on the user's row.
    """
    lock_user(session, user_id)
    watched_ids = set(session.exec(select(Watch.company_id).where(Watch.user_id == user_id)))
    new_companies = {company.id: company for company in companies if company.id not in watched_ids}
    if not new_companies:
        return []
    if len(watched_ids) + len(new_companies) > MAX_WATCH_COUNT:
        raise ConflictError(
            "watch_list_full",
            f"{len(new_companies)} more watches would exceed the limit of {MAX_WATCH_COUNT}",
        )
    controllers = load_controllers(session, list(new_companies.values()))
    last_change_ids = dict(
        session.exec(
            select(RegistryChange.company_id, sa.func.max(RegistryChange.id))
            .where(match_ids(RegistryChange.company_id, new_companies))
            .group_by(col(RegistryChange.company_id))
        ).all()
    )
    rows = [
        {
            "user_id": user_id,
            "company_id": company_id,
            "created_at": now,
            "last_change_id": last_change_ids.get(company_id, 0),
            **controllers[company_id].get_columns(),
        }
        for company_id in new_companies
    ]
    insert_rows(session.connection(), Watch, rows)
    return list(new_companies.values())


def unwatch_company(session: Session, user_id: str, company_id: int) -> None:
    session.connection().execute(sa.delete(Watch).filter_by(user_id=user_id, company_id=company_id))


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
    assessments = assess_companies(session, [company for company, _ in rows], now)
    unread_alerts = summarize_unread_alerts(session, user_id)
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
