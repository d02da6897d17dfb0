"""Persons, and connections between companies."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from diligo.auth.dependencies import get_current_user
from diligo.companies.models import MAX_NAME_LENGTH
from diligo.companies.router import CreditCode, SnapshotSession
from diligo.companies.service import get_company
from diligo.dependencies import ContextDep
from diligo.ownership import connections, persons
from diligo.ownership.schemas import Connection, Person

router = APIRouter(tags=["companies"], dependencies=[Depends(get_current_user)])


@router.get("/companies/{creditCode}/person")
def get_person(
    credit_code: CreditCode,
    name: Annotated[str, Query(min_length=1, max_length=MAX_NAME_LENGTH)],
    session: SnapshotSession,
    context: ContextDep,
) -> Person:
    company = get_company(session, credit_code)
    return persons.get_person(session, company, name, context.adapters.clock.get_time())


@router.get("/companies/{creditCode}/connections/{otherCreditCode}")
def find_connection(
    credit_code: CreditCode,
    other_credit_code: Annotated[str, Path(alias="otherCreditCode")],
    session: SnapshotSession,
    context: ContextDep,
) -> Connection:
    return connections.find_connection(
        session,
        get_company(session, credit_code),
        get_company(session, other_credit_code),
        context.adapters.clock.get_time(),
    )
