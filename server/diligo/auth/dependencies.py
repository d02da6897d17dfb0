"""FastAPI dependencies that identify the caller."""

import re
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from diligo.auth.models import User
from diligo.auth.tokens import decode_token_id, get_token_user
from diligo.dependencies import ContextDep, SessionDep
from diligo.errors import UnauthorizedError
from diligo.schemas import Language

LANGUAGE_PATTERN = re.compile(r"(?:^|,)\s*(en|zh)\b")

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


async def get_request_language(request: Request) -> Language:
    """Return the first supported language of Accept-Language, which lists them by preference."""
    match = LANGUAGE_PATTERN.search(request.headers.get("accept-language", "").lower())
    return "zh" if match and match[1] == "zh" else "en"


RequestLanguage = Annotated[Language, Depends(get_request_language)]
