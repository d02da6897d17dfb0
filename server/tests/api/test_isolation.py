from tests.api.examples import COMPANY
from tests.api.operations import (
    OPERATIONS,
    TOKEN_REVOKING_OPERATION_IDS,
    list_parameter_names,
    sort_deletions_last,
)

# Every other path parameter, a new one included, names a resource of one user.
SHARED_PARAMETER_NAMES = {
    "creditCode",
    "otherCreditCode",
    "dimension",
    "itemId",
    "articleId",
    "imageId",
    "liveSessionId",
}
PRIVATE_OPERATION_IDS = sort_deletions_last(
    name for name in OPERATIONS if set(list_parameter_names(name, "path")) - SHARED_PARAMETER_NAMES
)
READ_OPERATION_IDS = [name for name, item in OPERATIONS.items() if item["method"] == "get"]


def get_status_codes(account, client):
    return {
        name: account.build_request(name).send(client).status_code for name in PRIVATE_OPERATION_IDS
    }


def read_responses(account, client):
    """Return the JSON bodies of all GET operations."""
    responses = {name: account.build_request(name).send(client) for name in READ_OPERATION_IDS}
    return {
        name: response.json()
        for name, response in responses.items()
        if response.headers["content-type"] == "application/json"
    }


def test_resource_exists_for_its_owner_only(account, client, other_client):
    expected_tables, expected_files = account.dump_tables(), account.list_files()

    assert get_status_codes(account, other_client) == dict.fromkeys(PRIVATE_OPERATION_IDS, 404)
    assert (account.dump_tables(), account.list_files()) == (expected_tables, expected_files)
    # 409 is a refusal for the resource's state, such as a retry of a finished report.
    assert set(get_status_codes(account, client).values()) <= {200, 202, 204, 409}


def test_report_cannot_use_another_users_statement(account, client, other_client):
    body = COMPANY | {"kind": "financial", "statementId": account.resource_ids["statementId"]}

    assert other_client.post("/reports", json=body).status_code == 404
    assert client.post("/reports", json=body).is_success


def test_responses_do_not_depend_on_another_users_data(account, client, other_client):
    responses = read_responses(account, other_client)

    client.delete("/me").raise_for_status()

    assert responses == read_responses(account, other_client)


def test_no_operation_changes_another_users_responses(account, client, other_client):
    expected_responses = read_responses(account, client)
    newest_alert = {"newestAlertId": account.resource_ids["alertId"]}

    other_client.post("/alerts/read", json=newest_alert).raise_for_status()
    for name in sort_deletions_last(sorted(OPERATIONS.keys() - TOKEN_REVOKING_OPERATION_IDS)):
        account.build_request(name).send(other_client)

    assert read_responses(account, client) == expected_responses
