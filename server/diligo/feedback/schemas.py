"""Feedback requests and responses."""

from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from diligo.feedback.models import MAX_TEXT_LENGTH, FeedbackCategory
from diligo.schemas import ApiModel


def _normalize_line_breaks(value: object) -> object:
    """Multipart encoding turns each line break into CRLF, which would count twice."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


FeedbackText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH),
    BeforeValidator(_normalize_line_breaks),
]


class FeedbackReceipt(ApiModel):
    id: str
    category: FeedbackCategory
    text: str
    created_at: datetime
