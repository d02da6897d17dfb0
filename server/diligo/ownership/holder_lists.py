"""Chooses the one shareholder list of a company that ownership uses, and checks its total."""

from collections.abc import Sequence
from decimal import Decimal

from diligo.ownership.nodes import Edge, get_edge_order

TENTH = Decimal("0.1")
HALF_TENTH = Decimal("0.05")
HALF_HUNDREDTH = Decimal("0.005")


def select_holder_list(holdings: Sequence[Edge]) -> list[Edge]:
    """Return the newest source's list, largest stake first. A top-ten list takes precedence.

    The importer keeps only each source's latest period. The returned edges of a list that totals
    over 100% are flagged in place.
    """
    if not holdings:
        return []
    samples = {(edge.relationship, edge.as_of, edge.source_id): edge for edge in holdings}
    newest = max(samples.values(), key=lambda edge: (edge.is_top_ten, edge.as_of, edge.source_id))
    edges = [
        edge
        for edge in holdings
        if edge.source_id == newest.source_id and edge.relationship == newest.relationship
    ]
    if get_unlisted_ratio(edges) < 0:
        for edge in edges:
            edge.is_over_100_percent = True
    return sorted(edges, key=get_edge_order)


def get_unlisted_ratio(edges: Sequence[Edge]) -> Decimal:
    """Return 100 less the known stakes, or 0 if their rounding explains the difference."""
    ratios = [edge.share_ratio for edge in edges if edge.share_ratio]
    difference = Decimal(100) - sum(ratios)
    # The bounds decide most lists without examining each stake.
    if abs(difference) <= len(ratios) * HALF_HUNDREDTH:
        return Decimal(0)
    if abs(difference) > len(ratios) * HALF_TENTH:
        return difference
    return difference if abs(difference) > sum(map(_get_rounding_error, ratios)) else Decimal(0)


def _get_rounding_error(ratio: Decimal) -> Decimal:
    """A stake with one decimal place was rounded to one, and any other to two or more."""
    return HALF_TENTH if ratio % 1 and not ratio % TENTH else HALF_HUNDREDTH
