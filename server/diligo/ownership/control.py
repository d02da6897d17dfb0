"""Finds who controls a company by votes. Ratios are exact fractions of 1."""

from collections.abc import Mapping
from fractions import Fraction
from typing import Literal, NamedTuple

from diligo.ownership.holder_lists import get_unlisted_ratio
from diligo.ownership.nodes import Node
from diligo.ownership.stakes import DirectStakes, convert_to_fraction
from diligo.ownership.structure import Structure

MAJORITY = Fraction(1, 2)
SUSPECTED_CONTROL_THRESHOLD = Fraction(3, 10)


class Control(NamedTuple):
    state: Literal["determined", "suspected", "not_determined"]
    # The controller; the largest direct holder, if there is one, when state is not_determined.
    node: Node | None = None
    # The votes in the company of node and of the companies that it controls.
    voting_ratio: Fraction | None = None
    # node is an organization whose own holders are not known well enough to go further.
    is_incomplete: bool = False
    # node and the companies of the structure through which it controls.
    member_ids: frozenset[str] = frozenset()


class VotingGroups:
    """Partitions the parties into groups: a head, and the companies that it controls."""

    def __init__(self, structure: Structure, direct: DirectStakes) -> None:
        self._nodes = structure.nodes
        self._direct = direct
        self._controllers: dict[str, str] = {}
        while self._merge_controlled_companies():
            pass

    def get_head(self, node_id: str) -> str:
        path = []
        while node_id in self._controllers:
            path.append(node_id)
            node_id = self._controllers[node_id]
        self._controllers |= dict.fromkeys(path, node_id)
        return node_id

    def count_votes(self, company_id: str) -> dict[str, Fraction]:
        """Return the votes in a company by group head. Nominees have none."""
        votes: dict[str, Fraction] = {}
        for holder, stake in self._direct.get(company_id, {}).items():
            if self._nodes[holder].kind != "nominee":
                head = self.get_head(holder)
                votes[head] = votes[head] + stake if head in votes else stake
        return votes

    def _merge_controlled_companies(self) -> bool:
        has_merged = False
        for company_id in reversed(list(self._direct)):
            if company_id in self._controllers:
                continue
            for head, vote in self.count_votes(company_id).items():
                if vote > MAJORITY and head != company_id:
                    self._controllers[company_id] = head
                    has_merged = True
                    break
        return has_merged


def find_control(structure: Structure, direct: DirectStakes) -> Control:
    """Follow majorities upward. Where they end at a company, follow its suspected controller."""
    groups = VotingGroups(structure, direct)
    root_id = structure.root.id
    heads = [groups.get_head(root_id)]
    while suspect := _find_suspect(structure, groups, heads[-1]):
        if suspect in heads:
            break
        heads.append(suspect)
    controller = structure.nodes[heads[-1]]
    if controller.id == root_id:
        return _describe_largest_holder(structure, direct.get(root_id, {}))

    member_ids = frozenset(node for node in structure.nodes if groups.get_head(node) in heads)
    voting_ratio = sum(stake for holder, stake in direct[root_id].items() if holder in member_ids)
    is_incomplete = controller.kind in ("company", "organization") and (
        suspect is not None or _may_have_hidden_controller(structure, groups, controller.id)
    )
    state: Literal["determined", "suspected"] = "determined" if len(heads) == 1 else "suspected"
    return Control(state, controller, Fraction(min(voting_ratio, 1)), is_incomplete, member_ids)


def _find_suspect(structure: Structure, groups: VotingGroups, company_id: str) -> str | None:
    """Return the head of the one largest group, if it has 30% or more of the votes."""
    votes = groups.count_votes(company_id)
    if votes.pop(company_id, 0) > MAJORITY or not votes:
        return None
    head = max(votes, key=votes.__getitem__)
    largest_vote = votes.pop(head)
    rival_vote = max(votes.values(), default=Fraction(0))
    if any(edge.share_ratio is None for edge in structure.holders[company_id]):
        rival_vote = max(rival_vote, _get_unknown_stake(structure, company_id))
    is_suspect = largest_vote >= SUSPECTED_CONTROL_THRESHOLD and largest_vote > rival_vote
    return head if is_suspect else None


def _get_unknown_stake(structure: Structure, company_id: str) -> Fraction:
    """Return the equity of unknown holders that could outvote the listed ones."""
    edges = structure.holders.get(company_id, [])
    usable_edges = structure.get_usable_holders(company_id)
    # A top-ten list omits only holders that are smaller than the listed ones.
    if usable_edges and all(edge.is_top_ten and edge.share_ratio is not None for edge in edges):
        return Fraction(0)
    return convert_to_fraction(get_unlisted_ratio(usable_edges))


def _may_have_hidden_controller(
    structure: Structure, groups: VotingGroups, company_id: str
) -> bool:
    is_circular = groups.count_votes(company_id).get(company_id, 0) > MAJORITY
    unknown_stake = _get_unknown_stake(structure, company_id)
    return is_circular or unknown_stake >= SUSPECTED_CONTROL_THRESHOLD


def _describe_largest_holder(structure: Structure, holders: Mapping[str, Fraction]) -> Control:
    candidates = [
        holder
        for holder in holders
        if structure.nodes[holder].kind != "nominee" and holder != structure.root.id
    ]
    if not candidates:
        return Control("not_determined")
    holder = max(candidates, key=holders.__getitem__)
    return Control("not_determined", structure.nodes[holder], holders[holder])
