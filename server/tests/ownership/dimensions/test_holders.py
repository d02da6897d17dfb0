from diligo.companies.catalogue import get_catalogue, get_stored_dimensions
from diligo.ownership.dimensions.service import DERIVERS
from tests.ownership.dimensions.harness import BORROWER, PARENT, SUBSIDIARY


def test_every_dimension_is_stored_or_derived():
    assert DERIVERS.keys() == get_catalogue().keys() - get_stored_dimensions().keys()


def test_dimensions_without_checked_inputs_have_no_coverage(network):
    dimensions = network.client.get(network.get_path(BORROWER)).json()["dimensions"]
    covered_keys = {item["key"] for item in dimensions if item["coverage"]}
    assert covered_keys & DERIVERS.keys() == {"head_office"}


def test_branch_lists_its_head_office_with_a_link(network):
    branch = f"{BORROWER}宁波分公司"
    network.add_companies([branch])
    [record] = network.get_summary("head_office", branch)["records"]
    assert record["links"] == {"head_office": network.credit_codes[BORROWER]}


def test_equity_structure_lists_each_level(network):
    network.import_holdings((PARENT, 100, BORROWER), ("沈知远", 100, PARENT))
    payloads = network.list_payloads("equity_structure")
    assert [(item["holder"], item["depth"]) for item in payloads] == [(PARENT, 1), ("沈知远", 2)]


def test_owner_through_two_chains_shows_both_and_the_match_by_name(network):
    network.import_holdings(
        ("沈知远", 10, BORROWER), (PARENT, 30, BORROWER), ("沈知远", 50, PARENT)
    )
    [owner] = network.list_payloads("beneficial_owners")
    assert (owner["total_share_ratio"], len(owner["ownership_path"].split("; "))) == ("25", 2)
    assert owner["person_match"] == {"en": "Matched by name", "zh": "按姓名匹配"}


def test_controller_outside_the_registry_is_an_incomplete_chain_without_a_link(network):
    network.import_holdings(("Northbay Holdings Ltd", 70, BORROWER), ("沈知远", 30, BORROWER))
    [record] = network.get_summary("actual_controllers")["records"]
    assert (record["payload"]["control_type"]["en"], record["links"]) == ("Incomplete chain", {})


def test_dispersed_ownership_leaves_the_controller_undetermined(network):
    network.import_holdings((PARENT, "28.69", BORROWER))
    summary = network.get_summary("actual_controllers")
    assert (summary["count"], summary["isUndetermined"]) == (0, True)


def test_relationship_graph_names_each_direct_relationship(network):
    network.import_holdings((PARENT, 100, BORROWER), (BORROWER, 20, SUBSIDIARY))
    network.import_records("officers", [(BORROWER, {"officer": "沈知远", "position": "董事"})])
    labels = [item["relationship"]["en"] for item in network.list_payloads("relationship_graph")]
    assert labels == ["Shareholder", "Officer", "Investee"]
