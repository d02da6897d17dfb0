from collections import Counter
from xml.etree import ElementTree

import pytest
from sqlmodel import select

from diligo.learning.library.sources import LANGUAGES, LIBRARY_DIRECTORY, read_sources
from diligo.learning.models import Article, ArticleImage, LiveSession

SOURCES = read_sources(LIBRARY_DIRECTORY)
MAX_PANEL_BYTES = 100_000


def list_block_markers(body):
    """Return the first character of each heading, table row and list item."""
    return [line[0] for line in body.splitlines() if line.startswith(("## ", "| ", "- "))]


def test_command_publishes_the_library_without_news_or_courses(run_command, session):
    result = run_command("content", "load")

    assert result.output == "Articles added: 21, updated: 0, unchanged: 0, skipped: 0\n"
    articles = session.exec(select(Article)).all()
    track_counts = Counter(article.track for article in articles if article.published_at)
    assert track_counts == {"newcomer": 10, "expert": 6, "picture": 5}
    assert Counter(session.exec(select(ArticleImage.language))) == {"en": 15, "zh": 15}
    assert session.exec(select(LiveSession)).all() == []


@pytest.mark.usefixtures("engine")
def test_repeated_command_leaves_the_library_unchanged(run_command):
    run_command("content", "load")

    result = run_command("content", "load")

    assert result.output == "Articles added: 0, updated: 0, unchanged: 21, skipped: 0\n"


@pytest.mark.parametrize("source", SOURCES, ids=lambda source: source.slug)
def test_both_languages_have_the_same_structure(source):
    english_body, chinese_body = source.texts["body_en"], source.texts["body_zh"]

    assert list_block_markers(english_body) == list_block_markers(chinese_body)


@pytest.mark.parametrize("language", LANGUAGES)
def test_panels_have_the_alt_text_of_their_svg(language):
    expected = [
        ElementTree.parse(path).findtext(f"{{*}}desc[@systemLanguage='{language}']")
        for path in sorted(LIBRARY_DIRECTORY.glob("*/*/*.svg"))
    ]

    images = [image for source in SOURCES for image in source.images]
    assert [image.alt_text for image in images if image.language == language] == expected


def test_panels_are_within_the_size_limit():
    sizes = [len(image.content) for source in SOURCES for image in source.images]

    assert max(sizes) < MAX_PANEL_BYTES


def test_document_without_a_summary_is_rejected_by_name(tmp_path):
    (tmp_path / "expert").mkdir()
    (tmp_path / "expert/01-draft.en.md").write_text("# Draft\n")

    with pytest.raises(ValueError, match=r"01-draft\.en\.md must have a title"):
        read_sources(tmp_path)


def test_slug_repeated_in_another_track_is_rejected(tmp_path):
    for track in ("expert", "picture"):
        (tmp_path / track).mkdir()
        for language in LANGUAGES:
            (tmp_path / track / f"01-cash.{language}.md").write_text("# Cash\n\nSummary\n\nBody\n")

    with pytest.raises(ValueError, match="repeats the slug cash"):
        read_sources(tmp_path)
