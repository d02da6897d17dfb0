"""Matches a normalized query to a name that does not contain it."""

import re
from collections import Counter

MIN_ABBREVIATION_LENGTH = 3
MAX_SUBSEQUENCE_LENGTH = 6
MIN_TYPO_LENGTH = 4
MIN_EXTRA_CHARACTER_LENGTH = 7
MAX_TYPO_LENGTH = 60


def split_abbreviation(text: str, name: str) -> list[str] | None:
    """Return text as the fewest fragments of name, as 阿里 and 网络, or None if it is not one.

    Fragments may be in any order, unless one is a single character, as in 中 and 石油.
    """
    if len(set(text)) < len(text) and Counter(text) - Counter(name):
        return None
    fragments = _split_in_any_order(text, name)
    if fragments is None and len(text) <= MAX_SUBSEQUENCE_LENGTH:
        return _split_in_order(text, name)
    return fragments


def score_abbreviation(text: str, name: str) -> int | None:
    """Lower is better. A single character is weak evidence, so it counts twice."""
    fragments = split_abbreviation(text, name)
    return sum(2 if len(fragment) == 1 else 1 for fragment in fragments) if fragments else None


def get_typo_patterns(text: str) -> list[str]:
    """Return text with each character in turn replaced by _ and, if text is long, left out."""
    if not MIN_TYPO_LENGTH <= len(text) <= MAX_TYPO_LENGTH:
        return []
    replacements = ["_", ""] if len(text) >= MIN_EXTRA_CHARACTER_LENGTH else ["_"]
    return [
        text[:index] + replacement + text[index + 1 :]
        for replacement in replacements
        for index in range(len(text))
    ]


def find_typo_fragments(text: str, name: str) -> list[str]:
    """Return the parts of text on each side of the character that differs from name."""
    for pattern in get_typo_patterns(text):
        if re.search(pattern.replace("_", "."), name):
            return [fragment for fragment in pattern.split("_") if fragment]
    return []


def _split_in_any_order(text: str, name: str) -> list[str] | None:
    # The best split of each prefix of text, by the prefix's length.
    splits: dict[int, list[str]] = {0: []}
    for start in range(len(text)):
        end = start + 2
        while start in splits and end <= len(text) and text[start:end] in name:
            if end not in splits or len(splits[start]) + 1 < len(splits[end]):
                splits[end] = [*splits[start], text[start:end]]
            end += 1
    return splits.get(len(text))


def _split_in_order(text: str, name: str) -> list[str] | None:
    if not text:
        return []
    for length in range(len(text), 0, -1):
        _, fragment, remainder = name.partition(text[:length])
        if fragment and (fragments := _split_in_order(text[length:], remainder)) is not None:
            return [fragment, *fragments]
    return None
