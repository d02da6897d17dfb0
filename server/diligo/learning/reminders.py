"""The job that announces a live session shortly before its start."""

import math
from datetime import datetime, timedelta
from pathlib import Path

import sqlalchemy as sa
from sqlmodel import Session, col, select, update

from diligo.auth.models import User
from diligo.context import Context
from diligo.learning.languages import choose_title, match_titled
from diligo.learning.models import LiveReminder, LiveSession, LiveState
from diligo.notifications.outbox import PushMessage, enqueue_pushes
from diligo.texts import fill_template

REMINDER_LEAD_TIME = timedelta(minutes=15)
BATCH_SIZE = 500
TEXTS_PATH = Path(__file__).with_name("texts.yaml")


def send_due_reminders(context: Context) -> None:
    """Enqueue one push per reminder and start time. None is sent after the start."""
    now = context.adapters.clock.get_time()
    # Staff may open the stream before the start, so a live session is announced too.
    statement = select(LiveSession).where(
        col(LiveSession.starts_at) > now,
        col(LiveSession.starts_at) <= now + REMINDER_LEAD_TIME,
        col(LiveSession.state) != LiveState.ENDED,
        match_titled(LiveSession),
    )
    with context.open_session() as session:
        for live_session in session.exec(statement).all():
            while _announce_batch(session, live_session, now):
                session.commit()


def _announce_batch(session: Session, live_session: LiveSession, now: datetime) -> bool:
    """Enqueue the pushes of a batch of due reminders. Return False when none is due."""
    is_due = sa.and_(
        col(LiveReminder.live_session_id) == live_session.id,
        col(LiveReminder.is_enabled),
        col(LiveReminder.announced_starts_at).is_distinct_from(live_session.starts_at),
    )
    candidate_ids = session.exec(select(LiveReminder.user_id).where(is_due).limit(BATCH_SIZE)).all()
    if not candidate_ids:
        return False
    # The user locks serialize this batch with other workers, the toggle and account deletion.
    users = session.exec(
        select(User).where(col(User.id).in_(candidate_ids)).order_by(col(User.id)).with_for_update()
    ).all()
    is_claimed = is_due & col(LiveReminder.user_id).in_(candidate_ids)
    claimed_ids = set(session.exec(select(LiveReminder.user_id).where(is_claimed)))
    session.exec(
        update(LiveReminder)
        .where(is_due, col(LiveReminder.user_id).in_(claimed_ids))
        .values(announced_starts_at=live_session.starts_at)
    )
    messages = [_build_message(user, live_session, now) for user in users if user.id in claimed_ids]
    enqueue_pushes(session, messages, now)
    return True


def _build_message(user: User, live_session: LiveSession, now: datetime) -> PushMessage:
    text = fill_template(
        TEXTS_PATH,
        "reminder",
        title=choose_title(live_session, user.language)[1],
        minutes=math.ceil((live_session.starts_at - now) / timedelta(minutes=1)),
    )
    data = {"type": "live", "liveSessionId": live_session.id}
    return PushMessage(user.id, text.get_text(user.language), data)
