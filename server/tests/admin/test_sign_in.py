from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from diligo import cli
from diligo.admin import sessions
from diligo.admin.middleware import SESSION_COOKIE_NAME
from diligo.admin.models import StaffAccount, StaffSession, StaffSignInCounter
from diligo.errors import ApiError
from tests.admin.browser import PASSWORD, USERNAME, ConsoleBrowser

PAIR_LIMIT = sessions.MAX_ATTEMPTS_PER_CLIENT_AND_USERNAME


@pytest.fixture
def run_staff_command(environment):
    def run(*arguments, password=""):
        typed_text = f"{password}\n{password}\n"
        return CliRunner().invoke(cli.app, ["staff", *arguments], env=environment, input=typed_text)

    return run


def fail_sign_in(browser, attempt_count):
    for _ in range(attempt_count):
        assert "password is wrong" in browser.sign_in(password="wrong").text


def test_session_cookie_is_secure_http_only_and_limited_to_the_console(browser):
    cookie = browser.sign_in().headers["set-cookie"]
    assert {"Secure", "HttpOnly", "Path=/admin", "SameSite=lax"} <= set(cookie.split("; "))


def test_database_holds_neither_password_nor_token(staff, session):
    assert session.exec(select(StaffAccount)).one().password_hash.startswith("$argon2id$")
    assert session.exec(select(StaffSession)).one().token_hash != staff.cookies[SESSION_COOKIE_NAME]


@pytest.mark.parametrize("username", [USERNAME, "unknown", "", "名" * 300])
def test_wrong_credentials_get_one_message(browser, username):
    assert "The username or password is wrong" in browser.sign_in(username, "wrong").text
    assert not browser.is_signed_in()


def test_sign_in_does_not_redirect_to_another_site(browser):
    path = "/login?next=https://example.com/"
    response = browser.submit_form(path, username=USERNAME, password=PASSWORD)
    assert response.headers["location"] == "https://testserver/admin/"


def test_correct_password_is_refused_until_the_window_ends(browser, adapters):
    fail_sign_in(browser, PAIR_LIMIT)
    assert "Too many attempts" in browser.sign_in().text
    adapters.clock.advance(sessions.ATTEMPT_WINDOW)
    assert browser.sign_in().status_code == 303


def test_one_client_cannot_lock_an_account_for_others(app, browser):
    for _ in range(sessions.MAX_ATTEMPTS_PER_USERNAME + 1):
        browser.sign_in(password="wrong")
    assert ConsoleBrowser(app, "192.0.2.2").sign_in().status_code == 303


def test_username_is_limited_across_clients(app, browser):
    for index in range(sessions.MAX_ATTEMPTS_PER_USERNAME // PAIR_LIMIT):
        fail_sign_in(ConsoleBrowser(app, f"198.51.100.{index}"), PAIR_LIMIT)
    assert "Too many attempts" in browser.sign_in().text


def test_client_is_limited_across_usernames(browser):
    for index in range(sessions.MAX_ATTEMPTS_PER_CLIENT):
        browser.sign_in(f"name{index}")
    assert "Too many attempts" in browser.sign_in().text


def test_concurrent_attempts_do_not_exceed_the_limit(browser, context):
    def attempt_sign_in(_index):
        with context.open_session() as session, pytest.raises(ApiError) as refusal:
            sessions.sign_in(session, context, USERNAME, "wrong", "192.0.2.1")
        return refusal.value.code

    with ThreadPoolExecutor(12) as executor:
        codes = list(executor.map(attempt_sign_in, range(12)))
    assert codes.count("invalid_credentials") == PAIR_LIMIT


def test_successful_sign_ins_do_not_count(app, browser):
    for _ in range(PAIR_LIMIT + 1):
        assert ConsoleBrowser(app).sign_in().status_code == 303


def test_sign_out_revokes_the_cookie(staff):
    token = staff.cookies[SESSION_COOKIE_NAME]
    staff.post("/logout", data=staff.open_form("/"))
    staff.cookies.set(SESSION_COOKIE_NAME, token)
    assert not staff.is_signed_in()


def test_session_expires(staff, adapters):
    adapters.clock.advance(sessions.SESSION_LIFETIME)
    assert not staff.is_signed_in()


def test_job_deletes_expired_sessions_and_counters(staff, context, session):
    sessions.delete_expired_staff_sessions(context)
    assert staff.is_signed_in()
    context.adapters.clock.advance(sessions.SESSION_LIFETIME)
    sessions.delete_expired_staff_sessions(context)
    assert not session.exec(select(StaffSession)).all()
    assert not session.exec(select(StaffSignInCounter)).all()


def test_created_account_signs_in(browser, run_staff_command):
    assert run_staff_command("create", "Reviewer", password=PASSWORD).exit_code == 0
    assert browser.sign_in("reviewer").status_code == 303


@pytest.mark.parametrize(
    ("arguments", "password", "expected_message"),
    [
        (("create", "reviewer"), "short", "at least 12 characters"),
        (("create", "two words"), PASSWORD, "The username must have"),
        (("create", USERNAME.upper()), PASSWORD, "exists already"),
        (("disable", "unknown"), "", "No staff account"),
    ],
)
def test_command_explains_a_refusal(
    browser, run_staff_command, arguments, password, expected_message
):
    result = run_staff_command(*arguments, password=password)
    assert result.exit_code == 1
    assert expected_message in result.output


def test_password_reset_ends_sessions_and_replaces_the_password(staff, run_staff_command):
    run_staff_command("reset-password", USERNAME, password="another-long-password")
    assert not staff.is_signed_in()
    assert staff.sign_in().status_code == 400
    assert staff.sign_in(password="another-long-password").status_code == 303


def test_disabled_account_has_no_access(staff, run_staff_command):
    run_staff_command("disable", USERNAME)
    assert not staff.is_signed_in()
    assert staff.sign_in().status_code == 400
    assert run_staff_command("list").output == f"{USERNAME}\tdisabled\n"


def test_enabling_an_account_restores_no_session(staff, run_staff_command):
    run_staff_command("disable", USERNAME)
    run_staff_command("enable", USERNAME)
    assert not staff.is_signed_in()
    assert staff.sign_in().status_code == 303
