"""Removing a deleted user from their referrals."""

import re
import unicodedata

from sqlmodel import Session, select

from diligo.referrals.models import Referral

EMAIL_PATTERN = r"[\w.+-]+@[\w.-]+"
PHONE_PATTERN = r"\+?\d(?:[ ()\-\u2010-\u2015]*\d){6,}"
CONTACT_PATTERN = re.compile(f"{EMAIL_PATTERN}|{PHONE_PATTERN}", re.ASCII)
REDACTION_MARK = "***"


def anonymize_user_referrals(session: Session, user_id: str) -> None:
    """Keep each project's facts and outcome. The caller holds the user's lock and commits."""
    query = select(Referral).where(Referral.user_id == user_id).with_for_update()
    for referral in session.exec(query).all():
        referral.user_id = None
        referral.contact_phone = None
        # No pattern finds every name, postal address or chat id in free text.
        referral.description = None
        referral.idempotency_key = None
        # The hash covers the phone number, which enumeration could recover.
        referral.request_hash = ""
        referral.project_name = _redact_contacts(referral.project_name)
        referral.company_name = _redact_contacts(referral.company_name)
        referral.industry = _redact_contacts(referral.industry)
    session.flush()


def _redact_contacts(text: str) -> str:
    redacted, match_count = CONTACT_PATTERN.subn(
        REDACTION_MARK, unicodedata.normalize("NFKC", text)
    )
    # NFKC can lengthen text beyond its column's limit.
    return redacted[: len(text)] if match_count else text
