"""Resolves the names of parties to companies in the registry."""

from collections import defaultdict
from collections.abc import Collection

import sqlalchemy as sa
from sqlmodel import Session, col

from diligo.companies.models import AliasKind, Company, CompanyAlias

# A shorter name is a person's, even if a sole trader is registered under it.
MIN_COMPANY_NAME_LENGTH = 4


def resolve_company_names(session: Session, normalized_names: Collection[str]) -> dict[str, str]:
    """Return credit codes by name, for the names that exactly one company has or had."""
    names = [name for name in normalized_names if len(name) >= MIN_COMPANY_NAME_LENGTH]
    if not names:
        return {}
    rows = session.connection().execute(
        sa.union_all(
            sa.select(col(Company.normalized_name), col(Company.credit_code)).where(
                col(Company.normalized_name).in_(names)
            ),
            sa.select(col(CompanyAlias.normalized_value), col(Company.credit_code))
            .join(Company, col(Company.id) == CompanyAlias.company_id)
            .where(
                col(CompanyAlias.kind) == AliasKind.FORMER_NAME,
                col(CompanyAlias.normalized_value).in_(names),
            ),
        )
    )
    credit_codes = defaultdict(set)
    for name, credit_code in rows:
        credit_codes[name].add(credit_code)
    return {name: codes.pop() for name, codes in credit_codes.items() if len(codes) == 1}
