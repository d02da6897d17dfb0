"""The referral API's models. The app's form reads these limits from the OpenAPI file."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from diligo.companies.models import MAX_NAME_LENGTH
from diligo.schemas import ApiModel

MAX_AMOUNT_CNY = 10_000_000_000
MAX_PROJECT_NAME_LENGTH = 100
MAX_INDUSTRY_LENGTH = 100
MIN_DESCRIPTION_LENGTH = 20
MAX_DESCRIPTION_LENGTH = 2000
PHONE_LENGTH = 11

AmountCny = Annotated[Decimal, Field(gt=0, le=MAX_AMOUNT_CNY, decimal_places=2)]
RequiredText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class ReferralStage(StrEnum):
    SEED = "seed"
    GROWTH = "growth"
    MATURE = "mature"
    OTHER = "other"


class ReferralStatus(StrEnum):
    SUBMITTED = "submitted"
    REVIEWING = "reviewing"
    MATCHED = "matched"
    CLOSED_SUCCESS = "closed_success"
    CLOSED_DECLINED = "closed_declined"


class ReferralRequest(ApiModel):
    project_name: RequiredText = Field(max_length=MAX_PROJECT_NAME_LENGTH)
    company_name: RequiredText = Field(max_length=MAX_NAME_LENGTH)
    company_code: str | None = Field(default=None, max_length=50)
    industry: RequiredText = Field(max_length=MAX_INDUSTRY_LENGTH)
    amount_cny: AmountCny
    stage: ReferralStage
    description: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True,
            min_length=MIN_DESCRIPTION_LENGTH,
            max_length=MAX_DESCRIPTION_LENGTH,
        ),
    ]
    contact_phone: str = Field(pattern=rf"^[0-9]{{{PHONE_LENGTH}}}$")


class ReferralSummary(ApiModel):
    id: str
    project_name: str
    company_name: str
    company_code: str | None
    amount_cny: Decimal
    status: ReferralStatus
    reward: Decimal | None
    created_at: datetime
    updated_at: datetime


class ReferralTimelineEntry(ApiModel):
    status: ReferralStatus
    changed_at: datetime


class ReferralDetail(ReferralSummary):
    industry: str
    stage: ReferralStage
    description: str
    contact_phone: str
    timeline: list[ReferralTimelineEntry] = Field(default_factory=list)
