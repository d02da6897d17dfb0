import sqlalchemy as sa
from fastapi.testclient import TestClient

from diligo.app import create_app


def test_ready_when_database_is_migrated(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 200


def test_not_ready_when_database_does_not_exist(settings, adapters):
    url = sa.make_url(settings.database_url).set(database="diligo_test_missing")
    settings.database_url = url.render_as_string(hide_password=False)

    response = TestClient(create_app(settings, adapters)).get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
