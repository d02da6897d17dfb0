import pytest

from tests.auth.driver import SignInDriver


@pytest.fixture
def driver(anonymous_client, adapters):
    return SignInDriver(anonymous_client, adapters)
