import json
from decimal import Decimal
from pathlib import Path
from string import Formatter

import pytest

from diligo.industry_benchmarks.figures import SUBTOTAL_CODES
from diligo.industry_benchmarks.ratios import calculate_ratio, format_ratio
from diligo.industry_benchmarks.schemas import RatioKey
from diligo.statements.analysis.figures import check_balance, parse_period
from diligo.statements.analysis.phrases import TEXTS_PATH
from diligo.statements.analysis.ratios import describe_ratios
from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.texts import load_text_files
from tests.statements.analysis.builders import convert_items, create_figures

# The app's tests read the same file.
CASES = json.loads(Path(__file__).with_name("ratio_cases.json").read_bytes())


def describe_ratio(key, **amounts):
    return next(item for item in describe_ratios(create_figures(**amounts), {}) if item.key == key)


@pytest.mark.parametrize("case", CASES["ratios"], ids=lambda case: case["name"])
def test_specified_ratio(case):
    figures = convert_items(case["items"], case["monthCount"])

    result = calculate_ratio(RatioKey(case["ratio"]), figures)

    assert case["expected"] == {
        "value": None if result.value is None else str(result.value),
        "unavailableReason": result.unavailable_reason,
        "notes": result.notes,
    }


@pytest.mark.parametrize("case", CASES["balanceChecks"], ids=lambda case: case["name"])
def test_balance_check(case):
    result = check_balance(convert_items(case["items"]))

    assert result.model_dump(mode="json") == case["expected"]


@pytest.mark.parametrize(
    ("key", "amounts", "expected_value"),
    [
        (
            "quick_ratio",
            {"current_assets": 200, "inventory": 50, "current_liabilities": 100},
            "1.5",
        ),
        ("inventory_turnover", {"cost_of_sales": 600, "inventory": (120, 80)}, "6"),
        ("net_margin", {"net_profit": -5, "revenue": 100}, "-0.05"),
        ("roa", {"net_profit": 5, "total_assets": (110, 90), "month_count": 6}, "0.1"),
        ("interest_cover", {"profit_before_tax": 30, "interest_expense": 10}, "4"),
        ("cash_flow_cover", {"operating_cash_flow": -15, "net_profit": 10}, "-1.5"),
        ("revenue_growth", {"revenue": (120, 100), "month_count": 6}, "0.2"),
        ("profit_growth", {"net_profit": (-10, 20)}, "-1.5"),
        ("asset_growth", {"total_assets": (90, 100)}, "-0.1"),
    ],
)
def test_further_ratio(key, amounts, expected_value):
    assert describe_ratio(key, **amounts).value == Decimal(expected_value)


@pytest.mark.parametrize(
    ("key", "amounts"),
    [
        ("cash_flow_cover", {"operating_cash_flow": -20, "net_profit": -10}),
        ("profit_growth", {"net_profit": (-30, -10)}),
        ("interest_cover", {"profit_before_tax": -30, "interest_expense": -10}),
    ],
)
def test_two_negative_amounts_give_no_favorable_ratio(key, amounts):
    ratio = describe_ratio(key, **amounts)

    assert (ratio.value, ratio.unavailable_reason) == (None, "negative_base")


def test_missing_inventory_is_named_and_not_taken_as_zero():
    ratio = describe_ratio("quick_ratio", current_assets=200, current_liabilities=100)

    assert ratio.value is None
    assert [remark.en for remark in ratio.remarks] == ["Missing: Inventory."]


def test_the_expression_shows_annualizing_and_averaging():
    ratio = describe_ratio("roe", month_count=9, net_profit=30, total_equity=(220, 180))

    amounts = {operand.key: operand.value for operand in ratio.operands}
    assert ratio.expression.format(**amounts) == "(30 × 12/9) ÷ ((220 + 180) ÷ 2)"


@pytest.mark.parametrize(
    ("amounts", "expected_keys"),
    [
        ({}, set()),
        ({"accounts_payable": -5}, {"current_ratio", "debt_ratio"}),
        ({"short_term_borrowings": 101}, {"current_ratio", "debt_ratio"}),
        ({"accounts_receivable": -5}, {"current_ratio", "debt_ratio", "receivable_turnover"}),
        ({"accounts_receivable": (50, -5)}, {"receivable_turnover"}),
    ],
)
def test_an_implausible_amount_marks_only_the_ratios_that_include_it(amounts, expected_keys):
    assets = {"accounts_receivable": 50, "current_assets": 200, "total_assets": 500}
    others = {"current_liabilities": 100, "total_liabilities": 200, "revenue": 90, "net_profit": 9}
    ratios = describe_ratios(create_figures(**assets | others | amounts), {})

    assert {ratio.key for ratio in ratios[:5] if ratio.is_unreliable} == expected_keys


def test_the_subtotals_match_the_chart_of_accounts():
    expected_codes = {code: item.subtotal for code, item in ACCOUNTS.items() if item.subtotal}

    assert expected_codes == SUBTOTAL_CODES


@pytest.mark.parametrize(
    ("period", "expected_month_count"), [("FY", 12), ("H1", 6), ("Q3", 9), ("M05", 5), ("M12", 12)]
)
def test_a_period_runs_from_the_start_of_its_year(period, expected_month_count):
    assert parse_period(f"2025{period}") == (2025, expected_month_count)


@pytest.mark.parametrize(
    ("value", "ratio_format", "expected_text"),
    [
        ("1.005", "number", "1.01"),
        ("0.58399702", "percent", "58.4%"),
        ("-0.0001", "percent", "0.0%"),
        ("1234.5", "times", "1,234.50×"),
    ],
)
def test_a_ratio_is_rounded_half_up(value, ratio_format, expected_text):
    assert format_ratio(Decimal(value), ratio_format) == expected_text


def test_the_texts_use_the_same_placeholders_in_both_languages():
    for key, text in load_text_files(TEXTS_PATH).items():
        en_names, zh_names = (
            {part[1] for part in Formatter().parse(template)} - {None}
            for template in (text.en, text.zh)
        )
        assert en_names == zh_names or key.startswith("period."), key
