from fractions import Fraction

import pytest

from diligo.companies.models import Relationship
from diligo.ownership.chains import MAX_CHAIN_COUNT, find_paths
from diligo.ownership.service import list_warnings
from tests.ownership.structures import REPRESENTATIVE, analyze_holdings


def get_controller(holdings, **options):
    control = analyze_holdings(holdings, **options).control
    return control.state, control.node and control.node.id


def get_owners(holdings):
    return [(owner.node.name, owner.basis) for owner in analyze_holdings(holdings).owners]


def build_ring(size):
    """C0 is the root; each company is held half by the next and half by one person."""
    ring = {f"C{index}": {f"C{index % size + 1}": 50, "P": 50} for index in range(1, size + 1)}
    return {"C0": dict.fromkeys(ring, 4) | {"Q": 100 - 4 * size}} | ring


def build_chain(level_count):
    chain = {f"C{index}": {f"C{index + 1}": 100} for index in range(level_count - 1)}
    return chain | {f"C{level_count - 1}": {"P": 100}}


@pytest.mark.parametrize(
    ("holdings", "expected"),
    [
        ({"T": {"A": 51, "Q": 49}, "A": {"P": 51, "Q": 49}}, ("determined", "P")),
        ({"T": {"Q": 45, "P": 30, "A": 25}, "A": {"P": 60, "Q": 40}}, ("determined", "P")),
        ({"T": {"G": 100}}, ("determined", "G")),
        ({"T": {"P": 50, "Q": 40, "O": 10}}, ("suspected", "P")),
        ({"T": {"P": 30, "Q": 20}}, ("suspected", "P")),
        ({"T": {"N": 60, "P": 35}}, ("suspected", "P")),
        ({"T": {"A": 70, "Q": 30}, "A": {"P": 40, "Q": 30, "O": 30}}, ("suspected", "P")),
        ({"T": {"A": 70, "Q": 30}, "A": {"P": 50, "Q": 50}}, ("determined", "A")),
        ({"T": {"P": 29.99, "Q": 20}}, ("not_determined", "P")),
        ({"T": {"P": 50, "Q": 50}}, ("not_determined", "P")),
        ({"T": {"P": 35, "Q": None}}, ("not_determined", "P")),
        ({"T": {"N": 80, "P": 20}}, ("not_determined", "P")),
        ({"T": {"A": 60, "P": 40}, "A": {"T": 100}}, ("not_determined", "A")),
        ({"T": {}}, ("not_determined", None)),
    ],
)
def test_controller_follows_votes(holdings, expected):
    assert get_controller(holdings) == expected


def test_votes_add_up_while_stakes_multiply():
    analysis = analyze_holdings({"T": {"A": 51, "P": 4}, "A": {"P": 51}})

    assert analysis.control.voting_ratio == Fraction("0.55")
    assert analysis.stakes.totals["P"] == Fraction("0.3001")


@pytest.mark.parametrize(
    "holders", [{}, {"P": 10}, {"P": None}, {"P": 70, "Q": 70}, {"B": 100}], ids=str
)
def test_control_is_incomplete_at_a_company_with_unknown_holders(holders):
    control = analyze_holdings({"T": {"A": 100}, "A": holders, "B": {"A": 100}}).control

    assert (control.node.id, control.is_incomplete) == ("A", True)


def test_control_is_complete_at_a_widely_held_listed_company():
    holdings = {"T": {"A": 100}, "A": {"P": 20, "Q": 10}}

    control = analyze_holdings(holdings, Relationship.TOP_SHAREHOLDER).control

    assert (control.node.id, control.is_incomplete) == ("A", False)


@pytest.mark.parametrize(
    ("holdings", "expected"),
    [
        ({"T": {"P": 25, "Q": 24.99999999}}, [("P", "ownership")]),
        ({"T": {"A": 51}, "A": {"B": 51}, "B": {"P": 51}}, [("P", "control")]),
        ({"T": {f"P{index}": 20 for index in range(5)}}, [(REPRESENTATIVE, "representative")]),
        ({"T": {f"P{index}": 11.11 for index in range(9)}}, [(REPRESENTATIVE, "representative")]),
        ({"T": {"G": 51, "O": 49}}, [(REPRESENTATIVE, "representative")]),
        ({"T": {"G": 40, "O": 20}}, []),
        ({"T": {"P": 20, "O": 80}}, []),
        ({"T": {"N": 100}}, []),
        ({"T": {}}, []),
    ],
)
def test_beneficial_owners_fall_back_in_order(holdings, expected):
    assert get_owners(holdings) == expected


def test_nothing_is_inferred_from_stakes_over_100_percent():
    analysis = analyze_holdings({"T": {"P": 60, "Q": 41}})

    assert (analysis.control.node, analysis.owners, analysis.stakes.untraced) == (None, [], 1)
    assert list_warnings(analysis) == ["over_100_percent"]


@pytest.mark.parametrize("ratio", [16.67, 16.7])
def test_rounding_above_100_percent_is_not_flagged(ratio):
    analysis = analyze_holdings({"T": {f"P{index}": ratio for index in range(6)}})

    assert (list_warnings(analysis), analysis.stakes.untraced) == ([], 0)


def test_holder_without_a_stake_is_untraced():
    analysis = analyze_holdings({"T": {"P": 60, "Q": None}})

    assert analysis.stakes.untraced == Fraction("0.4")
    assert list_warnings(analysis) == ["unknown_stakes"]


def test_own_shares_are_spread_over_the_other_holders():
    assert analyze_holdings({"T": {"T": 20, "P": 20, "Q": 60}}).stakes.totals["P"] == Fraction(1, 4)


@pytest.mark.parametrize(("size", "expected"), [(20, 0), (21, Fraction("0.84"))])
def test_cross_holding_is_solved_up_to_20_companies(size, expected):
    assert analyze_holdings(build_ring(size)).stakes.untraced == expected


def test_closed_cross_holding_is_untraced():
    stakes = analyze_holdings({"T": {"A": 40, "P": 60}, "A": {"B": 100}, "B": {"A": 100}}).stakes

    assert (stakes.traced, stakes.untraced) == (Fraction("0.6"), Fraction("0.4"))


def test_tenth_level_is_traced():
    analysis = analyze_holdings(build_chain(10))

    assert (analysis.stakes.traced, list_warnings(analysis)) == (1, [])


def test_eleventh_level_is_cut_and_reported():
    analysis = analyze_holdings(build_chain(11))

    assert (analysis.stakes.untraced, list_warnings(analysis)) == (1, ["limit_reached"])
    assert analysis.control.is_incomplete


def test_party_limit_omits_the_smallest_holders():
    analysis = analyze_holdings({"T": {f"Q{index}": 0.01 for index in range(3000)} | {"P": 70}})

    assert analysis.control.node.id == "P"
    assert analysis.stakes.untraced == Fraction("0.1001")
    assert list_warnings(analysis) == ["limit_reached"]


def test_dense_graph_lists_only_the_largest_chains():
    layers = [[f"C{level}.{index}" for index in range(10)] for level in range(9)]
    holdings = {"T": dict.fromkeys(layers[0], 5) | {"P": 50}}
    for layer, holders in zip(layers, [*layers[1:], ["P"]], strict=True):
        holdings |= {company: dict.fromkeys(holders, 100 / len(holders)) for company in layer}
    direct = analyze_holdings(holdings).stakes.direct

    paths, has_more_paths = find_paths(direct, "P", "T", direct)

    assert (len(paths), paths[0], has_more_paths) == (MAX_CHAIN_COUNT, ["P", "T"], True)
