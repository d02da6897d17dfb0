"""The neighborhood of a company, with which the app expands a node of the graph."""

from fastapi import APIRouter, Depends

from diligo.auth.dependencies import get_current_user
from diligo.companies.router import CreditCode, SnapshotSession
from diligo.companies.service import get_company
from diligo.dependencies import ContextDep
from diligo.ownership import neighborhood
from diligo.ownership.schemas import Neighborhood

router = APIRouter(tags=["ownership"], dependencies=[Depends(get_current_user)])


@router.get("/companies/{creditCode}/neighborhood")
def get_neighborhood(
    credit_code: CreditCode, session: SnapshotSession, context: ContextDep
) -> Neighborhood:
    company = get_company(session, credit_code)
    return neighborhood.get_neighborhood(session, company, context.adapters.clock.get_time())
