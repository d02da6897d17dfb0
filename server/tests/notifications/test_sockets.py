import asyncio
from contextlib import ExitStack, contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from diligo.app import create_app
from diligo.auth.tokens import TOKEN_LIFETIME, decode_token_id, issue_token
from diligo.notifications import poller, sockets
from diligo.notifications.events import publish_event
from diligo.notifications.models import EventTopic
from tests.factories import insert_company


@pytest.fixture(autouse=True)
def set_intervals(monkeypatch):
    monkeypatch.setattr(poller, "POLL_INTERVAL_SECONDS", 0.02)
    # On a slow machine, a heartbeat would arrive before the expected event.
    monkeypatch.setattr(sockets, "HEARTBEAT_INTERVAL_SECONDS", 600)


@pytest.fixture
def open_socket(client):
    """Connect as user to the given process, and consume the initial counters."""

    @contextmanager
    def connect(process=client):
        with process.websocket_connect("/events") as websocket:
            websocket.send_json({"accessToken": client.headers["Authorization"].split()[1]})
            assert set(websocket.receive_json()["counters"].values()) == {0}
            yield websocket

    return connect


def commit_event(session, topic, *users):
    publish_event(session, topic, [user.id for user in users])
    session.commit()


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_event_reaches_the_sockets_of_every_process(settings, adapters, session, user, open_socket):
    with (
        TestClient(create_app(settings, adapters)) as other_process,
        open_socket() as first,
        open_socket(other_process) as second,
    ):
        for expected_count in (1, 2):
            commit_event(session, EventTopic.ALERTS, user, user)

            assert first.receive_json()["counters"]["alerts"] == expected_count
            assert second.receive_json()["counters"]["alerts"] == expected_count


def test_event_is_sent_after_a_failed_poll(context, session, user, open_socket):
    errors = []

    @event.listens_for(context.engine, "before_cursor_execute")
    def fail_poll(_connection, _cursor, statement, *_arguments):
        if errors and "JOIN event_counters" in statement:
            raise errors.pop()

    with open_socket() as websocket:
        errors.append(OperationalError("", None, Exception(2013)))
        for expected_count in (1, 2):
            commit_event(session, EventTopic.ALERTS, user)
            assert websocket.receive_json()["counters"]["alerts"] == expected_count

    assert errors == []


def test_events_of_another_user_are_not_sent(session, user, other_user, open_socket):
    with open_socket() as websocket:
        commit_event(session, EventTopic.ALERTS, other_user)
        commit_event(session, EventTopic.REPORTS, user)

        counters = websocket.receive_json()["counters"]

    assert (counters["alerts"], counters["reports"]) == (0, 1)


def test_finished_report_is_announced(client, session, open_socket):
    company = insert_company(session)
    with open_socket() as websocket:
        client.post("/reports", json={"companyCode": company.credit_code})

        assert websocket.receive_json()["counters"]["reports"] > 0


def test_heartbeat_repeats_the_counters(monkeypatch, open_socket):
    monkeypatch.setattr(sockets, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    with open_socket() as websocket:
        assert websocket.receive_json()["counters"]["alerts"] == 0


def test_sign_out_closes_the_socket(client, open_socket):
    with open_socket() as websocket:
        client.post("/auth/sign-out")

        assert receive_close_code(websocket) == 4401


def test_expiry_closes_the_socket(adapters, open_socket):
    with open_socket() as websocket:
        adapters.clock.advance(TOKEN_LIFETIME)

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"accessToken": "令牌"}', 4401), ("{}", 1008), ("text", 1008)]
)
def test_invalid_first_message_closes_the_socket(client, message, expected_code):
    with client.websocket_connect("/events") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == expected_code


def test_missing_first_message_closes_the_socket(client, monkeypatch):
    monkeypatch.setattr(sockets, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    with client.websocket_connect("/events") as websocket:
        assert receive_close_code(websocket) == 1008


def test_one_statement_serves_all_subscriptions_and_holds_no_connection(context):
    event_poller = poller.EventPoller(context)
    context.engine.connect().close()
    statements = []
    event.listen(context.engine, "before_cursor_execute", lambda *call: statements.append(call))

    with ExitStack() as stack:
        for index in range(500):
            stack.enter_context(event_poller.subscribe(f"token-{index}"))
        asyncio.run(event_poller.poll_counters())

        assert (len(statements), context.engine.pool.checkedout()) == (1, 0)


@pytest.fixture
def poll_after_event(context, session, user):
    """Subscribe ten times and publish an event. Yield a poll that counts the updated ones."""
    event_poller = poller.EventPoller(context)
    token_id = decode_token_id(context, issue_token(session, context, user.id))
    session.commit()
    with ExitStack() as stack:
        subscriptions = [stack.enter_context(event_poller.subscribe(token_id)) for _ in range(10)]

        def poll():
            asyncio.run(event_poller.poll_counters())
            return sum(item.counters[EventTopic.ALERTS] for item in subscriptions)

        poll()
        commit_event(session, EventTopic.ALERTS, user)
        yield poll


def test_simultaneous_events_are_spread_over_several_polls(poll_after_event):
    assert [poll_after_event() for _ in range(4)] == [3, 6, 9, 10]
