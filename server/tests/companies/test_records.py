import base64
from datetime import UTC, datetime

import pytest

from diligo.companies.models import RemovalReason
from tests.factories import cover_company, insert_record, insert_records, remove_record


@pytest.fixture
def get_records(client, company):
    def get(path, **params):
        return client.get(f"/companies/{company.credit_code}/dimensions/{path}", params=params)

    return get


@pytest.fixture
def list_all_records(get_records):
    def list_all(key):
        page = get_records(key).json()
        records = page["items"]
        while page["nextCursor"]:
            page = get_records(key, cursor=page["nextCursor"]).json()
            records += page["items"]
        return records

    return list_all


def test_pages_run_newest_first_through_ties_and_undated(session, company, list_all_records):
    insert_records(session, company, "litigation", 25)
    insert_records(session, company, "litigation", 22, judged_on="2025-01-01")
    insert_records(session, company, "litigation", 3, judged_on="2024-01-01")
    records = list_all_records("litigation")
    expected_dates = ["2025-01-01"] * 22 + ["2024-01-01"] * 3 + [None] * 25
    assert [record["date"] for record in records] == expected_dates
    assert len({record["itemId"] for record in records}) == 50


def test_shareholders_page_by_stake(session, company, list_all_records, get_dimension):
    insert_record(session, company, "shareholders")
    insert_records(session, company, "shareholders", 22, share_ratio="0.5")
    for ratio in ("9", "51.25", "10"):
        insert_record(session, company, "shareholders", share_ratio=ratio)
    records = list_all_records("shareholders")
    ratios = [record["payload"].get("share_ratio") for record in records]
    assert ratios == ["51.25", "10", "9", *["0.5"] * 22, None]
    assert get_dimension(company, "shareholders")["records"] == records[:3]


def test_new_record_does_not_repeat_one_on_the_next_page(session, company, get_records):
    oldest = insert_records(session, company, "litigation", 21, judged_on="2024-01-01")[0]
    cursor = get_records("litigation").json()["nextCursor"]
    insert_record(session, company, "litigation", judged_on="2026-01-01")
    items = get_records("litigation", cursor=cursor).json()["items"]
    assert [item["itemId"] for item in items] == [oldest.item_id]


@pytest.mark.parametrize(
    "cursor",
    ["", "页", "abc"]
    + [base64.b64encode(text).decode() for text in (b'["x",1]', b"[null,1e99]", b'["NaN",1]')],
)
@pytest.mark.parametrize("key", ["litigation", "shareholders"])
def test_bad_cursor_is_refused(get_records, key, cursor):
    response = get_records(key, cursor=cursor)
    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [
        ("lawsuits", "dimension_not_found"),
        ("actual_controllers/0123", "record_not_found"),
        ("litigation/0123", "record_not_found"),
    ],
)
def test_unknown_path_is_not_found(get_records, path, expected_code):
    response = get_records(path)
    assert (response.status_code, response.json()["code"]) == (404, expected_code)


def test_record_has_its_payload_source_and_date(session, company, get_records):
    amount = {"amount": "1200.50", "currency": "CNY"}
    record = insert_record(session, company, "enforcements", case_number="2025", amount=amount)
    body = get_records(f"enforcements/{record.item_id}").json()
    assert body["payload"] == {"case_number": "2025", "amount": amount}
    assert (body["source"], body["asOf"]) == ("Test registry", "2026-03-02")


def test_resolved_record_moves_to_history_with_the_sources_date(session, company, get_dimension):
    record = insert_record(session, company, "abnormal_operations", removed_on="2025-09-01")
    remove_record(session, record, RemovalReason.RESOLVED)
    history = get_dimension(company, "removed_abnormal_operations")
    [item] = history["records"]
    assert (get_dimension(company, "abnormal_operations")["count"], history["count"]) == (0, 1)
    assert (item["date"], item["removalReason"]) == ("2025-09-01", "resolved")


def test_vanished_record_is_unpublished_as_of_the_day_in_shanghai(session, company, get_records):
    record = insert_record(session, company, "dishonest_debtors")
    removed_at = datetime(2026, 2, 1, 17, tzinfo=UTC)
    remove_record(session, record, RemovalReason.UNPUBLISHED, removed_at)
    item = get_records(f"removed_dishonest_debtors/{record.item_id}").json()
    assert (item["payload"]["removed_on"], item["removalReason"]) == ("2026-02-02", "unpublished")


def test_penalty_past_its_publication_is_not_called_resolved(session, company, list_all_records):
    payload = {"publicity_ends_on": "2025-05-01"}
    record = insert_record(session, company, "administrative_penalties", **payload)
    remove_record(session, record, RemovalReason.RESOLVED)
    [item] = list_all_records("removed_administrative_penalties")
    assert (item["date"], item["removalReason"]) == ("2025-05-01", "unpublished")


def test_history_pages_by_removal_date(session, company, list_all_records):
    dates = [f"2025-01-{day:02}" for day in range(23, 0, -1)]
    for removed_on in dates:
        record = insert_record(session, company, "serious_violations", removed_on=removed_on)
        remove_record(session, record, RemovalReason.RESOLVED)
    assert [item["date"] for item in list_all_records("removed_serious_violations")] == dates


def test_replaced_shareholder_is_listed_beside_former_ones(session, company, list_all_records):
    insert_record(session, company, "shareholders", shareholder="沈知远")
    insert_record(
        session, company, "former_shareholders", shareholder="王磊", exited_on="2020-01-01"
    )
    replaced = insert_record(session, company, "shareholders", shareholder="李静")
    remove_record(session, replaced, RemovalReason.REPLACED)
    items = list_all_records("former_shareholders")
    assert [(item["payload"], item["removalReason"]) for item in items] == [
        ({"shareholder": "李静"}, "replaced"),
        ({"shareholder": "王磊", "exited_on": "2020-01-01"}, None),
    ]


def test_current_record_is_not_found_in_history(session, company, get_records):
    record = insert_record(session, company, "enforcements")
    assert get_records(f"closed_enforcements/{record.item_id}").status_code == 404


def test_removed_listings_have_their_origins_coverage(session, company, get_dimension):
    cover_company(session, company, ["enforcements"])
    assert len(get_dimension(company, "closed_enforcements")["coverage"]) == 1


@pytest.mark.parametrize(
    ("exited_on", "expected_count"), [("2026-02-20", 1), ("2020-01-01", 2)], ids=["same", "earlier"]
)
def test_each_exit_of_a_shareholder_is_listed_once(
    session, company, get_dimension, exited_on, expected_count
):
    insert_record(session, company, "former_shareholders", shareholder="李静", exited_on=exited_on)
    replaced = insert_record(session, company, "shareholders", shareholder="李静")
    remove_record(session, replaced, RemovalReason.REPLACED)
    history = get_dimension(company, "former_shareholders")
    assert (history["count"], len(history["records"])) == (expected_count, expected_count)


def test_leaving_the_top_ten_is_not_an_exit(session, company, list_all_records):
    record = insert_record(session, company, "top_shareholders", shareholder="李静")
    remove_record(session, record, RemovalReason.REPLACED)
    [item] = list_all_records("former_shareholders")
    assert item["removalReason"] == "left_top_ten"
