from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import sqlalchemy as sa

from diligo.referrals import service
from diligo.referrals.schemas import ReferralStatus
from diligo.referrals.workflow import change_referral_status
from tests.constants import START_TIME
from tests.factories import insert_company
from tests.referrals.fixtures import REQUEST, VALIDATION
from tests.responses import get_error


def post_referral(client, key=None, **fields):
    headers = {"Idempotency-Key": key} if key else {}
    return client.post("/referrals", json={**REQUEST, **fields}, headers=headers)


def list_ids(client):
    return [item["id"] for item in client.get("/referrals").json()["items"]]


def test_new_referral_is_submitted_with_one_timeline_entry(client, referral_id):
    referral = client.get(f"/referrals/{referral_id}").json()

    assert referral.items() >= {**REQUEST, "amountCny": "5000000.00", "reward": None}.items()
    assert [entry["status"] for entry in referral["timeline"]] == [referral["status"]]
    assert referral["status"] == "submitted"


@pytest.mark.parametrize("case", VALIDATION["cases"], ids=lambda case: case["field"])
def test_shared_validation_case(client, case):
    response = post_referral(client, **{case["field"]: case["text"] * case.get("count", 1)})

    assert response.status_code == (201 if case["isValid"] else 422)


def test_picked_company_takes_the_registry_name(client, session):
    company = insert_company(session, name="杭州澜屿精密科技有限公司")

    referral = post_referral(client, companyCode=company.credit_code).json()

    assert (referral["companyCode"], referral["companyName"]) == (company.credit_code, company.name)


@pytest.mark.parametrize("credit_code", ["91330108MA2XK7LY4R", "信用代码"])
def test_unknown_credit_code_is_refused(client, credit_code):
    assert get_error(post_referral(client, companyCode=credit_code)) == (404, "company_not_found")


def test_concurrent_requests_with_one_key_create_one_referral(client):
    with ThreadPoolExecutor(4) as executor:
        ids = set(executor.map(lambda _: post_referral(client, "key").json()["id"], range(4)))

    assert list(ids) == list_ids(client)


def test_key_with_another_body_is_refused(client):
    post_referral(client, "key")

    response = post_referral(client, "key", industry="物流")

    assert get_error(response) == (409, "idempotency_key_reused")


def test_daily_limit_resets_at_midnight_in_china(client, adapters):
    clock = adapters.clock
    for _ in range(service.DAILY_REFERRAL_LIMIT):
        post_referral(client)

    # START_TIME is noon in China.
    clock.advance(timedelta(hours=12, seconds=-1))
    assert get_error(post_referral(client)) == (429, "referral_limit_reached")
    clock.advance(timedelta(seconds=1))
    assert post_referral(client).status_code == 201


def test_list_pages_newest_first(client, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    ids = [post_referral(client).json()["id"] for _ in range(3)]

    first = client.get("/referrals").json()
    second = client.get("/referrals", params={"cursor": first["nextCursor"]}).json()

    assert [item["id"] for item in first["items"] + second["items"]] == ids[::-1]
    assert second["nextCursor"] is None


def test_another_user_has_no_access(other_client, referral_id):
    path = f"/referrals/{referral_id}"

    assert list_ids(other_client) == []
    assert get_error(other_client.get(path)) == (404, "referral_not_found")
    assert get_error(other_client.put(path, json=REQUEST)) == (404, "referral_not_found")


def test_edit_replaces_the_fields_and_ignores_staff_fields(client, referral_id):
    path = f"/referrals/{referral_id}"

    client.put(path, json={**REQUEST, "industry": "物流", "status": "matched", "reward": "1"})

    expected = {"industry": "物流", "status": "submitted", "reward": None}
    assert client.get(path).json().items() >= expected.items()


@pytest.mark.parametrize(
    "statuses",
    [
        ["reviewing"],
        ["reviewing", "matched"],
        ["reviewing", "matched", "closed_success"],
        ["closed_declined"],
    ],
    ids=lambda statuses: statuses[-1],
)
def test_only_a_submitted_referral_is_editable(client, referral_id, change_status, statuses):
    change_status(*statuses)

    response = client.put(f"/referrals/{referral_id}", json=REQUEST)

    assert get_error(response) == (409, "referral_not_editable")


def test_edit_that_starts_before_staff_commit_is_refused(client, context, session, referral_id):
    path = f"/referrals/{referral_id}"
    change_referral_status(session, referral_id, ReferralStatus.REVIEWING, START_TIME)

    @sa.event.listens_for(context.engine, "before_cursor_execute")
    def commit_before_lock(_connection, _cursor, statement, *_arguments):
        if "FOR UPDATE" in statement or statement.startswith("UPDATE referrals"):
            session.commit()

    response = client.put(path, json={**REQUEST, "industry": "物流"})

    assert get_error(response) == (409, "referral_not_editable")
    assert client.get(path).json()["industry"] == REQUEST["industry"]


def test_assignee_is_never_exposed(client, referral_id, change_status):
    change_status("reviewing", assignee="adviser-7")

    for path in ("/referrals", f"/referrals/{referral_id}"):
        assert "adviser-7" not in client.get(path).text
