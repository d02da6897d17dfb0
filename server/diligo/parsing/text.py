"""Cell text and the spellings of an unknown value."""

import re
import unicodedata

# \u200b and \ufeff are zero-width characters that str.strip() keeps.
PADDING_CHARACTERS = " \t\r\n\xa0\u3000\u200b\ufeff"
# Terminal colour codes, and control characters other than tabs and line breaks.
CONTROL_PATTERN = re.compile(r"\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1f\x7f]")
TEXT_GUARD_PATTERN = re.compile(r"=\"(.*)\"|'(\d[^']*)", re.DOTALL)
NULL_SPELLINGS = frozenset(
    {"", "-", "--", "—", "——", "–", "－", "/", "\\n", "n/a", "na", "nan", "null", "none"}
    | {"无", "暂无", "未知", "未公开", "未公示", "企业选择不公示", "未披露", "暂无数据"}
    | {"无记录", "无数据", "暂无记录", "暂无信息", "暂无相关信息", "未查询到", "未查到", "未发现"}
    | {"查无记录", "0000-00-00"}
)
# What the workbook reader returns for a formula without a saved result.
UNCALCULATED_FORMULA = "#UNCALCULATED!"
FORMULA_ERRORS = frozenset(
    {"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#SPILL!", "#CALC!"}
    | {"#FIELD!", "#BLOCKED!", "#CONNECT!", "#BUSY!", "#UNKNOWN!", "#GETTING_DATA", "#ERROR!"}
    | {UNCALCULATED_FORMULA}
)
DITTO_MARKS = frozenset({"同上", "〃", "ditto", "Ditto"})
# Cell texts that stand in the place of a value, and are not one.
NON_VALUES = FORMULA_ERRORS | DITTO_MARKS
MAX_NULL_LENGTH = max(map(len, NULL_SPELLINGS))


def clean_cell(cell: str) -> str | None:
    """Return the cell without padding or control characters, or None for an unknown value."""
    if cell.isprintable():
        text = cell.strip()
    else:
        text = CONTROL_PATTERN.sub("", cell).strip(PADDING_CHARACTERS)
    # Exports write ="00123" or '00123 to stop a spreadsheet from reading the text as a number.
    if text[:1] in "='" and (match := TEXT_GUARD_PATTERN.fullmatch(text)):
        text = (match[1] or match[2] or "").strip()
    return None if len(text) <= MAX_NULL_LENGTH and text.lower() in NULL_SPELLINGS else text


def describe_non_value(text: str, address: str) -> str:
    """Return the cause and the remedy for the cell at address, whose text is in NON_VALUES."""
    if text == UNCALCULATED_FORMULA:
        return (
            f"cell {address} has a formula without a saved result; recalculate and save the "
            "workbook in a spreadsheet program"
        )
    if text in DITTO_MARKS:
        return f"cell {address} has the ditto mark {text}; repeat the value"
    return f"cell {address} has the formula error {text}; correct it, or clear the cell"


def fold_code(cell: str) -> str:
    """Return the form in which a code is compared. An unknown value's spelling stays a code."""
    return fold_width(cell.strip(PADDING_CHARACTERS)).casefold()


def fold_width(text: str) -> str:
    """Return text with full-width letters, digits and punctuation as ASCII."""
    return unicodedata.normalize("NFKC", text).strip()
