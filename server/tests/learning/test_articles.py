from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from diligo.learning.articles import PAGE_SIZE
from tests.constants import START_TIME
from tests.learning.factories import insert_article, save_row

CHINESE = {"Accept-Language": "zh"}


def list_track(client, track="newcomer", **params):
    return client.get("/articles", params={"track": track, **params}).json()


def update_progress(client, article, **fields):
    return client.patch(f"/articles/{article.id}/progress", json=fields)


def get_ids(page):
    return [item["id"] for item in page["items"]]


def insert_course(session, article_count):
    return [insert_article(session, position=index) for index in range(article_count)]


def test_three_of_ten_completed_articles_are_30_percent(client, session):
    course = insert_course(session, 10)
    for article in course[:3]:
        update_progress(client, article, completed=True)
    assert list_track(client)["progress"] == {
        "completedCount": 3,
        "totalCount": 10,
        "percent": 30,
        "nextArticle": {"id": course[3].id, "title": "Reading a record"},
    }


def test_next_article_is_the_first_incomplete_one(client, session):
    course = insert_course(session, 3)
    update_progress(client, course[1], completed=True)
    assert list_track(client)["progress"]["nextArticle"]["id"] == course[0].id


def test_completed_track_has_no_next_article(client, session):
    update_progress(client, insert_article(session), completed=True)
    progress = list_track(client)["progress"]
    assert (progress["percent"], progress["nextArticle"]) == (100, None)


def test_empty_track_is_0_percent(client):
    assert list_track(client)["progress"]["percent"] == 0


def test_withdrawn_article_leaves_progress_and_bookmarks(client, session):
    withdrawn_article, _ = insert_course(session, 2)
    update_progress(client, withdrawn_article, completed=True, bookmarked=True)
    save_row(session, withdrawn_article, published_at=None)
    progress = list_track(client)["progress"]
    assert (progress["completedCount"], progress["totalCount"]) == (0, 1)
    assert client.get("/articles/bookmarks").json()["items"] == []


def test_progress_is_private_to_its_user(client, other_client, session):
    update_progress(client, insert_article(session), completed=True, bookmarked=True)
    assert list_track(other_client)["progress"]["percent"] == 0
    assert other_client.get("/articles/bookmarks").json()["items"] == []


def test_omitted_progress_field_keeps_its_value(client, session):
    article = insert_article(session)
    update_progress(client, article, completed=True, bookmarked=True)
    response = update_progress(client, article, completed=False)
    assert response.json() == {"completed": False, "bookmarked": True}


def test_concurrent_first_updates_are_both_saved(client, session):
    article = insert_article(session)
    with ThreadPoolExecutor() as executor:
        for field in ("completed", "bookmarked"):
            executor.submit(update_progress, client, article, **{field: True})
    detail = client.get(f"/articles/{article.id}").json()
    assert (detail["completed"], detail["bookmarked"]) == (True, True)


def test_bookmarks_are_listed_newest_first(client, session, adapters):
    course = insert_course(session, 3)
    for article in course[:2]:
        update_progress(client, article, bookmarked=True)
        adapters.clock.advance(timedelta(minutes=1))
    assert get_ids(client.get("/articles/bookmarks").json()) == [course[1].id, course[0].id]


@pytest.mark.parametrize(
    "columns",
    [
        {"published_at": None},
        {"published_at": START_TIME + timedelta(seconds=1)},
        {"title_en": " "},
    ],
    ids=["draft", "scheduled", "untitled"],
)
def test_unpublished_article_is_invisible(client, session, columns):
    article = insert_article(session, **columns)
    assert list_track(client)["items"] == []
    assert client.get(f"/articles/{article.id}").status_code == 404
    assert update_progress(client, article, completed=True).status_code == 404


def test_scheduled_explainer_comes_first_on_its_day(client, session, adapters):
    earlier = insert_article(session, track="picture")
    later = insert_article(session, track="picture", published_at=START_TIME + timedelta(days=1))
    adapters.clock.advance(timedelta(days=1))
    assert get_ids(list_track(client, "picture")) == [later.id, earlier.id]


def test_news_pages_contain_each_article_once(client, session):
    news = [
        insert_article(
            session,
            track="news",
            position=index,
            published_at=START_TIME - timedelta(days=index // 3),
        )
        for index in range(PAGE_SIZE + 4)
    ]
    first_page = list_track(client, "news")
    second_page = list_track(client, "news", cursor=first_page["nextCursor"])
    assert get_ids(first_page) + get_ids(second_page) == [article.id for article in news]
    assert second_page["nextCursor"] is None


def test_invalid_cursor_is_refused(client):
    assert list_track(client, "news", cursor="x")["code"] == "invalid_cursor"


def test_article_is_in_the_requested_language(client, session):
    article = insert_article(session, title_zh="读懂登记信息", body_zh="先看状态。")
    detail = client.get(f"/articles/{article.id}", headers=CHINESE).json()
    assert (detail["title"], detail["body"]) == ("读懂登记信息", "先看状态。")


def test_missing_language_falls_back_to_the_other(client, session):
    article = insert_article(session)
    detail = client.get(f"/articles/{article.id}", headers=CHINESE).json()
    assert (detail["language"], detail["body"]) == ("en", "Start with the status.")


def test_detail_links_to_the_following_published_article(client, session):
    first, draft, last = insert_course(session, 3)
    save_row(session, draft, published_at=None)
    assert client.get(f"/articles/{first.id}").json()["nextArticle"]["id"] == last.id
    assert client.get(f"/articles/{last.id}").json()["nextArticle"] is None


@pytest.mark.parametrize("body", ["word " * 500, "字" * 800], ids=["en", "zh"])
def test_reading_time_follows_the_length(client, session, body):
    insert_article(session, body_en=body)
    assert list_track(client)["items"][0]["readingMinutes"] == 3


@pytest.mark.parametrize("path", ["/articles?track=news", "/articles/bookmarks", "/live"])
def test_lists_need_a_token(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 401
