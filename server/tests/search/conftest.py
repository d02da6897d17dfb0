import pytest


@pytest.fixture
def search(client):
    def get_all_pages(query, **filters):
        items, params = [], {"query": query, **filters}
        while True:
            response = client.get("/companies", params=params)
            assert response.status_code == 200
            items += response.json()["items"]
            params["cursor"] = response.json()["nextCursor"]
            if params["cursor"] is None:
                return items

    return get_all_pages
