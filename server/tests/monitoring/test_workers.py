import os
import subprocess
import sys
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
import sqlalchemy as sa
from pymysql.constants.ER import LOCK_DEADLOCK
from pymysql.err import OperationalError

from benchmarks.loopback import wait_until
from diligo.monitoring import fan_out
from diligo.monitoring.jobs import process_alerts
from diligo.monitoring.models import Alert
from diligo.notifications.models import PendingPush
from diligo.registry.models import RegistryChange
from tests.registry.harness import Registry, create_cases

CHANGE_COUNT = 60


@pytest.fixture
def registry(monitor, context, other_client):
    """Two users watch one company, which has unprocessed changes."""
    monitor.watch()
    monitor.watch(client=other_client)
    monitor.import_records("enforcements", create_cases(CHANGE_COUNT))
    return Registry(context.engine)


def assert_alerted_once(registry):
    alert_counts = Counter(alert.user_id for alert in registry.select_rows(Alert))
    assert list(alert_counts.values()) == [CHANGE_COUNT] * 2
    texts = [push.text for push in registry.select_rows(PendingPush)]
    assert len(texts) == 2
    assert all(f"{CHANGE_COUNT} changes" in text for text in texts)


def test_concurrent_workers_alert_and_push_once(registry, context, monkeypatch):
    monkeypatch.setattr(fan_out, "CHANGE_BATCH_SIZE", 3)
    with ThreadPoolExecutor(4) as pool:
        list(pool.map(process_alerts, [context] * 4))
    assert_alerted_once(registry)


def test_batch_is_retried_after_a_deadlock(registry, context):
    errors = [OperationalError(LOCK_DEADLOCK, "Deadlock found")]

    @sa.event.listens_for(context.engine, "do_execute")
    def fail_once(_cursor, statement, *_arguments):
        if errors and statement.startswith("INSERT INTO `event_counters`"):
            raise errors.pop()

    process_alerts(context)

    assert errors == []
    assert_alerted_once(registry)


def test_worker_skips_changes_that_another_holds_and_defers_the_push(registry, context, session):
    session.execute(sa.select(RegistryChange).order_by("id").limit(1).with_for_update())
    process_alerts(context)
    assert len(registry.select_rows(Alert)) == (CHANGE_COUNT - 1) * 2
    assert registry.select_rows(PendingPush) == []
    session.rollback()
    process_alerts(context)
    assert_alerted_once(registry)


def test_worker_killed_in_mid_batch_loses_and_repeats_nothing(registry, context, environment, user):
    def count_uncommitted_events():
        with context.engine.connect() as connection:
            connection.execution_options(isolation_level="READ UNCOMMITTED")
            return connection.scalar(sa.text("SELECT COUNT(*) FROM alert_events"))

    command = [Path(sys.executable).with_name("diligo"), "worker"]
    with context.engine.connect() as blocker:
        # The lock on a watcher's row stops the worker after it has inserted the batch's events.
        blocker.execute(sa.text("SELECT id FROM users WHERE id = :id FOR UPDATE"), {"id": user.id})
        with subprocess.Popen(command, env=os.environ | environment) as worker:
            try:
                wait_until(lambda: count_uncommitted_events() == CHANGE_COUNT)
            finally:
                worker.kill()
    assert registry.select_rows(Alert) == []

    def restart_worker():
        process_alerts(context)
        return not registry.select_rows(RegistryChange, processed_at=None)

    wait_until(restart_worker)
    assert_alerted_once(registry)
