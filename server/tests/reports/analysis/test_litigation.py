import pytest

from tests.factories import cover_company
from tests.reports.analysis.builders import create_money


def test_exposure_counts_only_recent_cases_as_defendant(add_record, get_findings):
    for role, day in [
        ("被告", "2023-03-02"),
        ("被告", "2023-03-01"),
        ("原告", "2025-01-01"),
        ("第三人", "2025-01-01"),
    ]:
        add_record(
            "litigation", role=role, judged_on=day, cause="买卖合同纠纷", amount=create_money(900)
        )

    text = get_findings()["defendant_cases"].text.en

    assert "defendant in 1 case over sales contracts, with a claim of ¥900" in text


def test_a_lender_that_sues_has_no_exposure(session, company, add_record, get_findings):
    cover_company(session, company)
    add_record("litigation", 40, role="原告", cause="金融借款合同纠纷", judged_on="2026-01-01")

    assert list(get_findings()) == ["plaintiff_cases", "clean_record"]


def test_being_sued_over_a_loan_is_a_finding(add_record, get_findings):
    add_record("litigation", role="被告", cause="民间借贷纠纷")
    add_record("litigation", role="被告", cause="劳动争议")

    assert get_findings()["lending_disputes"].record_count == 1


@pytest.mark.parametrize(("prior_count", "is_expected"), [(2, True), (3, False)])
def test_litigation_rises_when_it_doubles(add_record, get_findings, prior_count, is_expected):
    add_record("litigation", 4, role="被告", judged_on="2025-12-01")
    add_record("litigation", prior_count, role="被告", judged_on="2024-12-01")

    assert ("rising_litigation" in get_findings()) == is_expected


def test_a_pending_case_counts_once_and_not_after_its_judgment(
    session, company, add_record, get_findings
):
    cover_company(session, company)
    for number in ("（2026）浙01民初1号", "（2026）浙01民初2号"):
        add_record("case_filings", case_number=number, role="被告", filed_on="2026-01-05")
        add_record("court_hearings", case_number=number, role="被告", hearing_on="2026-02-05")
    add_record("litigation", case_number="(2026)浙01民初2号", role="被告")

    assert get_findings()["pending_cases"].record_count == 1


def test_a_judgment_is_not_called_missing_when_litigation_is_unchecked(add_record, get_findings):
    add_record("case_filings", role="被告", filed_on="2026-01-05")

    assert "judgment" not in get_findings()["new_cases"].text.en


def test_cases_of_unknown_role_are_stated_apart(add_record, get_findings):
    add_record("litigation", role="上诉人")

    assert set(get_findings()) == {"unknown_role_cases", "coverage_gaps"}


@pytest.mark.parametrize(
    ("notice_type", "is_expected"), [("起诉状副本及开庭传票", True), ("裁判文书", False)]
)
def test_a_published_summons_is_an_open_case(add_record, get_findings, notice_type, is_expected):
    add_record("court_notices", role="被告", notice_type=notice_type, published_on="2026-01-05")

    assert ("new_cases" in get_findings()) == is_expected


def test_a_loan_case_counts_before_its_judgment(add_record, get_findings):
    add_record("case_filings", role="被告", cause="金融借款合同纠纷", filed_on="2026-01-05")

    assert get_findings()["lending_disputes"].severity == "medium"


def test_undated_cases_are_stated(add_record, get_findings):
    add_record("litigation", role="被告", judged_on="2025-12-01")
    add_record("litigation", role="被告")

    assert get_findings()["defendant_cases"].text.en.endswith("includes 1 case without a date.")


def test_a_closed_case_without_a_number_closes_no_other(add_record, get_findings):
    add_record("case_filings", case_number="", role="被告", status="结案", filed_on="2026-01-05")
    add_record("case_filings", case_number="", role="被告", filed_on="2026-01-06")

    assert get_findings()["new_cases"].record_count == 1


def test_an_open_case_of_unknown_role_is_a_finding(add_record, get_findings):
    add_record("case_filings", filed_on="2026-01-05")

    assert get_findings()["unknown_role_cases"].record_count == 1


def test_an_open_case_takes_its_role_from_any_of_its_records(add_record, get_findings):
    case_number = "（2026）浙01民初1号"
    add_record("case_filings", case_number=case_number, filed_on="2026-01-05")
    add_record("court_hearings", case_number=case_number, role="被告", hearing_on="2026-02-05")

    assert set(get_findings()) == {"new_cases", "coverage_gaps"}
