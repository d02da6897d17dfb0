"""Live sessions as one user sees them, and the reminder toggle."""

from datetime import datetime, timedelta

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.auth.users import lock_user
from diligo.errors import ConflictError, NotFoundError
from diligo.learning.languages import choose_title, match_titled
from diligo.learning.models import LiveReminder, LiveSession, LiveState
from diligo.learning.reader import Reader
from diligo.learning.schemas import LiveSessionPublic
from diligo.learning.urls import parse_https_url

# A session that is still scheduled this long after its start did not take place.
MAX_START_DELAY = timedelta(days=1)


def list_sessions(session: Session, reader: Reader) -> list[LiveSessionPublic]:
    """Return the live sessions, the upcoming ones soonest first, then replays newest first."""
    items = _load_sessions(session, reader, sa.true())
    live_items = [item for item in items if item.state == LiveState.LIVE]
    upcoming_items = [
        item
        for item in items
        if item.state == LiveState.SCHEDULED and item.starts_at > reader.now - MAX_START_DELAY
    ]
    replay_items = [item for item in items if item.state == LiveState.ENDED and item.watch_url]
    return [*live_items, *upcoming_items, *reversed(replay_items)]


def describe_session(session: Session, reader: Reader, live_session_id: str) -> LiveSessionPublic:
    items = _load_sessions(session, reader, col(LiveSession.id) == live_session_id)
    if not items:
        raise NotFoundError("live_session_not_found", "No live session has this liveSessionId")
    return items[0]


def save_reminder(
    session: Session, reader: Reader, live_session_id: str, *, is_enabled: bool
) -> LiveSessionPublic:
    """Switch the reminder on or off. The caller commits."""
    lock_user(session, reader.user_id)
    # A deletion in the console must not commit between the check and the insert.
    session.get(LiveSession, live_session_id, with_for_update={"read": True})
    item = describe_session(session, reader, live_session_id)
    if is_enabled and not item.accepts_reminders:
        raise ConflictError("live_session_started", "The session's start time has passed")
    reminder = session.get(LiveReminder, (live_session_id, reader.user_id)) or LiveReminder(
        live_session_id=live_session_id, user_id=reader.user_id
    )
    reminder.is_enabled = is_enabled
    session.add(reminder)
    return item.model_copy(update={"has_reminder": is_enabled})


def _load_sessions(
    session: Session, reader: Reader, condition: sa.ColumnElement[bool]
) -> list[LiveSessionPublic]:
    is_own_reminder = (col(LiveReminder.live_session_id) == LiveSession.id) & (
        col(LiveReminder.user_id) == reader.user_id
    )
    statement = (
        select(LiveSession, LiveReminder.is_enabled)
        .outerjoin(LiveReminder, is_own_reminder)
        .where(condition, match_titled(LiveSession))
        .order_by(col(LiveSession.starts_at), col(LiveSession.id))
    )
    return [
        LiveSessionPublic(
            id=live_session.id,
            title=choose_title(live_session, reader.language)[1],
            speaker=live_session.speaker,
            starts_at=live_session.starts_at,
            state=live_session.state,
            watch_url=_get_watch_url(live_session),
            has_reminder=bool(is_enabled),
            accepts_reminders=_is_upcoming(live_session, reader.now),
        )
        for live_session, is_enabled in session.exec(statement)
    ]


def _is_upcoming(live_session: LiveSession, now: datetime) -> bool:
    return live_session.state == LiveState.SCHEDULED and live_session.starts_at > now


def _get_watch_url(live_session: LiveSession) -> str | None:
    urls = {LiveState.LIVE: live_session.stream_url, LiveState.ENDED: live_session.replay_url}
    return parse_https_url(urls.get(live_session.state))
