"""Checking and consuming a sign-in code."""

import hmac

from sqlmodel import Session, col, update

from diligo.auth.hashing import hash_code, hash_identifier
from diligo.auth.identifiers import Identifier, normalize_input
from diligo.auth.limits import MAX_ATTEMPTS_PER_CODE, check_lockout, get_lockout_duration
from diligo.auth.models import SignInChallenge
from diligo.context import Context
from diligo.errors import RateLimitError, UnauthorizedError
from diligo.settings import Settings


def consume_code(session: Session, context: Context, identifier: Identifier, code: str) -> None:
    """Use up the identifier's code, or raise. The caller commits a success.

    A wrong guess is committed here, before the error is raised. A guess without a current code
    is not counted: it cannot succeed, and would let anyone lock an account out unnoticed.
    """
    invalid_code_error = UnauthorizedError("invalid_code", "code is wrong, expired or used")
    identifier_hash = hash_identifier(context.settings, identifier)
    challenge = session.get(SignInChallenge, identifier_hash, with_for_update=True)
    if challenge is None:
        raise invalid_code_error

    now = context.adapters.clock.get_time()
    check_lockout(challenge, now)
    if not (challenge.code_hash and challenge.code_expires_at and now < challenge.code_expires_at):
        raise invalid_code_error
    if challenge.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise RateLimitError(
            "too_many_attempts", f"A code allows {MAX_ATTEMPTS_PER_CODE} attempts; request another"
        )

    code_hash = hash_code(context.settings, identifier, normalize_input(code))
    if not hmac.compare_digest(code_hash, challenge.code_hash):
        challenge.attempt_count += 1
        challenge.failure_count += 1
        if duration := get_lockout_duration(challenge.failure_count):
            challenge.locked_until = now + duration
        session.commit()
        raise invalid_code_error

    challenge.code_hash = challenge.code_expires_at = None
    challenge.failure_count = 0


def reset_failures(session: Session, settings: Settings, identifier: Identifier) -> bool:
    """End the identifier's lockout, and return whether it had any failures."""
    result = session.exec(
        update(SignInChallenge)
        .where(
            col(SignInChallenge.identifier_hash) == hash_identifier(settings, identifier),
            col(SignInChallenge.failure_count) > 0,
        )
        .values(failure_count=0, locked_until=None)
    )
    return result.rowcount > 0
