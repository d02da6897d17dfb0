import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import select

from diligo.learning import reminders
from diligo.learning.models import LiveReminder
from diligo.notifications.models import PendingPush
from tests.constants import START_TIME
from tests.learning.factories import insert_live_session, save_row

STREAM_URL = "https://video.example.test/stream"
REPLAY_URL = "https://video.example.test/replay"


def update_reminder(client, live_session, enabled):
    return client.put(f"/live/{live_session.id}/reminder", json={"enabled": enabled})


@pytest.fixture
def reminded_session(client, session):
    """A session that starts in 60 minutes, with the user's reminder on."""
    live_session = insert_live_session(session)
    update_reminder(client, live_session, True)
    return live_session


@pytest.fixture
def run_job_after(context, session):
    """Advance the clock, run the job and return all pushes in the outbox."""

    def run(**duration):
        context.adapters.clock.advance(timedelta(**duration))
        reminders.send_due_reminders(context)
        return session.exec(select(PendingPush)).all()

    return run


def test_list_has_live_then_upcoming_then_replays(client, session):
    def insert(hours, **columns):
        starts_at = START_TIME + timedelta(hours=hours)
        return insert_live_session(session, starts_at=starts_at, **columns).id

    expected_ids = [
        insert(0, state="live"),
        insert(-1),
        insert(5),
        insert(-50, state="ended", replay_url=REPLAY_URL),
        insert(-90, state="ended", replay_url=REPLAY_URL),
    ]
    insert(-30)
    insert(-60, state="ended")
    assert [item["id"] for item in client.get("/live").json()["items"]] == expected_ids


@pytest.mark.parametrize(
    ("state", "expected_url"), [("scheduled", None), ("live", STREAM_URL), ("ended", REPLAY_URL)]
)
def test_watch_url_follows_the_state(client, session, state, expected_url):
    live_session = insert_live_session(
        session, state=state, stream_url=STREAM_URL, replay_url=REPLAY_URL
    )
    assert client.get(f"/live/{live_session.id}").json()["watchUrl"] == expected_url


@pytest.mark.parametrize(
    "url", ["http://example.test", "javascript:void(0)", "https://a:b@example.test", "https://"]
)
def test_only_https_urls_are_returned(client, session, url):
    live_session = insert_live_session(session, state="live", stream_url=url)
    assert client.get(f"/live/{live_session.id}").json()["watchUrl"] is None


def test_unknown_session_is_not_found(client):
    assert client.get(f"/live/{'0' * 32}").json()["code"] == "live_session_not_found"


def test_reminder_is_private_to_its_user(client, other_client, reminded_session):
    path = f"/live/{reminded_session.id}"
    assert client.get(path).json()["hasReminder"]
    assert not other_client.get(path).json()["hasReminder"]


def test_started_session_refuses_a_reminder(client, session):
    live_session = insert_live_session(session, starts_at=START_TIME)
    assert update_reminder(client, live_session, True).json()["code"] == "live_session_started"


def test_one_push_is_sent_15_minutes_before_the_start(reminded_session, run_job_after):
    assert run_job_after(minutes=44, seconds=59) == []
    run_job_after(seconds=1)
    (push,) = run_job_after(minutes=5)
    assert push.text == "Live in 15 min: Cash flow"
    assert json.loads(push.data_json) == {"type": "live", "liveSessionId": reminded_session.id}


@pytest.mark.usefixtures("reminded_session")
def test_late_push_states_the_remaining_time_in_the_users_language(client, run_job_after):
    client.patch("/me", json={"language": "zh"})
    assert [push.text for push in run_job_after(minutes=56)] == ["《现金流》将于 4 分钟后开播"]


@pytest.mark.usefixtures("reminded_session")
def test_no_push_is_sent_after_the_start(run_job_after):
    assert run_job_after(minutes=60) == []


def test_disabled_reminder_sends_no_push(client, reminded_session, run_job_after):
    update_reminder(client, reminded_session, False)
    assert run_job_after(minutes=45) == []


def test_ended_session_sends_no_push(session, reminded_session, run_job_after):
    save_row(session, reminded_session, state="ended")
    assert run_job_after(minutes=45) == []


def test_toggling_after_the_push_repeats_nothing(client, reminded_session, run_job_after):
    run_job_after(minutes=45)
    update_reminder(client, reminded_session, False)
    update_reminder(client, reminded_session, True)
    assert len(run_job_after(minutes=1)) == 1


def test_push_follows_a_rescheduling(session, reminded_session, run_job_after):
    save_row(session, reminded_session, starts_at=START_TIME + timedelta(hours=2))
    assert run_job_after(minutes=45) == []
    assert len(run_job_after(minutes=60)) == 1


def test_rescheduling_after_the_push_announces_the_new_time(
    session, reminded_session, run_job_after
):
    run_job_after(minutes=45)
    save_row(session, reminded_session, starts_at=START_TIME + timedelta(hours=2))
    assert len(run_job_after(minutes=60)) == 2


def test_concurrent_workers_send_one_push_per_user(context, session, create_user, monkeypatch):
    monkeypatch.setattr(reminders, "BATCH_SIZE", 4)
    live_session = insert_live_session(session, starts_at=START_TIME + timedelta(minutes=15))
    user_ids = [create_user().id for _ in range(20)]
    for user_id in user_ids:
        save_row(session, LiveReminder(live_session_id=live_session.id, user_id=user_id))
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(reminders.send_due_reminders, [context] * 4))
    assert sorted(session.exec(select(PendingPush.user_id))) == sorted(user_ids)
