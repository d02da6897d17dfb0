"""Properties of the parsers. derandomize seeds each test, so every run draws the same examples."""

from contextlib import suppress
from datetime import date
from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from diligo.companies.normalization import normalize_text
from diligo.parsing.dates import parse_date
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.numbers import format_decimal, parse_amount, parse_percent
from diligo.parsing.text import clean_cell
from diligo.registry.references import parse_reference

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=200)

FULL_WIDTH = {code: code + 0xFEE0 for code in range(0x21, 0x7F)}
TRADITIONAL = str.maketrans("东贸业发银", "東貿業發銀")
DATE_TEMPLATES = [
    *("{0:%Y-%m-%d}", "{0:%Y%m%d}", "{0:%Y.%m.%d}", "{0.year}/{0.month}/{0.day}"),
    *("{0.year}年{0.month}月{0.day}日", "{0:%Y-%m-%d} 23:59:59", "{0:%Y-%m-%d}T00:00:00+09:00"),
    *("{0:%d %b %Y}", "{0:%A, %B %d, %Y}"),
]
CURRENCIES = {"元": "CNY", "元人民币": "CNY", "美元": "USD", "港币": "HKD", "欧元": "EUR"}

dates = st.dates(date(1900, 1, 1), date(2099, 12, 31))
amounts = st.decimals(0, 10**13, places=2)
multipliers = st.sampled_from([("", 0), ("千", 3), ("万", 4), ("百万", 6), ("亿", 8)])
names = st.text("澄川东贸业发银海AbC7", min_size=1, max_size=12).map("{}(上海)有限公司".format)
malformed_texts = st.text("0123456789-/.,:()%万亿十一五零元年月日TZ+ ", max_size=16) | st.text()


def spell_width(text, is_full_width):
    return text.translate(FULL_WIDTH) if is_full_width else text


@seeded
@given(dates, st.sampled_from(DATE_TEMPLATES), st.booleans())
def test_every_spelling_of_a_date_gives_that_date(day, template, is_full_width):
    assert parse_date(spell_width(template.format(day), is_full_width)) == day


@seeded
@given(dates, st.sampled_from(["{0:%d/%m/%Y}", "{0:%m/%d/%Y}"]))
def test_a_year_last_date_is_rejected_or_right(day, template):
    with suppress(InvalidValueError):
        assert parse_date(template.format(day)) == day


@seeded
@given(dates)
def test_a_stated_order_reads_every_year_last_date(day):
    assert parse_date(f"{day:%d/%m/%Y}", "DMY") == parse_date(f"{day:%m/%d/%Y}", "MDY") == day


@seeded
@given(amounts, multipliers, st.sampled_from(list(CURRENCIES)), st.sampled_from(["f", ",f"]))
def test_an_amount_is_the_same_wherever_its_unit_stands(value, multiplier, currency, number_format):
    prefix, exponent = multiplier
    number = format(value.scaleb(-exponent), number_format)
    assert {
        parse_amount(f"{number}{prefix}{currency}"),
        parse_amount(spell_width(f"{number}({prefix}{currency})", True)),
        parse_amount(number, prefix + currency),
        parse_amount(number, f"{prefix}元", CURRENCIES[currency]),
    } == {(value, CURRENCIES[currency])}


@seeded
@given(amounts, st.integers(1, 6))
def test_trailing_zeros_do_not_change_a_stored_amount(value, zero_count):
    padded_amount = parse_amount(f"{value:.2f}{'0' * zero_count}")
    assert format_decimal(padded_amount.value) == format_decimal(value)


@seeded
@given(st.decimals(0, 100, places=4))
def test_points_and_fractions_give_the_same_percentage(value):
    fraction = f"{value / Decimal(100):f}"
    assert parse_percent(f"{value:f}%") == parse_percent(fraction, "fraction") == value


@seeded
@given(malformed_texts)
def test_any_text_gives_a_value_in_range_or_a_value_error(text):
    with suppress(InvalidValueError):
        assert parse_date(text).year >= 1800
    with suppress(InvalidValueError):
        assert parse_amount(text).value.is_finite()
    with suppress(InvalidValueError):
        assert 0 <= parse_percent(text) <= 100


@seeded
@given(names, st.booleans(), st.sampled_from(["", " ", "\u3000", "\xa0", "\u200b", "\t"]))
def test_every_spelling_of_a_name_refers_to_one_company(name, is_full_width, padding):
    spelling = (
        padding + spell_width(name.swapcase().translate(TRADITIONAL), is_full_width) + padding
    )
    assert parse_reference({"name": clean_cell(spelling)}) == parse_reference({"name": name})


@seeded
@given(names)
def test_normalizing_a_name_twice_changes_nothing(name):
    assert normalize_text(normalize_text(name)) == normalize_text(name)


@seeded
@given(names, names)
def test_names_that_differ_in_a_character_stay_apart(first, second):
    assert (normalize_text(first) == normalize_text(second)) == (first.lower() == second.lower())
