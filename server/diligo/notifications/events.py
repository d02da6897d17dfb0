"""Per-user counters, through which any process tells a user's open apps to refetch."""

from collections.abc import Iterable

from sqlmodel import Session

from diligo.auth.models import User
from diligo.bulk import insert_values
from diligo.jobs import JobT, lock_leased_job
from diligo.notifications.models import EventCounter, EventTopic


def lock_announced_job(session: Session, claimed_job: JobT, user_id: str) -> JobT | None:
    """Lock the job as lock_leased_job does, for a change that will be announced to user_id."""
    # An announcement's foreign key locks the user. Requests lock the user before the job.
    session.get(User, user_id, with_for_update={"read": True})
    return lock_leased_job(session, claimed_job)


def publish_event(session: Session, topic: EventTopic, user_ids: Iterable[str]) -> None:
    """Increment the counter of topic for each of user_ids in one statement. The caller commits.

    The counters stay locked until then, so call this once, as the transaction's last write.
    """
    insert_values(
        session.connection(),
        EventCounter,
        ("user_id", "topic", "event_count"),
        # A fixed lock order prevents deadlocks between publishers.
        [(user_id, topic, 1) for user_id in sorted(set(user_ids))],
        on_duplicate="event_count = event_count + 1",
    )
