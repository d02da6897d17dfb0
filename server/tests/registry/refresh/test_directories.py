import shutil
from datetime import timedelta

import pytest

from diligo.registry.refresh import runs
from diligo.registry.refresh.jobs import delete_expired_refresh_runs
from diligo.registry.refresh.models import RefreshRun, RejectedRow
from tests.constants import START_TIME
from tests.registry.harness import FIRST_CODE
from tests.registry.refresh.harness import (
    DIMENSION,
    INVALID_ROW,
    YESTERDAY,
    create_content,
    create_directory_source,
    write_file,
)


@pytest.fixture
def source(directory):
    return create_directory_source(directory, snapshot=True, complete_list=True)


def test_file_is_imported_once_as_of_its_modification(refresh, source, directory, get_coverage):
    write_file(directory / "a.csv", create_content(2))

    assert [refresh(source), refresh(source)] == [["applied"], []]
    assert get_coverage() == [("2026-03-01", False)]


def test_renamed_file_is_not_imported_again(refresh, source, directory):
    path = write_file(directory / "a.csv", create_content(2))
    refresh(source)
    path.rename(directory / "b.csv")

    assert refresh(source) == ["unchanged"]


def test_files_are_imported_oldest_first(refresh, source, directory, registry):
    write_file(directory / "a.csv", create_content(1), YESTERDAY + timedelta(hours=1))
    write_file(directory / "b.csv", create_content(3))

    assert refresh(source) == ["applied", "applied"]
    assert len(registry.get_current_records(DIMENSION)) == 1


def test_late_older_snapshot_of_the_same_day_is_refused(refresh, source, directory):
    write_file(directory / "a.csv", create_content(3), YESTERDAY + timedelta(hours=1))
    refresh(source)
    write_file(directory / "b.csv", create_content(1))

    assert refresh(source) == ["refused"]


@pytest.mark.parametrize("name", [".a.csv.Xy12", "~$a.xlsx", "a.csv.part", "a.TMP", "Thumbs.db"])
def test_temporary_file_is_skipped(refresh, source, directory, name):
    write_file(directory / name, create_content(2))

    assert refresh(source) == []


def test_file_being_written_is_skipped_despite_an_old_modification_time(refresh, directory):
    write_file(directory / "a.csv", create_content(2))

    assert refresh(create_directory_source(directory, quiet_period_seconds=3600)) == []


def test_file_that_grows_during_the_copy_is_not_imported(refresh, source, directory, monkeypatch):
    path = write_file(directory / "a.csv", create_content(2))
    copy_file = shutil.copyfile

    def copy_and_append(*paths):
        copied_path = copy_file(*paths)
        write_file(path, create_content(3))
        return copied_path

    monkeypatch.setattr(shutil, "copyfile", copy_and_append)

    assert refresh(source) == ["failed"]


def test_file_name_in_another_encoding_is_imported(refresh, source, directory):
    name = "失信名单.csv".encode("gb18030").decode(errors="surrogateescape")
    write_file(directory / name, create_content(2))

    assert refresh(source) == ["applied"]


def test_empty_snapshot_loses_no_record_and_hides_no_change(
    refresh, source, directory, registry, get_coverage
):
    write_file(directory / "a.csv", create_content(200))
    refresh(source)
    change_count = len(registry.get_change_kinds())

    write_file(directory / "a.csv", create_content(0), START_TIME - timedelta(hours=1))
    assert refresh(source) == ["refused"]
    assert get_coverage() == [("2026-03-01", False)]

    write_file(directory / "a.csv", create_content(201), START_TIME)
    assert refresh(source) == ["applied"]
    assert registry.get_change_kinds()[change_count:] == ["added"]


def test_refused_file_is_retried_only_on_request(refresh, source, directory, clock):
    write_file(directory / "a.csv", create_content(0))
    refresh(source)
    clock.advance(timedelta(days=1))

    assert refresh(source) == []
    assert refresh(source, retry_refused=True, allow_removals=True) == ["applied"]


def test_interrupted_import_is_retried_after_a_delay(
    refresh, source, directory, clock, registry, monkeypatch
):
    def interrupt_import(*_arguments):
        raise KeyboardInterrupt

    write_file(directory / "a.csv", create_content(2))
    with monkeypatch.context() as patch:
        patch.setattr(runs, "import_files", interrupt_import)
        with pytest.raises(KeyboardInterrupt):
            refresh(source)

    assert refresh(source) == []
    clock.advance(timedelta(minutes=1))
    refresh(source)
    assert [run.status for run in registry.select_rows(RefreshRun)] == ["failed", "applied"]


def test_run_stores_its_counts_and_rejected_rows(refresh, source, directory, registry):
    write_file(directory / "a.csv", create_content(2) + INVALID_ROW)
    refresh(source)

    [run], [row] = registry.select_rows(RefreshRun), registry.select_rows(RejectedRow)
    assert (run.file_name, run.counts["added"], run.counts["rejected"]) == ("a.csv", 2, 1)
    assert (row.run_id, row.line_number, row.cells[0]) == (run.id, 4, "not-a-code")


def test_file_without_a_valid_row_is_refused(refresh, directory):
    write_file(directory / "a.csv", create_content(0) + INVALID_ROW)

    assert refresh(create_directory_source(directory)) == ["refused"]


def test_expired_run_is_deleted_with_its_rejected_rows(
    refresh, source, directory, registry, context, clock
):
    write_file(directory / "a.csv", create_content(2) + INVALID_ROW)
    refresh(source)
    clock.advance(timedelta(days=181))

    delete_expired_refresh_runs(context)

    assert registry.select_rows(RefreshRun) == registry.select_rows(RejectedRow) == []
    assert refresh(source) == []


def test_missing_directory_is_recorded_once_and_read_when_it_returns(refresh, source, directory):
    directory.rmdir()
    assert [refresh(source), refresh(source)] == [["failed"], []]

    directory.mkdir()
    write_file(directory / "a.csv", create_content(2))
    assert refresh(source) == ["applied"]


def test_overdue_source_is_stale_on_the_profile_until_its_next_file(
    refresh, source, directory, clock, get_coverage
):
    write_file(directory / "a.csv", create_content(2))
    refresh(source)
    clock.advance(timedelta(hours=25))
    assert get_coverage() == [("2026-03-01", True)]

    write_file(directory / "a.csv", create_content(2), clock.get_time())
    refresh(source)
    assert get_coverage() == [("2026-03-03", False)]


def test_overdue_source_is_stale_in_the_report(refresh, source, directory, clock, client):
    write_file(directory / "a.csv", create_content(2))
    refresh(source)
    clock.advance(timedelta(hours=25))

    report_id = client.post("/reports", json={"companyCode": FIRST_CODE}).json()["id"]

    gaps = client.get(f"/reports/{report_id}").json()["snapshot"]["coverageGaps"]
    assert [gap["state"] for gap in gaps if gap["key"] == DIMENSION] == ["stale"]
