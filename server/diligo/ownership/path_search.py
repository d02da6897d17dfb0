"""Finds the shortest paths between two companies by bidirectional breadth-first search."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import chain, islice, permutations
from operator import attrgetter
from typing import NamedTuple

from sqlmodel import Session

from diligo.companies.models import Relationship
from diligo.ownership.company_edges import load_company_edges
from diligo.ownership.link_counts import count_links
from diligo.ownership.nodes import Edge, Node
from diligo.ownership.party_edges import load_limited_party_edges, load_party_edges

MAX_STEP_COUNT = 6
MAX_INTERMEDIARY_LINK_COUNT = 200
# The number of links that one search may load.
MAX_LOADED_LINK_COUNT = 8000
# The number of nodes whose links one query counts.
COUNT_BATCH_SIZE = 200
# Beyond this many links, the last step loads only the edges between the two frontiers.
MAX_LAST_STEP_LINK_COUNT = 500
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
    # An uncounted node is taken to have one link.
    frontier_link_count: int
    # By the id of each visited node: the steps to it, by the id of the previous node.
    predecessors: dict[str, dict[str, Step]]
    uncounted_nodes: dict[str, Node] = field(default_factory=dict)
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
        self.frontier = {key: node for key, node in neighbors.items() if can_be_intermediary(node)}
        self.uncounted_nodes = dict(self.frontier)
        self.frontier_link_count = len(self.frontier)
        self.count_next_batch(session)

    def count_next_batch(self, session: Session) -> None:
        self.count_frontier_links(session, list(islice(self.uncounted_nodes, COUNT_BATCH_SIZE)))

    def count_frontier_links(self, session: Session, node_ids: Iterable[str]) -> None:
        """Count the uncounted nodes among node_ids, and skip those with too many links."""
        nodes = [self.uncounted_nodes.pop(key) for key in node_ids if key in self.uncounted_nodes]
        for node_id, link_count in count_links(session, nodes).items():
            self.frontier_link_count -= 1
            if link_count > MAX_INTERMEDIARY_LINK_COUNT:
                self.skipped_nodes[node_id] = self.frontier.pop(node_id)
            else:
                self.frontier_link_count += link_count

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
    is_limit_reached = False
    for step_count in range(1, MAX_STEP_COUNT + 1):
        is_last_step = step_count == MAX_STEP_COUNT
        link_limit = MAX_LOADED_LINK_COUNT - loaded_link_count
        if is_last_step:
            link_limit = min(link_limit, MAX_LAST_STEP_LINK_COUNT)
        traversal, opposite = _sort_traversals(session, forward, backward, link_limit)
        if not traversal.frontier:
            break
        if traversal.frontier_link_count <= link_limit:
            loaded_link_count += traversal.frontier_link_count
            edges = [*_load_edges(session, list(traversal.frontier.values())), *inferred_edges]
        elif is_last_step:
            edges = [*_load_joining_edges(session, traversal, opposite), *inferred_edges]
            ends = (node.id for edge in edges for node in (edge.party, edge.company))
            traversal.count_frontier_links(session, ends)
        else:
            is_limit_reached = True
            break
        neighbors = traversal.visit_neighbors(edges)
        opposite.count_frontier_links(session, neighbors)
        joined_paths = (
            first_half + second_half[::-1]
            for node_id in neighbors
            if node_id in opposite.frontier
            for first_half in forward.generate_paths(node_id)
            for second_half in backward.generate_paths(node_id)
        )
        paths = list(islice(joined_paths, max_path_count))
        if paths or is_last_step:
            break
        traversal.advance_frontier(session, neighbors)
    skipped_nodes = sorted(
        (forward.skipped_nodes | backward.skipped_nodes).values(),
        key=lambda node: not (node.id in forward.predecessors and node.id in backward.predecessors),
    )
    return SearchResult(paths, skipped_nodes, is_limit_reached)


def _sort_traversals(
    session: Session, forward: Traversal, backward: Traversal, link_limit: int
) -> list[Traversal]:
    """Return the one whose frontier has fewer links first, counting only as many as decide that.

    Counting also stops when both have over link_limit.
    """
    while True:
        smaller, larger = sorted((forward, backward), key=attrgetter("frontier_link_count"))
        if not smaller.uncounted_nodes or smaller.frontier_link_count > link_limit:
            return [smaller, larger]
        smaller.count_next_batch(session)


def _load_edges(session: Session, nodes: Sequence[Node]) -> list[Edge]:
    incoming_edges = load_company_edges(session, nodes, RELATIONSHIPS)
    outgoing_edges = load_party_edges(session, nodes, RELATIONSHIPS)
    return list(chain(*incoming_edges.values(), *outgoing_edges.values()))


def _load_joining_edges(session: Session, first: Traversal, second: Traversal) -> list[Edge]:
    """Return the edges between the two frontiers, in either direction."""
    edges: list[Edge] = []
    for sources, targets in permutations([first.frontier.values(), second.frontier.values()]):
        if target_ids := [node.company_id for node in targets if node.company_id is not None]:
            edges_by_party, _ = load_limited_party_edges(
                session, sources, RELATIONSHIPS, target_ids=target_ids
            )
            edges += chain(*edges_by_party.values())
    return edges
