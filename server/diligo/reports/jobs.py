"""The entry points of background work: one for a request, the others for the worker."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor

from sqlmodel import Session, col, select

from diligo.adapters.process_pool import PROCESS_COUNT
from diligo.context import Context
from diligo.file_cleanup import delete_unreferenced_files
from diligo.reports.delivery import deliver_next_report
from diligo.reports.generation import FILE_KEY_PREFIX, generate_next_report
from diligo.reports.models import Report
from diligo.reports.word_file import to_word_path
from diligo.user_jobs import run_in_background

GENERATION_THREAD_COUNT = PROCESS_COUNT + 1
DELIVERY_THREAD_COUNT = 8

# Separate executors keep a burst of reports from occupying the threads that serve requests, and
# a slow mail server from delaying generation. A job's lease starts only when it gets a thread.
_generation_executor = ThreadPoolExecutor(GENERATION_THREAD_COUNT, "report-generation")
_delivery_executor = ThreadPoolExecutor(DELIVERY_THREAD_COUNT, "report-delivery")


async def process_report(context: Context, report_id: str) -> None:
    """Run the report's pending steps, unless another process has claimed them."""
    is_target = col(Report.id) == report_id
    await run_in_background(_generation_executor, generate_next_report, context, is_target)
    await run_in_background(_delivery_executor, deliver_next_report, context, is_target)


def generate_pending_reports(context: Context) -> None:
    while generate_next_report(context):
        pass


def deliver_pending_reports(context: Context) -> None:
    while deliver_next_report(context):
        pass


def delete_unreferenced_report_files(context: Context) -> None:
    delete_unreferenced_files(context, FILE_KEY_PREFIX, _load_file_keys)


def _load_file_keys(session: Session) -> Iterator[str]:
    for key in filter(None, session.exec(select(Report.file_key))):
        yield key
        yield to_word_path(key)
