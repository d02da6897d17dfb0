"""The routes of watches, alerts and notification settings."""

from typing import Annotated

from fastapi import APIRouter, Path, Query

from diligo.auth.dependencies import CurrentUser
from diligo.auth.users import lock_user
from diligo.companies.router import CreditCode
from diligo.companies.service import get_company
from diligo.dependencies import ContextDep, SessionDep
from diligo.monitoring import feed, preferences, watch_list, watches
from diligo.monitoring.schemas import (
    AlertId,
    AlertPublic,
    AlertQuery,
    MarkAllReadRequest,
    NotificationSettings,
    UnreadCount,
    WatchList,
    WatchPublic,
    WatchRequest,
)
from diligo.schemas import Page

router = APIRouter(tags=["monitoring"])


@router.post("/watches", status_code=201)
def create_watch(
    request: WatchRequest, user: CurrentUser, session: SessionDep, context: ContextDep
) -> WatchPublic:
    now = context.adapters.clock.get_time()
    company = get_company(session, request.company_code)
    watches.watch_company(session, user.id, company, now)
    (watch,) = watch_list.describe_watches(session, user.id, now, company.id)
    session.commit()
    return watch


@router.get("/watches")
def list_watches(user: CurrentUser, session: SessionDep, context: ContextDep) -> WatchList:
    return watch_list.get_watch_list(session, user.id, context.adapters.clock.get_time())


@router.delete("/watches/{creditCode}", status_code=204)
def delete_watch(credit_code: CreditCode, user: CurrentUser, session: SessionDep) -> None:
    watches.unwatch_company(session, user.id, get_company(session, credit_code).id)
    session.commit()


@router.get("/alerts")
def list_alerts(
    query: Annotated[AlertQuery, Query()], user: CurrentUser, session: SessionDep
) -> Page[AlertPublic]:
    return feed.list_user_alerts(session, user.id, query)


@router.get("/alerts/unread-count")
def get_unread_count(user: CurrentUser, session: SessionDep) -> UnreadCount:
    return feed.count_unread_alerts(session, user.id)


@router.post("/alerts/read")
def mark_all_alerts_read(
    request: MarkAllReadRequest, user: CurrentUser, session: SessionDep
) -> UnreadCount:
    lock_user(session, user.id)
    feed.mark_filtered_alerts_read(session, user.id, request)
    session.commit()
    return feed.count_unread_alerts(session, user.id)


@router.post("/alerts/{alertId}/read")
def mark_alert_read(
    alert_id: Annotated[AlertId, Path(alias="alertId")], user: CurrentUser, session: SessionDep
) -> UnreadCount:
    lock_user(session, user.id)
    feed.mark_user_alert_read(session, user.id, alert_id)
    session.commit()
    return feed.count_unread_alerts(session, user.id)


@router.get("/me/notification-settings")
def get_notification_settings(user: CurrentUser, session: SessionDep) -> NotificationSettings:
    return preferences.get_settings(session, user.id)


@router.patch("/me/notification-settings")
def update_notification_settings(
    request: NotificationSettings, user: CurrentUser, session: SessionDep
) -> NotificationSettings:
    lock_user(session, user.id)
    preferences.update_settings(session, user.id, request)
    session.commit()
    return preferences.get_settings(session, user.id)
