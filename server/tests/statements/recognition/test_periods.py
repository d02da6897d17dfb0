from datetime import date

import pytest

from tests.statements.recognition.printed_forms import (
    BALANCE_SHEET,
    get_values,
    list_reasons,
    recognize_pages,
)

MONTHLY_TABLE = """项目|本月金额|本年累计金额
一、营业收入|1,500.00|9,000.00
四、净利润|470.00|2,100.00"""
MONTH_COLUMN_ROWS = """
一、营业收入|1,000.00|2,000.00|0.00|3,000.00
四、净利润|1,100.00|1,200.00|0.00|2,300.00"""


def recognize_income_statement(headings, table=MONTHLY_TABLE):
    return recognize_pages(f"利润表\n{headings}\n单位：元\n{table}")


def get_period(recognition):
    return recognition.period_end, recognition.period_months


@pytest.mark.parametrize(
    "headings",
    [
        "会计年度：2025|会计期间：9",
        "会计年度|2025|会计期间|09",
        "会计年度：2025\n会计期间：第9期",
        "月份：9\n年度：2025",
        "期间：2025.07-2025.09",
        "期间：2025.01-09",
        "25年9月",
        "2025年度9月",
        "年度：2025|季度：3",
        "2025年\n9月30日",
    ],
)
def test_month_is_read_from_the_headings(headings):
    assert get_period(recognize_income_statement(headings)) == (date(2025, 9, 30), 9)


def test_monthly_form_under_a_bare_year_has_no_period():
    assert get_period(recognize_income_statement("2025年")) == (None, None)


def test_monthly_form_under_a_bare_year_takes_the_balance_sheets_date():
    recognition = recognize_pages(
        BALANCE_SHEET.replace("12月31日", "6月30日"), f"利润表\n2024年||单位：元\n{MONTHLY_TABLE}"
    )

    assert get_period(recognition) == (date(2024, 6, 30), 6)


@pytest.mark.parametrize("headers", ["1月|2月|3月", "2025年1月|2025年2月|2025年3月"])
def test_year_to_date_ends_with_the_last_month_that_has_amounts(headers):
    recognition = recognize_income_statement(
        "2025年", f"项目|{headers}|本年累计{MONTH_COLUMN_ROWS}"
    )

    assert get_period(recognition) == (date(2025, 2, 28), 2)
    assert get_values(recognition, "revenue") == (3000, None)
    assert list_reasons(recognition) == {}


def test_quarter_column_covers_three_months():
    table = MONTHLY_TABLE.replace("本月金额|本年累计金额", "本季金额|上年同期金额")

    assert get_period(recognize_income_statement("2025年第二季度", table)) == (date(2025, 6, 30), 3)
