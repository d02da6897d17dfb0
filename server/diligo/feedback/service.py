"""Stores a user's feedback."""

import hashlib
import json
from datetime import datetime

from sqlmodel import Session, func, select

from diligo.adapters.clock import get_calendar_date, get_day_start
from diligo.auth.users import lock_user
from diligo.context import Adapters
from diligo.errors import RateLimitError
from diligo.feedback.models import FILE_KEY_PREFIX, Feedback, FeedbackCategory
from diligo.feedback.screenshots import validate_screenshot
from diligo.idempotency import find_repeated_resource

DAILY_FEEDBACK_LIMIT = 10


def add_feedback(
    session: Session,
    adapters: Adapters,
    user_id: str,
    *,
    category: FeedbackCategory,
    text: str,
    screenshot: bytes | None,
    idempotency_key: str | None,
) -> Feedback:
    """The caller commits."""
    extension = None if screenshot is None else validate_screenshot(screenshot)
    request_hash = _hash_submission(category, text, screenshot)
    lock_user(session, user_id)
    repeated = find_repeated_resource(session, Feedback, user_id, idempotency_key, request_hash)
    if repeated is not None:
        return repeated

    now = adapters.clock.get_time()
    _enforce_daily_limit(session, user_id, now)
    feedback = Feedback(
        user_id=user_id,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        category=category,
        text=text,
        created_at=now,
    )
    if screenshot is not None:
        feedback.screenshot_key = f"{FILE_KEY_PREFIX}/{feedback.id}.{extension}"
        adapters.storage.write_file(feedback.screenshot_key, screenshot)
    session.add(feedback)
    return feedback


def _hash_submission(category: FeedbackCategory, text: str, screenshot: bytes | None) -> str:
    return hashlib.sha256(json.dumps([category, text]).encode() + (screenshot or b"")).hexdigest()


def _enforce_daily_limit(session: Session, user_id: str, now: datetime) -> None:
    day_start = get_day_start(get_calendar_date(now))
    feedback_count = session.exec(
        select(func.count()).where(Feedback.user_id == user_id, Feedback.created_at >= day_start)
    ).one()
    if feedback_count >= DAILY_FEEDBACK_LIMIT:
        raise RateLimitError(
            "feedback_limit_reached",
            f"The limit of {DAILY_FEEDBACK_LIMIT} submissions a day is reached",
        )
