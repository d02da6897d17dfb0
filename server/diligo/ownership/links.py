"""Loads the edges of many companies or parties in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.companies.json_rows import fetch_json_rows
from diligo.companies.models import AliasKind, Relationship
from diligo.ownership.holder_lists import select_holder_list
from diligo.ownership.nodes import HOLDINGS, Edge, Node, build_company_node, get_edge_order
from diligo.ownership.resolution import (
    LinkRow,
    fetch_rows,
    resolve_edges,
)

# The fields of LinkRow. A stake is text, because a JSON number would be read as a float.
LINK_JSON = """JSON_ARRAY(
    l.company_id, l.record_id, l.relationship, l.party_name, l.normalized_party_name,
    l.party_identifier, l.party_type, l.position, CAST(l.share_ratio AS CHAR), l.source_id, l.as_of
)"""
# A link, then the credit code, name and normalized name of its company.
JoinedRow = tuple[LinkRow, str, str, str]
LINK_ROWS = TypeAdapter(list[LinkRow])
JOINED_ROWS = TypeAdapter(list[JoinedRow])

# Rows of other relationships supply person identifiers, which are longer than credit codes.
SELECT_COMPANY_LINKS = f"""
    SELECT GROUP_CONCAT({LINK_JSON}) FROM party_links l
    WHERE l.company_id IN %(company_ids)s
    AND (l.relationship IN %(relationships)s OR CHAR_LENGTH(l.party_identifier) > 18
        AND (l.company_id, l.normalized_party_name) IN (
            SELECT company_id, normalized_party_name FROM party_links
            WHERE company_id IN %(company_ids)s AND relationship IN %(relationships)s
            AND party_identifier IS NULL))
"""
SELECT_LINKS = f"""
    SELECT JSON_ARRAY({LINK_JSON}, c.credit_code, c.name, c.normalized_name)
    FROM party_links l JOIN companies c ON c.id = l.company_id
"""
# By parameter: the clause that selects the candidate links of parties.
PARTY_CLAUSES = {
    "codes": "WHERE l.party_identifier IN %(codes)s AND l.relationship IN %(relationships)s",
    "names": """WHERE l.normalized_party_name IN %(names)s AND l.relationship IN %(relationships)s
        AND (l.party_identifier IS NULL OR CHAR_LENGTH(l.party_identifier) > 18)""",
    "identifiers": """JOIN party_links identified ON identified.company_id = l.company_id
        AND identified.normalized_party_name = l.normalized_party_name
        WHERE identified.party_identifier IN %(identifiers)s""",
    "persons": "WHERE (c.credit_code, l.normalized_party_name) IN %(persons)s",
}
SELECT_FORMER_NAMES = f"""
    SELECT normalized_value FROM company_aliases
    WHERE company_id IN %(company_ids)s AND kind = '{AliasKind.FORMER_NAME}'
"""
# The companies for which select_holder_list may drop or flag a link.
SELECT_IRREGULAR_COMPANIES = """
    SELECT company_id FROM party_links
    WHERE company_id IN %(company_ids)s AND relationship IN %(relationships)s
    GROUP BY company_id
    HAVING MIN(source_id) <> MAX(source_id) OR MIN(relationship) <> MAX(relationship)
    OR SUM(share_ratio) > 100
"""


def load_company_edges(
    session: Session, companies: Iterable[Node], relationships: Collection[Relationship] = HOLDINGS
) -> dict[str, list[Edge]]:
    """Return by node id each company's holders, largest first, then its other edges.

    relationships has both of HOLDINGS or neither. An absent key reads as an empty list.
    """
    nodes = {node.company_id: node for node in companies if node.company_id is not None}
    edges: dict[str, list[Edge]] = defaultdict(list)
    if not nodes:
        return edges
    rows = fetch_json_rows(
        session,
        LINK_ROWS,
        SELECT_COMPANY_LINKS,
        company_ids=list(nodes),
        relationships=list(map(str, relationships)),
    )
    for edge in resolve_edges(session, rows, nodes):
        if edge.relationship in relationships:
            edges[edge.company.id].append(edge)
    for node_id, company_edges in edges.items():
        holdings = [edge for edge in company_edges if edge.relationship in HOLDINGS]
        others = [edge for edge in company_edges if edge.relationship not in HOLDINGS]
        edges[node_id] = select_holder_list(holdings) + others
    return edges


def load_party_edges(
    session: Session, parties: Iterable[Node], relationships: Collection[Relationship] = HOLDINGS
) -> dict[str, list[Edge]]:
    """Return by node id the edges that start at each party of any kind, largest stake first.

    This is the inverse of load_company_edges. An absent key reads as an empty list.
    """
    return load_limited_party_edges(session, parties, relationships)[0]


def load_limited_party_edges(
    session: Session,
    parties: Iterable[Node],
    relationships: Collection[Relationship],
    row_limit: int | None = None,
) -> tuple[dict[str, list[Edge]], bool]:
    """Return what load_party_edges does from at most row_limit links, and whether more exist."""
    nodes = {node.id: node for node in parties}
    keys = _collect_party_keys(session, nodes.values())
    edges: dict[str, list[Edge]] = defaultdict(list)
    if not keys:
        return edges, False
    statement = " UNION ALL ".join(SELECT_LINKS + PARTY_CLAUSES[key] for key in keys)
    if row_limit is not None:
        statement += f" LIMIT {row_limit + 1}"
    rows = fetch_json_rows(
        session, JOINED_ROWS, statement, relationships=list(map(str, relationships)), **keys
    )
    for edge in sorted(_build_edges(session, rows[:row_limit]), key=get_edge_order):
        if edge.party.id in nodes and edge.relationship in relationships:
            edges[edge.party.id].append(edge)
    return edges, row_limit is not None and len(rows) > row_limit


def find_edges(session: Session, clause: str, **parameters: Any) -> list[Edge]:
    """Return the edges that clause selects from party_links l joined with companies c.

    clause is SQL from WHERE on. Holdings outside a company's chosen list are dropped.
    """
    rows = fetch_json_rows(session, JOINED_ROWS, SELECT_LINKS + clause, **parameters)
    return _build_edges(session, rows)


def _collect_party_keys(session: Session, parties: Collection[Node]) -> dict[str, list[Any]]:
    keys: dict[str, list[Any]] = defaultdict(list)
    for party in parties:
        if party.kind != "person":
            keys["names"].append(party.normalized_name)
            if code := party.credit_code or party.identifier:
                keys["codes"].append(code)
        elif party.identifier:
            keys["identifiers"].append(party.identifier)
        else:
            keys["persons"].append((party.person_credit_code, party.normalized_name))
    if company_ids := [party.company_id for party in parties if party.company_id is not None]:
        rows = fetch_rows(session, SELECT_FORMER_NAMES, company_ids=company_ids)
        keys["names"] += [name for (name,) in rows]
    return keys


def _build_edges(session: Session, rows: Sequence[JoinedRow]) -> list[Edge]:
    links = {row[0].record_id: row[0] for row in rows}
    companies = {
        link.company_id: build_company_node(link.company_id, credit_code, name, normalized_name)
        for link, credit_code, name, normalized_name in rows
    }
    edges = resolve_edges(session, list(links.values()), companies)
    held_ids = {edge.company.company_id for edge in edges if edge.relationship in HOLDINGS}
    if not held_ids:
        return edges
    irregular_rows = fetch_rows(
        session,
        SELECT_IRREGULAR_COMPANIES,
        company_ids=list(held_ids),
        relationships=list(map(str, HOLDINGS)),
    )
    if not irregular_rows:
        return edges
    holder_lists = load_company_edges(session, [companies[row[0]] for row in irregular_rows])
    chosen_edges = {edge.record_id: edge for holders in holder_lists.values() for edge in holders}
    return [
        chosen_edges.get(edge.record_id, edge)
        for edge in edges
        if edge.record_id in chosen_edges
        or edge.relationship not in HOLDINGS
        or edge.company.id not in holder_lists
    ]
