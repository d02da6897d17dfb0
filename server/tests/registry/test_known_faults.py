"""Faults that other company registries have had, from the import to the API."""

import pytest

from diligo.registry.errors import ImportRefusedError
from diligo.registry.models import RegistryChange
from tests.registry.harness import FIRST_CODE, JANUARY, MARCH, SECOND_CODE, create_cases


def get_profile(client):
    return client.get(f"/companies/{FIRST_CODE}").json()


def get_dimension(client, key):
    return next(item for item in get_profile(client)["dimensions"] if item["key"] == key)


@pytest.mark.parametrize(
    ("credit_code", "expected_warning_count"),
    [(FIRST_CODE, 0), ("91110108MA01KX7PA1", 1), ("91110108MA01KX7PO0", 1), (SECOND_CODE, 1)],
)
def test_a_company_is_imported_and_found_whatever_its_check_character(
    empty_registry, client, credit_code, expected_warning_count
):
    summary = empty_registry.import_company(credit_code, name="澄川商行")
    items = client.get("/companies", params={"query": credit_code}).json()["items"]
    assert summary.warning_counts.total() == expected_warning_count
    assert [item["creditCode"] for item in items] == [credit_code]


@pytest.mark.parametrize(
    ("text", "expected_capital"),
    [
        ("350万元人民币", (3_500_000, "CNY")),
        ("0.035亿元", (3_500_000, "CNY")),
        ("3,500,000元", (3_500_000, "CNY")),
        ("350万美元", (3_500_000, "USD")),
        ("-", (None, None)),
    ],
)
def test_capital_keeps_its_unit_and_currency(registry, client, text, expected_capital):
    registry.import_company(FIRST_CODE, registered_capital=text)
    profile = get_profile(client)
    amount = profile["registeredCapital"] and float(profile["registeredCapital"])
    assert (amount, profile["capitalCurrency"]) == expected_capital


def test_spellings_of_one_amount_have_one_fingerprint(registry):
    for number, text in enumerate(["350万元人民币", "0.035亿元", "3,500,000元"]):
        credit_code = f"{FIRST_CODE[:-2]}{number:02}"
        registry.import_company(credit_code, name=f"澄川{number}号商行")
        registry.import_rows("enforcements", create_cases(1, credit_code=credit_code, amount=text))
    fingerprints = [record.fingerprint for record in registry.get_current_records("enforcements")]
    assert fingerprints == fingerprints[:1] * 3


def test_a_removal_date_moves_a_listing_to_history_and_out_of_the_score(registry, client):
    listing = {"listing_reason": "未按期公示年报", "listed_on": "2025-07-08"}
    states = []
    for row in (listing, listing | {"removed_on": "2025-09-01"}):
        registry.import_records("abnormal_operations", [row])
        profile = get_profile(client)
        history_count = get_dimension(client, "removed_abnormal_operations")["count"]
        badge_count = profile["riskCounts"]["abnormal_operations"]
        states.append((badge_count, profile["riskScore"], history_count))
    assert states == [(1, 4, 0), (0, 0, 1)]
    assert registry.get_change_kinds() == ["added", "removed"]


def test_an_empty_file_between_two_snapshots_loses_and_hides_nothing(registry, client):
    options = {"snapshot": True, "complete_list": True}
    registry.import_records("dishonest_debtors", create_cases(200), as_of=JANUARY, **options)
    with pytest.raises(ImportRefusedError, match="no valid rows"):
        registry.import_records("dishonest_debtors", [], **options)
    dimension = get_dimension(client, "dishonest_debtors")
    assert (dimension["count"], dimension["coverage"][0]["asOf"]) == (200, "2026-01-01")

    registry.import_records("dishonest_debtors", create_cases(201), as_of=MARCH, **options)
    changes = registry.select_rows(RegistryChange)[200:]
    assert [(change.kind, change.title) for change in changes] == [("added", "（2025）沪01执200号")]
