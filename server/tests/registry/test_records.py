import pytest

from diligo.companies.models import CompanyCoverage, DimensionRecord, PartyLink
from diligo.registry.errors import ImportRefusedError
from diligo.registry.models import PendingRows
from tests.registry.harness import FEBRUARY, FIRST_CODE, JANUARY, MARCH, SECOND_CODE, create_cases

LISTING = {"listing_reason": "未按期公示年报", "listed_on": "2025-07-08"}


def test_another_spelling_and_order_changes_nothing(registry):
    registry.import_records("litigation", create_cases(2, amount="350万元"))
    stored_records = registry.select_rows(DimensionRecord)
    rows = [{"case_number": f"(2025)沪01执{number}号", "amount": "0.035亿"} for number in (1, 0)]
    registry.import_records("litigation", rows, as_of=MARCH)
    assert registry.select_rows(DimensionRecord) == stored_records
    assert registry.get_change_kinds() == ["added", "added"]


def test_a_rating_modifier_is_a_change(registry):
    for rating in ("AA+", "AA-"):
        row = {"agency": "澄川评级", "rated_on": "2025-01-01", "rating": rating}
        registry.import_records("credit_ratings", [row])
    assert registry.get_change_kinds() == ["added", "changed"]


def test_older_data_does_not_overwrite_a_confirmed_value(registry):
    for as_of, amount in [(JANUARY, "1"), (MARCH, "1"), (FEBRUARY, "2")]:
        registry.import_records("enforcements", create_cases(1, amount=amount), as_of=as_of)
    assert registry.get_current_records("enforcements")[0].payload["amount"]["amount"] == "1"


def test_a_record_of_two_sources_stays_until_both_drop_it(registry):
    for source in ("Court", "Vendor"):
        registry.import_records("enforcements", create_cases(2), source=source)
    counts = []
    for source in ("Court", "Vendor"):
        registry.import_records("enforcements", create_cases(1), source=source, snapshot=True)
        counts.append(len(registry.get_current_records("enforcements")))
    assert counts == [2, 1]


def test_differing_rows_of_one_identity_are_both_kept_in_any_order(registry):
    rows = create_cases(1, amount="1") + create_cases(1, amount="2")
    registry.import_records("enforcements", rows)
    assert registry.import_records("enforcements", rows[::-1]).outcomes["unchanged"] == 2
    assert len(registry.get_current_records("enforcements")) == 2


def test_rows_with_a_blank_identity_stay_apart(registry):
    registry.import_records("enforcements", [{"court": "甲法院"}, {"amount": "5"}])
    assert len(registry.get_current_records("enforcements")) == 2


@pytest.mark.parametrize("listing", [LISTING, LISTING | {"listed_on": ""}])
def test_a_removal_date_resolves_a_record_once(registry, listing):
    registry.import_records("abnormal_operations", [listing])
    for _ in range(2):
        registry.import_records("abnormal_operations", [listing | {"removed_on": "2025-09-01"}])
    assert registry.get_current_records("abnormal_operations") == []
    assert registry.get_change_kinds() == ["added", "removed"]


def test_older_data_does_not_resolve_a_record(registry):
    registry.import_records("enforcements", create_cases(1))
    registry.import_records("enforcements", create_cases(1, status="已履行"), as_of=JANUARY)
    assert len(registry.get_current_records("enforcements")) == 1


@pytest.mark.parametrize(("as_of", "expected_name"), [(MARCH, "李娜"), (JANUARY, "赵敏")])
def test_the_newest_whole_list_stands(registry, as_of, expected_name):
    registry.import_records("shareholders", [{"shareholder": "赵敏"}])
    registry.import_records("shareholders", [{"shareholder": "李娜"}], as_of=as_of)
    links = registry.select_rows(PartyLink, relationship="shareholder")
    assert [link.party_name for link in links] == [expected_name]


@pytest.mark.parametrize("row_count", [0, 15])
def test_a_suspect_snapshot_is_refused_whole(registry, row_count):
    registry.import_records("enforcements", create_cases(20), snapshot=True)
    with pytest.raises(ImportRefusedError, match="--allow-removals"):
        registry.import_records("enforcements", create_cases(row_count), snapshot=True, as_of=MARCH)
    assert len(registry.get_current_records("enforcements")) == 20
    assert registry.select_rows(CompanyCoverage, dimension="enforcements")[0].as_of == FEBRUARY


def test_an_allowed_empty_snapshot_unpublishes_every_record(registry):
    registry.import_records("enforcements", create_cases(20))
    registry.import_records("enforcements", [], snapshot=True, allow_removals=True)
    assert len(registry.select_rows(DimensionRecord, removal_reason="unpublished")) == 20


@pytest.mark.parametrize(
    ("invalid_fields", "expected_count"), [({"filed_on": "soon"}, 2), ({"credit_code": "9E+17"}, 3)]
)
def test_a_rejected_row_is_never_a_removal(registry, invalid_fields, expected_count):
    first, second, _ = cases = create_cases(3)
    registry.import_records("enforcements", cases)
    registry.import_records("enforcements", [first, second | invalid_fields], snapshot=True)
    assert len(registry.get_current_records("enforcements")) == expected_count


def test_an_older_file_adds_nothing_to_a_newer_snapshot(registry):
    registry.import_records("enforcements", create_cases(1), snapshot=True)
    summary = registry.import_records("enforcements", create_cases(2), as_of=JANUARY)
    assert summary.outcomes["outdated"] == 1


def test_a_snapshot_drops_the_pending_rows_that_it_lacks(registry):
    registry.import_records("enforcements", create_cases(1, credit_code=SECOND_CODE))
    registry.import_records("enforcements", create_cases(1), snapshot=True)
    assert registry.select_rows(PendingRows) == []


def test_a_checked_company_without_records_is_covered(registry):
    registry.import_rows("enforcements", [], covered_companies=[FIRST_CODE])
    assert len(registry.select_rows(CompanyCoverage, dimension="enforcements")) == 1


def test_a_former_name_decides_the_role_in_a_stored_case(registry):
    case = {"case_number": "仲1号", "applicant": "上海澄江商行", "respondent": "李娜"}
    registry.import_records("labor_arbitrations", [case])
    registry.import_records("former_names", [{"former_name": "上海澄江商行"}])
    assert registry.get_current_records("labor_arbitrations")[0].company_role == "claimant"


def test_a_new_name_decides_the_role_in_a_stored_case(registry):
    case = {"case_number": "仲1号", "applicant": "李娜", "respondent": "上海澄江商行"}
    registry.import_records("labor_arbitrations", [case])
    registry.import_company(FIRST_CODE, MARCH, name="上海澄江商行")
    assert registry.get_current_records("labor_arbitrations")[0].company_role == "respondent"
