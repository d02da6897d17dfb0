from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from diligo.jobs import OUTAGE_GRACE_PERIOD
from diligo.notifications.delivery import (
    LEASE_DURATION,
    RETRY_DELAYS,
    deliver_next_push,
    deliver_pending_pushes,
)
from diligo.notifications.models import PendingPush
from diligo.notifications.outbox import MAX_TEXT_LENGTH, PushMessage, enqueue_pushes
from diligo.worker import run_job
from tests.outages import fail_next_commit


def deliver_after(context, delay):
    context.adapters.clock.advance(delay)
    deliver_pending_pushes(context)


def test_rolled_back_message_is_not_sent(context, adapters, session, user):
    enqueue_pushes(session, [PushMessage(user.id, "text", {})], adapters.clock.get_time())
    session.rollback()

    deliver_pending_pushes(context)

    assert adapters.push.messages == []


def test_two_workers_send_each_message_once(context, adapters, enqueue_texts):
    texts = [f"消息 {index:02}" for index in range(40)]
    enqueue_texts(*texts)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(deliver_pending_pushes, [context, context]))
    deliver_after(context, timedelta(days=1))

    assert sorted(message.text for message in adapters.push.messages) == texts


def test_long_text_is_truncated(context, adapters, enqueue_texts):
    enqueue_texts("长" * 2000)

    deliver_pending_pushes(context)

    assert adapters.push.messages[0].text == "长" * (MAX_TEXT_LENGTH - 1) + "…"


@pytest.mark.parametrize(("seconds", "expected_count"), [(9, 0), (10, 1)])
def test_failed_message_is_retried_after_its_delay(
    context, adapters, enqueue_texts, seconds, expected_count
):
    enqueue_texts("text")
    adapters.push.is_failing = True
    deliver_pending_pushes(context)

    adapters.push.is_failing = False
    deliver_after(context, timedelta(seconds=seconds))

    assert len(adapters.push.messages) == expected_count


def test_retries_skip_the_device_that_has_the_message(
    gorush_context, gorush, register_device, enqueue_texts
):
    register_device("online")
    register_device("failing")
    enqueue_texts("text")
    gorush.errors_by_token["failing"] = "Internal error encountered."
    deliver_pending_pushes(gorush_context)
    deliver_after(gorush_context, RETRY_DELAYS[0])

    gorush.errors_by_token.clear()
    deliver_after(gorush_context, RETRY_DELAYS[1])

    assert gorush.list_delivered_tokens() == ["online", "failing"]


def test_message_is_abandoned_after_the_last_retry(context, adapters, session, enqueue_texts):
    enqueue_texts("text")
    adapters.push.is_failing = True

    for delay in (timedelta(), *RETRY_DELAYS):
        deliver_after(context, delay)

    assert session.exec(select(PendingPush)).all() == []


def test_message_of_a_killed_worker_is_sent_after_the_lease(context, adapters, enqueue_texts):
    enqueue_texts("text")
    with pytest.raises(SystemExit):
        deliver_next_push(context, Mock(**{"send.side_effect": SystemExit}))

    deliver_after(context, LEASE_DURATION)

    assert len(adapters.push.messages) == 1


def test_message_sent_during_a_database_outage_is_not_repeated(context, enqueue_texts):
    enqueue_texts("text")
    sender = Mock(**{"send.side_effect": lambda *_arguments: fail_next_commit(context.engine)})
    deliver_next_push(context, sender)

    context.adapters.clock.advance(LEASE_DURATION)

    assert not deliver_next_push(context, sender)


@pytest.mark.parametrize(("delay", "expected_count"), [(timedelta(), 0), (OUTAGE_GRACE_PERIOD, 1)])
def test_expired_lease_is_kept_for_a_grace_period_after_an_outage(
    context, adapters, enqueue_texts, delay, expected_count
):
    def fail_to_connect(_context):
        raise OperationalError("", None, Exception(2003))

    enqueue_texts("text")
    with pytest.raises(SystemExit):
        deliver_next_push(context, Mock(**{"send.side_effect": SystemExit}))
    adapters.clock.advance(LEASE_DURATION)
    run_job(fail_to_connect, context)

    deliver_after(context, delay)

    assert len(adapters.push.messages) == expected_count


def test_outbox_is_emptied_without_a_push_adapter(context, adapters, session, enqueue_texts):
    enqueue_texts("text")

    deliver_pending_pushes(replace(context, adapters=replace(adapters, push=None)))

    assert session.exec(select(PendingPush)).all() == []
