from hypothesis import given, settings
from hypothesis import strategies as st

from diligo.ownership.chains import find_paths
from tests.ownership.structures import analyze_holdings

SEEDED = settings(derandomize=True, deadline=None, max_examples=150)
LEAVES = ["P1", "P2", "P3", "G", "N", "O"]


@st.composite
def generate_holdings(draw):
    """Draw any graph: cycles, own shares, partial lists, unknown stakes and totals over 100%."""
    companies = [f"C{index}" for index in range(draw(st.integers(1, 25)))]
    holdings = {}
    for company in companies:
        holders = draw(st.lists(st.sampled_from(companies + LEAVES), max_size=5, unique=True))
        remainder = draw(st.sampled_from([100, 100, 100, 70, 130]))
        stakes = {}
        for holder in holders:
            stake = remainder if holder == holders[-1] else draw(st.integers(0, remainder))
            remainder -= stake
            stakes[holder] = stake or None
        holdings[company] = stakes
    return holdings


@SEEDED
@given(generate_holdings())
def test_traced_and_untraced_stakes_total_100_percent(holdings):
    stakes = analyze_holdings(holdings).stakes

    assert stakes.traced + stakes.untraced == 1
    assert min(stakes.traced, stakes.untraced, *stakes.totals.values()) >= 0


@SEEDED
@given(generate_holdings())
def test_traversal_ends_with_a_chain_from_any_controller(holdings):
    structure, stakes, control, _ = analyze_holdings(holdings)

    assert max(structure.depths.values()) <= 10
    if control.node:
        paths, _ = find_paths(stakes.direct, control.node.id, "C0", control.member_ids)
        assert {(path[0], path[-1]) for path in paths} == {(control.node.id, "C0")}
        assert control.node.kind != "nominee"


@SEEDED
@given(generate_holdings())
def test_determined_controller_has_a_majority(holdings):
    control = analyze_holdings(holdings).control

    assert control.state != "determined" or control.voting_ratio * 2 > 1
