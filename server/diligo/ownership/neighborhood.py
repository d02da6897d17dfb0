"""A company's direct holders, investees and officers."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple

from sqlmodel import Session

from diligo.companies.link_rows import LinkRow
from diligo.companies.models import HOLDINGS, ROLES, Company
from diligo.ownership.company_edges import load_company_edges
from diligo.ownership.nodes import Edge, Node, get_company_node
from diligo.ownership.parties import describe_link, describe_parties
from diligo.ownership.party_edges import load_limited_party_edges
from diligo.ownership.schemas import Neighborhood, Party

MAX_HOLDER_COUNT = 200
MAX_INVESTEE_COUNT = 50
MAX_ROLE_COUNT = 100
MAX_LOADED_INVESTMENT_COUNT = 5000


class NeighborEdges(NamedTuple):
    """A company's edges, of which a response lists the first."""

    center: Node
    holders: list[Edge]
    investments: list[Edge]
    roles: list[Edge]
    # The company has more than MAX_LOADED_INVESTMENT_COUNT investments.
    are_investments_cut: bool = False

    def get_listed_edges(self) -> list[Edge]:
        edges = (
            self.holders[:MAX_HOLDER_COUNT]
            + self.investments[:MAX_INVESTEE_COUNT]
            + self.roles[:MAX_ROLE_COUNT]
        )
        # A company's holding in itself is among both its holders and its investments.
        return list({edge.record_id: edge for edge in edges}.values())

    def get_listed_nodes(self) -> list[Node]:
        ends = (node for edge in self.get_listed_edges() for node in (edge.party, edge.company))
        return list({node.id: node for node in (self.center, *ends)}.values())


def get_neighborhood(session: Session, company: Company, now: datetime) -> Neighborhood:
    edges = load_neighbor_edges(session, get_company_node(company))
    return describe_neighborhood(edges, describe_parties(session, edges.get_listed_nodes(), now))


def load_neighbor_edges(
    session: Session,
    center: Node,
    rows: Sequence[LinkRow] | None = None,
    *,
    may_invest: bool = True,
) -> NeighborEdges:
    """rows are the center's holdings and roles, which are fetched unless they are given."""
    edges = load_company_edges(session, [center], HOLDINGS + ROLES, rows)[center.id]
    holders = [edge for edge in edges if edge.relationship in HOLDINGS]
    investments, is_cut = load_limited_party_edges(
        session, [center] if may_invest else [], HOLDINGS, MAX_LOADED_INVESTMENT_COUNT
    )
    return NeighborEdges(center, holders, investments[center.id], edges[len(holders) :], is_cut)


def describe_neighborhood(edges: NeighborEdges, parties: Mapping[str, Party]) -> Neighborhood:
    return Neighborhood(
        center_id=edges.center.id,
        parties=[parties[node.id] for node in edges.get_listed_nodes()],
        links=list(map(describe_link, edges.get_listed_edges())),
        holder_count=len(edges.holders),
        investee_count=len(edges.investments),
    )
