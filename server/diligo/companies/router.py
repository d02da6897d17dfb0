"""The catalogue, company profiles and records."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path
from sqlmodel import Session

from diligo.auth.dependencies import CurrentUser, get_current_user
from diligo.companies import records, service
from diligo.companies.catalogue import get_visible_dimensions
from diligo.companies.schemas import CompanyProfile, DimensionDescription, Record
from diligo.dependencies import ContextDep, SessionDep
from diligo.schemas import Page

router = APIRouter(tags=["companies"], dependencies=[Depends(get_current_user)])


def open_snapshot_session(session: SessionDep, _user: CurrentUser) -> Session:
    """Begin the snapshot after authentication, which uses the same session."""
    service.begin_snapshot(session)
    return session


SnapshotSession = Annotated[Session, Depends(open_snapshot_session, scope="function")]
CreditCode = Annotated[str, Path(alias="creditCode")]
ItemId = Annotated[str, Path(alias="itemId", pattern=r"^[\x21-\x7e]+$")]


@router.get("/dimensions")
def list_dimensions() -> Page[DimensionDescription]:
    return Page(items=list(map(service.describe_dimension, get_visible_dimensions().values())))


@router.get("/companies/{creditCode}")
def get_company(
    credit_code: CreditCode, session: SnapshotSession, context: ContextDep
) -> CompanyProfile:
    company = service.get_company(session, credit_code)
    return service.get_profile(session, company, context.adapters.clock.get_time())


@router.get("/companies/{creditCode}/dimensions/{dimension}")
def list_records(
    credit_code: CreditCode, dimension: str, session: SnapshotSession, cursor: str | None = None
) -> Page[Record]:
    company = service.get_company(session, credit_code)
    return records.list_records(session, company.id, service.get_dimension(dimension), cursor)


@router.get("/companies/{creditCode}/dimensions/{dimension}/{itemId}")
def get_record(
    credit_code: CreditCode, dimension: str, item_id: ItemId, session: SnapshotSession
) -> Record:
    company = service.get_company(session, credit_code)
    return records.get_record(session, company.id, service.get_dimension(dimension), item_id)
