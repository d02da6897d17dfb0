import pytest

from diligo.auth.tokens import TOKEN_LIFETIME, revoke_user_tokens
from diligo.notifications.devices import DatabaseDeviceStore


@pytest.fixture
def list_tokens(context):
    store = DatabaseDeviceStore(context.engine, context.adapters.clock)
    return lambda user: sorted(device.token for device in store.list_devices(user.id))


def test_token_belongs_to_its_latest_account(register_device, list_tokens, user, other_user):
    register_device("phone")
    register_device("phone", owner=other_user)

    assert (list_tokens(user), list_tokens(other_user)) == ([], ["phone"])


def test_changed_token_replaces_the_previous_one(register_device, list_tokens, user):
    client = register_device("previous")

    client.put("/me/push-token", json={"provider": "fcm", "token": "current"})

    assert list_tokens(user) == ["current"]


def test_sign_out_removes_only_its_own_device(register_device, list_tokens, user):
    register_device("tablet")

    register_device("phone").post("/auth/sign-out")

    assert list_tokens(user) == ["tablet"]


def test_revocation_removes_all_devices(session, register_device, list_tokens, user):
    register_device("phone")

    revoke_user_tokens(session, user.id)
    session.commit()

    assert list_tokens(user) == []


def test_device_of_an_expired_session_is_not_listed(adapters, register_device, list_tokens, user):
    register_device("phone")

    adapters.clock.advance(TOKEN_LIFETIME)

    assert list_tokens(user) == []


@pytest.mark.parametrize("token", ["", "令牌", "two words", "a" * 513])
def test_malformed_token_is_refused(client, token):
    response = client.put("/me/push-token", json={"provider": "fcm", "token": token})

    assert response.status_code == 422


def test_registration_requires_sign_in(anonymous_client):
    response = anonymous_client.put("/me/push-token", json={"provider": "fcm", "token": "phone"})

    assert response.status_code == 401
