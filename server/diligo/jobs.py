"""Jobs that are committed rows, claimed with a lease so that they survive a killed process.

A job is claimed in one transaction, runs outside any, and writes its result in another, which
requires that the lease has not passed to another process.
"""

import logging
import secrets
import time
import traceback
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement
from sqlmodel import Field, Session, col, select

from diligo.context import Context
from diligo.database import Table, create_ascii_type

MAX_EXPIRED_LEASE_COUNT = 3
# After a database outage, the holder of an expired lease has this long to store its result.
OUTAGE_GRACE_PERIOD = timedelta(seconds=15)

logger = logging.getLogger(__name__)


def generate_sortable_id() -> str:
    """Return 32 hexadecimal digits that sort by creation time, also within one second."""
    return f"{time.time_ns():016x}{secrets.token_hex(8)}"


class LeasedJob(Table):
    """The base of a table whose rows have background work."""

    id: str = Field(
        default_factory=generate_sortable_id, sa_type=create_ascii_type(32), primary_key=True
    )
    # The time of scheduling, or the current lease's expiry. None when no work is pending.
    claimable_at: datetime | None = Field(default=None, index=True)
    lease_token: str | None = Field(default=None, sa_type=create_ascii_type(32))
    expired_lease_count: int = 0

    @property
    def has_exhausted_leases(self) -> bool:
        """Whether the claimant must fail the job instead of running it again."""
        return self.expired_lease_count >= MAX_EXPIRED_LEASE_COUNT

    def schedule_work(self, now: datetime) -> None:
        """Make the job claimable, and invalidate any current lease."""
        self.finish_work()
        self.claimable_at = now

    def finish_work(self) -> None:
        self.claimable_at = None
        self.lease_token = None
        self.expired_lease_count = 0


JobT = TypeVar("JobT", bound=LeasedJob)


def claim_job(
    session: Session,
    context: Context,
    model: type[JobT],
    lease_duration: timedelta,
    *conditions: ColumnElement[bool],
) -> JobT | None:
    """Lease the oldest claimable row that meets conditions. The caller commits."""
    now = context.adapters.clock.get_time()
    unreachable_at = context.database_status.unreachable_at
    if unreachable_at is not None and now < unreachable_at + OUTAGE_GRACE_PERIOD:
        conditions = (*conditions, col(model.lease_token).is_(None))
    job = session.exec(
        select(model)
        .where(col(model.claimable_at) <= now, *conditions)
        .order_by(col(model.claimable_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if job is None:
        return None
    if job.lease_token is not None:
        job.expired_lease_count += 1
    job.lease_token = secrets.token_hex(16)
    job.claimable_at = now + lease_duration
    return job


def lock_leased_job(session: Session, claimed_job: JobT) -> JobT | None:
    """Lock claimed_job's row, or return None if it was deleted or its lease was replaced."""
    job = session.get(type(claimed_job), claimed_job.id, with_for_update=True)
    return job if job is not None and job.lease_token == claimed_job.lease_token else None


def log_job_error(job: LeasedJob, error: Exception) -> None:
    """Log error's type and stack. Its message is omitted, since it can quote confidential data."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s %s raised %s\n%s", type(job).__name__, job.id, type(error).__name__, stack)
