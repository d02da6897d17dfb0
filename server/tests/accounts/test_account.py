import pytest

from tests.responses import get_error


def test_update_changes_only_the_given_fields(client):
    expected = {**client.get("/me").json(), "displayName": "信贷一部", "language": "zh"}

    client.patch("/me", json={"displayName": " 信贷一部 ", "language": "zh"})

    assert client.get("/me").json() == expected


def test_report_email_can_be_changed(client):
    response = client.patch("/me", json={"reportEmail": "loans@example.com"})

    assert response.json()["reportEmail"] == "loans@example.com"


def test_blank_name_clears_the_name(client):
    client.patch("/me", json={"displayName": "信贷一部"})

    assert client.patch("/me", json={"displayName": " "}).json()["displayName"] is None


def test_sign_in_address_cannot_be_changed(client, user):
    assert client.patch("/me", json={"email": "new@example.com"}).json()["email"] == user.email


@pytest.mark.parametrize(
    "body",
    [
        {"language": None},
        {"language": "fr"},
        {"reportEmail": "loans"},
        {"displayName": "a" * 51},
        {"displayName": "a\nb"},
    ],
)
def test_invalid_update_is_refused(client, body):
    assert get_error(client.patch("/me", json=body)) == (422, "invalid_request")
