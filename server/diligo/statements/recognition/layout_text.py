"""Classifies a word's text as far as page layout needs. The interpreter parses the values."""

import re
import unicodedata
from functools import lru_cache

DASHES = "-−–—―~"
_NUMBER = re.compile(rf"[{DASHES}($¥£€△]*\d[\d,.]*[)%]*")
_YEAR = re.compile(r"(?:19|20)\d\d(?:[./]\d\d?(?:[./]\d\d?)?)?")
_NOTE_REFERENCE = re.compile(
    r"(?:附?[注註])?\(?[一二三四五六七八九十]{1,3}\)?[、.,\-]?"
    r"(?:\(?\d{1,3}\)?|\([一二三四五六七八九十]{1,4}\))[\d、.,()]*"
    r"|附?[注註]释?\d{1,3}|\d{1,2}\(?[A-Za-z]\)?"
)
_REFERENCE_HEADER = re.compile(r"附[注註].?|[注註]释?|行次|行号|序号|notes?(?:no\.?)?", re.I)
_PERIOD_HEADER = re.compile(
    r"(?:19|20)\d\d(?!\d)|[期年][末初]|[本上][期年月]|\d\d?/\d\d?/\d\d|(?:current|prior)year", re.I
)
_TITLE = re.compile(
    r"(?:[资資][产產][负負][债債]|利[润潤]|[损損]益|收益|[现現]金流量?|[财財][务務][状狀][况況]"
    r"|[权權]益[变變][动動])表(?:\(.{0,16}\)|-?[续續])*$"
    r"|(?:balancesheets?|incomestatements?|cashflows?statements?|profitandlossaccount"
    r"|statements?of(?:consolidated)?(?:operations|income|earnings|cashflows?|financialposition"
    r"|profit(?:or|and)loss|comprehensive|changesin|(?:stock|share)holders)[a-z']{0,32})"
    r"(?:\(.{0,24}\)|(?:asat|asof|forthe).{0,40})*$",
    re.I,
)


@lru_cache(maxsize=4096)
def compact_text(text: str) -> str:
    """Returns text in NFKC form without whitespace."""
    return "".join(unicodedata.normalize("NFKC", text).split())


def is_number(text: str) -> bool:
    return _NUMBER.fullmatch(compact_text(text)) is not None


def is_amount(text: str) -> bool:
    """True for a number that cannot be a year or a date in a column header."""
    return is_number(text) and _YEAR.fullmatch(compact_text(text)) is None


def is_formatted_amount(text: str) -> bool:
    """True for an amount with a thousands separator or decimals, unlike a line number."""
    return is_amount(text) and re.search(r"\d(?:,\d{3}|\.\d\d)", compact_text(text)) is not None


def is_dash(text: str) -> bool:
    return not compact_text(text).strip(DASHES)


def is_note_reference(text: str) -> bool:
    return _NOTE_REFERENCE.fullmatch(compact_text(text)) is not None


def is_reference_header(text: str) -> bool:
    """True for the header of a note or line-number column."""
    return _REFERENCE_HEADER.fullmatch(compact_text(text)) is not None


def is_period_header(text: str) -> bool:
    compact = compact_text(text)
    return len(compact) <= 24 and not is_amount(text) and bool(_PERIOD_HEADER.search(compact))


def is_statement_title(text: str) -> bool:
    compact = compact_text(text)
    max_length = 100 if compact.isascii() else 40
    return len(compact) <= max_length and "。" not in text and bool(_TITLE.search(compact))
