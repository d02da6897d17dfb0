"""Turns positioned words into tables of cells by their coordinates, without using rules."""

from collections.abc import Iterator, Sequence
from functools import reduce
from itertools import pairwise

from diligo.statements.recognition.layout_columns import (
    Column,
    find_column_index,
    find_columns,
    find_value_columns,
    is_data_line,
    is_header_line,
    measure_overlap,
)
from diligo.statements.recognition.layout_headers import expand_spanning_headers
from diligo.statements.recognition.layout_lines import (
    PHRASE_GAP,
    Line,
    find_currency_sign,
    get_center_x,
    group_lines,
    join_words,
)
from diligo.statements.recognition.layout_text import (
    is_amount,
    is_dash,
    is_formatted_amount,
    is_number,
    is_statement_title,
)
from diligo.statements.recognition.layout_wrapping import join_wrapped_amounts
from diligo.statements.recognition.tables import Cell, CellTable, ReaderKind, Word


def lay_out_words(words: Sequence[Word], reader: ReaderKind, page_number: int) -> list[CellTable]:
    """Return a page's tables in reading order.

    A statement title or a change of columns starts a table. Statements side by side become
    separate tables, while the two sides of one balance sheet stay in one.
    """
    words = [word._replace(text=word.text.strip()) for word in words if word.text.strip()]
    if not words:
        return []
    sign = find_currency_sign(words)
    return [
        CellTable(_build_rows(block), reader, page_number=page_number, currency_sign=sign)
        for panel in _split_panels(words)
        for section in _split_at_titles(join_wrapped_amounts(panel))
        for block in _split_at_column_changes(section)
    ]


def _split_panels(words: Sequence[Word]) -> list[list[Line]]:
    """Return the lines of each vertical panel that has statement titles of its own."""
    lines = group_lines(words)
    titles = [word for line in lines for word in line if is_statement_title(word.text)]
    if len(titles) < 2:
        return [lines]
    for previous, column in pairwise(find_columns(lines)):
        boundary = (previous.right + column.left) / 2
        if (
            column.is_label
            and any(title.right < boundary for title in titles)
            and any(title.left > boundary for title in titles)
        ):
            left_words = [word for word in words if get_center_x(word) < boundary]
            right_words = [word for word in words if get_center_x(word) >= boundary]
            return [group_lines(left_words), *_split_panels(right_words)]
    return [lines]


def _split_at_titles(lines: list[Line]) -> Iterator[list[Line]]:
    start = 0
    has_data = False
    for index, line in enumerate(lines):
        if has_data and _is_title_line(line):
            yield lines[start:index]
            start, has_data = index, False
        has_data = has_data or is_data_line(line)
    yield lines[start:]


def _is_title_line(line: Line) -> bool:
    texts = [word.text for word in line]
    return not any(map(is_formatted_amount, texts)) and any(
        map(is_statement_title, [*texts, "".join(texts)])
    )


def _split_at_column_changes(lines: list[Line]) -> Iterator[list[Line]]:
    """Splits before the text that precedes amounts in other columns."""
    start = 0
    data_indexes = [index for index, line in enumerate(lines) if is_data_line(line)]
    for previous_index, index in pairwise(data_indexes):
        has_header = any(map(is_header_line, lines[previous_index + 1 : index]))
        if has_header or (
            index > previous_index + 1
            and _has_column_conflict(lines[index], find_value_columns(lines[start:index]))
        ):
            yield lines[start : previous_index + 1]
            start = previous_index + 1
    yield lines[start:]


def _has_column_conflict(line: Line, columns: list[Column]) -> bool:
    """Return whether an amount of line spans two columns, or two of its amounts share one."""
    matches = [
        [column for column in columns if measure_overlap(word, column) > word.bottom - word.top]
        for word in line
        if is_amount(word.text)
    ]
    matched_columns = [column for match in matches for column in match]
    return any(len(match) > 1 for match in matches) or (
        len(set(matched_columns)) < len(matched_columns)
    )


def _build_rows(lines: list[Line]) -> list[list[Cell]]:
    columns = find_columns(lines)
    rows = []
    for line in expand_spanning_headers(lines, columns):
        cell_words: list[list[Word]] = [[] for _ in columns]
        if len(line) > 1 and is_statement_title("".join(word.text for word in line)):
            # A letter-spaced title is one cell.
            line = [reduce(join_words, line)]
        for word in line:
            cell_words[find_column_index(word, columns)].append(word)
        rows.append([_build_cell(words) for words in cell_words])
    return rows


def _build_cell(words: list[Word]) -> Cell:
    if not words:
        return Cell("")
    if len(words) == 2 and _is_detached_sign(*words):
        words = [join_words(words[0]._replace(text="-"), words[1])]
    # Two values in one cell must not be parsed as one.
    has_only_values = all(is_number(word.text) or is_dash(word.text) for word in words)
    text = (" | " if has_only_values else " ").join(word.text for word in words)
    return Cell(text, min(word.confidence for word in words))


def _is_detached_sign(first: Word, second: Word) -> bool:
    is_close = second.left - first.right < PHRASE_GAP * (second.bottom - second.top)
    return is_close and is_dash(first.text) and is_number(second.text)
