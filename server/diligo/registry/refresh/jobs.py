"""The worker's refresh jobs: one per source, so that a slow source delays no other."""

from collections.abc import Callable
from datetime import timedelta
from threading import Semaphore

import sqlalchemy as sa
from sqlmodel import col

from diligo.companies.models import Source
from diligo.context import Context
from diligo.registry.refresh.configuration import (
    ConfiguredSource,
    DirectorySource,
    FeedSource,
    load_sources,
)
from diligo.registry.refresh.models import RefreshRun
from diligo.registry.refresh.service import refresh_source
from diligo.registry.refresh.state import RefreshOptions
from diligo.settings import RefreshSettings

CHECK_INTERVALS = {DirectorySource: timedelta(seconds=5), FeedSource: timedelta(seconds=30)}
# For each kind of source. A refresh holds two database connections, which other jobs need too.
MAX_CONCURRENT_REFRESHES = 4
RUN_RETENTION = timedelta(days=180)

Job = Callable[[Context], object]


def create_refresh_jobs(settings: RefreshSettings) -> list[tuple[Job, timedelta]]:
    """Return each job with its interval. Raises CommandError if SOURCES_FILE is invalid."""
    if settings.sources_file is None:
        return []
    sources = load_sources(settings.sources_file)
    semaphores = {kind: Semaphore(MAX_CONCURRENT_REFRESHES) for kind in CHECK_INTERVALS}

    def create_job(source: ConfiguredSource) -> tuple[Job, timedelta]:
        def check_source(context: Context) -> None:
            with semaphores[type(source)]:
                refresh_source(context.engine, context.adapters.clock, source, RefreshOptions())

        return check_source, CHECK_INTERVALS[type(source)]

    def unschedule_removed_sources(context: Context) -> None:
        is_removed = col(Source.name).not_in([source.name for source in sources])
        with context.engine.begin() as connection:
            connection.execute(sa.update(Source).where(is_removed).values(overdue_at=None))

    return [*map(create_job, sources), (unschedule_removed_sources, timedelta(days=1))]


def delete_expired_refresh_runs(context: Context) -> None:
    oldest_time = context.adapters.clock.get_time() - RUN_RETENTION
    with context.engine.begin() as connection:
        connection.execute(sa.delete(RefreshRun).where(col(RefreshRun.started_at) < oldest_time))
