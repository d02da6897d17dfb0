"""Referred projects and their status history."""

from datetime import datetime
from decimal import Decimal
from typing import Any

import sqlalchemy as sa
from sqlmodel import Field

from diligo.companies.models import MAX_NAME_LENGTH
from diligo.database import Table, create_ascii_type, create_enum_type
from diligo.idempotency import IdempotentResource
from diligo.jobs import generate_sortable_id
from diligo.referrals.schemas import (
    MAX_DESCRIPTION_LENGTH,
    MAX_INDUSTRY_LENGTH,
    MAX_PROJECT_NAME_LENGTH,
    PHONE_LENGTH,
    ReferralStage,
    ReferralStatus,
)

MAX_ASSIGNEE_LENGTH = 50

AMOUNT_TYPE: Any = sa.Numeric(13, 2)


class Referral(IdempotentResource, table=True):
    """Outlives its user: anonymisation clears user_id, description and contact_phone."""

    __tablename__ = "referrals"
    __table_args__ = (sa.UniqueConstraint("user_id", "idempotency_key"),)

    id: str = Field(
        default_factory=generate_sortable_id, sa_type=create_ascii_type(32), primary_key=True
    )
    user_id: str | None = Field(  # type: ignore[assignment]
        default=None, sa_type=create_ascii_type(32), foreign_key="users.id", ondelete="SET NULL"
    )
    project_name: str = Field(max_length=MAX_PROJECT_NAME_LENGTH)
    company_name: str = Field(max_length=MAX_NAME_LENGTH)
    # None when the user typed the company's name.
    company_code: str | None = Field(default=None, sa_type=create_ascii_type(18))
    industry: str = Field(max_length=MAX_INDUSTRY_LENGTH)
    amount_cny: Decimal = Field(sa_type=AMOUNT_TYPE)
    stage: ReferralStage = Field(sa_type=create_enum_type(ReferralStage))
    description: str | None = Field(max_length=MAX_DESCRIPTION_LENGTH)
    contact_phone: str | None = Field(sa_type=create_ascii_type(PHONE_LENGTH))
    status: ReferralStatus = Field(
        default=ReferralStatus.SUBMITTED, sa_type=create_enum_type(ReferralStatus), index=True
    )
    assignee: str | None = Field(default=None, max_length=MAX_ASSIGNEE_LENGTH)
    reward: Decimal | None = Field(default=None, sa_type=AMOUNT_TYPE)
    created_at: datetime
    updated_at: datetime


class ReferralStatusChange(Table, table=True):
    __tablename__ = "referral_status_changes"

    id: int | None = Field(default=None, primary_key=True)
    referral_id: str = Field(
        sa_type=create_ascii_type(32), foreign_key="referrals.id", ondelete="CASCADE", index=True
    )
    status: ReferralStatus = Field(sa_type=create_enum_type(ReferralStatus))
    changed_at: datetime
