from datetime import UTC, date, datetime, timedelta

import pytest

from tests.constants import TODAY
from tests.factories import cover_company, insert_company
from tests.reports.analysis.builders import create_money


@pytest.mark.parametrize(
    ("status", "key"),
    [
        ("吊销", "revoked"),
        ("注销", "cancelled"),
        ("清算中", "in_liquidation"),
        ("停业", "irregular_status"),
        (None, "unknown_status"),
    ],
)
def test_a_status_other_than_trading_comes_first(session, get_findings, status, key):
    assert next(iter(get_findings(subject=insert_company(session, status_text=status)))) == key


def test_a_company_under_a_year_old_is_a_finding(session, get_findings):
    company = insert_company(session, founded_on=date(2025, 9, 1))

    assert "1 September 2025" in get_findings(subject=company)["short_history"].text.en


@pytest.mark.parametrize(
    ("payload", "expected_keys"),
    [
        ({"paid_in_capital": create_money(0)}, {"low_paid_in_capital"}),
        ({"paid_in_capital": create_money(5_000_000)}, {"fully_paid_capital"}),
        ({"paid_in_capital": create_money(700_000, "USD")}, set()),
        ({}, set()),
    ],
)
def test_paid_in_capital_is_judged_only_when_comparable(
    session, company, add_record, get_findings, payload, expected_keys
):
    cover_company(session, company, ["business_registration"])
    add_record("business_registration", **payload)

    assert set(get_findings()) - {"coverage_gaps"} == expected_keys


@pytest.mark.parametrize(
    ("checked_on", "is_expected"), [(date(2026, 6, 30), False), (date(2026, 7, 1), True)]
)
def test_an_annual_report_is_missing_only_if_checked_after_30_june(
    session, company, add_record, get_findings, checked_on, is_expected
):
    cover_company(session, company, ["annual_reports"], as_of=checked_on)
    add_record("annual_reports", report_year=2024)

    findings = get_findings(now=datetime(2026, 7, 10, tzinfo=UTC))

    assert ("missing_annual_reports" in findings) == is_expected


def test_no_annual_report_is_due_before_the_first_year_ends(session, get_findings):
    company = insert_company(session, founded_on=date(2025, 1, 5))
    cover_company(session, company, ["annual_reports"])

    assert "missing_annual_reports" not in get_findings(subject=company)


def test_stale_checks_give_no_favorable_or_missing_finding(session, company, get_findings):
    keys = ["annual_reports", "enforcements", "dishonest_debtors"]
    cover_company(session, company, keys, as_of=TODAY - timedelta(days=31))

    assert list(get_findings()) == ["coverage_gaps"]


def test_a_clean_record_names_only_what_was_checked(session, company, get_findings):
    cover_company(session, company, ["serious_violations"])

    assert get_findings()["partly_clean_record"].text.en.endswith("under serious violations.")


@pytest.mark.parametrize(
    ("expiry_dates", "expected_keys"),
    [
        (["2026-03-01"], {"expired_qualifications"}),
        (["2026-03-02"], {"expiring_qualifications"}),
        (["2026-03-01", "2029-03-01"], set()),
    ],
)
def test_a_qualification_expires_unless_renewed(
    session, company, add_record, get_findings, expiry_dates, expected_keys
):
    cover_company(session, company, ["qualification_certificates"])
    for day in expiry_dates:
        add_record("qualification_certificates", certificate_type="安全生产许可", expires_on=day)

    assert set(get_findings()) - {"coverage_gaps"} == expected_keys
