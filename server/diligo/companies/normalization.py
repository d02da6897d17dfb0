"""The one normalization under which names, case numbers and queries are compared."""

import re
import unicodedata

from opencc import OpenCC

CREDIT_CODE_PATTERN = re.compile(r"[0-9A-Z]{18}")
NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")

_simplifier = OpenCC("t2s")


def normalize_text(text: str) -> str:
    """Fold width, case and traditional characters, and drop spaces and punctuation."""
    folded_text = NON_ALPHANUMERIC_PATTERN.sub("", unicodedata.normalize("NFKC", text).casefold())
    if folded_text.isascii():
        return folded_text
    simplified_text: str = _simplifier.convert(folded_text)
    return simplified_text


def normalize_credit_code(text: str) -> str | None:
    """Return text as a credit code, or None unless it has 18 letters and digits."""
    credit_code = unicodedata.normalize("NFKC", text).strip().upper()
    return credit_code if CREDIT_CODE_PATTERN.fullmatch(credit_code) else None
