"""The one normalization under which names, case numbers and queries are compared."""

import re
import unicodedata
from collections.abc import Sequence

from opencc import OpenCC

CREDIT_CODE_PATTERN = re.compile(r"[0-9A-Z]{18}")
NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")

_simplifier = OpenCC("t2s")


def normalize_text(text: str) -> str:
    """Fold width, case and traditional characters, and drop spaces and punctuation."""
    return _simplify_text(_fold_text(text))


def normalize_texts(texts: Sequence[str]) -> list[str]:
    """Return normalize_text of each of texts, with one call to OpenCC."""
    # Folding removes line breaks, so they can separate the texts.
    return _simplify_text("\n".join(map(_fold_text, texts))).split("\n") if texts else []


def _fold_text(text: str) -> str:
    return NON_ALPHANUMERIC_PATTERN.sub("", unicodedata.normalize("NFKC", text).casefold())


def _simplify_text(text: str) -> str:
    simplified_text: str = text if text.isascii() else _simplifier.convert(text)
    return simplified_text


def normalize_credit_code(text: str) -> str | None:
    """Return text as a credit code, or None unless it has 18 letters and digits."""
    credit_code = unicodedata.normalize("NFKC", text).strip().upper()
    return credit_code if CREDIT_CODE_PATTERN.fullmatch(credit_code) else None
