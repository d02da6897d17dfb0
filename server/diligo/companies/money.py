"""Amounts of money as text."""

from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path

from diligo.companies.schemas import Money
from diligo.schemas import Language
from diligo.texts import load_text_files

TEMPLATES_PATH = Path(__file__).with_suffix(".yaml")


def format_money(money: Money, language: Language) -> str:
    """Return the exact amount, such as ¥2,380,000.50."""
    is_whole = money.amount == money.amount.to_integral_value()
    return _add_currency(f"{money.amount:,.{0 if is_whole else 2}f}", money.currency, language)


def format_compact_money(money: Money, language: Language) -> str:
    """Return an amount such as ¥86.0M or 8,600万元."""
    if language == "zh" and abs(money.amount) >= 10**4:
        return _add_currency(f"{(money.amount / 10**4).normalize():,f}万", money.currency, language)
    if language == "en" and abs(money.amount) >= 10**6:
        millions = (money.amount / 10**6).quantize(Decimal("0.1"), ROUND_HALF_UP)
        return _add_currency(f"{millions:,}M", money.currency, language)
    return format_money(money, language)


def _add_currency(number: str, currency: str, language: Language) -> str:
    templates = load_text_files(TEMPLATES_PATH)
    template = templates.get(currency, templates["other"]).get_text(language)
    text = template.format(number=number.removeprefix("-"), currency=currency)
    return f"-{text}" if number.startswith("-") else text
