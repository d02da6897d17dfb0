"""Combines a structure's stakes and control, and names its beneficial owners."""

from collections.abc import Iterable
from fractions import Fraction
from typing import Literal, NamedTuple

from sqlmodel import Session

from diligo.companies.normalization import normalize_text
from diligo.companies.party_kinds import classify_party
from diligo.ownership.control import Control, find_control
from diligo.ownership.nodes import Node, build_person_node
from diligo.ownership.stakes import Stakes, compute_stakes, get_direct_stakes
from diligo.ownership.structure import Structure, load_structures

BENEFICIAL_OWNER_THRESHOLD = Fraction(1, 4)


class Owner(NamedTuple):
    node: Node
    basis: Literal["ownership", "control", "representative"]


class Analysis(NamedTuple):
    structure: Structure
    stakes: Stakes
    control: Control
    # Empty when they are not determined.
    owners: list[Owner]


def analyze_structure(structure: Structure, legal_rep: str | None = None) -> Analysis:
    stakes = compute_stakes(structure)
    control = find_control(structure, stakes.direct)
    return Analysis(structure, stakes, control, _find_owners(structure, stakes, control, legal_rep))


def find_controllers(session: Session, companies: Iterable[Node]) -> dict[str, Control]:
    """Return the control of each of companies by node id, with the same queries for all.

    The id of a person without an identifier depends on the nearest company that the person holds.
    To detect a change of controller, compare a person's normalized_name instead.
    """
    return {
        structure.root.id: find_control(structure, get_direct_stakes(structure))
        for structure in load_structures(session, companies, known_holders={})
    }


def _find_owners(
    structure: Structure, stakes: Stakes, control: Control, legal_rep: str | None
) -> list[Owner]:
    owner_ids = [
        node_id
        for node_id, total in stakes.totals.items()
        if structure.nodes[node_id].kind == "person" and total >= BENEFICIAL_OWNER_THRESHOLD
    ]
    if owner_ids:
        owner_ids.sort(key=stakes.totals.__getitem__, reverse=True)
        return [Owner(structure.nodes[node_id], "ownership") for node_id in owner_ids]

    controller = control.node if control.state == "determined" else None
    if controller and controller.kind == "person":
        return [Owner(controller, "control")]
    is_state_controlled = controller is not None and controller.kind == "government"
    if legal_rep and (is_state_controlled or not stakes.untraced):
        normalized_name = normalize_text(legal_rep)
        if classify_party(legal_rep, normalized_name, is_officer=True) == "person":
            node = build_person_node(structure.root, legal_rep, normalized_name)
            return [Owner(node, "representative")]
    return []
