"""Reads normalized names as toneless pinyin, choosing a polyphone's reading by its phrase."""

import re
from functools import cache, lru_cache
from itertools import product
from threading import Lock

from pypinyin import lazy_pinyin, load_phrases_dict, load_single_dict
from pypinyin.constants import PHRASES_DICT

from diligo.search.regions import REGION_NAMES, REGION_SUFFIXES, get_core_name

# Readings in company names that differ from pypinyin's, which are those of running text.
CHARACTER_READINGS = {"长": "chang", "厦": "xia", "晟": "sheng", "藏": "zang", "朝": "chao"}
# The other reading that people type for those characters.
OTHER_READINGS = {"长": "zhang", "厦": "sha", "晟": "cheng", "藏": "cang", "朝": "zhao"}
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

# Loading changes pypinyin's global dictionaries, and @cache lets two first calls overlap.
_loading_lock = Lock()


def get_syllables(text: str) -> list[str]:
    """Return one item a character: its syllable, itself if it is ASCII, or else ''."""
    with _loading_lock:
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


def insert_region_suffixes(text: str, *, is_initials: bool) -> set[tuple[str, int]]:
    """Return text with the 省 or 市 that a typist leaves out, and that suffix's index in a name.

    shenzhenchengchuan gives shenzhenshichengchuan and 2.
    """
    suffixes = get_syllables(REGION_SUFFIXES)
    return {
        (text[:length] + suffix + text[length:], character_count)
        for length in range(len(text))
        if (character_count := _get_region_lengths(is_initials).get(text[:length]))
        for suffix in (get_initials(suffixes) if is_initials else suffixes)
    }


def replace_other_readings(text: str, *, is_initials: bool) -> list[tuple[str, str]]:
    """Return text with one other reading replaced by the indexed one, and that character.

    dingcheng gives dingsheng and 晟.
    """
    length = 1 if is_initials else None
    return [
        (text[: match.start()] + CHARACTER_READINGS[item][:length] + text[match.end() :], item)
        for item, reading in OTHER_READINGS.items()
        for match in re.finditer(reading[:length], text)
    ]


def find_spelled_text(text: str, name: str) -> str:
    """Return the part of name whose pinyin or initials start with text."""
    for is_initials in (False, True):
        syllables = get_initials(get_syllables(name)) if is_initials else get_syllables(name)
        variants = sorted(insert_region_suffixes(text, is_initials=is_initials))
        starts = (len(name) - len(get_core_name(name)), 0)
        other_readings = replace_other_readings(text, is_initials=is_initials)
        candidates = [
            *product([text], starts),
            *((variant, 0) for variant, _ in variants),
            *product((reading for reading, item in other_readings if item in name), starts),
        ]
        for prefix, start in candidates:
            for end in range(start + 1, len(name) + 1):
                if "".join(syllables[start:end]).startswith(prefix):
                    return name[start:end]
    return ""


@cache
def _get_region_lengths(is_initials: bool) -> dict[str, int]:
    """Return each region's number of characters, by its pinyin or its initials."""
    readings = map(get_syllables, REGION_NAMES)
    return {
        "".join(get_initials(syllables) if is_initials else syllables): len(syllables)
        for syllables in readings
    }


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
