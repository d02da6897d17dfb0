from dataclasses import replace
from datetime import UTC, datetime
from io import BytesIO

import pytest
from PIL import Image
from sqlmodel import delete, select, update

from diligo.errors import InvalidInputError
from diligo.learning.library.loading import load_articles
from diligo.learning.library.sources import SourceArticle, SourceImage
from diligo.learning.models import Article, ArticleImage, Progress, Track

NOW = datetime(2026, 3, 2, tzinfo=UTC)


def create_image(color):
    buffer = BytesIO()
    Image.new("RGB", (4, 5), color).save(buffer, "PNG")
    return SourceImage("en", "1.en.png", 0, "A panel", buffer.getvalue())


SOURCE = SourceArticle("codes", Track.PICTURE, 1, {"title_en": "Codes"}, [create_image("navy")])
REVISED_SOURCE = replace(SOURCE, texts={"title_en": "Revised"}, images=[create_image("gold")])


@pytest.fixture
def load_sources(context):
    return lambda *sources: load_articles(context.engine, context.adapters.storage, sources, NOW)


@pytest.fixture
def read_rows(context):
    def read(model):
        with context.open_session() as session:
            return session.exec(select(model)).all()

    return read


@pytest.fixture
def execute_statement(engine):
    def execute(statement):
        with engine.begin() as connection:
            connection.execute(statement)

    return execute


def test_second_load_changes_nothing(load_sources, read_rows):
    assert load_sources(SOURCE) == {"added": 1}
    expected = read_rows(Article), read_rows(ArticleImage)

    assert load_sources(SOURCE) == {"unchanged": 1}
    assert (read_rows(Article), read_rows(ArticleImage)) == expected


def test_revised_source_replaces_text_and_images(load_sources, read_rows, context):
    load_sources(SOURCE)

    assert load_sources(REVISED_SOURCE) == {"updated": 1}
    [article], [image] = read_rows(Article), read_rows(ArticleImage)
    assert article.title_en == "Revised"
    assert context.adapters.storage.read_file(image.file_key) == REVISED_SOURCE.images[0].content


def test_update_keeps_progress(load_sources, read_rows, session, user):
    load_sources(SOURCE)
    session.add(Progress(user_id=user.id, article_id=read_rows(Article)[0].id, completed_at=NOW))
    session.commit()

    load_sources(REVISED_SOURCE)

    assert [progress.completed_at for progress in read_rows(Progress)] == [NOW]


@pytest.mark.parametrize(
    "statement",
    [
        update(Article).values(title_en="Edited"),
        update(Article).values(body_zh="补充"),
        update(ArticleImage).values(alt_text="Edited"),
        delete(ArticleImage),
        delete(Article),
    ],
    ids=["title", "body", "alt_text", "deleted_image", "deleted_article"],
)
def test_staff_change_is_kept(load_sources, read_rows, execute_statement, statement):
    load_sources(SOURCE)
    execute_statement(statement)
    expected = read_rows(Article), read_rows(ArticleImage)

    assert load_sources(REVISED_SOURCE) == {"skipped": 1}
    assert (read_rows(Article), read_rows(ArticleImage)) == expected


def test_update_keeps_slug_position_and_publication(load_sources, read_rows, execute_statement):
    load_sources(SOURCE)
    execute_statement(update(Article).values(slug="renamed", position=9, published_at=None))

    assert load_sources(REVISED_SOURCE) == {"updated": 1}
    [article] = read_rows(Article)
    assert (article.slug, article.position, article.published_at) == ("renamed", 9, None)


def test_staff_article_with_the_same_slug_is_kept(load_sources, read_rows, session):
    session.add(Article(slug=SOURCE.slug, track=Track.NEWS, title_en="By staff"))
    session.commit()

    assert load_sources(SOURCE) == {"skipped": 1}
    assert [article.title_en for article in read_rows(Article)] == ["By staff"]


def test_failed_load_adds_nothing(load_sources, read_rows):
    invalid_image = replace(SOURCE.images[0], content=b"truncated")

    with pytest.raises(InvalidInputError):
        load_sources(SOURCE, replace(SOURCE, slug="other", images=[invalid_image]))

    assert read_rows(Article) == []
