"""Marks normalized query words in a value's registered spelling."""

import re
from functools import lru_cache
from itertools import groupby

from diligo.companies.normalization import normalize_text
from diligo.search.schemas import TextSegment

_normalize_character = lru_cache(maxsize=8192)(normalize_text)


def highlight_words(value: str, words: list[str]) -> list[TextSegment]:
    """Split value into segments. Punctuation inside a match belongs to the match."""
    pieces = [_normalize_character(character) for character in value]
    value_indexes = [index for index, piece in enumerate(pieces) for _ in piece]
    normalized_value = normalize_text(value)
    if len(normalized_value) != len(value_indexes):
        # Normalization combined characters, so only the per-character form maps back to value.
        normalized_value = "".join(pieces)

    phrase = "".join(words)
    matched_indexes: set[int] = set()
    for word in filter(None, [phrase] if phrase in normalized_value else words):
        for match in re.finditer(re.escape(word), normalized_value):
            start, end = value_indexes[match.start()], value_indexes[match.end() - 1]
            matched_indexes.update(range(start, end + 1))
    return [
        TextSegment(text="".join(value[index] for index in indexes), is_match=is_match)
        for is_match, indexes in groupby(range(len(value)), matched_indexes.__contains__)
    ]
