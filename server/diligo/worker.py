"""The scheduled jobs.

Every worker process runs every job, so a job must be idempotent and claim the rows it works on.
"""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from diligo.admin.sessions import delete_expired_staff_sessions
from diligo.auth.jobs import delete_expired_credentials
from diligo.context import Context
from diligo.feedback.screenshots import delete_unreferenced_screenshots
from diligo.industry_benchmarks.jobs import compute_benchmarks
from diligo.learning.images import delete_unreferenced_article_images
from diligo.learning.reminders import send_due_reminders
from diligo.monitoring.jobs import delete_expired_alerts, process_alerts
from diligo.notifications.delivery import deliver_pending_pushes
from diligo.outages import log_task_errors
from diligo.registry.refresh.jobs import create_refresh_jobs, delete_expired_refresh_runs
from diligo.reports.jobs import (
    delete_unreferenced_report_files,
    deliver_pending_reports,
    generate_pending_reports,
)
from diligo.statements.jobs import delete_unreferenced_statement_files, recognize_pending_statements

Job = Callable[[Context], object]

SCHEDULED_JOBS: Sequence[tuple[Job, timedelta]] = (
    (delete_expired_credentials, timedelta(hours=1)),
    (delete_expired_staff_sessions, timedelta(hours=1)),
    (delete_expired_refresh_runs, timedelta(days=1)),
    (delete_expired_alerts, timedelta(hours=1)),
    (compute_benchmarks, timedelta(hours=6)),
    (process_alerts, timedelta(seconds=1)),
    (generate_pending_reports, timedelta(seconds=5)),
    (deliver_pending_reports, timedelta(seconds=5)),
    (deliver_pending_pushes, timedelta(seconds=2)),
    (recognize_pending_statements, timedelta(seconds=5)),
    (delete_unreferenced_statement_files, timedelta(minutes=15)),
    (delete_unreferenced_report_files, timedelta(minutes=15)),
    (delete_unreferenced_article_images, timedelta(hours=1)),
    (send_due_reminders, timedelta(seconds=10)),
    (delete_unreferenced_screenshots, timedelta(minutes=15)),
)


@contextmanager
def run_scheduler(
    context: Context, jobs: Sequence[tuple[Job, timedelta]] = SCHEDULED_JOBS
) -> Iterator[None]:
    """Run jobs and the refresh jobs now, then at intervals. Leaving waits for running jobs."""
    jobs = [*jobs, *create_refresh_jobs(context.settings)]
    scheduler = BackgroundScheduler(
        timezone=UTC,
        # One thread per job, so that a long job delays no other.
        executors={"default": ThreadPoolExecutor(len(jobs))},
        job_defaults={"coalesce": True, "misfire_grace_time": None},
    )
    for job, interval in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(job, context),
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


def run_job(job: Job, context: Context) -> None:
    """Run job and log its failure. The next interval retries it."""
    with log_task_errors(context, job.__name__):
        job(context)
