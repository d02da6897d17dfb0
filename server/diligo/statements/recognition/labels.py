"""From a printed label to the accounts that it may name."""

import re
from collections import defaultdict
from functools import lru_cache
from typing import Literal, NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from diligo.statements.recognition.accounts import ALL_ACCOUNTS
from diligo.statements.recognition.cells import fold_text

PREFIX_PATTERN = re.compile(
    r"^(?:[\W_]*(?:[一二三四五六七八九十]+[、.,\s]|\d+[、.)\s]?|[ivx]+\.|其中|[加减][:;\s]|less:|add:))+"
)
BRACKETS_PATTERN = re.compile(r"\([^()]*\)|\[[^\[\]]*\]")
# An unclosed bracket, a note reference or a line number.
SUFFIX_PATTERN = re.compile(r"\([^()]*$|(?:附?注|[一二三四五六七八九十]+[、.])?[\d\s]+$")
# In brackets or not, these make a label another measure than the account.
QUALIFIER_PATTERN = re.compile(r"%|率|同比|增长|扣除|扣非|原值|/股|\([^)]*(?:归|母公司)|per share")
# One such character separates two accounts, so an inexact match must preserve them all.
DISTINCTIVE_CHARACTERS = frozenset("非总外预付收长短净他债税入出")
MIN_INEXACT_LENGTH = 4
FALLBACK_RANK = 100
INEXACT_RANK = 50


class LabelMatch(NamedTuple):
    code: str
    # Of two rows for one account, the lower rank wins.
    rank: int
    reason: Literal["fallback_label", "inexact_label"] | None = None


@lru_cache(maxsize=1 << 13)
def normalize_label(text: str) -> str:
    label = fold_text(text).replace("(合计)", "合计").replace("帐", "账")
    label = BRACKETS_PATTERN.sub("", BRACKETS_PATTERN.sub("", label))
    return re.sub(r"[\W_]+", "", SUFFIX_PATTERN.sub("", PREFIX_PATTERN.sub("", label)))


def _index_labels() -> dict[str, list[LabelMatch]]:
    matches = defaultdict(list)
    for code, account in ALL_ACCOUNTS.items():
        for rank, variant in enumerate(account.variants):
            matches[normalize_label(variant)].append(LabelMatch(code, rank))
        for rank, fallback in enumerate(account.fallbacks, start=FALLBACK_RANK):
            matches[normalize_label(fallback)].append(LabelMatch(code, rank, "fallback_label"))
    return dict(matches)


MATCHES_BY_LABEL = _index_labels()


@lru_cache(maxsize=1 << 13)
def match_label(text: str) -> tuple[LabelMatch, ...]:
    if QUALIFIER_PATTERN.search(fold_text(text)):
        return ()
    return tuple(MATCHES_BY_LABEL.get(normalize_label(text), ()))


def match_misread_label(text: str) -> tuple[LabelMatch, ...]:
    """Match a label in which OCR changed, dropped or added one character, or two in a long one."""
    label = normalize_label(text)
    if len(label) < MIN_INEXACT_LENGTH or QUALIFIER_PATTERN.search(fold_text(text)):
        return ()
    candidates = [
        (distance, variant)
        for variant, distance, _ in process.extract(
            label,
            list(MATCHES_BY_LABEL),
            scorer=Levenshtein.distance,
            score_cutoff=1 if len(label) < 12 else 2,
        )
        if DISTINCTIVE_CHARACTERS.isdisjoint(set(label) ^ set(variant))
    ]
    nearest = [
        MATCHES_BY_LABEL[variant]
        for distance, variant in candidates
        if distance == candidates[0][0]
    ]
    if len({matches[0].code for matches in nearest}) != 1:
        return ()
    return mark_inexact(tuple(nearest[0]))


def mark_inexact(matches: tuple[LabelMatch, ...]) -> tuple[LabelMatch, ...]:
    return tuple(
        LabelMatch(match.code, match.rank + INEXACT_RANK, match.reason or "inexact_label")
        for match in matches
    )
