"""Splits normalized names and queries into index tokens."""

import re

from diligo.companies.provinces import LABELS_BY_PROVINCE

# A token is a bigram. Normalized text has no punctuation, so a prefix cannot collide with it.
BRAND_PREFIX = "^"
ALIAS_PREFIX = "~"

# Nearly every name has these, so their postings would select nothing.
STOP_BIGRAMS = frozenset(["有限", "限责", "责任", "任公", "公司", "限公"])

# Cities that names commonly start with, without 市.
CITY_PATTERN = (
    "深圳|广州|东莞|佛山|珠海|中山|惠州|汕头|杭州|宁波|温州|绍兴|嘉兴|台州|金华|湖州|义乌|南京|"
    "苏州|无锡|常州|南通|徐州|扬州|昆山|济南|青岛|烟台|潍坊|淄博|临沂|福州|厦门|泉州|合肥|芜湖|"
    "南昌|武汉|长沙|郑州|洛阳|石家庄|唐山|保定|太原|沈阳|大连|长春|哈尔滨|呼和浩特|包头|成都|"
    "绵阳|贵阳|昆明|南宁|柳州|桂林|海口|三亚|西安|兰州|西宁|银川|乌鲁木齐|拉萨"
)
REGION_PATTERN = re.compile(
    rf"(?:(?:{'|'.join(LABELS_BY_PROVINCE)})(?:省|市|(?:壮族|回族|维吾尔)?自治区)?)?"
    rf"(?:(?:{CITY_PATTERN})市?|\w{{2,3}}?(?<![超门都城])市(?!场|政))?"
    r"(?:\w{1,3}?县)?"
)


def get_core_name(normalized_name: str) -> str:
    """Return normalized_name without its leading province, city and county."""
    return REGION_PATTERN.sub("", normalized_name, count=1)


def get_bigrams(words: list[str], prefix: str = "") -> set[str]:
    bigrams = {word[index : index + 2] for word in words for index in range(len(word) - 1)}
    return {prefix + bigram for bigram in bigrams - STOP_BIGRAMS}


def get_brand_token(text: str) -> str:
    return BRAND_PREFIX + text[:2]
