"""The unit and the currency that a heading or a label states. All text is folded."""

import re

from diligo.parsing.numbers import CURRENCY_NAMES, MULTIPLIER_EXPONENTS

CURRENCY_WORDS = "人民币|美元|港元|港币|欧元|日元|rmb|cny"
MULTIPLIER = "[十百千万亿]"
CHINESE_UNIT_PATTERNS = tuple(
    re.compile(pattern)
    for pattern in (
        rf"(?<!编制)(?<!填报)(?<!编报)单位[:;为均是]*(?:{CURRENCY_WORDS})?[:(]?"
        rf"(?:({MULTIPLIER}*)[美港欧日]?元(?!/)|({MULTIPLIER}+)(?:$|[),。]))",
        rf"(?:^|[(/,_]|{CURRENCY_WORDS})({MULTIPLIER}*)[美港欧日]?元(?:人民币)?(?:$|[),]|列示)",
        rf"\(({MULTIPLIER}+)\)",
        rf"以(?:{CURRENCY_WORDS})?({MULTIPLIER}*)[美港欧日]?元为(?:金额|计量)?单位",
    )
)
ENGLISH_UNIT_PATTERN = re.compile(
    r"(?:\bin |\(|rmb ?|usd ?|\$ ?)(?:(?:rmb|usd|us\$|\$|inr|₹) ?)?"
    r"(thousand|million|billion|crore|lakh|['’]000)|^(?:unit ?: ?|in )(?:rmb )?(yuan|rmb|cny|usd)$"
)
ENGLISH_EXPONENTS = {"thousand": 3, "'000": 3, "’000": 3, "lakh": 5, "million": 6, "crore": 7}
ENGLISH_EXPONENTS |= {"billion": 9}
EXPONENTS = MULTIPLIER_EXPONENTS | {"十": 1}
CURRENCIES_BY_NAME = {
    name.lower(): code for code, names in CURRENCY_NAMES.items() for name in (code, *names)
} | {"₹": "INR", "inr": "INR", "crore": "INR", "crores": "INR", "lakhs": "INR", "yuan": "CNY"}
CURRENCY_PATTERN = re.compile(
    r"(?<![a-z])(?:{})(?![a-z])".format(
        "|".join(map(re.escape, sorted(CURRENCIES_BY_NAME, key=len, reverse=True)))
    )
)
PREPARER_PATTERN = re.compile(r"(?:编制|填报|编报)单位:?\S*|\S*公司\S*")


def find_unit(text: str) -> int | None:
    """Return the multiplier that text states, such as 10000 for 单位:万元."""
    if match := ENGLISH_UNIT_PATTERN.search(text):
        return int(10 ** ENGLISH_EXPONENTS.get(match[1], 0))
    unspaced_text = text.replace(" ", "")
    for pattern in CHINESE_UNIT_PATTERNS:
        match = pattern.search(unspaced_text)
        # 美元 alone names a currency, whose multiplier may stand elsewhere.
        if match and (any(match.groups()) or not re.fullmatch(r"\W*[美港欧日]元\W*", match[0])):
            characters = "".join(filter(None, match.groups()))
            return int(10 ** sum(EXPONENTS[character] for character in characters))
    return None


def find_currency(text: str) -> str | None:
    match = CURRENCY_PATTERN.search(PREPARER_PATTERN.sub("", text))
    return CURRENCIES_BY_NAME[match[0]] if match else None
