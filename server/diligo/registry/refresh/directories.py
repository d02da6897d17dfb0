"""Refreshes a source from the files in its directory, which is only read."""

import hashlib
import os
import re
import shutil
import time
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from sqlmodel import col, select

from diligo.registry.fingerprints import compute_hash
from diligo.registry.refresh.configuration import DirectorySource
from diligo.registry.refresh.models import RefreshRun, RefreshStatus, SourceFile
from diligo.registry.refresh.runs import import_source_file, record_run, refuse_superseded_file
from diligo.registry.refresh.state import LockedSource, compute_retry_delay

# Hidden files, editors' lock files, Windows metadata and unfinished transfers.
TEMPORARY_NAME_PATTERN = re.compile(
    r"^[.~]|~$|^(thumbs\.db|desktop\.ini)$"
    r"|\.(tmp|temp|part|partial|filepart|crdownload|download|uploading|swp|lock)$",
    re.IGNORECASE,
)


class FileVersion(NamedTuple):
    """Sorts by modification time."""

    modified_nanoseconds: int
    path: Path
    size: int
    # Unlike the modification time, this is not preserved by a copy.
    changed_seconds: float

    @property
    def name(self) -> str:
        """The file's name as valid Unicode, which a name written in GB18030 is not."""
        return os.fsencode(self.path.name).decode(errors="replace")

    @property
    def signature(self) -> str:
        return compute_hash(os.fsencode(self.path.name).hex(), self.size, self.modified_nanoseconds)


def refresh_directory(source: LockedSource, configuration: DirectorySource) -> list[RefreshRun]:
    """Import each new file, oldest first."""
    try:
        versions = _list_finished_files(configuration)
    except OSError as error:
        return _record_listing_error(source, error)
    source.state.failure_count, source.state.due_at = 0, source.state.refreshed_at
    query = select(SourceFile).where(
        SourceFile.source_id == source.row.id,
        col(SourceFile.signature).in_([version.signature for version in versions]),
    )
    rows = {row.signature: row for row in source.session.exec(query)}
    runs = []
    for version in versions:
        row = rows.get(version.signature)
        if row is None or _is_retry_due(source, row):
            runs.append(_import_version(source, version, row))
    source.commit()
    return runs


def _read_version(path: Path) -> FileVersion:
    status = path.stat()
    return FileVersion(status.st_mtime_ns, path, status.st_size, status.st_ctime)


def _list_finished_files(configuration: DirectorySource) -> list[FileVersion]:
    versions = []
    for path in configuration.directory.iterdir():
        with suppress(FileNotFoundError):
            if not TEMPORARY_NAME_PATTERN.search(path.name) and path.is_file():
                versions.append(_read_version(path))
    # File times come from the system clock, not from the Clock adapter.
    latest_change_seconds = time.time() - configuration.quiet_period_seconds
    return sorted(item for item in versions if item.changed_seconds <= latest_change_seconds)


def _record_listing_error(source: LockedSource, error: OSError) -> list[RefreshRun]:
    state, now = source.state, source.clock.get_time()
    if now < state.due_at and not source.options.ignore_due_time:
        return []
    state.failure_count += 1
    state.due_at = now + compute_retry_delay(state.failure_count)
    with record_run(source) as run:
        run.status, run.error = RefreshStatus.FAILED, f"the directory is unreadable: {error}"
    source.commit()
    return [run]


def _is_retry_due(source: LockedSource, row: SourceFile) -> bool:
    if row.retry_at is None:
        return row.status == RefreshStatus.REFUSED and source.options.retry_refused
    return source.options.ignore_due_time or row.retry_at <= source.clock.get_time()


def _import_version(
    source: LockedSource, version: FileVersion, row: SourceFile | None
) -> RefreshRun:
    now = source.clock.get_time()
    row = row or SourceFile(
        source_id=source.row.id, signature=version.signature, status=RefreshStatus.RUNNING
    )
    # Committed with the run's start, so that a killed run is retried with the same backoff.
    row.attempt_count += 1
    row.retry_at = now + compute_retry_delay(row.attempt_count)
    source.session.add(row)
    with record_run(source, version.name) as run, TemporaryDirectory() as output_directory:
        path = _copy_file(version, Path(output_directory))
        with path.open("rb") as file:
            content_digest = hashlib.file_digest(file, "sha256").hexdigest()
        row.version_digest = compute_hash(content_digest, version.modified_nanoseconds)
        if _is_applied(source, row.version_digest):
            run.status = RefreshStatus.UNCHANGED
        else:
            modified_seconds = min(version.modified_nanoseconds // 10**9, now.timestamp())
            modified_at = datetime.fromtimestamp(modified_seconds, UTC)
            if source.configuration.snapshot:
                refuse_superseded_file(source, modified_at)
            import_source_file(source, run, path, modified_at)
    row.status = run.status
    if run.status != RefreshStatus.FAILED:
        row.retry_at = None
    source.commit()
    return run


def _copy_file(version: FileVersion, output_directory: Path) -> Path:
    """Return a private copy, so that a later write to the original cannot reach the import."""
    path = shutil.copyfile(version.path, output_directory / version.name)
    if _read_version(version.path) != version:
        raise OSError("the file changed after its quiet period")
    return path


def _is_applied(source: LockedSource, version_digest: str) -> bool:
    query = select(SourceFile).filter_by(
        source_id=source.row.id, version_digest=version_digest, status=RefreshStatus.APPLIED
    )
    is_applied = source.session.exec(query).first() is not None
    # No transaction stays open during the import.
    source.commit()
    return is_applied
