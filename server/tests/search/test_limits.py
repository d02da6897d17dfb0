import pytest
import sqlalchemy as sa

from diligo.search import scanning, tiers
from diligo.search.timeouts import limit_statement_time
from tests.factories import insert_company
from tests.search.results import get_names


@pytest.fixture
def slow_party_tier(monkeypatch):
    condition = sa.func.sleep(tiers.ENTRY_ID * 0 + 30) == 0
    tier = tiers.Tier(tiers.MatchedValue.PARTY, condition, [tiers.ENTRY_SCAN])
    monkeypatch.setattr(tiers, "_build_party_tier", lambda query: tier)
    monkeypatch.setattr(scanning, "STATEMENT_TIMEOUT_SECONDS", 0.5)


@pytest.mark.usefixtures("slow_party_tier")
def test_timeout_after_matches_marks_the_page_incomplete(session, client):
    insert_company(session, "澄川商行")
    insert_company(session, "北岸商行")
    page = client.get("/companies", params={"query": "澄川"}).json()
    assert (get_names(page["items"]), page["isIncomplete"]) == (["澄川商行"], True)


@pytest.mark.usefixtures("slow_party_tier")
def test_timeout_before_any_match_is_an_error(session, client):
    insert_company(session, "北岸商行")
    response = client.get("/companies", params={"query": "澄川"})
    assert (response.status_code, response.json()["code"]) == (503, "search_timeout")


def test_timeout_does_not_outlast_its_block(engine):
    with engine.connect() as connection:
        with limit_statement_time(connection, 0.05):
            pass
        assert connection.scalar(sa.select(sa.func.sleep(0.2))) == 0


@pytest.mark.parametrize(("company_count", "expected"), [(2, False), (4, True)])
def test_candidate_limit_marks_the_page_incomplete(
    session, client, monkeypatch, company_count, expected
):
    monkeypatch.setattr(scanning, "MAX_SCORED_CANDIDATE_COUNT", 2)
    for index in range(company_count):
        insert_company(session, f"澄川{index}网络")
    assert client.get("/companies", params={"query": "澄川网络"}).json()["isIncomplete"] is expected
