from datetime import date, timedelta

import pytest
import sqlalchemy as sa

from diligo.companies.models import RemovalReason
from diligo.companies.risk_counts import subtract_years
from diligo.companies.summaries import summarize_companies
from tests.constants import START_TIME, TODAY
from tests.factories import (
    SCORE_INPUTS,
    cover_all_companies,
    cover_company,
    get_source,
    insert_company,
    insert_record,
    insert_records,
    remove_record,
)


@pytest.fixture
def get_risk(session, company, get_profile):
    """Return a function that reads the risk of a company checked in all score inputs."""
    cover_company(session, company)
    return lambda: get_profile(company)["risk"]


def test_score_is_the_weighted_sum_of_the_six_inputs(session, company, get_risk):
    for record_count, key in enumerate(SCORE_INPUTS, 1):
        insert_records(session, company, key, record_count)
    risk = get_risk()
    assert [item["points"] for item in risk["components"]] == [10, 10, 12, 12, 10, 6]
    assert risk["score"] == 60


def test_score_is_capped_at_100(session, company, get_risk):
    insert_records(session, company, "dishonest_debtors", 29)
    assert get_risk()["score"] == 100


@pytest.mark.parametrize(
    ("payload", "expected_score"),
    [({"judged_on": "2023-03-02"}, 1), ({"judged_on": "2023-03-01"}, 0), ({}, 1)],
)
def test_case_counts_if_recent_or_undated(session, company, get_risk, payload, expected_score):
    insert_record(session, company, "litigation", **payload)
    assert get_risk()["score"] == expected_score


def test_litigation_window_moves_at_midnight_in_shanghai(session, company, adapters, get_risk):
    insert_record(session, company, "litigation", judged_on="2023-03-02")
    adapters.clock.advance(timedelta(hours=12))
    assert get_risk()["score"] == 0


def test_window_from_a_leap_day_starts_on_28_february():
    assert subtract_years(date(2028, 2, 29), 3) == date(2025, 2, 28)


def test_old_record_of_another_input_still_counts(session, company, get_risk):
    insert_record(session, company, "enforcements", filed_on="2012-01-01")
    assert get_risk()["score"] == 5


def test_removed_record_leaves_score_and_flags(session, company, get_risk):
    record = insert_record(session, company, "dishonest_debtors")
    remove_record(session, record, RemovalReason.RESOLVED)
    risk = get_risk()
    assert (risk["score"], risk["level"], risk["redFlags"]) == (0, "low", [])


def test_environmental_penalty_counts_once_per_decision_number(session, company, get_risk):
    insert_record(session, company, "administrative_penalties", decision_number="环罚〔2025〕7号")
    for number in ["环罚[2025]7号", "环罚〔2025〕8号", "环罚(2025)8号"]:
        insert_record(session, company, "environmental_penalties", decision_number=number)
    assert get_risk()["score"] == 6


@pytest.mark.parametrize(
    ("case_count", "expected"), [(29, "low"), (30, "medium"), (59, "medium"), (60, "high")]
)
def test_level_follows_the_points(session, company, get_risk, case_count, expected):
    insert_records(session, company, "litigation", case_count, role="被告")
    assert get_risk()["level"] == expected


def test_cases_that_the_company_brought_raise_the_score_only(session, company, get_risk):
    insert_records(session, company, "litigation", 70, role="原告")
    insert_records(session, company, "litigation", 2, role="被告")
    insert_record(session, company, "litigation", role="上诉人")
    risk = get_risk()
    assert (risk["score"], risk["level"]) == (73, "low")
    assert risk["litigationRoles"] == {"plaintiffCount": 70, "defendantCount": 2, "otherCount": 1}


def test_claimant_points_are_subtracted_before_the_cap(session, company, get_risk):
    insert_records(session, company, "litigation", 90, role="原告")
    insert_records(session, company, "litigation", 60, role="被告")
    assert get_risk()["level"] == "high"


@pytest.mark.parametrize(
    ("key", "expected"),
    [
        ("dishonest_debtors", "high"),
        ("serious_violations", "high"),
        ("terminated_enforcements", "high"),
        ("consumption_restrictions", "high"),
        ("debt_defaults", "high"),
        ("bankruptcy_cases", "high"),
        ("liquidations", "high"),
        ("enforcements", "medium"),
        ("tax_violations", "medium"),
    ],
)
def test_one_record_raises_the_level_with_a_reason(session, company, get_risk, key, expected):
    insert_record(session, company, key)
    risk = get_risk()
    assert risk["level"] == expected
    assert [flag["dimension"] for flag in risk["redFlags"]] == [key]


def test_red_flag_does_not_count_against_the_applicant(session, company, get_risk):
    parties = {"applicant": company.name, "respondent": "北岸物流有限公司"}
    insert_record(session, company, "bankruptcy_cases", **parties)
    assert get_risk()["level"] == "low"


@pytest.mark.parametrize("status_text", ["吊销，未注销", "注销", "清算中"])
def test_ended_registration_is_high_risk(session, get_profile, status_text):
    assert get_profile(insert_company(session, status_text=status_text))["riskLevel"] == "high"


def test_one_unchecked_input_makes_a_low_level_incomplete(session, company, get_profile):
    cover_company(session, company, SCORE_INPUTS[:-1])
    profile = get_profile(company)
    assert (profile["riskLevel"], profile["uncheckedDimensions"]) == ("incomplete", ["litigation"])


@pytest.mark.parametrize(("age_days", "expected"), [(30, "low"), (31, "incomplete")])
def test_coverage_expires_after_30_days(session, company, get_profile, age_days, expected):
    cover_all_companies(session, as_of=TODAY - timedelta(days=age_days))
    assert get_profile(company)["riskLevel"] == expected


def test_overdue_source_makes_a_low_level_incomplete(session, get_risk):
    get_source(session).overdue_at = START_TIME - timedelta(hours=1)
    session.commit()
    assert get_risk()["level"] == "incomplete"


def test_one_current_source_is_enough(session, company, get_risk):
    cover_company(session, company, as_of=date(2020, 1, 1), source="Archive")
    assert get_risk()["level"] == "low"


def test_missing_coverage_does_not_hide_a_raised_level(session, company, get_profile):
    insert_record(session, company, "enforcements")
    assert get_profile(company)["riskLevel"] == "medium"


def test_many_companies_are_assessed_in_three_queries(session, context):
    companies = [insert_company(session, f"澄川{index}号有限公司") for index in range(8)]
    for index, company in enumerate(companies):
        insert_records(session, company, "environmental_penalties", index)
    statements = []
    sa.event.listen(context.engine, "after_cursor_execute", lambda *event: statements.append(event))
    summaries = summarize_companies(session, companies, START_TIME)
    assert [summary.risk_score for summary in summaries] == list(range(0, 24, 3))
    assert len(statements) == 3
