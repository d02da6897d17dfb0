"""Whole numbers in Chinese numerals, as business licences write capital: 壹仟伍佰万."""

import re

DIGITS = {
    character: value
    for characters in ("〇一二三四五六七八九", "零壹贰叁肆伍陆柒捌玖")
    for value, character in enumerate(characters)
} | {"两": 2}
MULTIPLIERS = {"亿": 10**8, "万": 10**4, "千": 1000, "百": 100, "十": 10}
FORMAL_MULTIPLIERS = str.maketrans("億萬仟佰拾〇", "亿万千百十零")
NUMERAL_PATTERN = re.compile(f"[{''.join(DIGITS)}十拾][{''.join(DIGITS)}亿万千百十億萬仟佰拾]*")


def convert_numerals(text: str) -> str:
    """Return text with its first Chinese number in digits. Raise ValueError if it is malformed."""
    return NUMERAL_PATTERN.sub(
        lambda match: str(_parse_numeral(match[0].translate(FORMAL_MULTIPLIERS))), text, count=1
    )


def _parse_numeral(text: str) -> int:
    for character, multiplier in MULTIPLIERS.items():
        head, separator, tail = text.partition(character)
        if not separator:
            continue
        # In speech 一万五 is 15,000, so a last digit needs 零 or 十 before it.
        if character in tail or (len(tail) == 1 and tail in DIGITS and multiplier > 10):
            raise ValueError(f"{text!r} is ambiguous")
        factor = _parse_numeral(head.removeprefix("零") or ("一" if multiplier == 10 else ""))
        return factor * multiplier + (_parse_numeral(tail) if tail else 0)
    digit = text.removeprefix("零") or text
    if digit not in DIGITS:
        raise ValueError(f"{text!r} is not a digit")
    return DIGITS[digit]
