"""Signing in a user whose identifier is verified."""

from sqlmodel import Session

from diligo.auth.identifiers import Identifier
from diligo.auth.schemas import SignIn, UserPublic
from diligo.auth.tokens import issue_token
from diligo.auth.users import get_or_create_user
from diligo.context import Context
from diligo.schemas import Language


def sign_in_user(
    session: Session, context: Context, identifier: Identifier, language: Language
) -> SignIn:
    """Issue a token, creating the account at its first sign-in. The caller commits."""
    user = get_or_create_user(session, identifier, language, context.adapters.clock.get_time())
    return SignIn(
        access_token=issue_token(session, context, user.id), user=UserPublic.model_validate(user)
    )
