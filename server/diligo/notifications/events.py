"""Per-user counters, through which any process tells a user's open apps to refetch."""

from collections.abc import Iterable

from sqlmodel import Session

from diligo.bulk import insert_values
from diligo.notifications.models import EventCounter, EventTopic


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
