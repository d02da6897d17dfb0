from concurrent.futures import ThreadPoolExecutor
from datetime import date

from tests.registry.harness import FIRST_CODE, SECOND_CODE, create_cases


def test_watching_twice_keeps_one_watch(monitor):
    assert monitor.watch().json() == monitor.watch().json() == monitor.get_watch()


def test_unknown_company_cannot_be_watched(monitor):
    assert monitor.watch(SECOND_CODE).json()["code"] == "company_not_found"


def test_limit_of_100_holds_under_concurrent_requests(monitor, client):
    credit_codes = monitor.import_companies(108)
    with ThreadPoolExecutor(12) as pool:
        responses = list(pool.map(monitor.watch, credit_codes))
    refusals = [(item.status_code, item.json()["code"]) for item in responses if item.is_error]
    assert refusals == [(409, "watch_list_full")] * 8
    watches = client.get("/watches").json()["items"]
    assert len(watches) == 100
    assert monitor.watch(watches[0]["companyCode"]).is_success


def test_watch_separates_stale_from_missing_coverage(monitor):
    monitor.import_records("enforcements", create_cases(1), as_of=date(2025, 1, 1))
    watch = monitor.watch().json()
    assert watch["staleDimensions"] == ["enforcements"]
    assert "dishonest_debtors" in watch["missingDimensions"]
    assert "enforcements" not in watch["missingDimensions"]


def test_unwatching_keeps_past_alerts_and_stops_new_ones(monitor, client):
    monitor.watch()
    monitor.refresh("enforcements", create_cases(1))
    assert client.delete(f"/watches/{FIRST_CODE}").status_code == 204
    monitor.refresh("enforcements", create_cases(2))
    assert client.get("/watches").json()["items"] == []
    assert len(monitor.get_alerts()) == len(monitor.get_push_texts()) == 1


def test_change_before_the_watch_raises_no_alert_even_if_processed_later(monitor, other_client):
    monitor.watch(client=other_client)
    monitor.import_records("enforcements", create_cases(1))
    monitor.watch()
    monitor.run_worker()
    assert monitor.get_alerts() == []
    assert len(monitor.get_alerts(other_client)) == 1
