"""The entry point of a refresh, for the worker and the command."""

import sqlalchemy as sa

from diligo.adapters.clock import Clock
from diligo.registry.refresh.configuration import ConfiguredSource, FeedSource
from diligo.registry.refresh.directories import refresh_directory
from diligo.registry.refresh.feeds import refresh_feed
from diligo.registry.refresh.models import RefreshRun
from diligo.registry.refresh.state import RefreshOptions, lock_source


def refresh_source(
    engine: sa.Engine, clock: Clock, configuration: ConfiguredSource, options: RefreshOptions
) -> list[RefreshRun] | None:
    """Return the finished runs, or None if another process is refreshing the source."""
    with lock_source(engine, clock, configuration, options) as source:
        if source is None:
            return None
        if isinstance(configuration, FeedSource):
            return refresh_feed(source, configuration)
        return refresh_directory(source, configuration)
