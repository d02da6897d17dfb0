"""Amounts, counts and percentages, with Chinese multipliers and currency names.

Each parser takes the unit of the cell's column, such as 万元 from the header 注册资本(万元).
A unit in the cell takes precedence over it.
"""

import re
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from diligo.parsing.errors import InvalidValueError
from diligo.parsing.numerals import convert_numerals
from diligo.parsing.text import fold_width

DEFAULT_CURRENCY = "CNY"
MAX_MAGNITUDE = Decimal(10) ** 20

MULTIPLIER_EXPONENTS = {"百": 2, "千": 3, "仟": 3, "佰": 2, "万": 4, "萬": 4, "亿": 8, "億": 8}
CURRENCY_NAMES = {
    "CNY": ("人民币", "人民幣", "RMB", "¥"),
    "USD": ("美元", "美金", "US$", "$"),
    "HKD": ("港元", "港币", "香港元", "HK$"),
    "EUR": ("欧元", "€"),
    "JPY": ("日元", "日本元"),
    "GBP": ("英镑", "£"),
    "SGD": ("新加坡元", "新加坡币"),
    "TWD": ("新台币", "台币"),
    "MOP": ("澳门元", "澳门币"),
    "AUD": ("澳大利亚元", "澳元"),
    "CAD": ("加拿大元", "加元"),
    "CHF": ("瑞士法郎",),
    "KRW": ("韩元", "韩国元"),
    "NZD": ("新西兰元",),
    "SEK": ("瑞典克朗",),
    "DKK": ("丹麦克朗",),
    "NOK": ("挪威克朗",),
    "DEM": ("德国马克",),
}
CURRENCIES_BY_NAME = {
    spelling: code
    for code, names in CURRENCY_NAMES.items()
    for name in (code, *names)
    for spelling in (name, f"元{name}", f"{name}元")
}

# ISO 4217 numbers, which government data puts in its currency columns.
CURRENCIES_BY_NUMBER = {"156": "CNY", "840": "USD", "344": "HKD", "978": "EUR", "392": "JPY"}
# The power of ten that turns each unit into percentage points.
PERCENT_UNITS = {"%": 0, "‰": -1, "fraction": 2}
MULTIPLE_UNITS = ("", "X", "×", "倍", "次")

# All groups have the same separator, since the comma of 1 234,567 is a decimal comma.
GROUPED_DIGITS = r"[1-9]\d{0,2}(?P<separator>[, '’])\d{3}(?:(?P=separator)\d{3})*"
NUMBER_PATTERN = re.compile(
    rf"(?P<prefix>\D*?)(?P<number>(?:{GROUPED_DIGITS}|\d+)(?:\.\d*)?|\.\d+)(?P<suffix>\D*)"
)
ACCOUNTING_NEGATIVE_PATTERN = re.compile(r"\(([^()]*\d[^()]*)\)")
UNIT_SEPARATOR_PATTERN = re.compile(r"[\s()]|单位:?|[整正]$")
COUNT_UNITS = frozenset(
    {"", "人", "名", "股", "年", "年度", "类", "第类", "个", "年报", "年度报告"}
)
COMPOUND_PATTERN = re.compile(r"(?<![\d.,])(\d+)亿(\d{1,4}(?:\.\d+)?)万")
EXPONENT_PATTERN = re.compile(r"-?[\d.]+[Ee][+-]?\d+")
REPEATED_MULTIPLIER_PATTERN = re.compile(r"[万萬].*[万萬]|[亿億].*[万萬亿億]")
DIGIT_PATTERN = re.compile(r"\d")


class Amount(NamedTuple):
    value: Decimal
    currency: str


class Unit(NamedTuple):
    exponent: int
    # The unit's text without its multipliers, such as 美元.
    name: str


@lru_cache(maxsize=4096)
def parse_amount(text: str, column_unit: str = "", currency_cell: str = "") -> Amount:
    """Return the amount in whole currency units. The currency defaults to CNY."""
    if currency_cell:
        return _parse_amount_with_currency(text, column_unit, currency_cell)
    number, unit = _parse_quantity(text, column_unit)
    currency_name = unit.name
    if currency_name in ("", "元"):
        currency_name = _parse_unit(column_unit).name
    if currency_name in ("", "元"):
        return Amount(number, DEFAULT_CURRENCY)
    if currency_name not in CURRENCIES_BY_NAME:
        raise InvalidValueError(f"{text!r} has the unknown currency or unit {currency_name!r}")
    return Amount(number, CURRENCIES_BY_NAME[currency_name])


def parse_integer(text: str, column_unit: str = "") -> int:
    number, unit = _parse_quantity(text, column_unit)
    if unit.name not in COUNT_UNITS or number != number.to_integral_value():
        raise InvalidValueError(f"{text!r} is not an integer")
    return int(number)


def parse_percent(text: str, column_unit: str = "") -> Decimal:
    """Return percentage points: both 35.5 and 35.5% give 35.5."""
    number, unit = _parse_quantity(text, "")
    exponent = PERCENT_UNITS.get(unit.name or column_unit or "%")
    if exponent is None or unit.exponent or not 0 <= number.scaleb(exponent) <= 100:
        raise InvalidValueError(f"{text!r} is not a percentage from 0 to 100")
    return number.scaleb(exponent)


def parse_ratio(text: str) -> tuple[Decimal, bool]:
    """Return the signed ratio, and whether text is a percentage: 35.5% gives 0.355."""
    number, unit = _parse_quantity(text, "")
    if unit.exponent or unit.name not in ("%", *MULTIPLE_UNITS):
        raise InvalidValueError(f"{text!r} is not a ratio; write it as 1.52 or 35.5%")
    return (number.scaleb(-2), True) if unit.name == "%" else (number, False)


def is_money_unit(text: str) -> bool:
    name = _parse_unit(text).name
    return name in ("", "元") or name in CURRENCIES_BY_NAME


def is_count_unit(text: str) -> bool:
    return _parse_unit(text).name in COUNT_UNITS


def is_unit(text: str) -> bool:
    """Return whether text is a unit that the parsers of this module understand."""
    return text in PERCENT_UNITS or is_money_unit(text) or is_count_unit(text)


def format_decimal(number: Decimal) -> str:
    """Return the one spelling of number that has no exponent and no trailing zeros."""
    return f"{number.normalize() + 0:f}"


def _parse_amount_with_currency(text: str, column_unit: str, currency_cell: str) -> Amount:
    """The currency cell may carry a multiplier too, as in 万美元."""
    cell_unit = _parse_unit(CURRENCIES_BY_NUMBER.get(currency_cell, currency_cell))
    header_unit = _parse_unit(column_unit)
    currency_names = {cell_unit.name, header_unit.name} - {"", "元"}
    currencies = {CURRENCIES_BY_NAME.get(name, name) for name in currency_names}
    exponents = {cell_unit.exponent, header_unit.exponent} - {0}
    if len(currencies) > 1 or len(exponents) > 1:
        raise InvalidValueError(f"the currency {currency_cell!r} contradicts {column_unit!r}")
    multiplier = "".join(
        filter(MULTIPLIER_EXPONENTS.get, column_unit if header_unit.exponent else currency_cell)
    )
    amount = parse_amount(text, multiplier + "".join(currencies))
    if currencies - {amount.currency}:
        raise InvalidValueError(f"{text!r} contradicts the currency {currency_cell!r}")
    return amount


def _parse_quantity(text: str, column_unit: str) -> tuple[Decimal, Unit]:
    folded_text = fold_width(text).replace("−", "-").replace("–", "-").replace("圆", "元")
    if match := ACCOUNTING_NEGATIVE_PATTERN.fullmatch(folded_text):
        folded_text = f"-{match[1]}"
    if not DIGIT_PATTERN.search(folded_text) and _parse_unit(column_unit).exponent:
        raise InvalidValueError(f"{text!r} is not a number in digits, in a column of {column_unit}")
    if not folded_text.isascii():
        folded_text = _convert_chinese_number(folded_text)
    match = NUMBER_PATTERN.fullmatch(folded_text)
    if match is None and EXPONENT_PATTERN.fullmatch(folded_text):
        raise InvalidValueError(
            f"{text!r} has an exponent and may have lost digits; save the column as plain numbers"
        )
    if match is None:
        raise InvalidValueError(f"{text!r} is not a number; write it as 1234.5 or 1,234.5")
    prefix = match["prefix"]
    if REPEATED_MULTIPLIER_PATTERN.search(prefix + match["suffix"]):
        raise InvalidValueError(f"{text!r} states its multiplier twice")
    unit = _parse_unit(prefix.replace("-", "", 1).removeprefix("+") + match["suffix"])
    # A cell that names a currency but no multiplier could still be in the column's multiplier.
    column_exponent = _parse_unit(column_unit).exponent
    if column_exponent and not unit.exponent and unit.name and not unit.name.startswith("元"):
        raise InvalidValueError(f"{text!r} is ambiguous in a column of {column_unit}")
    if unit == Unit(0, ""):
        unit = _parse_unit(column_unit)
    number = Decimal(re.sub(r"[, '’]", "", match["number"])).scaleb(unit.exponent)
    if number >= MAX_MAGNITUDE:
        raise InvalidValueError(f"{text!r} exceeds {MAX_MAGNITUDE:.0e}")
    return (-number if "-" in prefix else number), unit


def _convert_chinese_number(text: str) -> str:
    """Return 1亿2000万 and 壹佰万元 in digits. Text that is malformed stays as it is."""
    if DIGIT_PATTERN.search(text):
        return COMPOUND_PATTERN.sub(
            lambda match: f"{int(match[1]) * 10_000 + Decimal(match[2])}万", text
        )
    try:
        return convert_numerals(text)
    except ValueError:
        return text


@lru_cache(maxsize=256)
def _parse_unit(text: str) -> Unit:
    characters = UNIT_SEPARATOR_PATTERN.sub("", fold_width(text)).upper().replace("圆", "元")
    return Unit(
        exponent=sum(MULTIPLIER_EXPONENTS.get(character, 0) for character in characters),
        name="".join(item for item in characters if item not in MULTIPLIER_EXPONENTS),
    )
