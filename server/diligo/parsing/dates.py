"""Dates as registries, courts and spreadsheets write them."""

import re
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache

from diligo.adapters.clock import get_calendar_date
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.text import fold_width

MIN_YEAR = 1800
DATE_ORDERS = ("DMY", "MDY")
SPREADSHEET_EPOCH = date(1899, 12, 30)

_TIME = r"(?:[ T,]*(?:[上下]午)?\s*\d{1,2}[:时]\d{2}[\d:.分秒]*\s*(?:[AaPp][Mm])?)?"
YEAR_FIRST_PATTERN = re.compile(
    rf"(\d{{4}})\s*[-/.年 ]\s*(\d{{1,2}})\s*[-/.月 ]\s*(\d{{1,2}})\s*[日号]?{_TIME}"
)
COMPACT_PATTERN = re.compile(r"(\d{4})(\d{2})(\d{2})(?:\d{6}|\.0)?")
YEAR_LAST_PATTERN = re.compile(rf"(\d{{1,2}})[-/.](\d{{1,2}})[-/.](\d{{4}}){_TIME}")
ZONED_TIME_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}[ T][\d:.]+ ?(?:Z|[+-]\d{2}:?\d{2})")
SERIAL_NUMBER_PATTERN = re.compile(r"([1-6]\d{4})(?:\.\d+)?")
UNIX_MILLISECONDS_PATTERN = re.compile(r"1\d{12}")
WEEKDAY_PATTERN = re.compile(r"\(?(?:星期|周)[一二三四五六日天]\)?|^[A-Z][a-z]{2,5}(?:day)?,")
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b")
DASHES = str.maketrans("‐–—−", "----")
MONTH_NAME_FORMATS = ("%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y")
# What databases and spreadsheets write for a date that was never set.
PLACEHOLDER_DATES = frozenset(
    [SPREADSHEET_EPOCH, date(1899, 12, 31), date(1900, 1, 1), date(1970, 1, 1)]
)
ZERO_DATE_PATTERN = re.compile(r"(?:000[01]\D?0?[01]\D?0?[01]|1900\D0?1\D0?0)(?:[ T].*)?")

CHINESE_DIGITS = str.maketrans("〇○零一二三四五六七八九", "000123456789")
CHINESE_TENS_PATTERN = re.compile(r"(\d?)十(\d?)")


def parse_date(text: str, order: str = "") -> date:
    """Return the date that text spells. order, one of DATE_ORDERS, settles 01/02/2024."""
    try:
        parsed_date = _match_date(
            WEEKDAY_PATTERN.sub("", fold_width(text)).translate(DASHES).strip(), order
        )
    except InvalidValueError:
        raise
    except ValueError as error:
        raise InvalidValueError(f"{text!r} is not a calendar date") from error
    if parsed_date is None or parsed_date.year < MIN_YEAR:
        raise InvalidValueError(f"{text!r} is not a date; write it as YYYY-MM-DD")
    return parsed_date


@lru_cache(maxsize=1 << 15)
def parse_optional_date(text: str, order: str = "") -> date | None:
    """Return None if text is a placeholder, such as 1900-01-01 or 0000-00-00."""
    if ZERO_DATE_PATTERN.fullmatch(text):
        return None
    parsed_date = parse_date(text, order)
    return None if parsed_date in PLACEHOLDER_DATES else parsed_date


def _match_date(text: str, order: str) -> date | None:
    if "年" in text:
        text = _convert_chinese_numerals(text)
    if match := YEAR_FIRST_PATTERN.fullmatch(text) or COMPACT_PATTERN.fullmatch(text):
        return date(*map(int, match.groups()))
    if ZONED_TIME_PATTERN.fullmatch(text):
        moment = datetime.fromisoformat(text)
        # Midnight stands for a date without a time. Any other time gives its Asia/Shanghai date.
        return moment.date() if moment.time() == time.min else get_calendar_date(moment)
    if UNIX_MILLISECONDS_PATTERN.fullmatch(text):
        return get_calendar_date(datetime.fromtimestamp(int(text) // 1000, UTC))
    if match := SERIAL_NUMBER_PATTERN.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        first, second, year = map(int, match.groups())
        if order in DATE_ORDERS:
            return date(year, second, first) if order == "DMY" else date(year, first, second)
        if first != second and max(first, second) <= 12:
            raise InvalidValueError(
                f"{text!r} has an ambiguous day and month; write YYYY-MM-DD, or give the column "
                "the unit DMY or MDY in a mapping"
            )
        return date(year, min(first, second), max(first, second))
    return _match_month_name(re.sub(r"[-,. ]+", " ", ORDINAL_SUFFIX_PATTERN.sub("", text)))


def _match_month_name(text: str) -> date | None:
    for date_format in MONTH_NAME_FORMATS:
        try:
            return datetime.strptime(text, date_format).date()  # noqa: DTZ007
        except ValueError:
            continue
    return None


def _convert_chinese_numerals(text: str) -> str:
    return CHINESE_TENS_PATTERN.sub(
        lambda match: (match[1] or "1") + (match[2] or "0"), text.translate(CHINESE_DIGITS)
    )
