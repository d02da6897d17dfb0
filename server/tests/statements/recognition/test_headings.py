from datetime import date

import pytest

from tests.statements.recognition.printed_forms import (
    BALANCE_ROWS,
    INCOME_ROWS,
    INCOME_STATEMENT,
    TAX_BUREAU_BALANCE_SHEET,
    get_item,
    get_values,
    recognize_pages,
    split_rows,
)

BUDGET_ROWS = "\n项目|本期金额|上期金额" + INCOME_ROWS.replace("9,000.00", "12,000.00")


@pytest.mark.parametrize(
    "headings",
    [
        "2024年9月30日\n编制单位：示例2020商贸有限公司",
        "示例机械有限公司2024年9月30日",
        "2024年9月30日示例机械有限公司",
        "报表日期：2024年9月30日 打印日期：2024-10-31",
        "2024年9月30日\n审计报告日：2025年3月31日",
        "2024年9月30日\n成立日期：2011年5月31日",
        "2024年9月30日\n签字：2024年10月18日",
        "会计期间|2024年第09期|填表日期|2024-10-31",
    ],
)
def test_other_dates_and_years_are_not_the_period(headings):
    recognition = recognize_pages(f"资产负债表\n{headings}\n项目|期末余额|年初余额{BALANCE_ROWS}")

    assert recognition.period_end == date(2024, 9, 30)


def test_mirrored_form_keeps_its_period():
    rows = split_rows(TAX_BUREAU_BALANCE_SHEET)
    mirrored = "\n".join("|".join(reversed(row + [""] * (8 - len(row)))) for row in rows)

    assert recognize_pages(mirrored).period_end == date(2024, 6, 30)


@pytest.mark.parametrize("headings", ["利润表（预算）\n2025年度", "利润表\n2025年度预测"])
def test_actual_statement_wins_over_a_later_budget(headings):
    recognition = recognize_pages(f"{headings}||单位：元{BUDGET_ROWS}", INCOME_STATEMENT)

    assert get_values(recognition, "revenue") == (9000, 8000)


def test_budget_alone_needs_confirmation():
    recognition = recognize_pages(f"预计利润表\n2025年度||单位：元{BUDGET_ROWS}")

    assert get_item(recognition, "revenue").reasons == ("forecast",)


def test_unit_is_read_from_a_footnote():
    recognition = recognize_pages(
        INCOME_STATEMENT.replace("单位：元", "") + "注：本表金额以人民币万元为单位"
    )

    assert recognition.unit_multiplier == 10000


def test_audited_column_wins_over_the_unaudited_one():
    recognition = recognize_pages(
        "资产负债表\n2024年12月31日||单位：元\n项目|期末未审数|审计调整|期末审定数|期初审定数\n"
        "货币资金|1,210.00|-10.00|1,200.00|1,000.00\n存货|850.00|-50.00|800.00|700.00"
    )

    assert get_values(recognition, "cash") == (1200, 1000)
