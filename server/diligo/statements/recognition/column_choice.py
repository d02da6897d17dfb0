"""Chooses the current and the prior column of a section."""

import re
from dataclasses import dataclass
from datetime import date

from diligo.statements.recognition.columns import Column
from diligo.statements.recognition.periods import Period
from diligo.statements.recognition.sections import Entry


@dataclass(frozen=True)
class ColumnChoice:
    current: Column | None
    prior: Column | None
    period: Period
    is_ambiguous: bool


def choose_columns(
    columns: list[Column], entries: list[Entry], heading: Period, is_balance: bool
) -> ColumnChoice:
    if not any(column.header.has_amounts for column in columns):
        return ColumnChoice(columns[0], next(iter(columns[1:]), None), heading, is_ambiguous=True)
    currency = next(filter(None, (column.header.currency for column in columns)), None)
    columns = [
        column
        for column in columns
        if column.header.role != "ignored" and column.header.currency in (None, currency)
    ]
    columns = [column for column in columns if column.header.scope != "parent"] or columns
    if any("审定" in column.header.text for column in columns):
        columns = [column for column in columns if "未审" not in column.header.text]
    if columns and all(column.header.period.year for column in columns):
        return _choose_by_date(columns, entries, heading, is_balance)
    return _choose_by_role(columns, entries, heading, is_balance)


def _choose_by_role(
    columns: list[Column], entries: list[Entry], heading: Period, is_balance: bool
) -> ColumnChoice:
    def find_columns(role: str | None) -> list[Column]:
        return [column for column in columns if column.header.role == role]

    roles = ("year_to_date", "current", None, "amount", "month")
    current = next(filter(None, map(find_columns, roles)), [])
    prior = find_columns("prior")
    if not current:
        return ColumnChoice(None, next(iter(prior), None), heading, is_ambiguous=True)
    header = current[0].header
    period = header.period.fill_missing_parts(heading)
    if header.role == "year_to_date":
        if not period.month:
            period = _infer_cumulative_period(period, columns, entries)
        period = period._replace(months=period.month)
        if find_columns("current") or find_columns("month"):
            # Beside a month or a quarter, only a cumulative prior column is comparable.
            cumulative = [item for item in prior if re.search("累计|年初[至到]", item.header.text)]
            prior = cumulative or [
                item for item in prior if re.search("[上去]年", item.header.text)
            ]
            return _create_choice(
                current, prior, period, is_ambiguous=bool(prior) and not cumulative
            )
    elif is_balance:
        prior = [item for item in prior if "同期" not in item.header.text] or prior
    elif header.role == "month":
        months = 3 if "季" in header.text else 1
        return _create_choice(current, prior, period._replace(months=months), is_ambiguous=True)
    is_interim = not is_balance and (period.months or period.month or 12) < 12
    if is_interim and prior and re.match("[上去]年(?!同期|累计)", prior[0].header.text):
        # 上年金额 may be the whole of last year.
        return _create_choice(current, prior, period, is_ambiguous=True)
    # Under 2024年6月, 本期 is the month in some accounting programs and the half year in others.
    is_unclear = (period.month or 1) > 1 and not (period.day or period.months or is_balance)
    return _create_choice(current, prior, period, is_unclear)


def _infer_cumulative_period(period: Period, columns: list[Column], entries: list[Entry]) -> Period:
    """period has no month. Beside monthly columns, the year to date need not be the whole year."""
    monthly_periods = [
        column.header.period.fill_missing_parts(period)
        for column in columns
        if column.header.role != "prior"
        and column.header.period.month
        and _has_nonzero_amount(column, entries)
    ]
    if monthly_periods:
        return max(monthly_periods, key=lambda item: (item.year or 0, item.month))
    is_monthly_form = any(column.header.role in ("month", "current") for column in columns)
    return Period() if is_monthly_form else period


def _has_nonzero_amount(column: Column, entries: list[Entry]) -> bool:
    return any(amount.number != 0 for amount in filter(None, map(column.get_amount, entries)))


def _choose_by_date(
    columns: list[Column], entries: list[Entry], heading: Period, is_balance: bool
) -> ColumnChoice:
    columns_by_end: dict[date, list[Column]] = {}
    for column in columns:
        end = _complete_period(column, columns, heading).get_end()
        if end and _has_nonzero_amount(column, entries):
            columns_by_end.setdefault(end, []).append(column)
    if not columns_by_end:
        return ColumnChoice(None, None, heading, is_ambiguous=True)
    end = max(columns_by_end)
    current = _select_longest(columns_by_end[end])
    year_earlier_ends = [
        day for day in columns_by_end if (day.year + 1, day.month) == (end.year, end.month)
    ]
    prior_ends, is_ambiguous = year_earlier_ends, False
    if is_balance:
        year_ends = [date(end.year - 1, 12, 31), date(end.year, 1, 1)]
        prior_ends = [day for day in year_ends if day in columns_by_end and day != end]
        if not prior_ends and len(columns_by_end) == 2 and (end - min(columns_by_end)).days <= 371:
            # The end of a financial year that is not the calendar year, or of the last quarter.
            prior_ends = [min(columns_by_end)]
            is_ambiguous = (end - prior_ends[0]).days < 150
        prior_ends = prior_ends or year_earlier_ends
    prior = _select_longest(columns_by_end[prior_ends[0]]) if prior_ends else []
    if not is_balance:
        is_ambiguous = _may_be_discrete(current[0], end, columns_by_end, entries)
        months = current[0].header.period.months
        prior = [column for column in prior if column.header.period.months == months]
    return _create_choice(
        current, prior, _complete_period(current[0], columns, heading), is_ambiguous
    )


def _may_be_discrete(
    current: Column, end: date, columns_by_end: dict[date, list[Column]], entries: list[Entry]
) -> bool:
    """Return whether a flow may be one month's or one quarter's, and not the year to date."""
    earlier_ends = [day for day in columns_by_end if day.year == end.year and day < end]
    header = current.header
    if not earlier_ends or header.period.months or re.search("报|累计", header.text):
        return False
    earlier = columns_by_end[max(earlier_ends)][0]
    is_falling = any(
        (before.number or 0) > (after.number or 0)
        for entry in entries
        if any(match.code == "revenue" for match in entry.matches)
        and (before := earlier.get_amount(entry))
        and (after := current.get_amount(entry))
    )
    return is_falling or not header.period.day or end.month - max(earlier_ends).month == 1


def _complete_period(column: Column, columns: list[Column], heading: Period) -> Period:
    """Bare years take the heading's month, unless its date is of another year or kind."""
    has_months = any(other.header.period.month for other in columns)
    latest_year = max(other.header.period.year or 0 for other in columns)
    if has_months or heading.year not in (None, latest_year) or "年度" in column.header.text:
        heading = Period(months=heading.months)
    return column.header.period.fill_missing_parts(heading)


def _select_longest(columns: list[Column]) -> list[Column]:
    """Of a quarter and the year to date, which end on the same day, keep the year to date."""

    def get_months(column: Column) -> int:
        period = column.header.period
        return period.months or period.month or 12

    max_months = max(map(get_months, columns))
    return [column for column in columns if get_months(column) == max_months]


def _create_choice(
    current: list[Column], prior: list[Column], period: Period, is_ambiguous: bool
) -> ColumnChoice:
    has_duplicates = len(current) > 1 or len(prior) > 1
    return ColumnChoice(current[0], next(iter(prior), None), period, is_ambiguous or has_duplicates)
