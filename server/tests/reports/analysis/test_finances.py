from tests.reports.analysis.builders import create_money


def test_the_latest_statement_shows_leverage_and_loss(add_record, get_findings):
    add_record("annual_reports", report_year=2023, net_profit=create_money(50))
    add_record(
        "annual_reports",
        report_year=2024,
        total_assets=create_money(1000),
        total_liabilities=create_money(1200),
        net_profit=create_money(-300),
    )

    findings = get_findings()

    assert "120%" in findings["high_leverage"].text.en
    assert "net loss of ¥300" in findings["net_loss"].text.en


def test_a_later_statement_without_liabilities_hides_no_leverage(add_record, get_findings):
    add_record(
        "annual_reports",
        report_year=2023,
        total_assets=create_money(1000),
        total_liabilities=create_money(1200),
    )
    add_record("annual_reports", report_year=2024, total_assets=create_money(1000))

    assert "31 December 2023" in get_findings()["high_leverage"].text.en


def test_a_later_statement_without_a_profit_hides_no_loss(add_record, get_findings):
    add_record("annual_reports", report_year=2023, net_profit=create_money(-300))
    add_record("annual_reports", report_year=2024, total_assets=create_money(1000))

    assert "31 December 2023" in get_findings()["net_loss"].text.en


def test_liabilities_without_assets_are_a_high_finding(add_record, get_findings):
    add_record(
        "annual_reports",
        report_year=2024,
        total_assets=create_money(0),
        total_liabilities=create_money(1200),
    )

    assert get_findings()["no_assets"].severity == "high"
