"""What a user can do with reports. The caller commits."""

from datetime import datetime

from sqlmodel import Session

from diligo.adapters.storage import FileStorage
from diligo.auth.models import User
from diligo.auth.users import lock_user
from diligo.companies.catalogue import Tab
from diligo.companies.service import get_company
from diligo.errors import ConflictError, InvalidInputError, NotFoundError, RateLimitError
from diligo.idempotency import find_repeated_resource, hash_request
from diligo.reports.financial.snapshot import build_financial_snapshot
from diligo.reports.models import MAX_RETRY_COUNT, Report, StoredSnapshot
from diligo.reports.quota import DAILY_MAIL_LIMIT, reserve_report, try_reserve_mail
from diligo.reports.schemas import (
    FinancialSnapshot,
    MailState,
    ReportDetail,
    ReportKind,
    ReportRequest,
    ReportSnapshot,
    ReportState,
    ReportSummary,
)
from diligo.schemas import Page
from diligo.user_resources import find_user_resource, load_user_page

PAGE_SIZE = 50


def queue_report(
    session: Session, user: User, request: ReportRequest, idempotency_key: str | None, now: datetime
) -> Report:
    lock_user(session, user.id)
    request_hash = hash_request(request)
    if report := find_repeated_resource(session, Report, user.id, idempotency_key, request_hash):
        return report

    company = get_company(session, request.company_code)
    financial_snapshot = None
    if request.statement_id is not None:
        financial_snapshot = build_financial_snapshot(
            session, user.id, request.statement_id, company.credit_code, now
        )
    email_to = request.email_to or user.report_email or user.email
    if email_to is None:
        raise InvalidInputError("email_required", "emailTo is required: the account has no address")
    reserve_report(session, user.id, now)
    if user.report_email is None and user.email is None:
        user.report_email = email_to

    is_mail_allowed = try_reserve_mail(session, user.id, now)
    report = Report(
        user_id=user.id,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        kind=request.kind,
        company_code=company.credit_code,
        company_name=company.name,
        groups=[group for group in Tab if group in request.groups],
        language=request.language or user.language,
        state=ReportState.QUEUED,
        mail_state=MailState.PENDING if is_mail_allowed else MailState.FAILED,
        email_to=email_to,
        created_at=now,
        queued_at=now,
    )
    report.schedule_work(now)
    session.add(report)
    if financial_snapshot:
        report.period = financial_snapshot.analysis.period
        report.groups = []
        session.flush()
        content = financial_snapshot.model_dump_json()
        session.add(StoredSnapshot(report_id=report.id, content=content))
    return report


def list_user_reports(session: Session, user_id: str, cursor: str | None) -> Page[ReportSummary]:
    return load_user_page(session, Report, ReportSummary, user_id, cursor, PAGE_SIZE)


def get_user_report(
    session: Session, user_id: str, report_id: str, *, for_update: bool = False
) -> Report:
    report = find_user_resource(session, Report, user_id, report_id, for_update=for_update)
    if report is None:
        raise NotFoundError("report_not_found", "The user has no report with this reportId")
    return report


def describe_report(session: Session, report: Report) -> ReportDetail:
    detail = ReportDetail(**dict(ReportSummary.model_validate(report)), snapshot=None)
    stored_snapshot = session.get(StoredSnapshot, report.id) if report.file_key else None
    if stored_snapshot and report.kind == ReportKind.FINANCIAL:
        detail.financial_snapshot = FinancialSnapshot.model_validate_json(stored_snapshot.content)
    elif stored_snapshot:
        detail.snapshot = ReportSnapshot.model_validate_json(stored_snapshot.content)
    return detail


def read_report_file(storage: FileStorage, report: Report) -> bytes:
    try:
        return storage.read_file(require_file_key(report))
    except FileNotFoundError:
        raise NotFoundError("report_file_missing", "The report's file is not in storage") from None


def queue_resend(
    session: Session, user_id: str, report_id: str, email_to: str | None, now: datetime
) -> Report:
    lock_user(session, user_id)
    report = get_user_report(session, user_id, report_id, for_update=True)
    require_file_key(report)
    if report.mail_state == MailState.PENDING:
        raise ConflictError("mail_in_progress", "The previous e-mail is still being sent")
    if not try_reserve_mail(session, user_id, now):
        raise RateLimitError(
            "mail_limit_reached", f"The limit of {DAILY_MAIL_LIMIT} e-mails a day is reached"
        )
    report.email_to = email_to or report.email_to
    report.state = ReportState.READY
    report.mail_state = MailState.PENDING
    report.schedule_work(now)
    return report


def queue_retry(session: Session, user_id: str, report_id: str, now: datetime) -> Report:
    report = get_user_report(session, user_id, report_id, for_update=True)
    if report.state != ReportState.FAILED:
        raise ConflictError("report_not_failed", f"state is {report.state}, not failed")
    if report.retries_left == 0:
        raise ConflictError("retry_limit_reached", f"All {MAX_RETRY_COUNT} retries are used")
    report.retry_count += 1
    report.state = ReportState.QUEUED
    report.error = None
    report.queued_at = now
    report.schedule_work(now)
    return report


def require_file_key(report: Report) -> str:
    if report.file_key is None:
        raise ConflictError("report_not_ready", f"state is {report.state}, not ready")
    return report.file_key
