import html
import re
from datetime import timedelta

import pytest
from sqlmodel import select

from diligo.companies.models import Source
from diligo.registry.models import ImportRun
from diligo.registry.refresh.models import RefreshRun, RejectedRow
from tests.constants import START_TIME


@pytest.fixture
def source(session):
    source = Source(name="Court list", overdue_at=START_TIME + timedelta(hours=1))
    session.add(source)
    session.commit()
    return source


def add_run(session, source, reason=None, status="applied"):
    counts = {"rows": 1, "rejected": int(reason is not None)}
    run = RefreshRun(source_id=source.id, status=status, started_at=START_TIME, counts=counts)
    session.add(run)
    session.flush()
    if reason:
        row = RejectedRow(run_id=run.id, sheet_name="a", line_number=2, reason=reason, cells=["x"])
        session.add(row)
    session.commit()
    return run


def test_source_turns_overdue(staff, source, adapters):
    assert "On schedule" in staff.get(f"/sources/detail?pk={source.id}").text
    adapters.clock.advance(timedelta(hours=1))
    assert "On schedule" not in staff.get(f"/sources/detail?pk={source.id}").text


def test_run_links_to_its_own_rejected_rows(staff, session, source):
    run = add_run(session, source, "first reason")
    add_run(session, source, "second reason")
    run_page = staff.get(f"/refresh-runs/detail?pk={run.id}").text
    (path,) = set(re.findall(r'href="/admin(/rejected-rows/list\?[^"]+)"', run_page))
    rows_page = staff.get(html.unescape(path)).text
    assert "first reason" in rows_page
    assert "second reason" not in rows_page


@pytest.fixture
def import_companies(run_command, tmp_path):
    def run(row):
        path = tmp_path / "companies.csv"
        path.write_text(f"统一社会信用代码,企业名称,注册资本\n{row}\n", encoding="utf-8")
        options = ["--source", "Manual file", "--rejects", str(tmp_path / "rejects.csv")]
        run_command("registry", "import", str(path), *options)

    return run


def test_command_line_import_is_listed(staff, import_companies):
    import_companies("91350100M000100Y43,示例有限公司,5")
    page = staff.get("/import-runs/list").text
    assert "Manual file" in page
    assert "1 added" in page


def test_command_line_import_shows_why_a_row_was_rejected(staff, session, import_companies):
    import_companies("91350100M000100Y43,示例有限公司,many")
    run_id = session.exec(select(ImportRun.id)).one()
    page = staff.get(f"/import-runs/detail?pk={run_id}").text
    assert "companies.csv:2: registered_capital" in page


def test_overview_counts_and_links_to_what_needs_attention(staff, session, source, create_referral):
    create_referral()
    add_run(session, source, status="failed")
    add_run(session, source)
    pattern = r'href="/admin([^"]+)"\s+class="card card-link.*?class="h1[^>]*>(\d+)<'
    cards = re.findall(pattern, staff.get("/").text, re.DOTALL)
    assert [count for _path, count in cards] == ["1", "0", "0", "0", "0", "1"]
    for path, count in cards:
        if "filter" in path:
            assert staff.get(path).text.count("data-sa-pk=") == int(count)
