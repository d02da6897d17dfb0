"""Classifies a party by its name and by the source's wording of its type."""

import re
from functools import lru_cache
from pathlib import Path
from typing import Literal

import yaml
from pypinyin import lazy_pinyin

from diligo.companies.normalization import normalize_text

# An organization is a company or fund that is not in the registry.
PartyKind = Literal["company", "person", "organization", "government", "nominee"]

WORDINGS = yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text(encoding="utf-8"))


def _join_wordings(key: str) -> str:
    return "|".join(map(re.escape, WORDINGS[key]))


NOMINEE_PATTERN = re.compile(_join_wordings("nominee_words"))
GOVERNMENT_SUFFIXES = tuple(WORDINGS["government_suffixes"])
NON_GOVERNMENT_PATTERN = re.compile(_join_wordings("non_government_words"))
ORGANIZATION_PATTERN = re.compile(_join_wordings("organization_words"))
ORGANIZATION_TYPE_PATTERN = re.compile(_join_wordings("organization_type_words"))
LATIN_ORGANIZATION_WORDS = frozenset(WORDINGS["latin_organization_words"])
LATIN_SURNAMES = frozenset(lazy_pinyin(list(WORDINGS["surnames"])))
HAN = "[\u3400-\u9fff\U00020000-\U0003ffff]"
PERSON_PATTERN = re.compile(
    f"{HAN}{{2,3}}|[{WORDINGS['surnames']}]{HAN}{{3}}"
    f"|({_join_wordings('compound_surnames')}){HAN}{{2}}"
)
TRANSLITERATED_PERSON_PATTERN = re.compile(f"{HAN}++([·•・.]{HAN}++)+")
TRAILING_PARENTHESIS_PATTERN = re.compile(r"(?<=.)[(（][^(（]*[)）]$")
LATIN_WORD_PATTERN = re.compile("[a-z]+")


def classify_company(name: str, normalized_name: str) -> PartyKind:
    """Return "company" unless the name is a nominee's or a government body's."""
    if NOMINEE_PATTERN.search(normalized_name):
        return "nominee"
    base_name = _get_base_name(name, normalized_name)
    if base_name.endswith(GOVERNMENT_SUFFIXES) and not NON_GOVERNMENT_PATTERN.search(base_name):
        return "government"
    return "company"


# The links of one party repeat its name.
@lru_cache(maxsize=256)
def classify_party(
    name: str, normalized_name: str, party_type: str | None = None, is_officer: bool = False
) -> PartyKind:
    """Return any kind but "company". An unrecognized holder is an organization, so untraced."""
    if (kind := classify_company(name, normalized_name)) != "company":
        return kind
    base_name = _get_base_name(name, normalized_name)
    declared_kind = _classify_type(party_type) if party_type else None
    # Sources also give the type 国家 to state-owned companies.
    if declared_kind == "government" and "公司" not in base_name:
        return "government"
    if declared_kind not in (None, "person") or _has_organization_word(normalized_name):
        return "organization"
    is_person = declared_kind == "person" or _is_personal_name(name, base_name, is_officer)
    return "person" if is_person else "organization"


def _get_base_name(name: str, normalized_name: str) -> str:
    """Return normalized_name without a trailing parenthesis."""
    if name.endswith((")", "）")):
        return normalize_text(TRAILING_PARENTHESIS_PATTERN.sub("", name))
    return normalized_name


def _has_organization_word(normalized_name: str) -> bool:
    """A given name can be such a word, as in 张国有."""
    is_full_name = len(normalized_name) == 3 and normalized_name[0] in WORDINGS["surnames"]
    return not is_full_name and ORGANIZATION_PATTERN.search(normalized_name) is not None


def _is_personal_name(name: str, base_name: str, is_officer: bool) -> bool:
    if PERSON_PATTERN.fullmatch(base_name) or TRANSLITERATED_PERSON_PATTERN.fullmatch(name):
        return True
    words = LATIN_WORD_PATTERN.findall(name.casefold().replace(".", ""))
    if not LATIN_ORGANIZATION_WORDS.isdisjoint(words):
        return False
    has_surname = 2 <= len(words) <= 4 and not LATIN_SURNAMES.isdisjoint((words[0], words[-1]))
    return is_officer or has_surname


@lru_cache(maxsize=256)
def _classify_type(party_type: str) -> PartyKind | None:
    wording = normalize_text(party_type)
    if wording in WORDINGS["person_types"]:
        return "person"
    if wording in WORDINGS["government_types"]:
        return "government"
    return "organization" if ORGANIZATION_TYPE_PATTERN.search(wording) else None
