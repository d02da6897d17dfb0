from datetime import date

import pytest

from tests.statements.recognition.printed_forms import (
    BALANCE_ROWS,
    BALANCE_SHEET,
    INCOME_ROWS,
    INCOME_STATEMENT,
    KINGDEE_INCOME_STATEMENT,
    TAX_BUREAU_BALANCE_SHEET,
    YONYOU_BALANCE_SHEET,
    get_item,
    get_values,
    list_reasons,
    recognize_pages,
)

READERS = ["spreadsheet", "text_pdf"]


@pytest.mark.parametrize("reader", READERS)
def test_tax_bureau_form_is_read_on_both_sides(reader):
    recognition = recognize_pages(TAX_BUREAU_BALANCE_SHEET, reader=reader)

    assert get_values(recognition, "cash") == (1200.5, 1000)
    assert get_values(recognition, "total_equity") == (6000.5, 5500)
    assert list_reasons(recognition) == {}


def test_filing_date_is_not_the_period():
    assert recognize_pages(TAX_BUREAU_BALANCE_SHEET).period_end == date(2024, 6, 30)


def test_blank_current_cell_takes_neither_line_number_nor_prior_value():
    recognition = recognize_pages(TAX_BUREAU_BALANCE_SHEET)

    assert get_values(recognition, "accounts_receivable") == (None, 2500)


@pytest.mark.parametrize("month_header", ["本月金额", "本期金额", "本月数"])
def test_year_to_date_wins_and_the_month_is_no_prior_value(month_header):
    recognition = recognize_pages(KINGDEE_INCOME_STATEMENT.replace("本月金额", month_header))

    assert get_values(recognition, "revenue") == (9000, None)
    assert (recognition.period_end, recognition.period_months) == (date(2024, 6, 30), 6)
    assert list_reasons(recognition) == {}


def test_yonyou_form_has_the_opening_balance_first():
    recognition = recognize_pages(YONYOU_BALANCE_SHEET)

    assert get_values(recognition, "accounts_receivable") == (300_000, 250_000)
    assert get_values(recognition, "total_liabilities") == (300_000, 280_000)
    assert recognition.period_end == date(2024, 6, 30)
    assert list_reasons(recognition) == {}


def test_statements_stacked_in_one_sheet_keep_their_own_columns():
    recognition = recognize_pages(TAX_BUREAU_BALANCE_SHEET + KINGDEE_INCOME_STATEMENT)

    assert get_values(recognition, "accounts_payable") == (1000, 1300)
    assert get_values(recognition, "net_profit") == (2100, None)


@pytest.mark.parametrize(
    ("heading", "multiplier"),
    [
        ("单位：万元", 10**4),
        ("金额单位：人民币千元", 10**3),
        ("單位：百萬元", 10**6),
        ("单位|亿元", 10**8),
        ("单位：|万元", 10**4),
        ("（除特别注明外，金额单位为人民币千元）", 10**3),
        ("单位：元（列至角分）", 1),
        ("RMB'000", 10**3),
        ("(in millions, except per share data)", 10**6),
    ],
)
def test_stated_unit_is_applied(heading, multiplier):
    recognition = recognize_pages(BALANCE_SHEET.replace("单位：元", heading))

    assert get_values(recognition, "inventory") == (800 * multiplier, 700 * multiplier)
    assert (recognition.unit_multiplier, recognition.is_unit_assumed) == (multiplier, False)


def test_unit_below_the_table_is_applied():
    recognition = recognize_pages(BALANCE_SHEET.replace("单位：元", "") + "注：金额单位为万元")

    assert recognition.unit_multiplier == 10_000


@pytest.mark.parametrize(
    ("headers", "amounts", "expected"),
    [
        ("2022|2023|2024", "1|2|3", (3, 2)),
        ("2023A|2024A|2025E", "1|2|3", (2, 1)),
        ("2024-09-30|2024-06-30|2023-12-31", "1|2|3", (1, 3)),
        ("20240930|20240630|20230930", "1|2|3", (1, 3)),
        ("2024年三季报|2024年中报|2023年年报", "1|2|3", (1, 3)),
        ("母公司||合并\n|2024|2023|2024|2023", "1|2|3|4", (3, 4)),
        ("2024|2023|2022", "|2|3", (2, 3)),
        ("2024|2021", "1|2", (1, None)),
        ("2023.0|2024.0", "1|2", (2, 1)),
        ("20231231.0|20241231.0", "1|2", (2, 1)),
        ("2024年初|2024年末", "1|2", (2, 1)),
        ("二零二四年三月三十一日|二零二四年九月三十日", "1|2", (2, 1)),
        ("期末余额|增减额|上年年末余额", "1|2|3", (1, 3)),
        ("附注|Dec 31, 2023|Dec 31, 2024", "7|2|3", (3, 2)),
        ("合并|合并|母公司|母公司\n|2024|2023|2024|2023", "1|2|3|4", (1, 2)),
        ("期末余额||年初余额\n|母公司|合并|母公司|合并", "1|2|3|4", (2, 4)),
    ],
)
def test_columns_are_chosen_by_their_headers(headers, amounts, expected):
    recognition = recognize_pages(f"资产负债表\n单位：元\n项目|{headers}\n存货|{amounts}")

    assert get_values(recognition, "inventory") == expected
    assert list_reasons(recognition) == {}


def test_prior_flow_is_of_the_same_period_a_year_earlier():
    recognition = recognize_pages(
        "报告日|营业收入|营业成本|净利润\n20240930|90|60|9\n20231231|110|70|11\n20230930|80|50|8"
    )

    assert get_values(recognition, "revenue") == (90, 80)
    assert recognition.period_months == 9


def test_english_costs_in_parentheses_become_positive():
    recognition = recognize_pages(
        "Statements of Operations\n(in thousands of USD)\nYear ended June 30\n|2024|2023\n"
        "Revenue|900|800\nCost of sales|(600)|(550)\nNet income (loss)|(20)|15"
    )

    assert get_values(recognition, "cost_of_sales") == (600_000, 550_000)
    assert get_values(recognition, "net_profit") == (-20_000, 15_000)
    assert (recognition.currency, recognition.period_end) == ("USD", date(2024, 6, 30))


def test_consolidated_statement_wins_over_an_earlier_parent_statement():
    parent = INCOME_STATEMENT.replace("利润表", "母公司利润表").replace("9,000.00", "1.00")

    recognition = recognize_pages(parent, "合并" + INCOME_STATEMENT, reader="text_pdf")

    assert get_values(recognition, "revenue") == (9000, 8000)


@pytest.mark.parametrize("header", ["项目|上期金额|本期金额", "项 目 附注 2023年度 2024年度"])
def test_continuation_page_keeps_the_unit_and_the_column_order(header):
    first_page = f"利润表\n2024年度\n单位：千元\n{header}\n12"

    recognition = recognize_pages(first_page, INCOME_ROWS, reader="text_pdf")

    assert get_values(recognition, "revenue") == (8_000_000, 9_000_000)
    assert list_reasons(recognition) == {}


def test_label_that_wraps_around_its_amounts_is_joined():
    page = BALANCE_SHEET.replace(
        "所有者权益（或股东权益）合计|6,000.50|5,500.00",
        "归属于母公司\n所有者权益合计|5,000.00|5,000.00\n所有者权益（或股\n|6,000.50|5,500.00\n东权益）合计",
    )

    recognition = recognize_pages(page, reader="text_pdf")

    assert get_values(recognition, "total_equity") == (6000.5, 5500)
    assert list_reasons(recognition) == {}


def test_changes_in_a_cash_flow_statement_are_not_balances():
    recognition = recognize_pages(
        "Statements of Cash Flows\n|2024|2023\nInventories|(5)|4\n"
        "Net cash provided by operating activities|30|20"
    )

    assert [item.code for item in recognition.line_items] == ["operating_cash_flow"]


def test_latest_of_several_sheets_wins():
    earlier = "资产负债表\n2023年12月31日\n项目|期末余额|年初余额" + BALANCE_ROWS

    recognition = recognize_pages(earlier.replace("800.00", "1.00"), BALANCE_SHEET)

    assert get_item(recognition, "inventory").value == 800


def test_full_year_is_no_prior_value_for_half_a_year():
    recognition = recognize_pages("利润表\n项目|2024年1-6月|2023年度|2022年度\n营业收入|5|9|8")

    assert get_values(recognition, "revenue") == (5, None)


def test_second_header_line_is_no_part_of_the_first_label():
    recognition = recognize_pages(
        "资产负债表\n资产|期末余额|期末余额|年初余额|年初余额\n|合并|母公司|合并|母公司\n"
        "货币资金|100.00|90.00|10.00|9.00",
        reader="text_pdf",
    )

    assert get_values(recognition, "cash") == (100, 10)


def test_dates_saved_as_serial_numbers_order_the_columns():
    recognition = recognize_pages("报表日期|45291|45657\n存货|1|2\n货币资金|3|4")

    assert get_values(recognition, "inventory") == (2, 1)
    assert recognition.period_end == date(2024, 12, 31)


def test_transposed_export_takes_the_report_date_and_not_the_publication_date():
    recognition = recognize_pages(
        "公告日期|营业收入|营业成本|净利润|报告日\n20250420|90|60|9|20241231\n20240418|80|50|8|20231231"
    )

    assert get_values(recognition, "revenue") == (90, 80)
    assert recognition.period_end == date(2024, 12, 31)


@pytest.mark.parametrize("heading", ["sep=,", "Marketing Co. 2024"])
def test_word_that_starts_like_a_month_is_no_date(heading):
    recognition = recognize_pages(f"{heading}\nItem|2024|2023\nCash|1|2\nInventory|3|4")

    assert recognition.period_end == date(2024, 12, 31)


def test_unit_line_between_two_tables_applies_to_the_second():
    recognition = recognize_pages(
        "单位：元\n项目|2024|2023\n存货|10|20\n单位：万元\n项目|2024|2023\n营业收入|30|40"
    )

    assert get_values(recognition, "inventory") == (10, 20)
    assert get_values(recognition, "revenue") == (300_000, 400_000)
