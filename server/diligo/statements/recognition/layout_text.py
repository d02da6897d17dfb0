"""Classifies a word's text as far as page layout needs. The interpreter parses the values."""

import re
import unicodedata
from functools import lru_cache

DASHES = "-−–—―~"
NUMBER_PATTERN = re.compile(rf"[{DASHES}($¥£€△]*\d[\d,.]*[)%]*")
YEAR_PATTERN = re.compile(r"(?:19|20)\d\d(?:[./]\d\d?(?:[./]\d\d?)?)?")
NOTE_REFERENCE_PATTERN = re.compile(
    r"(?:附?[注註])?\(?[一二三四五六七八九十]{1,3}\)?[、.,\-]?"
    r"(?:\(?\d{1,3}\)?|\([一二三四五六七八九十]{1,4}\))[\d、.,()]*"
    r"|附?[注註]释?\d{1,3}|\d{1,2}\(?[A-Za-z]\)?"
)
REFERENCE_HEADER_PATTERN = re.compile(r"附[注註].?|[注註]释?|行次|行号|序号|notes?(?:no\.?)?", re.I)
PERIOD_HEADER_PATTERN = re.compile(
    r"(?:19|20)\d\d(?!\d)|[期年][末初]|[本上][期年月]|\d\d?/\d\d?/\d\d|(?:current|prior)year", re.I
)
TITLE_PATTERN = re.compile(
    r"(?:[资資][产產][负負][债債]|利[润潤]|[损損]益|收益|[现現]金流量?|[财財][务務][状狀][况況]"
    r"|[权權]益[变變][动動])表(?:\(.{0,16}\)|-?[续續])*$"
    r"|(?:balancesheets?|incomestatements?|cashflows?statements?|profitandlossaccount"
    r"|statements?of(?:consolidated)?(?:operations|income|earnings|cashflows?|financialposition"
    r"|profit(?:or|and)loss|comprehensive|changesin|(?:stock|share)holders)[a-z']{0,32})"
    r"(?:\(.{0,24}\)|(?:asat|asof|forthe).{0,40})*$",
    re.I,
)


@lru_cache(maxsize=4096)
def normalize_word(text: str) -> str:
    """Return text in NFKC form without whitespace."""
    return "".join(unicodedata.normalize("NFKC", text).split())


def is_number(text: str) -> bool:
    return NUMBER_PATTERN.fullmatch(normalize_word(text)) is not None


def is_amount(text: str) -> bool:
    """Return True for a number that cannot be a year or a date in a column header."""
    return is_number(text) and YEAR_PATTERN.fullmatch(normalize_word(text)) is None


def is_formatted_amount(text: str) -> bool:
    """Return True for an amount with a thousands separator or decimals, unlike a line number."""
    return is_amount(text) and re.search(r"\d(?:,\d{3}|\.\d\d)", normalize_word(text)) is not None


def is_dash(text: str) -> bool:
    return not normalize_word(text).strip(DASHES)


def is_note_reference(text: str) -> bool:
    return NOTE_REFERENCE_PATTERN.fullmatch(normalize_word(text)) is not None


def is_reference_header(text: str) -> bool:
    """Return True for the header of a note or line-number column."""
    return REFERENCE_HEADER_PATTERN.fullmatch(normalize_word(text)) is not None


def is_period_header(text: str) -> bool:
    compact = normalize_word(text)
    return (
        len(compact) <= 24 and not is_amount(text) and bool(PERIOD_HEADER_PATTERN.search(compact))
    )


def is_statement_title(text: str) -> bool:
    compact = normalize_word(text)
    max_length = 100 if compact.isascii() else 40
    return len(compact) <= max_length and "。" not in text and bool(TITLE_PATTERN.search(compact))
