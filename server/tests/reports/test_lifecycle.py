from datetime import timedelta

import pytest

from diligo.notifications.delivery import deliver_pending_pushes
from diligo.reports import service


def raise_render_error():
    raise ValueError("杭州澄川科技有限公司")


@pytest.fixture
def failed_report(adapters, create_report):
    adapters.process_pool.before_task = raise_render_error
    return create_report()


def test_a_new_report_is_queued_with_all_groups(post_report):
    response = post_report(emailTo="credit@example.com")

    assert response.status_code == 201
    assert response.json()["state"] == "queued"
    assert len(response.json()["groups"]) == 6


def test_a_report_is_mailed_with_its_file(client, adapters, create_report):
    report = create_report(emailTo="credit@example.com")

    [mail] = adapters.mail.messages
    assert (report["state"], report["mailState"]) == ("emailed", "sent")
    assert mail.recipient == "credit@example.com"
    assert mail.attachments[0].content == client.get(report["fileUrl"]).content
    assert mail.attachments[0].content.startswith(b"%PDF")


def test_the_mail_is_in_the_requested_language(adapters, create_report):
    create_report(language="zh")

    assert adapters.mail.messages[0].subject == "企业尽职调查报告：杭州澄川科技有限公司"


def test_a_report_is_ready_and_pending_while_its_mail_is_sent(
    client, adapters, post_report, monkeypatch
):
    reports = []
    monkeypatch.setattr(
        adapters.mail, "send", lambda _: reports.extend(client.get("/reports").json()["items"])
    )

    post_report()

    assert [(item["state"], item["mailState"]) for item in reports] == [("ready", "pending")]


def test_no_connection_is_held_while_rendering_or_sending(
    context, adapters, post_report, monkeypatch
):
    pool = context.engine.pool
    counts = [pool.checkedout()]
    adapters.process_pool.before_task = lambda: counts.append(pool.checkedout())
    monkeypatch.setattr(adapters.mail, "send", lambda _: counts.append(pool.checkedout()))

    post_report()

    assert counts == [counts[0]] * 3


def test_a_mail_failure_leaves_the_report_ready(adapters, create_report):
    adapters.mail.is_failing = True

    report = create_report()

    assert (report["state"], report["mailState"]) == ("ready", "failed")


def test_resend_delivers_an_unsent_report(client, adapters, create_report, get_report):
    adapters.mail.is_failing = True
    report_id = create_report()["id"]
    adapters.mail.is_failing = False

    client.post(f"/reports/{report_id}/resend")

    assert get_report(report_id)["state"] == "emailed"


def test_resend_can_correct_the_address(client, adapters, create_report):
    report_id = create_report()["id"]

    client.post(f"/reports/{report_id}/resend", json={"emailTo": "risk@example.com"})

    assert adapters.mail.messages[1].recipient == "risk@example.com"


@pytest.mark.parametrize(("method", "action"), [("POST", "resend"), ("GET", "file")])
def test_an_unfinished_report_has_no_file(client, queued_report_id, method, action):
    response = client.request(method, f"/reports/{queued_report_id}/{action}")

    assert (response.status_code, response.json()["code"]) == (409, "report_not_ready")


def test_a_missing_file_is_reported(client, create_report, list_files):
    report = create_report()
    list_files()[0].unlink()

    assert client.get(report["fileUrl"]).json()["code"] == "report_file_missing"


def test_a_render_error_fails_the_report(failed_report, adapters):
    assert failed_report["state"] == "failed"
    assert failed_report["error"] == "Generation raised ValueError"
    assert adapters.mail.messages == []


def test_retry_completes_a_failed_report(client, adapters, failed_report, get_report):
    adapters.process_pool.before_task = None

    client.post(f"/reports/{failed_report['id']}/retry")

    report = get_report(failed_report["id"])
    assert (report["state"], report["error"], report["retriesLeft"]) == ("emailed", None, 2)


def test_the_fourth_retry_is_refused(client, failed_report):
    responses = [client.post(f"/reports/{failed_report['id']}/retry") for _ in range(4)]

    assert [response.status_code for response in responses] == [200, 200, 200, 409]
    assert responses[-1].json()["code"] == "retry_limit_reached"


def test_a_retry_uses_no_quota(client, failed_report):
    client.post(f"/reports/{failed_report['id']}/retry")

    assert client.get("/reports/quota").json()["used"] == 1


def test_a_finished_report_cannot_be_retried(client, create_report):
    response = client.post(f"/reports/{create_report()['id']}/retry")

    assert response.json()["code"] == "report_not_failed"


@pytest.mark.parametrize(("seconds", "expected_count"), [(29, 0), (31, 1)])
def test_only_a_slow_report_is_pushed(context, adapters, create_report, seconds, expected_count):
    adapters.process_pool.before_task = lambda: adapters.clock.advance(timedelta(seconds=seconds))

    report = create_report()
    deliver_pending_pushes(context)

    expected_data = {"type": "report", "reportId": report["id"]}
    assert [push.data for push in adapters.push.messages] == [expected_data] * expected_count


def test_delete_removes_the_report_and_its_file(client, create_report, list_files):
    report_id = create_report()["id"]

    assert client.delete(f"/reports/{report_id}").status_code == 204
    assert client.get(f"/reports/{report_id}").status_code == 404
    assert list_files() == []


def test_the_list_is_paged_newest_first(client, post_report, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    report_ids = [post_report().json()["id"] for _ in range(3)]

    first_page = client.get("/reports").json()
    last_page = client.get("/reports", params={"cursor": first_page["nextCursor"]}).json()

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == report_ids[::-1]
    assert last_page["nextCursor"] is None


def test_another_user_has_no_access(other_client, queued_report_id):
    routes = [
        ("GET", ""),
        ("GET", "/file"),
        ("POST", "/resend"),
        ("POST", "/retry"),
        ("DELETE", ""),
    ]

    responses = [
        other_client.request(method, f"/reports/{queued_report_id}{suffix}")
        for method, suffix in routes
    ]

    assert {response.status_code for response in responses} == {404}
    assert other_client.get("/reports").json()["items"] == []


def test_a_non_ascii_id_is_not_found(client):
    assert client.get("/reports/报告").status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"companyCode": "91330106MA9999999X"}, "company_not_found"),
        ({"emailTo": "officer"}, "invalid_request"),
        ({"emailTo": "a@example.com\nBcc: b@example.com"}, "invalid_request"),
        ({"groups": []}, "invalid_request"),
        ({"groups": ["weather"]}, "invalid_request"),
    ],
)
def test_an_invalid_request_uses_no_quota(client, post_report, fields, expected_code):
    assert post_report(**fields).json()["code"] == expected_code
    assert client.get("/reports/quota").json()["used"] == 0


def test_a_phone_user_must_give_an_address(create_client, create_user, company):
    client = create_client(create_user(phone="+8613800000000"))

    response = client.post("/reports", json={"companyCode": company.credit_code})

    assert response.json()["code"] == "email_required"


def test_a_phone_user_keeps_the_first_address(create_client, create_user, company):
    client = create_client(create_user(phone="+8613800000000"))

    for address in ("first@example.com", "second@example.com"):
        client.post("/reports", json={"companyCode": company.credit_code, "emailTo": address})

    assert client.get("/me").json()["reportEmail"] == "first@example.com"
