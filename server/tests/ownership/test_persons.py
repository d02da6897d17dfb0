import pytest

from diligo.companies.models import Relationship
from diligo.ownership import persons
from tests.constants import TODAY
from tests.factories import SOURCE_NAME, insert_company, insert_party, insert_record

IDENTIFIER = "a" * 32
OTHER_IDENTIFIER = "b" * 32


@pytest.fixture
def company(session):
    return insert_company(session, "杭州甲木科技有限公司")


@pytest.fixture
def other_company(session):
    return insert_company(session, "宁波乙川贸易有限公司")


def request_person(client, company, name="王磊"):
    return client.get(f"/companies/{company.credit_code}/person", params={"name": name})


def list_roles(person):
    return [(role["company"]["name"], role["role"]) for role in person["roles"]]


def test_roles_in_one_company_have_their_stake_position_and_source(client, session, company):
    insert_party(session, company, Relationship.OFFICER, "王磊", position="董事长")
    insert_party(session, company, Relationship.SHAREHOLDER, "王磊", share_ratio="35.5")
    roles = request_person(client, company).json()["roles"]
    assert [(role["role"], role["shareRatio"], role["position"]) for role in roles] == [
        ("shareholder", "35.5", None),
        ("officer", None, "董事长"),
    ]
    assert {(role["source"], role["asOf"]) for role in roles} == {(SOURCE_NAME, str(TODAY))}


def test_namesakes_are_listed_apart_and_not_connected(client, session, company, other_company):
    insert_party(session, company, Relationship.REPRESENTATIVE, "王磊")
    insert_party(session, other_company, Relationship.REPRESENTATIVE, "王磊")
    insert_record(session, other_company, "consumption_restrictions")

    person = request_person(client, company).json()
    assert not person["isIdentified"]
    assert list_roles(person) == [(company.name, "representative")]
    assert person["roles"][0]["company"]["riskRecordCount"] == 0
    [namesake] = person["namesakes"]
    assert namesake["person"] == {"creditCode": other_company.credit_code, "name": "王磊"}
    assert request_person(client, other_company).json()["party"]["id"] != person["party"]["id"]
    path = f"/companies/{company.credit_code}/connections/{other_company.credit_code}"
    assert client.get(path).json()["paths"] == []


def test_an_identifier_joins_roles_with_the_requested_company_first(
    client, session, company, other_company
):
    insert_party(session, company, Relationship.OFFICER, "王磊", IDENTIFIER)
    insert_party(
        session, other_company, Relationship.SHAREHOLDER, "王磊", IDENTIFIER, share_ratio="60"
    )
    insert_party(session, other_company, Relationship.REPRESENTATIVE, "王磊")
    person = request_person(client, company).json()
    assert person["isIdentified"]
    assert list_roles(person) == [
        (company.name, "officer"),
        (other_company.name, "shareholder"),
        (other_company.name, "representative"),
    ]
    assert person["namesakes"] == []


@pytest.mark.parametrize("other_identifier", [None, OTHER_IDENTIFIER])
def test_an_identified_person_has_namesakes(
    client, session, company, other_company, other_identifier
):
    insert_party(session, company, Relationship.OFFICER, "王磊", IDENTIFIER)
    insert_party(session, other_company, Relationship.OFFICER, "王磊", other_identifier)
    person = request_person(client, company).json()
    assert list_roles(person) == [(company.name, "officer")]
    assert [item["company"]["name"] for item in person["namesakes"]] == [other_company.name]


def test_a_name_with_two_identifiers_in_one_company_gets_no_other_roles(
    client, session, company, other_company
):
    insert_party(session, company, Relationship.OFFICER, "王磊", IDENTIFIER)
    insert_party(session, company, Relationship.SHAREHOLDER, "王磊", OTHER_IDENTIFIER)
    insert_party(session, other_company, Relationship.OFFICER, "王磊", IDENTIFIER)
    person = request_person(client, company).json()
    assert not person["isIdentified"]
    assert {name for name, _role in list_roles(person)} == {company.name}


@pytest.mark.parametrize(
    ("limit", "identifier", "key", "flag"),
    [
        ("MAX_COMPANY_COUNT", IDENTIFIER, "roles", "hasMoreRoles"),
        ("MAX_NAMESAKE_COUNT", None, "namesakes", "hasMoreNamesakes"),
    ],
)
def test_a_truncated_list_is_flagged(client, session, monkeypatch, limit, identifier, key, flag):
    monkeypatch.setattr(persons, limit, 1)
    companies = [insert_company(session, f"杭州第{index}有限公司") for index in range(3)]
    for company in companies:
        insert_party(session, company, Relationship.OFFICER, "王磊", identifier)
    person = request_person(client, companies[0]).json()
    assert (len(person[key]), person[flag]) == (1, True)


def test_the_name_is_normalized(client, session, company):
    insert_party(session, company, Relationship.OFFICER, "张伟")
    assert request_person(client, company, "張 偉").json()["party"]["name"] == "张伟"


@pytest.mark.parametrize("name", ["李娜", "宁波乙川贸易有限公司", "%"])
def test_a_name_that_is_no_person_of_the_company_is_not_found(client, session, company, name):
    insert_party(session, company, Relationship.SHAREHOLDER, "宁波乙川贸易有限公司")
    response = request_person(client, company, name)
    assert (response.status_code, response.json()["code"]) == (404, "person_not_found")
