"""Pairs a section's amount columns with their headers."""

import re
from dataclasses import dataclass, replace

from diligo.statements.recognition.cells import PrintedAmount
from diligo.statements.recognition.headers import Header, parse_header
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
    """Return the columns whose amounts no header explains: a later period, or a shifted cell."""
    first_index = min(index for column in columns for index in column.indices)
    indices = {index for entry in section.entries for index in entry.amounts}
    headers = _parse_headers(section)
    indices = {index for index in indices if index > first_index and index not in headers}
    indices.update(headers.keys() & _list_amount_indices(section.entries, headers))
    return indices.difference(*(column.indices for column in columns))


def _parse_headers(section: Section) -> dict[int, Header]:
    """Repeat a merged cell that spans 合并 and 母公司, or two periods under one of those."""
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
    period = column.header.period.fill_missing_parts(headers[nearest].period)
    return replace(column, header=replace(column.header, period=period))
