import re

import jwt
import pytest

from tests.responses import get_error

PUBLIC_PATHS = {"/auth/options", "/auth/code", "/auth/verify", "/health/live", "/health/ready"}


def test_token_identifies_its_user(driver):
    sign_in = driver.sign_in()

    assert driver.get_account(sign_in["accessToken"]).json() == sign_in["user"]


def test_every_other_route_needs_a_token(app, anonymous_client):
    statuses = {
        (method, path): anonymous_client.request(method, re.sub(r"{\w+}", "1", path)).status_code
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if path not in PUBLIC_PATHS
    }

    assert statuses == dict.fromkeys(statuses, 401)


def test_malformed_token_is_refused(driver):
    assert get_error(driver.get_account("not-a-token")) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_refused(driver, key, algorithm):
    claims = jwt.decode(driver.sign_in()["accessToken"], options={"verify_signature": False})

    assert driver.get_account(jwt.encode(claims, key, algorithm)).status_code == 401


def test_token_for_another_audience_is_refused(driver, settings):
    claims = jwt.decode(driver.sign_in()["accessToken"], options={"verify_signature": False})
    key = jwt.Key.load(settings.token_secret.get_secret_value(), "HS256")
    token = jwt.encode({**claims, "aud": "other"}, key, "HS256")

    assert driver.get_account(token).status_code == 401


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 401)])
def test_token_lasts_thirty_days(driver, days, expected_status):
    token = driver.sign_in()["accessToken"]
    driver.advance_clock(days=days)

    assert driver.get_account(token).status_code == expected_status


def test_sign_out_revokes_that_token_only(client, create_client, user):
    other_device = create_client(user)

    assert client.post("/auth/sign-out").status_code == 204
    assert (client.get("/me").status_code, other_device.get("/me").status_code) == (401, 200)
