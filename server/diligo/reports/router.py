"""The report routes."""

from typing import Annotated, Literal

from fastapi import APIRouter, BackgroundTasks, Path, Query, Response

from diligo.auth.dependencies import CurrentUser
from diligo.dependencies import ContextDep, SessionDep, TodayDep
from diligo.idempotency import IdempotencyKey
from diligo.reports import service
from diligo.reports.delivery import PDF_MEDIA_TYPE
from diligo.reports.jobs import process_report
from diligo.reports.quota import get_quota
from diligo.reports.schemas import (
    ReportDetail,
    ReportQuota,
    ReportRequest,
    ReportSummary,
    ResendRequest,
)
from diligo.reports.word_file import WORD_MEDIA_TYPE, load_word_file, to_word_path
from diligo.schemas import Page

router = APIRouter(prefix="/reports", tags=["reports"])

ReportId = Annotated[str, Path(alias="reportId")]


@router.post("", status_code=201)
def create_report(
    request: ReportRequest,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
    idempotency_key: IdempotencyKey = None,
) -> ReportSummary:
    now = context.adapters.clock.get_time()
    report = service.queue_report(session, user, request, idempotency_key, now)
    session.commit()
    background_tasks.add_task(process_report, context, report.id)
    return ReportSummary.model_validate(report)


@router.get("")
def list_reports(
    user: CurrentUser,
    session: SessionDep,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9a-f]{32}$")] = None,
) -> Page[ReportSummary]:
    return service.list_user_reports(session, user.id, cursor)


@router.get("/quota")
def get_report_quota(user: CurrentUser, session: SessionDep, today: TodayDep) -> ReportQuota:
    return get_quota(session, user.id, today)


@router.get("/{reportId}")
def get_report(report_id: ReportId, user: CurrentUser, session: SessionDep) -> ReportDetail:
    return service.describe_report(session, service.get_user_report(session, user.id, report_id))


@router.get(
    "/{reportId}/file",
    response_class=Response,
    responses={200: {"content": {PDF_MEDIA_TYPE: {}, WORD_MEDIA_TYPE: {}}}},
)
def download_report(
    report_id: ReportId,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    file_format: Annotated[Literal["pdf", "docx"], Query(alias="format")] = "pdf",
) -> Response:
    report = service.get_user_report(session, user.id, report_id)
    if file_format == "docx":
        content = load_word_file(session, context.adapters, report)
        media_type, file_name = WORD_MEDIA_TYPE, to_word_path(report.file_name)
    else:
        content = service.read_report_file(context.adapters.storage, report)
        media_type, file_name = PDF_MEDIA_TYPE, report.file_name
    return Response(
        content,
        media_type=media_type,
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )


@router.post("/{reportId}/resend")
def resend_report(
    report_id: ReportId,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
    request: ResendRequest | None = None,
) -> ReportSummary:
    email_to = request.email_to if request else None
    now = context.adapters.clock.get_time()
    report = service.queue_resend(session, user.id, report_id, email_to, now)
    session.commit()
    background_tasks.add_task(process_report, context, report.id)
    return ReportSummary.model_validate(report)


@router.post("/{reportId}/retry")
def retry_report(
    report_id: ReportId,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
) -> ReportSummary:
    report = service.queue_retry(session, user.id, report_id, context.adapters.clock.get_time())
    session.commit()
    background_tasks.add_task(process_report, context, report.id)
    return ReportSummary.model_validate(report)


@router.delete("/{reportId}", status_code=204)
def delete_report(
    report_id: ReportId, user: CurrentUser, session: SessionDep, context: ContextDep
) -> None:
    report = service.get_user_report(session, user.id, report_id, for_update=True)
    session.delete(report)
    session.commit()
    if report.file_key is not None:
        context.adapters.storage.delete_file(report.file_key)
        context.adapters.storage.delete_file(to_word_path(report.file_key))
