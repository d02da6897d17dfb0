"""Rows of party_links, and the kind of party that each one names."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.companies.models import ROLES, Relationship
from diligo.companies.party_kinds import PartyKind, classify_party
from diligo.companies.queries import build_json_array, fetch_json_rows, quote_json

CREDIT_CODE_LENGTH = 18


class LinkRow(NamedTuple):
    """The fields are in the order of LINK_JSON, which has no party_kind."""

    company_id: int
    record_id: int
    source_id: int
    relationship: str
    party_name: str
    normalized_party_name: str
    party_identifier: str | None
    party_type: str | None
    position: str | None
    share_ratio: Decimal | None
    as_of: date
    # The result of classify_link, in a stored overview. It makes party_type unnecessary.
    party_kind: PartyKind | None = None


LINK_ROWS = TypeAdapter(list[LinkRow])
LINK_JSON = build_json_array(
    "l.company_id",
    "l.record_id",
    "l.source_id",
    quote_json("l.relationship"),
    quote_json("l.party_name"),
    quote_json("l.normalized_party_name"),
    quote_json("l.party_identifier"),
    quote_json("l.party_type"),
    quote_json("l.position"),
    # A JSON number would be read as a float.
    quote_json("CAST(l.share_ratio AS CHAR)"),
    quote_json("CAST(l.as_of AS CHAR)"),
)
HAS_PERSON_IDENTIFIER = f"CHAR_LENGTH(l.party_identifier) > {CREDIT_CODE_LENGTH}"
# Rows of other relationships supply the identifiers of persons.
SELECT_COMPANY_LINKS = f"""
    SELECT GROUP_CONCAT({LINK_JSON}) FROM party_links l
    WHERE l.company_id IN %(company_ids)s
    AND (l.relationship IN %(relationships)s OR {HAS_PERSON_IDENTIFIER}
        AND (l.company_id, l.normalized_party_name) IN (
            SELECT company_id, normalized_party_name FROM party_links
            WHERE company_id IN %(company_ids)s AND relationship IN %(relationships)s
            AND party_identifier IS NULL))
"""


def fetch_company_links(
    session: Session, company_ids: Collection[int], relationships: Collection[Relationship]
) -> list[LinkRow]:
    """Return the links of relationships, and other links that identify one of their persons."""
    return fetch_json_rows(
        session,
        LINK_ROWS,
        SELECT_COMPANY_LINKS,
        company_ids=list(company_ids),
        relationships=list(map(str, relationships)),
    )


def get_credit_code(row: LinkRow) -> str | None:
    identifier = row.party_identifier
    return identifier if identifier and len(identifier) == CREDIT_CODE_LENGTH else None


def classify_link(row: LinkRow) -> PartyKind:
    is_officer = row.relationship in ROLES
    kind = classify_party(row.party_name, row.normalized_party_name, row.party_type, is_officer)
    return "organization" if kind == "person" and get_credit_code(row) else kind
