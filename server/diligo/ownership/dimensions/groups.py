"""Loads the holdings below a company and its controllers, and the roles of its officers."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from sqlmodel import Session

from diligo.companies.models import HOLDINGS, ROLES
from diligo.ownership.analysis import Analysis
from diligo.ownership.control import VotingGroups
from diligo.ownership.dimensions.subsidiaries import Subsidiary, find_subsidiaries
from diligo.ownership.neighborhood import NeighborEdges
from diligo.ownership.nodes import Edge, Node
from diligo.ownership.party_edges import load_limited_party_edges
from diligo.ownership.structure import MAX_DEPTH

# Beyond the company's own links. Each costs time in every profile of the group.
MAX_LINK_COUNT = 500
MAX_EXPANDED_PARTY_COUNT = 200


class Family(NamedTuple):
    head: Node
    subsidiaries: dict[str, Subsidiary]
    # The head is only suspected to control the company.
    is_suspected: bool
    # A limit left some of the members' holdings unread.
    is_cut: bool


class Group(NamedTuple):
    # The company's own family, then its majority controller's and its suspected controller's.
    families: list[Family]
    # The holdings and roles of the officers in other companies.
    outside_roles: list[Edge]
    are_outside_roles_cut: bool


def load_group(session: Session, analysis: Analysis, neighbors: NeighborEdges) -> Group:
    root = neighbors.center
    heads = _find_heads(analysis)
    investments: dict[str, list[Edge]] = defaultdict(list)
    record_ids: set[int] = set()

    def add_holdings(edges: Iterable[Edge]) -> None:
        for edge in edges:
            if edge.relationship in HOLDINGS and edge.record_id not in record_ids:
                record_ids.add(edge.record_id)
                investments[edge.party.id].append(edge)

    # The structure comes first, because its edges have the persons that were matched by name.
    add_holdings(edge for edges in analysis.structure.holders.values() for edge in edges)
    add_holdings(neighbors.investments)
    officers = {edge.party.id: edge.party for edge in neighbors.roles if _is_traceable(edge.party)}
    roles: list[Edge] = []
    requested_ids = {root.id}
    loaded_ids = set() if neighbors.are_investments_cut else {root.id}
    remaining_link_count = MAX_LINK_COUNT
    members = [(head, find_subsidiaries(head, investments)) for head, _ in heads]
    for depth in range(MAX_DEPTH + 1):
        nodes = [*officers.values(), *(node for item in members for node in _list_nodes(*item))]
        frontier = {node.id: node for node in nodes if node.id not in requested_ids}
        parties = list(frontier.values())[: MAX_EXPANDED_PARTY_COUNT + 1 - len(requested_ids)]
        if not parties or depth == MAX_DEPTH or remaining_link_count <= 0:
            break
        relationships = HOLDINGS + ROLES if officers and depth == 0 else HOLDINGS
        edges_by_party, is_cut = load_limited_party_edges(
            session, parties, relationships, remaining_link_count
        )
        edges = [edge for party in parties for edge in edges_by_party[party.id]]
        add_holdings(edges)
        # Only a family with a newly loaded party can have grown.
        members = [
            (head, find_subsidiaries(head, investments))
            if any(party.id == head.id or party.id in subsidiaries for party in parties)
            else (head, subsidiaries)
            for head, subsidiaries in members
        ]
        roles += [edge for edge in edges if edge.party.id in officers]
        requested_ids.update(party.id for party in parties)
        loaded_ids.update(() if is_cut else (party.id for party in parties))
        remaining_link_count = 0 if is_cut else remaining_link_count - len(edges)

    families = [
        Family(
            head,
            subsidiaries,
            is_suspected,
            _has_unloaded(_list_nodes(head, subsidiaries), loaded_ids),
        )
        for (head, subsidiaries), (_, is_suspected) in zip(members, heads, strict=True)
    ]
    outside_roles = [
        edge for edge in roles if edge.company.id != root.id and edge.company.kind == "company"
    ]
    return Group(families, outside_roles, _has_unloaded(list(officers.values()), loaded_ids))


def _is_traceable(party: Node) -> bool:
    """Without an identifier, a person's name in another company may be a namesake's."""
    return party.kind in ("company", "organization") or bool(
        party.kind == "person" and party.identifier
    )


def _list_nodes(head: Node, subsidiaries: dict[str, Subsidiary]) -> list[Node]:
    """Return the parties of a family whose holdings can be looked up."""
    nodes = [item.node for item in subsidiaries.values()]
    return [head, *nodes] if _is_traceable(head) else nodes


def _has_unloaded(nodes: Sequence[Node], loaded_ids: set[str]) -> bool:
    return any(node.id not in loaded_ids for node in nodes)


def _find_heads(analysis: Analysis) -> list[tuple[Node, bool]]:
    """Return the heads of Group.families, each with whether its control is only suspected."""
    structure, stakes, control, _ = analysis
    heads = {structure.root.id: (structure.root, False)}
    if control.node is None or control.state == "not_determined":
        return list(heads.values())
    # A government body links no group, so the group ends at the company below it.
    private_stakes = {
        company_id: {
            holder_id: stake
            for holder_id, stake in holders.items()
            if structure.nodes[holder_id].kind != "government"
        }
        for company_id, holders in stakes.direct.items()
    }
    head_id = VotingGroups(structure, private_stakes).get_head(structure.root.id)
    heads.setdefault(head_id, (structure.nodes[head_id], False))
    if control.node.kind != "government":
        heads.setdefault(control.node.id, (control.node, control.state == "suspected"))
    return list(heads.values())
