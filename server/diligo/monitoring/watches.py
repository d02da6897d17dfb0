"""Starts and ends watches. The caller commits."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.auth.users import lock_user
from diligo.bulk import insert_rows, match_ids
from diligo.companies.models import Company
from diligo.errors import ConflictError
from diligo.monitoring.controllers import load_controllers
from diligo.monitoring.models import Watch
from diligo.registry.models import RegistryChange

MAX_WATCH_COUNT = 100


class WatchOutcome(NamedTuple):
    added: list[Company]
    already_watched: list[Company]
    over_limit: list[Company]


def load_watched_ids(session: Session, user_id: str) -> set[int]:
    return set(session.exec(select(Watch.company_id).where(Watch.user_id == user_id)))


def watch_companies(
    session: Session, user_id: str, companies: Sequence[Company], now: datetime
) -> WatchOutcome:
    """Watch companies in order until the list is full."""
    distinct_companies = {company.id: company for company in companies}.values()
    lock_user(session, user_id)
    watched_ids = load_watched_ids(session, user_id)
    new_companies = [company for company in distinct_companies if company.id not in watched_ids]
    capacity = MAX_WATCH_COUNT - len(watched_ids)
    if added_companies := new_companies[:capacity]:
        _insert_watches(session, user_id, added_companies, now)
    return WatchOutcome(
        added=added_companies,
        already_watched=[company for company in distinct_companies if company.id in watched_ids],
        over_limit=new_companies[capacity:],
    )


def watch_company(session: Session, user_id: str, company: Company, now: datetime) -> None:
    if watch_companies(session, user_id, [company], now).over_limit:
        raise ConflictError("watch_list_full", f"The limit of {MAX_WATCH_COUNT} watches is reached")


def unwatch_company(session: Session, user_id: str, company_id: int) -> None:
    session.connection().execute(sa.delete(Watch).filter_by(user_id=user_id, company_id=company_id))


def _insert_watches(
    session: Session, user_id: str, companies: Sequence[Company], now: datetime
) -> None:
    company_ids = [company.id for company in companies]
    controllers = load_controllers(session, companies)
    last_change_ids = dict(
        session.exec(
            select(RegistryChange.company_id, sa.func.max(RegistryChange.id))
            .where(match_ids(RegistryChange.company_id, company_ids))
            .group_by(col(RegistryChange.company_id))
        ).all()
    )
    rows = [
        {
            "user_id": user_id,
            "company_id": company_id,
            "created_at": now,
            "last_change_id": last_change_ids.get(company_id, 0),
            **controllers[company_id].get_columns(),
        }
        for company_id in company_ids
    ]
    insert_rows(session.connection(), Watch, rows)
