"""The catalogue, and the parameters that the routes about a company share."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path
from sqlmodel import Session

from diligo.auth.dependencies import CurrentUser, get_current_user
from diligo.companies import service
from diligo.companies.schemas import DimensionDescription
from diligo.dependencies import SessionDep
from diligo.schemas import Page

router = APIRouter(tags=["companies"], dependencies=[Depends(get_current_user)])


def open_snapshot_session(session: SessionDep, _user: CurrentUser) -> Session:
    """Begin the snapshot after authentication, which uses the same session."""
    service.begin_snapshot(session)
    return session


SnapshotSession = Annotated[Session, Depends(open_snapshot_session, scope="function")]
CreditCode = Annotated[str, Path(alias="creditCode")]


@router.get("/dimensions")
def list_dimensions() -> Page[DimensionDescription]:
    return Page(items=service.describe_catalogue())
