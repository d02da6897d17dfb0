"""Turns rows of party_links into edges, resolving each party to a company where it is one."""

from collections.abc import Collection, Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple

from sqlmodel import Session

from diligo.companies.parties import resolve_company_names
from diligo.ownership.nodes import (
    ROLES,
    Edge,
    Node,
    build_company_node,
    build_outside_node,
    build_person_node,
)
from diligo.ownership.party_kinds import classify_party
from diligo.ownership.schemas import PartyKind

CREDIT_CODE_LENGTH = 18
COMPANY_COLUMNS = "c.id, c.credit_code, c.name, c.normalized_name"


class LinkRow(NamedTuple):
    company_id: int
    record_id: int
    relationship: str
    party_name: str
    normalized_party_name: str
    party_identifier: str | None
    party_type: str | None
    position: str | None
    share_ratio: Decimal | None
    source_id: int
    as_of: date


def fetch_rows(session: Session, statement: str, **parameters: Any) -> Sequence[Any]:
    """Run driver-level SQL, which expands long lists faster than SQLAlchemy does."""
    return session.connection().exec_driver_sql(statement, parameters).all()


def load_company_nodes(session: Session, credit_codes: Collection[str]) -> dict[str, Node]:
    """Return nodes by credit code, omitting the codes that are not in the registry."""
    if not credit_codes:
        return {}
    statement = f"SELECT {COMPANY_COLUMNS} FROM companies c WHERE c.credit_code IN %(codes)s"
    rows = fetch_rows(session, statement, codes=list(credit_codes))
    return {row[1]: build_company_node(*row) for row in rows}


def resolve_edges(
    session: Session, rows: Sequence[LinkRow], companies: Mapping[int, Node]
) -> list[Edge]:
    """Return one edge for each of rows, in order. companies has each row's company_id.

    A person's identifier extends to the rows that have the same company and name.
    """
    kinds = [_classify_row(row) for row in rows]
    names = set()
    person_identifiers = {}
    for row, kind in zip(rows, kinds, strict=True):
        if kind == "person" and row.party_identifier:
            person_identifiers[row.company_id, row.normalized_party_name] = row.party_identifier
        elif kind != "person" and not _get_credit_code(row):
            names.add(row.normalized_party_name)
    codes_by_name = resolve_company_names(session, names)
    stated_codes = filter(None, map(_get_credit_code, rows))
    nodes = load_company_nodes(session, {*stated_codes, *codes_by_name.values()})

    edges = []
    for row, kind in zip(rows, kinds, strict=True):
        company = companies[row.company_id]
        name, normalized_name = row.party_name, row.normalized_party_name
        if kind == "person":
            identifier = row.party_identifier or person_identifiers.get(
                (row.company_id, normalized_name)
            )
            party = build_person_node(company, name, normalized_name, identifier)
        else:
            code = _get_credit_code(row) or codes_by_name.get(normalized_name)
            party = nodes.get(code or "") or build_outside_node(kind, name, normalized_name, code)
        details = (row.share_ratio, row.position, row.record_id, row.source_id, row.as_of)
        edges.append(Edge(party, company, row.relationship, *details))
    return edges


def _get_credit_code(row: LinkRow) -> str | None:
    identifier = row.party_identifier
    return identifier if identifier and len(identifier) == CREDIT_CODE_LENGTH else None


def _classify_row(row: LinkRow) -> PartyKind:
    is_officer = row.relationship in ROLES
    kind = classify_party(
        row.party_name, row.normalized_party_name, row.party_type, is_officer=is_officer
    )
    return "organization" if kind == "person" and _get_credit_code(row) else kind
