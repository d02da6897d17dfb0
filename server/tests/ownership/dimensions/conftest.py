import pytest

from tests.ownership.dimensions.harness import Network


@pytest.fixture
def network(engine, client):
    return Network(engine, client)
