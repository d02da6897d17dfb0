"""Replaces one value at a time in each valid request, so that validation cannot stop it earlier."""

import base64
import json
from dataclasses import replace

import pytest

from tests.api.operations import (
    OPERATIONS,
    TOKEN_REVOKING_OPERATION_IDS,
    list_parameter_names,
    sort_deletions_last,
)

TEXTS = ["\ud800", "\x00", "𠮷²", "9" * 40, "1e999999999", "1e-999999999", "x" * 5000]
JSON_VALUES = [*TEXTS, 10**40, float("nan"), {"\ud800": True}]
ROW_ID = "0" * 32
CURSOR_POSITIONS = [
    [10**40],
    [10**40, 10**40, 10**40],
    ["0001-01-01", 10**40],
    ["2025-01-01T00:00:00Z", 10**90, ROW_ID],
    ["2025-01-01T00:00:00Z", 0, "中"],
    ["2025-01-01T00:00:00", 0, ROW_ID],
    ["0001-01-01T00:00:00+08:00", 0, ROW_ID],
    ["9999-12-31T23:59:59-08:00", 0, ROW_ID],
]
CURSORS = [
    base64.urlsafe_b64encode(json.dumps(item).encode()).decode() for item in CURSOR_POSITIONS
]


def generate_bodies(value):
    """Yield copies of value in which one leaf is replaced. Of a list, only the first item is."""
    if isinstance(value, dict):
        for name, item in value.items():
            yield from (value | {name: variant} for variant in generate_bodies(item))
        if value:
            yield value | {"\ud800": True}
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in generate_bodies(value[0]))
    elif value is not None:
        yield from JSON_VALUES
        # Long enough for a minimum length.
        yield from (f"{value}{text}" for text in TEXTS[:2] if isinstance(value, str))


def generate_requests(request, location):
    if location == "body":
        yield from (replace(request, body=body) for body in generate_bodies(request.body))
    values = getattr(request, location)
    names = values if location == "form" else list_parameter_names(request.operation_id, location)
    for name in names:
        for text in TEXTS + CURSORS if name == "cursor" else TEXTS:
            yield replace(request, **{location: values | {name: text}})


def test_unchanged_request_passes_validation(account, client):
    operation_ids = sort_deletions_last(sorted(OPERATIONS.keys() - TOKEN_REVOKING_OPERATION_IDS))

    responses = {name: account.build_request(name).send(client) for name in operation_ids}

    refused_ids = {name for name, response in responses.items() if not response.is_success}
    # The code is wrong, and the report has not failed.
    assert refused_ids == {"verify_code", "retry_report"}


@pytest.mark.parametrize("location", ["path", "query", "header", "form", "body"])
def test_boundary_value_causes_no_server_error(account, find_server_error, location):
    requests = [
        request
        for operation_id in sort_deletions_last(OPERATIONS)
        for request in generate_requests(account.build_request(operation_id), location)
    ]

    failures = [
        f"{request.operation_id} {getattr(request, location)!a:.200}: {error}"
        for request in requests
        if (error := find_server_error(request))
    ]

    assert requests
    assert not failures, "\n".join(failures)
