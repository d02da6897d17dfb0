"""The reporting period that a column header or a heading states."""

import calendar
import re
from contextlib import suppress
from datetime import date
from functools import lru_cache
from typing import NamedTuple

from diligo.parsing.dates import CHINESE_DIGITS, parse_date
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.numerals import convert_numerals
from diligo.statements.recognition.cells import compact_text, fold_text

YEAR = r"(?<![\d,.])((?:19|20)\d\d)"
MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
MONTH_NAME_PATTERN = re.compile(
    rf"(?<![a-z])({'|'.join(MONTH_NAMES)})(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?(?![a-z])"
)
YEAR_PATTERN = re.compile(rf"{YEAR}(?!\d|[,.]\d)")
DATE_PATTERN = re.compile(
    rf"{YEAR}(?:(?:[-/.年]|年度(?=第?\d\d?[月期]))第?(\d\d?)(?![\d季])"
    # In 2025.07-2025.09, the second year's 20 is not a day.
    r"(?:[-/.月](?!(?:19|20)\d\d[-/.年])(\d\d?))?|(\d\d)(\d\d)?(?!\d))"
)
SHORT_YEAR_PATTERN = re.compile(r"(?<![\d.])([12]\d年(?:度|第?\d\d?[-~至月期]))")
# 2025.01-06 is January to June: a date has the same separator twice.
DOTTED_RANGE_PATTERN = re.compile(rf"{YEAR}\.(\d\d?[-~至]\d\d?)(?![\d./-])")
BARE_MONTH_PATTERN = re.compile(r"第?(\d\d?)(?:期|月份?)")
MONTH_FIELD_PATTERN = re.compile(r"(?:期间|月份):?第?(\d\d?)(?![\d年季个./-])")
MONTH_DAY_PATTERN = re.compile(r"(\d\d?)月(\d\d?)日")
MONTH_RANGE_PATTERN = re.compile(r"(?<![\d-])(\d\d?)[月期]?[-—–~至到]+(\d\d?)[月期]")
CHINESE_NUMBER_PATTERN = re.compile(
    "[〇零一二三四五六七八九]{4}(?=年)|(?:[二三]?十[一二三四五六七八九]?|[一二三四五六七八九])(?=[月日])"
)
YEAR_LAST_DATE_PATTERN = re.compile(r"(?<!\d)\d\d?[-/.]\d\d?[-/.]\d{4}")
# Reports are cumulative, so each name gives the last month.
REPORT_MONTHS = {
    "[一1]季|季度:1|q1": 3,
    "半年|中报|中期|h1|[二2]季|季度:2|q2": 6,
    "[三3]季|季度:3|q3": 9,
    "[四4]季|季度:4|q4": 12,
}
DURATION_MONTHS = {
    "(?:十二|12)个月|twelvemonths|years?ended|止年度": 12,
    "[三3]个月|threemonths|quarters?ended|单季": 3,
    "[六6]个月|sixmonths|halfyear": 6,
    "[九9]个月|ninemonths|前三季": 9,
}


class Period(NamedTuple):
    """Each part is None unless the text states it."""

    year: int | None = None
    month: int | None = None
    day: int | None = None
    # The number of months that a flow covers.
    months: int | None = None

    def get_end(self) -> date | None:
        if self.year is None:
            return None
        month = self.month or 12
        last_day = calendar.monthrange(self.year, month)[1]
        return date(self.year, month, min(self.day or last_day, last_day))

    def fill_missing_parts(self, heading: "Period") -> "Period":
        """Take the missing parts from the heading above the table."""
        months = self.months or heading.months
        if self.month:
            return self._replace(year=self.year or heading.year, months=months)
        return Period(self.year or heading.year, heading.month, heading.day, months)


@lru_cache(maxsize=1 << 12)
def parse_period(text: str) -> Period:
    spaced_text, compact = fold_text(text), compact_text(text)
    if "年" in compact and not re.search(r"\d{4}", compact):
        compact = CHINESE_NUMBER_PATTERN.sub(_convert_number, compact)
    compact = DOTTED_RANGE_PATTERN.sub(r"\1年\2月", SHORT_YEAR_PATTERN.sub(r"20\1", compact))
    months = _find_first(DURATION_MONTHS, compact)
    range_end = re.split(r"至|\bto\b", spaced_text)[-1]
    if year_last_date := _parse_year_last_date(range_end):
        return Period(year_last_date.year, year_last_date.month, year_last_date.day, months)
    years = YEAR_PATTERN.findall(spaced_text) or YEAR_PATTERN.findall(compact)
    year = int(years[-1]) if years else None
    if re.search(r"\d{4}年?年初(?![至到])", compact):
        return Period(year, 1, 1)
    if (match := MONTH_RANGE_PATTERN.search(compact)) and int(match[1]) <= int(match[2]) <= 12:
        return Period(year, int(match[2]), None, int(match[2]) - int(match[1]) + 1)
    # Spaces separate a date from its time, and also the digits of a Chinese date from 年 and 月.
    if dates := _find_dates(compact if "年" in compact else spaced_text):
        first, last = dates[0], dates[-1]
        span = (last[0] - first[0]) * 12 + last[1] - first[1] + 1
        return Period(*last, months or (span if len(dates) > 1 and 0 < span <= 12 else None))
    if (match := MONTH_DAY_PATTERN.search(compact)) and 1 <= int(match[1]) <= 12:
        return Period(year, int(match[1]), int(match[2]) or None, months)
    day = re.search(r"(?<!\d)[0-3]?\d(?!\d)", range_end)
    if (match := MONTH_NAME_PATTERN.search(range_end)) and (day or year):
        month = MONTH_NAMES.index(match[1]) + 1
        return Period(year, month, (int(day[0]) or None) if day else None, months)
    match = BARE_MONTH_PATTERN.fullmatch(compact) or MONTH_FIELD_PATTERN.search(compact)
    if match and 1 <= int(match[1]) <= 12:
        return Period(year, int(match[1]), None, months)
    return Period(year, _find_first(REPORT_MONTHS, compact) if year else None, None, months)


def _convert_number(match: re.Match[str]) -> str:
    """A year is spelled digit by digit, and a month or a day with 十."""
    text = match[0]
    return convert_numerals(text) if "十" in text else text.translate(CHINESE_DIGITS)


def _find_first(values_by_pattern: dict[str, int], text: str) -> int | None:
    return next((value for key, value in values_by_pattern.items() if re.search(key, text)), None)


def _find_dates(text: str) -> list[tuple[int, int, int | None]]:
    dates = [
        (int(year), int(month or compact_month), int(day or compact_day or 0) or None)
        for year, month, day, compact_month, compact_day in DATE_PATTERN.findall(text)
    ]
    return [parts for parts in dates if 1 <= parts[1] <= 12 and (parts[2] or 1) <= 31]


def _parse_year_last_date(text: str) -> date | None:
    if match := YEAR_LAST_DATE_PATTERN.search(text):
        with suppress(InvalidValueError):
            return parse_date(match[0])
    return None
