"""Loads the holders above a company, level by level, within the traversal limits."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field, replace

from sqlmodel import Session

from diligo.ownership.company_edges import load_company_edges
from diligo.ownership.nodes import Edge, Node

MAX_DEPTH = 10
MAX_PARTY_COUNT = 2000


@dataclass
class Structure:
    root: Node
    # By node id, nearest to root first. The depth of root is 0.
    nodes: dict[str, Node] = field(default_factory=dict)
    depths: dict[str, int] = field(default_factory=dict)
    # By company id, largest stake first. A company without a known holder has no entry.
    holders: dict[str, list[Edge]] = field(default_factory=dict)
    # The persons that stand for namesakes in several companies.
    matched_ids: set[str] = field(default_factory=set)
    # The companies of which a limit omitted at least one holder.
    cut_ids: set[str] = field(default_factory=set)

    def __post_init__(self) -> None:
        self.nodes[self.root.id] = self.root
        self.depths[self.root.id] = 0

    @property
    def is_cut(self) -> bool:
        return bool(self.cut_ids)

    def get_usable_holders(self, company_id: str) -> list[Edge]:
        """Return the holdings from which ownership and control may be inferred."""
        edges = self.holders.get(company_id, ())
        return [edge for edge in edges if edge.share_ratio and not edge.is_over_100_percent]


def load_structures(
    session: Session, companies: Iterable[Node], known_holders: Mapping[str, list[Edge]]
) -> list[Structure]:
    """Return one structure for each of companies, with the same queries for all of them.

    known_holders has the holder lists that are already loaded, by company node id.
    """
    structures = [Structure(company) for company in companies]
    frontiers = [[structure.root] for structure in structures]
    holders = dict(known_holders)
    while any(frontiers):
        missing = {node.id: node for nodes in frontiers for node in nodes if node.id not in holders}
        loaded = load_company_edges(session, missing.values())
        holders |= {node_id: loaded[node_id] for node_id in missing}
        frontiers = [
            add_level(structure, frontier, holders)
            for structure, frontier in zip(structures, frontiers, strict=True)
        ]
    for structure in structures:
        match_persons(structure)
    return structures


def add_level(
    structure: Structure, frontier: Iterable[Node], holders: Mapping[str, list[Edge]]
) -> list[Node]:
    """Add the holders of the companies in frontier, and return the new companies among them."""
    new_companies = []
    for company in frontier:
        depth = structure.depths[company.id] + 1
        for edge in holders.get(company.id, ()):
            party = edge.party
            if party.id not in structure.nodes:
                # nodes also holds root, which does not count as a party.
                if depth > MAX_DEPTH or len(structure.nodes) > MAX_PARTY_COUNT:
                    structure.cut_ids.add(company.id)
                    continue
                structure.nodes[party.id] = party
                structure.depths[party.id] = depth
                if party.kind == "company":
                    new_companies.append(party)
            structure.holders.setdefault(company.id, []).append(edge)
    return new_companies


def match_persons(structure: Structure) -> None:
    """Merge the persons of one name, unless identifiers show that there are several."""
    namesakes = defaultdict(list)
    for node in structure.nodes.values():
        if node.kind == "person":
            namesakes[node.normalized_name].append(node)
    replacements: dict[str, Node] = {}
    for first, *others in namesakes.values():
        if others and sum(bool(node.identifier) for node in (first, *others)) <= 1:
            structure.matched_ids.add(first.id)
            replacements |= {other.id: first for other in others}
    if not replacements:
        return
    for node_id in replacements:
        del structure.nodes[node_id], structure.depths[node_id]
    for edges in structure.holders.values():
        for index, edge in enumerate(edges):
            if edge.party.id in replacements:
                edges[index] = replace(edge, party=replacements[edge.party.id])
