"""Articles as one user reads them: in one language, with images and progress."""

import math
import re
from collections import defaultdict
from collections.abc import Sequence

from sqlmodel import Session, col, select

from diligo.learning.languages import choose_title
from diligo.learning.models import Article, ArticleImage, Progress
from diligo.learning.schemas import ArticleSummary, ImagePublic
from diligo.schemas import Language

WORDS_PER_MINUTE = 200
HAN_CHARACTERS_PER_MINUTE = 350
WORD_PATTERN = re.compile(r"[A-Za-z0-9]+")
HAN_PATTERN = re.compile(r"[\u4e00-\u9fff]")

ArticleRow = tuple[Article, Progress | None]


def summarize_articles(
    session: Session, rows: Sequence[ArticleRow], language: Language
) -> list[ArticleSummary]:
    statement = (
        select(ArticleImage)
        .where(col(ArticleImage.article_id).in_([article.id for article, _ in rows]))
        .order_by(col(ArticleImage.position), col(ArticleImage.name))
    )
    images_by_article_id = defaultdict(list)
    for image in session.exec(statement):
        images_by_article_id[image.article_id].append(image)
    return [
        _summarize_article(article, progress, images_by_article_id[article.id], language)
        for article, progress in rows
    ]


def get_body(article: Article, language: Language) -> str:
    return (article.body_zh if language == "zh" else article.body_en) or ""


def _summarize_article(
    article: Article,
    progress: Progress | None,
    images: Sequence[ArticleImage],
    requested_language: Language,
) -> ArticleSummary:
    language, title = choose_title(article, requested_language)
    shown_images = [image for image in images if image.language == language] or images
    return ArticleSummary(
        id=article.id,
        track=article.track,
        language=language,
        title=title,
        summary=(article.summary_zh if language == "zh" else article.summary_en) or None,
        published_at=article.published_at,
        reading_minutes=_estimate_reading_minutes(get_body(article, language)),
        images=[_describe_image(image) for image in shown_images],
        completed=progress is not None and progress.completed_at is not None,
        bookmarked=progress is not None and progress.bookmarked_at is not None,
    )


def _describe_image(image: ArticleImage) -> ImagePublic:
    return ImagePublic(url=f"/articles/{image.article_id}/images/{image.id}", **image.model_dump())


def _estimate_reading_minutes(body: str) -> int:
    minutes = (
        len(WORD_PATTERN.findall(body)) / WORDS_PER_MINUTE
        + len(HAN_PATTERN.findall(body)) / HAN_CHARACTERS_PER_MINUTE
    )
    return max(1, math.ceil(minutes))
