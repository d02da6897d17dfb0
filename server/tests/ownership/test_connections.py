import random
from itertools import combinations, pairwise

import pytest

from diligo.companies.models import Relationship
from diligo.ownership import connections, path_search
from tests.factories import insert_company, insert_party

IDENTIFIER = "a" * 32


def insert_companies(session, company_count):
    return [insert_company(session, f"杭州第{index}有限公司") for index in range(company_count)]


def insert_holding(session, holder, company, share_ratio="10"):
    insert_party(session, company, Relationship.SHAREHOLDER, holder.name, share_ratio=share_ratio)


def insert_officers(session, company, officer_count):
    for index in range(officer_count):
        insert_party(session, company, Relationship.OFFICER, f"王{chr(0x4E00 + index)}")


def request_connection(client, company, other_company):
    return client.get(f"/companies/{company.credit_code}/connections/{other_company.credit_code}")


def list_paths(client, company, other_company):
    paths = request_connection(client, company, other_company).json()["paths"]
    return [[party["name"] for party in path["parties"]] for path in paths]


def test_links_keep_their_direction_and_stake(client, session):
    first, parent, second = insert_companies(session, 3)
    insert_holding(session, parent, first, "60")
    insert_holding(session, parent, second, "35.5")
    [path] = request_connection(client, first, second).json()["paths"]
    ids = [party["id"] for party in path["parties"]]
    assert [party["name"] for party in path["parties"]] == [first.name, parent.name, second.name]
    assert [(link["sourceId"], link["targetId"], link["shareRatio"]) for link in path["links"]] == [
        (ids[1], ids[0], "60"),
        (ids[1], ids[2], "35.5"),
    ]


def test_an_identified_person_with_several_roles_makes_one_path(client, session):
    first, second = insert_companies(session, 2)
    insert_party(session, first, Relationship.OFFICER, "王磊", position="董事长")
    insert_party(session, first, Relationship.SHAREHOLDER, "王磊", IDENTIFIER, share_ratio="42")
    insert_party(session, second, Relationship.OFFICER, "王磊", IDENTIFIER, position="监事")
    [path] = request_connection(client, first, second).json()["paths"]
    assert [(link["role"], link["shareRatio"], link["position"]) for link in path["links"]] == [
        ("shareholder", "42", "董事长"),
        ("officer", None, "监事"),
    ]


def test_six_steps_are_searched_and_seven_are_not(client, session):
    companies = insert_companies(session, 8)
    for holder, company in pairwise(companies):
        insert_holding(session, holder, company)
    assert list_paths(client, companies[0], companies[6]) == [[item.name for item in companies[:7]]]
    assert list_paths(client, companies[0], companies[7]) == []


@pytest.mark.parametrize(
    ("holder_name", "path_count"),
    [
        ("Northbay Holdings Ltd", 1),
        ("深圳前海远帆投资合伙企业（有限合伙）", 1),
        ("杭州市人民政府国有资产监督管理委员会", 0),
        ("香港中央结算有限公司", 0),
        ("其他股东", 0),
        ("John Smith", 0),
    ],
)
def test_a_common_holder_outside_the_registry_connects_only_if_it_is_a_legal_entity(
    client, session, holder_name, path_count
):
    companies = insert_companies(session, 2)
    for company in companies:
        insert_party(session, company, Relationship.SHAREHOLDER, holder_name, share_ratio="30")
    assert len(list_paths(client, *companies)) == path_count


def test_a_government_body_in_the_registry_is_no_intermediary(client, session):
    government = insert_company(session, "杭州市财政局")
    companies = insert_companies(session, 2)
    for company in companies:
        insert_holding(session, government, company)
    assert list_paths(client, *companies) == []


@pytest.mark.parametrize(("link_count", "is_skipped"), [(200, False), (201, True)])
def test_an_intermediary_with_over_200_links_is_skipped_and_reported(
    client, session, link_count, is_skipped
):
    first, hub, second = insert_companies(session, 3)
    insert_holding(session, hub, first)
    insert_holding(session, hub, second)
    insert_officers(session, hub, link_count - 2)
    connection = request_connection(client, first, second).json()
    assert bool(connection["paths"]) != is_skipped
    assert [party["name"] for party in connection["skippedParties"]] == [hub.name] * is_skipped


def test_the_two_companies_may_have_any_number_of_links(client, session, monkeypatch):
    monkeypatch.setattr(path_search, "MAX_INTERMEDIARY_LINK_COUNT", 2)
    first, middle, second = insert_companies(session, 3)
    for company in (first, second):
        insert_holding(session, company, middle)
        insert_officers(session, company, 3)
    assert list_paths(client, first, second) == [[first.name, middle.name, second.name]]


def test_a_search_that_stops_at_its_limit_says_so(client, session, monkeypatch):
    monkeypatch.setattr(path_search, "MAX_LOADED_LINK_COUNT", 1)
    companies = insert_companies(session, 4)
    for holder, company in pairwise(companies):
        insert_holding(session, holder, company)
    connection = request_connection(client, companies[0], companies[-1]).json()
    assert (connection["paths"], connection["isLimitReached"]) == ([], True)


def test_a_hub_that_the_other_side_reaches_before_it_is_counted_is_skipped(
    client, session, monkeypatch
):
    monkeypatch.setattr(path_search, "COUNT_BATCH_SIZE", 1)
    monkeypatch.setattr(path_search, "MAX_INTERMEDIARY_LINK_COUNT", 5)
    first, holder, hub, second = insert_companies(session, 4)
    insert_holding(session, holder, first)
    insert_holding(session, hub, first)
    insert_holding(session, hub, second)
    insert_officers(session, holder, 4)
    insert_officers(session, hub, 4)
    insert_officers(session, second, 2)
    connection = request_connection(client, first, second).json()
    assert connection["paths"] == []
    assert [party["name"] for party in connection["skippedParties"]] == [hub.name]


def test_paths_beyond_the_listed_ones_are_flagged(client, session, monkeypatch):
    monkeypatch.setattr(connections, "MAX_PATH_COUNT", 1)
    first, second, *holders = insert_companies(session, 4)
    for holder in holders:
        insert_holding(session, holder, first)
        insert_holding(session, holder, second)
    connection = request_connection(client, first, second).json()
    assert (len(connection["paths"]), connection["hasMorePaths"]) == (1, True)


def test_a_branch_is_connected_through_a_head_office_that_has_no_record_of_it(client, session):
    head_office, investee = insert_companies(session, 2)
    branch = insert_company(session, f"{head_office.name}宁波分公司")
    insert_holding(session, head_office, investee)
    assert list_paths(client, investee, branch) == [[investee.name, head_office.name, branch.name]]


def test_a_company_is_not_searched_against_itself(client, session):
    company = insert_company(session)
    response = request_connection(client, company, company)
    assert (response.status_code, response.json()["code"]) == (422, "same_company")


@pytest.fixture
def longest_chain(session, monkeypatch):
    """Seven companies, each of which holds the next. The last step joins the two frontiers."""
    monkeypatch.setattr(path_search, "MAX_LAST_STEP_LINK_COUNT", 0)
    companies = insert_companies(session, path_search.MAX_STEP_COUNT + 1)
    for holder, company in pairwise(companies):
        insert_holding(session, holder, company)
    return companies


@pytest.mark.parametrize("direction", [1, -1])
def test_the_last_step_joins_large_frontiers(client, longest_chain, direction):
    companies = longest_chain[::direction]
    assert list_paths(client, companies[0], companies[-1]) == [[item.name for item in companies]]


def test_the_last_step_passes_through_no_uncounted_hub(client, session, monkeypatch):
    monkeypatch.setattr(path_search, "MAX_STEP_COUNT", 2)
    monkeypatch.setattr(path_search, "MAX_LAST_STEP_LINK_COUNT", 0)
    monkeypatch.setattr(path_search, "MAX_INTERMEDIARY_LINK_COUNT", 2)
    monkeypatch.setattr(path_search, "COUNT_BATCH_SIZE", 1)
    first, holder, hub, second = insert_companies(session, 4)
    insert_holding(session, holder, first)
    insert_holding(session, hub, first)
    insert_holding(session, hub, second)
    insert_officers(session, hub, 1)
    insert_officers(session, second, 3)
    assert list_paths(client, first, second) == []


@pytest.mark.parametrize("seed", range(4))
def test_the_paths_equal_those_of_an_exhaustive_search(client, session, seed):
    generator = random.Random(seed)
    companies = insert_companies(session, 8)
    neighbors = {company.name: set() for company in companies}
    for pair in generator.sample(list(combinations(companies, 2)), 9):
        holder, company = generator.sample(pair, 2)
        insert_holding(session, holder, company)
        neighbors[holder.name].add(company.name)
        neighbors[company.name].add(holder.name)
    origin, *targets = companies
    expected_paths = {origin.name: [[origin.name]]}
    paths = [[origin.name]]
    for _ in range(path_search.MAX_STEP_COUNT):
        paths = [[*path, name] for path in paths for name in neighbors[path[-1]]]
        paths = [path for path in paths if path[-1] not in expected_paths]
        for path in paths:
            expected_paths.setdefault(path[-1], []).append(path)
    for target in targets:
        assert sorted(list_paths(client, origin, target)) == sorted(
            expected_paths.get(target.name, [])
        )
