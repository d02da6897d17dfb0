from datetime import timedelta

import pytest

from diligo.companies.match_keys import parse_contact
from diligo.ownership.dimensions.affiliates import MAX_SHARING_RECORD_COUNT
from tests.constants import TODAY
from tests.factories import cover_all_companies
from tests.ownership.dimensions.harness import BORROWER, GOVERNMENT, PARENT, SIBLING

CASE = {"case_number": "（2025）浙01执7号"}
ADDRESS = "杭州市西湖区文三路88号301室"


def import_officers(network, *identifiers):
    fields = [
        {"officer": "王磊", "position": "董事", "party_identifier": key} for key in identifiers
    ]
    network.import_records("officers", list(zip([BORROWER, SIBLING], fields, strict=True)))
    network.import_records("enforcements", [(SIBLING, CASE)])


def import_phones(network, phones, **options):
    rows = [
        (name, {"contact_type": "电话", "contact_value": phone}) for name, phone in phones.items()
    ]
    network.import_records("contact_details", rows, **options)


def test_parents_enforcement_is_a_related_party_risk(network):
    network.import_holdings((PARENT, 100, BORROWER))
    network.import_records("enforcements", [(PARENT, CASE)])
    [payload] = network.list_payloads("related_party_risks")
    assert (payload["related_party"], payload["risk_dimension"]["zh"]) == (PARENT, "被执行人")


def test_case_that_the_party_brought_is_no_risk(network):
    network.import_holdings((PARENT, 100, BORROWER))
    network.import_records("litigation", [(PARENT, CASE | {"role": "原告"})])
    assert network.list_titles("related_party_risks") == []


def test_government_body_passes_no_risk(network):
    network.import_holdings((GOVERNMENT, 100, BORROWER), (GOVERNMENT, 100, SIBLING))
    network.import_records("enforcements", [(SIBLING, CASE)])
    assert network.list_titles("related_party_risks") == []


@pytest.mark.parametrize("is_checked", [True, False])
def test_risks_are_covered_only_if_the_related_companies_are(network, session, is_checked):
    network.import_holdings((PARENT, 100, BORROWER), ("沈知远", 100, PARENT))
    if is_checked:
        cover_all_companies(session)
    assert bool(network.get_summary("related_party_risks")["coverage"]) == is_checked


@pytest.mark.parametrize("key", ["officer_external_roles", "related_party_risks"])
@pytest.mark.parametrize("identifiers", [("", ""), ("P1", "P2"), ("P1", "")])
def test_nothing_passes_between_namesakes(network, key, identifiers):
    import_officers(network, *identifiers)
    assert network.list_titles(key) == []


@pytest.mark.parametrize("key", ["officer_external_roles", "related_party_risks"])
def test_identified_officer_links_another_company(network, key):
    import_officers(network, "P1", "P1")
    assert network.list_titles(key) == [SIBLING]


def test_phone_in_another_spelling_links_an_affiliate(network):
    import_phones(network, {BORROWER: "0571-8899 1234", SIBLING: "+86 571 88991234"})
    [payload] = network.list_payloads("suspected_affiliates")
    assert (payload["affiliate"], payload["match_type"]["zh"]) == (SIBLING, "相同电话")


def test_removed_phone_links_no_affiliate(network):
    phones = {BORROWER: "0571-88991234", SIBLING: "0571-88991234"}
    import_phones(network, phones, as_of=TODAY - timedelta(days=9))
    import_phones(network, {BORROWER: "0571-88991234"}, snapshot=True)
    assert network.list_titles("suspected_affiliates") == []


@pytest.mark.parametrize(
    ("company_count", "expected_count"),
    [(MAX_SHARING_RECORD_COUNT, MAX_SHARING_RECORD_COUNT - 1), (MAX_SHARING_RECORD_COUNT + 1, 0)],
)
def test_address_of_very_many_companies_is_ignored(network, company_count, expected_count):
    names = [f"澄川第{number}商贸有限公司" for number in range(company_count)]
    network.add_companies(names, registered_address=ADDRESS)
    assert network.get_summary("suspected_affiliates", names[0])["count"] == expected_count


@pytest.mark.parametrize(
    "value", ["暂无", "138****1234", "88991234", "11111111111", "浙江省杭州市西湖区"]
)
def test_vague_value_is_no_contact(value):
    assert (
        parse_contact("contact_details", {"contact_type": "地址", "contact_value": value}) is None
    )
