"""The routes of articles and live sessions."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response

from diligo.auth.dependencies import CurrentUser, RequestLanguage
from diligo.dependencies import ContextDep, SessionDep
from diligo.errors import NotFoundError
from diligo.learning import articles, live
from diligo.learning.images import MEDIA_TYPES
from diligo.learning.models import ID_PATTERN, Track
from diligo.learning.reader import Reader
from diligo.learning.schemas import (
    ArticleDetail,
    ArticlePage,
    LiveSessionPublic,
    ProgressState,
    ProgressUpdate,
    ReminderUpdate,
)
from diligo.schemas import Page

ArticleId = Annotated[str, Path(alias="articleId", pattern=ID_PATTERN)]
ImageId = Annotated[str, Path(alias="imageId", pattern=ID_PATTERN)]
LiveSessionId = Annotated[str, Path(alias="liveSessionId", pattern=ID_PATTERN)]

articles_router = APIRouter(prefix="/articles", tags=["articles"])
live_router = APIRouter(prefix="/live", tags=["live"])


async def get_reader(user: CurrentUser, language: RequestLanguage, context: ContextDep) -> Reader:
    return Reader(user.id, language, context.adapters.clock.get_time())


ReaderDep = Annotated[Reader, Depends(get_reader)]


@articles_router.get("")
def list_articles(
    track: Track, reader: ReaderDep, session: SessionDep, cursor: str | None = None
) -> ArticlePage:
    return articles.list_track_articles(session, reader, track, cursor)


@articles_router.get("/bookmarks")
def list_bookmarks(
    reader: ReaderDep, session: SessionDep, cursor: str | None = None
) -> ArticlePage:
    return articles.list_bookmarked_articles(session, reader, cursor)


@articles_router.get("/{articleId}")
def get_article(article_id: ArticleId, reader: ReaderDep, session: SessionDep) -> ArticleDetail:
    return articles.describe_article(session, reader, article_id)


@articles_router.patch("/{articleId}/progress")
def update_article_progress(
    article_id: ArticleId, request: ProgressUpdate, reader: ReaderDep, session: SessionDep
) -> ProgressState:
    state = articles.save_progress(session, reader, article_id, request)
    session.commit()
    return state


@articles_router.get(
    "/{articleId}/images/{imageId}",
    response_class=Response,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
def download_article_image(
    article_id: ArticleId,
    image_id: ImageId,
    reader: ReaderDep,
    session: SessionDep,
    context: ContextDep,
) -> Response:
    image = articles.get_image(session, reader, article_id, image_id)
    try:
        content = context.adapters.storage.read_file(image.file_key)
    except FileNotFoundError as error:
        raise NotFoundError("image_not_found", "The image's file is not in storage") from error
    headers = {"X-Content-Type-Options": "nosniff"}
    return Response(content, media_type=image.media_type, headers=headers)


@live_router.get("")
def list_live_sessions(reader: ReaderDep, session: SessionDep) -> Page[LiveSessionPublic]:
    return Page(items=live.list_sessions(session, reader))


@live_router.get("/{liveSessionId}")
def get_live_session(
    live_session_id: LiveSessionId, reader: ReaderDep, session: SessionDep
) -> LiveSessionPublic:
    return live.describe_session(session, reader, live_session_id)


@live_router.put("/{liveSessionId}/reminder")
def update_live_reminder(
    live_session_id: LiveSessionId, request: ReminderUpdate, reader: ReaderDep, session: SessionDep
) -> LiveSessionPublic:
    item = live.save_reminder(session, reader, live_session_id, is_enabled=request.enabled)
    session.commit()
    return item
