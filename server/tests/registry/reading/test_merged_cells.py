import pytest

from diligo.registry.inputs import read_credit_codes
from tests.registry.harness import FIRST_CODE
from tests.registry.reading.reader import read_cells, read_values, write_text
from tests.workbooks import write_xls, write_xlsx

HEADER = ["企业名称", "处罚决定书文号", "罚款金额"]
CLEAN_ROWS = [HEADER, ["澄川贸易", "罚1号", 5], ["澄川贸易", "罚2号", 6], ["北岸商行", "罚3号", 7]]
PENALTIES = {"dimension": "administrative_penalties"}


@pytest.fixture(params=[write_xlsx, write_xls])
def write_workbook(request, tmp_path):
    return lambda rows, *merged_ranges: request.param(tmp_path, rows, merged_ranges)


def test_a_merged_company_applies_to_each_of_its_rows(write_workbook):
    expected_cells = read_cells(write_workbook(CLEAN_ROWS), **PENALTIES)
    rows = [HEADER, ["澄川贸易", "罚1号", 5], [None, "罚2号", 6], ["北岸商行", "罚3号", 7]]
    assert read_cells(write_workbook(rows, "A2:A3"), **PENALTIES) == expected_cells


def test_a_merged_last_column_is_filled(write_workbook):
    rows = [["处罚决定书文号", "企业名称"], ["罚1号", "澄川贸易"], ["罚2号"]]
    cells = read_cells(write_workbook(rows, "B2:B3"), **PENALTIES)
    assert [row["name"] for row in cells] == ["澄川贸易", "澄川贸易"]


def test_a_merged_amount_rejects_each_of_its_rows(write_workbook):
    rows = [HEADER, ["澄川贸易", "罚1号", 11], [None, "罚2号"], ["北岸商行", "罚3号", 7]]
    first, second, third = read_values(write_workbook(rows, "A2:A3", "C2:C3"), **PENALTIES)
    assert first == second
    assert first.startswith("amount: cells C2:C3 are merged")
    assert third["amount"]["amount"] == "7"


@pytest.mark.parametrize("header", ["持股比例(%)", "持股数量"])
def test_a_merged_stake_is_rejected(write_workbook, header):
    rows = [["企业名称", "股东名称", header], ["澄川贸易", "王磊", 60], ["澄川贸易", "李娜"]]
    reasons = read_values(write_workbook(rows, "C2:C3"), dimension="top_shareholders")
    assert ["C2:C3 are merged" in reason for reason in reasons] == [True, True]


def test_a_merged_unknown_amount_is_not_ambiguous(write_workbook):
    rows = [HEADER, ["澄川贸易", "罚1号", "-"], ["澄川贸易", "罚2号"]]
    values = read_values(write_workbook(rows, "C2:C3"), **PENALTIES)
    assert values == [{"decision_number": "罚1号"}, {"decision_number": "罚2号"}]


def test_a_merged_year_applies_to_each_row(write_workbook):
    rows = [["企业名称", "年度", "员工人数"], ["澄川贸易", 2024, 5], ["北岸商行", None, 6]]
    values = read_values(write_workbook(rows, "B2:B3"), dimension="annual_reports")
    assert [row["report_year"] for row in values] == [2024, 2024]


def test_a_record_that_spans_two_rows_counts_once(registry, write_workbook):
    rows = [
        ["credit_code", "处罚决定书文号", "罚款金额", "备注"],
        [FIRST_CODE, "罚1号", 5, "第一项"],
        [None, None, None, "第二项"],
    ]
    registry.import_file(write_workbook(rows, "A2:A3", "B2:B3", "C2:C3"), **PENALTIES)
    (record,) = registry.get_current_records("administrative_penalties")
    assert record.payload["amount"]["amount"] == "5"


@pytest.mark.parametrize(
    ("header_rows", "merged_ranges"),
    [
        ([["处罚名单（单位：万元）"], [], HEADER], ["A1:C2"]),
        ([["企业名称", "处罚决定书文号", "罚款金额(万元)"], []], ["A1:A2", "B1:B2", "C1:C2"]),
        ([HEADER, [None, None, "（万元）"]], ["A1:A2", "B1:B2"]),
        ([["企业名称", "处罚情况"], [None, "处罚决定书文号", "罚款(万元)"]], ["A1:A2", "B1:C1"]),
        ([["企业名称", "处罚情况(万元)"], [None, "处罚决定书文号", "罚款"]], ["A1:A2", "B1:C1"]),
        ([["行政相对人", "处罚情况"], ["企业名称", "文书号", "罚款(万元)"]], ["B1:C1"]),
    ],
)
def test_a_merged_title_or_header_gives_the_clean_result(
    write_workbook, header_rows, merged_ranges
):
    path = write_workbook([*header_rows, ["澄川贸易", "罚1号", 5]], *merged_ranges)
    assert read_values(path, **PENALTIES) == [
        {"decision_number": "罚1号", "amount": {"amount": "50000", "currency": "CNY"}}
    ]


def test_a_group_header_names_its_amount_and_currency(write_workbook):
    rows = [["企业名称", "注册资本(万元)"], [None, "金额", "币种"], ["澄川贸易", 20, "美元"]]
    values = read_values(write_workbook(rows, "A1:A2", "B1:C1"))
    assert values[0]["registered_capital"] == {"amount": "200000", "currency": "USD"}


def test_a_filter_sees_a_merged_value(tmp_path, write_workbook):
    mapping = "enforcements:\n  keep_rows: {类别: 企业}"
    rows = [
        ["类别", "企业名称", "案号"],
        ["企业", "澄川贸易", "执1号"],
        [None, "北岸商行", "执2号"],
    ]
    path = write_workbook(rows, "A2:A3")
    assert len(read_values(path, mapping_path=write_text(tmp_path, mapping, "a.yaml"))) == 2


def test_a_covered_company_may_be_merged(write_workbook):
    path = write_workbook([[FIRST_CODE, "第一次"], [None, "第二次"]], "A1:A2")
    assert set(read_credit_codes(path)) == {FIRST_CODE}
