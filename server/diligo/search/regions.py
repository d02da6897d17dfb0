"""Separates a name's leading region from the rest, which starts with the brand."""

import re
from pathlib import Path

import yaml

from diligo.companies.provinces import LABELS_BY_PROVINCE

_PLACES = yaml.load(Path(__file__).with_suffix(".yaml").read_bytes(), yaml.CSafeLoader)
CITIES: list[str] = _PLACES["cities"].split()
LEADING_CITIES: list[str] = _PLACES["leading_cities"].split()
REGION_NAMES = (*LABELS_BY_PROVINCE, *CITIES, *LEADING_CITIES)
REGION_SUFFIXES = "省市"

_CITY_PATTERN = f"{'|'.join(CITIES)}|^(?:{'|'.join(LEADING_CITIES)})"
REGION_PATTERN = re.compile(
    rf"(?:(?:{'|'.join(LABELS_BY_PROVINCE)})(?:省|市|(?:壮族|回族|维吾尔)?自治区)?)?"
    rf"(?:(?:{_CITY_PATTERN})(?:市(?!场|政)|地区|新?区(?!块|域)|[县州]|(?<=[勒善])盟)?"
    r"|\w{2,3}?(?:(?<![超门都城])市(?!场|政)|地区))?"
    r"(?:\w{2,8}?自治[县州旗]|\w{1,4}?县|\w{2,4}?(?<![社小景园片库矿灌])区(?!块|域)"
    r"|(?:经济|高新)技术(?:产业)?开发区|\w{2,6}?(?<=[前后中左右特尔克汉审洛沁曼林锦善])旗(?![舰袍帜下]))?"
)


def get_core_name(normalized_name: str) -> str:
    """Return normalized_name without its leading province, city and county or district."""
    return REGION_PATTERN.sub("", normalized_name, count=1)
