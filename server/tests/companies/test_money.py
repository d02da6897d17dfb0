import pytest

from diligo.companies.money import format_compact_money
from diligo.companies.schemas import Money


@pytest.mark.parametrize(
    ("amount", "expected_text"),
    [
        ("999999", "¥999,999"),
        ("86000000", "¥86.0M"),
        ("2380000", "¥2.38M"),
        ("999999999", "¥1.0B"),
        ("-509382700000", "-¥509.38B"),
        ("1234000000000000", "¥1,234.0T"),
    ],
)
def test_english_amount_is_abbreviated(amount, expected_text):
    assert format_compact_money(Money(amount=amount, currency="CNY"), "en") == expected_text
