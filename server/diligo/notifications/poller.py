"""Reads the event counters for all WebSockets of one API process."""

import asyncio
import random
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field

from sqlmodel import col, select

from diligo.auth.models import AccessToken
from diligo.context import Context
from diligo.notifications.models import EventCounter, EventTopic
from diligo.outages import log_task_errors

POLL_INTERVAL_SECONDS = 1.0
TOKEN_BATCH_SIZE = 1000
# An import alerts many users at once, and each app refetches. A poll updates only a share of
# them, so that their requests arrive over several seconds.
UPDATED_SHARE_PER_POLL = 0.2
MIN_UPDATES_PER_POLL = 3

Counters = dict[EventTopic, int]


@dataclass(eq=False)
class Subscription:
    """Holds only the latest state, so a slow socket delays no other and buffers nothing."""

    token_id: str
    # None before the first poll, and once the token has expired or was revoked.
    counters: Counters | None = None
    changed: asyncio.Event = field(default_factory=asyncio.Event)

    def update(self, counters: Counters | None) -> None:
        self.counters = counters
        self.changed.set()


class EventPoller:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def subscribe(self, token_id: str) -> Iterator[Subscription]:
        subscription = Subscription(token_id)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def poll_forever(self) -> None:
        while True:
            with log_task_errors(self._context, "poll_counters"):
                await self.poll_counters()
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def poll_counters(self) -> None:
        subscriptions = list(self._subscriptions)
        if not subscriptions:
            return
        token_ids = [subscription.token_id for subscription in subscriptions]
        counters_by_token = await asyncio.to_thread(self._load_counters, token_ids)
        changes = []
        for subscription in subscriptions:
            counters = counters_by_token.get(subscription.token_id)
            if counters is None or subscription.counters is None:
                subscription.update(counters)
            elif counters != subscription.counters:
                changes.append((subscription, counters))
        # The next polls find the remaining changes again.
        update_count = max(MIN_UPDATES_PER_POLL, int(len(changes) * UPDATED_SHARE_PER_POLL))
        random.shuffle(changes)
        for subscription, counters in changes[:update_count]:
            subscription.update(counters)

    def _load_counters(self, token_ids: Sequence[str]) -> dict[str, Counters]:
        """Return the user's counters for each of token_ids that is valid."""
        statement = (
            select(AccessToken.id, EventCounter.topic, EventCounter.event_count)
            .outerjoin(EventCounter, col(EventCounter.user_id) == AccessToken.user_id)
            .where(AccessToken.expires_at > self._context.adapters.clock.get_time())
        )
        counters_by_token: dict[str, Counters] = {}
        with self._context.open_session() as session:
            for start in range(0, len(token_ids), TOKEN_BATCH_SIZE):
                is_in_batch = col(AccessToken.id).in_(token_ids[start : start + TOKEN_BATCH_SIZE])
                for token_id, topic, event_count in session.exec(statement.where(is_in_batch)):
                    if token_id not in counters_by_token:
                        counters_by_token[token_id] = dict.fromkeys(EventTopic, 0)
                    if topic is not None:
                        counters_by_token[token_id][EventTopic(topic)] = event_count
        return counters_by_token
