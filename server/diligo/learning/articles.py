"""Reading published articles, and saving a user's bookmarks and completions."""

from collections.abc import Sequence
from datetime import UTC, datetime
from itertools import pairwise
from typing import Annotated, Any

import sqlalchemy as sa
from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, select

from diligo.auth.users import lock_user
from diligo.companies.cursors import decode_cursor, encode_cursor
from diligo.errors import NotFoundError
from diligo.learning.languages import choose_title, match_titled
from diligo.learning.models import ID_PATTERN, Article, ArticleImage, Progress, Track
from diligo.learning.reader import Reader
from diligo.learning.schemas import (
    ArticleDetail,
    ArticleLink,
    ArticlePage,
    ArticleSummary,
    ProgressState,
    ProgressUpdate,
    TrackProgress,
)
from diligo.learning.summaries import ArticleRow, get_body, summarize_articles

PAGE_SIZE = 20
COURSE_TRACKS = (Track.NEWCOMER, Track.EXPERT)
# The range of a DATETIME column.
CursorTime = Annotated[
    AwareDatetime, Field(ge=datetime(1000, 1, 1, tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC))
]
CURSOR_ADAPTER: TypeAdapter[tuple[datetime, int, str]] = TypeAdapter(
    tuple[CursorTime, int, Annotated[str, Field(pattern=ID_PATTERN)]]
)


def list_track_articles(
    session: Session, reader: Reader, track: Track, cursor: str | None
) -> ArticlePage:
    if track not in COURSE_TRACKS:
        condition = col(Article.track) == track
        return _list_newest(session, reader, condition, col(Article.published_at), cursor)
    items = summarize_articles(session, _load_course(session, reader, track), reader.language)
    return ArticlePage(items=items, progress=_measure_progress(items))


def list_bookmarked_articles(session: Session, reader: Reader, cursor: str | None) -> ArticlePage:
    bookmarked_at = col(Progress.bookmarked_at)
    return _list_newest(session, reader, bookmarked_at.is_not(None), bookmarked_at, cursor)


def describe_article(session: Session, reader: Reader, article_id: str) -> ArticleDetail:
    article, progress = _get_row(session, reader, article_id)
    (summary,) = summarize_articles(session, [(article, progress)], reader.language)
    return ArticleDetail(
        **dict(summary),
        body=get_body(article, summary.language),
        next_article=_find_following_article(session, reader, article),
    )


def get_image(session: Session, reader: Reader, article_id: str, image_id: str) -> ArticleImage:
    _get_row(session, reader, article_id)
    image = session.get(ArticleImage, image_id)
    if image is None or image.article_id != article_id:
        raise NotFoundError("image_not_found", "The article has no image with this imageId")
    return image


def save_progress(
    session: Session, reader: Reader, article_id: str, update: ProgressUpdate
) -> ProgressState:
    """Apply update. Repeating it changes nothing. The caller commits."""
    lock_user(session, reader.user_id)
    # A deletion in the console must not commit between the check and the insert.
    session.get(Article, article_id, with_for_update={"read": True})
    _, stored_progress = _get_row(session, reader, article_id)
    progress = stored_progress or Progress(user_id=reader.user_id, article_id=article_id)
    if update.completed is not None:
        progress.completed_at = (progress.completed_at or reader.now) if update.completed else None
    if update.bookmarked is not None:
        bookmarked_at = progress.bookmarked_at or reader.now
        progress.bookmarked_at = bookmarked_at if update.bookmarked else None
    session.add(progress)
    return ProgressState(
        completed=progress.completed_at is not None, bookmarked=progress.bookmarked_at is not None
    )


def _select_published(reader: Reader, *extra_columns: Any) -> Any:
    """Select (article, the reader's progress or None, *extra_columns) for visible articles."""
    is_own_progress = (col(Progress.article_id) == Article.id) & (
        col(Progress.user_id) == reader.user_id
    )
    return (
        select(Article, Progress, *extra_columns)
        .outerjoin(Progress, is_own_progress)
        .where(col(Article.published_at) <= reader.now, match_titled(Article))
    )


def _get_row(session: Session, reader: Reader, article_id: str) -> ArticleRow:
    statement = _select_published(reader).where(Article.id == article_id)
    row: ArticleRow | None = session.exec(statement).first()
    if row is None:
        raise NotFoundError("article_not_found", "No published article has this articleId")
    return row


def _load_course(session: Session, reader: Reader, track: Track) -> Sequence[ArticleRow]:
    statement = (
        _select_published(reader)
        .where(Article.track == track)
        .order_by(Article.position, Article.published_at, Article.id)
    )
    rows: Sequence[ArticleRow] = session.exec(statement).all()
    return rows


def _list_newest(
    session: Session,
    reader: Reader,
    condition: sa.ColumnElement[bool],
    time_column: Mapped[datetime | None],
    cursor: str | None,
) -> ArticlePage:
    """Return a page in descending order of time_column, then by position."""
    statement = _select_published(reader, time_column).where(condition)
    if cursor:
        time, position, article_id = decode_cursor(CURSOR_ADAPTER, cursor)
        is_later_position = sa.tuple_(col(Article.position), col(Article.id)) > (
            position,
            article_id,
        )
        statement = statement.where(
            (time_column < time) | ((time_column == time) & is_later_position)
        )
    statement = statement.order_by(time_column.desc(), Article.position, Article.id)
    rows = session.exec(statement.limit(PAGE_SIZE + 1)).all()
    page_rows = [(article, progress) for article, progress, _ in rows[:PAGE_SIZE]]
    page = ArticlePage(items=summarize_articles(session, page_rows, reader.language))
    if len(rows) > PAGE_SIZE:
        last_article, _, last_time = rows[PAGE_SIZE - 1]
        sort_key = (last_time, last_article.position, last_article.id)
        page.next_cursor = encode_cursor(CURSOR_ADAPTER, sort_key)
    return page


def _measure_progress(items: Sequence[ArticleSummary]) -> TrackProgress:
    remaining_items = [item for item in items if not item.completed]
    completed_count = len(items) - len(remaining_items)
    return TrackProgress(
        completed_count=completed_count,
        total_count=len(items),
        percent=100 * completed_count // len(items) if items else 0,
        next_article=remaining_items[0] if remaining_items else None,
    )


def _find_following_article(
    session: Session, reader: Reader, article: Article
) -> ArticleLink | None:
    if article.track not in COURSE_TRACKS:
        return None
    course = [member for member, _ in _load_course(session, reader, article.track)]
    for current, following in pairwise(course):
        if current.id == article.id:
            return ArticleLink(id=following.id, title=choose_title(following, reader.language)[1])
    return None
