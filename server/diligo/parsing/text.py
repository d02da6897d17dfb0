"""Cell text and the spellings of an unknown value."""

import re
import unicodedata

# \u200b and \ufeff are zero-width characters that str.strip() keeps.
PADDING_CHARACTERS = " \t\r\n\xa0\u3000\u200b\ufeff"
# Terminal colour codes, and control characters other than tabs and line breaks.
CONTROL_PATTERN = re.compile(r"\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1f\x7f]")
NULL_SPELLINGS = frozenset(
    {"", "-", "--", "—", "——", "–", "－", "/", "\\n", "n/a", "#n/a", "na", "nan", "null", "none"}
    | {"无", "暂无", "未知", "未公开", "未公示", "企业选择不公示"}
)


def clean_cell(cell: str) -> str | None:
    """Return the cell without padding or control characters, or None for an unknown value."""
    text = CONTROL_PATTERN.sub("", cell).strip(PADDING_CHARACTERS)
    # Exports write ="00123" to stop a spreadsheet from reading the text as a number.
    if text.startswith('="') and text.endswith('"'):
        text = text[2:-1]
    return None if text.lower() in NULL_SPELLINGS else text


def fold_width(text: str) -> str:
    """Return text with full-width letters, digits and punctuation as ASCII."""
    return unicodedata.normalize("NFKC", text).strip()
