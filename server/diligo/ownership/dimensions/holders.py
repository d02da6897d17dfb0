"""The dimensions above a company: its head office, holders, controller and beneficial owners."""

from collections.abc import Sequence

from diligo.ownership.dimensions.chains import format_chain
from diligo.ownership.dimensions.entries import Derivation, Entry, LazyEntries, build_edge_entry
from diligo.ownership.dimensions.labels import (
    BENEFIT_LABELS,
    CONTROL_LABELS,
    INCOMPLETE_CONTROL_LABELS,
    MATCHED_BY_NAME_LABEL,
)
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.nodes import Node, get_company_node
from diligo.ownership.schemas import Chain
from diligo.schemas import LocalizedText


def derive_head_office(relations: Relations) -> Derivation:
    is_branch, name, company = relations.branch_status
    coverage = relations.coverage["business_registration"]
    if name is None:
        return Derivation([], coverage, is_undetermined=is_branch)
    values = {"head_office": get_company_node(company) if company else name}
    # The name of a head office outside the registry comes from the branch's own name.
    cited = company or relations.company
    company_id = company.id if company else None
    entry = Entry((name,), values, cited.source_id, cited.as_of, company_id)
    return Derivation([entry], coverage)


def derive_equity_structure(relations: Relations) -> Derivation:
    structure = relations.analysis.structure
    entries = LazyEntries(
        [edge for edges in structure.holders.values() for edge in edges],
        lambda edge: build_edge_entry(
            edge,
            (str(edge.record_id),),
            holder=edge.party,
            held_company=edge.company,
            depth=structure.depths[edge.company.id] + 1,
            share_ratio=edge.share_ratio,
            person_match=_get_match_label(relations, edge.party),
        ),
    )
    return Derivation(entries, relations.ownership.coverage, structure.is_cut)


def derive_actual_controllers(relations: Relations) -> Derivation:
    ownership, node = relations.ownership, relations.analysis.control.node
    controller = ownership.controller
    if node is None or controller.state == "not_determined":
        return Derivation([], ownership.coverage, is_undetermined=True)
    labels = INCOMPLETE_CONTROL_LABELS if controller.is_incomplete else CONTROL_LABELS
    entry = build_edge_entry(
        relations.neighbors.holders[0],
        (node.id,),
        controller=node,
        control_type=labels[controller.state],
        total_share_ratio=controller.total_share_ratio,
        voting_ratio=controller.voting_ratio,
        control_path=_format_chains(controller.chains),
        person_match=_get_match_label(relations, node),
    )
    return Derivation([entry], ownership.coverage)


def derive_beneficial_owners(relations: Relations) -> Derivation:
    ownership, neighbors = relations.ownership, relations.neighbors
    entries = []
    for (node, _), owner in zip(
        relations.analysis.owners, ownership.beneficial_owners, strict=True
    ):
        roles = [edge for edge in neighbors.roles if edge.party.id == owner.party.id]
        entry = build_edge_entry(
            neighbors.holders[0],
            (node.id,),
            owner=node,
            benefit_type=BENEFIT_LABELS[owner.basis],
            total_share_ratio=owner.total_share_ratio,
            position=next(filter(None, (edge.position for edge in roles)), None),
            ownership_path=_format_chains(owner.chains, has_more=owner.has_more_chains),
            person_match=_get_match_label(relations, node),
        )
        entries.append(entry)
    is_cut = relations.analysis.structure.is_cut
    return Derivation(entries, ownership.coverage, is_cut, is_undetermined=not entries)


def _get_match_label(relations: Relations, node: Node) -> LocalizedText | None:
    return MATCHED_BY_NAME_LABEL if node.id in relations.analysis.structure.matched_ids else None


def _format_chains(chains: Sequence[Chain], *, has_more: bool = False) -> str | None:
    lines = [
        format_chain((step.party.name, step.share_ratio) for step in chain.steps)
        for chain in chains
    ]
    return "; ".join([*lines, "…"] if has_more else lines) or None
