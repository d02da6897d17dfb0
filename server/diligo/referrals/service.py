"""Creating, reading and editing a user's referrals."""

from datetime import datetime
from typing import Any

from sqlmodel import Session, col, func, select

from diligo.adapters.clock import get_calendar_date, get_day_start
from diligo.auth.users import lock_user
from diligo.companies.service import get_company
from diligo.errors import ConflictError, NotFoundError, RateLimitError
from diligo.idempotency import find_repeated_resource, hash_request
from diligo.referrals.models import Referral, ReferralStatusChange
from diligo.referrals.schemas import (
    ReferralDetail,
    ReferralRequest,
    ReferralStatus,
    ReferralSummary,
    ReferralTimelineEntry,
)
from diligo.schemas import Page
from diligo.user_resources import find_user_resource, load_user_page

DAILY_REFERRAL_LIMIT = 10
PAGE_SIZE = 30


def submit_referral(
    session: Session,
    user_id: str,
    request: ReferralRequest,
    idempotency_key: str | None,
    now: datetime,
) -> Referral:
    lock_user(session, user_id)
    request_hash = hash_request(request)
    if repeated := find_repeated_resource(
        session, Referral, user_id, idempotency_key, request_hash
    ):
        return repeated
    _enforce_daily_limit(session, user_id, now)
    referral = Referral(
        **_resolve_fields(session, request),
        user_id=user_id,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        created_at=now,
        updated_at=now,
    )
    session.add(referral)
    session.flush()
    session.add(
        ReferralStatusChange(referral_id=referral.id, status=referral.status, changed_at=now)
    )
    return referral


def edit_referral(
    session: Session, user_id: str, referral_id: str, request: ReferralRequest, now: datetime
) -> Referral:
    referral = get_user_referral(session, user_id, referral_id, for_update=True)
    if referral.status != ReferralStatus.SUBMITTED:
        raise ConflictError(
            "referral_not_editable", f"The status is {referral.status}, not submitted"
        )
    referral.sqlmodel_update({**_resolve_fields(session, request), "updated_at": now})
    return referral


def get_user_referral(
    session: Session, user_id: str, referral_id: str, *, for_update: bool = False
) -> Referral:
    referral = find_user_resource(session, Referral, user_id, referral_id, for_update=for_update)
    if referral is None:
        raise NotFoundError("referral_not_found", "The user has no referral with this referralId")
    return referral


def list_user_referrals(
    session: Session, user_id: str, cursor: str | None
) -> Page[ReferralSummary]:
    return load_user_page(session, Referral, ReferralSummary, user_id, cursor, PAGE_SIZE)


def describe_referral(session: Session, referral: Referral) -> ReferralDetail:
    changes = session.exec(
        select(ReferralStatusChange)
        .where(ReferralStatusChange.referral_id == referral.id)
        .order_by(col(ReferralStatusChange.id))
    )
    detail = ReferralDetail.model_validate(referral)
    detail.timeline = [ReferralTimelineEntry.model_validate(change) for change in changes]
    return detail


def _resolve_fields(session: Session, request: ReferralRequest) -> dict[str, Any]:
    """Return the request's columns. The registry names a company that has a companyCode."""
    fields = request.model_dump()
    fields["amount_cny"] = round(request.amount_cny, 2)
    if request.company_code is not None:
        company = get_company(session, request.company_code)
        fields.update(company_code=company.credit_code, company_name=company.name)
    return fields


def _enforce_daily_limit(session: Session, user_id: str, now: datetime) -> None:
    day_start = get_day_start(get_calendar_date(now))
    referral_count = session.exec(
        select(func.count()).where(Referral.user_id == user_id, Referral.created_at >= day_start)
    ).one()
    if referral_count >= DAILY_REFERRAL_LIMIT:
        raise RateLimitError(
            "referral_limit_reached",
            f"The limit of {DAILY_REFERRAL_LIMIT} referrals a day is reached",
        )
