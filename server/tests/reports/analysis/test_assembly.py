from diligo.companies.catalogue import Tab
from diligo.reports.analysis.phrases import load_templates
from diligo.reports.content.translations import load_texts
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

    assert [year.medium_count for year in timeline.years] == [0, 0, 0, 0, 2, 0]
    assert (timeline.total_count, timeline.earlier_count, timeline.undated_count) == (4, 1, 1)


def test_a_timeline_event_has_the_severity_of_its_finding(add_record, get_snapshot):
    add_record("serious_violations", listed_on="2025-07-01")
    add_record("abnormal_operations", listed_on="2025-06-01")
    add_record("administrative_penalties", decided_on="2025-05-01")

    snapshot = get_snapshot()

    expected_severities = [item.severity for item in snapshot.findings if item.citations]
    assert expected_severities == ["high", "medium", "low"]
    assert [event.severity for event in snapshot.timeline.events] == expected_severities


def test_another_listing_rules_out_the_clean_record(session, company, add_record, get_findings):
    cover_company(session, company)
    add_record("disciplinary_listings")

    assert list(get_findings()) == ["disciplinary_listings", "partly_clean_record"]


def test_a_list_with_records_and_no_coverage_is_partly_checked(add_record, get_snapshot):
    add_record("patents")

    labels = {gap.key: gap.label.en for gap in get_snapshot().coverage_gaps}

    assert (labels["patents"], labels["trademarks"]) == ("Patents (partly checked)", "Trademarks")


def test_english_text_has_no_quotes_that_the_pdf_font_sets_full_width():
    texts = load_templates() | load_texts()

    assert [key for key, text in texts.items() if set(text.en) & set("“”‘’")] == []
