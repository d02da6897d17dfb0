"""The indexed keys by which records of different companies are matched."""

import hashlib
import re
import unicodedata
from collections.abc import Mapping
from typing import Any, Literal, NamedTuple

from diligo.companies.normalization import normalize_text
from diligo.companies.parties import MIN_COMPANY_NAME_LENGTH

ContactKind = Literal["phone", "email", "address"]

# By dimension: the field that holds a phone number, an e-mail address or a postal address.
CONTACT_FIELDS = {"contact_details": "contact_value", "business_registration": "registered_address"}

EMAIL_PATTERN = re.compile(r"[^@\s*]+@[^@\s*]+\.[a-z]{2,}")
# A number without an area code, or with masked digits, could belong to anyone.
PHONE_PATTERN = re.compile(r"(?:\+?86|0086)?0?([1-9]\d{9,10})")
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s()-]")
# Placeholders such as 11111111111 and 13000000000 have fewer.
MIN_DISTINCT_DIGIT_COUNT = 4
ADDRESS_TYPE_PATTERN = re.compile(r"(?<!网站)地址|住所|场所|(?<!web )address", re.IGNORECASE)
# An address that ends at a district or a street names no premises.
PREMISES_PATTERN = re.compile(r"[\d号室楼栋幢座层厦]")
MIN_ADDRESS_LENGTH = 8


class Contact(NamedTuple):
    kind: ContactKind
    normalized_value: str


def compute_record_key(
    dimension_key: str, payload: Mapping[str, Any], *, is_removed: bool
) -> int | None:
    """Return the key of a current contact or of a former shareholder, otherwise None."""
    if dimension_key == ("shareholders" if is_removed else "former_shareholders"):
        name = normalize_text(payload.get("shareholder", ""))
        return compute_former_holder_key(name) if len(name) >= MIN_COMPANY_NAME_LENGTH else None
    if is_removed or dimension_key not in CONTACT_FIELDS:
        return None
    contact = parse_contact(dimension_key, payload)
    return _compute_hash(*contact) if contact else None


def compute_former_holder_key(normalized_name: str) -> int:
    return _compute_hash("former_holder", normalized_name)


def parse_contact(dimension_key: str, payload: Mapping[str, Any]) -> Contact | None:
    """Return the record's contact, or None if its value is too vague to identify anyone."""
    text = payload.get(CONTACT_FIELDS[dimension_key], "")
    if dimension_key == "business_registration":
        return _parse_address(text)
    folded_text = unicodedata.normalize("NFKC", text).strip().casefold()
    if EMAIL_PATTERN.fullmatch(folded_text):
        return Contact("email", folded_text)
    if match := PHONE_PATTERN.fullmatch(PHONE_SEPARATOR_PATTERN.sub("", folded_text)):
        is_placeholder = len(set(match[1])) < MIN_DISTINCT_DIGIT_COUNT
        return None if is_placeholder else Contact("phone", match[1])
    is_address = ADDRESS_TYPE_PATTERN.search(payload.get("contact_type", ""))
    return _parse_address(text) if is_address else None


def _parse_address(text: str) -> Contact | None:
    address = normalize_text(text)
    is_vague = len(address) < MIN_ADDRESS_LENGTH or address.isdigit() or "*" in text
    if is_vague or not PREMISES_PATTERN.search(address):
        return None
    return Contact("address", address)


def _compute_hash(kind: str, value: str) -> int:
    digest = hashlib.blake2b(f"{kind}:{value}".encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
