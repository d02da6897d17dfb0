"""Amounts of money as text."""

from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path

from diligo.companies.schemas import Money
from diligo.schemas import Language
from diligo.texts import load_text_files

TEMPLATES_PATH = Path(__file__).with_suffix(".yaml")
EXPONENTS_BY_SUFFIX = {"M": 6, "B": 9, "T": 12}


def format_money(money: Money, language: Language) -> str:
    """Return the exact amount, such as ¥2,380,000.50."""
    is_whole = money.amount == money.amount.to_integral_value()
    return _add_currency(f"{money.amount:,.{0 if is_whole else 2}f}", money.currency, language)


def format_compact_money(money: Money, language: Language) -> str:
    """Return an amount such as ¥86.0M, ¥2.38B or 8,600万元."""
    if language == "zh" and abs(money.amount) >= 10**4:
        return _add_currency(f"{(money.amount / 10**4).normalize():,f}万", money.currency, language)
    if language == "en" and abs(money.amount) >= 10**6:
        return _add_currency(_abbreviate_amount(money.amount), money.currency, language)
    return format_money(money, language)


def _abbreviate_amount(amount: Decimal) -> str:
    """Return amount with one or two decimals, under the first suffix that keeps it below 1,000."""
    for suffix, exponent in EXPONENTS_BY_SUFFIX.items():
        scaled_amount = amount.scaleb(-exponent).quantize(Decimal("0.01"), ROUND_HALF_UP)
        text = f"{scaled_amount:,}".removesuffix("0") + suffix
        if abs(scaled_amount) < 1000:
            break
    return text


def _add_currency(number: str, currency: str, language: Language) -> str:
    templates = load_text_files(TEMPLATES_PATH)
    template = templates.get(currency, templates["other"]).get_text(language)
    text = template.format(number=number.removeprefix("-"), currency=currency)
    return f"-{text}" if number.startswith("-") else text
