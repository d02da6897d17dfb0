"""The requests and responses of the learning routes."""

from datetime import datetime

from diligo.learning.models import LiveState, Track
from diligo.schemas import ApiModel, Language, Page


class ImagePublic(ApiModel):
    id: str
    name: str
    url: str
    alt_text: str
    media_type: str
    width: int
    height: int


class ProgressState(ApiModel):
    completed: bool
    bookmarked: bool


class ProgressUpdate(ApiModel):
    """An omitted field keeps its value."""

    completed: bool | None = None
    bookmarked: bool | None = None


class ArticleLink(ApiModel):
    id: str
    title: str


class ArticleSummary(ArticleLink, ProgressState):
    """language is the language of the text, which is not always the requested one."""

    track: Track
    language: Language
    summary: str | None
    published_at: datetime
    reading_minutes: int
    images: list[ImagePublic]


class ArticleDetail(ArticleSummary):
    body: str
    # The article that follows in the newcomer or expert track.
    next_article: ArticleLink | None


class TrackProgress(ApiModel):
    """percent is rounded down. next_article is the first one that is not completed."""

    completed_count: int
    total_count: int
    percent: int
    next_article: ArticleLink | None


class ArticlePage(Page[ArticleSummary]):
    """The newcomer and expert tracks come whole, with progress."""

    progress: TrackProgress | None = None


class LiveSessionPublic(ApiModel):
    id: str
    title: str
    speaker: str
    starts_at: datetime
    state: LiveState
    # The stream while the session is live, and the replay after it.
    watch_url: str | None
    has_reminder: bool
    accepts_reminders: bool


class ReminderUpdate(ApiModel):
    enabled: bool
