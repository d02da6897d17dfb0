from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from diligo.registry.refresh.models import RefreshRun
from tests.constants import START_TIME
from tests.registry.harness import FIRST_CODE, SECOND_CODE
from tests.registry.refresh.harness import (
    DIMENSION,
    INVALID_ROW,
    TIMEOUT_SECONDS,
    YESTERDAY,
    create_content,
    create_feed_source,
)


@pytest.fixture
def feed(server):
    return create_feed_source(server, snapshot=True, complete_list=True)


def test_last_modified_is_the_as_of_date(refresh, feed, get_coverage):
    assert refresh(feed) == ["applied"]
    assert get_coverage() == [("2026-03-01", False)]


@pytest.mark.parametrize("value", [None, "yesterday", "Fri, 01 Jan 2100 00:00:00 GMT"])
def test_unusable_last_modified_means_today(refresh, feed, server, get_coverage, value):
    server.publish(create_content(2), **{"Last-Modified": value})
    refresh(feed)

    assert get_coverage() == [("2026-03-02", False)]


def test_feed_is_requested_conditionally_at_its_interval(refresh, feed, server, clock):
    refresh(feed)
    clock.advance(timedelta(hours=6, seconds=-1))
    assert refresh(feed) == []

    clock.advance(timedelta(seconds=1))
    assert refresh(feed) == ["unchanged"]
    assert server.requests[1]["If-None-Match"] == server.headers["ETag"]
    assert server.requests[1]["If-Modified-Since"] == server.headers["Last-Modified"]


@pytest.mark.parametrize("complete_list", [True, False])
@pytest.mark.parametrize("headers", [{}, {"ETag": None}])
def test_unchanged_feed_keeps_coverage_current(
    refresh, server, clock, get_coverage, complete_list, headers
):
    credit_code = SECOND_CODE if complete_list else FIRST_CODE
    server.publish(create_content(2, credit_code), **headers)
    feed = create_feed_source(server, complete_list=complete_list)
    refresh(feed)
    clock.advance(timedelta(days=2))

    assert refresh(feed) == ["unchanged"]
    assert get_coverage() == [("2026-03-04", False)]


def test_download_with_a_rejected_row_confirms_nothing(refresh, feed, server, clock, get_coverage):
    refresh(feed)
    server.publish(create_content(2) + INVALID_ROW)
    refresh(feed, ignore_due_time=True)
    clock.advance(timedelta(days=2))

    assert refresh(feed) == ["unchanged"]
    assert get_coverage() == [("2026-03-01", False)]


def test_refused_download_is_never_confirmed(refresh, feed, server, clock, get_coverage, registry):
    refresh(feed)
    server.publish(create_content(0), START_TIME)
    for _ in range(2):
        clock.advance(timedelta(days=1))
        assert [refresh(feed), refresh(feed)] == [["refused"], []]

    assert get_coverage() == [("2026-03-01", True)]
    assert len(registry.get_current_records(DIMENSION)) == 2


def test_older_download_is_refused(refresh, feed, server):
    refresh(feed)
    server.publish(create_content(1), YESTERDAY - timedelta(hours=1))

    assert refresh(feed, ignore_due_time=True) == ["refused"]


def test_changed_configuration_imports_an_unchanged_feed(refresh, feed, server):
    refresh(create_feed_source(server))

    assert refresh(feed, ignore_due_time=True) == ["applied"]


def test_transient_error_is_retried_with_backoff(refresh, feed, server, retry_delays):
    server.error_statuses = [503, 429]

    assert refresh(feed) == ["applied"]
    assert retry_delays == [2, 4]


@pytest.mark.parametrize("status", [204, 206, 304, 401, 404])
def test_unexpected_status_is_recorded_without_a_retry(refresh, feed, server, registry, status):
    server.error_statuses = [status]
    refresh(feed)

    [run] = registry.select_rows(RefreshRun)
    assert (run.status, run.error) == ("failed", f"the feed answered with status {status}")


def test_delay_between_failed_runs_doubles(refresh, feed, server, clock):
    server.error_statuses = [404, 404]
    statuses = []
    for _ in range(4):
        statuses.append(refresh(feed))
        clock.advance(timedelta(minutes=1))

    assert statuses == [["failed"], ["failed"], [], ["applied"]]


@pytest.mark.parametrize(
    "headers", [{"Content-Length": 10_000}, {"Content-Length": None}, {"Content-Encoding": "gzip"}]
)
def test_possibly_truncated_download_keeps_the_old_data(
    refresh, feed, server, registry, get_coverage, headers
):
    refresh(feed)
    server.publish(create_content(1), START_TIME, **headers)

    assert refresh(feed, ignore_due_time=True) == ["failed"]
    assert len(registry.get_current_records(DIMENSION)) == 2
    assert get_coverage() == [("2026-03-01", False)]


def test_unresponsive_feed_times_out(refresh, server, registry):
    server.may_respond.clear()

    assert refresh(create_feed_source(server, timeout_seconds=0.05)) == ["failed"]
    assert "Timeout" in registry.select_rows(RefreshRun)[0].error


def test_credentials_are_sent_but_not_recorded(refresh, server, registry, monkeypatch, caplog):
    monkeypatch.setenv("FEED_AUTHORIZATION", "Bearer secret-token")
    url = f"{server.url}?key=secret-key"
    feed = create_feed_source(server, url=url, authorization_variable="FEED_AUTHORIZATION")
    server.error_statuses = [401]

    assert refresh(feed) == ["failed"]
    assert server.requests[0]["Authorization"] == "Bearer secret-token"
    assert "secret" not in f"{caplog.text} {registry.select_rows(RefreshRun)} {feed!r}"


def test_second_worker_skips_a_source_that_is_being_refreshed(refresh, feed, server):
    server.may_respond.clear()
    with ThreadPoolExecutor() as executor:
        first_result = executor.submit(refresh, feed)
        assert server.has_request.wait(TIMEOUT_SECONDS)
        second_result = refresh(feed, ignore_due_time=True)
        server.may_respond.set()

    assert (first_result.result(), second_result, len(server.requests)) == (["applied"], None, 1)
