"""The push outbox. A message is sent if and only if the caller's transaction commits."""

import json
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session

from diligo.bulk import insert_rows
from diligo.jobs import generate_sortable_id
from diligo.notifications.models import PendingPush

# APNs and FCM refuse a payload above 4 KB.
MAX_TEXT_LENGTH = 500


@dataclass(frozen=True)
class PushMessage:
    """text is in the user's language. data["type"] selects the screen that a tap opens."""

    user_id: str
    text: str
    data: Mapping[str, str]


def enqueue_pushes(session: Session, messages: Iterable[PushMessage], now: datetime) -> None:
    """Add messages to the outbox in one statement. The caller commits."""
    rows = [
        {
            "id": generate_sortable_id(),
            "user_id": message.user_id,
            "text": _truncate_text(message.text),
            "data_json": json.dumps(dict(message.data)),
            "claimable_at": now,
            "expired_lease_count": 0,
            "failure_count": 0,
            "settled_device_ids": "",
        }
        for message in messages
    ]
    insert_rows(session.connection(), PendingPush, rows)


def _truncate_text(text: str) -> str:
    return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"
