"""The routes that add to the watch list in bulk and export it."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from diligo.adapters.clock import get_calendar_date
from diligo.adapters.isolated_runner import TaskLimits
from diligo.auth.dependencies import CurrentUser
from diligo.companies.router import SnapshotSession
from diligo.dependencies import ContextDep, SessionDep
from diligo.monitoring.batch.matching import match_pasted_list
from diligo.monitoring.batch.schemas import (
    BatchWatchRequest,
    BatchWatchResult,
    MatchRequest,
    MatchResult,
)
from diligo.monitoring.batch.watching import watch_credit_codes
from diligo.monitoring.export.review import MAX_PERIOD_DAYS, load_review
from diligo.monitoring.export.sheets import build_sheets
from diligo.monitoring.export.workbook import XLSX_MEDIA_TYPE, write_workbook
from diligo.schemas import Language

# Thousands of rows take seconds, which in this process would delay every other request.
EXPORT_LIMITS = TaskLimits(timeout_seconds=120, memory_bytes=2 * 1024**3)

router = APIRouter(prefix="/watches", tags=["monitoring"])


@router.post("/matches")
def match_companies(
    request: MatchRequest, user: CurrentUser, session: SessionDep, context: ContextDep
) -> MatchResult:
    return match_pasted_list(session, user.id, request.text, context.adapters.clock.get_time())


@router.post("/batch")
def create_watches(
    request: BatchWatchRequest, user: CurrentUser, session: SessionDep, context: ContextDep
) -> BatchWatchResult:
    now = context.adapters.clock.get_time()
    result = watch_credit_codes(session, user.id, request.company_codes, now)
    session.commit()
    return result


@router.get("/export", response_class=Response, responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}})
def export_watches(
    user: CurrentUser,
    session: SnapshotSession,
    context: ContextDep,
    days: Annotated[int, Query(ge=1, le=MAX_PERIOD_DAYS)] = 30,
    language: Language | None = None,
) -> Response:
    now = context.adapters.clock.get_time()
    review = load_review(session, user.id, days, now)
    # No connection is held while the file is written.
    session.close()
    sheets = build_sheets(review, language or user.language)
    content = context.adapters.isolated_runner.run_task(EXPORT_LIMITS, write_workbook, sheets)
    file_name = f"diligo-watch-list-{get_calendar_date(now)}.xlsx"
    return Response(
        content,
        media_type=XLSX_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
