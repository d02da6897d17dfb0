"""Resolves the names of parties to companies in the registry."""

from collections import defaultdict
from collections.abc import Collection

from sqlmodel import Session

from diligo.companies.models import AliasKind

# A shorter name is a person's, even if a sole trader is registered under it.
MIN_COMPANY_NAME_LENGTH = 4

# The driver expands a list of hundreds of names faster than SQLAlchemy does.
SELECT_NAMED_COMPANIES = f"""
    SELECT normalized_name, credit_code FROM companies WHERE normalized_name IN %(names)s
    UNION ALL
    SELECT normalized_value, credit_code FROM company_aliases JOIN companies ON id = company_id
    WHERE kind = '{AliasKind.FORMER_NAME}' AND normalized_value IN %(names)s
"""


def resolve_company_names(session: Session, normalized_names: Collection[str]) -> dict[str, str]:
    """Return credit codes by name, for the names that exactly one company has or had."""
    names = [name for name in normalized_names if len(name) >= MIN_COMPANY_NAME_LENGTH]
    if not names:
        return {}
    rows = session.connection().exec_driver_sql(SELECT_NAMED_COMPANIES, {"names": names}).all()
    credit_codes = defaultdict(set)
    for name, credit_code in rows:
        credit_codes[name].add(credit_code)
    return {name: codes.pop() for name, codes in credit_codes.items() if len(codes) == 1}
