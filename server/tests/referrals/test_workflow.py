import json
from decimal import Decimal

import pytest
from sqlmodel import select

from diligo.errors import ApiError
from diligo.notifications.models import EventCounter, EventTopic, PendingPush
from diligo.referrals.schemas import ReferralStatus
from diligo.referrals.workflow import change_referral_status
from tests.constants import START_TIME

SUCCESS_SEQUENCE = ("reviewing", "matched", "closed_success")


def list_push_texts(session):
    return session.exec(select(PendingPush.text).order_by(PendingPush.id)).all()


def test_success_shows_the_reward_and_the_whole_timeline(client, referral_id, change_status):
    change_status(*SUCCESS_SEQUENCE, reward=Decimal("8000.50"))

    referral = client.get(f"/referrals/{referral_id}").json()
    assert referral["reward"] == "8000.50"
    assert [entry["status"] for entry in referral["timeline"]] == ["submitted", *SUCCESS_SEQUENCE]


@pytest.mark.parametrize(
    ("statuses", "options", "expected_code"),
    [
        (["closed_success"], {}, "invalid_transition"),
        (["reviewing", "submitted"], {}, "invalid_transition"),
        (["closed_declined", "reviewing"], {}, "invalid_transition"),
        (["reviewing"], {"reward": Decimal(1)}, "reward_not_allowed"),
        (SUCCESS_SEQUENCE, {"reward": Decimal(-1)}, "invalid_reward"),
        (SUCCESS_SEQUENCE, {"reward": Decimal("0.001")}, "invalid_reward"),
        (SUCCESS_SEQUENCE, {"reward": Decimal("NaN")}, "invalid_reward"),
        (["reviewing"], {"assignee": "a" * 51}, "invalid_assignee"),
        (["reviewing", "matched"], {"expected_status": "submitted"}, "referral_changed"),
    ],
)
def test_invalid_change_is_refused(change_status, statuses, options, expected_code):
    with pytest.raises(ApiError) as error:
        change_status(*statuses, **options)

    assert error.value.code == expected_code


@pytest.mark.parametrize("unknown_id", ["0" * 32, "推荐"])
def test_unknown_referral_is_not_found(session, unknown_id):
    with pytest.raises(ApiError) as error:
        change_referral_status(session, unknown_id, ReferralStatus.REVIEWING, START_TIME)

    assert error.value.code == "referral_not_found"


def test_status_change_pushes_in_the_users_language(session, user, referral_id, change_status):
    user.language = "zh"
    session.merge(user)
    session.commit()

    change_status("reviewing")

    push = session.exec(select(PendingPush)).one()
    assert (push.user_id, push.text) == (user.id, "您推荐的项目“新建生产线”正在审核。")
    assert json.loads(push.data_json) == {"type": "referral", "referralId": referral_id}


def test_status_change_is_announced_to_open_apps(session, user, change_status):
    change_status("closed_declined")

    assert session.get(EventCounter, (user.id, EventTopic.REFERRALS)).event_count == 1


def test_assignment_alone_sends_no_push(session, change_status):
    change_status("submitted", assignee="adviser-7")

    assert list_push_texts(session) == []


def test_corrected_reward_is_pushed(session, change_status):
    change_status(*SUCCESS_SEQUENCE, reward=Decimal(800))

    change_status("closed_success", reward=Decimal(8000))

    assert list_push_texts(session)[3:] == [
        "The reward for your referral “新建生产线” has been updated."
    ]
