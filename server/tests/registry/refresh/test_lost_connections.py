"""A lost connection releases its named lock, so its holder must write nothing more."""

import pytest
from sqlalchemy.exc import OperationalError

from diligo.registry import importer
from diligo.registry.models import ImportRun
from diligo.registry.refresh import directories
from diligo.registry.refresh.models import RefreshRun
from diligo.registry.refresh.state import FIRST_RETRY_DELAY
from tests.outages import kill_connection
from tests.registry.harness import create_cases
from tests.registry.refresh.harness import create_content, create_directory_source, write_file


@pytest.fixture
def interrupted_source(refresh, directory, monkeypatch):
    """A source whose refresh lost the connection that held the source's lock."""

    def lose_connection(source, *_arguments):
        kill_connection(source.session.connection())
        source.session.connection().exec_driver_sql("SELECT 1")

    source = create_directory_source(directory)
    write_file(directory / "a.csv", create_content(2))
    with monkeypatch.context() as patch:
        patch.setattr(directories, "import_source_file", lose_connection)
        with pytest.raises(OperationalError):
            refresh(source)
    return source


def test_import_writes_nothing_after_losing_its_lock(registry, monkeypatch):
    def lose_connection(connection, *_arguments):
        kill_connection(connection)
        connection.exec_driver_sql("SELECT 1")

    monkeypatch.setattr(importer, "stage_rows", lose_connection)
    with pytest.raises(OperationalError):
        registry.import_records("enforcements", create_cases(1))

    assert registry.select_rows(ImportRun)[-1].status == "running"


def test_refresh_writes_nothing_after_losing_its_lock(interrupted_source, registry):
    assert [run.status for run in registry.select_rows(RefreshRun)] == ["running"]


def test_interrupted_file_is_imported_after_the_retry_delay(interrupted_source, refresh, clock):
    clock.advance(FIRST_RETRY_DELAY)

    assert refresh(interrupted_source) == ["applied"]
