from datetime import timedelta

import pytest

from tests.api.examples import Account


@pytest.fixture
def account(context, client):
    return Account(context, client)


@pytest.fixture
def find_server_error(adapters, client, create_client, user):
    """Return a function that sends a request and describes its 5xx, or returns None."""

    def find(request):
        try:
            response = request.send(client)
            if response.status_code == 429:
                # A daily limit would keep all later requests from the code behind it.
                adapters.clock.advance(timedelta(days=1))
                client.headers.update(create_client(user).headers)
                response = request.send(client)
        except Exception as error:
            return ascii(error)[:300]
        return response.text if response.is_server_error else None

    return find
