"""Recognizes a branch and finds its head office."""

import re
from typing import NamedTuple

from sqlmodel import Session

from diligo.companies.models import Company, Relationship
from diligo.companies.normalization import normalize_text
from diligo.companies.parties import resolve_companies
from diligo.companies.queries import fetch_rows

BRANCH_TYPE_PATTERN = re.compile("分公司|分支机构")
BRANCH_NAME_PATTERN = re.compile("(分公司|支公司|分行|支行|分厂|分店|分所|营业部|办事处|代表处)$")
# A branch's name must start with its head office's name.
HEAD_OFFICE_NAME_PATTERN = re.compile(r".+?(?<![分支])公司(?=.{2})")

# A condition on company_id or on a null party_identifier would make MySQL scan most of party_links.
SELECT_BRANCH_LINKS = f"""
    SELECT company_id, party_identifier FROM party_links
    WHERE relationship = '{Relationship.BRANCH}'
    AND (party_identifier = %(credit_code)s OR normalized_party_name = %(name)s)
"""


class BranchStatus(NamedTuple):
    is_branch: bool
    # None if the head office cannot be told.
    head_office_name: str | None = None
    # None also if the head office is not in the registry.
    head_office: Company | None = None


def is_registered_as_branch(company: Company) -> bool:
    """Decide by company's own type and name, without other companies' branch records."""
    return bool(
        BRANCH_TYPE_PATTERN.search(company.company_type or "")
        or (
            BRANCH_NAME_PATTERN.search(company.normalized_name)
            and HEAD_OFFICE_NAME_PATTERN.match(company.name)
        )
    )


def get_branch_status(
    session: Session, company: Company, *, may_be_listed: bool = True
) -> BranchStatus:
    """may_be_listed is False if no link has the credit code or the name of company."""
    listing_ids = _find_listing_company_ids(session, company) if may_be_listed else set()
    name_match = HEAD_OFFICE_NAME_PATTERN.match(company.name)
    is_branch = bool(listing_ids) or is_registered_as_branch(company)
    if len(listing_ids) == 1:
        return _load_status(session, listing_ids.pop())
    if not is_branch or name_match is None:
        return BranchStatus(is_branch)
    normalized_name = normalize_text(name_match[0])
    head_office = resolve_companies(session, [normalized_name]).by_name.get(normalized_name)
    if head_office is None:
        return BranchStatus(is_branch=True, head_office_name=name_match[0])
    return _load_status(session, head_office.id)


def _find_listing_company_ids(session: Session, company: Company) -> set[int]:
    """Return the ids of the other companies whose current branch records name company."""
    rows = fetch_rows(
        session, SELECT_BRANCH_LINKS, credit_code=company.credit_code, name=company.normalized_name
    )
    return {
        company_id
        for company_id, identifier in rows
        if company_id != company.id and identifier in (None, company.credit_code)
    }


def _load_status(session: Session, head_office_id: int) -> BranchStatus:
    head_office = session.get_one(Company, head_office_id)
    return BranchStatus(True, head_office.name, head_office)
