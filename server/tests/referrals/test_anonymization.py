import pytest
from sqlmodel import select

from diligo.notifications.models import PendingPush
from diligo.referrals.anonymization import anonymize_user_referrals
from diligo.referrals.models import Referral
from tests.referrals.fixtures import REQUEST


@pytest.fixture
def anonymize_referral(client, session, user):
    def anonymize(**fields):
        response = client.post(
            "/referrals", json={**REQUEST, **fields}, headers={"Idempotency-Key": "key"}
        )
        anonymize_user_referrals(session, user.id)
        session.commit()
        return session.get(Referral, response.json()["id"])

    return anonymize


def test_user_phone_description_and_request_are_cleared(anonymize_referral):
    referral = anonymize_referral(description="请联系 139 0000 0000，或寄至杭州市文三路 90 号。")

    assert (referral.user_id, referral.contact_phone, referral.description) == (None, None, None)
    assert (referral.idempotency_key, referral.request_hash) == (None, "")


@pytest.mark.parametrize(
    ("project_name", "expected"),
    [
        ("扩产13900000000", "扩产***"),
        ("扩产 +86 139-0000-0000", "扩产 ***"),
        ("扩产１３９００００００００", "扩产***"),
        ("扩产officer@example.com项目", "扩产***项目"),
        ("2026年扩产（二期）", "2026年扩产（二期）"),
    ],
)
def test_contacts_in_the_project_name_are_redacted(anonymize_referral, project_name, expected):
    assert anonymize_referral(projectName=project_name).project_name == expected


def test_other_users_referral_is_unchanged(other_client, anonymize_referral):
    referral = other_client.post("/referrals", json=REQUEST).json()

    anonymize_referral()

    assert other_client.get(f"/referrals/{referral['id']}").json() == referral


def test_staff_close_an_anonymized_referral_without_a_push(
    session, referral_id, anonymize_referral, change_status
):
    anonymize_referral()

    change_status("closed_declined")

    assert session.get(Referral, referral_id, populate_existing=True).status == "closed_declined"
    assert session.exec(select(PendingPush)).all() == []
