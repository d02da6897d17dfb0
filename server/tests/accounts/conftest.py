import pytest

from tests.accounts.activity import Activity


@pytest.fixture
def activity(context):
    return Activity(context)
