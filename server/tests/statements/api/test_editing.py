import pytest

from diligo.statements.models import Statement
from diligo.statements.recognition.recognizer import recognize_files
from diligo.statements.schemas import StatementState
from tests.factories import insert_company
from tests.responses import get_error
from tests.statements.api.builders import build_recognition, build_update

CASH = {"code": "cash", "value": "200"}
INVENTORY = {"code": "inventory", "value": "50000"}


def test_chart_of_accounts_has_labels_in_both_languages(client):
    account = client.get("/statements/accounts").json()["items"][0]

    assert (account["code"], account["label"]["zh"]) == ("cash", "货币资金")
    assert account["label"]["en"].startswith("Cash")


def test_manual_statement_is_in_review_and_needs_no_confirmation(post_statement, get_statement):
    statement = get_statement(post_statement(period="2024H1", lineItems=[CASH]).json()["id"])

    assert (statement["source"], statement["state"]) == ("manual", "review")
    assert [(item["value"], item["needsConfirmation"]) for item in statement["lineItems"]] == [
        ("200.00", False)
    ]


def test_amount_keeps_all_its_digits(post_statement, get_statement):
    value = "-98765432109876543.21"
    response = post_statement(lineItems=[{"code": "cash", "value": value}])

    assert get_statement(response.json()["id"])["lineItems"][0]["value"] == value


def test_repeated_request_creates_one_statement(post_statement):
    headers = {"Idempotency-Key": "first"}

    assert post_statement(headers).json()["id"] == post_statement(headers).json()["id"]


@pytest.mark.parametrize(
    ("line_items", "fields", "code"),
    [
        ([{"code": "现金", "value": "1"}], {}, "unknown_account"),
        ([CASH, CASH], {}, "invalid_request"),
        ([{"code": "cash", "value": "NaN"}], {}, "invalid_request"),
        ([{"code": "cash", "value": "1e30"}], {}, "invalid_request"),
        ([{"code": "cash", "value": "1,000"}], {}, "invalid_request"),
        ([], {"period": "2024M13"}, "invalid_request"),
        ([], {"unit": 0}, "invalid_request"),
        ([], {"currency": "元"}, "invalid_request"),
    ],
)
def test_invalid_update_changes_nothing(
    upload_statement, put_statement, get_statement, line_items, fields, code
):
    statement = upload_statement()

    assert get_error(put_statement(statement["id"], *line_items, **fields)) == (422, code)
    assert get_statement(statement["id"]) == statement


def test_update_without_line_items_field_is_refused(client, upload_statement):
    response = client.put(f"/statements/{upload_statement()['id']}", json={"period": "2024FY"})

    assert get_error(response) == (422, "invalid_request")


def test_update_replaces_items_in_request_order(upload_statement, put_statement, get_statement):
    statement_id = upload_statement()["id"]
    put_statement(statement_id, {"code": "revenue", "value": "9"}, CASH, currency="HKD")

    statement = get_statement(statement_id)
    assert [item["code"] for item in statement["lineItems"]] == ["revenue", "cash"]
    assert statement["currency"] == "HKD"


def test_client_cannot_raise_confidence(upload_statement, put_statement):
    response = put_statement(upload_statement()["id"], {**INVENTORY, "confidence": 1})

    (item,) = response.json()["lineItems"]
    assert (item["confidence"], item["edited"], item["needsConfirmation"]) == (0.6, False, True)


def test_removed_item_returns_with_its_confidence(upload_statement, put_statement):
    statement_id = upload_statement()["id"]
    put_statement(statement_id)

    assert put_statement(statement_id, INVENTORY).json()["lineItems"][0]["needsConfirmation"]


def test_confirmed_item_needs_no_confirmation(upload_statement, put_statement):
    response = put_statement(upload_statement()["id"], {**INVENTORY, "confirmed": True})

    (item,) = response.json()["lineItems"]
    assert (item["confidence"], item["needsConfirmation"]) == (0.6, False)


def test_edited_item_keeps_its_source_text_and_is_not_confirmed(upload_statement, put_statement):
    response = put_statement(upload_statement()["id"], {**INVENTORY, "value": "5"})

    (item,) = response.json()["lineItems"]
    assert (item["edited"], item["sourceText"], item["needsConfirmation"]) == (True, "存贷 5", True)


@pytest.mark.parametrize(("unit", "is_assumed"), [(10000, True), (1, False)])
def test_unit_is_assumed_until_it_changes(
    runner, upload_statement, put_statement, unit, is_assumed
):
    runner.replacements[recognize_files] = lambda _paths: build_recognition(is_unit_assumed=True)

    assert put_statement(upload_statement()["id"], unit=unit).json()["isUnitAssumed"] is is_assumed


def test_edit_returns_analysed_statement_to_review(session, post_statement, put_statement):
    statement_id = post_statement().json()["id"]
    session.get(Statement, statement_id).state = StatementState.ANALYSED
    session.commit()

    assert put_statement(statement_id, CASH).json()["state"] == "review"


def test_edit_is_refused_until_recognition_ends(queued_statement_id, put_statement):
    assert get_error(put_statement(queued_statement_id)) == (409, "recognition_in_progress")


def test_list_is_paged_newest_first(client, post_statement, monkeypatch):
    monkeypatch.setattr("diligo.statements.service.PAGE_SIZE", 2)
    statement_ids = [post_statement().json()["id"] for _ in range(3)]

    first_page = client.get("/statements").json()
    last_page = client.get("/statements", params={"cursor": first_page["nextCursor"]}).json()

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == statement_ids[::-1]
    assert last_page["nextCursor"] is None


def test_list_filters_by_company(client, session, post_statement):
    company_code = insert_company(session).credit_code
    post_statement()
    post_statement(companyCode=company_code)

    items = client.get("/statements", params={"companyCode": company_code}).json()["items"]

    assert [item["companyCode"] for item in items] == [company_code]


def test_list_omits_other_users_statements(other_client, post_statement):
    post_statement()

    assert other_client.get("/statements").json()["items"] == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_other_users_statement_is_not_found(other_client, post_statement, method):
    url = f"/statements/{post_statement().json()['id']}"

    response = other_client.request(method, url, json=build_update())

    assert get_error(response) == (404, "statement_not_found")
