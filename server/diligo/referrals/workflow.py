"""The changes that staff make to a referral."""

from datetime import datetime
from decimal import Decimal
from pathlib import Path

from pydantic import TypeAdapter, ValidationError
from sqlmodel import Session, select

from diligo.auth.models import User
from diligo.errors import ConflictError, InvalidInputError, NotFoundError
from diligo.notifications.events import publish_event
from diligo.notifications.models import EventTopic
from diligo.notifications.outbox import PushMessage, enqueue_pushes
from diligo.referrals.models import MAX_ASSIGNEE_LENGTH, Referral, ReferralStatusChange
from diligo.referrals.schemas import MAX_AMOUNT_CNY, AmountCny, ReferralStatus
from diligo.texts import fill_template

PUSH_TEXTS_PATH = Path(__file__).with_name("push_texts.yaml")

ALLOWED_TRANSITIONS: dict[ReferralStatus, tuple[ReferralStatus, ...]] = {
    ReferralStatus.SUBMITTED: (ReferralStatus.REVIEWING, ReferralStatus.CLOSED_DECLINED),
    ReferralStatus.REVIEWING: (ReferralStatus.MATCHED, ReferralStatus.CLOSED_DECLINED),
    ReferralStatus.MATCHED: (
        ReferralStatus.CLOSED_SUCCESS,
        ReferralStatus.REVIEWING,
        ReferralStatus.CLOSED_DECLINED,
    ),
    ReferralStatus.CLOSED_SUCCESS: (),
    ReferralStatus.CLOSED_DECLINED: (),
}


def change_referral_status(
    session: Session,
    referral_id: str,
    status: ReferralStatus,
    now: datetime,
    *,
    assignee: str | None = None,
    reward: Decimal | None = None,
    expected_status: ReferralStatus | None = None,
) -> Referral:
    """Replace the status, assignee and reward, and notify the referrer. The caller commits.

    Pass the current status to change only assignee or reward. expected_status is the status
    that the staff member saw; a different stored status raises ConflictError.
    """
    assignee = (assignee or "").strip() or None
    _validate_change(status, assignee, reward)
    referral, user = _lock_referral(session, referral_id)
    if expected_status not in (None, referral.status):
        raise ConflictError(
            "referral_changed", f"The status is now {referral.status}, not {expected_status}"
        )
    has_new_status = status != referral.status
    if has_new_status and status not in ALLOWED_TRANSITIONS[referral.status]:
        raise ConflictError(
            "invalid_transition", f"The status cannot change from {referral.status} to {status}"
        )

    is_visible_change = has_new_status or reward != referral.reward
    referral.status, referral.assignee, referral.reward = status, assignee, reward
    if has_new_status:
        session.add(ReferralStatusChange(referral_id=referral.id, status=status, changed_at=now))
    if is_visible_change:
        referral.updated_at = now
    session.flush()
    if is_visible_change and user is not None:
        _notify_referrer(session, user, referral, status if has_new_status else "reward", now)
    return referral


def _validate_change(status: ReferralStatus, assignee: str | None, reward: Decimal | None) -> None:
    if assignee is not None and len(assignee) > MAX_ASSIGNEE_LENGTH:
        raise InvalidInputError(
            "invalid_assignee", f"assignee exceeds {MAX_ASSIGNEE_LENGTH} characters"
        )
    if reward is None:
        return
    if status != ReferralStatus.CLOSED_SUCCESS:
        raise InvalidInputError("reward_not_allowed", "reward requires the status closed_success")
    try:
        TypeAdapter(AmountCny).validate_python(reward)
    except ValidationError as error:
        raise InvalidInputError(
            "invalid_reward",
            f"reward must be above 0 and at most {MAX_AMOUNT_CNY:,}, with at most 2 decimals",
        ) from error


def _lock_referral(session: Session, referral_id: str) -> tuple[Referral, User | None]:
    """Lock the user and then the referral, in the same order as account deletion."""
    # The database refuses to compare an ASCII column with other characters.
    if referral_id.isascii():
        user_id = session.exec(select(Referral.user_id).where(Referral.id == referral_id)).first()
        user = session.get(User, user_id, with_for_update={"read": True}) if user_id else None
        referral = session.get(Referral, referral_id, with_for_update=True, populate_existing=True)
        if referral is not None:
            return referral, user
    raise NotFoundError("referral_not_found", "No referral has this referral_id")


def _notify_referrer(
    session: Session, user: User, referral: Referral, text_key: str, now: datetime
) -> None:
    text = fill_template(PUSH_TEXTS_PATH, text_key, project=referral.project_name)
    data = {"type": "referral", "referralId": referral.id}
    enqueue_pushes(session, [PushMessage(user.id, text.get_text(user.language), data)], now)
    publish_event(session, EventTopic.REFERRALS, [user.id])
