import sys

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import exc

from diligo.logs import RedactingFormatter
from tests.responses import get_error

CREDIT_CODE = "91330108MA2XK7LY4R"
OVERSIZED_BODY = b" " * (1024 * 1024 + 1)


@pytest.fixture
def failing_response(app):
    @app.get("/failing/{credit_code}")
    def raise_error(credit_code: str):
        raise KeyError(credit_code)

    return TestClient(app, raise_server_exceptions=False).get(f"/failing/{CREDIT_CODE}")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_gets_a_json_error(anonymous_client, is_chunked):
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY

    response = anonymous_client.post("/auth/code", content=content)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("content", [b"{", b"[]", b'{"identifier": "\\ud800@example.com"}'])
def test_malformed_body_gets_a_json_error(anonymous_client, content):
    headers = {"Content-Type": "application/json"}

    response = anonymous_client.post("/auth/code", content=content, headers=headers)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "error",
    [
        exc.OperationalError("", None, Exception(2013)),
        exc.InterfaceError("", None, Exception(0)),
        exc.TimeoutError(),
    ],
)
def test_database_outage_gets_a_503(app, error):
    @app.get("/failing")
    def raise_error():
        raise error

    assert get_error(TestClient(app).get("/failing")) == (503, "database_unavailable")


def test_unhandled_error_gets_a_json_error(failing_response):
    assert get_error(failing_response) == (500, "internal_error")


def test_unhandled_error_is_logged_with_the_route_template(failing_response, caplog):
    messages = [record.getMessage() for record in caplog.get_records("setup")]

    assert "GET /failing/{credit_code} failed" in messages


def test_logged_exception_has_its_type_but_not_its_message():
    try:
        raise ValueError(CREDIT_CODE) from KeyError(CREDIT_CODE)
    except ValueError:
        text = RedactingFormatter().formatException(sys.exc_info())

    assert "ValueError" in text
    assert "KeyError" in text
    assert CREDIT_CODE not in text
