import pytest

from diligo.companies.models import Relationship
from tests.factories import cover_company, insert_company, insert_party, insert_record


@pytest.fixture
def debtor(session):
    debtor = insert_company(session, "宁波远泽控股有限公司")
    insert_record(session, debtor, "dishonest_debtors")
    return debtor


def add_holder(session, company, name, share_ratio):
    insert_party(session, company, Relationship.SHAREHOLDER, name, share_ratio=share_ratio)


def test_a_branch_takes_on_its_head_offices_risk(session, debtor, get_findings):
    branch = insert_company(session, f"{debtor.name}杭州分公司")
    cover_company(session, branch)

    findings = get_findings(subject=branch)

    assert findings["branch"].severity == "high"
    assert "clean_record" not in findings


def test_a_head_office_outside_the_registry_is_unchecked(session, get_findings):
    branch = insert_company(session, "苏州远泽贸易有限公司杭州分公司")

    assert "苏州远泽贸易有限公司" in get_findings(subject=branch)["unknown_head_office"].text.en


def test_a_risky_parent_is_a_finding(session, company, debtor, get_findings):
    add_holder(session, company, debtor.name, "60")

    finding = get_findings()["controller_risk"]

    assert f"{debtor.name} (high risk; dishonest-debtor listings)" in finding.text.en
    assert finding.severity == "high"


@pytest.mark.parametrize(("share_ratio", "is_expected"), [("51", True), ("50", False)])
def test_a_subsidiary_needs_a_majority(
    session, company, debtor, get_findings, share_ratio, is_expected
):
    add_holder(session, debtor, company.name, share_ratio)

    assert ("subsidiary_risk" in get_findings()) == is_expected


@pytest.mark.parametrize(
    ("share_ratio", "key"), [("20", "untraced_control"), ("70", "inconsistent_stakes")]
)
def test_unclear_control_is_a_finding(session, company, get_findings, share_ratio, key):
    for name in ("沈知远", "顾青"):
        add_holder(session, company, name, share_ratio)

    assert get_findings()[key].record_count == 2


def test_a_minority_shareholders_red_flag_is_named(session, company, debtor, get_findings):
    add_holder(session, company, "沈知远", "80")
    add_holder(session, company, debtor.name, "20")

    finding = get_findings()["related_party_risk"]

    assert f"{debtor.name} (shareholder; dishonest-debtor listings)" in finding.text.en
    assert len(finding.citations) == 1
