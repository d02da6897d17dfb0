from sqlmodel import select

from diligo.auth.jobs import delete_expired_credentials
from diligo.auth.models import AccessToken, CodeUsage, SignInChallenge


def test_expired_rows_are_deleted(driver, context, session):
    driver.sign_in()
    driver.advance_clock(days=30)

    delete_expired_credentials(context)

    tables = (AccessToken, CodeUsage, SignInChallenge)
    assert [session.exec(select(table)).all() for table in tables] == [[], [], []]


def test_current_code_and_token_are_kept(driver, context):
    token = driver.sign_in()["accessToken"]
    code = driver.receive_code()

    delete_expired_credentials(context)

    assert driver.get_account(token).status_code == 200
    assert driver.verify_code(code).status_code == 200


def test_failure_count_outlives_the_expired_code(driver, context, session):
    driver.exhaust_codes(1)
    driver.advance_clock(days=1)

    delete_expired_credentials(context)

    challenge = session.exec(select(SignInChallenge)).one()
    assert (challenge.code_hash, challenge.failure_count) == (None, 5)
