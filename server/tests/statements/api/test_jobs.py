from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

import pytest
from sqlmodel import select

from diligo.adapters.isolated_runner import ProcessExitError
from diligo.jobs import MAX_EXPIRED_LEASE_COUNT, claim_job
from diligo.notifications.models import EventCounter, EventTopic
from diligo.statements.jobs import delete_unreferenced_statement_files, recognize_pending_statements
from diligo.statements.models import LineItem, RecognizedLineItem, Statement
from diligo.statements.processing import LEASE_DURATION
from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.recognizer import recognize_files
from diligo.statements.recognition.results import ExcludedFile
from diligo.statements.recognized_content import format_period
from tests.statements.api.builders import CERTAIN_ITEM, build_recognition, raise_error


def claim_without_running(context):
    with context.open_session() as session:
        assert claim_job(session, context, Statement, LEASE_DURATION)
        session.commit()


def test_recognized_statement_is_in_review(upload_statement):
    statement = upload_statement()

    assert (statement["state"], statement["period"], statement["unit"]) == (
        "review",
        "2024FY",
        10000,
    )
    assert [
        (
            item["code"],
            item["value"],
            item["priorValue"],
            item["reasons"],
            item["needsConfirmation"],
        )
        for item in statement["lineItems"]
    ] == [
        ("cash", "30000.00", "20000.00", [], False),
        ("inventory", "50000.00", None, ["inexact_label"], True),
    ]


def test_excluded_files_are_reported(runner, upload_statement):
    excluded_files = [ExcludedFile(0, "different_period")]
    runner.replacements[recognize_files] = lambda _paths: build_recognition(
        excluded_files=excluded_files
    )

    assert upload_statement()["excludedFiles"] == [{"index": 0, "code": "different_period"}]


def test_amount_beyond_the_column_range_is_unreadable(runner, upload_statement):
    line_items = [replace(CERTAIN_ITEM, value=Decimal("1e40"))]
    runner.replacements[recognize_files] = lambda _paths: build_recognition(line_items=line_items)

    (item,) = upload_statement()["lineItems"]

    assert item["value"] is None
    assert (item["reasons"], item["needsConfirmation"]) == (["unreadable_amount"], True)


@pytest.mark.parametrize(
    ("period_end", "period_months", "expected"),
    [
        (date(2024, 3, 31), 3, "2024Q1"),
        (date(2024, 6, 30), 6, "2024H1"),
        (date(2024, 9, 30), 9, "2024Q3"),
        (date(2024, 5, 31), 5, "2024M05"),
        (date(2024, 9, 30), 3, None),
        (date(2024, 3, 31), 12, None),
        (date(2024, 12, 31), None, None),
        (None, 12, None),
    ],
)
def test_period_is_set_only_for_year_to_date_figures(period_end, period_months, expected):
    assert format_period(period_end, period_months) == expected


@pytest.mark.parametrize(
    ("error", "code", "detail"),
    [
        (RecognitionError("encrypted_file", "needs a password"), "encrypted_file", "password"),
        (TimeoutError(), "recognition_timeout", "60 s"),
        (MemoryError(), "recognition_out_of_memory", "2048 MB"),
        (ProcessExitError(), "recognition_failed", "ProcessExitError"),
    ],
)
def test_failure_keeps_the_statement_with_its_reason(runner, upload_statement, error, code, detail):
    runner.replacements[recognize_files] = raise_error(error)

    statement = upload_statement()

    assert (statement["state"], statement["errorCode"]) == ("failed", code)
    assert detail in statement["errorDetail"]


@pytest.mark.parametrize(("code", "expected"), [("cash", "2024FY"), ("revenue", None)])
def test_date_alone_sets_the_period_only_without_flows(runner, upload_statement, code, expected):
    line_items = [replace(CERTAIN_ITEM, code=code)]
    runner.replacements[recognize_files] = lambda _paths: build_recognition(
        line_items=line_items, period_months=None
    )

    assert upload_statement()["period"] == expected


def test_unexpected_error_message_is_not_logged(runner, upload_statement, caplog):
    runner.replacements[recognize_files] = raise_error(ValueError("confidential"))

    upload_statement()

    assert "ValueError" in caplog.text
    assert "confidential" not in caplog.text


def test_failed_statement_can_be_typed(runner, upload_statement, put_statement):
    runner.replacements[recognize_files] = raise_error(TimeoutError())

    statement = put_statement(upload_statement()["id"], {"code": "cash", "value": "1"}).json()

    assert (statement["state"], statement["errorCode"]) == ("review", None)


def test_result_increments_the_event_counter(upload_statement, session, user):
    upload_statement()

    assert session.get(EventCounter, (user.id, EventTopic.STATEMENTS)).event_count == 1


def test_running_job_holds_no_connection(context, session, runner, queued_statement_id):
    session.close()
    connection_counts = []

    def count_connections(_paths):
        connection_counts.append(context.engine.pool.checkedout())
        return build_recognition()

    runner.replacements[recognize_files] = count_connections
    recognize_pending_statements(context)

    assert connection_counts == [0]


def test_worker_waits_for_the_lease_to_expire(context, queued_statement_id, get_statement):
    claim_without_running(context)
    recognize_pending_statements(context)
    assert get_statement(queued_statement_id)["lineItems"] == []

    context.adapters.clock.advance(LEASE_DURATION)
    recognize_pending_statements(context)
    assert get_statement(queued_statement_id)["state"] == "review"


def test_three_expired_leases_fail_the_statement(context, queued_statement_id, get_statement):
    for _ in range(MAX_EXPIRED_LEASE_COUNT):
        claim_without_running(context)
        context.adapters.clock.advance(LEASE_DURATION)

    recognize_pending_statements(context)

    assert get_statement(queued_statement_id)["errorCode"] == "recognition_failed"


def test_job_with_a_replaced_lease_stores_nothing(
    context, runner, queued_statement_id, get_statement
):
    def lose_lease(_paths):
        context.adapters.clock.advance(LEASE_DURATION)
        claim_without_running(context)
        return build_recognition()

    runner.replacements[recognize_files] = lose_lease
    recognize_pending_statements(context)

    assert get_statement(queued_statement_id)["lineItems"] == []


def test_deletion_removes_files_and_line_items(client, session, upload_statement, list_files):
    statement_id = upload_statement(("a.jpg", b"a"), ("b.jpg", b"b"))["id"]

    assert client.delete(f"/statements/{statement_id}").status_code == 204
    assert list_files() == []
    assert session.exec(select(RecognizedLineItem)).all() == []


def test_deletion_during_recognition_leaves_nothing(
    context, client, session, runner, queued_statement_id, list_files
):
    def delete_statement(_paths):
        client.delete(f"/statements/{queued_statement_id}")
        return build_recognition()

    runner.replacements[recognize_files] = delete_statement
    recognize_pending_statements(context)

    assert session.exec(select(Statement)).all() == session.exec(select(LineItem)).all() == []
    assert list_files() == []


def test_cleanup_deletes_only_unreferenced_files(
    context, upload_statement, list_files, monkeypatch
):
    monkeypatch.setattr("diligo.file_cleanup.UNREFERENCED_FILE_RETENTION", timedelta(days=-36500))
    upload_statement(("a.jpg", b"a"), ("b.jpg", b"b"))
    expected_files = set(list_files())
    context.adapters.storage.write_file("statements/unreferenced", b"content")

    delete_unreferenced_statement_files(context)

    assert set(list_files()) == expected_files
    assert len(expected_files) == 2
