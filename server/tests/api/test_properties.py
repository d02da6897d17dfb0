"""Requests that schemathesis generates from the OpenAPI description, with a fixed seed."""

from dataclasses import replace

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings

from tests.api.operations import DESCRIPTION, OPERATIONS

EXAMPLE_COUNT = 10


def has_generated_input(operation):
    parameters = operation["parameters"]
    return "requestBody" in operation or any(item["in"] == "query" for item in parameters)


def apply_case(request, case):
    """Keep request's resource ids, without which most cases would end at a 404."""
    request = replace(request, query=case.query or {})
    if not isinstance(case.body, dict):
        return request
    location = "form" if request.form else "body"
    example = getattr(request, location)
    values = {name: value for name, value in case.body.items() if name not in request.files}
    values |= {name: example[name] for name in ("companyCode",) if name in example}
    return replace(request, **{location: values})


def test_generated_request_causes_no_server_error(account, find_server_error, subtests):
    schema = schemathesis.openapi.from_dict(DESCRIPTION)

    def check_operation(operation_id):
        @seed(1)
        @settings(
            max_examples=EXAMPLE_COUNT,
            phases=[Phase.generate],
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        )
        @given(schema.find_operation_by_id(operation_id).as_strategy())
        def check_case(case):
            request = apply_case(account.build_request(operation_id), case)
            assert find_server_error(request) is None, request

        check_case()

    for operation_id, operation in OPERATIONS.items():
        if has_generated_input(operation):
            with subtests.test(operation_id):
                check_operation(operation_id)
