import pytest
from fastapi.testclient import TestClient

from dev.settings import TEST_LOGIN
from diligo.adapters.mail import Attachment, Mail

REPORT_MAIL = Mail(TEST_LOGIN, "Report", "Text", (Attachment("a.pdf", "application/pdf", b"%PDF"),))


@pytest.fixture
def fakes(dev_app):
    return dev_app.state.fakes


def request_code(client, identifier=TEST_LOGIN):
    return client.post("/auth/code", json={"identifier": identifier})


def test_remote_client_is_refused(dev_app):
    client = TestClient(dev_app, base_url="http://localhost", client=("192.0.2.7", 1000))

    assert client.get("/dev/mail", headers={"X-Forwarded-For": "127.0.0.1"}).status_code == 404
    assert client.get("/dev/mail").status_code == 404


@pytest.mark.parametrize(
    "headers",
    [
        {"X-Forwarded-For": "192.0.2.7"},
        {"Origin": "http://localhost:8081"},
        {"Sec-Fetch-Site": "cross-site"},
        {"Host": "rebound.example.com:8000"},
    ],
)
def test_proxied_request_or_web_page_is_refused(dev_client, headers):
    assert dev_client.get("/dev/mail", headers=headers).status_code == 404


def test_registry_routes_are_guarded(dev_app):
    assert TestClient(dev_app).post("/dev/registry/refresh").status_code == 404


def test_control_routes_are_not_in_the_api_description(dev_app):
    assert not [path for path in dev_app.openapi()["paths"] if path.startswith("/dev")]


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.5:8081", True),
        ("http://example.com", False),
    ],
)
def test_only_preview_origins_may_read_responses(dev_client, origin, is_allowed):
    response = dev_client.get("/auth/options", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == is_allowed


@pytest.mark.parametrize(("identifier", "path"), [(TEST_LOGIN, "mail"), ("13800138000", "sms")])
def test_listed_code_is_printed_and_signs_in(dev_client, capsys, identifier, path):
    request_code(dev_client, identifier)
    [message] = dev_client.get(f"/dev/{path}").json()["items"]

    body = {"identifier": identifier, "code": message["code"]}
    assert dev_client.post("/auth/verify", json=body).status_code == 200
    assert message["code"] in capsys.readouterr().out


def test_attachment_can_be_downloaded(dev_client, fakes):
    fakes.mail.send(REPORT_MAIL)

    [message] = dev_client.get("/dev/mail", params={"recipient": TEST_LOGIN}).json()["items"]

    assert dev_client.get(message["attachments"][0]["url"]).content == b"%PDF"


def test_sent_mail_is_saved(fakes, settings):
    fakes.mail.send(REPORT_MAIL)

    paths = settings.storage_directory.glob("mail/*/*")
    assert {path.name for path in paths} == {"message.eml", "a.pdf"}


def test_pushes_are_listed_by_user(dev_client, fakes):
    fakes.push.send("first", "Ready", {"reportId": "1"})
    fakes.push.send("second", "Ready", {})

    assert dev_client.get("/dev/pushes?userId=first").json()["items"] == [
        {"userId": "first", "text": "Ready", "data": {"reportId": "1"}}
    ]


def test_mail_can_fail_for_one_recipient(dev_client):
    dev_client.put("/dev/mail/failure", json={"isFailing": True, "recipient": TEST_LOGIN})

    assert request_code(dev_client).status_code == 503
    assert request_code(dev_client, "other@example.com").status_code == 200


def test_advancing_the_clock_ends_the_resend_interval(dev_client):
    request_code(dev_client)

    dev_client.post("/dev/clock/advance", json={"seconds": 60})

    assert request_code(dev_client).status_code == 200


def test_issued_token_is_accepted(dev_client):
    token = dev_client.post("/dev/tokens", json={"identifier": TEST_LOGIN}).json()["accessToken"]

    response = dev_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == TEST_LOGIN
