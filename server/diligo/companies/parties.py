"""Resolves the names and credit codes of parties to companies in the registry."""

from collections.abc import Collection
from typing import NamedTuple

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlmodel import Session

from diligo.companies.models import MAX_NAME_LENGTH, AliasKind
from diligo.companies.queries import fetch_json_rows

# A shorter name is a person's, even if a sole trader is registered under it.
MIN_COMPANY_NAME_LENGTH = 4


class CompanyIdentity(NamedTuple):
    """The fields are in the order of COMPANY_COLUMNS."""

    id: int
    credit_code: str
    name: str
    normalized_name: str


class ResolvedCompanies(NamedTuple):
    # Only the names that exactly one company has or had.
    by_name: dict[str, CompanyIdentity]
    by_credit_code: dict[str, CompanyIdentity]


COMPANY_COLUMNS = "c.id, c.credit_code, c.name, c.normalized_name"
# The name that was looked up, a company that had that name, and a company that has or had it.
MATCH_ROWS = TypeAdapter(list[tuple[str | None, int | None, CompanyIdentity]])
# MySQL joins a JSON_TABLE in half the time that it needs to plan an IN list of long strings.
SELECT_BY_NAMES = f"""
    SELECT GROUP_CONCAT(JSON_ARRAY(names.name, former.company_id, JSON_ARRAY({COMPANY_COLUMNS})))
    FROM JSON_TABLE(CONVERT(%(names)s USING utf8mb4), '$[*]' COLUMNS (
        name VARCHAR({MAX_NAME_LENGTH}) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin PATH '$'
    )) AS names
    LEFT JOIN companies named ON named.normalized_name = names.name
    LEFT JOIN company_aliases former
        ON former.normalized_value = names.name AND former.kind = '{AliasKind.FORMER_NAME}'
    STRAIGHT_JOIN companies c ON c.id = COALESCE(named.id, former.company_id)
"""
SELECT_BY_CODES = f"""
    SELECT GROUP_CONCAT(JSON_ARRAY(NULL, NULL, JSON_ARRAY({COMPANY_COLUMNS})))
    FROM companies c WHERE c.credit_code IN %(codes)s
"""


def resolve_companies(
    session: Session, normalized_names: Collection[str], credit_codes: Collection[str] = ()
) -> ResolvedCompanies:
    """Look up normalized_names and credit_codes in at most one query."""
    names = [
        name for name in normalized_names if MIN_COMPANY_NAME_LENGTH <= len(name) <= MAX_NAME_LENGTH
    ]
    selects = [SELECT_BY_NAMES] if names else []
    if credit_codes:
        selects.append(SELECT_BY_CODES)
    if not selects:
        return ResolvedCompanies({}, {})
    statement = " UNION ALL ".join(selects)
    rows = fetch_json_rows(
        session, MATCH_ROWS, statement, names=to_json(names), codes=list(credit_codes)
    )
    by_name: dict[str, CompanyIdentity] = {}
    ambiguous_names = set()
    for name, former_id, company in rows:
        if name is None:
            continue
        if by_name.setdefault(name, company) != company or former_id not in (None, company.id):
            ambiguous_names.add(name)
    return ResolvedCompanies(
        {name: company for name, company in by_name.items() if name not in ambiguous_names},
        {company.credit_code: company for _, _, company in rows},
    )
