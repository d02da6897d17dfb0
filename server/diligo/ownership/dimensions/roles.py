"""The dimensions about roles: a company's direct links, and its officers' other companies."""

from collections import defaultdict

from diligo.ownership.dimensions.entries import Derivation, Entry, LazyEntries, build_edge_entry
from diligo.ownership.dimensions.labels import ROLE_LABELS
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.nodes import Edge, Node
from diligo.schemas import LocalizedText


def derive_relationship_graph(relations: Relations) -> Derivation:
    neighbors = relations.neighbors

    def build_entry(link: tuple[Edge, Node, str]) -> Entry:
        edge, party, role = link
        return build_edge_entry(
            edge,
            (str(edge.record_id),),
            source_party=neighbors.center,
            target_party=party,
            relationship=ROLE_LABELS[role],
            position=edge.position,
            share_ratio=edge.share_ratio,
        )

    links: list[tuple[Edge, Node, str]] = [
        *((edge, edge.party, edge.role) for edge in neighbors.holders),
        *((edge, edge.party, edge.role) for edge in neighbors.roles),
        *((edge, edge.company, "investee") for edge in relations.investments),
    ]
    entries = LazyEntries(links, build_entry)
    is_checked = relations.coverage["officers"]
    coverage = relations.get_holder_coverage() if is_checked else []
    return Derivation(entries, coverage, neighbors.are_investments_cut)


def derive_officer_external_roles(relations: Relations) -> Derivation:
    group = relations.group
    edges_by_pair: dict[tuple[str, str], list[Edge]] = defaultdict(list)
    for edge in group.outside_roles:
        edges_by_pair[edge.party.id, edge.company.id].append(edge)
    entries = [_build_role_entry(pair, edges) for pair, edges in edges_by_pair.items()]
    coverage = relations.get_search_coverage(["officers"], has_results=bool(entries))
    officers = [edge.party for edge in relations.neighbors.roles if edge.party.kind == "person"]
    is_checked = all(officer.identifier for officer in officers)
    return Derivation(entries, coverage if is_checked else [], group.are_outside_roles_cut)


def _build_role_entry(identity: tuple[str, str], edges: list[Edge]) -> Entry:
    edge = edges[0]
    labels = [ROLE_LABELS[role] for role in dict.fromkeys(item.role for item in edges)]
    positions = dict.fromkeys(filter(None, (item.position for item in edges)))
    return build_edge_entry(
        edge,
        identity,
        edge.company.company_id,
        officer=edge.party,
        company=edge.company,
        role=LocalizedText(
            en=", ".join(label.en for label in labels), zh="、".join(label.zh for label in labels)
        ),
        position="、".join(positions) or None,
        # The largest stake comes first.
        share_ratio=edge.share_ratio,
    )
