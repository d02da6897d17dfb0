from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from diligo.app import create_app
from diligo.auth.limits import get_client_network
from diligo.auth.models import SignInChallenge
from tests.auth.driver import EMAIL, PHONE, SignInDriver, get_concurrent_statuses
from tests.responses import get_error


@pytest.fixture
def client_without_sms(engine, settings, adapters):
    with TestClient(create_app(settings, replace(adapters, sms=None))) as client:
        yield client


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("zh-CN,en;q=0.8", "登录验证码"), ("en-GB,zh", "sign-in code"), ("fr", "sign-in code")],
)
def test_messages_use_the_request_language(driver, adapters, language, expected_text):
    driver.request_code(EMAIL, language)
    driver.request_code(PHONE, language)

    assert expected_text in adapters.mail.messages[0].text
    assert expected_text in adapters.sms.messages[0].text


def test_response_does_not_reveal_whether_the_account_exists(driver, user):
    assert driver.request_code(user.email).json() == driver.request_code(EMAIL).json()


def test_invalid_identifier_is_refused(driver):
    assert get_error(driver.request_code("12345")) == (422, "invalid_identifier")


def test_options_offer_phone_with_a_gateway(anonymous_client):
    assert anonymous_client.get("/auth/options").json() == {"isPhoneAvailable": True}


def test_options_omit_phone_without_a_gateway(client_without_sms):
    assert client_without_sms.get("/auth/options").json() == {"isPhoneAvailable": False}


def test_phone_is_refused_without_a_gateway(client_without_sms, adapters):
    response = SignInDriver(client_without_sms, adapters).request_code(PHONE)

    assert get_error(response) == (422, "phone_unavailable")


def test_code_and_identifier_are_stored_hashed(driver, session):
    code = driver.receive_code()

    challenge = session.exec(select(SignInChallenge)).one()
    assert (len(challenge.code_hash), len(challenge.identifier_hash)) == (64, 64)
    assert {code, EMAIL}.isdisjoint(challenge.model_dump().values())


def test_resend_within_a_minute_is_refused_in_any_spelling(driver):
    driver.request_code()
    driver.advance_clock(seconds=59)

    assert get_error(driver.request_code(EMAIL.upper())) == (429, "resend_too_soon")


def test_concurrent_requests_send_one_code(driver, adapters):
    statuses = get_concurrent_statuses(lambda _: driver.request_code(), 12)

    assert statuses == [200] + [429] * 11
    assert len(adapters.mail.messages) == 1


def test_identifier_has_a_daily_limit(driver):
    for _ in range(10):
        driver.receive_code()
    driver.advance_clock(seconds=60)

    assert get_error(driver.request_code()) == (429, "code_limit_reached")


def test_daily_limit_resets_at_midnight_in_shanghai(driver, settings):
    settings.daily_codes_per_identifier = 1
    driver.request_code()
    driver.advance_clock(hours=12)

    assert driver.request_code().status_code == 200


def test_client_limit_holds_under_concurrent_requests(driver, settings):
    settings.daily_codes_per_client = 3

    statuses = get_concurrent_statuses(lambda index: driver.request_code(f"{index}{EMAIL}"), 12)

    assert statuses == [200] * 3 + [429] * 9


def test_refused_first_requests_of_the_day_do_not_deadlock(driver, settings):
    driver.advance_clock(hours=11, minutes=59, seconds=50)
    driver.request_code()
    driver.advance_clock(seconds=20)

    assert get_concurrent_statuses(lambda _: driver.request_code(), 16) == [429] * 16


def test_client_limit_is_per_address(driver, app, adapters, settings):
    settings.daily_codes_per_client = 1
    driver.request_code(PHONE)
    other_driver = SignInDriver(TestClient(app, client=("192.0.2.7", 1000)), adapters)

    assert other_driver.request_code().status_code == 200


@pytest.mark.parametrize(
    ("host", "expected"), [("2001:db8::1:2", "2001:db8::/64"), ("::ffff:192.0.2.7", "192.0.2.7")]
)
def test_ipv6_clients_are_grouped_by_subscriber(host, expected):
    assert get_client_network(host) == expected


@pytest.mark.parametrize("identifier", [EMAIL, PHONE])
def test_failed_delivery_is_reported(driver, adapters, identifier):
    adapters.mail.is_failing = adapters.sms.is_failing = True

    assert get_error(driver.request_code(identifier)) == (503, "delivery_failed")


def test_failed_delivery_costs_neither_the_interval_nor_the_quota(driver, adapters, settings):
    settings.daily_codes_per_identifier = 1
    adapters.mail.is_failing = True
    driver.request_code()
    adapters.mail.is_failing = False

    assert driver.request_code().status_code == 200


def test_failed_delivery_keeps_the_previous_code(driver, adapters):
    code = driver.receive_code()
    driver.advance_clock(seconds=60)
    adapters.mail.is_failing = True
    driver.request_code()

    assert driver.verify_code(code).status_code == 200


def test_no_connection_is_held_during_delivery(driver, adapters, context):
    connection_counts = []
    adapters.mail.send = lambda _mail: connection_counts.append(context.engine.pool.checkedout())

    driver.request_code()

    assert connection_counts == [0]


def test_code_has_six_digits_with_leading_zeros(driver, monkeypatch):
    monkeypatch.setattr("diligo.auth.code_delivery.secrets.randbelow", lambda _limit: 42)

    assert driver.receive_code() == "000042"
