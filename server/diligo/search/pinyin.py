"""Reads normalized names as toneless pinyin, choosing a polyphone's reading by its phrase."""

import re
from functools import cache, lru_cache

from pypinyin import lazy_pinyin, load_phrases_dict, load_single_dict
from pypinyin.constants import PHRASES_DICT

# Readings in company names that differ from pypinyin's, which are those of running text.
CHARACTER_READINGS = {"长": "chang", "厦": "xia", "晟": "sheng", "藏": "zang", "朝": "chao"}
PHRASE_READINGS = {
    "支行": "zhi hang",
    "分行": "fen hang",
    "商行": "shang hang",
    "典当行": "dian dang hang",
    "乐清": "yue qing",
    "六安": "lu an",
    "朝阳": "chao yang",
    "调味": "tiao wei",
    "冷藏": "leng cang",
}
# As the last word of a name, 行 is a shop: 琴行, 车行, 茶行.
SHOP_PATTERN = re.compile(r"(?<![旅出同前运发执飞步])行(?=$|有限|股份)")


def get_syllables(text: str) -> list[str]:
    """Return one item a character: its syllable, itself if it is ASCII, or else ''."""
    phrase_bigrams = _load_phrase_bigrams()
    syllables: list[str] = []
    start = 0
    # No phrase spans a cut, so the short pieces read as they do in text, and are cached.
    for end in range(1, len(text) + 1):
        if text[end - 1 : end + 1] not in phrase_bigrams:
            syllables += _read_piece(text[start:end])
            start = end
    if shop := SHOP_PATTERN.search(text):
        syllables[shop.start()] = "hang"
    return syllables


def get_initials(syllables: list[str]) -> list[str]:
    return [syllable[:1] for syllable in syllables]


@lru_cache(maxsize=65536)
def _read_piece(piece: str) -> tuple[str, ...]:
    syllables = lazy_pinyin(piece, errors=list)
    return tuple(syllable if syllable.isascii() else "" for syllable in syllables)


@cache
def _load_phrase_bigrams() -> frozenset[str]:
    """Register this module's readings, and return the bigrams inside pypinyin's phrases."""
    load_single_dict({ord(character): value for character, value in CHARACTER_READINGS.items()})
    load_phrases_dict(
        {
            phrase: [[syllable] for syllable in reading.split()]
            for phrase, reading in PHRASE_READINGS.items()
        }
    )
    return frozenset(
        phrase[index : index + 2] for phrase in PHRASES_DICT for index in range(len(phrase) - 1)
    )
