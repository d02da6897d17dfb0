"""Chooses the current and the prior column of a section."""

import re
from dataclasses import dataclass, replace
from datetime import date

from diligo.statements.recognition.cells import PrintedAmount
from diligo.statements.recognition.headers import Header, parse_header
from diligo.statements.recognition.periods import Period
from diligo.statements.recognition.sections import Entry, Section

REFERENCE_NUMBER_PATTERN = re.compile(r"\s*\d{1,3}\s*")


@dataclass(frozen=True)
class Column:
    header: Header
    # Some statements print items and totals in two columns under one header.
    indices: tuple[int, ...]

    def get_amount(self, entry: Entry) -> PrintedAmount | None:
        return next(
            (entry.amounts[index] for index in self.indices if index in entry.amounts), None
        )


@dataclass(frozen=True)
class ColumnChoice:
    current: Column | None
    prior: Column | None
    period: Period
    is_ambiguous: bool


def list_columns(section: Section, carried_headers: list[Header]) -> list[Column]:
    """Pair headers with amounts. carried_headers are the previous page's, for a continuation."""
    headers = _parse_headers(section)
    amount_headers = {index: header for index, header in headers.items() if header.has_amounts}
    indices = _list_amount_indices(section.entries, headers)
    if not amount_headers:
        if len(carried_headers) != len(indices):
            carried_headers = [parse_header([])] * len(indices)
        return [
            Column(header, (index,)) for header, index in zip(carried_headers, indices, strict=True)
        ]
    # A centred header can fall beside its right-aligned amounts.
    if len(amount_headers) == len(indices) and all(
        abs(header_index - index) <= 1 and (index == header_index or index not in amount_headers)
        for header_index, index in zip(amount_headers, indices, strict=True)
    ):
        amount_headers = dict(zip(indices, amount_headers.values(), strict=True))
    groups = {index: [index] for index in amount_headers}
    for index in (index for index in indices if index not in groups and index not in headers):
        owners = [
            owner
            for owner in (index - 1, index + 1)
            if owner in groups and _are_exclusive(section.entries, [*groups[owner], index])
        ]
        if len(owners) == 1:
            groups[owners[0]].append(index)
    columns = [Column(amount_headers[index], tuple(group)) for index, group in groups.items()]
    return [_inherit_months(column, headers) for column in columns]


def list_unassigned_indices(section: Section, columns: list[Column]) -> set[int]:
    """Return the columns without a header whose amounts may have slipped from one with a header."""
    first_index = min(index for column in columns for index in column.indices)
    indices = {index for entry in section.entries for index in entry.amounts if index > first_index}
    return indices.difference(section.header_texts, *(column.indices for column in columns))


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
    if columns and all(column.header.period.year for column in columns):
        return _choose_by_date(columns, entries, heading, is_balance)
    return _choose_by_role(columns, heading, is_balance)


def _parse_headers(section: Section) -> dict[int, Header]:
    """A merged cell over 合并 and 母公司, or one of those over two periods, is in the left column."""
    texts_by_index: dict[int, list[str]] = {}
    for index, texts in sorted(section.header_texts.items()):
        left_texts = texts_by_index.get(index - 1, [])
        has_scope = parse_header(left_texts).scope != "unspecified"
        is_spanned = has_scope and len(left_texts) == len(texts) + 1
        texts_by_index[index] = [left_texts[0], *texts] if is_spanned else texts
    return {index: parse_header(texts) for index, texts in texts_by_index.items()}


def _list_amount_indices(entries: list[Entry], headers: dict[int, Header]) -> list[int]:
    indices = sorted({index for entry in entries for index in entry.amounts})
    return [
        index
        for index in indices
        if (index in headers and headers[index].has_amounts)
        or not _is_reference_column(entries, index, headers.get(index), index == indices[-1])
    ]


def _is_reference_column(
    entries: list[Entry], index: int, header: Header | None, is_last: bool
) -> bool:
    """Line numbers, note numbers and page numbers are not amounts."""
    if header and header.role == "reference":
        return True
    rows = [entry for entry in entries if index in entry.amounts]
    small_count = sum(
        bool(REFERENCE_NUMBER_PATTERN.fullmatch(row.amounts[index].text)) for row in rows
    )
    return small_count >= 0.8 * len(rows) and not (is_last and any(row.matches for row in rows))


def _are_exclusive(entries: list[Entry], indices: list[int]) -> bool:
    return all(sum(index in entry.amounts for index in indices) <= 1 for entry in entries)


def _inherit_months(column: Column, headers: dict[int, Header]) -> Column:
    """A header such as "Six months ended June 30" spans several columns but is in only one."""
    spans = [
        index
        for index, header in headers.items()
        if header.period.months and re.search("ended|止", header.text)
    ]
    if column.header.period.months or not spans or re.search("年[度报]", column.header.text):
        return column
    nearest = min(spans, key=lambda index: abs(index - column.indices[0]))
    period = column.header.period.complete(headers[nearest].period)
    return replace(column, header=replace(column.header, period=period))


def _choose_by_role(columns: list[Column], heading: Period, is_balance: bool) -> ColumnChoice:
    def find_columns(role: str | None) -> list[Column]:
        return [column for column in columns if column.header.role == role]

    roles = ("year_to_date", "current", None, "amount", "month")
    current = next(filter(None, map(find_columns, roles)), [])
    prior = find_columns("prior")
    if not current:
        return ColumnChoice(None, next(iter(prior), None), heading, is_ambiguous=True)
    header = current[0].header
    period = header.period.complete(heading)
    if header.role == "year_to_date":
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
        return _create_choice(current, prior, period._replace(months=1), is_ambiguous=True)
    # Under 2024年6月, 本期 is the month in some accounting programs and the half year in others.
    is_unclear = (period.month or 1) > 1 and not (period.day or period.months or is_balance)
    return _create_choice(current, prior, period, is_unclear)


def _choose_by_date(
    columns: list[Column], entries: list[Entry], heading: Period, is_balance: bool
) -> ColumnChoice:
    columns_by_end: dict[date, list[Column]] = {}
    for column in columns:
        end = _complete_period(column, columns, heading).get_end()
        amounts = filter(None, map(column.get_amount, entries))
        if end and any(amount.number != 0 for amount in amounts):
            columns_by_end.setdefault(end, []).append(column)
    if not columns_by_end:
        return ColumnChoice(None, None, heading, is_ambiguous=True)
    end = max(columns_by_end)
    current = _select_longest(columns_by_end[end])
    year_ago = [day for day in columns_by_end if (day.year + 1, day.month) == (end.year, end.month)]
    prior_ends, is_ambiguous = year_ago, False
    if is_balance:
        year_ends = [date(end.year - 1, 12, 31), date(end.year, 1, 1)]
        prior_ends = [day for day in year_ends if day in columns_by_end and day != end]
        if not prior_ends and len(columns_by_end) == 2 and (end - min(columns_by_end)).days <= 371:
            # The end of a financial year that is not the calendar year, or of the last quarter.
            prior_ends = [min(columns_by_end)]
            is_ambiguous = (end - prior_ends[0]).days < 150
        prior_ends = prior_ends or year_ago
    prior = _select_longest(columns_by_end[prior_ends[0]]) if prior_ends else []
    if not is_balance:
        months = current[0].header.period.months
        prior = [column for column in prior if column.header.period.months == months]
    return _create_choice(
        current, prior, _complete_period(current[0], columns, heading), is_ambiguous
    )


def _complete_period(column: Column, columns: list[Column], heading: Period) -> Period:
    """Bare years take the heading's month, unless its date is of another year or kind."""
    has_months = any(other.header.period.month for other in columns)
    latest_year = max(other.header.period.year or 0 for other in columns)
    if has_months or heading.year not in (None, latest_year) or "年度" in column.header.text:
        heading = Period(months=heading.months)
    return column.header.period.complete(heading)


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
