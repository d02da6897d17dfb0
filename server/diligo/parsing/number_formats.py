"""A workbook's numbers as text. A cell's number format can add a unit or leading zeros."""

import re
from decimal import Decimal
from functools import lru_cache

from diligo.parsing.numbers import MULTIPLIER_EXPONENTS, is_money_unit

# A spreadsheet keeps 15 significant digits.
MAX_EXACT_NUMBER = 10**15
FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|[\\_*].|\[[^\]]*\]')
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"00+")
# A comma after the digits divides the displayed number by 1,000, as in 0!.0,"万".
SCALED_FORMAT_PATTERN = re.compile(r"[0#?],+(?![0#?,])")
# Padding, colors, conditions and locales, but not the symbol of [$USD] or [$€-2].
FORMAT_DIRECTIVE_PATTERN = re.compile(r"[_*].|\[(?!\$)[^\]]*\]|\[\$|(?:-[\w-]+)?\]")
FORMAT_SYNTAX_PATTERN = re.compile(r'General|G/通用格式|[\d#?.,@!"\\\s()+-]', re.IGNORECASE)


def format_number(value: float, number_format: str) -> str:
    if abs(value) >= MAX_EXACT_NUMBER:
        # Its last digits are lost. No parser accepts an exponent, so its row is rejected.
        return f"{value:.14e}"
    exponent, width, unit = _parse_number_format(number_format)
    return f"{Decimal(f'{value:.15g}').scaleb(exponent):f}".zfill(width) + unit


@lru_cache(maxsize=256)
def _parse_number_format(number_format: str) -> tuple[int, int, str]:
    """Return the power of ten, the zero-padded width and the unit that a format displays."""
    section = number_format.partition(";")[0]
    if "%" in FORMAT_LITERAL_PATTERN.sub("", section):
        return 2, 0, "%"
    if ZERO_PADDED_FORMAT_PATTERN.fullmatch(section):
        return 0, len(section), ""
    unit = FORMAT_SYNTAX_PATTERN.sub("", FORMAT_DIRECTIVE_PATTERN.sub("", section))
    if SCALED_FORMAT_PATTERN.search(section):
        # The multiplier describes the displayed number, and not the stored one.
        unit = "".join(character for character in unit if character not in MULTIPLIER_EXPONENTS)
    # Accounting formats show the yuan sign by default, whatever the column's unit.
    unit = unit.strip("¥￥")
    has_unit = (
        unit == "%" or is_money_unit(unit) or not MULTIPLIER_EXPONENTS.keys().isdisjoint(unit)
    )
    return 0, 0, unit if has_unit else ""
