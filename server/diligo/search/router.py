"""Company search."""

from typing import Annotated

from fastapi import APIRouter, Query

from diligo.companies.router import SnapshotSession
from diligo.dependencies import ContextDep
from diligo.schemas import Page
from diligo.search import service
from diligo.search.query import MAX_QUERY_LENGTH, MIN_QUERY_LENGTH
from diligo.search.schemas import SearchResult

router = APIRouter(tags=["companies"])


@router.get("/companies")
def search_companies(
    query: Annotated[str, Query(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)],
    session: SnapshotSession,
    context: ContextDep,
    cursor: str | None = None,
) -> Page[SearchResult]:
    return service.search_companies(session, query, cursor, context.adapters.clock.get_time())
