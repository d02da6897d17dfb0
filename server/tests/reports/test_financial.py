from io import BytesIO

import docx
import pytest

from diligo.reports.jobs import generate_pending_reports
from diligo.reports.schemas import ReportRequest
from diligo.reports.service import queue_report
from tests.factories import insert_company
from tests.statements.analysis.builders import analyse_statement, create_statement, insert_benchmark


@pytest.fixture
def company(session):
    return insert_company(session, industry_code="C34")


@pytest.fixture
def analysis(client, session, company):
    insert_benchmark(session)
    analyse_statement(client, company, period="2024FY", revenue=7_654_321)
    return analyse_statement(
        client, company, current_assets=200, current_liabilities=100, total_equity=-1, net_profit=-1
    )


@pytest.fixture
def fields(analysis):
    return {"kind": "financial", "statementId": analysis["statementId"]}


def test_the_report_holds_the_analysis_and_no_risk_score(create_report, fields, analysis):
    report = create_report(**fields)

    assert report["financialSnapshot"]["analysis"] == analysis
    assert (report["state"], report["period"]) == ("emailed", "2025FY")
    assert (report["snapshot"], report["riskScore"], report["groups"]) == (None, None, [])


def test_the_report_is_mailed_as_a_financial_one(create_report, fields, adapters, company):
    create_report(**fields)

    [mail] = adapters.mail.messages
    assert mail.subject == f"Financial analysis report: {company.name}, 2025FY"


def test_the_report_counts_toward_the_daily_limit(client, create_report, fields):
    create_report(**fields)

    assert client.get("/reports/quota").json()["used"] == 1


def test_a_queued_report_survives_its_statements_deletion(
    client, context, session, user, company, fields, analysis, get_report
):
    request = ReportRequest(company_code=company.credit_code, **fields)
    report = queue_report(session, user, request, None, context.adapters.clock.get_time())
    session.commit()
    client.delete(f"/statements/{analysis['statementId']}")

    generate_pending_reports(context)

    assert get_report(report.id)["financialSnapshot"]["analysis"] == analysis


def test_an_unanalysed_statement_is_refused_without_using_the_quota(client, company, post_report):
    statement_id = create_statement(client, company, revenue=1)

    response = post_report(kind="financial", statementId=statement_id)

    assert response.json()["code"] == "statement_not_analysed"
    assert client.get("/reports/quota").json()["used"] == 0


def test_another_users_statement_is_not_found(other_client, company, fields):
    response = other_client.post("/reports", json={"companyCode": company.credit_code, **fields})

    assert response.status_code == 404


def test_another_companys_statement_is_refused(session, post_report, fields):
    response = post_report(companyCode=insert_company(session).credit_code, **fields)

    assert response.json()["code"] == "company_mismatch"


@pytest.mark.parametrize("fields", [{"kind": "financial"}, {"statementId": "0" * 32}])
def test_the_kind_and_the_statement_require_each_other(post_report, fields):
    assert post_report(**fields).status_code == 422


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("en", ["Top quartile", "No industry benchmark", "Negative equity", "Balance not checked"]),
        ("zh", ["行业前 25%", "暂无行业基准", "资不抵债", "未进行平衡校验"]),
    ],
)
def test_the_pdf_shows_positions_gaps_calculations_and_the_trend(
    read_pages, fields, language, expected_texts
):
    text = " ".join(read_pages(language=language, **fields))

    for expected_text in [*expected_texts, "200.00 ÷ 100.00", "7,654,321.00"]:
        assert expected_text in text
    assert "[U+" not in text


def test_a_calculation_with_a_missing_item_shows_no_placeholder(read_pages, fields):
    text = " ".join(read_pages(**fields))

    assert "Missing: " in text
    assert "?" not in text


def test_the_short_contents_share_a_page_with_the_first_chapter(read_pages, fields):
    assert read_pages(**fields)[2].count("Warning signs") == 2


def test_the_word_file_lists_the_quartiles(client, create_report, fields):
    response = client.get(create_report(**fields)["fileUrl"], params={"format": "docx"})

    tables = docx.Document(BytesIO(response.content)).tables
    rows = [[cell.text for cell in row.cells] for table in tables for row in table.rows]
    assert ["Current ratio [1]", "Top quartile", "2.00", "1.15", "1.52", "1.88"] in rows
