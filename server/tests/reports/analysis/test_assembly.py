from diligo.companies.catalogue import Tab
from tests.factories import cover_company


def test_findings_and_questions_run_from_the_most_severe(add_record, get_snapshot):
    add_record("administrative_penalties")
    add_record("debt_defaults")

    snapshot = get_snapshot()

    expected_keys = ["debt_defaults", "coverage_gaps", "penalties"]
    assert [finding.key for finding in snapshot.findings] == expected_keys
    assert [question.finding_key for question in snapshot.questions] == expected_keys


def test_a_high_risk_company_gets_no_favorable_finding(session, company, add_record, get_findings):
    cover_company(session, company)
    add_record("debt_defaults")

    assert list(get_findings()) == ["debt_defaults"]


def test_a_cited_record_is_kept_although_it_is_not_listed(add_record, get_snapshot):
    record = add_record("litigation", role="被告", judged_on="2024-01-01")
    add_record("litigation", 110, role="第三人", judged_on="2025-01-01")

    [dimension] = get_snapshot(groups=[Tab.BASIC]).cited_records

    assert [item.item_id for item in dimension.records] == [record.item_id]


def test_braces_in_record_text_stay_text(add_record, get_findings):
    add_record("abnormal_operations", listing_reason="{count} 无法联系")

    assert "{count} 无法联系" in get_findings()["abnormal_operations"].text.zh


def test_the_summary_explains_a_level_below_the_score(session, company, add_record, get_snapshot):
    cover_company(session, company)
    add_record("litigation", 36, role="原告")

    assert "leaves out the 36 cases that it brought" in get_snapshot().summary.en


def test_the_timeline_accounts_for_every_adverse_record(add_record, get_snapshot):
    add_record("enforcements", 2, filed_on="2025-05-01")
    add_record("enforcements", filed_on="2020-12-31")
    add_record("enforcements")
    add_record("litigation", role="原告", judged_on="2025-05-01")

    timeline = get_snapshot().timeline

    assert [year.high_count for year in timeline.years] == [0, 0, 0, 0, 2, 0]
    assert (timeline.total_count, timeline.earlier_count, timeline.undated_count) == (4, 1, 1)
