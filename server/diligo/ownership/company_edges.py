"""Loads the edges that end at companies: their holders, officers and branches."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence

from sqlmodel import Session

from diligo.companies.link_rows import LinkRow, fetch_company_links
from diligo.companies.models import HOLDINGS, Relationship
from diligo.ownership.holder_lists import select_holder_list
from diligo.ownership.nodes import Edge, Node
from diligo.ownership.resolution import resolve_edges


def load_company_edges(
    session: Session,
    companies: Iterable[Node],
    relationships: Collection[Relationship] = HOLDINGS,
    rows: Sequence[LinkRow] | None = None,
) -> dict[str, list[Edge]]:
    """Return by node id each company's holders, largest first, then its other edges.

    relationships has both of HOLDINGS or neither. An absent key reads as an empty list.
    rows are fetched unless they are given.
    """
    nodes = {node.company_id: node for node in companies if node.company_id is not None}
    edges: dict[str, list[Edge]] = defaultdict(list)
    if not nodes:
        return edges
    if rows is None:
        rows = fetch_company_links(session, nodes, relationships)
    for edge in resolve_edges(session, rows, nodes):
        if edge.relationship in relationships:
            edges[edge.company.id].append(edge)
    for node_id, company_edges in edges.items():
        holdings = [edge for edge in company_edges if edge.relationship in HOLDINGS]
        others = [edge for edge in company_edges if edge.relationship not in HOLDINGS]
        edges[node_id] = select_holder_list(holdings) + others
    return edges
