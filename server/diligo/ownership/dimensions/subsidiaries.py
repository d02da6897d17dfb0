"""Finds the companies that a party controls, from holdings that are already loaded."""

from collections import defaultdict, deque
from collections.abc import Mapping, Sequence
from contextlib import suppress
from decimal import Decimal
from fractions import Fraction
from graphlib import CycleError, TopologicalSorter
from typing import NamedTuple

from diligo.ownership.nodes import Edge, Node

MAJORITY_PERCENT = Decimal(50)
NO_VOTES = Decimal(0)


class Subsidiary(NamedTuple):
    node: Node
    depth: int
    # The largest of the holdings that gave control.
    main_holding: Edge
    # The holdings of the parent and of all its subsidiaries in node.
    holdings: list[Edge]


def find_subsidiaries(
    parent: Node, investments: Mapping[str, Sequence[Edge]]
) -> dict[str, Subsidiary]:
    """Return by node id, nearest first, the companies of which parent's side holds over half."""
    subsidiaries: dict[str, Subsidiary] = {}
    holdings: dict[str, list[Edge]] = defaultdict(list)
    voting_percents: dict[str, Decimal] = {}
    queue = deque([parent.id])
    while queue:
        for edge in investments.get(queue.popleft(), ()):
            company = edge.company
            company_id = company.id
            if company_id == parent.id or company.kind != "company" or edge.is_over_100_percent:
                continue
            edges = holdings[company_id]
            edges.append(edge)
            percent = voting_percents.get(company_id, NO_VOTES) + (edge.share_ratio or NO_VOTES)
            voting_percents[company_id] = percent
            if percent > MAJORITY_PERCENT and company_id not in subsidiaries:
                main_holding = max(edges, key=lambda item: item.share_ratio or NO_VOTES)
                holder = subsidiaries.get(main_holding.party.id)
                depth = holder.depth + 1 if holder else 1
                subsidiaries[company_id] = Subsidiary(company, depth, main_holding, edges)
                queue.append(company_id)
    return subsidiaries


def compute_stakes(parent: Node, subsidiaries: Mapping[str, Subsidiary]) -> dict[str, Fraction]:
    """Return parent's stakes by node id, except those behind a cycle or an unknown stake."""
    sorter = TopologicalSorter(
        {key: [edge.party.id for edge in item.holdings] for key, item in subsidiaries.items()}
    )
    # The sorter still yields the nodes that do not depend on a cycle.
    with suppress(CycleError):
        sorter.prepare()
    stakes = {parent.id: Fraction(1)}
    while node_ids := sorter.get_ready():
        for node_id in subsidiaries.keys() & node_ids:
            holdings = subsidiaries[node_id].holdings
            parts = [
                stakes[edge.party.id] * Fraction(edge.share_ratio) / 100
                for edge in holdings
                if edge.party.id in stakes and edge.share_ratio is not None
            ]
            if len(parts) == len(holdings):
                stakes[node_id] = sum(parts, Fraction(0))
        sorter.done(*node_ids)
    return stakes


def list_main_chain(node_id: str, subsidiaries: Mapping[str, Subsidiary]) -> list[Edge]:
    """Return the holdings from the parent down to the subsidiary node_id."""
    edges: list[Edge] = []
    while subsidiary := subsidiaries.get(node_id):
        edges.insert(0, subsidiary.main_holding)
        node_id = subsidiary.main_holding.party.id
    return edges
