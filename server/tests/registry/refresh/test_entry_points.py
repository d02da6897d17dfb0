from dataclasses import replace

import pytest
import yaml

from benchmarks.loopback import wait_until
from diligo.command_errors import CommandError
from diligo.companies.models import Source
from diligo.registry.refresh.configuration import load_sources
from diligo.worker import run_scheduler
from tests.registry.harness import FIRST_CODE
from tests.registry.refresh.harness import (
    DIMENSION,
    TIMEOUT_SECONDS,
    create_content,
    create_directory_source,
    write_file,
)

DIRECTORY = {
    "name": "Court list",
    "directory": "drop",
    "dimension": DIMENSION,
    "quiet_period_seconds": 0,
}
FEED = {"name": "Court feed", "url": "http://127.0.0.1/list.csv"}


@pytest.fixture
def write_sources(tmp_path):
    def write(*entries):
        path = tmp_path / "sources.yaml"
        path.write_text(yaml.safe_dump(list(entries)))
        return path

    return write


@pytest.fixture
def run_worker(context, write_sources):
    def run(*entries):
        settings = context.settings.model_copy(update={"sources_file": write_sources(*entries)})
        return run_scheduler(replace(context, settings=settings), [])

    return run


@pytest.mark.parametrize(
    ("entries", "expected_message"),
    [
        ([FEED | {"interval_minutes": 361}], "source 1, interval_minutes"),
        ([FEED | {"overdue_after_hours": 6}], "longer than interval_minutes"),
        ([FEED | {"url": "ftp://secret"}], "http:// or https://"),
        ([FEED | {"authorization_variable": "Bearer secret"}], "a set variable"),
        ([FEED | DIRECTORY], "exactly one of"),
        ([DIRECTORY | {"snapshots": True}], "source 1, snapshots"),
        ([DIRECTORY | {"dimension": "debtors"}], "not an imported dimension"),
        ([DIRECTORY | {"mapping": "absent.yaml"}], "absent.yaml"),
        ([FEED, FEED], "source 2: the name"),
        ([DIRECTORY, DIRECTORY | {"name": "Other"}], "source 2: the directory"),
    ],
)
def test_invalid_source_is_named(write_sources, entries, expected_message):
    with pytest.raises(CommandError, match=expected_message) as error:
        load_sources(write_sources(*entries))

    assert "secret" not in str(error.value)


def test_syntax_error_does_not_quote_the_file(tmp_path):
    path = write_file(tmp_path / "sources.yaml", b"- name: A\n  url: secret: [\n")

    with pytest.raises(CommandError, match=r"^SOURCES_FILE is not valid YAML at line 2$"):
        load_sources(path)


def test_command_continues_after_a_failed_source(
    run_command, write_sources, server, directory, registry
):
    server.error_statuses = [404]
    write_file(directory / "a.csv", create_content(2))
    path = write_sources(FEED | {"url": server.url}, DIRECTORY)

    result = run_command("registry", "refresh", SOURCES_FILE=str(path))

    assert (result.exit_code, len(registry.get_current_records(DIMENSION))) == (1, 2)
    assert "status 404" in result.output


def test_command_applies_the_source_mapping(run_command, write_sources, directory, registry):
    write_file(directory / "a.csv", f"uscc,ref\n{FIRST_CODE},（2025）沪01执1号\n".encode())
    mapping = {DIMENSION: {"columns": {"credit_code": "uscc", "case_number": "ref"}}}
    (directory.parent / "mapping.yaml").write_text(yaml.safe_dump(mapping))
    path = write_sources(DIRECTORY | {"mapping": "mapping.yaml"})

    result = run_command("registry", "refresh", SOURCES_FILE=str(path))

    assert (result.exit_code, len(registry.get_current_records(DIMENSION))) == (0, 1)


def test_slow_feed_does_not_delay_a_directory(run_worker, server, directory, registry):
    server.may_respond.clear()
    write_file(directory / "a.csv", create_content(3))

    with run_worker(FEED | {"url": server.url, "timeout_seconds": 600}, DIRECTORY):
        assert server.has_request.wait(TIMEOUT_SECONDS)
        wait_until(lambda: registry.get_current_records(DIMENSION), timeout_seconds=TIMEOUT_SECONDS)
        server.may_respond.set()


def test_removed_source_is_no_longer_overdue(run_worker, refresh, directory, registry):
    refresh(create_directory_source(directory))
    assert len(registry.select_rows(Source, overdue_at=None)) == 1

    with run_worker():
        wait_until(lambda: len(registry.select_rows(Source, overdue_at=None)) == 2)
