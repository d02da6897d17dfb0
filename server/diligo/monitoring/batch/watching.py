"""Watches as many of a list of companies as the limit allows."""

from datetime import datetime

from sqlmodel import Session, select

from diligo.auth.users import lock_user
from diligo.companies.service import get_company
from diligo.monitoring.batch.schemas import BatchWatchResult
from diligo.monitoring.models import Watch
from diligo.monitoring.watches import MAX_WATCH_COUNT, watch_companies


def load_watched_ids(session: Session, user_id: str) -> set[int]:
    return set(session.exec(select(Watch.company_id).where(Watch.user_id == user_id)))


def watch_up_to_limit(
    session: Session, user_id: str, credit_codes: list[str], now: datetime
) -> BatchWatchResult:
    """Watch credit_codes in order until the list is full. The caller commits."""
    requested_companies = [get_company(session, credit_code) for credit_code in credit_codes]
    companies = {company.id: company for company in requested_companies}.values()
    lock_user(session, user_id)
    watched_ids = load_watched_ids(session, user_id)
    new_companies = [company for company in companies if company.id not in watched_ids]
    capacity = MAX_WATCH_COUNT - len(watched_ids)
    added_companies = watch_companies(session, user_id, new_companies[:capacity], now)
    return BatchWatchResult(
        added=[company.credit_code for company in added_companies],
        already_watched=[company.credit_code for company in companies if company.id in watched_ids],
        over_limit=[company.credit_code for company in new_companies[capacity:]],
    )
