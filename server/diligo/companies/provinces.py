"""Province-level divisions. The stored form is the short Chinese name, such as 浙江."""

from diligo.companies.normalization import normalize_text
from diligo.schemas import LocalizedText

# Keyed by the first two digits of the GB/T 2260 region code.
PROVINCES = {
    code: LocalizedText(zh=chinese_name, en=english_name)
    for code, chinese_name, english_name in [
        ("11", "北京", "Beijing"),
        ("12", "天津", "Tianjin"),
        ("13", "河北", "Hebei"),
        ("14", "山西", "Shanxi"),
        ("15", "内蒙古", "Inner Mongolia"),
        ("21", "辽宁", "Liaoning"),
        ("22", "吉林", "Jilin"),
        ("23", "黑龙江", "Heilongjiang"),
        ("31", "上海", "Shanghai"),
        ("32", "江苏", "Jiangsu"),
        ("33", "浙江", "Zhejiang"),
        ("34", "安徽", "Anhui"),
        ("35", "福建", "Fujian"),
        ("36", "江西", "Jiangxi"),
        ("37", "山东", "Shandong"),
        ("41", "河南", "Henan"),
        ("42", "湖北", "Hubei"),
        ("43", "湖南", "Hunan"),
        ("44", "广东", "Guangdong"),
        ("45", "广西", "Guangxi"),
        ("46", "海南", "Hainan"),
        ("50", "重庆", "Chongqing"),
        ("51", "四川", "Sichuan"),
        ("52", "贵州", "Guizhou"),
        ("53", "云南", "Yunnan"),
        ("54", "西藏", "Tibet"),
        ("61", "陕西", "Shaanxi"),
        ("62", "甘肃", "Gansu"),
        ("63", "青海", "Qinghai"),
        ("64", "宁夏", "Ningxia"),
        ("65", "新疆", "Xinjiang"),
        ("71", "台湾", "Taiwan"),
        ("81", "香港", "Hong Kong"),
        ("82", "澳门", "Macao"),
    ]
}
LABELS_BY_PROVINCE = {label.zh: label for label in PROVINCES.values()}
PROVINCES_BY_PREFIX = {
    normalize_text(name): label.zh for label in PROVINCES.values() for name in (label.zh, label.en)
}


def parse_province(text: str) -> str | None:
    """Return the province that text starts with, as in 宁夏回族自治区, an address or Zhejiang."""
    normalized_text = normalize_text(text)
    for prefix, province in PROVINCES_BY_PREFIX.items():
        if normalized_text.startswith(prefix):
            return province
    return None


def parse_credit_code_province(credit_code: str) -> str | None:
    """Return the province of first registration, or None for a nationally issued code."""
    label = PROVINCES.get(credit_code[2:4])
    return label.zh if label else None


def get_province_label(province: str | None) -> LocalizedText | None:
    return LABELS_BY_PROVINCE.get(province or "")
