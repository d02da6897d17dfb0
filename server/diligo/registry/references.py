"""The identifiers by which a row refers to its company."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from diligo.companies.models import MAX_NAME_LENGTH
from diligo.companies.normalization import (
    CREDIT_CODE_PATTERN,
    normalize_credit_code,
    normalize_text,
)
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.text import fold_width

ORGANIZATION_CODE_PATTERN = re.compile(r"[0-9A-Z]{8}[0-9X]")
MASKED_CODE_PATTERN = re.compile(r"([0-9A-Z]{0,18})\*+([0-9A-Z]{0,18})")
# The registration number that preceded the credit code. The registry does not store it.
REGISTRATION_NUMBER_PATTERN = re.compile(r"\d{13}|\d{15}")
STOCK_CODE_PATTERN = re.compile(r"(?:s[hz]|bj)?(\d{6})(?:s[hsz]|bj)?")
CODE_SEPARATOR_PATTERN = re.compile(r"[-\s']")
MIN_STOCK_CODE_LENGTH = 5
# A spreadsheet's subtotal repeats its group's name, as in 澄川贸易 汇总.
TOTAL_LABEL_PATTERN = re.compile(r".*(?:合计|总计|小计|汇总)|(?:sub|grand)?total")
TOTAL_ROW_ERROR = "the row is a total, not a record"
FORMER_NAME_NOTE_PATTERN = re.compile(r"\((?:曾用名|原名|原:).*\)$")
NAME_LIST_PATTERN = re.compile(r"(?:公司|厂|店|合伙\))\s*[、,;/\n]\s*\w")


class CompanyReference(NamedTuple):
    credit_code: str | None = None
    organization_code: str | None = None
    # A credit or organization code with one asterisk in place of its hidden characters.
    masked_code: str | None = None
    stock_code: str | None = None
    normalized_name: str | None = None

    def permits_credit_code(self, credit_code: str) -> bool:
        """Return False if the row's codes contradict a company with this credit code."""
        if self.credit_code:
            return self.credit_code == credit_code
        organization_code = get_organization_code(credit_code)
        if self.organization_code:
            return self.organization_code == organization_code
        prefix, _, suffix = (self.masked_code or "").partition("*")
        return any(
            code.startswith(prefix) and code.endswith(suffix)
            for code in (credit_code, organization_code)
        )


def get_organization_code(credit_code: str) -> str:
    return credit_code[8:17]


def normalize_stock_code(text: str) -> str:
    """Return the code without its exchange: 000002.SZ gives 000002."""
    stock_code = normalize_text(text)
    match = STOCK_CODE_PATTERN.fullmatch(stock_code)
    return match[1] if match else stock_code


def parse_reference(cells: Mapping[str, str]) -> CompanyReference:
    """Read a code by its form, since sources put any kind of code in either code column."""
    if CREDIT_CODE_PATTERN.fullmatch(credit_code := cells.get("credit_code", "")):
        return CompanyReference(credit_code)
    codes: dict[str, str] = {}
    for key in ("credit_code", "organization_code"):
        if key in cells:
            codes = _parse_code(key, cells[key]) | codes
    if "credit_code" in codes:
        return CompanyReference(codes["credit_code"])
    name = _parse_name(cells.get("name", ""))
    stock_code = normalize_stock_code(cells.get("stock_code", ""))
    if max(len(name), len(stock_code)) > MAX_NAME_LENGTH:
        raise InvalidValueError(f"name or stock_code exceeds {MAX_NAME_LENGTH} characters")
    if not name and stock_code.isdigit() and len(stock_code) < MIN_STOCK_CODE_LENGTH:
        raise InvalidValueError(
            f"stock_code: {stock_code!r} lacks its leading zeros; format the column as text"
        )
    if not (name or stock_code or "organization_code" in codes):
        raise InvalidValueError(
            "the row has no company name and no complete company code; if a merged cell gave "
            "them, import the workbook and not a text copy of it"
        )
    return CompanyReference(**codes, stock_code=stock_code or None, normalized_name=name or None)


def _parse_name(text: str) -> str:
    """Return the normalized name. A list of names would match none of its companies."""
    text = FORMER_NAME_NOTE_PATTERN.sub("", fold_width(text))
    if NAME_LIST_PATTERN.search(text):
        raise InvalidValueError(f"name: {text!r} lists several parties; give each its own row")
    name = normalize_text(text)
    if TOTAL_LABEL_PATTERN.fullmatch(name):
        raise InvalidValueError(TOTAL_ROW_ERROR)
    return name


def _parse_code(key: str, text: str) -> dict[str, str]:
    code = CODE_SEPARATOR_PATTERN.sub("", fold_width(text)).upper()
    if normalize_credit_code(code):
        return {"credit_code": code}
    if ORGANIZATION_CODE_PATTERN.fullmatch(code):
        return {"organization_code": code}
    if match := MASKED_CODE_PATTERN.fullmatch(code):
        return {"masked_code": f"{match[1]}*{match[2]}"}
    if REGISTRATION_NUMBER_PATTERN.fullmatch(code):
        return {}
    raise InvalidValueError(
        f"{key}: {text!r} is neither an 18-character credit code nor a 9-character "
        "organization code; in a spreadsheet, format the column as text"
    )
