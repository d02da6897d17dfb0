import pytest

from diligo.auth.identifiers import Identifier, parse_identifier
from diligo.errors import InvalidInputError


@pytest.mark.parametrize(
    "text",
    ["li@example.com", " Li@Example.COM\n", "ｌｉ＠ｅｘａｍｐｌｅ．ｃｏｍ", "li@example。com"],
)
def test_email_spellings_are_equal(text):
    assert parse_identifier(text) == Identifier("email", "li@example.com")


@pytest.mark.parametrize(
    "text",
    [
        "13800138000",
        "+86 138 0013 8000",
        "8613800138000",
        "0086-138-0013-8000",
        "（＋８６）１３８００１３８０００",
        "\u202d138\u30000013 8000\u202c",
    ],
)
def test_phone_spellings_are_equal(text):
    assert parse_identifier(text) == Identifier("phone", "+8613800138000")


def test_foreign_number_keeps_its_country_code():
    assert parse_identifier("+852 5123 4567").value == "+85251234567"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "li",
        "li@",
        "li@example.com,wang@example.com",
        "li@example.com\r\nBcc: wang@example.com",
        "李@example.com",
        "1380013800",
        "010-65529988",
        "138001380AB",
        "+",
    ],
)
def test_invalid_identifier_is_refused(text):
    with pytest.raises(InvalidInputError):
        parse_identifier(text)
