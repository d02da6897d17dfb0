"""The statement routes."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Path, Query, UploadFile

from diligo.auth.dependencies import CurrentUser
from diligo.auth.uploads import create_upload_route_class
from diligo.dependencies import ContextDep, SessionDep
from diligo.idempotency import IdempotencyKey
from diligo.schemas import Page
from diligo.statements import service
from diligo.statements.jobs import process_statement
from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.statements.schemas import (
    AccountSummary,
    StatementDetail,
    StatementRequest,
    StatementSummary,
    StatementUpdate,
)
from diligo.statements.uploads import MAX_UPLOAD_BYTES, queue_statement

router = APIRouter(prefix="/statements", tags=["statements"])
upload_router = APIRouter(route_class=create_upload_route_class(MAX_UPLOAD_BYTES))

StatementId = Annotated[str, Path(alias="statementId")]


@upload_router.post("/uploads", status_code=201)
def upload_statement(
    company_code: Annotated[str, Form(alias="companyCode", max_length=50)],
    files: list[UploadFile],
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
    idempotency_key: IdempotencyKey = None,
) -> StatementDetail:
    now = context.adapters.clock.get_time()
    statement = queue_statement(
        session, context.adapters.storage, user.id, company_code, files, idempotency_key, now
    )
    detail = service.describe_statement(session, statement)
    session.commit()
    # FastAPI would keep the temporary files open until the background task ends.
    for upload in files:
        upload.file.close()
    background_tasks.add_task(process_statement, context, statement.id)
    return detail


router.include_router(upload_router)


@router.get("/accounts")
def list_accounts(_user: CurrentUser) -> Page[AccountSummary]:
    return Page(items=[AccountSummary.model_validate(item) for item in ACCOUNTS.values()])


@router.post("", status_code=201)
def create_statement(
    request: StatementRequest,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    idempotency_key: IdempotencyKey = None,
) -> StatementDetail:
    now = context.adapters.clock.get_time()
    statement = service.create_manual_statement(session, user.id, request, idempotency_key, now)
    detail = service.describe_statement(session, statement)
    session.commit()
    return detail


@router.get("")
def list_statements(
    user: CurrentUser,
    session: SessionDep,
    company_code: Annotated[
        str | None, Query(alias="companyCode", pattern=r"^[!-~]{1,50}$")
    ] = None,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9a-f]{32}$")] = None,
) -> Page[StatementSummary]:
    return service.list_user_statements(session, user.id, company_code, cursor)


@router.get("/{statementId}")
def get_statement(
    statement_id: StatementId, user: CurrentUser, session: SessionDep
) -> StatementDetail:
    statement = service.get_user_statement(session, user.id, statement_id)
    return service.describe_statement(session, statement)


@router.put("/{statementId}")
def update_statement(
    statement_id: StatementId,
    request: StatementUpdate,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
) -> StatementDetail:
    statement = service.get_user_statement(session, user.id, statement_id, for_update=True)
    service.replace_content(session, statement, request, context.adapters.clock.get_time())
    detail = service.describe_statement(session, statement)
    session.commit()
    return detail


@router.delete("/{statementId}", status_code=204)
def delete_statement(
    statement_id: StatementId, user: CurrentUser, session: SessionDep, context: ContextDep
) -> None:
    statement = service.get_user_statement(session, user.id, statement_id, for_update=True)
    session.delete(statement)
    session.commit()
    for key in statement.file_keys:
        context.adapters.storage.delete_file(key)
