"""Company search."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query
from pydantic import Field

from diligo.auth.dependencies import get_current_user
from diligo.companies.router import SnapshotSession
from diligo.dependencies import ContextDep
from diligo.search import service
from diligo.search.filters import SearchFilters, get_filter_options
from diligo.search.query import MAX_QUERY_LENGTH, MIN_QUERY_LENGTH
from diligo.search.schemas import FilterOptions, SearchPage

router = APIRouter(tags=["companies"], dependencies=[Depends(get_current_user)])


class SearchParameters(SearchFilters):
    query: str = Field(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)
    cursor: str | None = None


@router.get("/companies")
def search_companies(
    parameters: Annotated[SearchParameters, Query()], session: SnapshotSession, context: ContextDep
) -> SearchPage:
    now = context.adapters.clock.get_time()
    return service.search_companies(session, parameters.query, parameters, parameters.cursor, now)


@router.get("/search/filters")
def get_search_filters() -> FilterOptions:
    return get_filter_options()
