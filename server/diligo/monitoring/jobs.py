"""The worker's monitoring jobs. Each step is one transaction, which a killed worker rolls back."""

from collections.abc import Callable
from datetime import timedelta

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.bulk import match_ids
from diligo.context import Context
from diligo.monitoring.controller_checks import process_controller_checks
from diligo.monitoring.fan_out import process_change_batch
from diligo.monitoring.import_batches import find_last_finished_run_id, has_controller_checks
from diligo.monitoring.models import ALERT_RETENTION, AlertEvent
from diligo.monitoring.pushes import enqueue_alert_pushes
from diligo.registry.models import RegistryChange
from diligo.transactions import commit_with_retry

# Also the period within which a repeat in another dimension is recognized.
CHANGE_RETENTION = timedelta(days=30)
DELETION_BATCH_SIZE = 500


def process_alerts(context: Context) -> None:
    """Alert on all logged changes, then compare controllers and push for the finished imports."""
    get_time = context.adapters.clock.get_time
    _repeat_transaction(context, lambda session: process_change_batch(session, get_time()))
    with context.open_session() as session:
        run_id = find_last_finished_run_id(session, get_time())
    _repeat_transaction(
        context, lambda session: process_controller_checks(session, run_id, get_time())
    )
    with context.open_session() as session:
        if has_controller_checks(session, run_id):
            return
    _repeat_transaction(context, lambda session: enqueue_alert_pushes(session, run_id, get_time()))


def delete_expired_alerts(context: Context) -> None:
    """Delete old events, whose alerts cascade, and old processed changes."""
    now = context.adapters.clock.get_time()
    is_event_expired = col(AlertEvent.created_at) < now - ALERT_RETENTION
    is_change_expired = col(RegistryChange.processed_at) < now - CHANGE_RETENTION
    _repeat_transaction(
        context, lambda session: _delete_batch(session, AlertEvent, is_event_expired)
    )
    _repeat_transaction(
        context, lambda session: _delete_batch(session, RegistryChange, is_change_expired)
    )


def _repeat_transaction(context: Context, process_batch: Callable[[Session], int]) -> None:
    """Commit process_batch until it returns 0.

    Workers that insert a user's first event counter at the same time can deadlock on gap locks.
    """
    row_count = 1
    while row_count:
        with context.open_session() as session:
            row_count = commit_with_retry(session, process_batch)


def _delete_batch(
    session: Session, table: type[AlertEvent | RegistryChange], condition: sa.ColumnElement[bool]
) -> int:
    row_ids = session.exec(select(table.id).where(condition).limit(DELETION_BATCH_SIZE)).all()
    if row_ids:
        session.connection().execute(sa.delete(table).where(match_ids(table.id, row_ids)))
    return len(row_ids)
