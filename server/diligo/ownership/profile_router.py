"""Company profiles and their records, stored and derived."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path

from diligo.auth.dependencies import get_current_user
from diligo.companies import records, service
from diligo.companies.router import CreditCode, SnapshotSession
from diligo.companies.schemas import Record
from diligo.dependencies import ContextDep
from diligo.ownership.dimensions import service as derived_dimensions
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.profiles import CompanyProfile, build_profile
from diligo.schemas import Page

router = APIRouter(tags=["companies"], dependencies=[Depends(get_current_user)])

ItemId = Annotated[str, Path(alias="itemId", pattern=r"^[\x21-\x7e]+$")]


@router.get("/companies/{creditCode}")
def get_company(
    credit_code: CreditCode, session: SnapshotSession, context: ContextDep
) -> CompanyProfile:
    company = service.get_company(session, credit_code)
    return build_profile(session, company, context.adapters.clock.get_time())


@router.get("/companies/{creditCode}/dimensions/{dimension}")
def list_records(
    credit_code: CreditCode,
    dimension: str,
    session: SnapshotSession,
    context: ContextDep,
    cursor: str | None = None,
) -> Page[Record]:
    company = service.get_company(session, credit_code)
    if dimension in derived_dimensions.DERIVERS:
        relations = Relations(session, company, context.adapters.clock.get_time())
        return derived_dimensions.list_records(relations, dimension, cursor)
    return records.list_records(session, company.id, service.get_dimension(dimension), cursor)


@router.get("/companies/{creditCode}/dimensions/{dimension}/{itemId}")
def get_record(
    credit_code: CreditCode,
    dimension: str,
    item_id: ItemId,
    session: SnapshotSession,
    context: ContextDep,
) -> Record:
    company = service.get_company(session, credit_code)
    if dimension in derived_dimensions.DERIVERS:
        relations = Relations(session, company, context.adapters.clock.get_time())
        return derived_dimensions.get_record(relations, dimension, item_id)
    return records.get_record(session, company.id, service.get_dimension(dimension), item_id)
