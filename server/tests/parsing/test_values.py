from datetime import date
from decimal import Decimal

import pytest

from diligo.parsing.dates import parse_date
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.numbers import parse_amount, parse_integer, parse_percent


@pytest.mark.parametrize(
    "text",
    [
        *("2018-04-28", "2018/4/28", "2018.04.28", "20180428", "2018年04月28日", "43218"),
        *("二〇一八年四月二十八日", "２０１８－０４－２８", "2018-04-28 09:30:00", "28/04/2018"),
        *("4/28/2018", "28-Apr-2018", "April 28, 2018", "2018-04-27T16:00:00Z"),
    ],
)
def test_reads_each_spelling_of_a_date(text):
    assert parse_date(text) == date(2018, 4, 28)


@pytest.mark.parametrize("text", ["01/02/2024", "2024-02-30", "2024", "2024-03", "0001-01-01"])
def test_rejects_an_ambiguous_partial_or_impossible_date(text):
    with pytest.raises(InvalidValueError):
        parse_date(text)


@pytest.mark.parametrize(
    ("text", "column_unit", "value", "currency"),
    [
        ("350万元人民币", "", 3_500_000, "CNY"),
        ("0.035亿元", "", 3_500_000, "CNY"),
        ("3,500,000元", "万元", 3_500_000, "CNY"),
        ("350", "万元", 3_500_000, "CNY"),
        ("350(万元(人民币))", "", 3_500_000, "CNY"),
        ("3,590(万美元)", "", 35_900_000, "USD"),
        ("20(万香港元)", "", 200_000, "HKD"),
        ("20", "万美元", 200_000, "USD"),
        ("(1,200)", "", -1200, "CNY"),
        ("-¥1,200", "", -1200, "CNY"),
        ("1亿2000万元", "", 120_000_000, "CNY"),
        ("人民币壹仟零伍拾万元整", "", 10_500_000, "CNY"),
        ("十五万美元", "", 150_000, "USD"),
    ],
)
def test_reads_an_amount_with_its_unit_and_currency(text, column_unit, value, currency):
    assert parse_amount(text, column_unit) == (value, currency)


@pytest.mark.parametrize(
    "text", ["1.234,56", "12,34", "1 234,567", "1.2E+10", "5万卢比", "约100万", "1-2万", "一万五"]
)
def test_rejects_an_amount_that_could_be_misread(text):
    with pytest.raises(InvalidValueError):
        parse_amount(text)


def test_reads_a_count_with_a_multiplier():
    assert parse_integer("1.5万股") == 15_000


def test_reads_a_percentage_with_or_without_its_sign():
    assert parse_percent("35.5％") == parse_percent("35.5") == Decimal("35.5")
