"""Recognizes a repeat of an applied run, which needs neither parsing nor writes."""

import hashlib
from collections.abc import Iterable
from pathlib import Path

import sqlalchemy as sa
from sqlmodel import col

from diligo.registry.fingerprints import compute_hash
from diligo.registry.models import ImportRun, RunStatus
from diligo.registry.options import ImportOptions
from diligo.registry.runs import Run
from diligo.registry.summary import ImportSummary, Outcome


def compute_input_digest(paths: Iterable[Path], options: ImportOptions) -> str:
    file_digests = []
    for path in filter(None, [*paths, options.mapping_path]):
        with path.open("rb") as file:
            file_digests.append(hashlib.file_digest(file, "sha256").hexdigest())
    return compute_hash(*file_digests, options.snapshot, options.complete_list)


def count_repeated_rows(connection: sa.Connection, run: Run, summary: ImportSummary) -> int:
    """Return the row count of an identical run whose result still stands, or else 0."""
    rule = run.dimension.resolution
    # A resolution date can have come since the earlier run.
    if summary.input_digest is None or run.is_continued or (rule and rule.date_field):
        return 0
    earlier_run = connection.execute(
        sa.select(ImportRun)
        .filter_by(source_id=run.source_id, dimension=run.dimension.key, as_of=run.as_of)
        .filter_by(input_digest=summary.input_digest, status=RunStatus.APPLIED)
        .order_by(col(ImportRun.id).desc())
    ).first()
    if earlier_run is None or any(
        earlier_run.counts[key]
        for key in (Outcome.REJECTED, Outcome.PENDING, Outcome.OUTDATED, Outcome.SKIPPED)
    ):
        return 0
    count_keys = ["changed", "removed", "attached", "continued"]
    if run.is_snapshot or run.dimension.is_whole_list:
        count_keys += ["added", "unchanged", "pending"]
    later_runs = connection.execute(
        sa.select(ImportRun).where(col(ImportRun.id) > earlier_run.id, col(ImportRun.id) != run.id)
    ).all()
    is_superseded = any(
        later_run.status == RunStatus.FAILED or any(map(later_run.counts.get, count_keys))
        for later_run in later_runs
    )
    return 0 if is_superseded else int(earlier_run.counts["rows"])
