"""A report's first step: take the snapshot, render it and store the file."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from diligo.context import Context
from diligo.jobs import claim_job, log_job_error
from diligo.reports.analysis.comparison import Baseline
from diligo.reports.announcements import announce_slow_report
from diligo.reports.models import Report, StoredBaseline, StoredSnapshot
from diligo.reports.rendering import render_report_pdf
from diligo.reports.schemas import ReportKind, ReportSnapshot, ReportState
from diligo.reports.snapshot import build_baseline, build_snapshot
from diligo.user_jobs import ExhaustedLeasesError, attempt_job, finish_job

FILE_KEY_PREFIX = "reports"
LEASE_DURATION = timedelta(seconds=30)

IS_UNFINISHED = col(Report.state).in_([ReportState.QUEUED, ReportState.GENERATING])


def generate_next_report(context: Context, *conditions: ColumnElement[bool]) -> bool:
    """Generate one claimable report that meets conditions. Return False if there is none."""
    with context.open_session() as session:
        report = claim_job(session, context, Report, LEASE_DURATION, IS_UNFINISHED, *conditions)
        if report is None:
            return False
        report.state = ReportState.GENERATING
        session.commit()
    attempt_job(context, report, report.queued_at, _generate_report, _record_failure)
    return True


class NewSnapshot(NamedTuple):
    """A full report's snapshot, which is stored when the report becomes ready."""

    snapshot: ReportSnapshot
    content: str
    baseline: Baseline


def _generate_report(context: Context, report: Report) -> None:
    adapters = context.adapters
    new_snapshot = None
    with context.open_session() as session:
        if report.kind == ReportKind.FULL:
            new_snapshot = _take_snapshot(session, report, adapters.clock.get_time())
            snapshot_json = new_snapshot.content
        else:
            snapshot_json = session.get_one(StoredSnapshot, report.id).content
    content = adapters.process_pool.run_task(
        render_report_pdf, snapshot_json, report.language, report.id, report.kind
    )
    # The token keeps a process whose lease has expired from overwriting its successor's file.
    file_key = f"{FILE_KEY_PREFIX}/{report.id}-{report.lease_token}.pdf"
    adapters.storage.write_file(file_key, content)
    if not _record_success(context, report, new_snapshot, file_key):
        _delete_unreferenced_file(context, file_key)


def _take_snapshot(session: Session, report: Report, now: datetime) -> NewSnapshot:
    previous_baseline = _find_previous_baseline(session, report)
    snapshot = build_snapshot(session, report.company_code, report.groups, now, previous_baseline)
    baseline = build_baseline(session, report.id, snapshot)
    return NewSnapshot(snapshot, snapshot.model_dump_json(), baseline)


def _find_previous_baseline(session: Session, report: Report) -> Baseline | None:
    content = session.exec(
        select(StoredBaseline.content)
        .join(Report)
        .where(Report.user_id == report.user_id, Report.company_code == report.company_code)
        .order_by(col(StoredBaseline.id).desc())
        .limit(1)
    ).first()
    return Baseline.model_validate_json(content) if content else None


def _record_success(
    context: Context, claimed_report: Report, new_snapshot: NewSnapshot | None, file_key: str
) -> bool:
    def store_result(session: Session, report: Report) -> None:
        now = context.adapters.clock.get_time()
        report.state = ReportState.READY
        report.file_key = file_key
        report.ready_at = now
        report.schedule_work(now)
        if new_snapshot:
            snapshot, snapshot_json, baseline = new_snapshot
            report.company_name = snapshot.company.name
            report.risk_score = snapshot.known_score
            report.risk_level = snapshot.risk.level
            session.add(StoredSnapshot(report_id=report.id, content=snapshot_json))
            session.add(StoredBaseline(report_id=report.id, content=baseline.model_dump_json()))
        announce_slow_report(session, report, now)

    return finish_job(context, claimed_report, store_result)


def _delete_unreferenced_file(context: Context, file_key: str) -> None:
    """The file is referenced if the result was committed and only the reply was lost."""
    with context.open_session() as session:
        report_id = session.exec(select(Report.id).where(Report.file_key == file_key)).first()
    if report_id is None:
        context.adapters.storage.delete_file(file_key)


def _record_failure(context: Context, claimed_report: Report, error: Exception) -> None:
    def store_failure(session: Session, report: Report) -> None:
        report.state = ReportState.FAILED
        report.error = _describe_error(error)
        announce_slow_report(session, report, context.adapters.clock.get_time())

    log_job_error(claimed_report, error)
    finish_job(context, claimed_report, store_failure)


def _describe_error(error: Exception) -> str:
    if isinstance(error, ExhaustedLeasesError):
        return str(error)
    return f"Generation raised {type(error).__name__}"
