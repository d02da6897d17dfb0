"""Reads a user's alerts and marks them read."""

from collections.abc import Collection
from typing import Any

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.bulk import match_ids
from diligo.companies.models import Company
from diligo.companies.service import get_company
from diligo.errors import NotFoundError
from diligo.monitoring.models import Alert, AlertEvent
from diligo.monitoring.schemas import (
    AlertFilter,
    AlertPublic,
    AlertQuery,
    MarkAllReadRequest,
    UnreadCount,
)
from diligo.notifications.events import publish_event
from diligo.notifications.models import EventTopic
from diligo.schemas import Page


def list_user_alerts(session: Session, user_id: str, query: AlertQuery) -> Page[AlertPublic]:
    conditions = _build_conditions(session, user_id, query)
    if query.cursor:
        conditions.append(col(Alert.id) < int(query.cursor))
    id_query = select(Alert.id).where(*conditions).order_by(col(Alert.id).desc())
    if not query.unread:
        # MySQL prefers the narrower ix_alerts_unread, and then sorts all of the user's alerts.
        id_query = id_query.with_hint(Alert, "FORCE INDEX (ix_alerts_feed)")
    alert_ids = session.exec(id_query.limit(query.limit + 1)).all()
    page_ids = alert_ids[: query.limit]
    next_cursor = str(page_ids[-1]) if len(alert_ids) > query.limit else None
    return Page(items=load_alerts(session, page_ids), next_cursor=next_cursor)


def load_alerts(session: Session, alert_ids: Collection[int]) -> list[AlertPublic]:
    """Return the alerts with alert_ids, newest first."""
    if not alert_ids:
        return []
    rows: sa.Result[Any] = session.connection().execute(
        sa.select(
            col(Alert.id),
            col(Alert.is_read).label("read"),
            col(Company.credit_code).label("company_code"),
            col(Company.name).label("company_name"),
            col(AlertEvent.content),
        )
        .join(AlertEvent, col(AlertEvent.id) == Alert.event_id)
        .join(Company, col(Company.id) == Alert.company_id)
        .where(match_ids(Alert.id, alert_ids))
        .order_by(col(Alert.id).desc())
    )
    return [AlertPublic.model_validate(row.content | row._asdict()) for row in rows]


def count_unread_alerts(session: Session, user_id: str) -> UnreadCount:
    conditions = _build_conditions(session, user_id, AlertFilter(unread=True))
    return UnreadCount(unread=session.exec(select(sa.func.count()).where(*conditions)).one())


def summarize_unread_alerts(
    session: Session, user_id: str, company_ids: Collection[int]
) -> dict[str, tuple[int, AlertPublic]]:
    """Return the number of unread alerts and the latest one, by credit code."""
    conditions = _build_conditions(session, user_id, AlertFilter(unread=True))
    conditions.append(match_ids(Alert.company_id, company_ids))
    query = select(sa.func.max(Alert.id), sa.func.count()).where(*conditions)
    counts = dict(session.exec(query.group_by(col(Alert.company_id))).all())
    return {alert.company_code: (counts[alert.id], alert) for alert in load_alerts(session, counts)}


def mark_user_alert_read(session: Session, user_id: str, alert_id: int) -> None:
    statement = sa.update(Alert).filter_by(id=alert_id, user_id=user_id).values(is_read=True)
    if not session.connection().execute(statement).rowcount:
        raise NotFoundError("alert_not_found", "The user has no alert with this alertId")
    publish_event(session, EventTopic.ALERTS, [user_id])


def mark_filtered_alerts_read(session: Session, user_id: str, request: MarkAllReadRequest) -> None:
    conditions = _build_conditions(session, user_id, request.model_copy(update={"unread": True}))
    conditions.append(col(Alert.id) <= request.newest_alert_id)
    session.connection().execute(sa.update(Alert).where(*conditions).values(is_read=True))
    publish_event(session, EventTopic.ALERTS, [user_id])


def _build_conditions(
    session: Session, user_id: str, alert_filter: AlertFilter
) -> list[sa.ColumnElement[bool]]:
    conditions = [col(Alert.user_id) == user_id]
    if alert_filter.dimensions:
        conditions.append(col(Alert.dimension).in_(alert_filter.dimensions))
    if alert_filter.severities:
        conditions.append(col(Alert.severity).in_(alert_filter.severities))
    if alert_filter.company_code:
        company = get_company(session, alert_filter.company_code)
        conditions.append(col(Alert.company_id) == company.id)
    if alert_filter.unread:
        conditions.append(col(Alert.is_read) == sa.false())
    return conditions
