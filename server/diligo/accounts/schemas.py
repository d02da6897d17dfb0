"""Account requests."""

from pydantic import EmailStr, Field

from diligo.schemas import ApiModel, Language


class AccountUpdate(ApiModel):
    """Fields that the request leaves out keep their values."""

    display_name: str | None = Field(default=None, max_length=50)
    report_email: EmailStr | None = None
    language: Language | None = None
