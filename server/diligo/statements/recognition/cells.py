"""A cell's text in comparable form, and the amount that it holds."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from opencc import OpenCC

from diligo.parsing.errors import InvalidValueError
from diligo.parsing.numbers import parse_amount
from diligo.parsing.text import FORMULA_ERRORS, clean_cell, fold_width
from diligo.statements.recognition.units import find_unit

MAX_CELL_LENGTH = 200
PLAIN_NUMBER_PATTERN = re.compile(r"-?[0-9]{1,15}(?:\.[0-9]{1,15})?")
BLANK_PATTERN = re.compile(r"[\s$¥₹€£\-—–_|.,:·]*|不适用")
NOTE_PATTERN = re.compile(
    r"(?:附?注释?)?\(?[一二三四五六七八九十]{1,3}\)?[、.,\s(-]+[\d一二三四五六七八九十]+[\d()、.\s]*"
    r"|附?注释?\s*\d+|\d{1,2}\s*\(\w{1,3}\)|\d{1,2}(?:(?:, |、)\d{1,2})+"
)
AMOUNT_LIKE_PATTERN = re.compile(
    r"[-+(\s]*(?:[a-z]{0,3}[$¥₹€£]|rmb|cny|usd|人民币)?[-+(\s]*\.?\d[\d,.'’\s]*"
    r"(?:e[+-]?\d+)?(?:[百千万亿]*元?|cny|rmb|usd|[€$¥])[-)%\s]*"
)
OCR_AMOUNT_PATTERN = re.compile(r"([-(]?)(\d{1,3}(?:[,.]\d{3})+)(?:[,.](\d{2}))?(\)?)")
INDIAN_GROUPS_PATTERN = re.compile(r"[-(]?\d{1,2}(?:,\d{2})+,\d{3}(?:\.\d+)?\)?")
DECIMAL_COMMA_PATTERN = re.compile(r"\d,\d{1,2}\)?$|\d\.\d{3}[.,]\d")
# A date, or the '000 of a unit.
HEADING_NUMBER_PATTERN = re.compile(r"(?<![\d,.])(?:19|20)\d\d(?![\d,])|[年月日期]|['’]000")
LEADING_MINUS_PATTERN = re.compile(r"^[−–—‐‑~一△▲]\s*(?=\d)")

_simplifier = OpenCC("t2s")


@dataclass(frozen=True)
class PrintedAmount:
    text: str
    # As printed, before any unit. None if text is not a readable number.
    number: Decimal | None
    # Set if the cell states its own unit, as in 1.2万.
    multiplier: int | None = None


@lru_cache(maxsize=1 << 14)
def fold_text(text: str) -> str:
    """Return text in lower case, half-width and simplified characters, or "" if it is blank."""
    if PLAIN_NUMBER_PATTERN.fullmatch(text):
        return text
    folded_text = " ".join(fold_width((clean_cell(text) or "")[:MAX_CELL_LENGTH]).lower().split())
    if BLANK_PATTERN.fullmatch(folded_text):
        return ""
    return folded_text if folded_text.isascii() else str(_simplifier.convert(folded_text))


def compact_text(text: str) -> str:
    return fold_text(text).replace(" ", "")


def is_note_reference(text: str) -> bool:
    return NOTE_PATTERN.fullmatch(fold_text(text)) is not None


def is_label_text(text: str) -> bool:
    if not text or PLAIN_NUMBER_PATTERN.fullmatch(text):
        return False
    return bool(fold_text(text)) and read_amount(text) is None and not is_note_reference(text)


@lru_cache(maxsize=1 << 14)
def read_amount(text: str, is_ocr: bool = False) -> PrintedAmount | None:
    """Return None if the cell is blank or holds words."""
    if PLAIN_NUMBER_PATTERN.fullmatch(text):
        return PrintedAmount(text, Decimal(text))
    folded_text = LEADING_MINUS_PATTERN.sub("-", fold_text(text))
    if not folded_text or is_note_reference(text):
        return None
    if not AMOUNT_LIKE_PATTERN.fullmatch(folded_text):
        is_damaged = text.strip() in FORMULA_ERRORS or text.startswith("###")
        is_mostly_digits = sum(map(str.isdigit, folded_text)) * 2 >= len(folded_text)
        is_garbled = is_mostly_digits and not HEADING_NUMBER_PATTERN.search(folded_text)
        return PrintedAmount(text, None) if is_damaged or is_garbled else None
    unit = re.search(r"[百千万亿]+元?|元", folded_text)
    digits = re.sub(r"[a-z]{0,3}[$¥₹€£]|rmb|cny|usd|人民币|[百千万亿元]", "", folded_text).strip()
    if digits.endswith("-"):
        digits = f"-{digits[:-1]}"
    if INDIAN_GROUPS_PATTERN.fullmatch(digits):
        digits = digits.replace(",", "")
    elif is_ocr:
        digits = _repair_separators(digits.replace(" ", ""))
    try:
        number = parse_amount(digits).value
    except InvalidValueError:
        return PrintedAmount(text, None)
    return PrintedAmount(text, number, unit and find_unit(f"单位:{unit[0]}"))


def has_decimal_comma(text: str) -> bool:
    """Return whether text is written as 1.234,56, which makes its neighbours' 1.234 ambiguous."""
    return DECIMAL_COMMA_PATTERN.search(fold_text(text)) is not None


def _repair_separators(digits: str) -> str:
    """OCR confuses commas and points. With two separators or more, the grouping tells which."""
    if digits.count("(") != digits.count(")"):
        digits = f"({digits.strip('()')})"
    match = OCR_AMOUNT_PATTERN.fullmatch(digits)
    if match is None or len(re.findall("[,.]", digits)) < 2:
        return digits
    fraction = f".{match[3]}" if match[3] else ""
    return f"{match[1]}{re.sub('[,.]', '', match[2])}{fraction}{match[4]}"
