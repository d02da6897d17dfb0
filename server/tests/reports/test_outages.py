import pytest
from sqlalchemy.exc import OperationalError

from diligo.reports import delivery, generation
from diligo.reports.jobs import deliver_pending_reports, generate_pending_reports
from diligo.user_jobs import OUTAGE_RETRY_DELAY, OUTAGE_RETRY_TIMEOUT
from tests.outages import disable_storage, fail_next_commit
from tests.responses import get_error


def raise_connection_error(*_arguments):
    raise OperationalError("", None, Exception(2013))


def test_a_report_is_generated_after_a_storage_outage(context, settings, create_report, get_report):
    with disable_storage(settings):
        report_id = create_report()["id"]
    context.adapters.clock.advance(OUTAGE_RETRY_DELAY)

    generate_pending_reports(context)

    assert get_report(report_id)["state"] == "ready"


def test_a_report_fails_when_the_outage_outlasts_the_timeout(
    context, settings, create_report, get_report
):
    with disable_storage(settings):
        report_id = create_report()["id"]
        context.adapters.clock.advance(OUTAGE_RETRY_TIMEOUT)
        generate_pending_reports(context)

    assert get_report(report_id)["error"] == "Generation raised StorageError"


def test_a_report_is_generated_after_its_snapshot_lost_the_connection(
    context, create_report, get_report, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(generation, "build_snapshot", raise_connection_error)
        report_id = create_report()["id"]
    context.adapters.clock.advance(OUTAGE_RETRY_DELAY)

    generate_pending_reports(context)

    assert get_report(report_id)["state"] == "ready"


@pytest.mark.parametrize("is_applied", [False, True])
def test_a_report_has_its_file_after_its_commit_lost_the_connection(
    client, context, adapters, create_report, is_applied
):
    adapters.process_pool.before_task = lambda: fail_next_commit(
        context.engine, is_applied=is_applied
    )

    report = create_report()

    assert client.get(report["fileUrl"]).content.startswith(b"%PDF")


def test_a_mail_sent_during_a_database_outage_is_not_repeated(context, create_report, monkeypatch):
    mails = []

    def send_mail(mail):
        mails.append(mail)
        fail_next_commit(context.engine)

    monkeypatch.setattr(context.adapters.mail, "send", send_mail)
    create_report()
    context.adapters.clock.advance(delivery.LEASE_DURATION)

    deliver_pending_reports(context)

    assert len(mails) == 1


def test_a_download_during_a_storage_outage_gets_a_503(client, settings, create_report):
    report = create_report()

    with disable_storage(settings):
        response = client.get(report["fileUrl"])

    assert get_error(response) == (503, "storage_unavailable")


def test_a_word_file_is_served_during_a_storage_outage(client, settings, create_report):
    report = create_report()

    with disable_storage(settings):
        response = client.get(report["fileUrl"], params={"format": "docx"})

    assert response.content.startswith(b"PK")
