"""FastAPI dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from diligo.auth.models import User
from diligo.auth.tokens import decode_token_id, get_token_user
from diligo.dependencies import ContextDep, SessionDep
from diligo.errors import UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_token_id(
    context: ContextDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "The Authorization header has no bearer token")
    return decode_token_id(context, credentials.credentials)


CurrentTokenId = Annotated[str, Depends(get_current_token_id)]


def get_current_user(token_id: CurrentTokenId, context: ContextDep, session: SessionDep) -> User:
    return get_token_user(session, context, token_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
