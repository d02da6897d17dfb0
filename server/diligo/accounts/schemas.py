"""Account requests."""

from typing import Annotated

from pydantic import EmailStr, StringConstraints, field_validator

from diligo.schemas import ApiModel, Language

DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=50, pattern=r"^[^\x00-\x1f\x7f]*$")
]


class AccountUpdate(ApiModel):
    """Fields that the request leaves out keep their values."""

    display_name: DisplayName | None = None
    report_email: EmailStr | None = None
    language: Language | None = None

    @field_validator("display_name")
    @classmethod
    def convert_blank_to_none(cls, display_name: str | None) -> str | None:
        return display_name or None

    @field_validator("language")
    @classmethod
    def reject_null(cls, language: Language | None) -> Language:
        if language is None:
            raise ValueError("language cannot be null")
        return language
