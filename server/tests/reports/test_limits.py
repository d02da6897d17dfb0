from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest

from diligo.reports.models import ReportUsage
from tests.constants import TODAY

KEY_HEADER = {"Idempotency-Key": "6f1c2a"}


@pytest.fixture
def set_usage(session, user):
    def set_counts(**counts):
        session.merge(ReportUsage(user_id=user.id, day=TODAY, **counts))
        session.commit()

    return set_counts


def run_concurrently(function, call_count):
    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(lambda _: function(), range(call_count)))


def test_the_21st_report_is_refused(client, set_usage, post_report):
    set_usage(report_count=20)

    response = post_report()

    assert (response.status_code, response.json()["code"]) == (429, "daily_limit_reached")
    assert client.get("/reports").json()["items"] == []


def test_the_quota_holds_under_concurrent_requests(set_usage, post_report):
    set_usage(report_count=17)

    responses = run_concurrently(post_report, 30)

    assert Counter(response.status_code for response in responses) == {201: 3, 429: 27}


def test_deleting_a_report_refunds_nothing(client, queued_report_id):
    client.delete(f"/reports/{queued_report_id}")

    assert client.get("/reports/quota").json()["remaining"] == 19


def test_the_quota_resets_at_midnight_in_shanghai(client, adapters, set_usage, post_report):
    set_usage(report_count=20)
    resets_at = datetime.fromisoformat(client.get("/reports/quota").json()["resetsAt"])
    assert resets_at.isoformat().endswith("T00:00:00+08:00")

    adapters.clock.advance(resets_at - adapters.clock.get_time() - timedelta(seconds=1))
    assert post_report().status_code == 429
    adapters.clock.advance(timedelta(seconds=1))
    assert post_report().status_code == 201


def test_the_51st_mail_is_refused(client, set_usage, create_report):
    set_usage(mail_count=48)
    report_id = create_report()["id"]

    assert client.post(f"/reports/{report_id}/resend").status_code == 200
    assert client.post(f"/reports/{report_id}/resend").json()["code"] == "mail_limit_reached"


def test_a_report_past_the_mail_limit_is_made_but_not_sent(adapters, set_usage, create_report):
    set_usage(mail_count=50)

    report = create_report()

    assert (report["state"], report["mailState"]) == ("ready", "failed")
    assert adapters.mail.messages == []


def test_concurrent_requests_with_one_key_create_one_report(client, adapters, post_report):
    responses = run_concurrently(lambda: post_report(KEY_HEADER), 8)

    assert len({response.json()["id"] for response in responses}) == 1
    assert client.get("/reports/quota").json()["used"] == 1
    assert len(adapters.mail.messages) == 1


def test_a_key_cannot_be_reused_for_another_request(post_report):
    post_report(KEY_HEADER)

    assert post_report(KEY_HEADER, language="zh").json()["code"] == "idempotency_key_reused"


def test_keys_are_separate_for_each_user(other_client, company, post_report):
    body = {"companyCode": company.credit_code}

    other_response = other_client.post("/reports", json=body, headers=KEY_HEADER)

    assert post_report(KEY_HEADER).json()["id"] != other_response.json()["id"]
