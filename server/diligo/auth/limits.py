"""The limits on requesting and guessing codes."""

from datetime import date, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session

from diligo.auth.models import CodeUsage, SignInChallenge
from diligo.errors import RateLimitError

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPTS_PER_CODE = 5

FIRST_LOCKOUT_FAILURE_COUNT = 10
FIRST_LOCKOUT_DURATION = timedelta(minutes=2)
MAX_LOCKOUT_DURATION = timedelta(hours=1)
MAX_FAILURE_COUNT = 100
FINAL_LOCKOUT_DURATION = timedelta(days=30)


def get_lockout_duration(failure_count: int) -> timedelta | None:
    """Return the delay after failure number failure_count. It doubles every fifth failure."""
    if failure_count >= MAX_FAILURE_COUNT:
        return FINAL_LOCKOUT_DURATION
    exponent, remainder = divmod(failure_count - FIRST_LOCKOUT_FAILURE_COUNT, MAX_ATTEMPTS_PER_CODE)
    if exponent < 0 or remainder:
        return None
    return min(FIRST_LOCKOUT_DURATION * (1 << exponent), MAX_LOCKOUT_DURATION)


def check_lockout(challenge: SignInChallenge, now: datetime) -> None:
    if challenge.locked_until and now < challenge.locked_until:
        raise RateLimitError(
            "sign_in_locked",
            f"Sign-in is locked until {challenge.locked_until.isoformat()} after wrong codes",
        )


def add_code_usage(session: Session, subject_hash: str, day: date, code_count: int) -> None:
    session.exec(
        insert(CodeUsage)
        .values(day=day, subject_hash=subject_hash, code_count=code_count)
        .on_duplicate_key_update(code_count=CodeUsage.code_count + code_count)
    )


def charge_code_usage(
    session: Session, subject_hash: str, day: date, limit: int, limit_name: str
) -> None:
    """Count one code, or raise RateLimitError. The row stays locked until the transaction ends."""
    add_code_usage(session, subject_hash, day, 1)
    if session.get_one(CodeUsage, (day, subject_hash)).code_count > limit:
        raise RateLimitError("code_limit_reached", f"{limit_name} is {limit}")


def get_client_network(host: str) -> str:
    """Return the address that limits apply to. One IPv6 subscriber holds a whole /64."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)
