"""Articles, their images and each user's progress; live sessions and their reminders."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import uuid4

import sqlalchemy as sa
from sqlalchemy.dialects import mysql
from sqlmodel import Field

from diligo.database import Table, create_ascii_type, create_enum_type
from diligo.schemas import Language

MAX_SLUG_LENGTH = 100
MAX_TITLE_LENGTH = 200
MAX_SUMMARY_LENGTH = 500
MAX_ALT_TEXT_LENGTH = 1000
MAX_SPEAKER_LENGTH = 100
MAX_URL_LENGTH = 2000
IMAGE_KEY_PREFIX = "articles"

ID_PATTERN = r"^[0-9a-f]{32}$"
ID_TYPE = create_ascii_type(32)
BODY_TYPE: Any = mysql.MEDIUMTEXT


def generate_id() -> str:
    return uuid4().hex


class Track(StrEnum):
    NEWS = "news"
    NEWCOMER = "newcomer"
    EXPERT = "expert"
    PICTURE = "picture"


class LiveState(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"


class Article(Table, table=True):
    """An article exists in each language that has a title. Bodies are Markdown."""

    __tablename__ = "articles"
    __table_args__ = (sa.Index(None, "track", "published_at"),)

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    slug: str = Field(max_length=MAX_SLUG_LENGTH, unique=True)
    track: Track = Field(sa_type=create_enum_type(Track))
    # Ascending in the newcomer and expert tracks. Elsewhere it orders equal publication times.
    position: int = 0
    # None is a draft, and a future time a scheduled article.
    published_at: datetime | None = None
    title_en: str | None = Field(default=None, max_length=MAX_TITLE_LENGTH)
    title_zh: str | None = Field(default=None, max_length=MAX_TITLE_LENGTH)
    summary_en: str | None = Field(default=None, max_length=MAX_SUMMARY_LENGTH)
    summary_zh: str | None = Field(default=None, max_length=MAX_SUMMARY_LENGTH)
    body_en: str | None = Field(default=None, sa_type=BODY_TYPE)
    body_zh: str | None = Field(default=None, sa_type=BODY_TYPE)


class ArticleImage(Table, table=True):
    """An image's content never changes: a replacement has a new id, so clients cache by id."""

    __tablename__ = "article_images"
    __table_args__ = (sa.UniqueConstraint("article_id", "language", "name"),)

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    article_id: str = Field(sa_type=ID_TYPE, foreign_key="articles.id", ondelete="CASCADE")
    language: Language = Field(sa_type=create_ascii_type(2))
    # A body embeds the image as ![caption](name).
    name: str = Field(max_length=MAX_SLUG_LENGTH)
    position: int = 0
    alt_text: str = Field(max_length=MAX_ALT_TEXT_LENGTH)
    media_type: str = Field(sa_type=create_ascii_type(32))
    width: int
    height: int

    @property
    def file_key(self) -> str:
        return f"{IMAGE_KEY_PREFIX}/{self.id}"


class Progress(Table, table=True):
    __tablename__ = "article_progress"

    user_id: str = Field(
        sa_type=ID_TYPE, foreign_key="users.id", ondelete="CASCADE", primary_key=True
    )
    article_id: str = Field(
        sa_type=ID_TYPE, foreign_key="articles.id", ondelete="CASCADE", primary_key=True
    )
    completed_at: datetime | None = None
    bookmarked_at: datetime | None = None


class LiveSession(Table, table=True):
    __tablename__ = "live_sessions"

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    title_en: str | None = Field(default=None, max_length=MAX_TITLE_LENGTH)
    title_zh: str | None = Field(default=None, max_length=MAX_TITLE_LENGTH)
    speaker: str = Field(max_length=MAX_SPEAKER_LENGTH)
    starts_at: datetime = Field(index=True)
    state: LiveState = Field(default=LiveState.SCHEDULED, sa_type=create_enum_type(LiveState))
    stream_url: str | None = Field(default=None, max_length=MAX_URL_LENGTH)
    replay_url: str | None = Field(default=None, max_length=MAX_URL_LENGTH)


class LiveReminder(Table, table=True):
    """The row outlives the toggle, so that switching it off and on repeats no push."""

    __tablename__ = "live_reminders"

    live_session_id: str = Field(
        sa_type=ID_TYPE, foreign_key="live_sessions.id", ondelete="CASCADE", primary_key=True
    )
    user_id: str = Field(
        sa_type=ID_TYPE, foreign_key="users.id", ondelete="CASCADE", primary_key=True
    )
    is_enabled: bool = True
    # The start time that the last push announced. A rescheduling makes the reminder due again.
    announced_starts_at: datetime | None = None
