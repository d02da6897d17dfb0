"""The feedback route."""

from typing import Annotated

from fastapi import APIRouter, Form, UploadFile

from diligo.auth.dependencies import CurrentUser
from diligo.auth.uploads import create_upload_route_class
from diligo.dependencies import ContextDep, SessionDep
from diligo.feedback.models import FeedbackCategory
from diligo.feedback.schemas import FeedbackReceipt, FeedbackText
from diligo.feedback.screenshots import MAX_SCREENSHOT_BYTES
from diligo.feedback.service import add_feedback
from diligo.idempotency import IdempotencyKey

router = APIRouter(tags=["feedback"], route_class=create_upload_route_class(MAX_SCREENSHOT_BYTES))


@router.post("/feedback", status_code=201)
def create_feedback(
    category: Annotated[FeedbackCategory, Form()],
    text: Annotated[FeedbackText, Form()],
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    screenshot: UploadFile | None = None,
    idempotency_key: IdempotencyKey = None,
) -> FeedbackReceipt:
    feedback = add_feedback(
        session,
        context.adapters,
        user.id,
        category=category,
        text=text,
        screenshot=screenshot.file.read() if screenshot else None,
        idempotency_key=idempotency_key,
    )
    session.commit()
    return FeedbackReceipt.model_validate(feedback)
