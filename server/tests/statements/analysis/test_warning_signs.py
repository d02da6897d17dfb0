import pytest

from diligo.statements.analysis.warning_signs import find_warning_signs
from tests.statements.analysis.builders import create_figures

SOUND_AMOUNTS = {
    "accounts_receivable": (110, 100),
    "other_receivables": 10,
    "current_assets": 500,
    "total_assets": 1000,
    "current_liabilities": 300,
    "total_equity": 400,
    "revenue": (1100, 1000),
    "net_profit": 100,
    "operating_cash_flow": 50,
}


def find_signs(**amounts):
    return find_warning_signs(create_figures(**SOUND_AMOUNTS | amounts), "CNY")


def test_a_sound_statement_has_no_sign_and_nothing_unchecked():
    assert find_signs() == ([], None)


@pytest.mark.parametrize(
    ("amounts", "expected_key"),
    [
        ({"total_equity": -1}, "negative_equity"),
        ({"net_profit": -1, "operating_cash_flow": -50}, "net_loss"),
        ({"operating_cash_flow": 49}, "profit_without_cash_flow"),
        ({"accounts_receivable": (130, 100)}, "receivables_outgrowing_revenue"),
        ({"current_liabilities": 501}, "working_capital_deficit"),
        ({"other_receivables": 100}, "large_other_receivables"),
        ({"accounts_payable": -1}, "negative_amount.accounts_payable"),
        ({"inventory": 501}, "above_subtotal.inventory"),
    ],
)
def test_a_sign_is_raised_at_its_threshold(amounts, expected_key):
    signs, _ = find_signs(**amounts)

    assert [sign.key for sign in signs] == [expected_key]


def test_shrinking_receivables_do_not_outgrow_revenue():
    assert find_signs(accounts_receivable=(95, 100), revenue=(500, 1000)) == ([], None)


@pytest.mark.parametrize(
    "amounts", [{"month_count": 6, "accounts_receivable": (200, 100)}, {"revenue": (1100, 0)}]
)
def test_growth_is_unchecked_without_a_comparable_base(amounts):
    signs, note = find_signs(**amounts)

    assert signs == []
    assert note.en.endswith(": Receivables outgrowing revenue.")


def test_a_missing_cash_flow_is_reported_as_unchecked():
    _, note = find_signs(operating_cash_flow=None)

    assert "Profit without cash flow" in note.en


def test_a_sign_states_its_amounts_in_both_languages():
    [sign], _ = find_signs(total_equity="-12345678.90")

    assert "-¥12.35M" in sign.text.en
    assert "-1,234.57万元" in sign.text.zh


def test_negative_equity_and_negative_amounts_precede_exceeded_subtotals():
    signs, _ = find_signs(inventory=501, accounts_payable=-1, total_equity=-1)

    assert [sign.key for sign in signs] == [
        "negative_equity",
        "negative_amount.accounts_payable",
        "above_subtotal.inventory",
    ]
