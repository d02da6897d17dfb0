"""The worker's job that empties the push outbox."""

import json
import logging
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlmodel import Session, delete

from diligo.adapters.push import PushError, PushSender
from diligo.context import Context
from diligo.jobs import claim_job, lock_leased_job, log_job_error
from diligo.notifications.models import PendingPush
from diligo.outages import commit_with_reconnect

LEASE_DURATION = timedelta(minutes=2)
RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (10, 60, 300, 1800, 7200, 21600))
THREAD_COUNT = 8

logger = logging.getLogger(__name__)


def deliver_pending_pushes(context: Context) -> None:
    sender = context.adapters.push
    if sender is None:
        with context.engine.begin() as connection:
            connection.execute(delete(PendingPush))
    elif deliver_next_push(context, sender):
        with ThreadPoolExecutor(THREAD_COUNT, "push-delivery") as executor:
            futures = [executor.submit(_drain_outbox, context, sender) for _ in range(THREAD_COUNT)]
        for future in futures:
            future.result()


def deliver_next_push(context: Context, sender: PushSender) -> bool:
    """Make one attempt at the oldest message that is due. Return False if there is none."""
    with context.open_session() as session:
        push = claim_job(session, context, PendingPush, LEASE_DURATION)
        session.commit()
    if push is None:
        return False

    try:
        if not push.has_exhausted_leases:
            data = json.loads(push.data_json)
            sender.send(push.user_id, push.text, data, push.settled_device_ids.split())
    except PushError as error:
        logger.warning("Push %s failed at attempt %d: %s", push.id, push.failure_count + 1, error)
        _record_attempt(context, push, is_failed=True, settled_device_ids=error.settled_device_ids)
    except Exception as error:
        log_job_error(push, error)
        _record_attempt(context, push, is_failed=True)
    else:
        _record_attempt(context, push, is_failed=False)
    return True


def _drain_outbox(context: Context, sender: PushSender) -> None:
    while deliver_next_push(context, sender):
        pass


def _record_attempt(
    context: Context,
    claimed_push: PendingPush,
    *,
    is_failed: bool,
    settled_device_ids: Collection[str] = (),
) -> None:
    def write_rows(session: Session) -> None:
        push = lock_leased_job(session, claimed_push)
        if push is None:
            return
        if is_failed and push.failure_count < len(RETRY_DELAYS):
            push.schedule_work(context.adapters.clock.get_time() + RETRY_DELAYS[push.failure_count])
            push.failure_count += 1
            push.settled_device_ids = " ".join(
                [*push.settled_device_ids.split(), *settled_device_ids]
            )
        else:
            session.delete(push)

    commit_with_reconnect(context, write_rows)
