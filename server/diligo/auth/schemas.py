"""Sign-in requests and responses."""

from datetime import datetime

from pydantic import Field

from diligo.schemas import ApiModel, Language


class SignInOptions(ApiModel):
    is_phone_available: bool


class CodeRequest(ApiModel):
    # An e-mail address or a phone number; a number without a country code is Chinese.
    identifier: str = Field(max_length=254)


class CodeDelivery(ApiModel):
    expires_in_seconds: int
    resend_in_seconds: int


class VerifyRequest(CodeRequest):
    code: str = Field(max_length=20)


class UserPublic(ApiModel):
    id: str
    email: str | None
    phone: str | None
    display_name: str | None
    report_email: str | None
    language: Language
    created_at: datetime


class SignIn(ApiModel):
    access_token: str
    user: UserPublic
