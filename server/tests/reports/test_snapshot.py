import json
from datetime import timedelta

from diligo.reports.models import StoredSnapshot
from tests.constants import TODAY
from tests.factories import (
    SCORE_INPUTS,
    cover_company,
    insert_company,
    insert_record,
    insert_records,
)


def get_dimensions(report):
    sections = report["snapshot"]["sections"]
    return {item["key"]: item for section in sections for item in section["dimensions"]}


def test_a_snapshot_does_not_follow_the_registry(session, company, create_report, get_report):
    report = create_report()

    insert_record(session, company, "enforcements")

    assert get_report(report["id"]) == report


def test_a_snapshot_stored_without_is_branch_opens(session, create_report, get_report):
    report = create_report()
    stored_snapshot = session.get_one(StoredSnapshot, report["id"])
    content = json.loads(stored_snapshot.content)
    del content["company"]["is_branch"]
    stored_snapshot.content = json.dumps(content)
    session.commit()

    assert get_report(report["id"]) == report


def test_the_score_ignores_the_selected_groups(session, company, create_report):
    insert_records(session, company, "dishonest_debtors", 2)

    report = create_report(groups=["basic"])

    assert [section["group"] for section in report["snapshot"]["sections"]] == ["basic"]
    assert (report["riskScore"], report["riskLevel"]) == (20, "high")


def test_unchecked_score_inputs_are_listed_without_the_risk_group(create_report):
    snapshot = create_report(groups=["basic"])["snapshot"]

    gaps = [gap["key"] for gap in snapshot["coverageGaps"] if gap["isScoreInput"]]
    assert set(gaps) == set(SCORE_INPUTS)


def test_an_unchecked_company_gets_no_favourable_summary(create_report):
    summary = create_report()["snapshot"]["summary"]["en"]

    assert summary.startswith("The company cannot be rated")
    assert "no current" not in summary


def test_a_checked_company_without_records_is_low_risk(session, company, create_report):
    cover_company(session, company)

    report = create_report()

    assert report["riskLevel"] == "low"
    assert "no current dishonest-debtor listing" in report["snapshot"]["summary"]["en"]


def test_old_coverage_is_a_gap(session, company, create_report):
    cover_company(session, company, as_of=TODAY - timedelta(days=31))

    gaps = create_report()["snapshot"]["coverageGaps"]

    assert {gap["state"] for gap in gaps if gap["isScoreInput"]} == {"stale"}


def test_a_dimension_lists_its_newest_100_records(session, company, create_report):
    insert_records(session, company, "litigation", 120, judged_on="2020-01-01")
    insert_record(session, company, "litigation", judged_on="2021-01-01")

    litigation = get_dimensions(create_report())["litigation"]

    assert (litigation["totalCount"], len(litigation["records"])) == (121, 100)
    assert litigation["records"][0]["date"] == "2021-01-01"


def test_a_report_lists_800_records_with_risk_first(session, company, create_report):
    risk_keys = [*SCORE_INPUTS, "court_notices", "equity_freezes"]
    for key in ["officers", *risk_keys]:
        insert_records(session, company, key, 100)

    dimensions = get_dimensions(create_report())

    assert sum(len(item["records"]) for item in dimensions.values()) == 800
    assert len(dimensions["officers"]["records"]) == 1


def test_the_summary_names_the_red_flags(session, create_report):
    company = insert_company(session, status_text="吊销")
    insert_records(session, company, "dishonest_debtors", 2)

    summary = create_report(companyCode=company.credit_code)["snapshot"]["summary"]["en"]

    assert "revoked business licence and dishonest-debtor listing" in summary


def test_an_unchecked_company_is_mailed_without_a_score(adapters, create_report):
    report = create_report()

    assert report["riskScore"] is None
    assert "Risk score: Not checked" in adapters.mail.messages[0].text
