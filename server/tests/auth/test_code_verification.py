from datetime import timedelta

import pytest

from diligo.auth.limits import get_lockout_duration
from tests.auth.driver import EMAIL, PHONE, get_concurrent_statuses
from tests.responses import get_error


def test_first_sign_in_by_email_creates_the_account(driver):
    user = driver.verify_code(driver.receive_code(), language="zh").json()["user"]

    assert (user["email"], user["reportEmail"], user["language"]) == (EMAIL, EMAIL, "zh")


def test_account_created_by_phone_has_no_email(driver):
    user = driver.sign_in("138 0013 8000")["user"]

    assert (user["phone"], user["email"], user["reportEmail"]) == (PHONE, None, None)


def test_later_sign_in_finds_the_same_account(driver, user):
    assert driver.sign_in(user.email.upper())["user"]["id"] == user.id


def test_full_width_code_is_accepted(driver):
    code = driver.receive_code().translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert driver.verify_code(f" {code} ").status_code == 200


def test_wrong_code_and_unrequested_code_get_the_same_response(driver):
    unrequested_response = driver.verify_code("wrong")
    driver.receive_code()
    wrong_response = driver.verify_code("wrong")

    assert get_error(wrong_response) == (401, "invalid_code")
    assert wrong_response.json() == unrequested_response.json()


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_lasts_ten_minutes(driver, seconds, expected_status):
    code = driver.receive_code()
    driver.advance_clock(seconds=seconds)

    assert driver.verify_code(code).status_code == expected_status


def test_code_works_once_under_concurrent_requests(driver):
    code = driver.receive_code()

    assert get_concurrent_statuses(lambda _: driver.verify_code(code), 10) == [200] + [401] * 9


def test_code_is_bound_to_its_identifier(driver):
    driver.receive_code(PHONE)

    assert driver.verify_code(driver.receive_code(), PHONE).status_code == 401


def test_new_code_invalidates_the_previous_one(driver):
    code = driver.receive_code()
    driver.receive_code()

    assert driver.verify_code(code).status_code == 401


def test_fifth_attempt_can_succeed(driver):
    code = driver.receive_code()
    driver.guess_wrong(4)

    assert driver.verify_code(code).status_code == 200


def test_correct_code_is_refused_after_five_wrong_ones(driver):
    code = driver.receive_code()
    driver.guess_wrong(5)

    assert get_error(driver.verify_code(code)) == (429, "too_many_attempts")


def test_attempt_limit_holds_under_concurrent_requests(driver):
    driver.receive_code()

    statuses = get_concurrent_statuses(lambda _: driver.verify_code("wrong"), 20)

    assert statuses == [401] * 5 + [429] * 15


def test_resend_does_not_reset_the_failure_count(driver):
    for _ in range(3):
        code = driver.receive_code()
        driver.guess_wrong(4)

    assert get_error(driver.verify_code(code)) == (429, "sign_in_locked")


def test_no_code_is_sent_during_a_lockout(driver):
    driver.exhaust_codes(2)
    driver.advance_clock(seconds=60)

    assert get_error(driver.request_code()) == (429, "sign_in_locked")


def test_lockout_ends(driver):
    driver.exhaust_codes(2)
    driver.advance_clock(minutes=2)

    assert "accessToken" in driver.sign_in()


def test_sign_in_resets_the_failure_count(driver):
    driver.exhaust_codes(1)
    driver.sign_in()
    driver.exhaust_codes(1)

    assert "accessToken" in driver.sign_in()


def test_guesses_without_a_current_code_cause_no_lockout(driver):
    driver.sign_in()
    driver.guess_wrong(10)

    assert "accessToken" in driver.sign_in()


@pytest.mark.parametrize(
    ("failure_count", "expected"),
    [
        (5, None),
        (10, timedelta(minutes=2)),
        (11, None),
        (15, timedelta(minutes=4)),
        (95, timedelta(hours=1)),
        (100, timedelta(days=30)),
        (101, timedelta(days=30)),
    ],
)
def test_lockout_grows_with_the_failure_count(failure_count, expected):
    assert get_lockout_duration(failure_count) == expected
