"""E-mail addresses and phone numbers in their canonical spelling."""

import re
import unicodedata
from dataclasses import dataclass
from typing import Literal

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from diligo.errors import InvalidInputError

DEFAULT_PHONE_REGION = "CN"
# phonenumbers would read letters as keypad digits, and would skip surrounding text.
PHONE_PATTERN = re.compile(r"[\d+().\-\u2010-\u2015]+")
MOBILE_NUMBER_TYPES = (
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
)


@dataclass(frozen=True)
class Identifier:
    """value is a lower-case ASCII address or an E.164 number; kind names its column in users."""

    kind: Literal["email", "phone"]
    value: str


def normalize_input(text: str) -> str:
    """Convert full-width characters, and remove spaces and invisible formatting characters."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )


def parse_identifier(text: str) -> Identifier:
    text = normalize_input(text)
    if "@" in text and (email := _parse_email(text)):
        return Identifier("email", email)
    if PHONE_PATTERN.fullmatch(text) and (phone := _parse_phone(text)):
        return Identifier("phone", phone)
    raise InvalidInputError(
        "invalid_identifier", "identifier is neither an e-mail address nor a mobile number"
    )


def _parse_email(text: str) -> str | None:
    try:
        return validate_email(
            text.lower(), check_deliverability=False, allow_smtputf8=False
        ).ascii_email
    except EmailNotValidError:
        return None


def _parse_phone(text: str) -> str | None:
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
