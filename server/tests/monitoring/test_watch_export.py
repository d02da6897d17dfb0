from datetime import datetime, timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook

from diligo.monitoring.export.workbook import write_workbook
from diligo.monitoring.models import Alert, AlertEvent
from tests.constants import START_TIME, TODAY
from tests.factories import SCORE_INPUTS, cover_company, insert_company, insert_record
from tests.responses import get_error


@pytest.fixture
def create_watched_company(client, session):
    def create_company(*args, **columns):
        company = insert_company(session, *args, **columns)
        client.post("/watches", json={"companyCode": company.credit_code})
        return company

    return create_company


def export_workbook(client, **params):
    response = client.get("/watches/export", params={"language": "en"} | params)
    return load_workbook(BytesIO(response.content))


def read_rows(worksheet):
    header, *rows = worksheet.values
    return [dict(zip(header, row, strict=True)) for row in rows]


def insert_alert(session, user, company, summary, created_at):
    columns = {"company_id": company.id, "dimension": "enforcements", "severity": "high"}
    old_text, new_text = {"en": "¥1", "zh": "1元"}, {"en": "¥2", "zh": "2元"}
    content = columns | {
        "dimension_label": {"en": "Enforcements", "zh": "被执行人"},
        "change_type": "changed",
        "summary": {"en": summary, "zh": summary},
        "changes": [{"label": {"en": "Sum", "zh": "金额"}, "before": old_text, "after": new_text}],
        "target": {"tab": "risk", "dimension": "enforcements", "item_id": None},
        "occurred_at": created_at.isoformat(),
    }
    event = AlertEvent(run_id=1, content=content, created_at=created_at, **columns)
    session.add(event)
    session.flush()
    session.add(Alert(user_id=user.id, event_id=event.id, **columns))
    session.commit()


def test_companies_are_ordered_by_risk(client, session, create_watched_company):
    cover_company(session, create_watched_company("甲有限公司"))
    create_watched_company("乙有限公司")
    insert_record(session, create_watched_company("丙有限公司"), "dishonest_debtors")

    rows = read_rows(export_workbook(client)["Watch list"])

    assert [row["Risk level"] for row in rows] == ["High risk", "Incomplete data", "Low risk"]
    assert "1 current record" in rows[0]["Red flags"]


def test_unchecked_company_does_not_look_clean(client, create_watched_company):
    create_watched_company()

    (row,) = read_rows(export_workbook(client)["Watch list"])

    assert (row["Risk score"], row["Red flags"]) == ("Not checked", "Cannot be ruled out")
    assert list(row.values())[-len(SCORE_INPUTS) :] == ["Not checked"] * len(SCORE_INPUTS)
    assert row["Period monitored"] == f"Only since {TODAY}"


def test_stale_check_keeps_its_date(client, session, create_watched_company):
    as_of = TODAY - timedelta(days=31)
    cover_company(session, create_watched_company(), SCORE_INPUTS[-1:], as_of)

    (row,) = read_rows(export_workbook(client)["Watch list"])

    title, checked_at = list(row.items())[-1]
    assert (title, checked_at.date()) == (f"{row['Out of date']} as of", as_of)


def test_period_starts_at_midnight_in_beijing(
    client, session, user, other_user, create_watched_company
):
    company = create_watched_company()
    period_start = START_TIME - timedelta(days=6, hours=12)
    insert_alert(session, user, company, "Earlier", period_start - timedelta(seconds=1))
    insert_alert(session, user, company, "Included", period_start)
    insert_alert(session, other_user, company, "Another user's", START_TIME)

    workbook = export_workbook(client, days=7)

    (change,) = read_rows(workbook["Changes"])
    assert (change["What happened"], change["Before and after"]) == ("Included", "Sum: ¥1 → ¥2")
    assert change["Detected"] == datetime.fromisoformat("2026-02-24")
    assert read_rows(workbook["Watch list"])[0]["Changes in the period"] == 1


@pytest.mark.parametrize(
    ("name", "expected"),
    [("=SUM(1,2)", "=SUM(1,2)"), ("#N/A", "#N/A"), ("澄川\x07科技", "澄川 科技")],
)
def test_text_stays_text(client, create_watched_company, name, expected):
    create_watched_company(name, credit_code="913301061234567891")

    cells = export_workbook(client)["Watch list"][2][:2]

    assert [cell.value for cell in cells] == [expected, "913301061234567891"]
    assert {cell.data_type for cell in cells} == {"s"}


def test_language_defaults_to_the_accounts(create_client, create_user):
    response = create_client(create_user(language="zh")).get("/watches/export")

    assert load_workbook(BytesIO(response.content)).sheetnames == ["监控企业", "期间变动", "说明"]


def test_period_beyond_alert_retention_is_refused(client):
    assert get_error(client.get("/watches/export?days=181")) == (422, "invalid_request")


def test_file_is_written_in_a_process_without_a_connection(client, context, adapters):
    connection_counts = []

    def record_connection_count(_sheets):
        connection_counts.append(context.engine.pool.checkedout())
        return b""

    adapters.isolated_runner.replacements[write_workbook] = record_connection_count

    client.get("/watches/export")

    assert connection_counts == [0]
