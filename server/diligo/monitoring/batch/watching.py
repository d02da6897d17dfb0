"""Watches as many of a list of credit codes as the limit allows."""

from collections.abc import Iterable
from datetime import datetime

from sqlmodel import Session, col, select

from diligo.companies.models import Company
from diligo.companies.normalization import normalize_credit_code
from diligo.errors import NotFoundError
from diligo.monitoring.batch.schemas import BatchWatchResult
from diligo.monitoring.watches import watch_companies


def find_companies(session: Session, credit_codes: Iterable[str]) -> dict[str, Company]:
    """Return the companies that have one of the normalized credit_codes, by credit code."""
    query = select(Company).where(col(Company.credit_code).in_(set(credit_codes)))
    return {company.credit_code: company for company in session.exec(query)}


def watch_credit_codes(
    session: Session, user_id: str, texts: list[str], now: datetime
) -> BatchWatchResult:
    """texts are credit codes in any case or width. The caller commits."""
    credit_codes = [normalize_credit_code(text) or "" for text in texts]
    companies = find_companies(session, credit_codes)
    for index, credit_code in enumerate(credit_codes):
        if credit_code not in companies:
            raise NotFoundError("company_not_found", f"No company has companyCodes[{index}]")
    outcome = watch_companies(session, user_id, [companies[code] for code in credit_codes], now)
    return BatchWatchResult(
        added=[company.credit_code for company in outcome.added],
        already_watched=[company.credit_code for company in outcome.already_watched],
        over_limit=[company.credit_code for company in outcome.over_limit],
    )
