import pytest

from diligo.referrals.schemas import ReferralStatus
from diligo.referrals.workflow import change_referral_status
from tests.referrals.fixtures import REQUEST


@pytest.fixture
def referral_id(client):
    return client.post("/referrals", json=REQUEST).json()["id"]


@pytest.fixture
def change_status(context, referral_id):
    """Apply each status in its own transaction. Keyword arguments go to the last change."""

    def change(*statuses, **options):
        for index, status in enumerate(statuses, start=1):
            with context.open_session() as session:
                change_referral_status(
                    session,
                    referral_id,
                    ReferralStatus(status),
                    context.adapters.clock.get_time(),
                    **(options if index == len(statuses) else {}),
                )
                session.commit()

    return change
