import pytest

from diligo.search import scanning, tiers
from tests.factories import insert_company
from tests.search.results import get_names


@pytest.fixture
def slow_substring_tier(monkeypatch):
    tier = tiers.Tier(tiers.MatchedValue.NAME, "SLEEP(entry.static_rank) = 0", [tiers.Scan()])
    monkeypatch.setattr(tiers.TierBuilder, "_build_substring_tier", lambda builder: tier)
    monkeypatch.setattr(scanning, "STATEMENT_TIMEOUT_SECONDS", 0.5)


@pytest.mark.usefixtures("slow_substring_tier")
def test_timeout_after_matches_marks_the_page_incomplete(session, client):
    insert_company(session, "澄川商行")
    insert_company(session, "北岸商行")
    page = client.get("/companies", params={"query": "澄川"}).json()
    assert (get_names(page["items"]), page["isIncomplete"]) == (["澄川商行"], True)


@pytest.mark.usefixtures("slow_substring_tier")
def test_timeout_before_any_match_is_an_error(session, client):
    insert_company(session, "北岸商行")
    response = client.get("/companies", params={"query": "澄川"})
    assert (response.status_code, response.json()["code"]) == (503, "search_timeout")


@pytest.mark.parametrize(("company_count", "expected"), [(2, False), (4, True)])
def test_candidate_limit_marks_the_page_incomplete(
    session, client, monkeypatch, company_count, expected
):
    monkeypatch.setattr(scanning, "MAX_SCORED_CANDIDATE_COUNT", 2)
    for index in range(company_count):
        insert_company(session, f"澄川{index}网络")
    assert client.get("/companies", params={"query": "澄川网络"}).json()["isIncomplete"] is expected
