"""Splits a recognised line into cells' texts and repairs the punctuation of amounts."""

import re
import unicodedata
from itertools import pairwise
from statistics import fmean, mode
from typing import NamedTuple

from diligo.statements.recognition.tables import Word

# A repaired or malformed amount is uncertain, so the user has to confirm it.
UNCERTAIN_CONFIDENCE = 0.6
# Distances between character centres, in text heights.
CELL_GAP = 1.6
HALF_CHARACTER_WIDTH = 0.3

# Each alternative ends where a rule, but little or no white space, separates two cells.
CELL_END_PATTERN = re.compile(
    r"""
    \d,\d{3}\.\d\d (?=[-(]?\d{1,3}(,\d{3})+\.\d\d)                     # amount, amount
    | \d(,\d{3}|\.\d\d)\)? (?![万亿千百元年月日]) (?=[\u4e00-\u9fff])   # amount, label
    | [\u4e00-\u9fff）：a-z] (?=[-(]?\d{1,3}(,\d{3})+(\.\d\d)?\)?$)     # label, amount
    | [\u4e00-\u9fff]{2}[）)]? (?<!附[注註]) (?=\d{1,3}$)               # label, line number
    """,
    re.VERBOSE,
)
AMOUNT_PATTERN = re.compile(r"[$¥]?(?P<prefix>[-(S]*)(?P<number>\d[\d,.]*\d|\d)(?P<suffix>[),.]*)")
WELL_FORMED_NUMBER_PATTERN = re.compile(
    r"(0|[1-9]\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d\d)+,\d{3})(\.\d+)?"
)
GROUPED_NUMBER_PATTERN = re.compile(r"([1-9]\d{0,2}(?:[,.]+\d{3})+)(?:[,.]+(\d\d))?")
DECIMALS_OF_GROUPED_AMOUNT_PATTERN = re.compile(r"[-(]?[\d,]+,\d{3}\.?(\d*)\)?")
HOMOGLYPHS = str.maketrans("—–−一~‐Oo。", "------00.")
RULE_CHARACTERS = "|丨｜"
SEPARATORS = ",.，。"


class Character(NamedTuple):
    text: str
    # The character's centre, as a fraction of the box's width.
    position: float
    confidence: float
    follows_space: bool = False


def split_into_words(characters: list[Character], box: Word) -> list[Word]:
    """Return one word per cell that box covers. The text of box is ignored."""
    characters = [character for character in characters if character.text not in RULE_CHARACTERS]
    if not characters:
        return []
    width, height = box.right - box.left, box.bottom - box.top
    margin = HALF_CHARACTER_WIDTH * height
    boundaries = [0, *_find_cell_starts(characters, width / height), len(characters)]
    words = []
    for start, end in pairwise(boundaries):
        cell = characters[start:end]
        text = "".join(" " * character.follows_space + character.text for character in cell).strip()
        left = box.left + cell[0].position * width - margin
        right = box.left + cell[-1].position * width + margin
        words.append(Word(text, left, box.top, right, box.bottom, _get_confidence(text, cell)))
    return words


def repair_amounts(words: list[Word]) -> list[Word]:
    """Normalise the signs and separators of a page's amounts, and mark the uncertain ones."""
    words = [_repair_amount(word) for word in words]
    matches = [DECIMALS_OF_GROUPED_AMOUNT_PATTERN.fullmatch(word.text) for word in words]
    usual_decimal_count = mode([len(match[1]) for match in matches if match] or [0])
    # The recogniser can drop a final digit and still be confident of the others.
    return [
        _mark_as_uncertain(word) if match and len(match[1]) != usual_decimal_count else word
        for word, match in zip(words, matches, strict=True)
    ]


def _find_cell_starts(characters: list[Character], aspect_ratio: float) -> list[int]:
    text = "".join(character.text[0] for character in characters)
    starts = {match.end() for match in CELL_END_PATTERN.finditer(text)}
    for index, (previous, current) in enumerate(pairwise(characters), start=1):
        gap = (current.position - previous.position) * aspect_ratio
        separates_numbers = current.follows_space and re.fullmatch(
            r"[\d)][-(\d]", previous.text + current.text
        )
        if gap > (CELL_GAP / 2 if separates_numbers else CELL_GAP):
            starts.add(index)
    return sorted(starts)


def _get_confidence(text: str, characters: list[Character]) -> float:
    """A label survives one wrong character, whereas one wrong digit changes an amount."""
    if _match_amount(text) is None:
        return fmean(character.confidence for character in characters)
    # The grouping of the digits verifies the separators; see repair_amounts.
    return min(character.confidence for character in characters if character.text not in SEPARATORS)


def _repair_amount(word: Word) -> Word:
    match = _match_amount(word.text)
    if match is None:
        # "S" alone is a dollar sign.
        return word._replace(text="$") if word.text == "S" else word
    prefix, number, suffix = match.groups()
    if suffix and not prefix and number.isdigit() and len(number) < 3:
        # List numbering, such as "1." or "2)".
        return word
    is_uncertain = "S" in prefix or bool(re.search(r"\d \d", word.text))
    if grouped := GROUPED_NUMBER_PATTERN.fullmatch(number):
        integer, decimals = grouped.groups()
        repaired = re.sub(r"[,.]+", ",", integer) + (f".{decimals}" if decimals else "")
        is_uncertain |= repaired != number
        number = repaired
    if "(" in prefix or ")" in suffix:
        is_uncertain |= (prefix, suffix) != ("(", ")")
        text = f"({number})"
    else:
        is_uncertain |= bool(suffix)
        text = f"-{number}" if "-" in prefix else number
    word = word._replace(text=text)
    return (
        _mark_as_uncertain(word)
        if is_uncertain or not WELL_FORMED_NUMBER_PATTERN.fullmatch(number)
        else word
    )


def _match_amount(text: str) -> re.Match[str] | None:
    normalized = unicodedata.normalize("NFKC", text).translate(HOMOGLYPHS)
    return AMOUNT_PATTERN.fullmatch(normalized.replace(" ", ""))


def _mark_as_uncertain(word: Word) -> Word:
    return word._replace(confidence=min(word.confidence, UNCERTAIN_CONFIDENCE))
