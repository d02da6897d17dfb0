"""What a user can do with statements. The caller commits."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import Session, col, delete, select

from diligo.auth.users import lock_user
from diligo.companies.service import get_company
from diligo.errors import ConflictError, InvalidInputError, NotFoundError
from diligo.idempotency import find_repeated_resource, hash_request
from diligo.schemas import Page
from diligo.statements.models import LineItem, RecognizedLineItem, Statement
from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.statements.schemas import (
    LineItemDetail,
    LineItemRequest,
    StatementContent,
    StatementDetail,
    StatementRequest,
    StatementSource,
    StatementState,
    StatementSummary,
)
from diligo.user_resources import find_user_resource, load_user_page

PAGE_SIZE = 50
UNFINISHED_STATES = (StatementState.UPLOADED, StatementState.RECOGNISING)


def create_manual_statement(
    session: Session,
    user_id: str,
    request: StatementRequest,
    idempotency_key: str | None,
    now: datetime,
) -> Statement:
    lock_user(session, user_id)
    request_hash = hash_request(request)
    repeated = find_repeated_resource(session, Statement, user_id, idempotency_key, request_hash)
    if repeated is not None:
        return repeated
    statement = add_statement(
        session, user_id, request.company_code, idempotency_key, request_hash, now
    )
    replace_content(session, statement, request, now)
    return statement


def add_statement(
    session: Session,
    user_id: str,
    company_code: str,
    idempotency_key: str | None,
    request_hash: str,
    now: datetime,
) -> Statement:
    """Add an empty manual statement to session."""
    company = get_company(session, company_code)
    statement = Statement(
        user_id=user_id,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        company_code=company.credit_code,
        company_name=company.name,
        source=StatementSource.MANUAL,
        state=StatementState.REVIEW,
        created_at=now,
        updated_at=now,
    )
    session.add(statement)
    return statement


def list_user_statements(
    session: Session, user_id: str, company_code: str | None, cursor: str | None
) -> Page[StatementSummary]:
    conditions = [] if company_code is None else [col(Statement.company_code) == company_code]
    return load_user_page(
        session, Statement, StatementSummary, user_id, cursor, PAGE_SIZE, *conditions
    )


def get_user_statement(
    session: Session, user_id: str, statement_id: str, *, for_update: bool = False
) -> Statement:
    statement = find_user_resource(session, Statement, user_id, statement_id, for_update=for_update)
    if statement is None:
        raise NotFoundError(
            "statement_not_found", "The user has no statement with this statementId"
        )
    return statement


def load_line_items(session: Session, statement_id: str) -> Sequence[LineItem]:
    query = select(LineItem).where(LineItem.statement_id == statement_id)
    return session.exec(query.order_by(col(LineItem.position))).all()


def describe_statement(session: Session, statement: Statement) -> StatementDetail:
    items = [LineItemDetail.model_validate(item) for item in load_line_items(session, statement.id)]
    return StatementDetail(**dict(StatementSummary.model_validate(statement)), line_items=items)


def replace_content(
    session: Session, statement: Statement, content: StatementContent, now: datetime
) -> None:
    """Save content and return statement to review. Requires the lock on statement's row."""
    if statement.state in UNFINISHED_STATES:
        raise ConflictError("recognition_in_progress", f"state is {statement.state}")
    query = select(RecognizedLineItem).where(RecognizedLineItem.statement_id == statement.id)
    recognized_items = {item.code: item for item in session.exec(query)}
    session.exec(delete(LineItem).where(col(LineItem.statement_id) == statement.id))
    for position, request in enumerate(content.line_items):
        item = _build_line_item(statement.id, request, recognized_items.get(request.code))
        item.position = position
        session.add(item)
    statement.period = content.period
    statement.is_unit_assumed &= content.unit == statement.unit
    statement.unit = content.unit
    statement.currency = content.currency
    statement.state = StatementState.REVIEW
    statement.error_code = statement.error_detail = None
    statement.updated_at = now


def _build_line_item(
    statement_id: str, request: LineItemRequest, recognized_item: RecognizedLineItem | None
) -> LineItem:
    """A recognized code keeps its confidence, also after it was removed and added again."""
    if recognized_item is not None:
        item = LineItem(**recognized_item.model_dump())
    elif account := ACCOUNTS.get(request.code):
        item = LineItem(
            statement_id=statement_id, code=request.code, label=account.label["zh"], value=None
        )
    else:
        raise InvalidInputError("unknown_account", f"No account has the code {request.code!r}")
    item.edited = (item.value, item.prior_value) != (request.value, request.prior_value)
    item.value = request.value
    item.prior_value = request.prior_value
    item.confirmed = request.confirmed
    return item
