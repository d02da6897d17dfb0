"""Writes one push for each watcher and company of a finished batch to the outbox."""

from collections import defaultdict
from datetime import datetime
from functools import cache
from typing import get_args

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.auth.models import User
from diligo.bulk import match_ids
from diligo.companies.catalogue import Severity
from diligo.companies.models import Company
from diligo.monitoring.models import Alert, AlertEvent, MutedDimension, Watch
from diligo.monitoring.schemas import AlertContent
from diligo.monitoring.sentences import compose_sentence
from diligo.notifications.outbox import PushMessage, enqueue_pushes
from diligo.registry.models import ChangeKind
from diligo.schemas import Language, LocalizedText

COMPANY_BATCH_SIZE = 100
SEVERITIES = get_args(Severity)

Rank = tuple[int, bool, bool]


def enqueue_alert_pushes(session: Session, last_run_id: int, now: datetime) -> int:
    """Handle some companies' events of runs up to last_run_id, and return the events' number."""
    events = _claim_events(session, last_run_id)
    if events:
        enqueue_pushes(session, _build_messages(session, events), now)
        statement = sa.update(AlertEvent).where(match_ids(AlertEvent.id, events))
        session.connection().execute(statement.values(is_push_pending=False))
    return len(events)


def _claim_events(session: Session, last_run_id: int) -> dict[int, AlertEvent]:
    """Wait for locked rows: skipping them could split a company's events between two workers."""
    is_due = (col(AlertEvent.is_push_pending) == sa.true()) & (
        col(AlertEvent.run_id) <= last_run_id
    )
    company_ids = session.exec(
        select(AlertEvent.company_id).where(is_due).distinct().limit(COMPANY_BATCH_SIZE)
    ).all()
    if not company_ids:
        return {}
    is_selected = is_due & match_ids(AlertEvent.company_id, company_ids)
    event_ids = session.exec(select(AlertEvent.id).where(is_selected)).all()
    if not event_ids:
        return {}
    query = select(AlertEvent).where(match_ids(AlertEvent.id, event_ids))
    events = session.exec(query.order_by(col(AlertEvent.id)).with_for_update())
    return {event.id: event for event in events if event.is_push_pending}


def _build_messages(session: Session, events: dict[int, AlertEvent]) -> list[PushMessage]:
    is_muted = sa.exists().where(
        col(MutedDimension.user_id) == Alert.user_id,
        col(MutedDimension.dimension) == Alert.dimension,
    )
    is_watched = sa.exists().where(
        col(Watch.user_id) == Alert.user_id, col(Watch.company_id) == Alert.company_id
    )
    rows = session.connection().execute(
        sa.select(col(Alert.user_id), col(User.language), col(Alert.event_id), col(Alert.id))
        .join(User, col(User.id) == Alert.user_id)
        .where(match_ids(Alert.event_id, events), is_watched, ~is_muted)
    )
    contents = {key: AlertContent.model_validate(event.content) for key, event in events.items()}
    ranks = {key: _rank_content(content) for key, content in contents.items()}
    company_ids = {key: event.company_id for key, event in events.items()}
    groups: dict[tuple[str, Language, int], list[tuple[Rank, int, int]]] = defaultdict(list)
    for user_id, language, event_id, alert_id in rows:
        group = groups[user_id, language, company_ids[event_id]]
        group.append((ranks[event_id], event_id, alert_id))
    query = select(Company).where(match_ids(Company.id, set(company_ids.values())))
    companies = {company.id: company for company in session.exec(query)}

    @cache
    def compose_text(event_id: int, alert_count: int) -> LocalizedText:
        return _compose_push(companies[company_ids[event_id]], contents[event_id], alert_count)

    messages = []
    for (user_id, language, company_id), group in groups.items():
        _, event_id, alert_id = max(group)
        target = contents[event_id].target
        data = {
            "type": "alert",
            "creditCode": companies[company_id].credit_code,
            "alertId": str(alert_id),
            "dimension": target.dimension,
        }
        if target.item_id:
            data["itemId"] = target.item_id
        text = compose_text(event_id, len(group)).get_text(language)
        messages.append(PushMessage(user_id, text, data))
    return messages


def _rank_content(content: AlertContent) -> Rank:
    is_removal = content.change_type == ChangeKind.REMOVED
    return SEVERITIES.index(content.severity), not content.is_historical, not is_removal


def _compose_push(company: Company, content: AlertContent, alert_count: int) -> LocalizedText:
    values = {"company": company.name, "count": alert_count, "text": content.summary}
    if content.is_historical:
        date_text = str(content.event_date)
        values["note"] = compose_sentence("push.historical", values={"date": date_text})
    return compose_sentence("push" if alert_count == 1 else "push.multiple", values=values)
