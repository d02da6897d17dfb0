"""Leased jobs whose results a user waits for: reports and statements."""

import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import Executor
from datetime import datetime, timedelta
from typing import ClassVar, TypeVar

from sqlalchemy import ColumnElement
from sqlmodel import Session

from diligo.auth.models import User
from diligo.context import Context
from diligo.idempotency import IdempotentResource
from diligo.jobs import MAX_EXPIRED_LEASE_COUNT, LeasedJob, lock_leased_job
from diligo.notifications.events import publish_event
from diligo.notifications.models import EventTopic
from diligo.outages import OUTAGE_ERRORS, commit_with_reconnect, describe_outage, log_task_errors

OUTAGE_RETRY_DELAY = timedelta(seconds=10)
OUTAGE_RETRY_TIMEOUT = timedelta(hours=1)

logger = logging.getLogger(__name__)


class UserJob(LeasedJob, IdempotentResource):
    """The base of a table whose rows' results are published under event_topic."""

    event_topic: ClassVar[EventTopic]


class ExhaustedLeasesError(Exception):
    def __init__(self) -> None:
        super().__init__(f"The lease expired {MAX_EXPIRED_LEASE_COUNT} times")


UserJobT = TypeVar("UserJobT", bound=UserJob)


async def run_in_background(
    executor: Executor,
    run_next_job: Callable[[Context, ColumnElement[bool]], bool],
    context: Context,
    condition: ColumnElement[bool],
) -> None:
    """Call run_next_job for a request's background task. After an error, a worker takes over."""
    with log_task_errors(context, run_next_job.__name__):
        await asyncio.get_running_loop().run_in_executor(executor, run_next_job, context, condition)


def attempt_job(
    context: Context,
    job: UserJobT,
    queued_at: datetime,
    run_job: Callable[[Context, UserJobT], None],
    record_failure: Callable[[Context, UserJobT, Exception], None],
) -> None:
    """Run a claimed job. An outage postpones it, until OUTAGE_RETRY_TIMEOUT after queued_at."""
    if job.has_exhausted_leases:
        record_failure(context, job, ExhaustedLeasesError())
        return
    try:
        run_job(context, job)
    except Exception as error:
        now = context.adapters.clock.get_time()
        if isinstance(error, OUTAGE_ERRORS) and now < queued_at + OUTAGE_RETRY_TIMEOUT:
            _postpone_job(context, job, now + OUTAGE_RETRY_DELAY, describe_outage(error))
        else:
            record_failure(context, job, error)


def finish_job(
    context: Context, claimed_job: UserJobT, store_result: Callable[[Session, UserJobT], None]
) -> bool:
    """Release the lease, call store_result and publish the event, in one transaction.

    Return False if the row is deleted or no longer has claimed_job's lease.
    """

    def write_rows(session: Session) -> bool:
        # The event's foreign key locks the user. Requests lock the user before the job.
        session.get(User, claimed_job.user_id, with_for_update={"read": True})
        job = lock_leased_job(session, claimed_job)
        if job is None:
            return False
        job.finish_work()
        store_result(session, job)
        publish_event(session, job.event_topic, [job.user_id])
        return True

    return commit_with_reconnect(context, write_rows)


def _postpone_job(context: Context, claimed_job: UserJob, retry_at: datetime, cause: str) -> None:
    def write_rows(session: Session) -> None:
        if job := lock_leased_job(session, claimed_job):
            job.schedule_work(retry_at)
            logger.warning("%s %s is postponed: %s", type(job).__name__, job.id, cause)

    commit_with_reconnect(context, write_rows)
