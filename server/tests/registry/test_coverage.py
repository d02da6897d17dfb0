"""Which companies a profile shows as checked after an import."""

import pytest

from diligo.registry.errors import ImportRefusedError
from tests.registry.harness import FIRST_CODE, MARCH, SECOND_CODE, create_cases
from tests.registry.reading.reader import write_text

SECOND_NAME = "厦门澄江商行"
INVALID_CASES = create_cases(1, filed_on="soon")


@pytest.fixture
def get_check_dates(client):
    def get_dates(credit_code):
        dimensions = client.get(f"/companies/{credit_code}").json()["dimensions"]
        (dimension,) = (item for item in dimensions if item["key"] == "enforcements")
        return [check["asOf"] for check in dimension["coverage"]]

    return get_dates


@pytest.mark.parametrize(
    "options", [{"complete_list": True}, {"covered_companies": [FIRST_CODE, SECOND_CODE]}]
)
@pytest.mark.parametrize("rows", [INVALID_CASES, [{"filed_on": "soon"}]])
def test_a_rejected_row_leaves_only_its_company_unchecked(registry, get_check_dates, options, rows):
    registry.import_company(SECOND_CODE, name=SECOND_NAME)
    registry.import_records("enforcements", rows, **options)
    assert (get_check_dates(FIRST_CODE), get_check_dates(SECOND_CODE)) == ([], ["2026-02-01"])


@pytest.mark.parametrize(
    "reference",
    [{"credit_code": SECOND_CODE}, {"organization_code": SECOND_CODE[8:17]}, {"name": SECOND_NAME}],
)
def test_a_company_that_arrives_after_its_rejected_row_is_unchecked(
    registry, get_check_dates, reference
):
    registry.import_rows("enforcements", [INVALID_CASES[0] | reference], complete_list=True)
    registry.import_company(SECOND_CODE, name=SECOND_NAME)
    assert (get_check_dates(FIRST_CODE), get_check_dates(SECOND_CODE)) == (["2026-02-01"], [])


def test_namesakes_of_a_pending_row_are_unchecked(empty_registry, get_check_dates):
    empty_registry.import_rows(
        "enforcements", create_cases(1, name=SECOND_NAME), complete_list=True
    )
    companies = [{"credit_code": code, "name": SECOND_NAME} for code in (FIRST_CODE, SECOND_CODE)]
    empty_registry.import_rows("business_registration", companies)
    assert get_check_dates(FIRST_CODE) == get_check_dates(SECOND_CODE) == []


def test_a_company_is_checked_once_its_pending_row_is_attached(registry, get_check_dates):
    registry.import_rows("enforcements", create_cases(1, name=SECOND_NAME), complete_list=True)
    registry.import_company(SECOND_CODE, name=SECOND_NAME)
    assert get_check_dates(SECOND_CODE) == ["2026-02-01"]


def test_a_rejected_row_without_a_company_cancels_a_complete_list(registry, get_check_dates):
    registry.import_rows("enforcements", create_cases(1, credit_code="9E+17"), complete_list=True)
    assert get_check_dates(FIRST_CODE) == []


@pytest.mark.parametrize("ending", ["#N/A", "5,6"])
def test_an_unreadable_row_leaves_its_company_unchecked_despite_a_valid_row(
    registry, get_check_dates, tmp_path, ending
):
    text = f"credit_code,案号,执行标的\n{FIRST_CODE},执1号,5\n{FIRST_CODE},执2号,{ending}"
    registry.import_file(write_text(tmp_path, text), dimension="enforcements", as_of=MARCH)
    assert get_check_dates(FIRST_CODE) == []


def test_an_error_cell_leaves_other_companies_checked(registry, get_check_dates):
    rows = create_cases(1, credit_code=SECOND_CODE, amount="#N/A")
    registry.import_rows("enforcements", rows, complete_list=True)
    assert get_check_dates(FIRST_CODE) == ["2026-02-01"]


def test_the_next_complete_list_checks_the_company_of_a_rejected_row(registry, get_check_dates):
    registry.import_records("enforcements", INVALID_CASES, complete_list=True)
    registry.import_rows("enforcements", [], complete_list=True, as_of=MARCH)
    assert get_check_dates(FIRST_CODE) == ["2026-03-01"]


def test_an_older_complete_list_does_not_check_it(registry, get_check_dates):
    registry.import_records("enforcements", INVALID_CASES, complete_list=True, as_of=MARCH)
    registry.import_rows("enforcements", [], complete_list=True)
    assert get_check_dates(FIRST_CODE) == []


def test_a_snapshot_keeps_the_earlier_date_for_a_rejected_row_only(registry, get_check_dates):
    registry.import_company(SECOND_CODE, name=SECOND_NAME)
    registry.import_rows("enforcements", [], covered_companies=[FIRST_CODE, SECOND_CODE])
    rows = [*INVALID_CASES, {"case_number": "执9号"}]
    registry.import_records("enforcements", rows, snapshot=True, as_of=MARCH)
    assert get_check_dates(FIRST_CODE) == ["2026-02-01"]
    assert get_check_dates(SECOND_CODE) == ["2026-03-01"]


def test_an_empty_file_as_the_first_complete_list_checks_nobody(
    registry, get_check_dates, tmp_path
):
    path = write_text(tmp_path, "企业名称,案号,执行标的\n")
    with pytest.raises(ImportRefusedError, match="no valid rows"):
        registry.import_file(path, dimension="enforcements", complete_list=True, as_of=MARCH)
    assert get_check_dates(FIRST_CODE) == []
