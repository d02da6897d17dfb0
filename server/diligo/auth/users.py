"""Finding, creating and locking users."""

from sqlmodel import Session

from diligo.auth.models import User
from diligo.errors import UnauthorizedError


def lock_user(session: Session, user_id: str) -> User:
    """Lock the user's row until the transaction ends, which serializes per-user limits."""
    user = session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise UnauthorizedError("invalid_token", "The account was deleted")
    return user
