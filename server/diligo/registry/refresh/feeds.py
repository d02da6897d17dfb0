"""Refreshes a source from its HTTP feed."""

from pathlib import Path
from tempfile import TemporaryDirectory

import sqlalchemy as sa
from sqlmodel import col

from diligo.adapters.clock import get_calendar_date
from diligo.companies.models import CompanyCoverage, CompleteCoverage
from diligo.registry.options import REGISTRATION_DIMENSION, REPRESENTATIVE_DIMENSION
from diligo.registry.refresh.configuration import FeedSource
from diligo.registry.refresh.download import Download, download_feed
from diligo.registry.refresh.models import RefreshRun, RefreshStatus, SourceState
from diligo.registry.refresh.runs import import_source_file, record_run, refuse_superseded_file
from diligo.registry.refresh.state import LockedSource, compute_retry_delay


def refresh_feed(source: LockedSource, feed: FeedSource) -> list[RefreshRun]:
    state, now = source.state, source.clock.get_time()
    # due_at is further away than the interval after the operator has shortened the interval.
    if now < state.due_at <= now + feed.interval and not source.options.ignore_due_time:
        return []
    # Committed with the run's start, so that a killed run is retried with the same backoff.
    state.failure_count += 1
    state.due_at = now + min(compute_retry_delay(state.failure_count), feed.interval)
    with record_run(source) as run, TemporaryDirectory() as output_directory:
        if state.configuration_digest != (configuration_digest := feed.compute_digest()):
            _discard_validators(state)
            state.configuration_digest, state.modified_at = configuration_digest, None
        download = download_feed(feed, state.conditional_headers, Path(output_directory))
        if download is None or download.content_digest == state.content_digest:
            _confirm_coverage(source, run)
        else:
            _import_download(source, run, download)
        if download is not None:
            state.content_digest = download.content_digest
            state.conditional_headers = download.conditional_headers
    if run.status != RefreshStatus.FAILED:
        state.failure_count, state.due_at = 0, now + feed.interval
    source.commit()
    return [run]


def _import_download(source: LockedSource, run: RefreshRun, download: Download) -> None:
    now = source.clock.get_time()
    modified_at = min(download.modified_at or now, now)
    refuse_superseded_file(source, modified_at)
    # An interrupted import may apply some batches, after which no earlier download is current.
    _discard_validators(source.state)
    source.commit()
    summaries = import_source_file(source, run, download.path, modified_at)
    # A rejected row can hide a risk record for as long as the feed is unchanged.
    dimensions = [summary.dimension for summary in summaries if not summary.rejected_count]
    if REGISTRATION_DIMENSION in dimensions:
        dimensions.append(REPRESENTATIVE_DIMENSION)
    source.state.confirmable_dimensions = dimensions


def _discard_validators(state: SourceState) -> None:
    state.content_digest = state.confirmed_on = None
    state.conditional_headers = {}
    state.confirmable_dimensions = []


def _confirm_coverage(source: LockedSource, run: RefreshRun) -> None:
    """Advance to today the coverage that the last applied download gave.

    Records keep their dates, so that an unchanged list never overrules another source's update.
    """
    state, now = source.state, source.clock.get_time()
    today = get_calendar_date(now)
    if state.modified_at and state.confirmable_dimensions and state.confirmed_on != today:
        tables: list[type[CompanyCoverage | CompleteCoverage]] = [CompanyCoverage]
        if source.configuration.complete_list:
            tables.append(CompleteCoverage)
        for table in tables:
            source.session.exec(
                sa.update(table)
                .where(
                    col(table.source_id) == state.source_id,
                    col(table.dimension).in_(state.confirmable_dimensions),
                    col(table.as_of) >= get_calendar_date(state.modified_at),
                    col(table.as_of) < today,
                )
                .values(as_of=today)
            )
        state.confirmed_on = today
    state.refreshed_at = now
    run.status, run.as_of = RefreshStatus.UNCHANGED, state.confirmed_on
