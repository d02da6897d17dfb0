import pytest

from diligo.statements.models import LineItem, Statement
from diligo.statements.schemas import StatementState
from tests.factories import insert_company
from tests.statements.analysis.builders import (
    analyse_statement,
    build_items,
    create_statement,
    insert_benchmark,
)


@pytest.fixture
def company(session):
    return insert_company(session, industry_code="C3441")


@pytest.fixture
def statement_id(client, company):
    return create_statement(client, company, current_assets=200, current_liabilities=100)


def get_refusal(response):
    return response.status_code, response.json()["code"]


def list_trend_periods(analysis):
    return [point["period"] for point in analysis["trend"]["points"]]


def test_analysing_returns_the_ratios_and_sets_the_state(client, statement_id):
    analysis = client.post(f"/statements/{statement_id}/analysis").json()

    assert analysis["ratios"][0]["value"] == "2"
    assert client.get(f"/statements/{statement_id}").json()["state"] == "analysed"
    assert client.get(f"/statements/{statement_id}/analysis").json() == analysis


@pytest.mark.parametrize(
    ("confidence", "confirmed", "expected_status"),
    [(0.6, False, 409), (0.6, True, 200), (0.8, False, 200)],
)
def test_a_low_confidence_item_must_be_confirmed(
    client, session, statement_id, confidence, confirmed, expected_status
):
    item = session.get(LineItem, (statement_id, "current_assets"))
    item.confidence, item.confirmed = confidence, confirmed
    session.commit()

    assert client.post(f"/statements/{statement_id}/analysis").status_code == expected_status


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({"period": None, "revenue": 1}, "period_required"), ({"revenue": None}, "statement_empty")],
)
def test_an_incomplete_statement_is_refused(client, company, fields, expected_code):
    assert analyse_statement(client, company, **fields)["code"] == expected_code


def test_a_statement_in_recognition_is_refused(client, session, statement_id):
    session.get(Statement, statement_id).state = StatementState.RECOGNISING
    session.commit()

    response = client.post(f"/statements/{statement_id}/analysis")

    assert get_refusal(response) == (409, "statement_not_ready")


def test_an_edit_withdraws_the_result(client, statement_id):
    client.post(f"/statements/{statement_id}/analysis")
    body = {"period": "2025FY", "unit": 1, "currency": "CNY", "lineItems": build_items(revenue=1)}
    client.put(f"/statements/{statement_id}", json=body)

    response = client.get(f"/statements/{statement_id}/analysis")

    assert get_refusal(response) == (409, "statement_not_analysed")


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_another_users_statement_is_not_found(other_client, statement_id, method):
    response = other_client.request(method, f"/statements/{statement_id}/analysis")

    assert get_refusal(response) == (404, "statement_not_found")


def test_an_unbalanced_statement_is_still_analysed(client, company):
    analysis = analyse_statement(
        client, company, total_assets=100, total_liabilities=50, total_equity=40
    )

    assert analysis["balanceCheck"]["state"] == "unbalanced"


@pytest.mark.parametrize(("payables", "expected_position"), [(5, "top_quartile"), (-5, None)])
def test_only_a_reliable_ratio_is_ranked(client, session, company, payables, expected_position):
    insert_benchmark(session)

    analysis = analyse_statement(
        client, company, current_assets=200, current_liabilities=100, accounts_payable=payables
    )

    assert analysis["ratios"][0]["position"] == expected_position


def test_the_trend_orders_comparable_periods(client, company):
    analyse_statement(client, company, period="2025H1", revenue=300)
    analyse_statement(client, company, period="2023Q2", revenue=100)

    analysis = analyse_statement(client, company, period="2024H1", revenue=200)

    assert list_trend_periods(analysis) == ["2023Q2", "2024H1", "2025H1"]


@pytest.mark.parametrize(
    ("fields", "expected_reason", "expected_label"),
    [
        ({"period": "2024FY", "currency": "USD"}, "other_currency", "2024FY"),
        ({"period": "2024H1"}, "other_period_type", "2024 (months 1–6)"),
        ({"period": "2025M12"}, "duplicate_period", "2025M12"),
    ],
)
def test_the_trend_names_what_it_excludes(client, company, fields, expected_reason, expected_label):
    analyse_statement(client, company, revenue=100, **fields)

    analysis = analyse_statement(client, company, revenue=200)

    assert list_trend_periods(analysis) == ["2025FY"]
    assert [item["reason"] for item in analysis["trend"]["exclusions"]] == [expected_reason]
    assert expected_label in analysis["trend"]["note"]["en"]


def test_the_trend_names_the_periods_that_use_closing_balances(client, company):
    analyse_statement(client, company, period="2024FY", net_profit=10, total_equity=100)

    analysis = analyse_statement(client, company, net_profit=10, total_equity=(110, 100))

    assert (
        analysis["trend"]["note"]["zh"] == "2024年度缺少年初数，部分收益率、周转率按期末余额计算。"
    )


def test_the_trend_has_only_the_users_analysed_statements_of_the_company(
    client, other_client, session, company
):
    analyse_statement(other_client, company, period="2022FY", revenue=100)
    analyse_statement(client, insert_company(session), period="2023FY", revenue=100)
    create_statement(client, company, period="2024FY", revenue=100)

    assert list_trend_periods(analyse_statement(client, company, revenue=200)) == ["2025FY"]
