from tests.auth.driver import EMAIL


def test_sign_out_revokes_only_that_users_tokens(run_command, client, other_client, user):
    run_command("users", "sign-out", user.email)

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (401, 200)


def test_sign_out_reports_an_unknown_user(run_command, engine):
    result = run_command("users", "sign-out", EMAIL)

    assert (result.exit_code, result.output) == (1, f"No user has the identifier {EMAIL}\n")


def test_unlock_ends_a_lockout(run_command, driver):
    driver.exhaust_codes(2)

    run_command("users", "unlock", EMAIL)

    assert "accessToken" in driver.sign_in()
