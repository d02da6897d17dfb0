"""Recognizes a branch and finds its head office."""

import re
from datetime import datetime

from sqlmodel import Session, col, or_, select

from diligo.companies.models import Company, PartyLink, Relationship
from diligo.companies.normalization import normalize_text
from diligo.companies.parties import resolve_company_names
from diligo.companies.schemas import HeadOffice
from diligo.companies.summaries import summarize_companies

BRANCH_TYPE_PATTERN = re.compile("分公司|分支机构")
BRANCH_NAME_PATTERN = re.compile("(分公司|支公司|分行|支行|分厂|分店|分所|营业部|办事处|代表处)$")
# A branch's name must start with its head office's name.
HEAD_OFFICE_NAME_PATTERN = re.compile(r".+?(?<![分支])公司(?=.{2})")


def find_head_office(
    session: Session, company: Company, now: datetime
) -> tuple[bool, HeadOffice | None]:
    """Return whether company is a branch, and its head office if that can be told."""
    listing_companies = _find_listing_companies(session, company)
    name_match = HEAD_OFFICE_NAME_PATTERN.match(company.name)
    is_branch = bool(
        listing_companies
        or BRANCH_TYPE_PATTERN.search(company.company_type or "")
        or (name_match and BRANCH_NAME_PATTERN.search(company.normalized_name))
    )
    if len(listing_companies) == 1:
        return True, _describe_head_office(session, listing_companies[0], now)
    if not is_branch or name_match is None:
        return is_branch, None

    normalized_name = normalize_text(name_match[0])
    credit_code = resolve_company_names(session, [normalized_name]).get(normalized_name)
    if credit_code is None:
        return True, HeadOffice(name=name_match[0], credit_code=None, risk_level=None)
    head_office = session.exec(select(Company).where(Company.credit_code == credit_code)).one()
    return True, _describe_head_office(session, head_office, now)


def _find_listing_companies(session: Session, company: Company) -> list[Company]:
    """Return the companies whose current branch records name company."""
    # Conditions on company_id or on a null party_identifier make MySQL scan most of party_links,
    # so they are applied after the query.
    statement = (
        select(Company, PartyLink.party_identifier)
        .join(PartyLink, col(PartyLink.company_id) == Company.id)
        .where(
            PartyLink.relationship == Relationship.BRANCH,
            or_(
                PartyLink.party_identifier == company.credit_code,
                PartyLink.normalized_party_name == company.normalized_name,
            ),
        )
    )
    listing_companies = {
        listing.id: listing
        for listing, identifier in session.exec(statement)
        if listing.id != company.id and identifier in (None, company.credit_code)
    }
    return list(listing_companies.values())


def _describe_head_office(session: Session, company: Company, now: datetime) -> HeadOffice:
    [summary] = summarize_companies(session, [company], now)
    return HeadOffice(
        name=company.name, credit_code=company.credit_code, risk_level=summary.risk_level
    )
