"""Staff sign-in, its rate limits, and the sessions that it creates."""

import secrets
from datetime import timedelta

from argon2.exceptions import VerifyMismatchError
from sqlalchemy import case
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, delete, select, update

from diligo.admin.accounts import find_account, normalize_username, password_hasher
from diligo.admin.models import StaffAccount, StaffSession, StaffSignInCounter
from diligo.auth.hashing import compute_hmac
from diligo.auth.limits import get_client_network
from diligo.context import Context
from diligo.errors import RateLimitError, UnauthorizedError

SESSION_LIFETIME = timedelta(hours=12)
ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_CLIENT = 20
# Below the limit per username, so that one client cannot lock an account for everybody.
MAX_ATTEMPTS_PER_CLIENT_AND_USERNAME = 5
MAX_ATTEMPTS_PER_USERNAME = 30


def sign_in(session: Session, context: Context, username: str, password: str, host: str) -> str:
    """Return a new session's token, or raise RateLimitError or UnauthorizedError. Commits."""
    username, network = normalize_username(username), get_client_network(host)
    limits = {
        compute_hmac(context.settings, f"staff-attempts:{subject}"): limit
        for subject, limit in (
            (f"client:{network}", MAX_ATTEMPTS_PER_CLIENT),
            (f"pair:{network}:{username}", MAX_ATTEMPTS_PER_CLIENT_AND_USERNAME),
            (f"username:{username}", MAX_ATTEMPTS_PER_USERNAME),
        )
    }
    # Charged before the verification, so that concurrent attempts cannot exceed a limit.
    for subject_hash, limit in limits.items():
        _charge_attempt(session, context, subject_hash, limit)

    # The row lock orders this sign-in and a concurrent password reset.
    account = find_account(session, username)
    if not _verify_password(account, password) or account is None or not account.is_enabled:
        raise UnauthorizedError("invalid_credentials", "The username or password is wrong")
    token = secrets.token_urlsafe(32)
    session.add(
        StaffSession(
            token_hash=_hash_token(context, token),
            account_id=account.id,
            expires_at=context.adapters.clock.get_time() + SESSION_LIFETIME,
        )
    )
    session.exec(
        update(StaffSignInCounter)
        .where(col(StaffSignInCounter.subject_hash).in_(limits))
        .values(attempt_count=StaffSignInCounter.attempt_count - 1)
    )
    session.commit()
    return token


def sign_out(session: Session, context: Context, token: str) -> None:
    token_hash = _hash_token(context, token)
    session.exec(delete(StaffSession).where(col(StaffSession.token_hash) == token_hash))
    session.commit()


def find_session_account(session: Session, context: Context, token: str) -> StaffAccount | None:
    return session.exec(
        select(StaffAccount)
        .join(StaffSession)
        .where(
            StaffSession.token_hash == _hash_token(context, token),
            StaffSession.expires_at > context.adapters.clock.get_time(),
            col(StaffAccount.is_enabled),
        )
    ).first()


def delete_expired_staff_sessions(context: Context) -> None:
    now = context.adapters.clock.get_time()
    for model in (StaffSession, StaffSignInCounter):
        with context.engine.begin() as connection:
            connection.execute(delete(model).where(col(model.expires_at) <= now))


def _charge_attempt(session: Session, context: Context, subject_hash: str, limit: int) -> None:
    now = context.adapters.clock.get_time()
    counter, expires_at = StaffSignInCounter, now + ATTEMPT_WINDOW
    new_row = insert(counter).values(
        subject_hash=subject_hash, attempt_count=1, expires_at=expires_at
    )
    is_current = col(counter.expires_at) > now
    # MySQL assigns in order, so attempt_count must precede expires_at.
    assignments = [
        ("attempt_count", case((is_current, col(counter.attempt_count) + 1), else_=1)),
        ("expires_at", case((is_current, counter.expires_at), else_=new_row.inserted.expires_at)),
    ]
    session.exec(new_row.on_duplicate_key_update(assignments))
    attempt_count = session.get_one(counter, subject_hash, populate_existing=True).attempt_count
    session.commit()
    if attempt_count > limit:
        raise RateLimitError("too_many_attempts", f"The limit of {limit} attempts is reached")


def _verify_password(account: StaffAccount | None, password: str) -> bool:
    if account is None:
        # Takes as long as a verification, so that timing reveals no username.
        password_hasher.hash(password)
        return False
    try:
        return password_hasher.verify(account.password_hash, password)
    except VerifyMismatchError:
        return False


def _hash_token(context: Context, token: str) -> str:
    return compute_hmac(context.settings, f"staff-session:{token}")
