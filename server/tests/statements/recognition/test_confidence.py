import pytest

from diligo.statements.recognition.results import CONFIDENCE_THRESHOLD
from tests.statements.recognition.printed_forms import (
    BALANCE_ROWS,
    BALANCE_SHEET,
    INCOME_STATEMENT,
    TAX_BUREAU_BALANCE_SHEET,
    get_item,
    get_values,
    list_reasons,
    recognize_pages,
)


@pytest.mark.parametrize(
    ("old", "new", "code", "reason"),
    [
        ("单位：元", "编制单位：万元科技", "cash", "assumed_unit"),
        ("项目|期末余额|年初余额", "", "cash", "ambiguous_column"),
        ("年初余额", "期末余额", "cash", "ambiguous_column"),
        ("1,200.50", "1|200.50", "cash", "ambiguous_column"),
        ("应收账款", "应收票据及应收账款", "accounts_receivable", "fallback_label"),
        (
            "负债合计|3,000.00|2,800.00\n所",
            "负债合计|3,000.00|2,900.00\n所",
            "total_equity",
            "subtotal_mismatch",
        ),
        ("存货|800.00", "存货|8,000.00", "inventory", "subtotal_mismatch"),
        ("700.00", "#REF!", "inventory", "unreadable_amount"),
        ("700.00", "#N/A", "inventory", "unreadable_amount"),
        ("700.00", "约700", "inventory", "unreadable_amount"),
        ("700.00", "7.0E+02", "inventory", "unreadable_amount"),
        ("1,200.50", "1.200,50", "inventory", "unreadable_amount"),
        ("固定资产|", "存货|", "inventory", "conflicting_values"),
        ("资产负债表", "母公司资产负债表", "cash", "parent_company"),
    ],
)
def test_each_doubt_keeps_confidence_below_the_threshold(old, new, code, reason):
    item = get_item(recognize_pages(BALANCE_SHEET.replace(old, new)), code)

    assert reason in item.reasons
    assert item.confidence < CONFIDENCE_THRESHOLD


def test_current_period_under_a_month_may_be_the_month_or_the_year_to_date():
    recognition = recognize_pages(INCOME_STATEMENT.replace("2024年度", "2024年6月"))

    assert get_item(recognition, "revenue").reasons == ("ambiguous_column",)


@pytest.mark.parametrize(
    "table",
    [
        "项目|2024年1月|2024年2月|2024年3月\n营业收入|10|20|30",
        "项目|2024Q1|2024Q2\n营业收入|10|20",
        "项目|2024-03-31|2024-06-30\n营业收入|20|10",
        "项目|2022年|2023年|最近一期\n营业收入|10|20|30",
        "2024年6月\n项目|本年累计金额|上年金额\n营业收入|60|150",
    ],
)
def test_columns_of_unclear_duration_need_confirming(table):
    item = get_item(recognize_pages(f"利润表\n单位：元\n{table}"), "revenue")

    assert item.reasons == ("ambiguous_column",)


def test_english_statement_without_a_currency_needs_confirming():
    recognition = recognize_pages("Balance Sheet\n(in thousands)\n|2024|2023\nCash|10|20")

    assert get_item(recognition, "cash").reasons == ("assumed_unit",)


def test_rounding_is_no_subtotal_mismatch():
    recognition = recognize_pages(BALANCE_SHEET.replace("6,000.50", "6,000.51"))

    assert list_reasons(recognition) == {}


def test_two_companies_of_one_period_conflict():
    recognition = recognize_pages(INCOME_STATEMENT, INCOME_STATEMENT.replace("9,000", "7,000"))

    assert "conflicting_values" in get_item(recognition, "revenue").reasons


@pytest.mark.parametrize("page", [BALANCE_SHEET, TAX_BUREAU_BALANCE_SHEET])
def test_subtotals_confirm_a_photographed_balance_sheet(page):
    recognition = recognize_pages(page, reader="ocr")

    assert min(item.confidence for item in recognition.line_items) >= CONFIDENCE_THRESHOLD


def test_ocr_value_that_is_in_no_sum_needs_confirming():
    recognition = recognize_pages(INCOME_STATEMENT, reader="ocr")

    assert list_reasons(recognition) == {"interest_expense": ("unconfirmed_ocr",)}


@pytest.mark.parametrize(
    "misread_row", ["存货|800.01|700.00", "存货|800.00|100.00", "存货|800.00|"]
)
def test_ocr_misread_in_either_column_is_never_confident(misread_row):
    page = BALANCE_SHEET.replace("存货|800.00|700.00", misread_row)

    item = get_item(recognize_pages(page, reader="ocr"), "inventory")

    assert item.confidence < CONFIDENCE_THRESHOLD


def test_misread_label_is_matched_but_needs_confirming():
    recognition = recognize_pages(BALANCE_SHEET.replace("货币资金", "货市资金"), reader="ocr")

    assert get_values(recognition, "cash") == (1200.5, 1000)
    assert list_reasons(recognition) == {"cash": ("inexact_label",)}


@pytest.mark.parametrize(
    ("label", "code"),
    [
        ("非流动资产合汁", "current_assets"),
        ("营业总成木", "cost_of_sales"),
        ("营业外收入", "revenue"),
        ("预收账款", "accounts_receivable"),
        ("净利润（归属于母公司）", "net_profit"),
        ("营业收入(%)", "revenue"),
    ],
)
def test_similar_label_is_not_the_account(label, code):
    page = f"项目|2024|2023\n货币资金|1,000|900\n存货|500|400\n{label}|7,000|6,000"

    assert get_item(recognize_pages(page, reader="ocr"), code) is None


def test_continuation_page_alone_needs_confirming_throughout():
    recognition = recognize_pages(BALANCE_ROWS, reader="ocr")

    assert set(list_reasons(recognition).values()) == {("ambiguous_column", "assumed_unit")}


@pytest.mark.parametrize(
    ("total", "reasons"), [("1,018.00", ()), ("1,118.00", ("subtotal_mismatch",))]
)
def test_assets_held_for_sale_count_towards_total_assets(total, reasons):
    recognition = recognize_pages(
        "Balance Sheet\nin USD\nParticulars|March 31, 2025\nTotal Non-Current Assets|600.00\n"
        f"Total Current Assets|400.00\nAssets Held for Sale|18.00\nTotal Assets|{total}"
    )

    assert get_item(recognition, "total_assets").reasons == reasons
