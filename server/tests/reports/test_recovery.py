import os
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import pytest

from diligo.notifications.delivery import deliver_pending_pushes
from diligo.reports import delivery, generation
from diligo.reports.jobs import (
    delete_unreferenced_report_files,
    deliver_pending_reports,
    generate_pending_reports,
)


def run_worker_jobs(context):
    generate_pending_reports(context)
    deliver_pending_reports(context)
    deliver_pending_pushes(context)


@pytest.fixture
def interrupt_worker(context, monkeypatch):
    """Run the worker until it calls an adapter's method, which exits as a killed process does."""

    def exit_process(*_arguments):
        raise SystemExit

    def interrupt(adapter, method_name):
        with monkeypatch.context() as patch:
            patch.setattr(adapter, method_name, exit_process)
            with pytest.raises(SystemExit):
                run_worker_jobs(context)

    return interrupt


def test_concurrent_workers_finish_a_report_once(context, adapters, queued_report_id, list_files):
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(run_worker_jobs, [context] * 6))

    assert len(adapters.mail.messages) == 1
    assert len(list_files()) == 1


def test_an_interrupted_report_is_finished_after_its_lease(
    context, adapters, queued_report_id, interrupt_worker, get_report
):
    interrupt_worker(adapters.process_pool, "run_task")
    run_worker_jobs(context)
    assert get_report(queued_report_id)["state"] == "generating"

    adapters.clock.advance(generation.LEASE_DURATION)
    run_worker_jobs(context)

    assert get_report(queued_report_id)["state"] == "emailed"


def test_an_interrupted_mail_is_sent_after_its_lease(
    context, adapters, queued_report_id, interrupt_worker, get_report
):
    interrupt_worker(adapters.mail, "send")
    adapters.clock.advance(delivery.LEASE_DURATION)

    run_worker_jobs(context)

    assert get_report(queued_report_id)["state"] == "emailed"


def test_resend_is_refused_while_a_mail_is_pending(client, context, queued_report_id):
    generate_pending_reports(context)

    assert client.post(f"/reports/{queued_report_id}/resend").json()["code"] == "mail_in_progress"


@pytest.mark.parametrize(
    ("adapter_name", "method_name", "expected_states"),
    [("process_pool", "run_task", ("failed", "pending")), ("mail", "send", ("ready", "failed"))],
)
def test_three_expired_leases_fail_the_step(
    context,
    queued_report_id,
    interrupt_worker,
    get_report,
    adapter_name,
    method_name,
    expected_states,
):
    for _ in range(3):
        interrupt_worker(getattr(context.adapters, adapter_name), method_name)
        context.adapters.clock.advance(delivery.LEASE_DURATION)

    run_worker_jobs(context)

    report = get_report(queued_report_id)
    assert (report["state"], report["mailState"]) == expected_states


def test_a_process_that_lost_its_lease_writes_nothing(
    context, adapters, queued_report_id, get_report, list_files
):
    def let_another_worker_finish():
        adapters.process_pool.before_task = None
        adapters.clock.advance(generation.LEASE_DURATION)
        run_worker_jobs(context)

    adapters.process_pool.before_task = let_another_worker_finish

    run_worker_jobs(context)

    assert get_report(queued_report_id)["state"] == "emailed"
    assert len(adapters.mail.messages) == 1
    assert len(list_files()) == 1


def test_a_report_deleted_while_rendering_leaves_no_file_or_mail(
    client, context, adapters, queued_report_id, list_files
):
    adapters.process_pool.before_task = lambda: client.delete(f"/reports/{queued_report_id}")

    run_worker_jobs(context)

    assert list_files() == []
    assert adapters.mail.messages == []


def test_a_late_report_is_mailed_without_a_push_adapter(context, adapters, queued_report_id):
    adapters.clock.advance(timedelta(minutes=5))

    run_worker_jobs(replace(context, adapters=replace(adapters, push=None)))

    assert len(adapters.mail.messages) == 1


def test_only_old_unreferenced_files_are_deleted(context, adapters, create_report, list_files):
    create_report()
    [referenced_path] = list_files()
    old_path, new_path = (referenced_path.with_name(name) for name in ("old.pdf", "new.pdf"))
    for path, age_minutes in ((referenced_path, 61), (old_path, 61), (new_path, 59)):
        path.touch()
        timestamp = adapters.clock.get_time().timestamp() - age_minutes * 60
        os.utime(path, (timestamp, timestamp))

    delete_unreferenced_report_files(context)

    assert set(list_files()) == {referenced_path, new_path}
