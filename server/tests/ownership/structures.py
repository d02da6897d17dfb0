"""Builds ownership structures in memory. A key's first letter gives the party's kind."""

from decimal import Decimal
from itertools import count

from diligo.companies.models import Relationship
from diligo.ownership.analysis import analyze_structure
from diligo.ownership.holder_lists import select_holder_list
from diligo.ownership.nodes import Edge, Node
from diligo.ownership.structure import Structure, add_level
from tests.constants import TODAY

KINDS = {"P": "person", "Q": "person", "G": "government", "N": "nominee", "O": "organization"}
REPRESENTATIVE = "沈知远"

_record_ids = count(1)


def analyze_holdings(holdings, relationship=Relationship.SHAREHOLDER):
    """holdings maps a company to its holders' percentages. The first company is the root."""
    holders = {
        company: select_holder_list(
            [_build_edge(holder, company, relationship, ratio) for holder, ratio in stakes.items()]
        )
        for company, stakes in holdings.items()
    }
    structure = Structure(_build_node(next(iter(holdings))))
    frontier = [structure.root]
    while frontier:
        frontier = add_level(structure, frontier, holders)
    return analyze_structure(structure, REPRESENTATIVE)


def _build_node(key):
    return Node(key, KINDS.get(key[0], "company"), key, key)


def _build_edge(holder, company, relationship, ratio):
    share_ratio = None if ratio is None else Decimal(str(ratio))
    ends = _build_node(holder), _build_node(company)
    return Edge(*ends, relationship, share_ratio, None, next(_record_ids), 1, TODAY)
