"""Repeats a header that spans several columns, such as 合并 or 母公司, above each of them."""

from collections.abc import Sequence

from diligo.statements.recognition.layout_columns import Column, find_column_index, is_data_line
from diligo.statements.recognition.layout_lines import Line, get_center_x
from diligo.statements.recognition.layout_text import is_reference_header, normalize_word
from diligo.statements.recognition.tables import Word

# How far a header may be from the centre of its span, as a share of the column pitch.
MAX_CENTER_OFFSET = 0.25


def expand_spanning_headers(lines: Sequence[Line], columns: Sequence[Column]) -> list[Line]:
    header_count = next((index for index, line in enumerate(lines) if is_data_line(line)), 0)
    expanded = list(lines)
    for index in range(header_count - 1):
        headers = _get_amount_headers(lines[index], columns)
        # The label column's header may be a line of its own between the two levels.
        lower_lines = lines[index + 1 : min(index + 3, header_count)]
        subheaders = max((_get_amount_headers(line, columns) for line in lower_lines), key=len)
        if 1 < len(headers) < len(subheaders) and (copies := _copy_to_spans(headers, subheaders)):
            expanded[index] = [word for word in lines[index] if word not in headers] + copies
    return expanded


def _get_amount_headers(line: Line, columns: Sequence[Column]) -> Line:
    return [
        word
        for word in line
        if not columns[find_column_index(word, columns)].is_label
        and not is_reference_header(word.text)
        and ":" not in normalize_word(word.text)
    ]


def _copy_to_spans(headers: Line, subheaders: Line) -> list[Word]:
    """Return no copies unless headers are centred over spans that cover all subheaders."""
    centers = [get_center_x(word) for word in subheaders]
    tolerance = MAX_CENTER_OFFSET * (centers[-1] - centers[0]) / (len(centers) - 1)
    copies: list[Word] = []
    for header in headers:
        start = len(copies)
        ends = [
            end
            for end in range(start, len(centers))
            if abs((centers[start] + centers[end]) / 2 - get_center_x(header)) < tolerance
        ]
        if not ends:
            return []
        copies += [
            header._replace(left=word.left, right=word.right)
            for word in subheaders[start : ends[0] + 1]
        ]
    return copies if len(copies) == len(subheaders) else []
