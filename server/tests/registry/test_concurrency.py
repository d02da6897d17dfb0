"""Imports that are killed, that run at the same time, or that run beside readers."""

import multiprocessing
import os
import signal
from concurrent.futures import ThreadPoolExecutor
from itertools import count
from threading import Barrier

import pytest
import sqlalchemy as sa

from diligo.registry import applying, staging
from diligo.registry.models import RegistryChange
from tests.registry.contents import delete_contents, read_contents
from tests.registry.harness import FIRST_CODE, MARCH, SECOND_CODE, Registry, create_cases

CODES = [f"{FIRST_CODE[:-2]}{number:02}" for number in range(6)]
COMPANIES = [
    {"credit_code": code, "name": f"澄川{number}号商行", "legal_rep": "王磊"}
    for number, code in enumerate(CODES)
]
CASES = [case | {"credit_code": code} for code in CODES for case in create_cases(2)]


@pytest.fixture(autouse=True)
def small_batches(monkeypatch):
    monkeypatch.setattr(staging, "BATCH_SIZE", 3)


def load_companies(registry):
    registry.import_rows("business_registration", COMPANIES)


def load_cases(registry):
    registry.import_rows("enforcements", CASES)


def load_companies_and_cases(registry):
    load_companies(registry)
    load_cases(registry)


def update_companies(registry):
    changes = [{"name": "澄江商行"}, {"legal_rep": "李娜"}, {"registration_status": "吊销"}]
    changes += [{"legal_rep": "赵敏"}, {}, {}]
    rows = [row | change for row, change in zip(COMPANIES, changes, strict=True)]
    registry.import_rows("business_registration", rows, as_of=MARCH)


def update_cases(registry):
    changed_rows = [CASES[2] | {"amount": "5"}, CASES[3] | {"status": "已履行"}]
    added_row = CASES[5] | {"case_number": "（2026）沪01执9号"}
    rows = [*CASES[:2], *changed_rows, CASES[4], added_row, *CASES[8:]]
    registry.import_rows("enforcements", rows, as_of=MARCH, snapshot=True, complete_list=True)


def run_until_commit(engine, run_import, commit_number):
    """Run the import in a process that gets SIGKILL before that commit. Return its exit code."""

    def run_in_child():
        engine.dispose(close=False)
        commit_numbers = count(1)

        @sa.event.listens_for(engine, "commit")
        def kill_process(connection):
            if next(commit_numbers) == commit_number:
                os.kill(os.getpid(), signal.SIGKILL)

        run_import(Registry(engine))

    process = multiprocessing.get_context("fork").Process(target=run_in_child)
    process.start()
    process.join()
    return process.exitcode


@pytest.mark.parametrize(
    ("prepare", "run_import"),
    [
        (load_cases, load_companies),
        (load_companies, update_companies),
        (load_companies_and_cases, update_cases),
    ],
)
def test_a_rerun_after_sigkill_equals_a_clean_run(engine, empty_registry, prepare, run_import):
    prepare(empty_registry)
    run_import(empty_registry)
    expected_contents = read_contents(engine)
    for commit_number in count(1):
        delete_contents(engine)
        prepare(empty_registry)
        exit_code = run_until_commit(engine, run_import, commit_number)
        if exit_code != -signal.SIGKILL:
            break
        run_import(empty_registry)
        assert read_contents(engine) == expected_contents, f"killed at commit {commit_number}"
    assert exit_code == 0
    assert commit_number > 4


def test_a_rerun_logs_changes_of_companies_created_since_the_kill(engine, registry):
    def import_case(registry):
        registry.import_rows("enforcements", create_cases(1, credit_code=SECOND_CODE))

    assert run_until_commit(engine, import_case, 2) == -signal.SIGKILL
    registry.import_company(SECOND_CODE, name="澄江商行")
    import_case(registry)
    assert registry.get_change_kinds() == ["added"]


def test_simultaneous_imports_equal_consecutive_ones(engine, empty_registry):
    load_companies_and_cases(empty_registry)
    expected_contents = read_contents(engine)
    delete_contents(engine)
    barrier = Barrier(2)

    def run_imports():
        barrier.wait()
        load_companies_and_cases(empty_registry)

    with ThreadPoolExecutor(2) as executor:
        for future in [executor.submit(run_imports) for _ in range(2)]:
            future.result()
    assert read_contents(engine) == expected_contents
    assert len(empty_registry.select_rows(RegistryChange)) == len(CASES)


def test_a_reader_sees_committed_records_while_a_batch_is_uncommitted(client, engine):
    registry = Registry(engine)
    load_companies_and_cases(registry)
    record_counts = []

    def read_profile(connection):
        profile = client.get(f"/companies/{CODES[3]}").raise_for_status().json()
        record_counts.append(profile["riskCounts"]["enforcements"])

    sa.event.listen(engine, "commit", read_profile)
    try:
        update_cases(registry)
    finally:
        sa.event.remove(engine, "commit", read_profile)
    read_profile(None)
    assert record_counts == [2] * (len(record_counts) - 1) + [0]
    assert len(record_counts) > 4


def test_a_failed_batch_of_new_companies_fails_the_run(empty_registry, monkeypatch):
    def raise_error(*arguments, **keywords):
        raise OSError("the connection was lost")

    monkeypatch.setattr(applying, "write_companies", raise_error)
    with pytest.raises(OSError, match="connection was lost"):
        load_companies(empty_registry)
