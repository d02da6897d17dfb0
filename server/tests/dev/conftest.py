import pytest
from fastapi.testclient import TestClient

from dev.app import allow_preview_origins, create_dev_app


@pytest.fixture
def dev_app(engine, settings):
    app = create_dev_app(settings)
    yield app
    app.state.context.engine.dispose()


@pytest.fixture
def dev_client(dev_app):
    return TestClient(
        allow_preview_origins(dev_app), base_url="http://localhost:8000", client=("127.0.0.1", 1000)
    )
