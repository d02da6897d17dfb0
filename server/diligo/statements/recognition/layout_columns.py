"""Finds the columns of a block of lines from the positions of its numbers."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from diligo.statements.recognition.layout_lines import Line, get_center_x, measure_text_height
from diligo.statements.recognition.layout_text import (
    is_amount,
    is_dash,
    is_formatted_amount,
    is_note_reference,
    is_number,
    is_period_header,
    is_reference_header,
)
from diligo.statements.recognition.tables import Word

# The share of a word's width, at each end, that may overlap the neighbouring column.
EDGE_SHARE = 0.15
MIN_SUBTOTAL_ROWS = 2


@dataclass(frozen=True)
class Column:
    left: float
    right: float
    is_label: bool = False
    # Amounts that are right-aligned leave the rest of their cell, to the left, blank.
    is_right_aligned: bool = False


def measure_overlap(word: Word, column: Column) -> float:
    """Return the shared width, or the distance as a negative number."""
    return min(word.right, column.right) - max(word.left, column.left)


def is_data_line(line: Line) -> bool:
    return any(is_amount(word.text) for word in line) and (
        len(line) > 1 or is_formatted_amount(line[0].text)
    )


def _is_value(word: Word) -> bool:
    return is_amount(word.text) or is_note_reference(word.text)


def _is_label(word: Word) -> bool:
    return not (_is_value(word) or is_number(word.text) or is_dash(word.text))


def cluster_words(words: Sequence[Word]) -> list[list[Word]]:
    """Groups words that overlap horizontally, from left to right."""

    def get_inner_span(word: Word) -> tuple[float, float]:
        margin = EDGE_SHARE * (word.right - word.left)
        return word.left + margin, word.right - margin

    clusters: list[list[Word]] = []
    cluster_right = float("-inf")
    for word in sorted(words, key=get_inner_span):
        left, right = get_inner_span(word)
        if left > cluster_right:
            clusters.append([])
        clusters[-1].append(word)
        cluster_right = max(cluster_right, right)
    return clusters


def find_value_columns(lines: Sequence[Line]) -> list[Column]:
    """Return the columns of amounts, notes and line numbers."""
    data_lines = [line for line in lines if is_data_line(line)]
    values = [word for line in data_lines for word in line if _is_value(word)]
    labels = [word for line in data_lines for word in line if _is_label(word)]
    columns = []
    for cluster in _merge_aligned_clusters(cluster_words(values)):
        column = _build_value_column(cluster)
        center = (column.left + column.right) / 2
        crossing_count = sum(label.left < center < label.right for label in labels)
        # Numbering and footnote marks lie among the labels.
        if crossing_count <= len(cluster) or any(
            is_formatted_amount(word.text) for word in cluster
        ):
            columns.append(column)
    return columns


def _merge_aligned_clusters(clusters: list[list[Word]]) -> list[list[Word]]:
    """Merges a cluster of short numbers into the wider cluster whose edge contains it."""
    merged: list[list[Word]] = []
    for cluster in clusters:
        if merged:
            previous, current = _build_value_column(merged[-1]), _build_value_column(cluster)
            narrower_width = min(previous.right - previous.left, current.right - current.left)
            if previous.right - current.left > narrower_width / 2:
                merged[-1] = merged[-1] + cluster
                continue
        merged.append(cluster)
    return merged


def _build_value_column(words: Sequence[Word]) -> Column:
    def measure_spread(edges: list[float]) -> float:
        middle = median(edges)
        return sum(abs(edge - middle) for edge in edges) / len(edges)

    lefts, rights = [word.left for word in words], [word.right for word in words]
    tolerance = measure_text_height(words) / 10
    # Amounts of equal width show no alignment; notes and line numbers have up to two digits.
    is_right_aligned = measure_spread(rights) + tolerance < measure_spread(lefts) and any(
        is_amount(word.text) and len(word.text) > 2 for word in words
    )
    return Column(min(lefts), max(rights), is_right_aligned=is_right_aligned)


def find_columns(lines: Sequence[Line]) -> list[Column]:
    """Return every column from left to right."""
    columns = find_value_columns(lines)
    if not columns:
        return _find_header_columns(lines)
    columns = _merge_subtotal_columns(lines, columns)
    columns = _sort_columns(columns + _find_label_columns(lines, columns))
    for line in lines:
        if not is_data_line(line):
            columns = _sort_columns(columns + _find_blank_columns(line, columns))
    return columns


def is_header_line(line: Line) -> bool:
    return sum(is_period_header(word.text) for word in line) > 1


def _find_header_columns(lines: Sequence[Line]) -> list[Column]:
    """Return the columns of a block without amounts, such as a header that ends a page."""
    header_lines = [line for line in lines if is_header_line(line)]
    if not header_lines:
        return [Column(0, 0, is_label=True)]
    headers = [
        word
        for word in header_lines[-1]
        if is_period_header(word.text) or is_reference_header(word.text)
    ]
    label_left = min(line[0].left for line in lines)
    return [
        Column(label_left, (label_left + headers[0].left) / 2, is_label=True),
        *(Column(word.left, word.right) for word in headers),
    ]


def _merge_subtotal_columns(lines: Sequence[Line], columns: list[Column]) -> list[Column]:
    """Merges an inner column of items with the outer column of subtotals under the same header."""
    amount_rows: dict[int, set[int]] = defaultdict(set)
    header_indexes = set()
    for row_index, line in enumerate(lines):
        for word in line:
            if is_formatted_amount(word.text):
                amount_rows[find_column_index(word, columns)].add(row_index)
            elif is_period_header(word.text) and word.right > columns[0].left:
                header_indexes.add(find_column_index(word, columns))
    merged = [columns[0]]
    for index, column in enumerate(columns[1:], start=1):
        inner_rows, outer_rows = amount_rows[index - 1], amount_rows[index]
        if (
            merged[-1] is columns[index - 1]
            and min(len(inner_rows), len(outer_rows)) >= MIN_SUBTOTAL_ROWS
            and inner_rows.isdisjoint(outer_rows)
            and len(header_indexes & {index - 1, index}) == 1
        ):
            merged[-1] = Column(merged[-1].left, column.right, False, column.is_right_aligned)
        else:
            merged.append(column)
    return merged


def _sort_columns(columns: list[Column]) -> list[Column]:
    return sorted(columns, key=lambda column: column.left)


def _find_label_columns(lines: Sequence[Line], value_columns: list[Column]) -> list[Column]:
    labels_by_gap: dict[int, list[Word]] = defaultdict(list)
    for line in filter(is_data_line, lines):
        for word in filter(_is_label, line):
            center = get_center_x(word)
            if not any(column.left <= center <= column.right for column in value_columns):
                labels_by_gap[sum(column.right < center for column in value_columns)].append(word)
    if 0 not in labels_by_gap:
        # Every label may wrap around its amounts, on lines of its own.
        labels_by_gap[0] = [line[0] for line in lines if line[0].right < value_columns[0].left]
    return [
        Column(min(word.left for word in words), median(word.right for word in words), True)
        for words in labels_by_gap.values()
        if words
    ]


def _find_blank_columns(line: Line, columns: list[Column]) -> list[Column]:
    """Return a column for each header in line that has no values below it."""
    periods = [word for word in line if is_period_header(word.text)]
    headers = [word for word in line if is_reference_header(word.text)]
    blank_headers = [word for word in headers if not _has_reference_column(word, columns)]
    if len(periods) > 1:
        periods_by_column: dict[int, list[Word]] = defaultdict(list)
        for word in periods:
            periods_by_column[find_column_index(word, columns)].append(word)
        for index, words in periods_by_column.items():
            column = columns[index]
            if not column.is_label:
                words.remove(_choose_header(words, column))
            blank_headers += words
    return [
        Column(word.left, word.right)
        for word in blank_headers
        if word.left > columns[0].left
        and all(measure_overlap(word, column) <= 0 for column in columns)
    ]


def _choose_header(headers: list[Word], column: Column) -> Word:
    preceding = [word for word in headers if word.left < column.right]
    if column.is_right_aligned and preceding:
        return preceding[-1]
    return max(headers, key=lambda word: measure_overlap(word, column))


def _has_reference_column(header: Word, columns: list[Column]) -> bool:
    text_height = header.bottom - header.top
    return any(
        not column.is_label
        and not column.is_right_aligned
        and measure_overlap(header, column) > -text_height
        for column in columns
    )


def find_column_index(word: Word, columns: Sequence[Column]) -> int:
    """Return the index of the column whose cell contains word."""
    indexes = range(len(columns))
    if _is_label(word):
        for index in indexes:
            column = columns[index]
            text_height = word.bottom - word.top
            if column.is_label and column.left - text_height <= word.left <= column.right:
                return index
    nearest = max(indexes, key=lambda index: measure_overlap(word, columns[index]))
    center = get_center_x(word)
    following = next((index for index in indexes if columns[index].right >= center), nearest)
    is_in_gap = measure_overlap(word, columns[nearest]) <= 0
    is_cell_content = is_period_header(word.text) or not _is_label(word)
    if is_in_gap and is_cell_content and columns[following].is_right_aligned:
        return following
    return nearest
