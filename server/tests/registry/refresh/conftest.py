import pytest

from diligo.registry.refresh.download import download_feed
from diligo.registry.refresh.service import refresh_source
from diligo.registry.refresh.state import RefreshOptions
from tests.registry.harness import FIRST_CODE
from tests.registry.refresh.harness import run_feed_server


@pytest.fixture
def clock(adapters):
    return adapters.clock


@pytest.fixture
def refresh(registry, clock):
    """Refresh a source once, and return the statuses of its runs."""

    def run(source, **options):
        runs = refresh_source(registry.engine, clock, source, RefreshOptions(**options))
        return None if runs is None else [run.status for run in runs]

    return run


@pytest.fixture
def retry_delays(monkeypatch):
    delays = []
    monkeypatch.setattr(download_feed.retry, "sleep", delays.append)
    return delays


@pytest.fixture
def server(retry_delays):
    with run_feed_server() as server:
        yield server


@pytest.fixture
def directory(tmp_path):
    path = tmp_path / "drop"
    path.mkdir()
    return path


@pytest.fixture
def get_coverage(client):
    """Return the profile's (asOf, isStale) for dishonest_debtors."""

    def get():
        dimensions = client.get(f"/companies/{FIRST_CODE}").json()["dimensions"]
        [dimension] = [item for item in dimensions if item["key"] == "dishonest_debtors"]
        return [(check["asOf"], check["isStale"]) for check in dimension["coverage"]]

    return get
