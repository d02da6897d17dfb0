from datetime import timedelta

import pytest

from diligo.ownership.dimensions import groups
from tests.constants import TODAY
from tests.ownership.dimensions.harness import BORROWER, GOVERNMENT, PARENT, SIBLING, SUBSIDIARY

FORMER_NAME = "澄川软件有限公司"


@pytest.fixture
def investees(network):
    names = [f"澄川第{number}投资有限公司" for number in range(25)]
    network.add_companies(names)
    network.import_holdings(*((BORROWER, 90 - index, name) for index, name in enumerate(names)))
    return names


def test_investments_are_paged_by_stake(network, investees):
    first_page = network.get_page("outbound_investments")
    last_page = network.get_page("outbound_investments", cursor=first_page["nextCursor"])
    assert [item["title"] for item in first_page["items"] + last_page["items"]] == investees
    assert last_page["nextCursor"] is None


def test_preview_record_equals_its_detail(network, investees):
    record = network.get_summary("outbound_investments")["records"][1]
    assert network.get_page(f"outbound_investments/{record['itemId']}") == record


def test_foreign_cursor_is_refused(network):
    assert network.get_page("outbound_investments", cursor="abc")["code"] == "invalid_cursor"


@pytest.mark.parametrize("is_complete", [True, False])
def test_only_a_complete_list_shows_that_there_are_no_investments(network, is_complete):
    network.import_holdings((PARENT, 100, BORROWER), complete_list=is_complete)
    assert bool(network.get_summary("outbound_investments")["coverage"]) == is_complete


def test_control_adds_the_stakes_of_controlled_companies(network):
    network.import_holdings(
        (BORROWER, 60, SUBSIDIARY), (BORROWER, 30, SIBLING), (SUBSIDIARY, 25, SIBLING)
    )
    payloads = network.list_payloads("controlled_companies")
    assert [item["total_share_ratio"] for item in payloads] == ["60", "45"]


@pytest.mark.parametrize(("ratio", "other_ratio"), [(50, 50), (80, 70)])
def test_half_or_an_impossible_list_gives_no_control(network, ratio, other_ratio):
    network.import_holdings((BORROWER, ratio, SUBSIDIARY), ("沈知远", other_ratio, SUBSIDIARY))
    assert network.list_titles("controlled_companies") == []


def test_stake_behind_a_cross_holding_is_left_out(network):
    network.import_holdings(
        (BORROWER, 60, SUBSIDIARY), (SUBSIDIARY, 100, SIBLING), (SIBLING, 40, SUBSIDIARY)
    )
    payloads = network.list_payloads("controlled_companies")
    assert [item.get("total_share_ratio") for item in payloads] == [None, None]


def test_government_body_ends_the_group_at_the_company_below_it(network):
    network.import_holdings(
        (GOVERNMENT, 100, PARENT),
        (GOVERNMENT, 100, SIBLING),
        (PARENT, 100, BORROWER),
        (PARENT, 100, SUBSIDIARY),
    )
    assert network.list_titles("group_members") == [PARENT, SUBSIDIARY]


def test_members_under_a_suspected_controller_are_labelled_suspected(network):
    network.import_holdings((PARENT, 40, BORROWER), (PARENT, 100, SIBLING))
    labels = [item["relationship"]["en"] for item in network.list_payloads("group_members")]
    assert labels == ["In the suspected chain of control", "Same suspected controller"]


def test_namesake_controller_links_no_group_and_leaves_it_unchecked(network):
    network.import_holdings(("王磊", 100, BORROWER), ("王磊", 100, SIBLING), complete_list=True)
    summary = network.get_summary("group_members")
    assert (summary["count"], summary["coverage"]) == (0, [])


def test_group_over_the_link_limit_is_marked_truncated(network, investees, monkeypatch):
    monkeypatch.setattr(groups, "MAX_LINK_COUNT", 10)
    assert network.get_summary("group_members", investees[0])["isTruncated"]


def test_group_within_the_link_limit_is_whole(network, investees):
    summary = network.get_summary("group_members", investees[0])
    assert (summary["count"], summary["isTruncated"]) == (len(investees), False)


def test_replaced_holding_becomes_a_former_investment(network):
    network.import_holdings((BORROWER, 30, SUBSIDIARY), as_of=TODAY - timedelta(days=9))
    network.import_holdings((PARENT, 30, SUBSIDIARY))
    [payload] = network.list_payloads("former_outbound_investments")
    assert (payload["investee"], payload["share_ratio"]) == (SUBSIDIARY, "30")


def test_imported_exit_and_removed_holding_count_once(network):
    network.import_holdings((BORROWER, 30, SUBSIDIARY), as_of=TODAY - timedelta(days=9))
    network.import_holdings((PARENT, 30, SUBSIDIARY))
    exit_fields = {"shareholder": BORROWER, "exited_on": "2025-03-04"}
    network.import_records("former_shareholders", [(SUBSIDIARY, exit_fields)])
    payloads = network.list_payloads("former_outbound_investments")
    assert [item["exited_on"] for item in payloads] == ["2025-03-04"]


@pytest.mark.parametrize("key", ["outbound_investments", "controlled_companies"])
def test_investments_beyond_the_limit_make_a_partial_list(network, monkeypatch, key):
    monkeypatch.setattr("diligo.ownership.neighborhood.MAX_LOADED_INVESTMENT_COUNT", 1)
    network.import_holdings((BORROWER, 60, SUBSIDIARY), (BORROWER, 60, SIBLING))
    summary = network.get_summary(key)
    assert (summary["count"], summary["isTruncated"]) == (1, True)


def test_holding_that_a_newer_source_omits_is_no_investment(network):
    older_date = TODAY - timedelta(days=9)
    network.import_holdings((BORROWER, 30, SUBSIDIARY), source="Older", as_of=older_date)
    network.import_holdings((PARENT, 30, SUBSIDIARY), source="Newer")
    assert network.list_titles("outbound_investments") == []


def test_corrected_list_gives_control(network):
    older_date = TODAY - timedelta(days=9)
    network.import_holdings((BORROWER, 80, SUBSIDIARY), (PARENT, 70, SUBSIDIARY), as_of=older_date)
    network.import_holdings((BORROWER, 80, SUBSIDIARY))
    assert network.list_titles("controlled_companies") == [SUBSIDIARY]


def test_holding_under_a_former_name_is_an_investment(network):
    network.import_records("former_names", [(BORROWER, {"former_name": FORMER_NAME})])
    network.import_holdings((FORMER_NAME, 30, SUBSIDIARY))
    assert network.list_titles("outbound_investments") == [SUBSIDIARY]


def test_exit_under_a_former_name_is_a_former_investment(network):
    network.import_records("former_names", [(BORROWER, {"former_name": FORMER_NAME})])
    network.import_records("former_shareholders", [(SUBSIDIARY, {"shareholder": FORMER_NAME})])
    assert network.list_titles("former_outbound_investments") == [SUBSIDIARY]


def test_current_name_among_the_former_names_does_not_double_the_links(network, monkeypatch):
    monkeypatch.setattr("diligo.ownership.neighborhood.MAX_LOADED_INVESTMENT_COUNT", 1)
    network.import_records("former_names", [(BORROWER, {"former_name": BORROWER})])
    network.import_holdings((BORROWER, 60, SUBSIDIARY))
    assert not network.get_summary("outbound_investments")["isTruncated"]
