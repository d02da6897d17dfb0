from io import BytesIO

import pytest
from argon2 import PasswordHasher, profiles
from PIL import Image

from diligo.admin import accounts, sessions
from diligo.feedback.models import Feedback
from diligo.referrals.schemas import ReferralRequest
from diligo.referrals.service import submit_referral
from tests.admin.browser import PASSWORD, USERNAME, ConsoleBrowser
from tests.constants import START_TIME


@pytest.fixture(autouse=True)
def _use_cheap_hashes(monkeypatch):
    for module in (accounts, sessions):
        hasher = PasswordHasher.from_parameters(profiles.CHEAPEST)
        monkeypatch.setattr(module, "password_hasher", hasher)


@pytest.fixture
def browser(app, session):
    accounts.create_account(session, USERNAME, PASSWORD, START_TIME)
    session.commit()
    return ConsoleBrowser(app)


@pytest.fixture
def staff(browser):
    assert browser.sign_in().status_code == 303
    return browser


@pytest.fixture
def png():
    buffer = BytesIO()
    Image.new("RGB", (8, 10)).save(buffer, "PNG")
    return buffer.getvalue()


@pytest.fixture
def create_referral(session, user):
    def create(**fields):
        values = {
            "project_name": "Cold storage expansion",
            "company_name": "示例冷链有限公司",
            "industry": "Logistics",
            "amount_cny": "5000000",
            "stage": "growth",
            "description": "A second warehouse beside the port.",
            "contact_phone": "13800138000",
        }
        request = ReferralRequest(**(values | fields))
        referral = submit_referral(session, user.id, request, None, START_TIME)
        session.commit()
        return referral

    return create


@pytest.fixture
def create_feedback(session, user):
    def create(text="The chart is hard to read", **fields):
        feedback = Feedback(
            user_id=user.id,
            request_hash="",
            category="bug",
            text=text,
            created_at=START_TIME,
            **fields,
        )
        session.add(feedback)
        session.commit()
        return feedback

    return create
