"""Groups positioned words into lines of phrases, each phrase being at most one cell."""

from collections.abc import Sequence
from itertools import pairwise
from statistics import median

from diligo.statements.recognition.layout_text import (
    is_dash,
    is_formatted_amount,
    is_note_reference,
    is_number,
    is_period_header,
)
from diligo.statements.recognition.tables import Word

Line = list[Word]

# Distances are multiples of the text height.
LINE_TOLERANCE = 0.45
SPACE_WIDTH = 0.45
DATE_GAP = 0.6
PHRASE_GAP = 0.8
# Up to 3.4 degrees in either direction, the smallest slopes first.
CANDIDATE_SLOPES = sorted((step / 500 for step in range(-30, 31)), key=abs)
CURRENCY_SIGNS = frozenset(["$", "¥", "￥", "£", "€", "₹", "US$", "HK$"])


def find_currency_sign(words: Sequence[Word]) -> str:
    """Return the sign that stands alone repeatedly, or "" if there is none or several."""
    signs = [word.text for word in words if word.text in CURRENCY_SIGNS]
    return signs[0] if len(signs) > 1 and len(set(signs)) == 1 else ""


def get_center_x(word: Word) -> float:
    return (word.left + word.right) / 2


def get_center_y(word: Word) -> float:
    return (word.top + word.bottom) / 2


def measure_text_height(words: Sequence[Word]) -> float:
    return median(word.bottom - word.top for word in words) or 1.0


def remove_skew(words: Sequence[Word]) -> list[Word]:
    """Rotates words by the slope that puts the most word centres on shared lines."""
    tolerance = measure_text_height(words) / 2

    def score_alignment(slope: float) -> float:
        offsets = sorted(get_center_y(word) - slope * get_center_x(word) for word in words)
        return sum(max(0.0, tolerance - (lower - upper)) ** 2 for upper, lower in pairwise(offsets))

    slope = max(CANDIDATE_SLOPES, key=score_alignment)
    rotated = []
    for word in words:
        shift_x, shift_y = slope * get_center_y(word), -slope * get_center_x(word)
        rotated.append(
            word._replace(
                left=word.left + shift_x,
                right=word.right + shift_x,
                top=word.top + shift_y,
                bottom=word.bottom + shift_y,
            )
        )
    return rotated


def group_lines(words: Sequence[Word]) -> list[Line]:
    """Return the lines from top to bottom, each with its phrases from left to right."""
    text_height = measure_text_height(words)
    lines: list[Line] = []
    center_sum = 0.0
    for word in sorted(words, key=get_center_y):
        center = get_center_y(word)
        if lines and center - center_sum / len(lines[-1]) <= LINE_TOLERANCE * text_height:
            lines[-1].append(word)
            center_sum += center
        else:
            lines.append([word])
            center_sum = center
    return [phrases for line in lines if (phrases := _join_phrases(line, text_height))]


def _join_phrases(line: Line, text_height: float) -> Line:
    phrases: Line = []
    previous: Word | None = None
    for word in sorted(line, key=lambda word: word.left):
        if word.text in CURRENCY_SIGNS or (previous and _is_overprint(previous, word)):
            continue
        previous = word
        if phrases and _is_same_phrase(phrases[-1], word, text_height):
            phrases[-1] = join_words(phrases[-1], word)
        else:
            phrases.append(word)
    return phrases


def _is_overprint(first: Word, second: Word) -> bool:
    """Some PDF writers simulate bold type by drawing the text again, slightly shifted."""
    return first.text == second.text and second.left - first.left < (first.bottom - first.top) / 8


def _is_same_phrase(first: Word, second: Word, text_height: float) -> bool:
    gap = (second.left - first.right) / text_height
    if gap > PHRASE_GAP:
        return False
    if first.text in ("(", "（") or second.text in (")", "）"):
        return True
    if is_dash(first.text) or is_dash(second.text):
        # Only the columns tell a sign from the previous column's nil amount.
        return False
    if is_formatted_amount(first.text) or is_formatted_amount(second.text):
        return False
    if is_number(first.text) and is_number(second.text):
        return first.text.endswith(",")
    if is_number(first.text) or is_number(second.text) or is_note_reference(second.text):
        # A date has spaces around its numbers; a line number merely adjoins a label.
        joined = first.text + second.text
        if is_period_header(joined) or is_note_reference(joined):
            return gap < DATE_GAP
        return gap < SPACE_WIDTH and joined.isascii()
    return gap < SPACE_WIDTH or not (is_period_header(first.text) and is_period_header(second.text))


def join_words(first: Word, second: Word) -> Word:
    """Joins two words, with a space unless a Chinese character or a sign is at the joint."""
    has_space = (
        (first.text[-1] + second.text[0]).isascii()
        and first.text not in ("(", "-")
        and second.text != ")"
    )
    return Word(
        first.text + (" " if has_space else "") + second.text,
        min(first.left, second.left),
        min(first.top, second.top),
        max(first.right, second.right),
        max(first.bottom, second.bottom),
        min(first.confidence, second.confidence),
    )
