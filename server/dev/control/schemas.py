"""The control routes' requests and responses."""

from datetime import datetime

from pydantic import Field

from diligo.auth.schemas import CodeRequest
from diligo.schemas import ApiModel, Language

MAX_ADVANCE_SECONDS = 10 * 366 * 24 * 60 * 60


class AttachmentSummary(ApiModel):
    filename: str
    media_type: str
    byte_count: int
    url: str


class MailSummary(ApiModel):
    recipient: str
    subject: str
    text: str
    code: str | None
    attachments: list[AttachmentSummary]


class SmsSummary(ApiModel):
    phone: str
    text: str
    code: str | None


class PushSummary(ApiModel):
    user_id: str
    text: str
    data: dict[str, str]


class MailFailure(ApiModel):
    """Without recipient, the setting applies to all mail."""

    is_failing: bool
    recipient: str | None = None


class ClockAdvance(ApiModel):
    seconds: int = Field(ge=0, le=MAX_ADVANCE_SECONDS)


class ClockState(ApiModel):
    time: datetime


class TokenRequest(CodeRequest):
    language: Language = "en"


class RegistryRows(ApiModel):
    rows: list[dict[str, str]]
