import pytest

from diligo.companies import service
from diligo.companies.models import Relationship
from diligo.companies.records import list_records
from diligo.companies.summaries import summarize_companies
from diligo.ownership.profiles import build_profile
from tests.constants import START_TIME
from tests.factories import (
    SCORE_INPUTS,
    cover_all_companies,
    cover_company,
    insert_alias,
    insert_company,
    insert_party,
    insert_record,
    insert_records,
)

HOLDER_NAME = "北岸（上海）物流有限公司"


@pytest.mark.parametrize(
    "path",
    [
        "/dimensions",
        "/companies?query=澄川",
        "/companies/A",
        "/companies/A/dimensions/litigation",
        "/companies/A/dimensions/litigation/1",
    ],
)
def test_routes_need_a_token(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 401


def test_credit_code_is_read_in_any_case(client, company):
    profile = client.get(f"/companies/{company.credit_code.lower()}").json()
    assert (profile["name"], profile["registeredCapital"]) == (company.name, "5000000.00")


@pytest.mark.parametrize("credit_code", ["91330106MA9999999X", "澄川"])
def test_unknown_company_is_not_found(client, credit_code):
    response = client.get(f"/companies/{credit_code}")
    assert (response.status_code, response.json()["code"]) == (404, "company_not_found")


def test_risk_counts_always_have_the_score_inputs(session, company, get_profile):
    insert_record(session, company, "tax_arrears")
    expected = dict.fromkeys(SCORE_INPUTS, 0) | {"tax_arrears": 1}
    assert get_profile(company)["riskCounts"] == expected


def test_dimension_has_its_count_and_three_newest_records(session, company, get_dimension):
    insert_records(session, company, "enforcements", 2)
    for year in (2021, 2024, 2022, 2023):
        insert_record(session, company, "enforcements", filed_on=f"{year}-01-01")
    dimension = get_dimension(company, "enforcements")
    assert dimension["count"] == 6
    assert [record["date"][:4] for record in dimension["records"]] == ["2024", "2023", "2022"]


def test_another_companys_check_is_not_coverage(session, company, get_dimension):
    cover_company(session, insert_company(session, HOLDER_NAME))
    assert get_dimension(company, "enforcements")["coverage"] == []


def test_coverage_names_each_source_once(session, company, get_dimension):
    cover_company(session, company, as_of=START_TIME.date().replace(year=2020))
    cover_all_companies(session)
    assert get_dimension(company, "enforcements")["coverage"] == [
        {"source": "Test registry", "asOf": "2026-03-02", "isStale": False}
    ]


@pytest.fixture
def link_shareholder(session, company, get_dimension):
    def link(name, **fields):
        insert_party(session, company, Relationship.SHAREHOLDER, name, **fields)
        return get_dimension(company, "shareholders")["records"][0]["links"].get("shareholder")

    return link


def test_party_links_to_the_company_of_that_name(session, link_shareholder):
    holder = insert_company(session, HOLDER_NAME)
    assert link_shareholder("北岸(上海)物流有限公司") == holder.credit_code


def test_party_links_by_former_name(session, link_shareholder):
    holder = insert_company(session, HOLDER_NAME)
    insert_alias(session, holder, "北岸货运有限公司")
    assert link_shareholder("北岸货运有限公司") == holder.credit_code


def test_name_of_two_companies_links_to_neither(session, link_shareholder):
    insert_company(session, HOLDER_NAME)
    insert_alias(session, insert_company(session, "南岸物流有限公司"), HOLDER_NAME)
    assert link_shareholder(HOLDER_NAME) is None


def test_party_with_another_credit_code_does_not_link_to_a_namesake(session, link_shareholder):
    insert_company(session, HOLDER_NAME)
    assert link_shareholder(HOLDER_NAME, party_identifier="91110108MA01KX7PA0") is None


def test_person_does_not_link_to_a_sole_trader(session, link_shareholder):
    insert_company(session, "王磊")
    assert link_shareholder("王磊") is None


def test_branch_shows_its_head_offices_level(session, company, get_profile):
    insert_record(session, company, "dishonest_debtors")
    branch = insert_company(session, f"{company.name}宁波分公司")
    assert get_profile(branch)["headOffice"] == {
        "name": company.name,
        "creditCode": company.credit_code,
        "riskLevel": "high",
    }


def test_branch_record_identifies_the_head_office(session, company, get_profile):
    branch = insert_company(session, "澄川宁波服务中心")
    insert_party(session, company, Relationship.BRANCH, branch.name)
    assert get_profile(branch)["headOffice"]["creditCode"] == company.credit_code


def test_absent_head_office_has_a_name_and_no_level(session, get_profile):
    profile = get_profile(insert_company(session, "北岸银行股份有限公司宁波分行"))
    expected = {"name": "北岸银行股份有限公司", "creditCode": None, "riskLevel": None}
    assert (profile["isBranch"], profile["headOffice"]) == (True, expected)


def test_summary_marks_a_branch(session, company):
    branch = insert_company(session, f"{company.name}宁波分公司")
    summaries = summarize_companies(session, [company, branch], START_TIME)
    assert [summary.is_branch for summary in summaries] == [False, True]


def test_ordinary_company_is_not_a_branch(company, get_profile):
    profile = get_profile(company)
    assert (profile["isBranch"], profile["headOffice"]) == (False, None)


def test_snapshot_ignores_a_concurrent_import(session, context, company):
    with context.open_session() as reader:
        service.begin_snapshot(reader)
        snapshot_company = service.get_company(reader, company.credit_code)
        insert_record(session, company, "enforcements")
        assert build_profile(reader, snapshot_company, START_TIME).risk_score == 0


def test_connection_returns_to_read_committed_after_a_snapshot(context):
    with context.open_session() as session:
        service.begin_snapshot(session)
        session.commit()
        assert session.connection().get_isolation_level() == "READ COMMITTED"


def test_risk_counts_have_each_penalty_decision_once(session, company, get_profile):
    insert_record(session, company, "administrative_penalties", decision_number="环罚7号")
    for number in ["环罚7号", "环罚8号"]:
        insert_record(session, company, "environmental_penalties", decision_number=number)
    counts = get_profile(company)["riskCounts"]
    assert (counts["administrative_penalties"], counts["environmental_penalties"]) == (1, 1)


def test_long_preview_matches_the_listing(session, company):
    insert_records(session, company, "litigation", 400)
    insert_records(session, company, "litigation", 3, judged_on="2025-01-02")
    dimension = service.get_dimension("litigation")

    profile = build_profile(session, company, START_TIME, records_per_dimension=402)

    [preview] = [item.records for item in profile.dimensions if item.key == dimension.key]
    assert preview == list_records(session, company.id, dimension, page_size=402).items
