import pytest

from tests.api.operations import OPERATIONS, ApiRequest, list_parameter_names

PUBLIC_OPERATION_IDS = {
    "check_liveness",
    "check_readiness",
    "get_sign_in_options",
    "request_code",
    "verify_code",
}


def list_unprotected_operation_ids(client):
    def send_request(operation_id):
        path = dict.fromkeys(list_parameter_names(operation_id, "path"), "1")
        return ApiRequest(operation_id, path).send(client)

    return {name for name in OPERATIONS if send_request(name).status_code != 401}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_only_public_operations_answer_without_a_valid_token(anonymous_client, headers):
    anonymous_client.headers.update(headers)

    assert list_unprotected_operation_ids(anonymous_client) == PUBLIC_OPERATION_IDS


@pytest.mark.parametrize("operation_id", ["sign_out", "delete_account"])
def test_only_public_operations_answer_a_revoked_token(client, operation_id):
    ApiRequest(operation_id).send(client).raise_for_status()

    # Sign-out is idempotent.
    assert list_unprotected_operation_ids(client) == PUBLIC_OPERATION_IDS | {"sign_out"}


def test_description_declares_the_token_of_each_protected_operation():
    declared_ids = {name for name, operation in OPERATIONS.items() if not operation.get("security")}

    assert declared_ids == PUBLIC_OPERATION_IDS
