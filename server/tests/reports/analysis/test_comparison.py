from diligo.companies.models import RemovalReason
from tests.factories import cover_company, insert_company, remove_record


def get_changes(report):
    return {
        item["key"]: item["text"]["en"] for item in report["snapshot"]["comparison"]["dimensions"]
    }


def test_a_report_on_another_company_is_no_baseline(session, create_report):
    create_report(companyCode=insert_company(session, "宁波远泽贸易有限公司").credit_code)

    assert create_report()["snapshot"]["comparison"] is None


def test_changes_are_found_beyond_the_listed_records_and_groups(session, add_record, create_report):
    changed, resolved, vanished = (
        add_record("enforcements", filed_on="2020-01-01") for _ in range(3)
    )
    add_record("enforcements", 105, filed_on="2025-01-01")
    create_report(groups=["basic"])
    changed.fingerprint = "0" * 32
    remove_record(session, resolved, RemovalReason.RESOLVED)
    remove_record(session, vanished, RemovalReason.UNPUBLISHED)
    add_record("enforcements", 2, filed_on="2019-01-01")

    changes = get_changes(create_report(groups=["history"]))

    assert changes == {"enforcements": "2 added, 1 changed, 1 resolved, 1 no longer published"}


def test_the_summary_gives_the_score_and_level_before_and_after(
    session, company, add_record, create_report
):
    cover_company(session, company)
    create_report()
    add_record("dishonest_debtors")

    summary = create_report()["snapshot"]["comparison"]["summary"]["zh"]

    assert "风险评分由0分变为10分，风险等级由低风险变为高风险" in summary


def test_the_latest_report_is_the_baseline(add_record, create_report):
    create_report()
    add_record("enforcements")
    previous_report = create_report()

    report = create_report()

    assert report["snapshot"]["comparison"]["previousReportId"] == previous_report["id"]
    assert get_changes(report) == {}


def test_a_new_representative_is_a_changed_fact(session, company, create_report):
    create_report()
    company.legal_rep = "顾青"
    session.commit()

    [fact] = create_report()["snapshot"]["comparison"]["facts"]

    assert (fact["before"]["zh"], fact["after"]["zh"]) == ("沈知远", "顾青")


def test_a_deleted_report_is_no_baseline(client, create_report):
    client.delete(f"/reports/{create_report()['id']}")

    assert create_report()["snapshot"]["comparison"] is None


def test_another_users_report_is_no_baseline(company, other_client, create_report):
    response = other_client.post("/reports", json={"companyCode": company.credit_code})

    assert response.is_success
    assert create_report()["snapshot"]["comparison"] is None
