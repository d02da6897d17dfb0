from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from diligo.learning.models import Article, ArticleImage, LiveSession
from tests.admin.browser import get_field_errors

ARTICLE = {"track": "news", "title_en": "Reading a pledge", "body_en": "First\r\n\r\nSecond"}
COURSE = {
    "title_zh": "课程",
    "speaker": "讲师",
    "starts_at": "2026-03-05T20:00",
    "state": "scheduled",
}


@pytest.fixture
def load_rows(context):
    def load(model):
        with context.open_session() as session:
            return session.exec(select(model)).all()

    return load


@pytest.fixture
def explainer(staff, load_rows):
    staff.submit_form("/articles/create", track="picture", title_en="Pledges")
    return load_rows(Article)[0]


@pytest.fixture
def upload_picture(staff, explainer):
    def upload(content, path="/article-images/create", **values):
        defaults = {"article_id": explainer.id, "language": "en", "name": "one", "alt_text": "Page"}
        return staff.submit_form(path, {"file": ("page.png", content)}, **(defaults | values))

    return upload


def list_titles(client, track):
    response = client.get("/articles", params={"track": track})
    return [item["title"] for item in response.json()["items"]]


def test_scheduled_article_reaches_the_app_at_its_beijing_time(staff, client, adapters):
    # The clock is at 12:00 in Beijing.
    staff.submit_form("/articles/create", **ARTICLE, published_at="2026-03-02T12:30")
    assert list_titles(client, "news") == []
    adapters.clock.advance(timedelta(minutes=30))
    assert list_titles(client, "news") == ["Reading a pledge"]


def test_times_are_shown_in_beijing_time(staff, load_rows):
    staff.submit_form("/articles/create", **ARTICLE, published_at="2026-03-03T07:00")
    (article,) = load_rows(Article)
    assert article.published_at == datetime(2026, 3, 2, 23, tzinfo=UTC)
    assert "2026-03-03 07:00" in staff.get("/articles/list").text
    assert 'value="2026-03-03T07:00"' in staff.get(f"/articles/edit?pk={article.id}").text


def test_publish_action_publishes_a_draft(staff, client, load_rows):
    staff.submit_form("/articles/create", **ARTICLE)
    assert list_titles(client, "news") == []
    staff.run_action(f"articles/row-action?name=publish&pk={load_rows(Article)[0].id}")
    assert list_titles(client, "news") == ["Reading a pledge"]


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"title_en": " "}, "title_zh"),
        ({"title_en": "x" * 201}, "title_en"),
        ({"body_zh": "正文"}, "title_zh"),
        ({"title_zh": "标题", "published_at": "2026-03-02T09:00"}, "body_zh"),
        ({"published_at": "tomorrow"}, "published_at"),
        ({"published_at": "0026-03-02T09:00"}, "published_at"),
        ({"position": "99999999999"}, "position"),
        ({"track": "other"}, "track"),
    ],
)
def test_invalid_article_is_refused_and_its_text_kept(staff, load_rows, values, expected_field):
    response = staff.submit_form("/articles/create", **(ARTICLE | values))
    assert list(get_field_errors(response)) == [expected_field]
    assert "Second</textarea>" in response.text
    assert load_rows(Article) == []


def test_duplicate_identifier_is_a_field_error(staff):
    staff.submit_form("/articles/create", **ARTICLE, slug="pledges")
    response = staff.submit_form("/articles/create", **ARTICLE, slug="pledges")
    assert list(get_field_errors(response)) == ["slug"]


def test_explainer_is_published_only_with_a_picture(staff, client, explainer, upload_picture, png):
    path = f"articles/row-action?name=publish&pk={explainer.id}"
    assert "add pictures" in staff.run_action(path).json()["msg"]
    upload_picture(png)
    staff.run_action(path)
    assert list_titles(client, "picture") == ["Pledges"]


def test_picture_above_the_api_body_limit_is_stored(staff, upload_picture, png, load_rows):
    content = png + bytes(2 * 1024 * 1024)
    upload_picture(content)
    assert staff.get(f"/files/pictures/{load_rows(ArticleImage)[0].id}").content == content


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"<svg></svg>", "complete PNG", id="svg"),
        pytest.param(b"", "required", id="empty"),
        pytest.param(bytes(6 * 1024 * 1024), "5 MB", id="too large"),
    ],
)
def test_invalid_picture_is_a_field_error(upload_picture, content, expected_message):
    assert expected_message in get_field_errors(upload_picture(content))["file"]


def test_new_picture_does_not_replace_one_of_the_same_name(upload_picture, png):
    upload_picture(png)
    assert list(get_field_errors(upload_picture(png))) == ["name"]


def test_edit_without_a_file_keeps_the_picture(staff, upload_picture, png, load_rows):
    upload_picture(png)
    upload_picture(b"", f"/article-images/edit?pk={load_rows(ArticleImage)[0].id}", name="cover")
    (image,) = load_rows(ArticleImage)
    assert (image.name, staff.get(f"/files/pictures/{image.id}").content) == ("cover", png)


def test_invalid_replacement_keeps_the_picture(upload_picture, png, load_rows):
    upload_picture(png)
    (image,) = load_rows(ArticleImage)
    assert "file" in get_field_errors(upload_picture(b"x", f"/article-images/edit?pk={image.id}"))
    assert [row.id for row in load_rows(ArticleImage)] == [image.id]


@pytest.fixture
def published_picture(staff, explainer, upload_picture, png, load_rows):
    upload_picture(png)
    staff.run_action(f"articles/row-action?name=publish&pk={explainer.id}")
    return load_rows(ArticleImage)[0]


def test_published_explainer_keeps_its_last_picture(staff, published_picture, load_rows):
    response = staff.run_action(f"article-images/row-action?name=delete&pk={published_picture.id}")
    assert "needs a picture" in response.json()["msg"]
    assert [row.id for row in load_rows(ArticleImage)] == [published_picture.id]


def test_last_picture_keeps_its_language(published_picture, upload_picture, load_rows):
    response = upload_picture(b"", f"/article-images/edit?pk={published_picture.id}", language="zh")
    assert list(get_field_errors(response)) == ["language"]
    assert [row.language for row in load_rows(ArticleImage)] == ["en"]


def test_one_of_two_published_pictures_can_be_deleted(
    staff, published_picture, upload_picture, png, load_rows
):
    upload_picture(png, name="two")
    staff.run_action(f"article-images/row-action?name=delete&pk={published_picture.id}")
    assert [row.name for row in load_rows(ArticleImage)] == ["two"]


def test_deleting_an_article_deletes_its_pictures(staff, explainer, upload_picture, png, load_rows):
    upload_picture(png)
    staff.run_action(f"articles/row-action?name=delete&pk={explainer.id}")
    assert load_rows(Article) == load_rows(ArticleImage) == []


def test_course_goes_live(staff, load_rows):
    staff.submit_form("/live-sessions/create", **COURSE)
    values = COURSE | {"state": "live", "stream_url": "https://example.com/live"}
    staff.submit_form(f"/live-sessions/edit?pk={load_rows(LiveSession)[0].id}", **values)
    (course,) = load_rows(LiveSession)
    assert (course.state, course.stream_url) == ("live", "https://example.com/live")
    assert course.starts_at == datetime(2026, 3, 5, 12, tzinfo=UTC)


@pytest.mark.parametrize("name", ["stream_url", "replay_url"])
@pytest.mark.parametrize("url", ["http://example.com", "javascript:alert(1)", "example.com"])
def test_course_address_must_be_https(staff, name, url):
    response = staff.submit_form("/live-sessions/create", **COURSE, **{name: url})
    assert "https://" in get_field_errors(response)[name]


def test_live_course_needs_a_stream_address(staff):
    response = staff.submit_form("/live-sessions/create", **(COURSE | {"state": "live"}))
    assert list(get_field_errors(response)) == ["stream_url"]
