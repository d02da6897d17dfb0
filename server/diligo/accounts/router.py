"""The signed-in user's account."""

from fastapi import APIRouter

from diligo.accounts.deletion import delete_user
from diligo.accounts.schemas import AccountUpdate
from diligo.auth.dependencies import CurrentUser
from diligo.auth.schemas import UserPublic
from diligo.auth.users import lock_user
from diligo.dependencies import ContextDep, SessionDep

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserPublic:
    return UserPublic.model_validate(user)


@router.patch("")
def update_account(body: AccountUpdate, user: CurrentUser, session: SessionDep) -> UserPublic:
    lock_user(session, user.id).sqlmodel_update(body.model_dump(exclude_unset=True))
    session.commit()
    return UserPublic.model_validate(user)


@router.delete("", status_code=204)
def delete_account(user: CurrentUser, session: SessionDep, context: ContextDep) -> None:
    delete_user(session, context, user)
