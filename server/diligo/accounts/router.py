"""The signed-in user's account."""

from fastapi import APIRouter

from diligo.accounts.schemas import AccountUpdate
from diligo.auth.dependencies import CurrentUser
from diligo.auth.schemas import UserPublic
from diligo.dependencies import SessionDep

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserPublic:
    return UserPublic.model_validate(user)


@router.patch("")
def update_account(body: AccountUpdate, user: CurrentUser, session: SessionDep) -> UserPublic:
    user.sqlmodel_update(body.model_dump(exclude_unset=True))
    session.commit()
    return UserPublic.model_validate(user)
