"""Computes each party's total stake in a company, as an exact fraction of 1."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from fractions import Fraction
from functools import lru_cache

import networkx as nx

from diligo.ownership.holder_lists import get_unlisted_ratio
from diligo.ownership.structure import Structure

MAX_CROSS_HOLDING_SIZE = 20
TRACED_KINDS = ("person", "government")

# Direct stakes by company id, then by holder id.
DirectStakes = Mapping[str, Mapping[str, Fraction]]


@dataclass
class Stakes:
    direct: DirectStakes
    # By node id. A party that holds only through an unsolved cross-holding has no entry.
    totals: dict[str, Fraction] = field(default_factory=dict)
    # The two add up to 1, except for the rounding of the sources' stakes.
    traced: Fraction = Fraction(0)
    untraced: Fraction = Fraction(0)
    has_cross_holding: bool = False
    # The companies of cross-holdings that are closed or too large.
    unsolved_ids: set[str] = field(default_factory=set)


@lru_cache(maxsize=4096)
def convert_to_fraction(percent: Decimal) -> Fraction:
    return Fraction(percent) / 100


def compute_stakes(structure: Structure) -> Stakes:
    """Pass the company's equity up to its holders, one strongly connected component at a time."""
    direct = get_direct_stakes(structure)
    stakes = Stakes(direct)
    inflows = {structure.root.id: Fraction(1)}
    for members in _sort_components(direct):
        member_inflows = [inflows.pop(member, Fraction(0)) for member in members]
        inflow = sum(member_inflows)
        totals: list[Fraction] | None = member_inflows
        if len(members) > 1 or members[0] in direct[members[0]]:
            stakes.has_cross_holding = True
            totals = _solve_cross_holding(structure, direct, members, member_inflows)
        if totals is None:
            stakes.unsolved_ids.update(members)
            stakes.untraced += inflow
        elif inflow:
            member_ids = set(members)
            for member, total in zip(members, totals, strict=True):
                stakes.totals[member] = total
                if unlisted_ratio := get_unlisted_ratio(structure.get_usable_holders(member)):
                    stakes.untraced += total * convert_to_fraction(unlisted_ratio)
                for holder, stake in direct[member].items():
                    if holder not in member_ids:
                        flow = stake if total == 1 else total * stake
                        inflows[holder] = inflows[holder] + flow if holder in inflows else flow
    for leaf, total in inflows.items():
        stakes.totals[leaf] = total
        if structure.nodes[leaf].kind in TRACED_KINDS and leaf != structure.root.id:
            stakes.traced += total
        else:
            stakes.untraced += total
    return stakes


def get_direct_stakes(structure: Structure) -> DirectStakes:
    """Return the usable stakes of the companies that they connect to root, nearest first."""
    direct: dict[str, dict[str, Fraction]] = {}
    queue = [structure.root.id]
    for company_id in queue:
        if company_id in direct or not (edges := structure.get_usable_holders(company_id)):
            continue
        holders = direct[company_id] = {}
        for edge in edges:
            stake = convert_to_fraction(edge.share_ratio)
            holder = edge.party.id
            # A company can be listed under both its current and its former name.
            holders[holder] = holders[holder] + stake if holder in holders else stake
            if edge.party.kind == "company":
                queue.append(holder)
    return direct


def _sort_components(direct: DirectStakes) -> list[list[str]]:
    """Return the components of the companies in direct, each before those of its holders."""
    graph: nx.DiGraph[str] = nx.DiGraph()
    graph.add_nodes_from(direct)
    graph.add_edges_from(
        (company, holder) for company in direct for holder in direct[company] if holder in direct
    )
    components = nx.condensation(graph)
    return [sorted(components.nodes[index]["members"]) for index in nx.topological_sort(components)]


def _solve_cross_holding(
    structure: Structure, direct: DirectStakes, members: Sequence[str], inflows: Sequence[Fraction]
) -> list[Fraction] | None:
    """Solve x = inflows + Wx by Gaussian elimination. Return None if closed or too large."""
    size = len(members)
    if size > MAX_CROSS_HOLDING_SIZE or _is_closed(structure, direct, members):
        return None
    zero = Fraction(0)
    rows = [
        [int(company == holder) - direct[company].get(holder, zero) for company in members]
        + [inflow]
        for holder, inflow in zip(members, inflows, strict=True)
    ]
    for index, pivot_row in enumerate(rows):
        # Every pivot of I - W is positive unless rounded stakes make the series diverge.
        if pivot_row[index] <= 0:
            return None
        columns = [column for column in range(index + 1, size + 1) if pivot_row[column]]
        for row in rows[index + 1 :]:
            if row[index]:
                factor = row[index] / pivot_row[index]
                for column in columns:
                    row[column] -= factor * pivot_row[column]
    totals = [zero] * size
    for index in reversed(range(size)):
        row = rows[index]
        known = sum(row[column] * totals[column] for column in range(index + 1, size))
        totals[index] = (row[size] - known) / row[index]
    return totals


def _is_closed(structure: Structure, direct: DirectStakes, members: Sequence[str]) -> bool:
    return all(
        direct[member].keys() <= set(members)
        and not get_unlisted_ratio(structure.get_usable_holders(member))
        for member in members
    )
