"""Conversion of a row's text to a typed payload with an identity and a fingerprint."""

import re
from collections.abc import Iterable, Mapping
from functools import lru_cache
from typing import Any, NamedTuple

from diligo.companies.catalogue import Dimension, FieldType
from diligo.companies.models import MAX_NAME_LENGTH
from diligo.companies.normalization import normalize_credit_code
from diligo.companies.provinces import parse_province
from diligo.parsing.dates import parse_optional_date
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.numbers import format_decimal, parse_amount, parse_integer, parse_percent
from diligo.parsing.text import fold_width
from diligo.registry.fingerprints import Payload, compute_fingerprint, compute_hash, normalize_value
from diligo.registry.input_rows import InputRow
from diligo.registry.layouts import CURRENCY_KEY, CURRENCY_SUFFIX
from diligo.registry.options import REGISTRATION_DIMENSION
from diligo.registry.references import TOTAL_LABEL_PATTERN, TOTAL_ROW_ERROR
from diligo.registry.summary import Origin

# An item_id is the identity followed by a number that tells records of one identity apart.
IDENTITY_LENGTH = 28
# Wordings that stand where a field has no value: an open-ended term, or a holder that is new.
BLANK_WORDINGS = {
    "date": {"长期", "长期有效", "永久", "至今", "无固定期限"},
    "integer": {"新进"},
}
# A longer text that ends in 汇总 may be the title of a notice or an article.
MAX_TOTAL_LABEL_LENGTH = 8
NO_CHANGE_WORDINGS = frozenset({"不变", "未变"})
INDUSTRY_CODE_PATTERN = re.compile(r"(?<![A-Z])[A-T]\d{0,4}(?![A-Z\d])")

_parse_province = lru_cache(maxsize=1024)(parse_province)


class ParsedRow(NamedTuple):
    identity: str
    fingerprint: str
    payload: Payload
    # Values outside the payload: a company's own columns, or a party's identifier.
    attributes: Payload
    origin: Origin

    def get_values(self) -> Payload:
        return self.payload | self.attributes


def parse_row(row: InputRow) -> ParsedRow:
    dimension = row.layout.dimension
    payload = _parse_fields(row, dimension.fields)
    if not payload:
        raise InvalidValueError(f"the row has no value in any field of {dimension.key}")
    if dimension.is_whole_list and dimension.title_field not in payload:
        raise InvalidValueError(f"{dimension.title_field} is blank")
    _check_resolution_date(dimension, payload)
    if dimension.key == REGISTRATION_DIMENSION:
        attributes = _parse_company_attributes(row)
    else:
        _check_total_row(row, payload)
        attributes = _parse_party_attributes(row.cells)
    return create_row(dimension, payload, attributes, row.origin)


def create_row(
    dimension: Dimension, payload: Payload, attributes: Payload, origin: Origin
) -> ParsedRow:
    identity = _compute_identity(dimension, payload)
    if identity is None:
        # Without its identity, only a row with the same facts is the same record.
        facts = {key: payload[key] for key in payload.keys() - _get_state_fields(dimension)}
        identity = compute_hash("incomplete", compute_fingerprint(facts))[:IDENTITY_LENGTH]
    return ParsedRow(identity, compute_fingerprint(payload), payload, attributes, origin)


def find_identity(row: InputRow) -> str | None:
    """Return the identity of a rejected row, or None if it is blank or invalid."""
    dimension = row.layout.dimension
    try:
        return _compute_identity(dimension, _parse_fields(row, dimension.identity_fields))
    except InvalidValueError:
        return None


def _check_total_row(row: InputRow, payload: Payload) -> None:
    """A company's total has its label in place of the identity, or else has no identity."""
    values = [payload[key] for key in row.layout.dimension.identity_fields if key in payload]
    for text in map(normalize_value, values or row.origin.cells):
        if len(text) <= MAX_TOTAL_LABEL_LENGTH and TOTAL_LABEL_PATTERN.fullmatch(text):
            raise InvalidValueError(TOTAL_ROW_ERROR)


def _check_resolution_date(dimension: Dimension, payload: Payload) -> None:
    """A resolution date that precedes the record's own date would hide a current record."""
    start_key = dimension.date_field
    end_key = dimension.resolution.date_field if dimension.resolution else None
    if start_key in payload and end_key in payload and payload[end_key] < payload[start_key]:
        raise InvalidValueError(
            f"{end_key} {payload[end_key]} is earlier than {start_key} {payload[start_key]}"
        )


def _compute_identity(dimension: Dimension, payload: Payload) -> str | None:
    values = {key: normalize_value(payload.get(key, "")) for key in dimension.identity_fields}
    # A list names each party once, so the name identifies an officer without a position.
    required_keys = [dimension.title_field] if dimension.is_whole_list else values
    if not all(values[key] for key in required_keys):
        return None
    return compute_hash(*values.values())[:IDENTITY_LENGTH]


def _get_state_fields(dimension: Dimension) -> set[str | None]:
    """Return the fields that change when a record is resolved."""
    date_field = dimension.resolution.date_field if dimension.resolution else None
    return {dimension.status_field, date_field, "removal_reason"}


def _parse_fields(row: InputRow, keys: Iterable[str]) -> Payload:
    payload = {}
    cells, fields = row.cells, row.layout.dimension.fields
    for key in keys:
        text = cells.get(key)
        if text is None:
            continue
        field_type = fields[key].type
        if field_type in ("text", "party"):
            payload[key] = text
            continue
        if text in BLANK_WORDINGS.get(field_type, ()):
            continue
        try:
            value = _parse_value(row, key, field_type, text)
        except InvalidValueError as error:
            raise InvalidValueError(f"{key}: {error}") from error
        if value is not None:
            payload[key] = value
    return payload


def _parse_value(row: InputRow, key: str, field_type: FieldType, text: str) -> Any:
    unit = row.layout.units.get(key, "")
    if field_type == "date":
        parsed_date = parse_optional_date(text, unit)
        return parsed_date.isoformat() if parsed_date else None
    if field_type == "integer":
        is_unchanged = key == "share_count_change" and text in NO_CHANGE_WORDINGS
        return 0 if is_unchanged else parse_integer(text, unit)
    if field_type == "money":
        currency_cell = row.cells.get(key + CURRENCY_SUFFIX) or row.cells.get(CURRENCY_KEY, "")
        amount = parse_amount(text, unit, currency_cell)
        if amount.value < 0 and "capital" in key:
            raise InvalidValueError(f"{text!r} is a negative capital")
        return {"amount": format_decimal(amount.value), "currency": amount.currency}
    percent = parse_percent(text, unit)
    if key in row.layout.unscaled_keys and text[-1].isdigit() and 0 < percent <= 1:
        raise InvalidValueError(
            f"{text!r} may be {percent}% or {format_decimal(percent * 100)}%; end the header in "
            "(%) or (fraction)"
        )
    return format_decimal(percent)


def _parse_company_attributes(row: InputRow) -> Payload:
    cells = row.cells
    attributes: Payload = {key: cells.get(key) for key in ("name", "legal_rep")}
    for key, text in attributes.items():
        if text and max(len(text), len(fold_width(text).casefold())) > MAX_NAME_LENGTH:
            raise InvalidValueError(f"{key} exceeds {MAX_NAME_LENGTH} characters")
    if "founded_on" in cells:
        try:
            attributes["founded_on"] = _parse_value(row, "founded_on", "date", cells["founded_on"])
        except InvalidValueError as error:
            raise InvalidValueError(f"founded_on: {error}") from error
    if "province" in cells:
        attributes["province"] = _parse_province(cells["province"])
    industry_codes = INDUSTRY_CODE_PATTERN.findall(cells.get("industry_code", "").upper())
    attributes["industry_code"] = max(industry_codes, key=len, default=None)
    return {key: value for key, value in attributes.items() if value}


def _parse_party_attributes(cells: Mapping[str, str]) -> Payload:
    text = cells.get("party_identifier")
    # A masked number fits several persons.
    if text is None or "*" in text:
        return {}
    credit_code = normalize_credit_code(text)
    # A citizen's ID number has 18 characters too, and never starts with 9.
    is_company = credit_code is not None and credit_code.startswith("9")
    return {"party_identifier": credit_code if is_company else compute_hash(normalize_value(text))}
