"""The dimensions below and beside a company: its investees, subsidiaries and group."""

from typing import NamedTuple

from diligo.ownership.dimensions.chains import format_chain
from diligo.ownership.dimensions.entries import Derivation, Entry, LazyEntries, build_edge_entry
from diligo.ownership.dimensions.labels import RELATIONSHIP_LABELS
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.dimensions.subsidiaries import Subsidiary, compute_stakes, list_main_chain
from diligo.ownership.nodes import Edge, Node
from diligo.ownership.parties import convert_to_percent


class Member(NamedTuple):
    node: Node
    # A key of RELATIONSHIP_LABELS.
    relationship: str
    head: Node
    holding: Edge


def derive_outbound_investments(relations: Relations) -> Derivation:
    entries = LazyEntries(
        relations.investments,
        lambda edge: build_edge_entry(
            edge,
            (str(edge.record_id),),
            edge.company.company_id,
            investee=edge.company,
            share_ratio=edge.share_ratio,
        ),
    )
    coverage = relations.get_investment_coverage(has_results=bool(entries))
    return Derivation(entries, coverage, relations.neighbors.are_investments_cut)


def derive_controlled_companies(relations: Relations) -> Derivation:
    root, subsidiaries, _, is_cut = relations.group.families[0]
    stakes = compute_stakes(root, subsidiaries)

    def build_entry(subsidiary: Subsidiary) -> Entry:
        node, depth, main_holding, _ = subsidiary
        chain = list_main_chain(node.id, subsidiaries)
        steps = [(edge.party.name, edge.share_ratio) for edge in chain]
        return build_edge_entry(
            main_holding,
            (node.id,),
            node.company_id,
            controlled_company=node,
            total_share_ratio=convert_to_percent(stakes[node.id]) if node.id in stakes else None,
            depth=depth,
            control_path=format_chain([*steps, (node.name, None)]),
        )

    entries = LazyEntries(list(subsidiaries.values()), build_entry)
    return Derivation(entries, relations.get_investment_coverage(has_results=bool(entries)), is_cut)


def derive_group_members(relations: Relations) -> Derivation:
    families = relations.group.families
    entries = [
        build_edge_entry(
            holding,
            (node.id,),
            node.company_id,
            member=node,
            relationship=RELATIONSHIP_LABELS[relationship],
            controller=head,
        )
        for node, relationship, head, holding in list_group_members(relations)
    ]
    coverage = relations.get_investment_coverage(has_results=bool(entries))
    # The other companies of an unidentified person cannot be told from a namesake's.
    has_unidentified_head = any(
        item.head.kind == "person" and not item.head.identifier for item in families
    )
    is_checked = relations.get_holder_coverage() and not has_unidentified_head
    is_cut = any(family.is_cut for family in families)
    return Derivation(entries, coverage if is_checked else [], is_cut)


def list_group_members(relations: Relations) -> list[Member]:
    """Return the group's other companies: those above first, then subsidiaries, then the rest."""
    structure = relations.analysis.structure
    own_family, *families = relations.group.families
    top_head = next((item.head for item in families if not item.is_suspected), own_family.head)
    members = {
        node_id: Member(item.node, "subsidiary", top_head, item.main_holding)
        for node_id, item in own_family.subsidiaries.items()
    }
    for head, subsidiaries, is_suspected, _ in families:
        prefix = "suspected_" if is_suspected else ""
        if head.kind == "company":
            holding = relations.neighbors.holders[0]
            members.setdefault(head.id, Member(head, f"{prefix}controller", head, holding))
        for node_id, item in subsidiaries.items():
            relationship = prefix + ("controller" if node_id in structure.nodes else "sibling")
            members.setdefault(node_id, Member(item.node, relationship, head, item.main_holding))
    members.pop(structure.root.id, None)
    return sorted(members.values(), key=lambda member: member.node.id not in structure.nodes)
