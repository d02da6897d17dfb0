"""Finding, creating and locking users."""

from datetime import datetime

from sqlmodel import Session, select

from diligo.auth.identifiers import Identifier
from diligo.auth.models import User
from diligo.errors import UnauthorizedError
from diligo.schemas import Language


def find_user(session: Session, identifier: Identifier) -> User | None:
    column = User.email if identifier.kind == "email" else User.phone
    return session.exec(select(User).where(column == identifier.value)).first()


def get_or_create_user(
    session: Session, identifier: Identifier, language: Language, now: datetime
) -> User:
    """The caller holds the lock of the identifier's challenge, or is its only writer."""
    user = find_user(session, identifier)
    if user is None:
        email = identifier.value if identifier.kind == "email" else None
        phone = identifier.value if identifier.kind == "phone" else None
        user = User(email=email, phone=phone, report_email=email, language=language, created_at=now)
        session.add(user)
        session.flush()
    return user


def lock_user(session: Session, user_id: str) -> User:
    """Lock the user's row until the transaction ends, which serializes per-user limits."""
    user = session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise UnauthorizedError("invalid_token", "The account was deleted")
    return user
