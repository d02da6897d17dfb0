import pytest

from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import RemovalReason
from tests.factories import cover_company, remove_record
from tests.reports.analysis.builders import create_money

RED_FLAG_DIMENSIONS = [key for key, item in get_catalogue().items() if item.red_flag_level]


@pytest.mark.parametrize("key", RED_FLAG_DIMENSIONS)
def test_every_red_flag_has_a_finding_that_cites_it(add_record, get_findings, key):
    record = add_record(key)

    findings = [item for item in get_findings().values() if item.citations]

    assert findings[0].citations[0].item_id == record.item_id
    assert findings[0].severity == get_catalogue()[key].red_flag_level


def test_a_case_in_three_lists_counts_once_at_its_unpaid_amount(add_record, get_findings):
    add_record("enforcements", case_number="（2025）浙01执1号", amount=create_money(900_000))
    add_record("dishonest_debtors", case_number="(2025)浙01执1号", amount=create_money(900_000))
    add_record(
        "terminated_enforcements",
        case_number="(2025) 浙01执1号",
        unpaid_amount=create_money(500_000),
    )

    text = get_findings()["enforcement_total"].text

    assert "1 enforcement case of ¥500,000 (10% of registered capital)" in text.en
    assert "涉执金额50万元" in text.zh


def test_currencies_are_not_added_or_compared(add_record, get_findings):
    add_record("enforcements", amount=create_money(100))
    add_record("enforcements", amount=create_money(200, "USD"))

    assert get_findings()["enforcement_total"].text.en.endswith("totalling ¥100 and USD 200.")


def test_missing_amounts_are_stated(add_record, get_findings):
    add_record("enforcements", amount=create_money(50_000))
    add_record("enforcements", 2)

    text = get_findings()["enforcement_total"].text.en

    assert "at least ¥50,000 (1% of registered capital), with no amount published for 2" in text


def test_a_total_uses_records_beyond_the_listed_ones(add_record, get_findings):
    add_record("enforcements", 130, amount=create_money(5_000))

    finding = get_findings()["enforcement_total"]

    assert "130 enforcement cases totalling ¥650,000" in finding.text.en
    assert finding.severity == "high"


def test_a_resolved_enforcement_is_no_finding(session, add_record, get_findings):
    remove_record(session, add_record("enforcements"), RemovalReason.RESOLVED)

    assert "enforcement_total" not in get_findings()


def test_a_creditors_bankruptcy_petition_is_no_finding(company, add_record, get_findings):
    add_record("bankruptcy_cases", applicant=company.name, respondent="宁波远泽贸易有限公司")

    assert "bankruptcy_cases" not in get_findings()


def test_tax_arrears_use_the_latest_notice_of_each_tax(add_record, get_findings):
    for tax, amount, day in [
        ("增值税", 700, "2025-01-01"),
        ("增值税", 900, "2025-04-01"),
        ("印花税", 50, "2025-01-01"),
    ]:
        add_record(
            "tax_arrears", tax_type=tax, arrears_balance=create_money(amount), published_on=day
        )

    assert "totalling ¥950" in get_findings()["tax_arrears"].text.en


def test_insurance_arrears_use_the_latest_year(add_record, get_findings):
    add_record("social_insurance", report_year=2024, arrears_amount=create_money(700))
    add_record("social_insurance", report_year=2025, arrears_amount=create_money(900))

    assert "2025, show arrears of ¥900" in get_findings()["insurance_arrears"].text.en


def test_insurance_arrears_that_were_paid_give_no_finding(add_record, get_findings):
    add_record("social_insurance", report_year=2024, arrears_amount=create_money(700))
    add_record("social_insurance", report_year=2025, arrears_amount=create_money(0))

    assert "insurance_arrears" not in get_findings()


def test_only_the_latest_tax_rating_counts(add_record, get_findings):
    add_record("tax_ratings", rating_year=2024, rating="D级")
    add_record("tax_ratings", rating_year=2023, rating="A")

    assert "for 2024, is D" in get_findings()["poor_tax_rating"].text.en


@pytest.mark.parametrize(
    ("year", "checked_keys", "is_expected"),
    [(2024, ["tax_ratings"], True), (2023, ["tax_ratings"], False), (2024, [], False)],
)
def test_an_a_rating_is_favorable_when_recent_and_checked(
    session, company, add_record, get_findings, year, checked_keys, is_expected
):
    cover_company(session, company, checked_keys)
    add_record("tax_ratings", rating_year=year, rating="A")

    assert ("top_tax_rating" in get_findings()) == is_expected


def test_a_penalty_in_both_lists_counts_once(add_record, get_findings):
    add_record("administrative_penalties", decision_number="杭环罚〔2025〕1号")
    add_record(
        "environmental_penalties", decision_number="杭环罚[2025]1号", amount=create_money(800)
    )

    assert "1 published penalty, with a fine of ¥800" in get_findings()["penalties"].text.en


def test_a_serious_violation_is_not_attributed_to_the_market_regulator(add_record, get_findings):
    add_record("serious_violations", listing_reason="拖欠工资")

    expected_text = 'The company is listed for serious violations ("拖欠工资").'
    assert get_findings()["serious_violations"].text.en == expected_text


def test_a_year_without_an_amount_hides_no_insurance_arrears(add_record, get_findings):
    add_record("social_insurance", report_year=2024, arrears_amount=create_money(700))
    add_record("social_insurance", report_year=2025)

    assert "2024, show arrears of ¥700" in get_findings()["insurance_arrears"].text.en


def test_a_year_without_a_grade_hides_no_poor_tax_rating(add_record, get_findings):
    add_record("tax_ratings", rating_year=2024, rating="D")
    add_record("tax_ratings", rating_year=2025)

    assert "for 2024, is D" in get_findings()["poor_tax_rating"].text.en


def test_a_penalty_without_an_amount_is_not_called_a_fine(add_record, get_findings):
    add_record("administrative_penalties")

    assert get_findings()["penalties"].text.en == "The company has 1 published penalty."
