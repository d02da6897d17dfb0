"""Spellings that could be read as another value without an error."""

import pytest

from diligo.parsing.errors import InvalidValueError
from diligo.registry.errors import ImportRefusedError
from diligo.registry.references import parse_reference
from tests.registry.harness import FIRST_CODE
from tests.registry.reading.reader import read_cells, read_values, write_text

LISTING_TEXT = "name,列入原因,列入日期,移出日期\n澄川贸易,失联,2024-01-05,"
CASE_TEXT = "name,案号,执行标的\n澄川贸易,执1号,5\n"


@pytest.mark.parametrize(
    "title",
    [
        "单位：,万元",
        "填报单位：某局 单位：万元",
        "单位：万元/人",
        "金额单位为万元",
        "单位：万股、万元",
        "企业名单,万元",
    ],
)
def test_a_title_gives_amounts_their_unit(tmp_path, title):
    (values,) = read_values(write_text(tmp_path, f"{title}\nname,注册资本\n澄川贸易,20"))
    assert values["registered_capital"]["amount"] == "200000"


def test_a_title_gives_share_counts_their_unit(tmp_path):
    path = write_text(tmp_path, "单位：万股\nname,股东名称,持股数量\n澄川贸易,王磊,20")
    assert read_values(path, dimension="top_shareholders")[0]["share_count"] == 200000


def test_a_row_of_units_wins_over_the_title(tmp_path):
    (values,) = read_values(write_text(tmp_path, "单位：万元\nname,注册资本\n,万美元\n澄川贸易,20"))
    assert values["registered_capital"] == {"amount": "200000", "currency": "USD"}


def test_a_repeated_multiplier_is_rejected(tmp_path):
    (reason,) = read_values(write_text(tmp_path, "name,注册资本\n澄川贸易,500万元(万)"))
    assert "multiplier twice" in reason


@pytest.mark.parametrize(
    "text", ["1900-01-01", "1970-01-01 08:00:00", "1899/12/30", "0001-01-01", "0000-00-00 00:00:00"]
)
def test_a_placeholder_is_no_removal_date(tmp_path, text):
    values = read_values(write_text(tmp_path, LISTING_TEXT + text), dimension="abnormal_operations")
    assert values == [{"listing_reason": "失联", "listed_on": "2024-01-05"}]


def test_a_removal_before_the_listing_is_rejected(tmp_path):
    path = write_text(tmp_path, LISTING_TEXT + "2019-01-01")
    (reason,) = read_values(path, dimension="abnormal_operations")
    assert "earlier than listed_on" in reason


@pytest.mark.parametrize("header", ["name,案号,执行标的(万元)", "案号,name,执行标的"])
def test_a_second_table_with_another_header_is_refused(tmp_path, header):
    path = write_text(tmp_path, f"{CASE_TEXT}{header}\n北岸商行,执2号,3")
    with pytest.raises(ImportRefusedError, match="second header"):
        read_values(path, dimension="enforcements")


def test_a_repeated_header_may_have_a_byte_order_mark(tmp_path):
    path = write_text(tmp_path, f"{CASE_TEXT}\ufeff{CASE_TEXT}")
    assert len(read_values(path, dimension="enforcements")) == 2


def test_rows_between_two_stray_quotes_are_rejected(tmp_path):
    text = 'name,案号,执行法院\n澄川贸易,执1号,"甲法院\n北岸商行,执2号,乙法院"\n'
    (reason,) = read_values(write_text(tmp_path, text), dimension="enforcements")
    assert "stray quote" in reason


def test_an_unknown_currency_in_a_title_rejects_the_amount(tmp_path):
    (reason,) = read_values(write_text(tmp_path, "单位：万卢布\nname,注册资本\n澄川贸易,20"))
    assert "unknown currency" in reason


def test_a_negative_capital_is_rejected(tmp_path):
    (reason,) = read_values(write_text(tmp_path, "name,注册资本\n澄川贸易,-20万"))
    assert "negative capital" in reason


def test_an_english_scale_in_a_title_rejects_the_amount(tmp_path):
    (reason,) = read_values(write_text(tmp_path, "Unit: RMB '000\nname,注册资本\n澄川贸易,20"))
    assert "unknown currency or unit" in reason


def test_a_translated_header_gives_its_unit(tmp_path):
    text = "name,registered_capital\n企业名称,注册资本(万元)\n澄川贸易,20"
    (values,) = read_values(write_text(tmp_path, text))
    assert values["registered_capital"]["amount"] == "200000"


@pytest.mark.parametrize("note", ["注：金额单位为万元", "单位：,万元,"])
def test_another_unit_below_the_header_is_refused(tmp_path, note):
    with pytest.raises(ImportRefusedError, match="csv:3 states the unit 万元 below the header"):
        read_values(write_text(tmp_path, CASE_TEXT + note), dimension="enforcements")


def test_a_note_may_repeat_the_default_unit(tmp_path):
    values, _ = read_values(write_text(tmp_path, CASE_TEXT + "单位：元"), dimension="enforcements")
    assert values["amount"]["amount"] == "5"


@pytest.mark.parametrize("row", ["1,澄川贸易,合 计,5", "小计,澄川贸易,,5"])
def test_a_companys_total_is_not_a_record(tmp_path, row):
    path = write_text(tmp_path, f"序号,name,案号,执行标的\n{row}")
    assert read_values(path, dimension="enforcements") == ["the row is a total, not a record"]


def test_a_wording_for_no_result_is_not_a_record(tmp_path):
    path = write_text(tmp_path, "name,案号\n澄川贸易,未查询到")
    (reason,) = read_values(path, dimension="enforcements")
    assert "no value in any field" in reason


@pytest.mark.parametrize(
    ("name", "message"),
    [("澄川贸易有限公司 汇总", "is a total"), ("澄川贸易有限公司、王磊", "several parties")],
)
def test_a_name_that_is_not_one_company_is_rejected(name, message):
    with pytest.raises(InvalidValueError, match=message):
        parse_reference({"name": name})


def test_a_former_name_in_brackets_is_not_part_of_the_name():
    reference = parse_reference({"name": "澄川贸易（曾用名：北岸商行）"})
    assert reference.normalized_name == "澄川贸易"


def test_the_credit_code_column_wins_over_a_persons_number(tmp_path):
    text = f"行政相对人名称,证件号码,行政相对人代码_1,处罚文号\n澄川贸易,,{FIRST_CODE},罚1号"
    (cells,) = read_cells(write_text(tmp_path, text), dimension="administrative_penalties")
    assert cells["credit_code"] == FIRST_CODE
