"""Joins amounts that a narrow cell wraps onto a second line."""

import re

from diligo.statements.recognition.layout_lines import Line, get_center_y
from diligo.statements.recognition.layout_text import is_dash, is_number
from diligo.statements.recognition.tables import Word

# Multiples of the text height.
MAX_LINE_PITCH = 1.8
MAX_EDGE_OFFSET = 0.5

COMPLETE_AMOUNT_PATTERN = re.compile(r"-?\d{1,3}(?:,\d{3})+(?:\.\d\d)?")
AMOUNT_HEAD_PATTERN = re.compile(r"-|-?\d{1,3}(?:,\d{3})*(?:,\d{0,3}|,\d{3}\.\d?)")


def join_wrapped_amounts(lines: list[Line]) -> list[Line]:
    lines = [list(line) for line in lines]
    for index, line in enumerate(lines):
        for head in [word for word in line if AMOUNT_HEAD_PATTERN.fullmatch(word.text)]:
            # A vertically centred label is a line of its own between the two parts.
            for next_line in lines[index + 1 : index + 3]:
                tail = next((word for word in next_line if _is_continuation(head, word)), None)
                if tail is None:
                    continue
                # A dash is a nil amount, not a sign, when each line has a label of its own.
                if head.text == "-" and _has_label(line) and _has_label(next_line):
                    continue
                line.remove(head)
                next_line.remove(tail)
                widest = max(head, tail, key=lambda word: word.right - word.left)
                target_line = line if _has_label(line) else lines[index + 1]
                target_line.append(
                    widest._replace(
                        text=head.text + tail.text, confidence=min(head.confidence, tail.confidence)
                    )
                )
                target_line.sort(key=lambda word: word.left)
                break
    return [line for line in lines if line]


def _is_continuation(head: Word, tail: Word) -> bool:
    text_height = head.bottom - head.top
    return (
        abs(head.right - tail.right) <= MAX_EDGE_OFFSET * text_height
        and get_center_y(tail) - get_center_y(head) <= MAX_LINE_PITCH * text_height
        and COMPLETE_AMOUNT_PATTERN.fullmatch(head.text + tail.text) is not None
    )


def _has_label(line: Line) -> bool:
    return any(not is_number(word.text) and not is_dash(word.text) for word in line)
