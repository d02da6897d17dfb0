from datetime import timedelta
from decimal import Decimal

import pytest
from sqlmodel import update

from diligo.companies.models import HOLDINGS, ROLES, PartyLink, Relationship
from diligo.ownership import neighborhood
from diligo.ownership.analysis import find_controllers
from diligo.ownership.company_edges import load_company_edges
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.nodes import get_company_node
from diligo.ownership.party_edges import load_party_edges
from tests.constants import START_TIME, TODAY
from tests.factories import (
    cover_company,
    get_source,
    insert_alias,
    insert_company,
    insert_party,
    insert_record,
)

PERSON_IDENTIFIER = "a" * 32


@pytest.fixture
def target(session):
    return insert_company(session)


@pytest.fixture
def parent(session):
    return insert_company(session, "杭州澜屿控股有限公司")


@pytest.fixture
def insert_holder(session):
    def insert(company, name, ratio, identifier=None, relationship=HOLDINGS[0], **payload):
        return insert_party(
            session, company, relationship, name, identifier, share_ratio=str(ratio), **payload
        )

    return insert


@pytest.fixture
def get_ownership(session):
    return lambda company: Relations(session, company, START_TIME).ownership


def get_owner_ratios(ownership):
    return {owner.party.name: owner.total_share_ratio for owner in ownership.beneficial_owners}


def get_holder_names(ownership):
    names = {party.id: party.name for party in ownership.neighborhood.parties}
    return [names[link.source_id] for link in ownership.neighborhood.links]


def test_circular_ownership_gives_integrated_stakes(target, parent, insert_holder, get_ownership):
    insert_holder(target, "沈知远", 60)
    insert_holder(target, parent.name, 40)
    insert_holder(parent, target.name, 50)
    insert_holder(parent, "陆晚舟", 50)

    ownership = get_ownership(target)

    assert get_owner_ratios(ownership) == {"沈知远": 75, "陆晚舟": 25}
    assert (ownership.warnings, ownership.untraced_ratio) == (["cross_holding"], 0)


def test_stakes_add_across_chains(target, parent, insert_holder, get_ownership):
    insert_holder(target, "沈知远", 10)
    insert_holder(target, parent.name, 30)
    insert_holder(parent, "沈知远", 50)

    [owner] = get_ownership(target).beneficial_owners

    assert (owner.total_share_ratio, owner.party.is_matched_by_name) == (25, True)
    assert [[step.share_ratio for step in chain.steps] for chain in owner.chains] == [
        [50, 30, None],
        [10, None],
    ]


def test_holder_outside_the_registry_is_an_untraced_leaf(target, insert_holder, get_ownership):
    insert_holder(target, "Northbay Holdings Ltd", 70)
    insert_holder(target, "沈知远", 30)

    ownership = get_ownership(target)

    controller = ownership.controller
    assert (controller.party.name, controller.party.credit_code) == ("Northbay Holdings Ltd", None)
    assert controller.is_incomplete
    assert (ownership.untraced_ratio, get_owner_ratios(ownership)) == (70, {"沈知远": 30})


def test_namesakes_with_different_identifiers_stay_apart(
    target, parent, insert_holder, get_ownership
):
    insert_holder(target, "王磊", 10, PERSON_IDENTIFIER)
    insert_holder(target, parent.name, 30)
    insert_holder(parent, "王磊", 50, "b" * 32)

    assert get_ownership(target).beneficial_owners == []


def test_shared_identifier_is_not_labelled_a_name_match(
    target, parent, insert_holder, get_ownership
):
    insert_holder(target, "王磊", 10, PERSON_IDENTIFIER)
    insert_holder(target, parent.name, 30)
    insert_holder(parent, "王磊", 50, PERSON_IDENTIFIER)

    [owner] = get_ownership(target).beneficial_owners

    assert (owner.total_share_ratio, owner.party.is_matched_by_name) == (25, False)


def test_identifier_extends_to_the_same_name_in_one_company(session, target, parent, insert_holder):
    insert_holder(target, "王磊", 10, PERSON_IDENTIFIER)
    insert_party(session, target, Relationship.OFFICER, "王磊", position="董事")
    insert_party(session, parent, Relationship.OFFICER, "王磊", position="监事")
    node = get_company_node(target)
    [role] = load_company_edges(session, [node], ROLES)[node.id]

    edges = load_party_edges(session, [role.party], HOLDINGS + ROLES)[role.party.id]

    assert [(edge.role, edge.position) for edge in edges] == [
        ("shareholder", None),
        ("officer", "董事"),
    ]


def test_unchecked_company_is_wholly_untraced(target, get_ownership):
    ownership = get_ownership(target)

    assert (ownership.coverage, ownership.untraced_ratio) == ([], 100)
    assert (ownership.controller.state, ownership.beneficial_owners) == ("not_determined", [])


def test_top_ten_replaces_the_shareholder_list_in_both_directions(
    target, parent, insert_holder, get_ownership
):
    insert_holder(target, parent.name, 100)
    insert_holder(target, "沈知远", 28.69, None, HOLDINGS[1], period_end="2025-09-30")

    ownership = get_ownership(target)

    assert (ownership.is_top_ten, str(ownership.period_end)) == (True, "2025-09-30")
    assert ownership.controller.voting_ratio == Decimal("28.69")
    assert get_ownership(parent).neighborhood.investee_count == 0


def test_newest_source_is_used_in_both_directions(
    session, target, parent, insert_holder, get_ownership
):
    record = insert_holder(target, parent.name, 100)
    older = {"source_id": get_source(session, "Older").id, "as_of": TODAY - timedelta(days=1)}
    session.exec(update(PartyLink).where(PartyLink.record_id == record.id).values(**older))
    insert_holder(target, "沈知远", 100)
    cover_company(session, target, ["shareholders"], older["as_of"], "Older")
    cover_company(session, target, ["shareholders"])

    ownership = get_ownership(target)

    assert get_holder_names(ownership) == ["沈知远"]
    assert [check.as_of for check in ownership.coverage] == [TODAY]
    assert get_ownership(parent).neighborhood.investee_count == 0


def test_investment_is_flagged_when_its_list_exceeds_100_percent(
    session, target, parent, insert_holder
):
    insert_holder(target, parent.name, 60)
    insert_holder(target, "沈知远", 60)
    node = get_company_node(parent)

    [edge] = load_party_edges(session, [node])[node.id]

    assert edge.is_over_100_percent


@pytest.mark.parametrize("reference", ["credit_code", "former_name"])
def test_holder_resolves_in_both_directions(
    session, target, parent, insert_holder, get_ownership, reference
):
    if reference == "former_name":
        insert_alias(session, parent, "杭州旧名有限公司")
    code = parent.credit_code if reference == "credit_code" else None
    insert_holder(target, "杭州旧名有限公司", 100, code)

    assert get_ownership(target).controller.party.credit_code == parent.credit_code
    assert get_ownership(parent).neighborhood.investee_count == 1


@pytest.mark.parametrize("obstacle", ["contradicting_code", "ambiguous_name"])
def test_holder_stays_unresolved_in_both_directions(
    session, target, parent, insert_holder, get_ownership, obstacle
):
    if obstacle == "ambiguous_name":
        insert_company(session, parent.name)
    code = "91110000MA0000000X" if obstacle == "contradicting_code" else None
    insert_holder(target, parent.name, 100, code)

    assert get_ownership(target).controller.party.kind == "organization"
    assert get_ownership(parent).neighborhood.investee_count == 0


def test_controllers_are_found_for_many_companies(session, target, parent, insert_holder):
    insert_holder(target, parent.name, 51)
    insert_holder(parent, "沈知远", 51)

    controls = find_controllers(session, map(get_company_node, [target, parent]))

    assert [control.node.name for control in controls.values()] == ["沈知远", "沈知远"]


def test_neighborhood_marks_a_risky_holder(client, session, target, parent, insert_holder):
    insert_holder(target, parent.name, 28.69)
    insert_record(session, parent, "dishonest_debtors")

    body = client.get(f"/companies/{target.credit_code}/neighborhood").json()

    [link] = body["links"]
    holder = next(party for party in body["parties"] if party["id"] == link["sourceId"])
    assert (link["targetId"], link["shareRatio"]) == (body["centerId"], "28.69")
    assert (holder["riskLevel"], holder["riskRecordCount"]) == ("high", 1)


def test_cut_neighborhood_keeps_the_largest_holders_and_the_total(
    monkeypatch, target, insert_holder, get_ownership
):
    monkeypatch.setattr(neighborhood, "MAX_HOLDER_COUNT", 1)
    insert_holder(target, "陆晚舟", 40)
    insert_holder(target, "沈知远", 60)

    ownership = get_ownership(target)

    assert (get_holder_names(ownership), ownership.neighborhood.holder_count) == (["沈知远"], 2)


def test_neighborhood_requires_a_token(anonymous_client, target):
    assert anonymous_client.get(f"/companies/{target.credit_code}/neighborhood").status_code == 401
