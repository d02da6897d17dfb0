"""Sending a sign-in code: reserve the send, deliver it, then activate the code.

Each database step is a transaction of its own, so that no connection or lock is held during
delivery. Until the activation, the previous code stays valid.
"""

import logging
import secrets
from datetime import datetime

from sqlalchemy import Update
from sqlalchemy.dialects.mysql import insert
from sqlmodel import col, update

from diligo.adapters.clock import get_calendar_date
from diligo.adapters.mail import MailError
from diligo.adapters.sms import SmsError
from diligo.auth.hashing import hash_client_address, hash_code, hash_identifier
from diligo.auth.identifiers import Identifier
from diligo.auth.limits import (
    CODE_LIFETIME,
    RESEND_INTERVAL,
    add_code_usage,
    charge_code_usage,
    check_lockout,
    get_client_network,
)
from diligo.auth.messages import create_code_mail, create_code_sms
from diligo.auth.models import SignInChallenge
from diligo.context import Adapters, Context
from diligo.errors import InvalidInputError, RateLimitError, UnavailableError
from diligo.schemas import Language

logger = logging.getLogger(__name__)


def send_code(
    context: Context, identifier: Identifier, client_address: str, language: Language
) -> None:
    """Send a new code. Whether identifier has an account makes no difference."""
    if identifier.kind == "phone" and context.adapters.sms is None:
        raise InvalidInputError("phone_unavailable", "SMS_GATEWAY_URL is not set")

    now = context.adapters.clock.get_time()
    identifier_hash = hash_identifier(context.settings, identifier)
    _reserve_send(context, identifier_hash, client_address, now)

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        _deliver_code(context.adapters, identifier, code, language)
    except (MailError, SmsError) as error:
        logger.error("Code delivery by %s failed: %s", identifier.kind, error)
        _cancel_send(context, identifier_hash, now)
        raise UnavailableError("delivery_failed", "The code could not be delivered") from error

    with context.engine.begin() as connection:
        connection.execute(
            _update_reservation(identifier_hash, now).values(
                code_hash=hash_code(context.settings, identifier, code),
                code_expires_at=now + CODE_LIFETIME,
                attempt_count=0,
            )
        )


def _reserve_send(
    context: Context, identifier_hash: str, client_address: str, now: datetime
) -> None:
    settings = context.settings
    client_hash = hash_client_address(settings, get_client_network(client_address))
    day = get_calendar_date(now)
    with context.open_session() as session:
        # Committed first: rolling back an insert deadlocks the requests that wait for it.
        add_code_usage(session, client_hash, day, 0)
        session.commit()

        # Every transaction takes its locks in the order client, challenge, identifier.
        charge_code_usage(
            session, client_hash, day, settings.daily_codes_per_client, "DAILY_CODES_PER_CLIENT"
        )
        session.exec(
            insert(SignInChallenge)
            .values(identifier_hash=identifier_hash, requested_at=now, resend_at=now)
            .on_duplicate_key_update(identifier_hash=identifier_hash)
        )
        challenge = session.get_one(SignInChallenge, identifier_hash, with_for_update=True)
        check_lockout(challenge, now)
        if now < challenge.resend_at:
            seconds = (challenge.resend_at - now).seconds
            raise RateLimitError("resend_too_soon", f"The next code can be sent in {seconds} s")
        charge_code_usage(
            session,
            identifier_hash,
            day,
            settings.daily_codes_per_identifier,
            "DAILY_CODES_PER_IDENTIFIER",
        )
        challenge.requested_at = now
        challenge.resend_at = now + RESEND_INTERVAL
        session.commit()


def _deliver_code(
    adapters: Adapters, identifier: Identifier, code: str, language: Language
) -> None:
    if identifier.kind == "email":
        adapters.mail.send(create_code_mail(identifier.value, code, language))
    else:
        assert adapters.sms is not None
        adapters.sms.send(identifier.value, create_code_sms(code, language))


def _cancel_send(context: Context, identifier_hash: str, requested_at: datetime) -> None:
    """Undo the identifier's reservation. The client's count stays, and bounds failing requests."""
    with context.open_session() as session:
        session.exec(
            _update_reservation(identifier_hash, requested_at).values(resend_at=requested_at)
        )
        add_code_usage(session, identifier_hash, get_calendar_date(requested_at), -1)
        session.commit()


def _update_reservation(identifier_hash: str, requested_at: datetime) -> Update:
    """Return an update that matches no row once a later request has replaced the reservation."""
    return update(SignInChallenge).where(
        col(SignInChallenge.identifier_hash) == identifier_hash,
        col(SignInChallenge.requested_at) == requested_at,
    )
