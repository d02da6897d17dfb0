"""Cells that stand in the place of a value: uncalculated formulas, errors and ditto marks."""

import pytest

from tests.registry.reading.reader import read_values, write_text
from tests.workbooks import replace_markup, write_xls, write_xlsx

HEADER = ["企业名称", "案号", "执行标的", "备注"]
CASES = {"dimension": "enforcements"}
FORMULA_CELL = '<c r="C2"><f>2+3</f><v></v></c>'
UNCALCULATED_REASON = "amount: cell C2 has a formula without a saved result"


def write_formula(directory, cell_markup):
    path = write_xlsx(directory, [HEADER, ["澄川贸易", "执1号", "=2+3"]])
    replace_markup(path, FORMULA_CELL, cell_markup)
    return path


@pytest.mark.parametrize(
    "cell_markup",
    [
        FORMULA_CELL,
        '<c r="C2"><f>2+3</f></c>',
        '<c r="C2" t="str"><f>2+3</f></c>',
        '<c r="C2"><f>2+3</f><v>0</v></c>',
        "<c><f>2+3</f></c>",
    ],
)
def test_a_formula_without_a_result_is_rejected(tmp_path, cell_markup):
    (reason,) = read_values(write_formula(tmp_path, cell_markup), **CASES)
    assert reason.startswith(UNCALCULATED_REASON)


def test_a_saved_result_is_read(tmp_path):
    (values,) = read_values(write_formula(tmp_path, '<c r="C2"><f>2+3</f><v>5</v></c>'), **CASES)
    assert values["amount"]["amount"] == "5"


def test_a_result_of_zero_is_read_from_a_calculated_workbook(tmp_path):
    path = write_formula(tmp_path, '<c r="C2"><f>2-2</f><v>0</v></c>')
    replace_markup(path, ' fullCalcOnLoad="1"', "")
    assert read_values(path, **CASES)[0]["amount"]["amount"] == "0"


def test_a_result_of_empty_text_is_blank(tmp_path):
    path = write_formula(tmp_path, '<c r="C2" t="str"><f>""</f><v></v></c>')
    assert read_values(path, **CASES) == [{"case_number": "执1号"}]


def test_a_column_that_is_not_imported_may_have_any_formula(tmp_path):
    path = write_xlsx(tmp_path, [HEADER, ["澄川贸易", "执1号", None, "=ROW()"]])
    assert read_values(path, **CASES) == [{"case_number": "执1号"}]


@pytest.mark.parametrize("write_workbook", [write_xlsx, write_xls])
def test_an_error_cell_is_rejected(tmp_path, write_workbook):
    path = write_workbook(tmp_path, [HEADER, ["澄川贸易", "执1号", "#N/A"]])
    (reason,) = read_values(path, **CASES)
    assert reason.startswith("amount: cell C2 has the formula error #N/A")


@pytest.mark.parametrize("text", ["#N/A", "#REF!", "#SPILL!"])
def test_a_formula_error_is_not_stored_as_text(tmp_path, text):
    (reason,) = read_values(write_text(tmp_path, f"name,注册地址\n澄川贸易,{text}"))
    assert f"cell B2 has the formula error {text}" in reason


@pytest.mark.parametrize("setting", ["keep_rows: {类别: 企业}", "columns: {court: [地区, 类别]}"])
def test_an_error_in_a_filtered_or_joined_column_is_rejected(tmp_path, setting):
    mapping_path = write_text(tmp_path, f"enforcements:\n  {setting}", "mapping.yaml")
    path = write_text(tmp_path, "企业名称,案号,地区,类别\n澄川贸易,执1号,上海,#N/A")
    (reason,) = read_values(path, mapping_path=mapping_path)
    assert "cell D2 has the formula error" in reason


def test_a_ditto_mark_is_not_a_company_name(tmp_path):
    path = write_text(tmp_path, "企业名称,案号\n澄川贸易,执1号\n同上,执2号")
    assert read_values(path, **CASES)[1].startswith("name: cell A3 has the ditto mark")
