"""Reads a block's rows as headings, column headers and labelled entries."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import pairwise

from diligo.statements.recognition.blocks import Row
from diligo.statements.recognition.cells import (
    PrintedAmount,
    compact_text,
    fold_text,
    is_label_text,
    read_amount,
)
from diligo.statements.recognition.headers import (
    FIELD_PATTERN,
    is_label_header,
    list_header_cells,
    normalize_date,
)
from diligo.statements.recognition.labels import (
    LabelMatch,
    mark_inexact,
    match_label,
    match_misread_label,
)
from diligo.statements.recognition.tables import ReaderKind
from diligo.statements.recognition.titles import parse_title
from diligo.statements.recognition.units import find_unit

# Rows that describe each column, wherever they stand.
ATTRIBUTE_PATTERN = re.compile(r"(?:金额|货币)?单位|币种|(?:报表|合并)?类型|currency|unit")
OTHER_DATE_PATTERN = re.compile(
    r"(?:公告|更新|披露|报送|申报|填表|填报|打印|制表|导出|审核|审计报告|批准|报出|成立|注册)(?:日|时间)"
)
# The name of such a date and its value.
OTHER_DATE_FIELD_PATTERN = re.compile(rf"{OTHER_DATE_PATTERN.pattern}期?[\d\s:./年月日-]*")
HEADER_SEPARATOR_PATTERN = re.compile(r"(?<![\d年月]) +|(?<=年) +(?=\d{4})")
PAGE_NUMBER_PATTERN = re.compile(r"-?\d{1,3}(?:-|/\d+)?")
# A line with such an ending is the first part of the next line's label.
OPEN_ENDING_PATTERN = re.compile(
    r"(?:[的非于和及或]|其他|母?公司|[持终][续止]经营|(?<![a-z])(?:and|of|to|other))$"
)


@dataclass(frozen=True)
class Entry:
    label: str
    matches: tuple[LabelMatch, ...]
    # By column index.
    amounts: dict[int, PrintedAmount]
    # The unit in the label or in a unit column.
    multiplier: int | None
    # The lowest OCR confidence of the row's cells.
    confidence: float


@dataclass
class Section:
    """The entries under one header."""

    headings: list[str] = field(default_factory=list)
    header_texts: dict[int, list[str]] = field(default_factory=lambda: defaultdict(list))
    entries: list[Entry] = field(default_factory=list)


def read_sections(rows: list[Row], reader: ReaderKind) -> Iterator[Section]:
    section = Section()
    # The lines since the last entry: the next table's headings, or the last one's footer.
    trailing_texts: list[str] = []
    labels = [_list_label_parts(row) for row in rows]
    amounts = [_read_amounts(row, reader) for row in rows]
    fragments = ["" if amounts[index] else " ".join(parts) for index, parts in enumerate(labels)]
    for index, row in enumerate(rows):
        texts = _read_texts(row)
        first_text = compact_text(next(iter(texts.values()), ""))
        is_footer = reader != "spreadsheet" and index == len(rows) - 1 and len(texts) == 1
        if not texts or (is_footer and PAGE_NUMBER_PATTERN.fullmatch(first_text)):
            continue
        if OTHER_DATE_PATTERN.match(first_text) and ":" not in first_text:
            continue
        if not section.entries and _has_fields(list(texts.values())):
            section.headings += _list_headings(list(texts.values()))
        elif ATTRIBUTE_PATTERN.fullmatch(first_text) and section.header_texts:
            _add_header_row(section, texts)
        elif _is_header_row(list(texts.values()), section):
            if section.entries:
                yield section
                section = Section(headings=[*section.headings, *trailing_texts])
                trailing_texts = []
            _add_header_row(section, texts)
            fragments[index] = ""
        elif amounts[index] and (labels[index] or section.header_texts or len(texts) > 1):
            if unit_lines := _list_unit_lines(trailing_texts):
                yield section
                section = Section([*section.headings, *unit_lines], section.header_texts)
            trailing_texts = []
            above = fragments[index - 1] if index else ""
            below = "".join(fragments[index + 1 : index + 2])
            label, matches = _match_entry(labels[index], above, below, reader)
            unit_texts = (label, *filter(is_label_text, texts.values()))
            multiplier = next(filter(None, map(find_unit, map(fold_text, unit_texts))), None)
            confidence = min(cell.confidence for cell in row if cell.text)
            entry = Entry(label, matches, amounts[index], multiplier, confidence)
            # A form number or an index row above the header is no entry.
            if matches or labels[index] or section.entries or section.header_texts:
                section.entries.append(entry)
        elif section.entries:
            trailing_texts += _list_headings(list(texts.values()))
        elif section.header_texts:
            _add_header_row(section, texts)
        else:
            section.headings += _list_headings(list(texts.values()))
    section.headings[:0] = _list_unit_lines(trailing_texts)
    yield section


def _read_texts(row: Row) -> dict[int, str]:
    """Return the cells that are not blank, by column index."""
    texts = {column: cell.text for column, cell in enumerate(row) if fold_text(cell.text)}
    first_text = next(iter(texts.values()), "")
    if len(texts) > 1 and is_label_header(first_text):
        return {column: normalize_date(text) for column, text in texts.items()}
    if len(texts) == 1 and compact_text(first_text).startswith("项目"):
        # Above a page break, no amounts show where the header's columns are.
        return dict(enumerate(HEADER_SEPARATOR_PATTERN.split(first_text)))
    return texts


def _has_fields(texts: list[str]) -> bool:
    """Return whether the row is a line of named fields, whose dates head no columns."""
    texts = [compact_text(text) for text in texts]
    return any(map(FIELD_PATTERN.search, texts)) or any(
        (OTHER_DATE_PATTERN.match(name) and value[:1].isdigit())
        or (name.endswith(("期间", "月份")) and len(value) <= 2 and value.isdigit())
        for name, value in pairwise(texts)
    )


def _list_unit_lines(texts: list[str]) -> list[str]:
    return [text for text in texts if "单位" in fold_text(text) and find_unit(fold_text(text))]


def _list_headings(texts: list[str]) -> list[str]:
    """Return the row's texts without the dates of filing, printing and other events."""
    if _is_mirrored(texts):
        texts = texts[::-1]
    dated_texts = [
        OTHER_DATE_FIELD_PATTERN.sub(" ", compact_text(text))
        if OTHER_DATE_PATTERN.search(compact_text(text))
        else text
        for previous_text, text in zip(["", *texts], texts, strict=False)
        if not (OTHER_DATE_PATTERN.search(previous_text) and not re.search(r"\d", previous_text))
    ]
    # A date or a unit may be spread over several cells.
    return [*dated_texts, " ".join(dated_texts)]


def _is_mirrored(texts: list[str]) -> bool:
    """Return whether the row has several fields, and each name follows its value."""
    indices = [index for index, text in enumerate(texts) if compact_text(text).endswith(":")]
    has_values = all(second - first > 1 for first, second in pairwise([-1, *indices]))
    return len(indices) > 1 and indices[-1] == len(texts) - 1 and has_values


def _add_header_row(section: Section, texts: dict[int, str]) -> None:
    for column, text in texts.items():
        section.header_texts[column].append(text)


def _is_header_row(texts: list[str], section: Section) -> bool:
    header_texts = list_header_cells(texts)
    if not header_texts or any(read_amount(text) for text in texts if text not in header_texts):
        return False
    if is_label_header(texts[0]) or is_label_header("".join(texts[:2])):
        return True
    # After an account's label, or further down, numbers such as 2020 and 2019 are amounts.
    is_numeric = any(map(read_amount, header_texts))
    if is_numeric and match_label(texts[0]):
        return False
    if is_numeric and section.entries and not parse_title(texts[0]):
        return False
    if section.entries:
        return len(header_texts) >= max(2, len(texts) / 2)
    return bool(section.header_texts) or len(header_texts) >= 2


def _list_label_parts(row: Row) -> list[str]:
    """Return the row's first run of text, which a line number may precede."""
    parts: list[str] = []
    for cell in row:
        if is_label_text(cell.text):
            parts.append(cell.text.strip())
        elif parts and fold_text(cell.text):
            break
    return parts


def _read_amounts(row: Row, reader: ReaderKind) -> dict[int, PrintedAmount]:
    amounts = {column: read_amount(cell.text, reader == "ocr") for column, cell in enumerate(row)}
    return {column: amount for column, amount in amounts.items() if amount}


def _match_entry(
    parts: list[str], above: str, below: str, reader: ReaderKind
) -> tuple[str, tuple[LabelMatch, ...]]:
    """above and below are the neighbouring lines without amounts, over which a label may wrap."""
    own = " ".join(parts)
    if reader == "spreadsheet":
        # A section's name may precede the label, and a unit or a remark may follow it.
        labels = [part for part in parts if not find_unit(fold_text(part)) or match_label(part)]
        return next(
            ((text, match_label(text)) for text in (own, *labels[-1:]) if match_label(text)),
            (own, ()),
        )
    is_continued = _has_open_ending(above)
    joined_labels = [(above, own, below), (above, own), (own, below)]
    for fragments in joined_labels if own else [(above, below)]:
        text = " ".join(fragments)
        # Every fragment must count: an unclosed bracket would hide the lines after it.
        is_complete = fold_text(text).count("(") == fold_text(text).count(")")
        starts_label = fragments[0] == above or not is_continued
        if all(fragments) and is_complete and starts_label and match_label(text):
            return text, match_label(text)
    if not own:
        # The label may be the line above, or a heading over an unlabelled subtotal.
        return f"{above} {below}".strip(), mark_inexact(match_label(above))
    label = f"{above} {own}" if is_continued else own
    return label, match_label(label) or (match_misread_label(label) if reader == "ocr" else ())


def _has_open_ending(fragment: str) -> bool:
    text = fold_text(fragment)
    # A page header ends in the company's name, and 其他 alone is a row of its own.
    is_whole = text.endswith(("有限公司", "责任公司")) or text in ("其他", "other")
    is_whole |= FIELD_PATTERN.search(text) is not None
    return OPEN_ENDING_PATTERN.search(text) is not None and not is_whole
