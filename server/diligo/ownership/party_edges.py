"""Loads the edges that start at parties: their holdings and positions in companies."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.companies.link_rows import HAS_PERSON_IDENTIFIER, LINK_JSON, LinkRow
from diligo.companies.models import HOLDINGS, AliasKind, Relationship
from diligo.companies.queries import build_json_array, fetch_json_rows, quote_json
from diligo.ownership.company_edges import load_company_edges
from diligo.ownership.nodes import Edge, Node, build_company_node, get_edge_order
from diligo.ownership.resolution import resolve_edges

# A link, then its company's credit code, name, normalized name and whether its list is irregular.
JoinedRow = tuple[LinkRow, str, str, str, bool]
JOINED_ROWS = TypeAdapter(list[JoinedRow])
JOINED_JSON = build_json_array(
    LINK_JSON,
    quote_json("c.credit_code"),
    quote_json("c.name"),
    quote_json("c.normalized_name"),
    "i.company_id IS NOT NULL",
)
SELECT_LINKS = f"""
    SELECT {JOINED_JSON} AS link FROM party_links l JOIN companies c ON c.id = l.company_id
    LEFT JOIN irregular_holder_lists i ON i.company_id = l.company_id
"""
# A link that states a credit code is found by that code alone.
IS_MATCHED_BY_NAME = f"""l.relationship IN %(relationships)s
    AND (l.party_identifier IS NULL OR {HAS_PERSON_IDENTIFIER})"""
# By parameter: the clause that selects the candidate links of parties.
PARTY_CLAUSES = {
    "codes": "WHERE l.party_identifier IN %(codes)s AND l.relationship IN %(relationships)s",
    "names": f"WHERE l.normalized_party_name IN %(names)s AND {IS_MATCHED_BY_NAME}",
    # The links under the companies' former names.
    "company_ids": f"""JOIN company_aliases a ON a.normalized_value = l.normalized_party_name
        WHERE a.company_id IN %(company_ids)s AND a.kind = '{AliasKind.FORMER_NAME}'
        AND a.normalized_value <> (SELECT normalized_name FROM companies WHERE id = a.company_id)
        AND {IS_MATCHED_BY_NAME}""",
    "identifiers": """JOIN party_links identified ON identified.company_id = l.company_id
        AND identified.normalized_party_name = l.normalized_party_name
        WHERE identified.party_identifier IN %(identifiers)s""",
    "persons": "WHERE (c.credit_code, l.normalized_party_name) IN %(persons)s",
}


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
    target_ids: Collection[int] | None = None,
) -> tuple[dict[str, list[Edge]], bool]:
    """Return what load_party_edges does from at most row_limit links, and whether more exist.

    target_ids, which must not be empty, restricts the edges to those that end at these companies.
    """
    nodes = {node.id: node for node in parties}
    keys = _collect_party_keys(nodes.values())
    edges: dict[str, list[Edge]] = defaultdict(list)
    if not keys:
        return edges, False
    condition = " AND l.company_id IN %(target_ids)s" if target_ids else ""
    statement = " UNION ALL ".join(SELECT_LINKS + PARTY_CLAUSES[key] + condition for key in keys)
    if row_limit is not None:
        statement += f" LIMIT {row_limit + 1}"
    rows = _fetch_links(
        session,
        statement,
        relationships=list(map(str, relationships)),
        target_ids=list(target_ids or ()),
        **keys,
    )
    for edge in sorted(_build_edges(session, rows[:row_limit]), key=get_edge_order):
        if edge.party.id in nodes and edge.relationship in relationships:
            edges[edge.party.id].append(edge)
    return edges, row_limit is not None and len(rows) > row_limit


def find_edges(session: Session, clause: str, **parameters: Any) -> list[Edge]:
    """Return the edges that clause selects from party_links l joined with companies c.

    clause is SQL from WHERE on. Holdings outside a company's chosen list are dropped.
    """
    return _build_edges(session, _fetch_links(session, SELECT_LINKS + clause, **parameters))


def _fetch_links(session: Session, statement: str, **parameters: Any) -> list[JoinedRow]:
    statement = f"SELECT GROUP_CONCAT(link) FROM ({statement}) AS links"
    return fetch_json_rows(session, JOINED_ROWS, statement, **parameters)


def _collect_party_keys(parties: Collection[Node]) -> dict[str, list[Any]]:
    keys: dict[str, list[Any]] = defaultdict(list)
    for party in parties:
        if party.kind != "person":
            keys["names"].append(party.normalized_name)
            if code := party.credit_code or party.identifier:
                keys["codes"].append(code)
            if party.company_id is not None:
                keys["company_ids"].append(party.company_id)
        elif party.identifier:
            keys["identifiers"].append(party.identifier)
        else:
            keys["persons"].append((party.person_credit_code, party.normalized_name))
    return keys


def _build_edges(session: Session, rows: Sequence[JoinedRow]) -> list[Edge]:
    links = {row[0].record_id: row[0] for row in rows}
    companies = {
        link.company_id: build_company_node(link.company_id, credit_code, name, normalized_name)
        for link, credit_code, name, normalized_name, _ in rows
    }
    edges = resolve_edges(session, list(links.values()), companies)
    irregular_ids = {
        row[0].company_id for row in rows if row[-1] and row[0].relationship in HOLDINGS
    }
    if not irregular_ids:
        return edges
    holder_lists = load_company_edges(session, [companies[key] for key in irregular_ids])
    chosen_edges = {edge.record_id: edge for holders in holder_lists.values() for edge in holders}
    return [
        chosen_edges.get(edge.record_id, edge)
        for edge in edges
        if edge.record_id in chosen_edges
        or edge.relationship not in HOLDINGS
        or edge.company.id not in holder_lists
    ]
