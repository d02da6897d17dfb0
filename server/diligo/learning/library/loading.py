"""Installs source articles, and updates those that staff have not edited."""

import hashlib
import json
from collections import Counter
from dataclasses import asdict
from datetime import datetime
from enum import StrEnum

from sqlalchemy import Engine
from sqlmodel import Session, col, delete, select

from diligo.adapters.storage import FileStorage
from diligo.learning.images import store_article_image
from diligo.learning.library.models import LibraryInstallation
from diligo.learning.library.sources import SourceArticle
from diligo.learning.models import Article, ArticleImage


class LoadOutcome(StrEnum):
    ADDED = "added"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    # Staff edited or deleted the article, or wrote their own with its slug.
    SKIPPED = "skipped"


def load_articles(
    engine: Engine, storage: FileStorage, sources: list[SourceArticle], published_at: datetime
) -> Counter[LoadOutcome]:
    """Load sources in one transaction. published_at applies to added articles only."""
    with Session(engine) as session, session.begin():
        return Counter(_load_article(session, storage, source, published_at) for source in sources)


def _load_article(
    session: Session, storage: FileStorage, source: SourceArticle, published_at: datetime
) -> LoadOutcome:
    source_digest = _compute_digest(asdict(source))
    installation = session.get(LibraryInstallation, source.slug, with_for_update=True)
    if installation is None:
        if session.exec(select(Article.id).where(Article.slug == source.slug)).first():
            return LoadOutcome.SKIPPED
        article = Article(
            slug=source.slug,
            track=source.track,
            position=source.position,
            published_at=published_at,
        )
    else:
        query = select(Article).where(Article.id == installation.article_id).with_for_update()
        stored = session.exec(query).first()
        if not stored or _compute_article_digest(session, stored) != installation.article_digest:
            return LoadOutcome.SKIPPED
        if source_digest == installation.source_digest:
            return LoadOutcome.UNCHANGED
        article = stored
    _write_content(session, storage, article, source)
    session.merge(
        LibraryInstallation(
            slug=source.slug,
            article_id=article.id,
            source_digest=source_digest,
            article_digest=_compute_article_digest(session, article),
        )
    )
    return LoadOutcome.UPDATED if installation else LoadOutcome.ADDED


def _write_content(
    session: Session, storage: FileStorage, article: Article, source: SourceArticle
) -> None:
    article.sqlmodel_update(source.texts)
    session.add(article)
    session.flush()
    session.exec(delete(ArticleImage).where(col(ArticleImage.article_id) == article.id))
    for image in source.images:
        store_article_image(session, storage, article_id=article.id, **asdict(image))


def _compute_article_digest(session: Session, article: Article) -> str:
    """Cover the fields that _write_content replaces. An image's id identifies its content."""
    images = session.exec(
        select(ArticleImage)
        .where(ArticleImage.article_id == article.id)
        .order_by(ArticleImage.id)
        .with_for_update()
    )
    return _compute_digest(
        [
            [article.title_en, article.summary_en, article.body_en],
            [article.title_zh, article.summary_zh, article.body_zh],
            [[row.id, row.language, row.name, row.position, row.alt_text] for row in images],
        ]
    )


def _compute_digest(value: object) -> str:
    return hashlib.sha256(json.dumps(value, default=bytes.hex).encode()).hexdigest()
