"""The analysis routes."""

from fastapi import APIRouter

from diligo.auth.dependencies import CurrentUser
from diligo.dependencies import SessionDep
from diligo.statements.analysis.schemas import Analysis
from diligo.statements.analysis.service import load_analysis, run_analysis
from diligo.statements.router import StatementId

router = APIRouter(prefix="/statements/{statementId}/analysis", tags=["statements"])


@router.post("")
def analyse_statement(
    statement_id: StatementId, user: CurrentUser, session: SessionDep
) -> Analysis:
    analysis = run_analysis(session, user.id, statement_id)
    session.commit()
    return analysis


@router.get("")
def get_analysis(statement_id: StatementId, user: CurrentUser, session: SessionDep) -> Analysis:
    return load_analysis(session, user.id, statement_id)
