import pytest

from tests.factories import insert_company


@pytest.fixture
def company(session):
    return insert_company(session)


@pytest.fixture
def get_profile(client):
    def get(company):
        response = client.get(f"/companies/{company.credit_code}")
        assert response.status_code == 200
        return response.json()

    return get


@pytest.fixture
def get_dimension(get_profile):
    def get(company, key):
        return next(item for item in get_profile(company)["dimensions"] if item["key"] == key)

    return get
