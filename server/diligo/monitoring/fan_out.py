"""Claims logged changes and gives each watcher an alert, in one transaction."""

from collections.abc import Sequence
from datetime import datetime

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.bulk import TableRow, insert_rows, match_ids
from diligo.companies.models import CompanyRole, DimensionRecord
from diligo.monitoring.contents import describe_change
from diligo.monitoring.models import Alert, AlertEvent, ControllerCheck, Watch
from diligo.monitoring.repeats import find_first_report_id, load_related_changes, merge_succession
from diligo.monitoring.schemas import AlertContent
from diligo.notifications.events import publish_event
from diligo.notifications.models import EventTopic
from diligo.registry.models import RegistryChange

CHANGE_BATCH_SIZE = 500
HOLDER_DIMENSIONS = ("shareholders", "top_shareholders")


def process_change_batch(session: Session, now: datetime) -> int:
    """Process the oldest changes that no other worker holds, and return their number."""
    changes = session.exec(
        select(RegistryChange)
        .where(col(RegistryChange.processed_at).is_(None))
        .order_by(col(RegistryChange.id))
        .limit(CHANGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    if not changes:
        return 0
    connection = session.connection()
    if event_rows := _build_event_rows(session, changes):
        insert_rows(connection, AlertEvent, event_rows)
        create_alerts(
            session,
            match_ids(AlertEvent.change_id, [row["change_id"] for row in event_rows]),
            col(Watch.last_change_id) < col(AlertEvent.change_id),
            col(Watch.last_change_id) >= col(AlertEvent.first_report_id),
        )
    checks = {
        (item.company_id, item.run_id) for item in changes if item.dimension in HOLDER_DIMENSIONS
    }
    check_rows = [{"company_id": company_id, "run_id": run_id} for company_id, run_id in checks]
    insert_rows(connection, ControllerCheck, check_rows)
    is_claimed = match_ids(RegistryChange.id, [change.id for change in changes])
    connection.execute(sa.update(RegistryChange).where(is_claimed).values(processed_at=now))
    return len(changes)


def create_alerts(session: Session, *conditions: sa.ColumnElement[bool]) -> None:
    """Insert an alert for each pair of an event and a watch of its company that meets conditions.

    The users' counters are locked first, so a user's alert ids grow in the order of commits.
    Otherwise "mark all read" could cover an alert that was not yet visible.
    """
    columns = [
        col(Watch.user_id),
        col(AlertEvent.id),
        col(AlertEvent.company_id),
        col(AlertEvent.dimension),
        col(AlertEvent.severity),
    ]
    pairs = (
        sa.select(*columns, sa.false())
        .join_from(AlertEvent, Watch, col(Watch.company_id) == AlertEvent.company_id)
        .where(*conditions)
    )
    connection = session.connection()
    user_ids = connection.scalars(pairs.with_only_columns(col(Watch.user_id)).distinct()).all()
    publish_event(session, EventTopic.ALERTS, user_ids)
    names = ["user_id", "event_id", "company_id", "dimension", "severity", "is_read"]
    connection.execute(sa.insert(Alert).from_select(names, pairs.order_by(col(AlertEvent.id))))


def build_event_row(content: AlertContent, company_id: int, run_id: int) -> TableRow:
    return {
        "run_id": run_id,
        "company_id": company_id,
        "dimension": content.dimension,
        "severity": content.severity,
        "content": content.model_dump(mode="json"),
        "created_at": content.occurred_at,
        "is_push_pending": 1,
    }


def _build_event_rows(session: Session, changes: Sequence[RegistryChange]) -> list[TableRow]:
    """Return a row for each change of a watched company."""
    is_watched = sa.exists().where(
        col(Watch.company_id) == RegistryChange.company_id,
        col(Watch.last_change_id) < RegistryChange.id,
    )
    is_changed_record = sa.and_(
        col(DimensionRecord.company_id) == RegistryChange.company_id,
        col(DimensionRecord.dimension) == RegistryChange.dimension,
        col(DimensionRecord.item_id) == RegistryChange.item_id,
    )
    roles = dict(
        session.exec(
            select(RegistryChange.id, DimensionRecord.company_role)
            .outerjoin(DimensionRecord, is_changed_record)
            .where(match_ids(RegistryChange.id, [change.id for change in changes]), is_watched)
        ).all()
    )
    watched_changes = [change for change in changes if change.id in roles]
    related_changes = load_related_changes(session, watched_changes)
    rows = []
    for change in watched_changes:
        related = related_changes[change.company_id]
        if merged_change := merge_succession(change, related):
            role = CompanyRole(roles[change.id] or CompanyRole.UNKNOWN)
            content = describe_change(merged_change, role)
            rows.append(
                build_event_row(content, change.company_id, change.run_id)
                | {"change_id": change.id, "first_report_id": find_first_report_id(change, related)}
            )
    return rows
