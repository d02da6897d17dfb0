"""All that the console reads of a user: how to reach the sender of a referral or of feedback."""

from sqlmodel import Session
from starlette.requests import Request

from diligo.admin.middleware import run_query
from diligo.admin.texts import get_text
from diligo.auth.models import User
from diligo.feedback.models import Feedback
from diligo.referrals.models import Referral


async def load_account_contact(request: Request, row: Feedback | Referral) -> str | None:
    user = await run_query(request, Session.get, User, row.user_id) if row.user_id else None
    return (user.email or user.phone) if user else get_text("deleted_account")
