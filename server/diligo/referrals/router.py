"""The referral routes."""

from typing import Annotated

from fastapi import APIRouter, Path, Query

from diligo.auth.dependencies import CurrentUser
from diligo.dependencies import ContextDep, SessionDep
from diligo.idempotency import IdempotencyKey
from diligo.referrals import service
from diligo.referrals.schemas import ReferralDetail, ReferralRequest, ReferralSummary
from diligo.schemas import Page

router = APIRouter(prefix="/referrals", tags=["referrals"])

ReferralId = Annotated[str, Path(alias="referralId")]


@router.post("", status_code=201)
def create_referral(
    request: ReferralRequest,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    idempotency_key: IdempotencyKey = None,
) -> ReferralDetail:
    now = context.adapters.clock.get_time()
    referral = service.submit_referral(session, user.id, request, idempotency_key, now)
    detail = service.describe_referral(session, referral)
    session.commit()
    return detail


@router.get("")
def list_referrals(
    user: CurrentUser,
    session: SessionDep,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9a-f]{32}$")] = None,
) -> Page[ReferralSummary]:
    return service.list_user_referrals(session, user.id, cursor)


@router.get("/{referralId}")
def get_referral(referral_id: ReferralId, user: CurrentUser, session: SessionDep) -> ReferralDetail:
    referral = service.get_user_referral(session, user.id, referral_id)
    return service.describe_referral(session, referral)


@router.put("/{referralId}")
def update_referral(
    referral_id: ReferralId,
    request: ReferralRequest,
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
) -> ReferralDetail:
    now = context.adapters.clock.get_time()
    referral = service.edit_referral(session, user.id, referral_id, request, now)
    detail = service.describe_referral(session, referral)
    session.commit()
    return detail
