"""Tells in one query whether other companies' records can refer to a company.

No record refers to most companies, which saves them the searches that would find nothing.
"""

from typing import NamedTuple

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.companies.match_keys import compute_former_holder_key
from diligo.companies.models import AliasKind, Company
from diligo.companies.queries import fetch_json_rows


class References(NamedTuple):
    """The fields are in the order of SELECT_REFERENCES."""

    # Normalized, or None. Any record may use one of them, whatever the other fields say.
    former_names: list[str] | None
    # A link has the company's credit code or current name.
    is_named_by_link: bool
    is_named_as_former_holder: bool
    # Another company's record has the key of one of this company's records.
    shares_record_key: bool

    @property
    def may_be_linked(self) -> bool:
        return self.is_named_by_link or bool(self.former_names)


REFERENCE_ROWS = TypeAdapter(list[References])
SELECT_REFERENCES = f"""
    SELECT JSON_ARRAY(
        (SELECT JSON_ARRAYAGG(normalized_value) FROM company_aliases
            WHERE company_id = %(company_id)s AND kind = '{AliasKind.FORMER_NAME}'),
        EXISTS (SELECT 1 FROM party_links WHERE party_identifier = %(credit_code)s)
            OR EXISTS (SELECT 1 FROM party_links WHERE normalized_party_name = %(name)s),
        EXISTS (SELECT 1 FROM record_keys WHERE match_key = %(former_holder_key)s),
        EXISTS (SELECT 1 FROM record_keys own STRAIGHT_JOIN record_keys other
            ON other.match_key = own.match_key AND other.company_id <> own.company_id
            WHERE own.company_id = %(company_id)s)
    )
"""


def load_references(session: Session, company: Company) -> References:
    [references] = fetch_json_rows(
        session,
        REFERENCE_ROWS,
        SELECT_REFERENCES,
        company_id=company.id,
        credit_code=company.credit_code,
        name=company.normalized_name,
        former_holder_key=compute_former_holder_key(company.normalized_name),
    )
    return references
