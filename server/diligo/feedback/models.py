"""What users write to the operator."""

from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlmodel import Field

from diligo.database import create_ascii_type, create_enum_type
from diligo.idempotency import IdempotentResource
from diligo.jobs import generate_sortable_id

MAX_TEXT_LENGTH = 2000
MAX_GIFT_NOTE_LENGTH = 500
FILE_KEY_PREFIX = "feedback"


class FeedbackCategory(StrEnum):
    SUGGESTION = "suggestion"
    BUG = "bug"
    COMPLAINT = "complaint"
    IDEA = "idea"


class Feedback(IdempotentResource, table=True):
    __tablename__ = "feedback"
    __table_args__ = (sa.UniqueConstraint("user_id", "idempotency_key"),)

    id: str = Field(
        default_factory=generate_sortable_id, sa_type=create_ascii_type(32), primary_key=True
    )
    category: FeedbackCategory = Field(sa_type=create_enum_type(FeedbackCategory))
    text: str = Field(max_length=MAX_TEXT_LENGTH)
    # The key's extension is .png, .jpg or .webp, according to the file's signature.
    screenshot_key: str | None = Field(default=None, sa_type=create_ascii_type(64))
    # Written by staff, and never sent to the app.
    gift_note: str | None = Field(default=None, max_length=MAX_GIFT_NOTE_LENGTH)
    created_at: datetime
