"""Turns rows of party_links into edges, resolving each party to a company where it is one."""

from collections.abc import Mapping, Sequence

from sqlmodel import Session

from diligo.companies.link_rows import LinkRow, classify_link, get_credit_code
from diligo.companies.parties import resolve_companies
from diligo.ownership.nodes import (
    Edge,
    Node,
    build_company_node,
    build_outside_node,
    build_person_node,
)


def resolve_edges(
    session: Session, rows: Sequence[LinkRow], companies: Mapping[int, Node]
) -> list[Edge]:
    """Return one edge for each of rows, in order. companies has each row's company_id.

    A person's identifier extends to the rows that have the same company and name.
    """
    kinds = [row.party_kind or classify_link(row) for row in rows]
    names, codes, person_identifiers = set(), set(), {}
    for row, kind in zip(rows, kinds, strict=True):
        if kind == "person":
            if row.party_identifier:
                person_identifiers[row.company_id, row.normalized_party_name] = row.party_identifier
        elif code := get_credit_code(row):
            codes.add(code)
        else:
            names.add(row.normalized_party_name)
    by_name, by_code = resolve_companies(session, names, codes)
    nodes = {match: build_company_node(*match) for match in by_code.values()}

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
            code = get_credit_code(row)
            match = by_code.get(code) if code else by_name.get(normalized_name)
            party = nodes[match] if match else build_outside_node(kind, name, normalized_name, code)
        edge = Edge(
            party,
            company,
            row.relationship,
            row.share_ratio,
            row.position,
            row.record_id,
            row.source_id,
            row.as_of,
        )
        edges.append(edge)
    return edges
