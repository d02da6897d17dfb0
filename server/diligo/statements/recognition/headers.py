"""What a column's header says about its amounts."""

import re
from contextlib import suppress
from dataclasses import dataclass
from typing import Literal

from diligo.parsing.dates import parse_date
from diligo.parsing.errors import InvalidValueError
from diligo.statements.recognition.cells import PLAIN_NUMBER_PATTERN, compact_text, fold_text
from diligo.statements.recognition.periods import BARE_MONTH_PATTERN, Period, parse_period
from diligo.statements.recognition.titles import Scope, find_scope
from diligo.statements.recognition.units import find_currency, find_unit

Role = Literal["reference", "ignored", "prior", "year_to_date", "month", "current", "amount"]

# The first match wins: 上年年末余额 is prior, and 年初至报告期末 is not.
ROLE_PATTERNS: dict[Role, re.Pattern[str]] = {
    "ignored": re.compile(
        r"%|增减|变动|同比|环比|增长|占比|比例|比重|预算|预测|预计|计划|差[额异]|调整[前数]|审计调整(?!后)|重述前|借方|贷方"
        r"|\d{4}年?\(?[efp]\)?(?![a-z])|change|budget|forecast|variance"
    ),
    "prior": re.compile(
        r"上年|去年|上期|上一?年度|(?:期初|年初)(?![至到])|prior|previous|opening|beginning|lastyear"
    ),
    "year_to_date": re.compile(r"累计|年初[至到]|yeartodate|ytd"),
    "month": re.compile(r"本月(?!末)|当月|上月|本季|^\d\d?月份?$"),
    "current": re.compile(
        r"期末|年末|月末|本期|本年|本报告期|当期|今年|current(?:year|period)|closing|ending|thisyear"
    ),
    "reference": re.compile(
        r"^(?:附注|注释|行次|行号|行数|栏次|序号|编号|(?:科目|项目)?[编代]码|notes?|line)\D{0,4}$"
    ),
    "amount": re.compile(r"^(?:金额|余额|数值|amount|value)"),
}
LABEL_HEADER_PATTERN = re.compile(
    r"(?:报表|会计)?(?:项目|科目|指标)(?:名称)?(?:\W.*)?|资产"
    r"|(?:报告|报表|截止|会计)?(?:日期?|期间?|年度|年份)"
    r"|particulars|items?|accounts?|period|date|year"
)
FIELD_PATTERN = re.compile(r"^(?:至|到|to)$|所属期|所属时|起止|编制单位|纳税人|(?:日期|期间):$")
NUMERIC_PERIOD_PATTERN = re.compile(r"(?:19|20)\d\d(?:\.?\d\d?|\d{4})?")
MAX_PERIOD_CELL_LENGTH = 36


@dataclass(frozen=True)
class Header:
    text: str
    role: Role | None
    period: Period
    scope: Scope
    multiplier: int | None
    currency: str | None

    @property
    def has_amounts(self) -> bool:
        return self.role != "reference" and bool(self.role or self.period.year)


def parse_header(texts: list[str]) -> Header:
    """texts are the cells of one column, from the top."""
    text = " ".join(texts)
    compact = compact_text(text)
    folded_texts = [fold_text(part) for part in texts]
    role = next((role for role, pattern in ROLE_PATTERNS.items() if pattern.search(compact)), None)
    period = parse_period(text)
    is_reference = any(ROLE_PATTERNS["reference"].fullmatch(compact_text(part)) for part in texts)
    return Header(
        text=compact,
        role="reference" if is_reference else role,
        period=period,
        scope=find_scope(compact),
        multiplier=max(filter(None, map(find_unit, folded_texts)), default=None),
        currency=next(filter(None, map(find_currency, folded_texts)), None),
    )


def is_header_cell(text: str) -> bool:
    """Return whether text could head an amount column, unlike a heading such as 日期:2023-12-31."""
    if PLAIN_NUMBER_PATTERN.fullmatch(text) and not NUMERIC_PERIOD_PATTERN.fullmatch(text):
        return False
    compact = compact_text(text)
    if (
        not compact
        or len(compact) > MAX_PERIOD_CELL_LENGTH
        or re.search(r"\D:|公司.|报告$", compact)
        # It may be one cell of the date 2024年 | 6月 | 30日.
        or BARE_MONTH_PATTERN.fullmatch(compact)
    ):
        return False
    header = parse_header([text])
    is_scope = re.fullmatch("合并数?|母?公司数?|本集团|本公司", compact) is not None
    return bool(header.role or any(header.period) or is_scope)


def list_header_cells(texts: list[str]) -> list[str]:
    """Return none for a line of fields, such as 所属期: 2024-01-01 至 2024-06-30."""
    if any(FIELD_PATTERN.search(compact_text(text)) for text in texts):
        return []
    return [text for text in texts if is_header_cell(text)]


def normalize_date(text: str) -> str:
    """Return a date that is formatted as a number (45657, 20,241,231) as 2024-12-31."""
    text = re.sub(r"\.00?$", "", text)
    digits = re.sub(r"[,.\s]", "", text)
    if len(digits) in (5, 8) and digits.isdigit():
        with suppress(InvalidValueError):
            return parse_date(digits).isoformat()
    return text


def is_label_header(text: str) -> bool:
    return LABEL_HEADER_PATTERN.fullmatch(compact_text(text)) is not None
