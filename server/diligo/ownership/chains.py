"""Lists the largest chains of holdings from a party to a company."""

import math
from collections.abc import Collection, Mapping
from fractions import Fraction
from itertools import islice, pairwise

import networkx as nx

from diligo.ownership.parties import convert_to_percent
from diligo.ownership.schemas import Chain, ChainStep, Party
from diligo.ownership.stakes import DirectStakes

MAX_CHAIN_COUNT = 5

# Node ids, from the holder down to the company.
Path = list[str]


def find_paths(
    direct: DirectStakes, holder_id: str, root_id: str, intermediary_ids: Collection[str]
) -> tuple[list[Path], bool]:
    """Return the MAX_CHAIN_COUNT paths with the largest products, and whether more exist."""
    graph: nx.DiGraph[str] = nx.DiGraph()
    graph.add_nodes_from([holder_id, root_id])
    # The shortest path under -log(stake) has the largest product. Floats decide the order only.
    graph.add_weighted_edges_from(
        (holder, company, max(-math.log(stake), 0))
        for company, holders in direct.items()
        for holder, stake in holders.items()
        if holder == holder_id or (holder in direct and holder in intermediary_ids)
    )
    reachable_ids = nx.descendants(graph, holder_id)
    if root_id not in reachable_ids:
        return [], False
    graph.remove_nodes_from(set(graph) - reachable_ids - {holder_id})
    all_paths = nx.shortest_simple_paths(graph, holder_id, root_id, weight="weight")
    paths = list(islice(all_paths, MAX_CHAIN_COUNT + 1))
    return paths[:MAX_CHAIN_COUNT], len(paths) > MAX_CHAIN_COUNT


def describe_chain(path: Path, direct: DirectStakes, parties: Mapping[str, Party]) -> Chain:
    stakes = [direct[company][holder] for holder, company in pairwise(path)]
    ratios = [*map(convert_to_percent, stakes), None]
    return Chain(
        steps=[
            ChainStep(party=parties[node_id], share_ratio=ratio)
            for node_id, ratio in zip(path, ratios, strict=True)
        ],
        share_ratio=convert_to_percent(math.prod(stakes, start=Fraction(1))),
    )
