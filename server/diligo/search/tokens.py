"""Splits normalized names and queries into index tokens."""

from collections.abc import Iterable

# A token is a bigram. Normalized text has no punctuation, so a prefix cannot collide with it.
BRAND_PREFIX = "^"
ALIAS_PREFIX = "~"

# Nearly every name has these, so their postings would select nothing.
STOP_BIGRAMS = frozenset(["有限", "限责", "责任", "任公", "公司", "限公"])

# A prime, and within a signed BIGINT.
SIGNATURE_BIT_COUNT = 61


def get_bigrams(words: Iterable[str], prefix: str = "") -> set[str]:
    bigrams = {word[index : index + 2] for word in words for index in range(len(word) - 1)}
    bigrams -= STOP_BIGRAMS
    return {prefix + bigram for bigram in bigrams} if prefix else bigrams


def get_brand_token(text: str) -> str:
    return BRAND_PREFIX + text[:2]


def compute_signature(text: str) -> int:
    """Return a Bloom filter of text's characters, with one bit for each."""
    return sum({1 << ord(character) % SIGNATURE_BIT_COUNT for character in text})
