"""The entry points of background work: one for a request, the others for the worker."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlmodel import col, select

from diligo.adapters.process_pool import PROCESS_COUNT
from diligo.context import Context
from diligo.reports.delivery import deliver_next_report
from diligo.reports.generation import FILE_KEY_PREFIX, generate_next_report
from diligo.reports.models import Report
from diligo.reports.word_file import to_word_path

UNREFERENCED_FILE_RETENTION = timedelta(hours=1)
DELIVERY_THREAD_COUNT = 8

# Separate executors keep a burst of reports from occupying the threads that serve requests, and
# a slow mail server from delaying generation. A job's lease starts only when it gets a thread.
_generation_executor = ThreadPoolExecutor(PROCESS_COUNT + 1, "report-generation")
_delivery_executor = ThreadPoolExecutor(DELIVERY_THREAD_COUNT, "report-delivery")


async def process_report(context: Context, report_id: str) -> None:
    """Run the report's pending steps, unless another process has claimed them."""
    loop = asyncio.get_running_loop()
    is_target = col(Report.id) == report_id
    await loop.run_in_executor(_generation_executor, generate_next_report, context, is_target)
    await loop.run_in_executor(_delivery_executor, deliver_next_report, context, is_target)


def generate_pending_reports(context: Context) -> None:
    while generate_next_report(context):
        pass


def deliver_pending_reports(context: Context) -> None:
    while deliver_next_report(context):
        pass


def delete_unreferenced_report_files(context: Context) -> None:
    """Delete the files that a killed process or a deleted account left behind."""
    storage = context.adapters.storage
    modified_before = context.adapters.clock.get_time() - UNREFERENCED_FILE_RETENTION
    old_keys = set(storage.list_keys(FILE_KEY_PREFIX, modified_before))
    with context.open_session() as session:
        referenced_keys = {key for key in session.exec(select(Report.file_key)) if key}
    for key in old_keys - referenced_keys - set(map(to_word_path, referenced_keys)):
        storage.delete_file(key)
