"""A company's whole profile: its stored records, its ownership and the derived dimensions."""

from datetime import date, datetime

from sqlmodel import Session

from diligo.companies.branches import BranchStatus
from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import Company
from diligo.companies.overviews import PREVIEW_RECORD_COUNT, get_overview
from diligo.companies.schemas import CompanySummary, DimensionSummary, HeadOffice, RiskAssessment
from diligo.companies.service import summarize_stored_dimensions
from diligo.companies.summaries import summarize_companies
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.dimensions.service import summarize_dimensions
from diligo.ownership.schemas import Ownership


class CompanyProfile(CompanySummary):
    source: str
    as_of: date
    fetched_at: datetime
    head_office: HeadOffice | None
    risk: RiskAssessment
    ownership: Ownership
    dimensions: list[DimensionSummary]


def build_profile(
    session: Session,
    company: Company,
    now: datetime,
    records_per_dimension: int = PREVIEW_RECORD_COUNT,
) -> CompanyProfile:
    """Return the profile, with all dimensions in display order. Call begin_snapshot first."""
    overview = get_overview(session, company.id, records_per_dimension)
    relations = Relations(session, company, now, overview)
    summary, risk = relations.assessment
    dimensions = {
        dimension.key: dimension
        for dimension in (
            *summarize_stored_dimensions(session, overview, relations.coverage),
            *summarize_dimensions(relations, records_per_dimension),
        )
    }
    return CompanyProfile(
        **dict(summary, is_branch=relations.branch_status.is_branch),
        source=relations.source_names[company.source_id],
        as_of=company.as_of,
        fetched_at=now,
        head_office=_describe_head_office(session, relations.branch_status, now),
        risk=risk,
        ownership=relations.ownership,
        dimensions=[dimensions[key] for key in get_catalogue()],
    )


def _describe_head_office(
    session: Session, status: BranchStatus, now: datetime
) -> HeadOffice | None:
    if status.head_office_name is None:
        return None
    if status.head_office is None:
        return HeadOffice(name=status.head_office_name, credit_code=None, risk_level=None)
    [summary] = summarize_companies(session, [status.head_office], now)
    return HeadOffice.model_validate(summary)
