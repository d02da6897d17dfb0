"""Retention of sign-in data."""

from datetime import timedelta

from sqlmodel import col, delete, or_, update

from diligo.adapters.clock import get_calendar_date
from diligo.auth.models import AccessToken, CodeUsage, SignInChallenge
from diligo.context import Context

CHALLENGE_RETENTION = timedelta(days=30)


def delete_expired_credentials(context: Context) -> None:
    now = context.adapters.clock.get_time()
    locked_until = col(SignInChallenge.locked_until)
    statements = (
        delete(AccessToken).where(col(AccessToken.expires_at) <= now),
        delete(CodeUsage).where(col(CodeUsage.day) < get_calendar_date(now)),
        # The row outlives its code, because it holds failure_count.
        update(SignInChallenge)
        .where(col(SignInChallenge.code_expires_at) <= now)
        .values(code_hash=None, code_expires_at=None),
        delete(SignInChallenge)
        .where(col(SignInChallenge.requested_at) <= now - CHALLENGE_RETENTION)
        .where(or_(locked_until.is_(None), locked_until <= now)),
    )
    for statement in statements:
        with context.engine.begin() as connection:
            connection.execute(statement)
