"""A company's whole profile: its stored records, its ownership and the derived dimensions."""

from datetime import date, datetime

from sqlmodel import Session

from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import Company, Source
from diligo.companies.schemas import CompanySummary, DimensionSummary, HeadOffice, RiskAssessment
from diligo.companies.service import summarize_stored_dimensions
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.dimensions.service import summarize_dimensions
from diligo.ownership.schemas import Ownership

PREVIEW_RECORD_COUNT = 3


class CompanyProfile(CompanySummary):
    source: str
    as_of: date
    fetched_at: datetime
    is_branch: bool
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
    relations = Relations(session, company, now)
    coverage = relations.coverage
    summary, risk = relations.assessment
    is_branch, head_office = relations.branch_status
    dimensions = {
        dimension.key: dimension
        for dimension in (
            *summarize_stored_dimensions(session, company.id, coverage, records_per_dimension),
            *summarize_dimensions(relations, records_per_dimension),
        )
    }
    return CompanyProfile(
        **dict(summary),
        source=session.get_one(Source, company.source_id).name,
        as_of=company.as_of,
        fetched_at=now,
        is_branch=is_branch,
        head_office=head_office,
        risk=risk,
        ownership=relations.ownership,
        dimensions=[dimensions[key] for key in get_catalogue()],
    )
