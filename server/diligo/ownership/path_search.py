"""Finds the shortest paths between two companies by bidirectional breadth-first search."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import chain, islice
from operator import attrgetter
from typing import NamedTuple

from sqlmodel import Session

from diligo.companies.models import Relationship
from diligo.ownership.link_counts import count_links
from diligo.ownership.links import load_company_edges, load_party_edges
from diligo.ownership.nodes import Edge, Node

MAX_STEP_COUNT = 6
MAX_INTERMEDIARY_LINK_COUNT = 200
# The number of links that one search may load.
MAX_LOADED_LINK_COUNT = 8000
RELATIONSHIPS = tuple(Relationship)
# Distinguishes a legal entity from a pooled holder (其他股东) and from an unrecognized person.
LEGAL_FORM_PATTERN = re.compile(
    r"公司|合伙|基金|银行|集团|信托|大学|研究[院所]|合作社"
    r"|\b(ltd|limited|inc|corp|corporation|company|llc|llp|l\.?p|plc|gmbh|ag|b\.?v|s\.?a|fund)\b",
    re.IGNORECASE,
)

# Each step has every edge between two consecutive parties.
Step = list[Edge]


class SearchResult(NamedTuple):
    # Each path's steps, from the first company to the second.
    paths: list[list[Step]]
    # Those that both companies reach come first.
    skipped_nodes: list[Node]
    is_limit_reached: bool


@dataclass
class Traversal:
    """The search from one of the two companies."""

    frontier: dict[str, Node]
    frontier_link_count: int
    # By the id of each visited node: the steps to it, by the id of the previous node.
    predecessors: dict[str, dict[str, Step]]
    skipped_nodes: dict[str, Node] = field(default_factory=dict)

    def visit_neighbors(self, edges: Sequence[Edge]) -> dict[str, Node]:
        """Record and return the unvisited nodes that edges join to the frontier."""
        neighbors: dict[str, Node] = {}
        for edge in edges:
            for node, neighbor in ((edge.party, edge.company), (edge.company, edge.party)):
                is_new = neighbor.id in neighbors or neighbor.id not in self.predecessors
                if is_new and node.id in self.frontier:
                    neighbors.setdefault(neighbor.id, neighbor)
                    steps = self.predecessors.setdefault(neighbor.id, {})
                    steps.setdefault(node.id, []).append(edge)
        return neighbors

    def advance_frontier(self, session: Session, neighbors: dict[str, Node]) -> None:
        intermediaries = list(filter(can_be_intermediary, neighbors.values()))
        link_counts = count_links(session, intermediaries)
        self.frontier = {}
        self.frontier_link_count = 0
        for node in intermediaries:
            if link_counts[node.id] > MAX_INTERMEDIARY_LINK_COUNT:
                self.skipped_nodes[node.id] = node
            else:
                self.frontier[node.id] = node
                self.frontier_link_count += link_counts[node.id]

    def generate_paths(self, node_id: str) -> Iterator[list[Step]]:
        """Yield the shortest paths from this traversal's company to node_id."""
        if not self.predecessors[node_id]:
            yield []
        for previous_id, step in self.predecessors[node_id].items():
            for path in self.generate_paths(previous_id):
                yield [*path, step]


def can_be_intermediary(node: Node) -> bool:
    """A party that is known only by a personal or generic name joins no two companies."""
    if node.kind == "organization":
        return bool(node.identifier or LEGAL_FORM_PATTERN.search(node.name))
    return node.kind == "company" or (node.kind == "person" and node.identifier is not None)


def search_paths(
    session: Session,
    companies: tuple[Node, Node],
    max_path_count: int,
    inferred_edges: Sequence[Edge] = (),
) -> SearchResult:
    """companies must differ. inferred_edges are searched besides the stored links."""
    link_counts = count_links(session, companies)
    forward, backward = (
        Traversal({node.id: node}, link_counts[node.id], {node.id: {}}) for node in companies
    )
    paths: list[list[Step]] = []
    loaded_link_count = 0
    for step_count in range(1, MAX_STEP_COUNT + 1):
        traversal, opposite = sorted((forward, backward), key=attrgetter("frontier_link_count"))
        loaded_link_count += traversal.frontier_link_count
        if loaded_link_count > MAX_LOADED_LINK_COUNT:
            break
        edges = _load_edges(session, list(traversal.frontier.values()))
        neighbors = traversal.visit_neighbors([*edges, *inferred_edges])
        joined_paths = (
            first_half + second_half[::-1]
            for node_id in neighbors
            if node_id in opposite.frontier
            for first_half in forward.generate_paths(node_id)
            for second_half in backward.generate_paths(node_id)
        )
        paths = list(islice(joined_paths, max_path_count))
        if paths or step_count == MAX_STEP_COUNT:
            break
        traversal.advance_frontier(session, neighbors)
        if not traversal.frontier:
            break
    skipped_nodes = sorted(
        (forward.skipped_nodes | backward.skipped_nodes).values(),
        key=lambda node: not (node.id in forward.predecessors and node.id in backward.predecessors),
    )
    return SearchResult(paths, skipped_nodes, loaded_link_count > MAX_LOADED_LINK_COUNT)


def _load_edges(session: Session, nodes: Sequence[Node]) -> list[Edge]:
    incoming_edges = load_company_edges(session, nodes, RELATIONSHIPS)
    outgoing_edges = load_party_edges(session, nodes, RELATIONSHIPS)
    return list(chain(*incoming_edges.values(), *outgoing_edges.values()))
